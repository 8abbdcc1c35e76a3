import { hash } from 'node:crypto';
import { Refusal, refusal } from '@outturn/domain/refusal';
import sql from 'sql-template-tag';
import { insert } from '../db/statements.js';

const VALID_KEY = /^[ -~]{1,200}$/;

/**
 * Runs a write in a transaction that also stores its answer under the request's Idempotency-Key. A repeat
 * cannot commit, because the rules or the stored key refuse it, and is then given the first answer.
 */
export async function writeOnce(call, endpoint, handle) {
  const { headers, method, url } = call.request;
  const key = headers['idempotency-key'];
  if (!key || endpoint.answersSecret) return call.transact(handle);
  if (!VALID_KEY.test(key)) throw refusal(422, 'notValid', 'Idempotency-Key');

  const fingerprint = hash('sha256', JSON.stringify([method, url, call.body]), 'base64url');
  try {
    return await call.transact(async (write) => {
      const answer = await handle(write);
      write.db.later(insert('idempotency_keys', { key, fingerprint, answer }));
      return answer;
    });
  } catch (error) {
    if (!(error instanceof Refusal) || error.status >= 500) throw error;
    const first = await call.db.row(sql`select fingerprint, answer from idempotency_keys where key = ${key}`);
    if (!first) throw error;
    if (first.fingerprint !== fingerprint) throw refusal(422, 'keyReused');
    return JSON.parse(first.answer);
  }
}
