import { requestOf } from './options';

const PAUSE_MS = 200;

/** The other kinds of answer that repeat something of a changed record. */
const ALSO_TOUCHES = {
  cargo: ['dashboard', 'contract', 'vessel', 'fleet', 'batch'],
  vessel: ['dashboard', 'fleet', 'cargo'],
  port: ['fleet', 'cargo', 'vessel', 'dashboard'],
  contract: ['dashboard', 'cargo'],
  tank: ['dashboard'],
  batch: ['dashboard', 'cargo'],
  invoice: ['dashboard'],
  alert: ['dashboard'],
};

function touches({ kind, id, data: marker }, { queryKey, state: { data } }) {
  const request = requestOf(queryKey);
  if (kind === 'resync' || kind === 'company') return true;
  if (kind !== 'position')
    return request.kind === kind
      ? !id || !request.id || request.id === id
      : Boolean(ALSO_TOUCHES[kind]?.includes(request.kind));

  // Positions come too often to read every list again. `moveMarkers` has brought those up to date.
  if (request.kind === 'fleet') return !marker || !data?.vessels.some((vessel) => vessel.id === id);
  if (request.kind === 'dashboard') return Boolean(data?.attention.some(({ targetId }) => targetId === id));
  return request.id === id && Boolean(request.hasPosition);
}

function moveMarkers(queryClient, changes) {
  const markers = new Map(
    changes.filter(({ kind }) => kind === 'position').map(({ id, data }) => [id, data]),
  );
  if (markers.size === 0) return;
  const moved = (vessels) =>
    vessels.map((vessel) =>
      markers.get(vessel.id)?.positionAt > (vessel.positionAt ?? '')
        ? { ...vessel, ...markers.get(vessel.id) }
        : vessel,
    );

  for (const query of queryClient.getQueryCache().getAll()) {
    const { kind, id } = requestOf(query.queryKey);
    const { data } = query.state;
    // Not setQueryData, which would pass the rest of a stale answer off as fresh.
    if (data && kind === 'fleet') query.setState({ data: { ...data, vessels: moved(data.vessels) } });
    if (data && kind === 'vessel' && !id)
      query.setState({
        data: { ...data, pages: data.pages.map((page) => ({ ...page, items: moved(page.items) })) },
      });
  }
}

/** All invalidation: turns `{ kind, id }` changes into fresh reads of only what they touch. */
export function createRefresher(queryClient, session) {
  let waiting = [];
  let isRefreshing = false;

  async function refresh(changes) {
    moveMarkers(queryClient, changes);
    const touched = { predicate: (query) => changes.some((change) => touches(change, query)) };
    // A first read that is under way may have missed the change, and invalidating alone would wait for it.
    await queryClient.cancelQueries({ ...touched, type: 'active' });
    await queryClient.invalidateQueries(touched);
  }

  return {
    afterWrite: (change) => refresh([change]),

    /** Events gather while a round of reads is under way, so a busy server cannot keep the app reloading. */
    async afterEvents(changes) {
      if (changes.some(({ kind }) => kind === 'me' || kind === 'resync')) session.verify().catch(() => {});
      waiting.push(...changes);
      if (isRefreshing) return;
      isRefreshing = true;
      while (waiting.length > 0) {
        const round = waiting;
        waiting = [];
        await Promise.allSettled([refresh(round), new Promise((resolve) => setTimeout(resolve, PAUSE_MS))]);
      }
      isRefreshing = false;
    },
  };
}
