import { ROLES } from './vocabulary.js';

export const CUSTOMER_ROLES = ['customer_viewer', 'customer_finance'];

const ROLES_THAT_MAY = {
  readOperations: ROLES,
  readEveryCompany: ['ops_staff', 'finance_staff', 'admin'],
  readFinance: ['customer_finance', 'finance_staff'],
  writeOperations: ['ops_staff'],
  writeFinance: ['finance_staff'],
  feedPositions: ['ops_staff', 'feed'],
  postNotices: ['ops_staff', 'admin'],
  administer: ['admin'],
};

export const isCustomer = (user) => CUSTOMER_ROLES.includes(user.role);

export const isPending = (user) => !user.role || (isCustomer(user) && !user.companyId);

/** `self` is what every signed-in person may do, also while their access is pending. */
export function may(user, permission) {
  if (permission === 'self') return user.role !== 'feed';
  return !isPending(user) && ROLES_THAT_MAY[permission].includes(user.role);
}

/** The staff desk whose alerts a user gets. Customers have none. */
export const deskOf = (user) =>
  ({ ops_staff: 'operations', admin: 'operations', finance_staff: 'finance' })[user.role];

/**
 * Whether an alert or a live event is meant for a user. An audience is one user, or those who hold a
 * permission: staff (all, or only those of `desks`) and the customers of `companyIds` (or `allCompanies`).
 */
export function isInAudience(
  user,
  { userId, permission = 'readOperations', desks, companyIds = [], allCompanies },
) {
  if (userId) return userId === user.id;
  if (!may(user, permission)) return false;
  if (isCustomer(user)) return Boolean(allCompanies) || companyIds.includes(user.companyId);
  return !desks || desks.includes(deskOf(user));
}
