import { differences } from '@outturn/domain/edits';
import { NOTHING } from '@outturn/domain/wording/formats';
import { Text } from '../components/Text';
import { useWording } from '../i18n/wording';
import { dotted } from '../lib/dotted';

// History keeps a linked record by name, under the label of the field that links it.
const LABELS = {
  vesselName: 'vesselId',
  contractReference: 'contractId',
  loadPortName: 'loadPortId',
  dischargePortName: 'dischargePortId',
  destPortName: 'destPortId',
  companyName: 'companyId',
  cargoReference: 'cargoId',
  fileName: 'file',
};
const GROUPS = {
  status: ['batchStatus', 'invoiceStatus', 'vesselStatus', 'contractStatus'],
  stage: ['stage'],
  product: ['product'],
  role: ['role'],
  type: ['vesselType'],
  kind: ['operatorSide'],
};

const labelKey = (field) => `field.${LABELS[field] ?? field}`;

function valueText(field, value, { unit, currency }, { t, has, format }) {
  if (value === null || value.length === 0) return NOTHING;
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');
  if (field === 'lines')
    return value.map(({ desc, amount }) => `\n${dotted(desc, format.amount(amount, currency))}`).join('');
  if (field === 'outputs')
    return value.map(({ product, qty }) => `\n${dotted(product, format.quantity(qty, unit))}`).join('');
  if (field === 'routePlan') return t('vessel.waypoints', { count: value.length });
  if (['total', 'paid'].includes(field)) return format.amount(value, currency);
  if (typeof value === 'number') return unit ? format.quantity(value, unit) : format.number(value);
  if (['eta', 'deliveredAt'].includes(field)) return format.instant(value);
  if (/^laycan|Date$|^dueAt$/.test(field)) return format.date(value);
  const key = GROUPS[field]?.map((group) => `${group}.${value}`).find(has);
  return key ? t(key) : value;
}

/** What changed, a line for each field. `record` gives the unit and currency. */
export function Changes({ changes, record }) {
  const wording = useWording();
  return changes.map(({ field, from, to }) => (
    <Text key={field} kind="small">
      {wording.t('fieldMessage', {
        field: wording.t(labelKey(field)),
        message: '',
      })}
      {from !== null && from.length !== 0 && `${valueText(field, from, record, wording)} → `}
      <Text kind="smallStrong">{valueText(field, to, record, wording)}</Text>
    </Text>
  ));
}

export function ChangesBetween({ before, after }) {
  const { has } = useWording();
  const fields = Object.keys(after).filter((field) => has(labelKey(field)) && !/Id$|^documents$/.test(field));
  return <Changes changes={differences(before, after, fields)} record={after} />;
}
