import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import { createHttp } from './api/http';
import { createConnection } from './offline/connection';
import { createSession } from './stores/session';

export const RuntimeContext = createContext(null);

/** What lives as long as the app does. `platform` is what the entry handed in. */
export function createRuntime(platform) {
  const connection = createConnection(() => http({ url: '/health' }));
  const http = createHttp(platform, connection);
  const session = createSession(platform, http);
  connection.store.subscribe(({ isOnline }) => isOnline && session.settleSignOut());
  return { platform, connection, session };
}

export const useRuntime = () => useContext(RuntimeContext);
export const usePlatform = () => useRuntime().platform;
export const useSession = (select) => useStore(useRuntime().session.store, select);
export const useIsOnline = () => useStore(useRuntime().connection.store, ({ isOnline }) => isOnline);
