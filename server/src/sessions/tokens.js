import { DAY, MINUTE, shifted } from '@outturn/domain/time';
import { only } from '@outturn/domain/api/live';
import sql from 'sql-template-tag';
import { insert } from '../db/statements.js';
import { profileOf } from '../people/queries.js';
import { hashOf, newSecret } from './secrets.js';

const SESSION_LIFETIME = 15 * MINUTE;
export const REFRESH_LIFETIME = 30 * DAY;

async function issueTokens(call, { signInId, userId, generation }) {
  const { db, now } = call;
  const [token, refreshToken] = [newSecret(), newSecret()];
  db.later(
    insert('session_tokens', { hash: hashOf(token), signInId, expiresAt: shifted(now, SESSION_LIFETIME) }),
  );
  db.later(
    insert('refresh_tokens', {
      hash: hashOf(refreshToken),
      signInId,
      generation: generation + 1,
      expiresAt: shifted(now, REFRESH_LIFETIME),
    }),
  );
  return { token, refreshToken, user: await profileOf(call, userId) };
}

/** A user's first sign-in takes its language from the device. */
export async function startSignIn(call, userId) {
  const { db, now, wording } = call;
  db.later(sql`update users set locale = ${wording.locale} where id = ${userId} and locale is null`);
  const { id } = await db.row(
    sql`${insert('sign_ins', { userId, expiresAt: shifted(now, REFRESH_LIFETIME) })} returning id`,
  );
  return issueTokens(call, { signInId: id, userId, generation: 0 });
}

/** New tokens, or null. A token whose successor has been used was copied, so its whole sign-in ends. */
export async function rotateTokens(call, refreshToken) {
  const { db, now } = call;
  const presented = await db.row(sql`
    select s.id as "signInId", s.user_id as "userId", t.generation, s.used_generation as "usedGeneration"
    from refresh_tokens t join sign_ins s on s.id = t.sign_in_id
    where t.hash = ${hashOf(refreshToken)} and t.expires_at > ${now} and s.user_id in (select id from active_users)
    for no key update of s`);
  if (!presented) return null;

  const { signInId, userId, generation, usedGeneration } = presented;
  if (generation < usedGeneration) {
    endSignIns(call, { id: userId }, signInId);
    return null;
  }
  db.later(
    sql`update sign_ins set used_generation = ${generation}, expires_at = ${shifted(now, REFRESH_LIFETIME)} where id = ${signInId}`,
  );
  return issueTokens(call, presented);
}

/** Ends one of a user's sign-ins, or all of them, with their tokens, push registrations and sockets. */
export function endSignIns({ db, announce }, user, signInId = null) {
  db.later(sql`delete from sign_ins where user_id = ${user.id} and id = coalesce(${signInId}, id)`);
  announce('me', user.id, only(user));
}
