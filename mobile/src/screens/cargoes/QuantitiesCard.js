import { measurementsOf, TOLERANCE } from '@outturn/domain/cargoes/quantities';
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
  const { unit } = cargo;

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
        {measurementsOf(cargo).map(({ step, qty, variance, left }) => (
          <ValueRow
            key={step}
            kind="digits"
            label={t(`quantity.${step}`)}
            value={format.quantity(qty, unit)}
            note={
              left
                ? t('cargo.leftToDischarge', { left: { qty: left, unit } })
                : varianceText(variance, unit, format)
            }
          />
        ))}
      </Ruled>
      {(cargo.dischargedQty > 0 || (isOpen(cargo) && cargo.loadedQty > 0)) && (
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
