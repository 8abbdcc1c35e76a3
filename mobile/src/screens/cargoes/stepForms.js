import { dischargeProgress } from '@outturn/domain/cargoes/quantities';
import { cargoEdit } from '@outturn/domain/cargoes/schemas';
import { isOpen } from '@outturn/domain/cargoes/stages';
import { LabelledBar } from '../../components/bars';
import { Notice } from '../../components/Notice';
import { aboutRecord } from '../../forms/aboutRecord';
import { RecordField } from '../../forms/choiceFields';
import { FormScreen } from '../../forms/FormScreen';
import { NumberField, ReasonField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { pick } from '../../lib/pick';
import { cargoes } from '../../services/cargoes';
import { cargoTitle } from './cargoParts';
import { DischargedField, LoadedField, loadQuestion } from './quantityFields';

/** A form that changes a few `fields` of a cargo, and moves it to `stage` if one is given. */
export function CargoStep({ cargo, title, fields, stage, ask, ...form }) {
  const { t } = useWording();
  return (
    <FormScreen
      title={title}
      subtitle={cargoTitle(cargo)}
      schema={cargoEdit}
      record={cargo}
      values={pick(cargo, fields)}
      request={(body) => cargoes.save(cargo.id, body)}
      ask={(values) => [loadQuestion(cargo, values, t), ask?.(values)].flat()}
      submits={
        stage && [{ label: title, kind: stage === 'cancelled' ? 'danger' : 'primary', fields: { stage } }]
      }
      {...form}
    />
  );
}

export const StageForm = aboutRecord(cargoes.one, function Stage({ record: cargo, params }) {
  const { t } = useWording();
  const stage = params.stage === 'in_transit' ? params.stage : 'vessel_assigned';
  return (
    <CargoStep cargo={cargo} stage={stage} title={t(`stageAction.${stage}`)} fields="vesselId loadedQty">
      {stage === 'in_transit' ? (
        <LoadedField autoFocus cargo={cargo} />
      ) : (
        <RecordField name="vesselId" of="vessel" />
      )}
      <Notice text={t('cargo.moveMessage')} />
    </CargoStep>
  );
});

export const CancelForm = aboutRecord(cargoes.one, function Cancel({ record: cargo }) {
  const { t } = useWording();
  return (
    <CargoStep cargo={cargo} stage="cancelled" title={t('cargo.cancel')} fields="reason">
      <Notice tone="amber" text={t('cargo.cancelMessage')} />
      <ReasonField autoFocus />
    </CargoStep>
  );
});

export const QuantitiesForm = aboutRecord(cargoes.one, function Quantities({ record: cargo }) {
  const { t, format } = useWording();
  const { unit, receivedQty } = cargo;
  return (
    <CargoStep
      cargo={cargo}
      title={t('cargo.quantities')}
      fields={`nominatedQty loadedQty dischargedQty reason${receivedQty ? ' receivedQty' : ''}`}
    >
      {({ loadedQty, dischargedQty }, { set }) => {
        const progress = dischargeProgress({ loadedQty, dischargedQty: dischargedQty ?? 0 });
        return (
          <>
            {!isOpen(cargo) && <NumberField name="nominatedQty" unit={unit} />}
            <LoadedField cargo={cargo} />
            <DischargedField cargo={cargo} value={dischargedQty} onFill={set} />
            <LabelledBar
              label={t('cargo.dischargeProgress')}
              figure={format.percent(progress)}
              share={progress}
            />
            {receivedQty && <NumberField name="receivedQty" unit={unit} />}
            {!isOpen(cargo) && <ReasonField />}
          </>
        );
      }}
    </CargoStep>
  );
});
