import { randomInt } from 'node:crypto';
import { PASSCODE_DIGITS } from '@outturn/domain/limits';
import { refusal } from '@outturn/domain/refusal';
import { HOUR, MINUTE, shifted } from '@outturn/domain/time';
import { wordingIn } from '@outturn/domain/wording/shared';
import sql from 'sql-template-tag';
import { insert } from '../db/statements.js';
import { enqueue } from '../jobs/enqueue.js';
import { hashOf } from './secrets.js';

const LIFETIME_MINUTES = 10;
const TRIES_PER_PASSCODE = 5;
const FAILURES_PER_HOUR = 10;
const MAILS_PER_HOUR = 30;
const MAIL_ATTEMPTS = 6;

/** Counts under a lock on the address, which the transaction keeps, so that the limits hold across servers. */
async function attemptsInLastHour({ db, now }, email, kind) {
  db.later(sql`select pg_advisory_xact_lock(hashtext('sign-in'), hashtext(${email}))`);
  const { count } = await db.row(
    sql`select count(*) from sign_in_attempts where email = ${email} and kind = ${kind} and expires_at > ${now}`,
  );
  return count;
}

const noteAttempt = ({ db, now }, email, kind) =>
  db.later(insert('sign_in_attempts', { email, kind, expiresAt: shifted(now, HOUR) }));

/** Does the same for every address. Only the job knows whether it belongs to a user. */
export async function requestPasscode(call) {
  const { email } = call.body;
  if ((await attemptsInLastHour(call, email, 'request')) >= MAILS_PER_HOUR) return;
  noteAttempt(call, email, 'request');
  enqueue(call, 'mailPasscode', { email, locale: call.wording.locale }, MAIL_ATTEMPTS);
}

/** The passcode is drawn here, so that it is never written anywhere but in the mail. */
export async function mailPasscode(job, { email, locale }) {
  const user = await job.db.row(sql`select name, email, locale from active_users where email = ${email}`);
  if (!user) return;

  const code = String(randomInt(10 ** PASSCODE_DIGITS)).padStart(PASSCODE_DIGITS, '0');
  const passcode = {
    email,
    hash: hashOf(email + code),
    expiresAt: shifted(job.now, LIFETIME_MINUTES * MINUTE),
  };
  await job.transact(({ db }) =>
    db.rows(
      sql`${insert('passcodes', passcode)} on conflict (email) do update set hash = excluded.hash, expires_at = excluded.expires_at, tries = 0`,
    ),
  );

  const { t, locale: language } = wordingIn(user.locale ?? locale);
  await job.mailer.send(user, {
    locale: language,
    subject: t('mail.passcode.subject'),
    body: t('mail.passcode.body', { minutes: LIFETIME_MINUTES }),
    code,
    footer: t('mail.passcode.footer'),
  });
}

/** Uses up a passcode and gives its user's id. A wrong one is counted, in a transaction that commits. */
export async function redeemPasscode(call, { email, passcode }) {
  const user = await call.transact(async (attempt) => {
    const { db, now } = attempt;
    if ((await attemptsInLastHour(attempt, email, 'failure')) >= FAILURES_PER_HOUR)
      throw refusal(429, 'tooManyFailures', 'passcode');
    const owner = await db.row(sql`
      delete from passcodes p using active_users u
      where p.email = ${email} and u.email = p.email and p.hash = ${hashOf(email + passcode)}
        and p.tries < ${TRIES_PER_PASSCODE} and p.expires_at > ${now}
      returning u.id`);
    if (!owner) {
      db.later(sql`update passcodes set tries = tries + 1 where email = ${email}`);
      noteAttempt(attempt, email, 'failure');
    }
    return owner;
  });
  if (!user) throw refusal(401, 'wrongPasscode', 'passcode');
  return user.id;
}
