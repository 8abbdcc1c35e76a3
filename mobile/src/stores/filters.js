import { useStore } from 'zustand';
import { useAccount } from '../account';

const NONE = {};

/** A list's search and filters, kept while the user moves around the app. */
export function useFilters(list) {
  const { filters } = useAccount();
  const chosen = useStore(filters, (all) => all[list] ?? NONE);
  return [chosen, (changes) => filters.setState((all) => ({ [list]: { ...all[list], ...changes } }))];
}
