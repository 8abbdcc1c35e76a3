import { useNavigation } from '@react-navigation/native';
import { useAction } from '../hooks/writes';
import { useWording } from '../i18n/wording';
import { Button } from './Button';
import { useConfirm } from './Confirm';

export const deletionQuestion = (name, t) => ({
  title: t('common.deleteTitle', { name }),
  message: t('common.cannotUndo'),
  action: t('common.delete'),
  isDestructive: true,
});

/** Deletes the record on screen and leaves it. If it is in use, `deactivation` is offered in its place. */
export function DeleteButton({ label, name, request, deactivation }) {
  const { t } = useWording();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { run, isBusy } = useAction();

  const remove = (write) =>
    write(request).catch(async (error) => {
      if (error.code !== 'inUseDeactivate' || !deactivation) throw error;
      if (await confirm({ title: name, message: error.message, action: t('admin.deactivate') }))
        await write(deactivation);
    });

  async function onPress() {
    const ask = deletionQuestion(name, t);
    if (await run(remove, { ask, done: t('common.deleted') })) navigation.goBack();
  }
  return (
    <Button writes kind="caution" icon="trash-outline" label={label} isBusy={isBusy} onPress={onPress} />
  );
}
