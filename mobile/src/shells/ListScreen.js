import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { Column, Grid } from '../components/layout';
import { Failure, Skeleton } from '../components/Loaded';
import { Message } from '../components/Message';
import { SearchBox } from '../components/SearchBox';
import { usePages } from '../hooks/reads';
import { useFitsTable, useIsRoomy, useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';
import { useFilters } from '../stores/filters';
import { colour } from '../theme';
import { FilterBar } from './FilterBar';
import { AreaHeader } from './headers';
import { Freshness, usePageFrame, usePullToRefresh } from './page';
import { TableHead, TableRow } from './table';

const NO_ROWS = [];

/** Puts items two to a row, starting afresh after each divider. */
function inPairs(items) {
  const rows = [];
  for (const item of items) {
    if (!item.divider && rows.at(-1)?.pair?.length === 1) rows.at(-1).pair.push(item);
    else rows.push(item.divider ? item : { id: item.id, pair: [item] });
  }
  return rows;
}

/**
 * The one list screen: search, filters, paging, and its loading, empty and failed states.
 *
 * An item shows as `columns` where there is room and otherwise in a card with `Summary`, or always as `Item`.
 * `arrange(items)` may put `{ id, divider }` rows between them. `name` is where its filters are kept, and
 * `opens` is an item's screen.
 */
export function ListScreen({
  name,
  action,
  request,
  searchHint,
  presets,
  menus,
  above,
  create,
  empty,
  arrange,
  columns,
  Summary,
  Item,
  opens,
}) {
  const navigation = useNavigation();
  const onOpen = ({ id }) => navigation.navigate(opens, { id });
  const { t } = useWording();
  const isWide = useIsWide();
  const frame = usePageFrame();
  const { bottom } = useSafeAreaInsets();
  const [chosen, choose] = useFilters(name);
  const narrowing = ['q', 'preset', ...(menus ?? []).map((menu) => menu.name)];
  const { preset, ...filters } = Object.fromEntries(narrowing.map((filter) => [filter, chosen[filter]]));
  const query = usePages(
    request({ ...filters, ...presets?.find(({ value }) => value === preset)?.filters }),
    { keepsPrevious: true },
  );

  const isTable = useFitsTable() && Boolean(columns);
  const isPaired = useIsRoomy() && !isTable && !Item;
  const shownColumns = columns?.filter(Boolean);
  const items = query.data ? (arrange?.(query.data) ?? query.data) : NO_ROWS;
  const rows = isPaired ? inPairs(items) : items;

  const renderCard = (item, place) => (
    <Card key={place} onPress={() => onOpen(item)} style={{ flexGrow: 1, marginBottom: 12, gap: 10 }}>
      <Summary item={item} />
    </Card>
  );

  function renderRow(item, index) {
    if (item.divider) return item.divider;
    if (Item) return <Item item={item} />;
    if (item.pair) return <Grid columns={2}>{item.pair.map(renderCard)}</Grid>;
    if (!isTable) return renderCard(item);
    const isEdge = (neighbour) => !neighbour || Boolean(neighbour.divider);
    return (
      <>
        {isEdge(rows[index - 1]) && <TableHead columns={shownColumns} />}
        <TableRow
          columns={shownColumns}
          item={item}
          isLast={isEdge(rows[index + 1])}
          onPress={() => onOpen(item)}
        />
      </>
    );
  }

  function renderNothing() {
    if (!query.data)
      return query.error ? <Failure query={query} /> : <Skeleton cards={4} height={isTable ? 60 : 130} />;
    if (!narrowing.some((filter) => chosen[filter])) {
      return (
        <Message {...empty}>
          {create && (
            <Button writes kind="primary" icon="add" label={t('common.create')} onPress={create.onPress} />
          )}
        </Message>
      );
    }
    return (
      <Message icon="search-outline" title={t('list.noMatch')} text={t('list.noMatchHint')}>
        <Button
          label={t('list.clearFilters')}
          onPress={() => choose(Object.fromEntries(narrowing.map((filter) => [filter, undefined])))}
        />
      </Message>
    );
  }

  return (
    <>
      <AreaHeader>
        {action}
        {create && <Button writes kind="primary" icon="add" iconOnly={!isWide} {...create} />}
      </AreaHeader>
      <Freshness query={query} />
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={(item) => (item.divider ? 'divider' : 'item')}
        renderItem={({ item, index }) => (
          <View style={[frame, query.isPlaceholderData && { opacity: 0.5 }]}>{renderRow(item, index)}</View>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        refreshControl={usePullToRefresh(query.refetch)}
        onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage()}
        onEndReachedThreshold={2}
        ListHeaderComponent={
          <Column gap={6} style={[frame, { paddingTop: 4, paddingBottom: presets || menus ? 6 : 12 }]}>
            {above}
            {searchHint && (
              <View style={isWide && { maxWidth: 480 }}>
                <SearchBox value={chosen.q} hint={searchHint} onSearch={(q) => choose({ q })} />
              </View>
            )}
            {(presets || menus) && (
              <FilterBar presets={presets} menus={menus} chosen={chosen} onChange={choose} />
            )}
          </Column>
        }
        ListEmptyComponent={<View style={frame}>{renderNothing()}</View>}
        ListFooterComponent={
          <View style={{ height: bottom + 48, paddingTop: 12 }}>
            {query.isFetchingNextPage && (
              <ActivityIndicator aria-label={t('common.loading')} color={colour.muted} />
            )}
          </View>
        }
      />
    </>
  );
}
