import { may } from '@outturn/domain/access';
import { pagesOptions, readOptions, requestOf } from '../query/options';
import { alerts } from '../services/alerts';
import { batches } from '../services/batches';
import { cargoes } from '../services/cargoes';
import { contracts } from '../services/contracts';
import { dashboard } from '../services/dashboard';
import { invoices } from '../services/invoices';
import { ports } from '../services/ports';
import { tanks } from '../services/tanks';
import { vessels } from '../services/vessels';

const MAIN_LISTS = {
  readOperations: [
    dashboard(),
    tanks.terminals(),
    ...[cargoes, vessels, tanks, batches, contracts, ports, alerts].map((area) => area.list()),
  ],
  readFinance: [invoices.totals(), invoices.list({ kind: 'receivable' }), invoices.list({ kind: 'payable' })],
};

const MAIN_URLS = new Set(
  Object.values(MAIN_LISTS)
    .flat()
    .map(({ url }) => url),
);

export const isMainList = (queryKey) => MAIN_URLS.has(requestOf(queryKey).url);

/** Reads the first page of each area, so that it is there offline whether or not it was ever opened. */
export function prefetchMainLists(account) {
  const { queryClient, user } = account;
  for (const request of Object.entries(MAIN_LISTS).flatMap(([permission, requests]) =>
    may(user, permission) ? requests : [],
  )) {
    if (request.isPaged) queryClient.prefetchInfiniteQuery(pagesOptions(account, request));
    else queryClient.prefetchQuery(readOptions(account, request));
  }
}
