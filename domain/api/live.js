/** The server sends a heartbeat this often. A client that hears nothing for two of them reconnects. */
export const HEARTBEAT_MS = 20_000;

// WebSocket close codes.
export const SIGNED_OUT = 4401;
export const TRY_AGAIN = 1013;

// Who hears of a change: see `isInAudience`.
export const EVERYONE = { allCompanies: true };
export const ADMINS = { permission: 'administer' };
export const staffAnd = (...companyIds) => ({ companyIds: companyIds.filter(Boolean) });
export const financeOf = (invoice) => ({
  permission: 'readFinance',
  companyIds: invoice.issuedAt ? [invoice.companyId] : [],
});
export const only = (user) => ({ userId: user.id });
