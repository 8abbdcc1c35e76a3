import { ALERT_CATEGORIES, SEVERITIES } from '@outturn/domain/vocabulary';
import dayjs from 'dayjs';
import { useMay } from '../../account';
import { Status } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { useRead } from '../../hooks/reads';
import { useIsRoomy } from '../../hooks/widths';
import { useAction } from '../../hooks/writes';
import { useWording } from '../../i18n/wording';
import { alerts } from '../../services/alerts';
import { ListScreen } from '../../shells/ListScreen';
import { colour, outlined } from '../../theme';
import { AlertRow } from './AlertRow';

const dayOf = ({ createdAt }) => dayjs(createdAt).format('YYYY-MM-DD');

function GroupHeading({ day, severity, opensDay }) {
  const { t, format } = useWording();
  const name = [t('alerts.today'), t('alerts.yesterday')][dayjs().diff(day, 'day')] ?? format.date(day);
  return (
    <>
      {opensDay && (
        <Text kind="heading" role="heading" aria-level={2} style={{ marginTop: 12 }}>
          {name}
        </Text>
      )}
      <Row style={{ paddingVertical: 8 }}>
        <Status of="severity" value={severity} />
      </Row>
    </>
  );
}

/** By severity within each day, so that an old critical alert never stands above today's news. */
function bySeverity(items) {
  const days = items.map(dayOf);
  return [...new Set(days)].flatMap((day) => {
    const groups = SEVERITIES.map((severity) =>
      items.filter((alert, index) => alert.severity === severity && days[index] === day),
    ).filter((group) => group.length > 0);
    return groups.flatMap((group, index) => [
      {
        id: day + group[0].severity,
        divider: <GroupHeading day={day} severity={group[0].severity} opensDay={index === 0} />,
      },
      ...group,
    ]);
  });
}

const Item = ({ item }) => (
  <AlertRow
    alert={item}
    style={[outlined, { padding: 12, marginBottom: 8 }, !item.read && { borderColor: colour.ink }]}
  />
);

export function AlertsScreen({ navigation }) {
  const { t, optionsOf } = useWording();
  const { run, isBusy } = useAction();
  const isRoomy = useIsRoomy();
  const hasUnread = useRead(alerts.unread()).data?.unread > 0;

  return (
    <ListScreen
      name="Alerts"
      request={alerts.list}
      action={
        hasUnread && (
          <Button
            writes
            icon="checkmark-done"
            iconOnly={!isRoomy}
            label={t('alerts.markAllRead')}
            isBusy={isBusy}
            onPress={() => run(alerts.markRead({ all: true }))}
          />
        )
      }
      menus={[
        { name: 'category', label: t('alerts.category'), options: optionsOf('category', ALERT_CATEGORIES) },
      ]}
      presets={[{ value: 'unread', label: t('alerts.unread'), filters: { unread: true } }]}
      create={
        useMay('postNotices') && {
          icon: 'megaphone-outline',
          label: t('alerts.postNotice'),
          onPress: () => navigation.navigate('NoticeForm'),
        }
      }
      empty={{ icon: 'notifications-outline', title: t('alerts.empty'), text: t('alerts.emptyHint') }}
      arrange={bySeverity}
      Item={Item}
    />
  );
}
