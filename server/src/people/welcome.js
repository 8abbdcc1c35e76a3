import { wordingIn } from '@outturn/domain/wording/shared';
import sql from 'sql-template-tag';

export async function mailWelcome({ db, mailer, settings }, { userId, inviter, locale: inviterLocale }) {
  const user = await db.row(sql`select name, email, locale from active_users where id = ${userId}`);
  if (!user) return;
  const { t, locale } = wordingIn(user.locale ?? inviterLocale);
  await mailer.send(user, {
    locale,
    subject: t('mail.welcome.subject'),
    body: t('mail.welcome.body', { inviter, email: user.email }),
    link: { label: t('mail.open'), url: settings.PUBLIC_URL },
    footer: t('mail.welcome.footer'),
  });
}
