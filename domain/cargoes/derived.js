import { toInstant } from '../time.js';
import { dischargeProgress, outturnOf } from './quantities.js';
import { nextStages, SEABORNE, stagesBefore } from './stages.js';

const BEFORE_SAILING = stagesBefore('in_transit');

/** A vessel's ETA counts as the cargo's only while it is bound for one of the ports that the cargo has yet to reach. */
function portAhead(cargo, { destPortId }) {
  if (destPortId === cargo.dischargePortId && SEABORNE.includes(cargo.stage)) return cargo.dischargePortName;
  return destPortId === cargo.loadPortId && BEFORE_SAILING.includes(cargo.stage) ? cargo.loadPortName : null;
}

/** Turns a row into a cargo as lists give it. The row's `voyage` holds its vessel's `eta` and `destPortId`. */
export function cargoSummary(cargo) {
  const { voyage } = cargo;
  const etaPortName = voyage?.eta ? portAhead(cargo, voyage) : null;
  return Object.assign(cargo, {
    dischargeProgress: dischargeProgress(cargo),
    eta: etaPortName && toInstant(voyage.eta),
    etaPortName,
    voyage: undefined,
  });
}

export const cargoDetail = (summary, documents) => ({
  ...summary,
  documents,
  outturn: outturnOf(summary),
  nextStages: nextStages(summary),
});
