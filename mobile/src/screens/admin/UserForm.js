import { CUSTOMER_ROLES, isCustomer } from '@outturn/domain/access';
import { newUser } from '@outturn/domain/people/schemas';
import { ROLES } from '@outturn/domain/vocabulary';
import { aboutRecord } from '../../forms/aboutRecord';
import { ChoiceField, CustomerField } from '../../forms/choiceFields';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { users } from '../../services/people';

export const UserForm = aboutRecord(users.one, function User({ record: user, params: { companyId } }) {
  const { t, optionsOf } = useWording();
  return (
    <FormScreen
      title={t(user ? 'admin.editUser' : 'admin.newUser')}
      schema={newUser}
      record={user}
      values={pick(user, 'name email role companyId', companyId && { companyId, role: 'customer_viewer' })}
      request={(body) => users.save(user?.id, body)}
      ask={({ name, role }) =>
        role &&
        role !== user?.role &&
        !isCustomer({ role }) && {
          title: t('admin.staffTitle', { name }),
          message: t('admin.staffMessage'),
          action: t('common.confirm'),
        }
      }
      opens={!user && 'User'}
    >
      {({ role }) => (
        <>
          <TextField name="name" autoCapitalize="words" autoComplete="off" />
          <TextField
            name="email"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            hint={!user && t('admin.welcomeHint')}
          />
          <ChoiceField
            name="role"
            options={optionsOf('role', companyId ? CUSTOMER_ROLES : ROLES)}
            hint={role ? t(`roleHint.${role}`) : t('admin.needsRole')}
          />
          {isCustomer({ role }) && <CustomerField label={t('record.Company')} form="CompanyForm" />}
        </>
      )}
    </FormScreen>
  );
});
