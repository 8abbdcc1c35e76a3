import { deskOf } from '../access.js';
import { tankNearlyFull } from './rules/tankNearlyFull.js';
import { worded } from './text.js';

export const ATTENTION_PER_KIND = 2;

/**
 * What a user should act on now, worded like the alerts about it. Unlike an alert, an item goes away when
 * its cause does.
 */
export function needsAttention(
  user,
  { fullTanks, silent, withoutVessel, missingDocuments, overdue },
  wording,
) {
  const operational = [
    fullTanks.flatMap((tank) => tankNearlyFull({ ...tank, balance: 0 }, tank)),
    silent.filter(({ companyId }) => !companyId),
    withoutVessel.map((alert) => ({ ...alert, rule: 'vesselNeeded', severity: 'warning' })),
    missingDocuments,
  ];
  const items =
    deskOf(user) === 'finance'
      ? overdue.slice(0, 2 * ATTENTION_PER_KIND)
      : [...operational, overdue].flatMap((kind) => kind.slice(0, ATTENTION_PER_KIND));
  return items.map((item) => worded(item, wording));
}
