import { isInAudience } from '@outturn/domain/access';
import { audienceOf } from '@outturn/domain/alerts/audience';
import { alertText, pathOf } from '@outturn/domain/alerts/text';
import { wordingIn } from '@outturn/domain/wording/shared';
import sql from 'sql-template-tag';
import { columns } from '../db/statements.js';
import { enqueue } from '../jobs/enqueue.js';
import { storedAlerts } from './queries.js';

async function recipientsOf(job, alertId, userId = null) {
  const [alert] = await storedAlerts(job, [alertId]);
  const users = await job.db.rows(sql`
    select ${columns('u', 'id name email role companyId locale')} from active_users u
    where id = coalesce(${userId}, id) and (company_id is null or company_id = ${alert.companyId})`);
  return { alert, users: users.filter((user) => isInAudience(user, audienceOf(alert))) };
}

/** One job for each recipient, so that a retry for one never mails the others again. */
export async function addressAlert(job, { alertId }) {
  const { users } = await recipientsOf(job, alertId);
  await job.transact((call) =>
    users.forEach((user) => enqueue(call, 'mailAlert', { alertId, userId: user.id })),
  );
}

/** The mail may go long after the alert, so the recipient is checked again. */
export async function mailAlert(job, { alertId, userId }) {
  const { alert, users } = await recipientsOf(job, alertId, userId);
  for (const user of users) {
    const wording = wordingIn(user.locale);
    const { title, body } = alertText(alert, wording);
    await job.mailer.send(user, {
      locale: wording.locale,
      subject: wording.t('mail.critical.subject', { title }),
      body,
      link: { label: wording.t('mail.open'), url: job.settings.PUBLIC_URL + pathOf(alert) },
      footer: wording.t('mail.critical.footer'),
    });
  }
}
