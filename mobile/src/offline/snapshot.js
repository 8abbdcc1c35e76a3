import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { SNAPSHOT } from './device';
import { isMainList } from './mainLists';

// Android holds 2 MB in an entry, and a character can take three bytes.
const MOST_CHARACTERS = 650_000;

const withFirstPageOnly = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;

/** The main lists, then whatever was read most recently, for as long as there is room. */
export function boundedQueries(queries) {
  let room = MOST_CHARACTERS;
  return [...queries]
    .sort(
      (a, b) =>
        isMainList(b.queryKey) - isMainList(a.queryKey) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: withFirstPageOnly(query.state.data),
        status: 'success',
        error: null,
        isInvalidated: true,
      },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
}

export const snapshotOptions = (scope, isInUse) => ({
  buster: scope,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state }) => state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
  persister: createAsyncStoragePersister({
    key: SNAPSHOT,
    throttleTime: 500,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // A write that was waiting its turn must not bring the snapshot back after a sign-out.
      setItem: (key, value) => isInUse() && AsyncStorage.setItem(key, value),
    },
    serialize: (snapshot) =>
      JSON.stringify({
        ...snapshot,
        clientState: { mutations: [], queries: boundedQueries(snapshot.clientState.queries) },
      }),
  }),
});
