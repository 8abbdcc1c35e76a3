import { createStore } from 'zustand';
import { ApiError } from '../api/http';
import { deviceLocale } from '../i18n/device';
import { device } from '../offline/device';

/** Whose data the app holds. When this changes, all of it goes. */
export const scopeOf = (user) => (user ? [user.id, user.companyId, user.role].join('/') : 'nobody');

/**
 * The signed-in user and their tokens. The session token stays in memory; the refresh token is in the
 * platform's `vault`, or in a cookie where the platform has none.
 */
export function createSession({ vault, afterSignOut }, http) {
  const store = createStore(() => ({
    isStarting: true,
    user: null,
    signedInWith: null,
    expiredUserId: null,
    lastPlace: null,
  }));
  let token = null;
  let refreshing = null;
  let signingOut = null;

  const currentScope = () => scopeOf(store.getState().user);
  const isCurrent = (scope) => scope === currentScope();
  const post = (url, data) =>
    http({ method: 'POST', url, data, headers: { 'Accept-Language': deviceLocale() } });
  const withToken = (config, bearer) =>
    http({ ...config, headers: { ...config.headers, Authorization: `Bearer ${bearer}` } });
  const renew = async () =>
    post('/session/refresh', vault ? { refreshToken: (await vault.read()) ?? '' } : { cookie: true });

  function setUser(user, more) {
    if (!isCurrent(scopeOf(user))) device.wipe();
    store.setState({ user, ...more });
    if (user) device.keepOwner(user);
  }

  async function adopt(session, more) {
    await vault?.keep(session.refreshToken);
    token = session.token;
    setUser(session.user, more);
  }

  /** Every request that meets a 401 waits for the same refresh. Only a refusal ends the session. */
  function refresh() {
    const scope = currentScope();
    refreshing ??= renew()
      .then(
        (session) => isCurrent(scope) && adopt(session),
        (error) => {
          if (error.status === 401 && isCurrent(scope)) {
            token = null;
            vault?.clear();
            setUser(null, { expiredUserId: store.getState().user.id });
          }
          throw error;
        },
      )
      .finally(() => (refreshing = null));
    return refreshing;
  }

  /** Sends a request for the user of `scope`, and never for whoever signed in after them. */
  async function send(config, scope = currentScope()) {
    const requireSameUser = () => {
      if (!isCurrent(scope) || !store.getState().user) throw new ApiError({ status: 401, code: 'signedOut' });
    };
    requireSameUser();
    const used = token;
    try {
      if (used) return await withToken(config, used);
    } catch (error) {
      if (error.status !== 401) throw error;
      requireSameUser();
    }
    if (token === used) await refresh();
    requireSameUser();
    return withToken(config, token);
  }

  async function finishSignOut() {
    if (!(await device.hasUnsentSignOut())) return;
    try {
      await withToken({ method: 'DELETE', url: '/session' }, (await renew()).token);
    } catch (error) {
      if (error.status !== 401) return;
    }
    await Promise.all([device.setUnsentSignOut(false), vault?.clear()]);
  }

  /** Tells the server of a sign-out that it has not heard of. This is tried at every chance until it has. */
  const settleSignOut = () => (signingOut = Promise.allSettled([refreshing, signingOut]).then(finishSignOut));

  return {
    store,
    settleSignOut,
    send,
    isCurrent,

    async start() {
      const user = await device.readOwner();
      settleSignOut();
      store.setState({ isStarting: false, user });
    },

    requestPasscode: (email) => post('/session/passcode', { email }),
    requestChallenge: () => post('/session/challenge', {}),

    async signIn(credentials) {
      await settleSignOut();
      const session = await post('/session', { ...credentials, cookie: !vault });
      await device.setUnsentSignOut(false);
      await adopt(session, {
        signedInWith: credentials.passkey ? 'passkey' : 'passcode',
        expiredUserId: null,
      });
    },

    async signOut() {
      await device.setUnsentSignOut(true);
      token = null;
      setUser(null, { lastPlace: { userId: null }, expiredUserId: null });
      afterSignOut?.();
      settleSignOut();
    },

    /** Takes a newer profile, unless it is about someone who has signed out meanwhile. */
    updateUser(user) {
      const current = store.getState().user;
      if (
        current?.id === user.id &&
        user.version >= current.version &&
        JSON.stringify(user) !== JSON.stringify(current)
      )
        setUser(user);
    },

    /** Reads the profile again, and gives a token that has just been seen to work. */
    async verify() {
      this.updateUser(await send({ url: '/me' }));
      return token;
    },
  };
}
