import { exceeds, least, minus, negated, sum } from '../numbers/exact.js';

/** Takes a quantity from lots in their order, and gives what they could not cover. */
function draw(lots, qty) {
  let owed = qty;
  for (const lot of lots) {
    if (!owed) break;
    const taken = least(lot.qty, owed);
    lot.qty = minus(lot.qty, taken);
    owed = minus(owed, taken);
  }
  return owed;
}

/**
 * What is left of a cargo in a tank. `entries` are its owner's `{ cargoId, net }` movements there, oldest first,
 * and `opening` the stock before them. A withdrawal comes out of the cargo it names, and otherwise the oldest stock.
 */
export function heldQty(cargoId, entries, opening = 0) {
  let lots = [{ cargoId: null, qty: opening }];
  const lotsOf = (id) => lots.filter((lot) => id && lot.cargoId === id);
  for (const entry of entries) {
    if (exceeds(entry.net, 0)) lots.push({ cargoId: entry.cargoId, qty: entry.net });
    else {
      // Newest first within a cargo, so that it makes no difference which cargoes the opening stock is made of.
      draw(lots, draw(lotsOf(entry.cargoId).reverse(), negated(entry.net)));
      lots = lots.filter(({ qty }) => qty);
    }
  }
  return sum(lotsOf(cargoId).map(({ qty }) => qty));
}
