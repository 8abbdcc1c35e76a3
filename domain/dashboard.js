import { ACTIVE_BATCH_STATUSES } from './batches/rules.js';
import { UNDER_WAY } from './cargoes/stages.js';
import { AT_SEA } from './vessels/rules.js';

export const SHORT_LIST = 5;
export const PERFORMANCE_DAYS = 30;

/** The list filters behind the dashboard's figures. The server counts with them and a card opens its list with them. */
export const CARD_FILTERS = {
  vesselsAtSea: { status: AT_SEA },
  activeBatches: { status: ACTIVE_BATCH_STATUSES },
  openContracts: { status: ['active'] },
  deliveries: { deliveredWithinDays: PERFORMANCE_DAYS },
  withinTolerance: { deliveredWithinDays: PERFORMANCE_DAYS, outturn: 'within' },
  underWay: { stage: UNDER_WAY },
};
