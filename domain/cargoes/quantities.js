import { exceeds, magnitude, minus, ratio, times } from '../numbers/exact.js';
import { problem } from '../refusal.js';

/** How far a measured quantity may stray from the loaded one. */
export const TOLERANCE = 0.005;
const LOADING_TOLERANCE = 0.1;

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
function variance(from, to) {
  if (!from || !to) return null;
  const qty = minus(to, from);
  return { qty, ratio: ratio(qty, from) };
}

/** Whether more is missing from the discharged total than a loss on the voyage would explain. */
export const isPartDischarged = ({ loadedQty, dischargedQty }) =>
  Boolean(loadedQty) && exceeds(minus(loadedQty, dischargedQty), times(loadedQty, TOLERANCE));

/**
 * Each measurement with its `variance` from the one before. A discharge that is under way has no variance
 * yet, only what is `left`, and one that was never brought up to date is nothing to compare with.
 */
export function measurementsOf(cargo) {
  const { nominatedQty, loadedQty, receivedQty } = cargo;
  const dischargedQty = cargo.dischargedQty || null;
  const isFinal =
    !isPartDischarged(cargo) ||
    cargo.stage === 'refining' ||
    (receivedQty && !isPartDischarged({ ...cargo, loadedQty: receivedQty }));
  return [
    { step: 'nominated', qty: nominatedQty },
    { step: 'loaded', qty: loadedQty, variance: variance(nominatedQty, loadedQty) },
    {
      step: 'discharged',
      qty: dischargedQty,
      variance: isFinal ? variance(loadedQty, dischargedQty) : null,
      left: dischargedQty && !isFinal && !receivedQty ? minus(loadedQty, dischargedQty) : null,
    },
    {
      step: 'received',
      qty: receivedQty,
      variance: variance(isFinal ? dischargedQty : loadedQty, receivedQty),
    },
  ];
}

/** A loaded quantity further from the nomination than sale contracts allow is more likely a slip. */
export const isUnusualLoad = ({ nominatedQty, loadedQty }) =>
  Boolean(loadedQty) &&
  exceeds(magnitude(minus(loadedQty, nominatedQty)), times(nominatedQty, LOADING_TOLERANCE));

export function outturnOf({ loadedQty, receivedQty }) {
  const outturn = variance(loadedQty, receivedQty);
  return outturn && { ...outturn, flagged: exceeds(magnitude(outturn.qty), times(loadedQty, TOLERANCE)) };
}
