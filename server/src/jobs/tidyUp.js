import { DAY, shifted } from '@outturn/domain/time';
import sql, { raw } from 'sql-template-tag';

const EXPIRING = [
  'sign_ins',
  'session_tokens',
  'refresh_tokens',
  'passcodes',
  'sign_in_attempts',
  'passkey_challenges',
];
const KEY_LIFETIME = 7 * DAY;

export const tidyUp = (job) =>
  job.transact(({ db, now }) => {
    for (const table of EXPIRING) db.later(sql`delete from ${raw(table)} where expires_at < ${now}`);
    db.later(sql`delete from idempotency_keys where created_at < ${shifted(now, -KEY_LIFETIME)}`);
    // No task runs this long, so its server was killed. Left alone, the job would wait four hours.
    db.later(sql`
      select graphile_worker.force_unlock_workers(
        array (select locked_by from graphile_worker.jobs where locked_at < now() - interval '2 minutes'))`);
  });
