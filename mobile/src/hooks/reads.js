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
