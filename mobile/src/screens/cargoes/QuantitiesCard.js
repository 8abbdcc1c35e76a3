import { TOLERANCE, variance } from '@outturn/domain/cargoes/quantities';
import { isOpen } from '@outturn/domain/cargoes/stages';
import { LabelledBar } from '../../components/bars';
import { Card } from '../../components/Card';
import { ValueRow } from '../../components/facts';
import { FormLink } from '../../components/FormLink';
import { Ruled } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';

export const varianceText = (step, unit, format) =>
  step && dotted(format.signedQuantity(step.qty, unit), format.signedPercent(step.ratio));

export function OutturnNotice({ outturn, unit }) {
  const { t, format } = useWording();
  if (!outturn) return null;
  const tone = outturn.flagged ? 'red' : 'green';
  return (
    <Notice tone={tone} text={t('cargo.outturn', { figures: varianceText(outturn, unit, format) })}>
      <Text kind="small" tone={tone}>
        {t(outturn.flagged ? 'cargo.beyondTolerance' : 'cargo.withinTolerance', {
          tolerance: { ratio: TOLERANCE },
        })}
      </Text>
    </Notice>
  );
}

export function QuantitiesCard({ cargo }) {
  const { t, format } = useWording();
  const { nominatedQty, loadedQty, receivedQty, unit } = cargo;
  const dischargedQty = cargo.dischargedQty || null;
  const steps = [
    ['nominated', nominatedQty],
    ['loaded', loadedQty, nominatedQty],
    ['discharged', dischargedQty, loadedQty],
    ['received', receivedQty, dischargedQty ?? loadedQty],
  ];

  return (
    <Card
      label={t('cargo.quantities')}
      aside={
        <FormLink
          to="QuantitiesForm"
          params={{ id: cargo.id }}
          label={t(isOpen(cargo) ? 'common.update' : 'common.correct')}
          of={t('cargo.quantities')}
        />
      }
    >
      <Ruled>
        {steps.map(([step, qty, before]) => (
          <ValueRow
            key={step}
            kind="digits"
            label={t(`quantity.${step}`)}
            value={format.quantity(qty, unit)}
            note={varianceText(variance(before, qty), unit, format)}
          />
        ))}
      </Ruled>
      {(isOpen(cargo) || dischargedQty) && (
        <LabelledBar
          label={t('cargo.dischargeProgress')}
          figure={format.percent(cargo.dischargeProgress)}
          share={cargo.dischargeProgress}
          height={8}
        />
      )}
      <OutturnNotice outturn={cargo.outturn} unit={unit} />
    </Card>
  );
}
