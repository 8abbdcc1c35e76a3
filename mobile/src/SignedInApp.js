import { isPending } from '@outturn/domain/access';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, useState } from 'react';
import { AccountContext, createAccount } from './account';
import { Navigation } from './navigation/Navigation';
import { prefetchMainLists } from './offline/mainLists';
import { useRuntime } from './runtime';
import { PasskeyOffer } from './screens/settings/PasskeyOffer';
import { PendingScreen } from './screens/signIn/PendingScreen';

export default function SignedInApp({ user }) {
  const runtime = useRuntime();
  const [account] = useState(() => createAccount(runtime, user));
  const context = useMemo(() => ({ ...account, user }), [account, user]);
  useEffect(() => account.open(), [account]);

  return (
    <AccountContext value={context}>
      <PersistQueryClientProvider
        client={account.queryClient}
        persistOptions={account.snapshot}
        onSuccess={() => prefetchMainLists(context)}
      >
        <StatusBar style="dark" />
        {isPending(user) ? <PendingScreen /> : <Navigation />}
        {!isPending(user) && <PasskeyOffer />}
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
