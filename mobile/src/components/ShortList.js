import { useState } from 'react';
import { useWording } from '../i18n/wording';
import { Button } from './Button';
import { Loaded } from './Loaded';
import { Text } from './Text';

const MORE_AT_ONCE = 20;

/** A paged list inside a card: `children(items)` for its first few, and a button for more. */
export function ShortList({ query, first = 5, emptyText, children }) {
  const { t } = useWording();
  const [shown, setShown] = useState(first);

  function showMore() {
    setShown(shown + MORE_AT_ONCE);
    if (query.hasNextPage && shown + MORE_AT_ONCE > query.data.length) query.fetchNextPage();
  }

  return (
    <Loaded query={query}>
      {(items) =>
        items.length === 0 ? (
          <Text tone="secondary">{emptyText}</Text>
        ) : (
          <>
            {children(items.slice(0, shown))}
            {(items.length > shown || query.hasNextPage) && (
              <Button label={t('common.showMore')} isBusy={query.isFetchingNextPage} onPress={showMore} />
            )}
          </>
        )
      }
    </Loaded>
  );
}
