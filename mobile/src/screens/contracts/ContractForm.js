import { newContract } from '@outturn/domain/contracts/schemas';
import { aboutRecord } from '../../forms/aboutRecord';
import { CustomerField, ProductAndUnitFields } from '../../forms/choiceFields';
import { DateField } from '../../forms/dateFields';
import { FieldPair } from '../../forms/Field';
import { FormScreen } from '../../forms/FormScreen';
import { CodeField, NumberField, TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { contracts } from '../../services/contracts';

export const ContractForm = aboutRecord(contracts.one, function Contract({ record: contract }) {
  const { t } = useWording();
  return (
    <FormScreen
      title={t(contract ? 'contract.edit' : 'contract.new')}
      subtitle={contract?.companyName}
      schema={newContract}
      record={contract}
      values={pick(contract, 'companyId reference product unit qty startDate endDate terms', {
        product: 'crude',
        unit: 'bbl',
      })}
      request={(body) => contracts.save(contract?.id, body)}
      opens={!contract && 'Contract'}
    >
      {({ unit }) => (
        <>
          {!contract?.cargoCount && <CustomerField />}
          {!contract?.cargoCount && <ProductAndUnitFields />}
          <FieldPair>
            <CodeField name="reference" />
            <NumberField name="qty" unit={unit} />
            <DateField name="startDate" />
            <DateField name="endDate" />
          </FieldPair>
          <TextField optional multiline name="terms" hint={t('form.customerReads')} />
        </>
      )}
    </FormScreen>
  );
});
