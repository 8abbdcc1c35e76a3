import { vesselReplacement } from '@outturn/domain/cargoes/schemas';
import { SEABORNE } from '@outturn/domain/cargoes/stages';
import { problem } from '@outturn/domain/refusal';
import { useState } from 'react';
import { Ruled } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { recordSources } from '../../components/recordSources';
import { Toggle } from '../../components/Toggle';
import { aboutRecord } from '../../forms/aboutRecord';
import { RecordField } from '../../forms/choiceFields';
import { FormScreen } from '../../forms/FormScreen';
import { Labelled } from '../../forms/Labelled';
import { ReasonField } from '../../forms/textFields';
import { ChangesBetween } from '../../history/Changes';
import { usePages } from '../../hooks/reads';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { cargoes } from '../../services/cargoes';

export const ReplaceVesselForm = aboutRecord(cargoes.one, function ReplaceVessel({ record: cargo }) {
  const wording = useWording();
  const { t } = wording;
  const [asOpened] = useState(cargo);
  const aboard = usePages(cargo.vesselId && cargoes.list({ vesselId: cargo.vesselId, stage: SEABORNE })).data;
  const others = aboard?.filter(({ id }) => id !== cargo.id) ?? [];
  const stillAboard = (ticked) => [cargo, ...others].map(({ id }) => id).filter((id) => ticked.includes(id));

  return (
    <FormScreen
      title={t('cargo.replaceVessel')}
      subtitle={dotted(cargo.reference, cargo.vesselName)}
      schema={vesselReplacement}
      values={{ vesselId: null, cargoIds: [cargo.id], reason: null }}
      check={({ vesselId }) => [vesselId === cargo.vesselId && problem('sameVessel', 'vesselId')]}
      request={(body) =>
        cargoes.replaceVessel(cargo.vesselId, { ...body, cargoIds: stillAboard(body.cargoIds) })
      }
    >
      {({ vesselId, cargoIds }, { set }) => (
        <>
          {![asOpened.vesselId, vesselId].includes(cargo.vesselId) && (
            <Notice tone="amber" text={t('form.overtaken')}>
              <ChangesBetween before={asOpened} after={cargo} />
            </Notice>
          )}
          <RecordField name="vesselId" label={t('cargo.newVessel')} of="vessel" />
          {others.length > 0 && (
            <Labelled label={t('cargo.alsoMove', { vessel: cargo.vesselName })}>
              <Ruled isOpened>
                {others.map((other) => (
                  <Toggle
                    key={other.id}
                    {...recordSources.cargo.describe(other, wording)}
                    isOn={cargoIds.includes(other.id)}
                    onChange={(isOn) =>
                      set({
                        cargoIds: isOn ? [...cargoIds, other.id] : cargoIds.filter((id) => id !== other.id),
                      })
                    }
                  />
                ))}
              </Ruled>
            </Labelled>
          )}
          <ReasonField hint={t(cargoIds.length > 1 ? 'cargo.customersRead' : 'form.customerReads')} />
        </>
      )}
    </FormScreen>
  );
});
