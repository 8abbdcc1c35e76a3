import { expect, it } from 'vitest';
import { isUnusualLoad, measurementsOf } from './quantities.js';

it.each([
  ['under way', 300_000, null, { variance: null, left: 300_000 }, null],
  ['finished', 598_000, 597_500, { variance: { qty: -2000 }, left: null }, -500],
  ['finished with a real loss', 590_000, 589_900, { variance: { qty: -10_000 }, left: null }, -100],
  ['never brought up to date', 300_000, 596_000, { variance: null, left: null }, -4000],
  ['never entered', 0, 596_000, { qty: null, variance: null, left: null }, -4000],
])('compares a discharge that is %s', (_, dischargedQty, receivedQty, expected, lastStep) => {
  const [, , discharged, received] = measurementsOf({
    nominatedQty: 600_000,
    loadedQty: 600_000,
    dischargedQty,
    receivedQty,
  });
  expect(discharged).toMatchObject(expected);
  expect(received.variance?.qty ?? null).toBe(lastStep);
});

it('takes a short discharge for a loss once the cargo has gone to refining', () => {
  const cargo = {
    stage: 'refining',
    nominatedQty: 1e6,
    loadedQty: 1e6,
    dischargedQty: 993_000,
    receivedQty: null,
  };
  expect(measurementsOf(cargo)[2]).toMatchObject({ variance: { qty: -7000, ratio: -0.007 }, left: null });
});

it('doubts a loaded quantity more than a tenth off the nomination', () => {
  const loads = [900_000, 1_100_000, 899_999.999, 9_980_000];
  expect(loads.map((loadedQty) => isUnusualLoad({ nominatedQty: 1_000_000, loadedQty }))).toEqual([
    false,
    false,
    true,
    true,
  ]);
});
