import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

const PROBE_EVERY_MS = 3000;

/** Whether the server can be reached. While it cannot, `probe` is tried until it answers. */
export function createConnection(probe) {
  const store = createStore(() => ({ isOnline: true }));
  const report = (isOnline) => isOnline !== store.getState().isOnline && store.setState({ isOnline });
  const checkIfOffline = () => !store.getState().isOnline && probe().catch(() => {});

  function watch() {
    // NetInfo would otherwise test the connection against a host of its own choosing.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const stopListening = NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? report(false) : checkIfOffline(),
    );
    const timer = setInterval(checkIfOffline, PROBE_EVERY_MS);
    return () => {
      stopListening();
      clearInterval(timer);
    };
  }

  return { store, report, watch };
}
