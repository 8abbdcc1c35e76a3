import { refusal } from '@outturn/domain/refusal';
import { millisecondsBetween, MINUTE, shifted } from '@outturn/domain/time';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import sql from 'sql-template-tag';
import { assign, columns, insert } from '../db/statements.js';
import { hashOf } from '../sessions/secrets.js';
import { passkeyOrigins } from './association.js';

const CHALLENGE_LIFETIME = 5 * MINUTE;
const RECENT_SIGN_IN = 15 * MINUTE;

const domainOf = (settings) => new URL(settings.PUBLIC_URL).hostname;

function remembering({ db, now }, options) {
  db.later(
    insert('passkey_challenges', {
      challenge: hashOf(options.challenge),
      expiresAt: shifted(now, CHALLENGE_LIFETIME),
    }),
  );
  return options;
}

/** What an authenticator's answer must match. Checking its challenge uses the challenge up. */
const expectations = ({ db, now, settings }) => ({
  expectedOrigin: passkeyOrigins(settings),
  expectedRPID: domainOf(settings),
  expectedChallenge: async (challenge) =>
    Boolean(
      await db.row(sql`
        delete from passkey_challenges
        where challenge = ${hashOf(challenge)} and user_id is not distinct from caller_id() and expires_at > ${now}
        returning challenge`),
    ),
});

function requireRecentSignIn({ user, now }) {
  if (millisecondsBetween(user.signedInAt, now) > RECENT_SIGN_IN) throw refusal(403, 'recentSignInRequired');
}

export async function registrationOptions(call) {
  requireRecentSignIn(call);
  const { db, user, settings } = call;
  const options = await generateRegistrationOptions({
    rpName: 'Outturn',
    rpID: domainOf(settings),
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: user.name,
    excludeCredentials: await db.rows(sql`select credential_id as id from passkeys`),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return remembering(call, options);
}

/** The credential to store, from an authenticator's answer to `registrationOptions`. */
export async function verifiedCredential(call, response) {
  requireRecentSignIn(call);
  const result = await verifyRegistrationResponse({ response, ...expectations(call) }).catch(() => null);
  if (!result?.verified) throw refusal(422, 'passkeyRefused');
  const { id, publicKey, counter } = result.registrationInfo.credential;
  return { credentialId: id, publicKey: Buffer.from(publicKey), counter };
}

export const signInOptions = async (call) =>
  remembering(
    call,
    await generateAuthenticationOptions({ rpID: domainOf(call.settings), userVerification: 'required' }),
  );

/** The id of the user whose passkey answered `signInOptions`. */
export async function redeemPasskey(call, response) {
  const userId = await call.transact(async (attempt) => {
    const passkey = await attempt.db.row(sql`
      select ${columns('p', 'id userId publicKey counter')} from passkeys p
      where credential_id = ${response.id} and user_id in (select id from active_users) for no key update`);
    if (!passkey) return null;

    const credential = { ...passkey, id: response.id };
    const result = await verifyAuthenticationResponse({
      response,
      credential,
      ...expectations(attempt),
    }).catch(() => null);
    if (!result?.verified) return null;
    attempt.db.later(
      assign('passkeys', passkey.id, {
        counter: result.authenticationInfo.newCounter,
        lastUsedAt: attempt.now,
      }),
    );
    return passkey.userId;
  });
  if (!userId) throw refusal(401, 'passkeyRefused');
  return userId;
}
