import { useUser } from '../../account';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useWording } from '../../i18n/wording';
import { useRuntime } from '../../runtime';
import { Doorway } from './Doorway';

export function PendingScreen() {
  const { t } = useWording();
  const { session } = useRuntime();
  const { email, operatorName } = useUser();
  return (
    <Doorway label={operatorName} title={t('signIn.pendingTitle')} text={t('signIn.pendingText', { email })}>
      <Notice tone="blue" icon="hourglass-outline" text={t('signIn.pendingHint')} />
      <Button icon="log-out-outline" label={t('settings.signOut')} onPress={session.signOut} />
    </Doorway>
  );
}
