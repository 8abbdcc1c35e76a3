import { Card } from '@outturn/mobile/src/components/Card';
import { Ruled } from '@outturn/mobile/src/components/layout';
import { LinkRow } from '@outturn/mobile/src/components/LinkRow';
import { toast } from '@outturn/mobile/src/components/Toasts';
import { useWording } from '@outturn/mobile/src/i18n/wording';
import { useRuntime } from '@outturn/mobile/src/runtime';
import axios from 'axios';
import { COMPANIES, LOGINS } from '../demo/logins';

/** One tap for each demo user. The server mails a real passcode, and the mailbox passes it on. */
export function SignInPanel({ mailboxUrl }) {
  const { t } = useWording();
  const { session } = useRuntime();
  const signInAs = (who) =>
    axios
      .post(`${mailboxUrl}/passcodes/${who}`)
      .then(({ data }) => session.signIn(data))
      .catch((error) => toast.refused(error.message || 'The dev server did not answer'));

  return (
    <Card label="Demo users">
      <Ruled>
        {Object.entries(LOGINS).map(([who, { name, role, company }]) => (
          <LinkRow
            key={who}
            title={role ? t(`role.${role}`) : t('admin.pending')}
            detail={COMPANIES[company]?.name ?? name}
            onPress={() => signInAs(who)}
          />
        ))}
      </Ruled>
    </Card>
  );
}
