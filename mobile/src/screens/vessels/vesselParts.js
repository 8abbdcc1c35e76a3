import { isSilent } from '@outturn/domain/vessels/rules';
import { Badge, Status } from '../../components/Badge';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';

export const identityOf = ({ imo, type }, t) => dotted(`IMO ${imo}`, t(`vesselType.${type}`));

export const etaOf = ({ eta }, { t, format }) => eta && `${t('field.eta')} ${format.shortInstant(eta)}`;

/** A customer who no longer follows a vessel is not told its status. */
export function VesselBadge({ vessel }) {
  const { t } = useWording();
  return vessel.status ? (
    <Status of="vesselStatus" value={vessel.status} />
  ) : (
    <Badge tone="grey" label={t('vessel.past')} />
  );
}

export function PositionAge({ vessel }) {
  const { t } = useWording();
  const { now, ago } = useNow();
  if (!vessel.status) return null;
  const isLate = isSilent(vessel, now);
  return (
    <Text kind={isLate ? 'smallStrong' : 'small'} tone={isLate ? 'red' : 'secondary'}>
      {vessel.positionAt ? t('vessel.reported', { ago: ago(vessel.positionAt) }) : t('vessel.noPosition')}
    </Text>
  );
}
