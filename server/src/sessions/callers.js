import { refusal } from '@outturn/domain/refusal';
import { LRUCache } from 'lru-cache';
import sql from 'sql-template-tag';
import { asGate } from '../db/entries.js';
import { columns } from '../db/statements.js';
import { FEED_KEY_PREFIX, hashOf } from './secrets.js';

const CALLER = sql`${columns('u', 'id name email role companyId locale alertPrefs stamp')}, s.id as "signInId", s.created_at as "signedInAt"`;

/** The users behind the sign-ins that still stand, by sign-in. */
export async function usersOfSignIns({ db, now }, signInIds) {
  const users = await db.rows(sql`
    select ${CALLER} from sign_ins s join active_users u on u.id = s.user_id
    where s.id = any (${signInIds}) and s.expires_at > ${now}`);
  return new Map(users.map((user) => [user.signInId, user]));
}

/**
 * Finds out whose a token is. The answer is remembered only to save a round trip: PostgreSQL's `enter`
 * checks it again in every transaction.
 */
export function createCallers({ database, clock }) {
  const known = new LRUCache({ max: 10_000 });

  async function lookUp(token, now) {
    if (token.startsWith(FEED_KEY_PREFIX)) {
      const use = sql`update feed_keys set last_used_at = ${now} where hash = ${hashOf(token)} returning id, 'feed' as role`;
      return database.transact(asGate(now), (db) => db.row(use));
    }
    const user = await database.reader(asGate(now)).row(sql`
      select ${CALLER}, t.expires_at as "expiresAt"
      from session_tokens t join sign_ins s on s.id = t.sign_in_id join active_users u on u.id = s.user_id
      where t.hash = ${hashOf(token)} and t.expires_at > ${now}`);
    known.set(token, user);
    return user;
  }

  return {
    remembered(token) {
      const user = token && known.get(token);
      return user && Date.parse(user.expiresAt) > clock() ? user : null;
    },

    async identify(token) {
      const user = token && (await lookUp(token, clock().toISOString()));
      if (!user) throw refusal(401, 'signedOut');
      return user;
    },
  };
}
