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

export const VoyageForm = aboutRecord(vessels.one, function Voyage({ record: vessel, params }) {
  const { t, optionsOf } = useWording();
  const suggested = pick(params, 'status destPortId', vessel);
  // An ETA is for one port, and must not pass as that for the next.
  const etaFor = (portId) => (vessel.destPortId && portId !== vessel.destPortId ? null : vessel.eta);
  return (
    <FormScreen
      title={t('vessel.updateVoyage')}
      subtitle={vessel.name}
      schema={vesselEdit}
      record={vessel}
      values={pick(vessel, 'status destPortId eta reason')}
      suggested={{ ...suggested, eta: etaFor(suggested.destPortId) }}
      request={(body) => vessels.save(vessel.id, body)}
    >
      {({ eta, destPortId }, { set }) => (
        <>
          <ChoiceField name="status" options={optionsOf('vesselStatus', VESSEL_STATUSES)} />
          <RecordField
            optional
            name="destPortId"
            of="port"
            onPick={(port) => [null, vessel.eta].includes(eta) && set({ eta: etaFor(port?.id) })}
          />
          <DateField optional withTime name="eta" hint={eta && !destPortId && t('vessel.etaNeedsPort')} />
          {eta !== vessel.eta && <ReasonField optional={!vessel.eta} hint={t('vessel.followersRead')} />}
        </>
      )}
    </FormScreen>
  );
});
