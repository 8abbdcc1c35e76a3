import { bareImo, hasValidCheckDigit, isImo } from '@outturn/domain/vessels/numbers';
import { newVessel } from '@outturn/domain/vessels/schemas';
import { VESSEL_TYPES } from '@outturn/domain/vocabulary';
import { aboutRecord } from '../../forms/aboutRecord';
import { ChoiceField } from '../../forms/choiceFields';
import { FieldPair } from '../../forms/Field';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { vessels } from '../../services/vessels';

const looksMistyped = (digits) => isImo(digits) && !hasValidCheckDigit(digits);

export const VesselForm = aboutRecord(vessels.one, function Vessel({ record: vessel }) {
  const { t, optionsOf } = useWording();
  return (
    <FormScreen
      title={t(vessel ? 'vessel.edit' : 'vessel.new')}
      schema={newVessel}
      record={vessel}
      values={pick(vessel, 'name imo mmsi type')}
      request={(body) => vessels.save(vessel?.id, body)}
      opens={!vessel && 'Vessel'}
    >
      {({ imo }) => (
        <>
          <TextField name="name" autoCapitalize="words" />
          <FieldPair>
            <TextField
              name="imo"
              inputMode="numeric"
              hint={looksMistyped(bareImo(imo ?? '')) && t('vessel.checkDigit')}
              hintTone="amber"
            />
            <TextField optional name="mmsi" inputMode="numeric" hint={t('vessel.mmsiHint')} />
          </FieldPair>
          <ChoiceField name="type" options={optionsOf('vesselType', VESSEL_TYPES)} />
        </>
      )}
    </FormScreen>
  );
});
