import { View } from 'react-native';
import { Card } from '../components/Card';
import { ShortList } from '../components/ShortList';
import { Text } from '../components/Text';
import { TimelineStep } from '../components/Timeline';
import { usePages } from '../hooks/reads';
import { useWording } from '../i18n/wording';
import { dotted } from '../lib/dotted';
import { Changes } from './Changes';

/** A record's unit and currency as they were at an entry, found by undoing the changes made since. */
const asItWas = (record, newerEntries) => ({
  ...record,
  ...Object.fromEntries(
    newerEntries.flatMap(({ changes }) => changes).map(({ field, from }) => [field, from]),
  ),
});

export function HistoryCard({ service, record, label, emptyText }) {
  const { t, format } = useWording();
  const query = usePages(service.history(record.id));
  return (
    <Card label={label ?? t('history.title')}>
      <ShortList query={query} first={4} emptyText={emptyText ?? t('history.empty')}>
        {(entries) => (
          <View>
            {entries.map(({ id, action, subject, changes, reason, actorName, at }, index) => (
              <TimelineStep key={id} state="noted" isLast={index === entries.length - 1}>
                <Text kind="strong">
                  {dotted(t(`historyAction.${action}`), subject?.term ? t(subject.term) : subject)}
                </Text>
                {action !== 'documentRemoved' && (
                  <Changes changes={changes} record={asItWas(record, entries.slice(0, index))} />
                )}
                {reason && <Text kind="small">{t('history.reason', { reason })}</Text>}
                <Text kind="small" tone="muted">
                  {dotted(actorName, format.instant(at))}
                </Text>
              </TimelineStep>
            ))}
          </View>
        )}
      </ShortList>
    </Card>
  );
}
