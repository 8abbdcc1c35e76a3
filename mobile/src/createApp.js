import { useFonts } from 'expo-font';
import { lazy, Suspense, useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmProvider } from './components/Confirm';
import { CrashBoundary } from './components/CrashBoundary';
import { Splash } from './components/Splash';
import { Toasts } from './components/Toasts';
import { WordingProvider } from './i18n/wording';
import { createRuntime, RuntimeContext, useRuntime, useSession } from './runtime';
import { SignInScreen } from './screens/signIn/SignInScreen';
import { scopeOf } from './stores/session';

const SignedInApp = lazy(() => import('./SignedInApp'));

function Gate() {
  const { platform, session, connection } = useRuntime();
  const { isStarting, user } = useSession();
  const [hasFonts, fontError] = useFonts(platform.fonts);

  useEffect(() => {
    session.start();
    return connection.watch();
  }, [session, connection]);

  if (isStarting || !(hasFonts || fontError)) return <Splash />;
  return (
    <WordingProvider locale={user?.locale}>
      <CrashBoundary>
        {/* A new key drops everything that the last user, company or role had on screen or in memory. */}
        <ConfirmProvider key={scopeOf(user)}>
          <Suspense fallback={<Splash />}>{user ? <SignedInApp user={user} /> : <SignInScreen />}</Suspense>
          <Toasts />
        </ConfirmProvider>
      </CrashBoundary>
    </WordingProvider>
  );
}

/** Builds the app from what an entry hands in. `platform/phone` and `platform/browser` show the parts. */
export function createApp(platform) {
  const runtime = createRuntime(platform);
  return function Outturn() {
    return (
      <RuntimeContext value={runtime}>
        <SafeAreaProvider>
          <Gate />
        </SafeAreaProvider>
      </RuntimeContext>
    );
  };
}
