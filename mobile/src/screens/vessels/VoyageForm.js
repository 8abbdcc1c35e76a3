import { vesselEdit } from '@outturn/domain/vessels/schemas';
import { VESSEL_STATUSES } from '@outturn/domain/vocabulary';
import { aboutRecord } from '../../forms/aboutRecord';
import { ChoiceField, RecordField } from '../../forms/choiceFields';
import { DateField } from '../../forms/dateFields';
import { FormScreen } from '../../forms/FormScreen';
import { ReasonField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { vessels } from '../../services/vessels';

export const VoyageForm = aboutRecord(vessels.one, function Voyage({ record: vessel }) {
  const { t, optionsOf } = useWording();
  return (
    <FormScreen
      title={t('vessel.updateVoyage')}
      subtitle={vessel.name}
      schema={vesselEdit}
      record={vessel}
      values={pick(vessel, 'status destPortId eta reason')}
      request={(body) => vessels.save(vessel.id, body)}
    >
      {({ eta, destPortId }) => (
        <>
          <ChoiceField name="status" options={optionsOf('vesselStatus', VESSEL_STATUSES)} />
          <RecordField optional name="destPortId" of="port" />
          <DateField
            optional
            withTime
            name="eta"
            hint={eta && eta === vessel.eta && destPortId !== vessel.destPortId && t('vessel.checkEta')}
          />
          {eta !== vessel.eta && <ReasonField optional={!vessel.eta} hint={t('vessel.followersRead')} />}
        </>
      )}
    </FormScreen>
  );
});
