import { may } from '@outturn/domain/access';
import { createContext, useContext } from 'react';
import { createStore } from 'zustand';
import { snapshotOptions } from './offline/snapshot';
import { createQueryClient } from './query/client';
import { createRefresher } from './query/invalidation';
import { createLive } from './realtime/live';
import { scopeOf } from './stores/session';

export const AccountContext = createContext(null);

/** What lives as long as one user is signed in with one company and role: cache, filters and live connection. */
export function createAccount(runtime, user) {
  const { session, connection, platform } = runtime;
  const scope = scopeOf(user);
  const queryClient = createQueryClient();
  const refresher = createRefresher(queryClient, session);
  const live = createLive(runtime, refresher.afterEvents);
  let isOpen = false;

  return {
    scope,
    queryClient,
    refresher,
    live,
    send: (request) => session.send(request, scope),
    filters: createStore(() => ({})),
    snapshot: snapshotOptions(scope, () => isOpen && session.isCurrent(scope)),

    open() {
      isOpen = true;
      platform.keepForOffline?.();
      const stopLive = live.start();
      const stopWatching = connection.store.subscribe(
        ({ isOnline }) => isOnline && refresher.afterEvents([{ kind: 'resync' }]),
      );
      return () => {
        isOpen = false;
        stopLive();
        stopWatching();
      };
    },
  };
}

export const useAccount = () => useContext(AccountContext);
export const useUser = () => useAccount().user;
export const useMay = (permission) => may(useUser(), permission);
