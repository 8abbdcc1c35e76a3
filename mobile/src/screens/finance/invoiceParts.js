import { ratio } from '@outturn/domain/numbers/exact';
import { useMay } from '../../account';
import { LabelledBar } from '../../components/bars';
import { useWording } from '../../i18n/wording';

/** "Receivable" is the operator's word. A customer sees the same list as what they owe. */
export function useSideName() {
  const { t } = useWording();
  const isStaff = useMay('readEveryCompany');
  return (kind) => (isStaff ? t(`operatorSide.${kind}`) : t(`customerSide.${kind}`));
}

export const lateness = ({ daysOverdue }, t) =>
  daysOverdue > 0 && t('invoice.daysOverdue', { count: daysOverdue });

export function PaidShare({ invoice: { paid, total, outstanding, currency, status }, height }) {
  const { t, format } = useWording();
  if (['draft', 'void'].includes(status)) return null;
  const share = ratio(paid, total);
  const label = outstanding
    ? t('invoice.amountOutstanding', { amount: format.amount(outstanding, currency) })
    : t('invoice.settled');
  return (
    <LabelledBar
      label={label}
      figure={t('invoice.sharePaid', { share: { ratio: share } })}
      share={share}
      tone="green"
      height={height}
    />
  );
}
