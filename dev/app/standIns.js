import { createLocalPush } from './localPush';
import { SignInPanel } from './SignInPanel';

/** A platform's parts, pointed at the dev server and given the local PushService and the one-tap logins. */
export function withStandIns(platform, { notify, reachable = (url) => url }) {
  const pushService = createLocalPush(notify);
  const mailboxUrl = reachable(process.env.EXPO_PUBLIC_MAILBOX_URL);
  return {
    ...platform,
    apiUrl: reachable(process.env.EXPO_PUBLIC_API_URL),
    pushService,
    openSocket: (url) => pushService.listenTo(platform.openSocket(url)),
    SignInPanel: () => <SignInPanel mailboxUrl={mailboxUrl} />,
  };
}
