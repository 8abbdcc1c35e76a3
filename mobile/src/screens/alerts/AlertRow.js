import { alertText } from '@outturn/domain/alerts/text';
import { useNavigation } from '@react-navigation/native';
import { Dot } from '../../components/Badge';
import { IconTile } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Tap } from '../../components/Tap';
import { Text } from '../../components/Text';
import { useNow } from '../../hooks/useNow';
import { useWrite } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { dotted } from '../../lib/dotted';
import { alerts } from '../../services/alerts';
import { STATUS_TONES } from '../../statusTones';
import { colour } from '../../theme';

const SCREENS = { cargo: 'Cargo', vessel: 'Vessel', tank: 'Tank', batch: 'Batch', invoice: 'Invoice' };
const ICONS = {
  operational: 'megaphone',
  eta_change: 'time',
  cargo_update: 'cube',
  financial: 'receipt',
  laycan: 'calendar',
  documentation: 'document',
  critical: 'warning',
};

export const alertLook = ({ category, severity }) => ({
  icon: `${ICONS[category]}-outline`,
  tone: STATUS_TONES.severity[severity],
});

/** Opens what an alert is about with `push(screen, params)`, and marks it read. */
export function useOpenAlert(push) {
  const write = useWrite();
  return ({ id, read, targetType, targetId }) => {
    // The record opens offline too. The alert then simply stays unread.
    if (id && !read) write(alerts.markRead({ ids: [id] })).catch(() => {});
    if (targetId) push(SCREENS[targetType], { id: targetId });
  };
}

export function AlertRow({ alert, style }) {
  const wording = useWording();
  const { t } = wording;
  const { ago } = useNow();
  const open = useOpenAlert(useNavigation().navigate);
  const { title, body } = alertText(alert, wording);

  return (
    <Tap
      label={dotted(!alert.read && t('alerts.unread'), title, body)}
      onPress={() => open(alert)}
      style={style}
    >
      <Row align="flex-start">
        <IconTile name={alertLook(alert).icon} isInverted={!alert.read} />
        <Column grow gap={2}>
          <Text kind="strong">{title}</Text>
          <Text kind="small">{body}</Text>
          <Text kind="small" tone="muted">
            {dotted(t(`category.${alert.category}`), ago(alert.createdAt))}
          </Text>
        </Column>
        {!alert.read && (
          <Column style={{ marginTop: 6 }}>
            <Dot colour={colour.accent} />
          </Column>
        )}
      </Row>
    </Tap>
  );
}
