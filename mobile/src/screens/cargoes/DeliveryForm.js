import { dischargeProblem, isPartDischarged, outturnOf, TOLERANCE } from '@outturn/domain/cargoes/quantities';
import { cargoEdit } from '@outturn/domain/cargoes/schemas';
import { stageBlockers } from '@outturn/domain/cargoes/stages';
import { isMissing } from '@outturn/domain/documents/rules';
import { instant } from '@outturn/domain/fields';
import { isFuture } from '@outturn/domain/time';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { aboutRecord } from '../../forms/aboutRecord';
import { WhenField } from '../../forms/dateFields';
import { NumberField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { cargoes } from '../../services/cargoes';
import { DocumentRows } from './DocumentsCard';
import { OutturnNotice, varianceText } from './QuantitiesCard';
import { DischargedField, LoadedField } from './quantityFields';
import { CargoStep } from './stepForms';

const delivery = cargoEdit.extend({ deliveredAt: instant.nullable() });

export const DeliveryForm = aboutRecord(cargoes.one, function Delivery({ record: cargo }) {
  const { t, format, problemText } = useWording();
  const { unit, loadedQty } = cargo;
  const blockers = stageBlockers(cargo, 'delivered').filter(({ field }) => field !== 'receivedQty');
  const missing = cargo.documents.filter(isMissing);
  const reachedAt = cargo.stageDates[cargo.stage];

  const dateQuestion = ({ deliveredAt }) =>
    deliveredAt &&
    isFuture(reachedAt, deliveredAt) && {
      title: `${t('stage.delivered')} ${format.instant(deliveredAt)}`,
      message: t('cargo.earlyDelivery', { stage: t(`stage.${cargo.stage}`), at: format.instant(reachedAt) }),
      action: t('cargo.deliverAnyway'),
    };

  function outturnQuestion(values) {
    const outturn = outturnOf(values);
    if (!outturn?.flagged) return null;
    return {
      title: t('cargo.outturn', { figures: varianceText(outturn, unit, format) }),
      message: t('cargo.outturnQuestion', { tolerance: { ratio: TOLERANCE } }),
      action: t('cargo.deliverAnyway'),
    };
  }

  return (
    <CargoStep
      cargo={cargo}
      stage="delivered"
      title={t('stageAction.delivered')}
      schema={delivery}
      fields="loadedQty dischargedQty receivedQty deliveredAt"
      check={(values) => [
        dischargeProblem(values),
        ...stageBlockers({ ...cargo, receivedQty: values.receivedQty }, 'delivered'),
      ]}
      ask={(values) => [outturnQuestion(values), dateQuestion(values)]}
    >
      {(values, { set }) => (
        <>
          {blockers.length > 0 && <Notice tone="amber" text={blockers.map(problemText)} />}
          {missing.length > 0 && (
            <Card>
              <DocumentRows cargo={cargo} documents={missing} />
            </Card>
          )}
          {!loadedQty && <LoadedField cargo={cargo} />}
          <NumberField
            autoFocus
            name="receivedQty"
            unit={unit}
            hint={loadedQty && `${t('quantity.loaded')} ${format.quantity(loadedQty, unit)}`}
          />
          <OutturnNotice outturn={outturnOf(values)} unit={unit} />
          {isPartDischarged(cargo) && (
            <DischargedField cargo={cargo} value={values.dischargedQty} onFill={set} />
          )}
          <WhenField name="deliveredAt" />
        </>
      )}
    </CargoStep>
  );
});
