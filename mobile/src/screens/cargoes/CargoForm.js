import { cargoEdit, newCargo } from '@outturn/domain/cargoes/schemas';
import { addDays } from '@outturn/domain/time';
import { CustomerField, ProductAndUnitFields, RecordField } from '../../forms/choiceFields';
import { DateField } from '../../forms/dateFields';
import { FieldPair } from '../../forms/Field';
import { WithRecord } from '../../forms/FormFrame';
import { FormScreen } from '../../forms/FormScreen';
import { NumberField, TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { cargoes } from '../../services/cargoes';
import { contracts } from '../../services/contracts';
import { cargoTitle } from './cargoParts';
import { ChecklistField, requiredDocument } from './ChecklistField';

const FIELDS =
  'companyId contractId product unit grade nominatedQty loadPortId dischargePortId laycanStart laycanEnd';
const USUAL_LAYCAN_DAYS = 2;

function Nomination({ cargo, contract }) {
  const { t } = useWording();
  const defaults = {
    ...pick(contract, 'companyId product unit', { product: 'crude', unit: 'bbl' }),
    contractId: contract?.id,
  };
  return (
    <FormScreen
      title={t(cargo ? 'cargo.edit' : 'cargo.new')}
      subtitle={cargo && cargoTitle(cargo)}
      schema={cargo ? cargoEdit : newCargo}
      record={cargo}
      values={{
        ...pick(cargo, FIELDS, defaults),
        ...(!cargo && { documents: [requiredDocument('bill_of_lading')] }),
      }}
      request={(body) => cargoes.save(cargo?.id, body)}
      ask={({ loadPortId, dischargePortId }) =>
        !cargo &&
        loadPortId === dischargePortId && {
          title: t('cargo.samePorts'),
          message: t('cargo.samePortsMessage'),
          action: t('form.saveAnyway'),
        }
      }
      opens={!cargo && 'Cargo'}
    >
      {({ companyId, unit, laycanEnd }, { set }) => (
        <>
          {!cargo && <CustomerField onPick={() => set({ contractId: null })} />}
          {companyId && (
            <RecordField
              optional
              name="contractId"
              of="contract"
              filters={{ companyId, status: 'active' }}
              onPick={(picked) => picked && set(pick(picked, 'product unit'))}
            />
          )}
          {(!cargo || cargo.stage === 'nominated') && <ProductAndUnitFields />}
          <FieldPair>
            <TextField name="grade" autoCapitalize="words" />
            <NumberField name="nominatedQty" unit={unit} />
            <RecordField name="loadPortId" of="port" />
            <RecordField name="dischargePortId" of="port" />
            <DateField
              name="laycanStart"
              onPick={(start) =>
                !(laycanEnd >= start) && set({ laycanEnd: addDays(start, USUAL_LAYCAN_DAYS) })
              }
            />
            <DateField name="laycanEnd" />
          </FieldPair>
          {!cargo && <ChecklistField />}
        </>
      )}
    </FormScreen>
  );
}

export function CargoForm({ route: { params: { id, contractId } = {} } }) {
  if (id) return <WithRecord request={cargoes.one(id)}>{(cargo) => <Nomination cargo={cargo} />}</WithRecord>;
  return (
    <WithRecord request={contracts.one(contractId)}>
      {(contract) => <Nomination contract={contract} />}
    </WithRecord>
  );
}
