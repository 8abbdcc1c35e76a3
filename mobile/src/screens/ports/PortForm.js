import { newPort } from '@outturn/domain/ports/schemas';
import { aboutRecord } from '../../forms/aboutRecord';
import { CountryField, SelectField } from '../../forms/choiceFields';
import { FieldPair } from '../../forms/Field';
import { FormScreen } from '../../forms/FormScreen';
import { CodeField, CoordinateField, NumberField, TextField } from '../../forms/textFields';
import { useRead } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { ports } from '../../services/ports';

export const PortForm = aboutRecord(ports.one, function Port({ record: port }) {
  const { t } = useWording();
  const zones =
    useRead(ports.timeZones()).data?.items.map(({ id }) => ({ value: id, label: id.replaceAll('_', ' ') })) ??
    [];
  return (
    <FormScreen
      title={t(port ? 'port.edit' : 'port.new')}
      schema={newPort}
      record={port}
      values={pick(port, 'name country locode lat lon berths maxDraftM timeZone')}
      request={(body) => ports.save(port?.id, body)}
      opens={!port && 'Port'}
    >
      <TextField name="name" autoCapitalize="words" />
      <FieldPair>
        <CountryField />
        <CodeField name="locode" />
        <CoordinateField name="lat" />
        <CoordinateField name="lon" />
        <NumberField optional name="berths" />
        <NumberField optional name="maxDraftM" unit="m" />
      </FieldPair>
      <SelectField
        name="timeZone"
        options={[{ value: null, label: t('port.zoneFromPosition') }, ...zones]}
        hint={t('port.zoneHint')}
      />
    </FormScreen>
  );
});
