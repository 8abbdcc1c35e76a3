import { only } from '@outturn/domain/api/live';
import { PASSCODE_DIGITS } from '@outturn/domain/limits';
import { refusal } from '@outturn/domain/refusal';
import { feedKeys, isActive, profileOf, users } from './people.js';
import { nulls, table, without } from './table.js';

// A passkey is known here by its id alone. Signatures are the real server's business.
const passkeys = table('passkey', {
  defaults: nulls('lastUsedAt'),
  visible: ({ userId }, { user }) => userId === user.id,
  present: (passkey) => without(passkey, 'userId credentialId'),
  audience: ({ userId }) => ({ userId }),
});

/** The `user` and `signIn` behind a token. Both are missing if it no longer works. */
export function callerOf(call, token) {
  if (feedKeys.rows(call).some(({ key }) => key === token)) return { user: { role: 'feed' } };
  const signIn = call.state.signIns.find((each) => each.token && each.token === token);
  const user = users.stored(call, signIn?.userId);
  return isActive(call, user) ? { user, signIn } : {};
}

function issueTokens(call, signIn, refusalCode) {
  const user = users.stored(call, signIn?.userId);
  if (!isActive(call, user))
    throw refusal(401, refusalCode, refusalCode === 'wrongPasscode' ? 'passcode' : null);
  user.locale ??= call.wording.locale;
  signIn.token = call.newId();
  signIn.refreshTokens = [call.newId(), call.body.refreshToken].filter(Boolean);
  return { token: signIn.token, refreshToken: signIn.refreshTokens[0], user: profileOf(call, user) };
}

const refresh = (call) =>
  issueTokens(
    call,
    call.state.signIns.find(({ refreshTokens }) => refreshTokens.includes(call.body.refreshToken)),
    'signedOut',
  );

function signOut(call, ends) {
  call.state.signIns = call.state.signIns.filter((signIn) => !ends(signIn));
  call.announce('me', call.user.id, only(call.user));
}

export default {
  'POST /session/passcode'({ state, body }) {
    state.passcodes[body.email] = Math.random().toFixed(PASSCODE_DIGITS).slice(2);
  },
  'POST /session/challenge': (call) => ({ challenge: call.newId() }),
  'POST /session'(call) {
    const { email, passcode, passkey, refreshToken } = call.body;
    if (refreshToken) return refresh(call);
    const userId = passkey
      ? passkeys.rows(call).find(({ credentialId }) => credentialId === passkey.id)?.userId
      : users
          .rows(call)
          .find((user) => user.email === email && passcode && call.state.passcodes[email] === passcode)?.id;
    const signIn = { userId };
    const session = issueTokens(call, signIn, passkey ? 'passkeyRefused' : 'wrongPasscode');
    delete call.state.passcodes[email];
    call.state.signIns.push(signIn);
    return session;
  },
  'POST /session/refresh': refresh,
  'DELETE /session': (call) => signOut(call, (signIn) => signIn === call.signIn),
  'DELETE /sessions': (call) => signOut(call, ({ userId }) => userId === call.user.id),

  'GET /passkeys': passkeys.page,
  'POST /passkeys/challenge': (call) => ({ challenge: call.newId() }),
  'POST /passkeys': (call) =>
    passkeys.add(call, {
      name: call.body.name,
      credentialId: call.body.passkey.id,
      userId: call.user.id,
      createdAt: call.now,
    }),
  'PATCH /passkeys/:id': (call) => passkeys.get(call) && passkeys.update(call, call.body),
  'DELETE /passkeys/:id': passkeys.remove,
};
