import { useState } from 'react';
import { useUser } from '../../account';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { useSession } from '../../runtime';
import { profile } from '../../services/profile';
import { useAddPasskey } from './useAddPasskey';

/** Made once, after a user's first sign-in with a passcode on a device that can hold a passkey. */
export function PasskeyOffer() {
  const { t } = useWording();
  const { passkeyOffered } = useUser();
  const usedPasscode = useSession(({ signedInWith }) => signedInWith === 'passcode');
  const { add, isSupported } = useAddPasskey();
  const { run } = useAction();
  const [isAnswered, setAnswered] = useState(false);
  if (isAnswered || passkeyOffered || !usedPasscode || !isSupported) return null;

  function answer(isAccepted) {
    setAnswered(true);
    run(profile.save({ passkeyOffered: true }));
    if (isAccepted) add();
  }

  return (
    <Sheet title={t('passkey.offer')} onClose={() => answer(false)}>
      <Text tone="secondary">{t('passkey.explanation')}</Text>
      <Button kind="primary" icon="key-outline" label={t('passkey.add')} onPress={() => answer(true)} />
      <Button label={t('passkey.notNow')} onPress={() => answer(false)} />
    </Sheet>
  );
}
