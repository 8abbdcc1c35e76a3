import { naming, profileEdit } from '@outturn/domain/people/schemas';
import { useUser } from '../../account';
import { DeleteButton } from '../../components/DeleteButton';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { passkeys, profile } from '../../services/profile';

export function ProfileForm() {
  const { t } = useWording();
  const user = useUser();
  return (
    <FormScreen
      title={t('settings.editProfile')}
      schema={profileEdit}
      record={user}
      values={{ name: user.name }}
      request={profile.save}
    >
      <TextField
        autoFocus
        name="name"
        autoCapitalize="words"
        autoComplete="name"
        hint={t('settings.adminChanges')}
      />
    </FormScreen>
  );
}

export function PasskeyForm({
  route: {
    params: { id, name = null },
  },
}) {
  const { t } = useWording();
  return (
    <FormScreen
      title={t('passkey.one')}
      schema={naming}
      values={{ name }}
      request={(body) => passkeys.save(id, body)}
    >
      <TextField name="name" />
      <DeleteButton
        label={t('passkey.remove')}
        name={name ?? t('passkey.one')}
        request={passkeys.remove(id)}
      />
    </FormScreen>
  );
}
