import { newCompany } from '@outturn/domain/people/schemas';
import { aboutRecord } from '../../forms/aboutRecord';
import { CountryField } from '../../forms/choiceFields';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { companies } from '../../services/people';

export const CompanyForm = aboutRecord(companies.one, function Company({ record: company }) {
  const { t } = useWording();
  return (
    <FormScreen
      title={t(company ? 'company.edit' : 'company.new')}
      schema={newCompany}
      record={company}
      values={pick(company, 'name country')}
      request={(body) => companies.save(company?.id, body)}
      opens={!company && 'Company'}
    >
      <TextField autoFocus name="name" autoCapitalize="words" />
      <CountryField />
    </FormScreen>
  );
});
