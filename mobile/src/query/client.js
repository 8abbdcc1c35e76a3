import { QueryCache, QueryClient } from '@tanstack/react-query';
import { requestOf } from './options';

const FRESH_FOR_MS = 30_000;

const withoutRecord = (data, id) => ({
  ...data,
  pages: data.pages.map((page) => ({ ...page, items: page.items.filter((item) => item.id !== id) })),
});

export function createQueryClient() {
  /** What the user may no longer read leaves the cache, wherever it stands. */
  function forgetRefused(error, refused) {
    if (![403, 404].includes(error.status)) return;
    const { id } = requestOf(refused.queryKey);
    for (const query of queryCache.getAll()) {
      const request = requestOf(query.queryKey);
      if (query === refused || (id && request.id === id)) query.setState({ data: undefined });
      else if (id && request.isPaged && query.state.data)
        query.setState({ data: withoutRecord(query.state.data, id) });
    }
  }

  const queryCache = new QueryCache({ onError: forgetRefused });
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        staleTime: FRESH_FOR_MS,
        gcTime: Infinity,
        retry: false,
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
    },
  });
}
