import { vesselReplacement } from '@outturn/domain/cargoes/schemas';
import { SEABORNE } from '@outturn/domain/cargoes/stages';
import { problem } from '@outturn/domain/refusal';
import { useState } from 'react';
import { Ruled } from '../../components/layout';
import { recordSources } from '../../components/recordSources';
import { Toggle } from '../../components/Toggle';
import { aboutRecord } from '../../forms/aboutRecord';
import { RecordField } from '../../forms/choiceFields';
import { FormScreen } from '../../forms/FormScreen';
import { Labelled } from '../../forms/Labelled';
import { ReasonField } from '../../forms/textFields';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { cargoes } from '../../services/cargoes';

function OthersAboard({ cargo, chosenIds, onChange }) {
  const wording = useWording();
  const aboard = usePages(cargo.vesselId && cargoes.list({ vesselId: cargo.vesselId, stage: SEABORNE })).data;
  const others = aboard?.filter(({ id }) => id !== cargo.id) ?? [];
  if (others.length === 0) return null;
  return (
    <Labelled label={wording.t('cargo.alsoMove', { vessel: cargo.vesselName })}>
      <Ruled isOpened>
        {others.map((other) => (
          <Toggle
            key={other.id}
            {...recordSources.cargo.describe(other, wording)}
            isOn={chosenIds.includes(other.id)}
            onChange={(isOn) =>
              onChange(isOn ? [...chosenIds, other.id] : chosenIds.filter((id) => id !== other.id))
            }
          />
        ))}
      </Ruled>
    </Labelled>
  );
}

export const ReplaceVesselForm = aboutRecord(cargoes.one, function ReplaceVessel({ record }) {
  const { t } = useWording();
  // The request names the vessel that the user saw, so it is refused if someone else has replaced it meanwhile.
  const [cargo] = useState(record);
  return (
    <FormScreen
      title={t('cargo.replaceVessel')}
      subtitle={dotted(cargo.reference, cargo.vesselName)}
      schema={vesselReplacement}
      values={{ vesselId: null, cargoIds: [cargo.id], reason: null }}
      check={({ vesselId }) => [vesselId === cargo.vesselId && problem('sameVessel', 'vesselId')]}
      request={(body) => cargoes.replaceVessel(cargo.vesselId, body)}
    >
      {({ cargoIds }, { set }) => (
        <>
          <RecordField name="vesselId" label={t('cargo.newVessel')} of="vessel" />
          <OthersAboard cargo={cargo} chosenIds={cargoIds} onChange={(ids) => set({ cargoIds: ids })} />
          <ReasonField hint={t(cargoIds.length > 1 ? 'cargo.customersRead' : 'form.customerReads')} />
        </>
      )}
    </FormScreen>
  );
});
