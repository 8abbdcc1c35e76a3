import { outturnOf, TOLERANCE } from '@outturn/domain/cargoes/quantities';
import { cargoEdit } from '@outturn/domain/cargoes/schemas';
import { stageBlockers } from '@outturn/domain/cargoes/stages';
import { instant } from '@outturn/domain/fields';
import { Notice } from '../../components/Notice';
import { aboutRecord } from '../../forms/aboutRecord';
import { WhenField } from '../../forms/dateFields';
import { NumberField } from '../../forms/textFields';
import { useWording } from '../../i18n/wording';
import { cargoes } from '../../services/cargoes';
import { OutturnNotice, varianceText } from './QuantitiesCard';
import { CargoStep, LoadedField } from './stepForms';

const delivery = cargoEdit.extend({ deliveredAt: instant.nullable() });

export const DeliveryForm = aboutRecord(cargoes.one, function Delivery({ record: cargo }) {
  const { t, format, problemText } = useWording();
  const { unit, loadedQty } = cargo;
  const blockers = stageBlockers(cargo, 'delivered').filter(({ field }) => field !== 'receivedQty');

  function ask(values) {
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
      fields="loadedQty receivedQty deliveredAt"
      check={(values) => stageBlockers({ ...cargo, ...values }, 'delivered')}
      ask={ask}
    >
      {(values) => (
        <>
          {blockers.length > 0 && <Notice tone="amber" text={blockers.map(problemText)} />}
          {!loadedQty && <LoadedField cargo={cargo} />}
          <NumberField
            autoFocus
            name="receivedQty"
            unit={unit}
            hint={loadedQty && `${t('quantity.loaded')} ${format.quantity(loadedQty, unit)}`}
          />
          <OutturnNotice outturn={outturnOf(values)} unit={unit} />
          <WhenField name="deliveredAt" />
        </>
      )}
    </CargoStep>
  );
});
