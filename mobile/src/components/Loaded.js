import { View } from 'react-native';
import { useWording } from '../i18n/wording';
import { useIsOnline } from '../runtime';
import { colour, corner } from '../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Column, Row } from './layout';
import { Message } from './Message';
import { Text } from './Text';

const Bone = ({ width }) => (
  <View style={{ width, height: 14, borderRadius: corner.badge, backgroundColor: colour.well }} />
);

function Lines() {
  const { t } = useWording();
  return (
    <Column role="progressbar" aria-label={t('common.loading')} style={{ paddingVertical: 4 }}>
      {['35%', '80%', '60%'].map((width) => (
        <Bone key={width} width={width} />
      ))}
    </Column>
  );
}

/** The shape of cards that are still loading. */
export const Skeleton = ({ cards = 3, height = 130 }) => (
  <Column grow>
    {Array.from({ length: cards }, (_, index) => (
      <Card key={index} style={{ minHeight: height }}>
        <Lines />
      </Card>
    ))}
  </Column>
);

/** Why a read gave nothing: as the whole screen, or `isInline` within a card. */
export function Failure({ query: { error, refetch, isFetching }, isInline }) {
  const { t, errorText } = useWording();
  const isOnline = useIsOnline();
  const isRefused = [403, 404].includes(error.status);
  const [icon, title, text] = isRefused
    ? ['lock-closed-outline', t('failure.unavailable'), errorText(error)]
    : isOnline
      ? ['warning-outline', t('failure.notLoaded'), errorText(error)]
      : ['cloud-offline-outline', t('failure.notOnDevice'), t('failure.loadsWhenOnline')];
  const retry = !isRefused && isOnline && (
    <Button
      kind={isInline ? 'link' : 'outline'}
      icon="refresh"
      label={t('common.retry')}
      isBusy={isFetching}
      onPress={refetch}
    />
  );

  if (!isInline)
    return (
      <Message icon={icon} title={title} text={text}>
        {retry}
      </Message>
    );
  return (
    <Row spread>
      <Text tone="secondary">{title}</Text>
      {retry}
    </Row>
  );
}

/** Renders `children(data)` for a part of a screen that has a read of its own. */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.error ? <Failure query={query} isInline /> : <Lines />;
}
