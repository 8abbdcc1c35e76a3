import { useState } from 'react';
import { FlatList } from 'react-native';
import { usePages } from '../hooks/reads';
import { useIsWide } from '../hooks/widths';
import { useWording } from '../i18n/wording';
import { ruledAbove } from '../theme';
import { Pair } from './facts';
import { Icon } from './Icon';
import { Row } from './layout';
import { Loaded } from './Loaded';
import { Message } from './Message';
import { SearchBox } from './SearchBox';
import { Sheet } from './Sheet';
import { Tap } from './Tap';

const MOST_WITHOUT_SEARCH = 12;

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const chooseOnly =
  (options, { onChoose }) =>
  () =>
    options.length === 1 && onChoose(options[0]);

function Options({ options, chosen, onChoose, onEndReached, emptyTitle, emptyText, isStale }) {
  return (
    <FlatList
      data={options}
      keyExtractor={({ value }) => String(value)}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={15}
      onEndReached={onEndReached}
      style={isStale && { opacity: 0.5 }}
      ListEmptyComponent={<Message icon="search-outline" title={emptyTitle} text={emptyText} />}
      renderItem={({ item, index }) => (
        <Tap onPress={() => onChoose(item)} style={index > 0 && ruledAbove}>
          <Row style={{ minHeight: 52, paddingVertical: 6 }}>
            <Pair grow title={item.label} detail={item.detail} />
            {item.value === chosen && <Icon name="checkmark" tone="accent" />}
          </Row>
        </Tap>
      )}
    />
  );
}

/** Picks from `{ value, label, detail, keywords }` options that are all at hand. */
export function OptionPicker({ title, options, onClose, ...choice }) {
  const { t } = useWording();
  const [q, setQ] = useState('');
  const isWide = useIsWide();
  const isLong = options.length > MOST_WITHOUT_SEARCH;
  const matching = options.filter(({ label, detail, keywords }) =>
    plain([label, detail, keywords].join(' ')).includes(plain(q.trim())),
  );
  return (
    <Sheet title={title} onClose={onClose} isTall={isLong}>
      {isLong && (
        <SearchBox value={q} onSearch={setQ} onEnter={chooseOnly(matching, choice)} autoFocus={isWide} />
      )}
      <Options options={matching} emptyTitle={t('list.noMatch')} {...choice} />
    </Sheet>
  );
}

/** Picks a record by searching the server. `source` is one of `recordSources`; `noneLabel` offers choosing none. */
export function RecordPicker({ title, source, filters, noneLabel, onClose, children, ...choice }) {
  const wording = useWording();
  const [q, setQ] = useState('');
  const isWide = useIsWide();
  const query = usePages(source.service.list({ ...filters, q }), { keepsPrevious: true });
  const none = noneLabel && !q ? [{ value: null, label: noneLabel }] : [];
  const found = (query.data ?? []).map((record) => ({
    value: record.id,
    record,
    ...source.describe(record, wording),
  }));
  return (
    <Sheet title={title} onClose={onClose} isTall>
      <SearchBox
        value={q}
        onSearch={setQ}
        onEnter={chooseOnly(query.isPlaceholderData ? [] : found, choice)}
        autoFocus={isWide}
      />
      <Loaded query={query}>
        {() => (
          <Options
            options={[...none, ...found]}
            emptyTitle={wording.t(q ? 'list.noMatch' : 'list.nothingToPick')}
            emptyText={!q && source.whenEmpty?.(wording)}
            isStale={query.isPlaceholderData}
            onEndReached={() => query.hasNextPage && !query.isFetching && query.fetchNextPage()}
            {...choice}
          />
        )}
      </Loaded>
      {children}
    </Sheet>
  );
}
