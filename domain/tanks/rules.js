import { isEmpty } from '../edits.js';
import { exceeds, minus, ratio, times } from '../numbers/exact.js';
import { problem, refuseIfAny } from '../refusal.js';
import { futureInstant } from '../time.js';

export const HIGH_LEVEL = 0.95;
export const LEVEL_CHART_DAYS = 60;

const FIXED_BY_FIRST_MOVEMENT = ['product', 'unit', 'companyId'];

/** Adds available space and utilisation. A customer's view of a shared tank has neither. */
export const withSpace = (store) => ({
  ...store,
  available: store.capacity === null ? null : minus(store.capacity, store.balance),
  utilisation: ratio(store.balance, store.capacity),
});

export const isNearlyFull = ({ balance, capacity }) =>
  capacity !== null && !exceeds(times(capacity, HIGH_LEVEL), balance);

export function checkTankEdit(tank, changes) {
  const balance = { qty: tank.balance, unit: tank.unit };
  const redefined = FIXED_BY_FIRST_MOVEMENT.find((field) => field in changes);
  refuseIfAny([
    tank.retired && !isEmpty(changes) && problem('tankRetired'),
    redefined && tank.hasMovements && problem('tankServiceFixed', redefined),
    changes.capacity &&
      exceeds(tank.balance, changes.capacity) &&
      problem('capacityBelowBalance', 'capacity', { balance }),
    changes.retired && exceeds(tank.balance, 0) && problem('tankNotEmpty', null, { balance }),
  ]);
}

/** Splits a new tank into the tank itself and the movement of its opening stock, if it has any. */
export function planTank({ balance, ownerId, openedAt, ...tank }, now) {
  if (!balance) return { tank, opening: null };
  refuseIfAny([
    exceeds(balance, tank.capacity) &&
      problem('noSpace', 'balance', { space: { qty: tank.capacity, unit: tank.unit } }),
    !tank.companyId && !ownerId && problem('ownerRequired', 'ownerId'),
    futureInstant('openedAt', openedAt, now),
  ]);
  return { tank, opening: { direction: 'in', qty: balance, companyId: ownerId, at: openedAt } };
}
