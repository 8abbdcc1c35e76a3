import { refusal } from '@outturn/domain/refusal';
import { redeemPasskey, signInOptions } from '../passkeys/service.js';
import { redeemPasscode, requestPasscode } from './passcodes.js';
import { endSignIns, REFRESH_LIFETIME, rotateTokens, startSignIn } from './tokens.js';

const COOKIE = 'outturn_refresh';

function setCookie({ reply, settings }, value) {
  const options = {
    path: '/api/session',
    httpOnly: true,
    sameSite: 'strict',
    secure: settings.PUBLIC_URL.startsWith('https:'),
    maxAge: value ? REFRESH_LIFETIME / 1000 : 0,
  };
  reply.header('set-cookie', reply.server.serializeCookie(COOKIE, value, options));
}

function hand(call, { refreshToken, ...session }) {
  if (!call.body.cookie) return { ...session, refreshToken };
  setCookie(call, refreshToken);
  return session;
}

async function refresh(call) {
  const { body, request } = call;
  const refreshToken =
    body.refreshToken ?? (body.cookie && request.server.parseCookie(request.headers.cookie ?? '')[COOKIE]);
  const session = refreshToken && (await call.transact((write) => rotateTokens(write, refreshToken)));
  if (!session) throw refusal(401, 'signedOut');
  return hand(call, session);
}

async function signIn(call) {
  const { email, passcode, passkey, refreshToken } = call.body;
  if (refreshToken) return refresh(call);
  if (!passkey && !(email && passcode))
    throw refusal(422, 'credentialsRequired', email ? 'passcode' : 'email');
  const userId = await (passkey ? redeemPasskey(call, passkey) : redeemPasscode(call, call.body));
  return hand(call, await call.transact((write) => startSignIn(write, userId)));
}

function signOut(call, signInId) {
  endSignIns(call, call.user, signInId);
  setCookie(call, '');
}

export default {
  'POST /session/passcode': (call) => call.transact(requestPasscode),
  'POST /session/challenge': (call) => call.transact(signInOptions),
  'POST /session': signIn,
  'POST /session/refresh': refresh,
  'DELETE /session': (call) => signOut(call, call.user.signInId),
  'DELETE /sessions': (call) => signOut(call),
};
