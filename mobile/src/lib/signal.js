import { useEffect, useEffectEvent } from 'react';
import { createStore } from 'zustand';

/** Tells parts of the app that share no parent that something has happened. */
export function createSignal() {
  const store = createStore(() => ({}));
  function useSignal(listener) {
    const hear = useEffectEvent(listener);
    useEffect(() => store.subscribe(({ message }) => hear(message)), []);
  }
  return [(message) => store.setState({ message }), useSignal];
}
