import { exceeds, greatest, minus, negated, plus, sum } from '../numbers/exact.js';
import { problem, refuseIfAny } from '../refusal.js';
import { futureInstant } from '../time.js';

export const signedQty = ({ direction, qty }) => (direction === 'in' ? qty : negated(qty));

/** A time a little ahead comes from a fast clock. Booked as given, its stock could not be drawn until then. */
export const bookingTime = ({ at }, now) => (at && at < now ? at : now);

export const ownerOf = (tank, cargo, chosenId) => cargo?.companyId ?? tank.companyId ?? chosenId ?? null;

/**
 * The most that can move. `extremes` are the tank's highest level and the owner's lowest stock from the
 * movement's time until now: for a movement made now, simply the balance and the stock.
 */
export const mostThatFits = (tank, direction, { highestLevel, lowestStock }) =>
  greatest(direction === 'in' ? minus(tank.capacity, highestLevel) : lowestStock, 0);

export function fitProblem(tank, { direction, qty }, extremes) {
  const most = { qty: mostThatFits(tank, direction, extremes), unit: tank.unit };
  if (!exceeds(qty, most.qty)) return null;
  const { highestLevel, lowestStock, stock } = extremes;
  return direction === 'in'
    ? problem(exceeds(highestLevel, tank.balance) ? 'noSpaceThen' : 'noSpace', 'qty', { space: most })
    : problem(exceeds(stock, lowestStock) ? 'noStockThen' : 'noStock', 'qty', { stock: most });
}

/** The ledger entry for a new movement. `extremesOf(companyId)` gives that owner's `stock` and the extremes. */
export function planMovement(tank, input, { cargo, extremesOf, now }) {
  const companyId = ownerOf(tank, cargo, input.companyId);
  refuseIfAny([
    tank.retired && problem('tankRetired'),
    input.cargoId && !cargo && problem('unknownRecord', 'cargoId'),
  ]);
  refuseIfAny([
    !companyId && problem('ownerRequired', 'companyId'),
    input.companyId && input.companyId !== companyId && problem('ownerMismatch', 'companyId'),
    tank.companyId && tank.companyId !== companyId && problem('tankDedicated', 'cargoId'),
    cargo &&
      (cargo.product !== tank.product || cargo.unit !== tank.unit) &&
      problem('tankMismatch', 'cargoId', { product: { term: `product.${tank.product}` }, unit: tank.unit }),
    futureInstant('at', input.at, now),
  ]);
  refuseIfAny([fitProblem(tank, input, extremesOf(companyId))]);

  const { direction, qty } = input;
  return {
    tankId: tank.id,
    companyId,
    cargoId: cargo?.id ?? null,
    kind: 'movement',
    direction,
    qty,
    at: bookingTime(input, now),
    correctsId: null,
    reason: null,
  };
}

/** The entries that put a movement right: its reversal, and the right quantity if there is one. */
export function planCorrection(tank, original, { reason, qty }, extremes) {
  refuseIfAny([
    tank.retired && problem('tankRetired'),
    original.corrected && problem('alreadyCorrected'),
    original.kind === 'reversal' && problem('isReversal'),
    qty === original.qty && problem('sameQuantity', 'qty'),
  ]);

  const { tankId, companyId, cargoId, at, direction } = original;
  const shared = { tankId, companyId, cargoId, at, correctsId: original.id, reason };
  const entries = [
    { ...shared, kind: 'reversal', direction: direction === 'in' ? 'out' : 'in', qty: original.qty },
    ...(qty ? [{ ...shared, kind: 'correction', direction, qty }] : []),
  ];

  const net = sum(entries.map(signedQty));
  const overflow = minus(plus(extremes.highestLevel, net), tank.capacity);
  const shortfall = negated(plus(extremes.lowestStock, net));
  refuseIfAny([
    exceeds(net, 0) &&
      exceeds(overflow, 0) &&
      problem('correctionOverfills', 'qty', { excess: { qty: overflow, unit: tank.unit } }),
    exceeds(shortfall, 0) &&
      problem('correctionOverdraws', 'qty', { excess: { qty: shortfall, unit: tank.unit } }),
  ]);
  return entries;
}

/** A corrected entry and its reversal cancel out, so no balance ever stood after either. */
export const stands = ({ corrected, kind }) => !corrected && kind !== 'reversal';
