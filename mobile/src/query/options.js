export const requestOf = (queryKey) => queryKey[1];

/** `request` comes from a service. Its `kind` and `id` say which changes make it stale. */
export const readOptions = ({ scope, send }, request) => ({
  queryKey: [scope, request],
  queryFn: () => send({ url: request.url }),
});

export const pagesOptions = ({ scope, send }, request) => ({
  queryKey: [scope, request],
  queryFn: ({ pageParam }) => send({ url: request.url, params: { cursor: pageParam } }),
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }) => nextCursor,
});
