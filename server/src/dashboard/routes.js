import { may } from '@outturn/domain/access';
import { CARD_FILTERS, SHORT_LIST } from '@outturn/domain/dashboard';
import { STAGES } from '@outturn/domain/vocabulary';
import sql from 'sql-template-tag';
import { alerts } from '../alerts/queries.js';
import { batches } from '../batches/queries.js';
import { cargoes } from '../cargoes/queries.js';
import { contracts } from '../contracts/queries.js';
import { outstandingTotals } from '../invoices/queries.js';
import { storageTotals } from '../tanks/queries.js';
import { vessels } from '../vessels/queries.js';
import { attentionOf } from './attention.js';

const allOf = async (promises) =>
  Object.fromEntries(
    await Promise.all(Object.entries(promises).map(async ([name, value]) => [name, await value])),
  );

const newest = async (records, call, filters) =>
  (await records.page(call, { query: { ...filters, limit: SHORT_LIST } })).items;

async function countByStage({ db }) {
  const counts = await db.rows(sql`select stage, sum(count) as count from cargo_counts group by stage`);
  return Object.fromEntries(
    STAGES.map((stage) => [stage, counts.find((row) => row.stage === stage)?.count ?? 0]),
  );
}

export default {
  'GET /dashboard': (call) =>
    allOf({
      vesselsAtSea: vessels.count(call, CARD_FILTERS.vesselsAtSea),
      cargoesByStage: countByStage(call),
      storage: storageTotals(call),
      activeBatches: batches.count(call, CARD_FILTERS.activeBatches),
      openContracts: contracts.count(call, CARD_FILTERS.openContracts),
      deliveries: allOf({
        total: cargoes.count(call, CARD_FILTERS.deliveries),
        withinTolerance: cargoes.count(call, CARD_FILTERS.withinTolerance),
      }),
      outstanding: may(call.user, 'readFinance') ? outstandingTotals(call) : null,
      attention: attentionOf(call),
      alerts: newest(alerts, call),
      underWay: newest(cargoes, call, CARD_FILTERS.underWay),
    }),
};
