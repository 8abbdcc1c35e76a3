import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sum } from '../numbers/exact.js';
import { heldQty } from './lots.js';

const CARGOES = ['x', 'y', 'z'];
const stockAfter = (entries) => sum(entries.map(({ net }) => net));

/** Ledgers that never go below zero, and in which every receipt names a cargo. */
const ledgers = fc
  .array(fc.record({ cargoId: fc.constantFrom(...CARGOES, null), net: fc.integer({ min: -40, max: 50 }) }), {
    maxLength: 30,
    size: 'max',
  })
  .map((entries) =>
    entries.reduce(
      (kept, entry) =>
        stockAfter([...kept, entry]) >= 0 && (entry.cargoId || entry.net < 0) ? [...kept, entry] : kept,
      [],
    ),
  );

it('shares out exactly the stock, though each cargo is counted only from its own arrival', () => {
  const check = (ledger) => {
    const held = CARGOES.map((cargoId) => {
      const arrival = Math.max(
        ledger.findIndex((entry) => entry.cargoId === cargoId),
        0,
      );
      return heldQty(cargoId, ledger.slice(arrival), stockAfter(ledger.slice(0, arrival)));
    });
    expect(held).toEqual(CARGOES.map((cargoId) => heldQty(cargoId, ledger)));
    expect(sum(held)).toBe(stockAfter(ledger));
  };
  fc.assert(fc.property(ledgers, check), { seed: 1, numRuns: 300 });
});
