import { exceeds, magnitude, minus, ratio, times } from '../numbers/exact.js';
import { problem } from '../refusal.js';

/** How far a measured quantity may stray from the loaded one. */
export const TOLERANCE = 0.005;

/** The best figure there is so far. */
export const latestQty = (cargo) => cargo.receivedQty ?? cargo.loadedQty ?? cargo.nominatedQty;

export function dischargeProgress({ loadedQty, dischargedQty }) {
  if (!loadedQty) return null;
  return dischargedQty >= loadedQty ? 1 : ratio(dischargedQty, loadedQty);
}

export function dischargeProblem({ loadedQty, dischargedQty }) {
  if (!dischargedQty) return null;
  if (!loadedQty) return problem('loadedRequired', 'loadedQty');
  return exceeds(minus(dischargedQty, loadedQty), times(loadedQty, TOLERANCE))
    ? problem('exceedsLoaded', 'dischargedQty')
    : null;
}

/** The step from one measurement to the next, or null until both are known. */
export function variance(from, to) {
  if (!from || !to) return null;
  const qty = minus(to, from);
  return { qty, ratio: ratio(qty, from) };
}

export function outturnOf({ loadedQty, receivedQty }) {
  const outturn = variance(loadedQty, receivedQty);
  return outturn && { ...outturn, flagged: exceeds(magnitude(outturn.qty), times(loadedQty, TOLERANCE)) };
}
