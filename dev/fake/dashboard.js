import { may } from '@outturn/domain/access';
import { needsAttention } from '@outturn/domain/alerts/attention';
import { invoiceOverdue } from '@outturn/domain/alerts/rules/invoiceOverdue';
import { laycanNear } from '@outturn/domain/alerts/rules/laycanNear';
import { vesselSilent } from '@outturn/domain/alerts/rules/vesselSilent';
import { CARD_FILTERS, SHORT_LIST } from '@outturn/domain/dashboard';
import { STAGES } from '@outturn/domain/vocabulary';
import { alerts } from './alerts.js';
import { batches } from './batches.js';
import { cargoes, documentAlerts, getCargo } from './cargoes.js';
import { contracts } from './contracts.js';
import { invoices, outstandingTotals } from './invoices.js';
import { tanks, totalsBy } from './tanks.js';
import { vessels } from './vessels.js';

export default {
  'GET /dashboard'(call) {
    const { user, now, wording } = call;
    const count = (records, filters) => records.select(call, filters).length;
    const details = cargoes.all(call).map(({ id }) => getCargo(call, id));
    const causes = {
      fullTanks: tanks.all(call),
      silent: vessels.all(call).flatMap((vessel) => vesselSilent(vessel, now)),
      withoutVessel: details.filter(({ vesselId }) => !vesselId).flatMap((cargo) => laycanNear(cargo, now)),
      missingDocuments: details.flatMap((cargo) => documentAlerts(cargo, now)),
      overdue: may(user, 'readFinance') ? invoices.all(call).flatMap(invoiceOverdue) : [],
    };
    return {
      vesselsAtSea: count(vessels, CARD_FILTERS.vesselsAtSea),
      cargoesByStage: Object.fromEntries(STAGES.map((stage) => [stage, count(cargoes, { stage })])),
      storage: totalsBy(call, ['unit']),
      activeBatches: count(batches, CARD_FILTERS.activeBatches),
      openContracts: count(contracts, CARD_FILTERS.openContracts),
      deliveries: {
        total: count(cargoes, CARD_FILTERS.deliveries),
        withinTolerance: count(cargoes, CARD_FILTERS.withinTolerance),
      },
      outstanding: may(user, 'readFinance') ? outstandingTotals(call) : null,
      attention: needsAttention(user, causes, wording),
      alerts: alerts.all(call).slice(0, SHORT_LIST),
      underWay: cargoes.select(call, CARD_FILTERS.underWay).slice(0, SHORT_LIST),
    };
  },
};
