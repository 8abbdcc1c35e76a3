import { ApiError } from '../../api/http';
import { useConfirm } from '../../components/Confirm';
import { toast } from '../../components/Toasts';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { useRuntime } from '../../runtime';
import { passkeys } from '../../services/profile';

export function useAddPasskey() {
  const { t } = useWording();
  const { platform, session } = useRuntime();
  const confirm = useConfirm();
  const { run, isBusy } = useAction();

  async function register(write) {
    try {
      const passkey = await platform.passkeys.create(await write(passkeys.challenge()));
      return (
        passkey &&
        (await write(
          passkeys.save(null, { name: t('passkey.defaultName', { date: { date: Date.now() } }), passkey }),
        ))
      );
    } catch (error) {
      if (!(error instanceof ApiError)) toast.refused(t('passkey.notAdded'));
      else if (error.code !== 'recentSignInRequired') throw error;
      else if (
        await confirm({ title: t('passkey.add'), message: error.message, action: t('settings.signOut') })
      )
        session.signOut();
      return null;
    }
  }

  return {
    add: () => run(register, { done: t('passkey.added') }),
    isBusy,
    isSupported: platform.passkeys.isSupported(),
  };
}
