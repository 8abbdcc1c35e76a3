import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useAccount } from '../account';
import { pagesOptions, readOptions } from '../query/options';

const itemsOf = (data) => data.pages.flatMap(({ items }) => items);

const when = (request, { keepsPrevious } = {}) => ({
  enabled: Boolean(request),
  placeholderData: keepsPrevious ? keepPreviousData : undefined,
});

/** Reads one answer. A falsy request reads nothing. */
export const useRead = (request, options) =>
  useQuery({ ...readOptions(useAccount(), request || {}), ...when(request, options) });

/** Reads a list page by page. `data` is every item so far. */
export const usePages = (request, options) =>
  useInfiniteQuery({
    ...pagesOptions(useAccount(), request || { isPaged: true }),
    ...when(request, options),
    select: itemsOf,
  });

/** A record as the list that was read last has it. A falsy id finds nothing. */
export function useListed(id) {
  const { queryClient } = useAccount();
  if (!id) return undefined;
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state }) => Boolean(state.data?.pages) })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => itemsOf(state.data))
    .find((item) => item.id === id);
}
