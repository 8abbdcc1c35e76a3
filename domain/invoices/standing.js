import { exceeds, minus, sum } from '../numbers/exact.js';
import { daysBetween } from '../time.js';

/** Ageing bands, each with the days overdue at which it starts. */
export const AGEING = { notDue: 0, days1to30: 1, days31to60: 31, over60: 61 };

function statusOf({ state, total, paid }, daysOverdue) {
  if (state !== 'issued') return state;
  if (!exceeds(total, paid)) return 'paid';
  if (exceeds(paid, 0)) return 'part_paid';
  return daysOverdue > 0 ? 'overdue' : 'issued';
}

/** Turns the stored `state` (draft, issued or void) into status, outstanding amount and days overdue. */
export function withStanding({ state, ...invoice }, today) {
  const outstanding = state === 'issued' ? minus(invoice.total, invoice.paid) : 0;
  const daysOverdue = outstanding ? Math.max(daysBetween(invoice.dueDate, today), 0) : 0;
  return { ...invoice, status: statusOf({ ...invoice, state }, daysOverdue), outstanding, daysOverdue };
}

export const stateOf = ({ status }) => (['draft', 'void'].includes(status) ? status : 'issued');

/** Gathers `{ kind, currency, band, outstanding, count }` rows into one total for each kind and currency. */
export function totalsOf(rows) {
  const keyOf = ({ kind, currency }) => `${currency} ${kind}`;
  const outstandingIn = (some) => sum(some.map((row) => row.outstanding));

  return [...new Set(rows.map(keyOf))]
    .sort()
    .map((key) => {
      const own = rows.filter((row) => keyOf(row) === key);
      return {
        kind: own[0].kind,
        currency: own[0].currency,
        count: sum(own.map((row) => row.count)),
        outstanding: outstandingIn(own),
        overdue: outstandingIn(own.filter((row) => row.band !== 'notDue')),
        ageing: Object.fromEntries(
          Object.keys(AGEING).map((band) => [band, outstandingIn(own.filter((row) => row.band === band))]),
        ),
      };
    })
    .sort((a, b) => b.count - a.count);
}
