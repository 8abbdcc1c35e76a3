import { isNearlyFull } from '@outturn/domain/tanks/rules';
import { Badge } from '../../components/Badge';
import { LabelledBar } from '../../components/bars';
import { Pair } from '../../components/facts';
import { useWording } from '../../i18n/wording';

export function TankBadge({ tank }) {
  const { t } = useWording();
  if (tank.retired) return <Badge tone="grey" label={t('tank.retired')} />;
  if (isNearlyFull(tank)) return <Badge tone="red" label={t('tank.nearlyFull')} />;
  return <Badge tone="grey" label={t(tank.companyId ? 'tank.dedicated' : 'tank.shared')} />;
}

/** A tank's level. Where a customer may not know it, their own stock. */
export function Level({ tank }) {
  const { t, format } = useWording();
  const { balance, capacity, utilisation, stock, unit } = tank;
  if (capacity === null)
    return <Pair kind="digits" title={format.quantity(stock, unit)} detail={t('tank.yourStock')} />;
  return (
    <LabelledBar
      label={t('common.partOf', { part: format.number(balance), whole: { qty: capacity, unit } })}
      figure={format.percent(utilisation)}
      share={utilisation}
      tone={isNearlyFull(tank) ? 'red' : 'navy'}
    />
  );
}
