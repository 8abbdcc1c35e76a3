import { newNotice } from '@outturn/domain/alerts/schemas';
import { CustomerField } from '../../forms/choiceFields';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { alerts } from '../../services/alerts';

export function NoticeForm() {
  const { t } = useWording();
  return (
    <FormScreen
      title={t('alerts.postNotice')}
      schema={newNotice}
      values={{ companyId: null, title: null, body: null }}
      request={alerts.postNotice}
      ask={({ companyId }) =>
        !companyId && {
          title: t('alerts.everyoneTitle'),
          message: t('alerts.everyoneMessage'),
          action: t('common.confirm'),
        }
      }
      submits={[{ label: t('alerts.postNotice') }]}
    >
      <CustomerField label={t('alerts.to')} noneLabel={t('alerts.everyone')} />
      <TextField name="title" />
      <TextField multiline name="body" hint={t('form.customerReads')} />
    </FormScreen>
  );
}
