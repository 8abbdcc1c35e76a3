import { exceeds, ratio } from '@outturn/domain/numbers/exact';
import { LabelledBar } from '../../components/bars';
import { useWording } from '../../i18n/wording';

export const periodOf = ({ startDate, endDate }, format) =>
  `${format.date(startDate)} – ${format.date(endDate)}`;

export function Lifted({ contract: { liftedQty, qty, unit }, height }) {
  const { t, format } = useWording();
  const share = ratio(liftedQty, qty);
  return (
    <LabelledBar
      label={t('common.partOf', { part: format.number(liftedQty), whole: { qty, unit } })}
      figure={format.percent(share)}
      share={share}
      tone={exceeds(liftedQty, qty) ? 'amber' : 'navy'}
      height={height}
    />
  );
}
