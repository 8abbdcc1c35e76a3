import { useState } from 'react';
import { Platform, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { Column, Row } from '../components/layout';
import { Text } from '../components/Text';
import { useIsRoomy, useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';
import { dotted } from '../lib/dotted';
import { OfflineBanner } from '../offline/OfflineBanner';
import { useIsOnline } from '../runtime';
import { colour, fill, GUTTER, ruledAbove, tones } from '../theme';

/** The gutters and greatest width that every part of a page lines up to. */
export function usePageFrame() {
  const isWide = useIsWide();
  return {
    width: '100%',
    maxWidth: 1400,
    alignSelf: 'center',
    paddingHorizontal: isWide ? 2 * GUTTER : GUTTER,
  };
}

export function usePullToRefresh(refresh) {
  const [isPulled, setPulled] = useState(false);
  async function onRefresh() {
    setPulled(true);
    await refresh();
    setPulled(false);
  }
  return refresh && Platform.OS !== 'web' ? (
    <RefreshControl refreshing={isPulled} onRefresh={onRefresh} />
  ) : undefined;
}

/** Says so when what a screen shows may be out of date: offline, or after a read that failed. */
export function Freshness({ query }) {
  const { t, errorText } = useWording();
  if (!useIsOnline()) return <OfflineBanner updatedAt={query?.dataUpdatedAt} />;
  if (!query?.error || query.data === undefined || query.error.code === 'offline') return null;
  return (
    <Row role="status" spread style={{ backgroundColor: tones.amber.fill, paddingHorizontal: GUTTER }}>
      <Text kind="small" tone="amber">
        {dotted(errorText(query.error), t('common.lastUpdated', { at: { instant: query.dataUpdatedAt } }))}
      </Text>
      <Button kind="link" label={t('common.retry')} isBusy={query.isFetching} onPress={query.refetch} />
    </Row>
  );
}

export function PageScroll({ onRefresh, children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      tabIndex={0}
      style={fill}
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[usePageFrame(), { gap: 12, paddingTop: 12, paddingBottom: bottom + 32 }]}
    >
      {children}
    </ScrollView>
  );
}

/** Side by side where there is room. On a phone: `main`, `side`, then what comes `after` both. */
export function TwoColumns({ main, side, after }) {
  if (!useIsRoomy())
    return (
      <Column>
        {main}
        {side}
        {after}
      </Column>
    );
  return (
    <Row align="flex-start" gap={GUTTER}>
      <Column grow gap={GUTTER} style={{ flex: 1.15 }}>
        {main}
        {after}
      </Column>
      <Column grow gap={GUTTER}>
        {side}
      </Column>
    </Row>
  );
}

/** Actions pinned to the bottom, with the `blockers` that stand in their way. */
export function ActionBar({ blockers = [], children }) {
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const Layout = isWide ? Row : Column;
  return (
    <View style={{ backgroundColor: colour.paper, ...ruledAbove }}>
      <Layout gap={8} style={[usePageFrame(), { paddingTop: 12, paddingBottom: bottom + 12 }]}>
        {(isWide || blockers.length > 0) && (
          <Column gap={2} grow={isWide}>
            {blockers.map((blocker) => (
              <Row key={blocker} gap={6} align="flex-start">
                <Icon name="alert-circle-outline" tone="amber" size={16} />
                <Text kind="smallStrong" tone="amber">
                  {blocker}
                </Text>
              </Row>
            ))}
          </Column>
        )}
        <Row wrap gap={8}>
          {children}
        </Row>
      </Layout>
    </View>
  );
}
