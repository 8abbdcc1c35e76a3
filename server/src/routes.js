import sql from 'sql-template-tag';
import alerts from './alerts/routes.js';
import batches from './batches/routes.js';
import cargoes from './cargoes/routes.js';
import contracts from './contracts/routes.js';
import dashboard from './dashboard/routes.js';
import documents from './documents/routes.js';
import invoices from './invoices/routes.js';
import passkeys from './passkeys/routes.js';
import people from './people/routes.js';
import ports from './ports/routes.js';
import positions from './positions/routes.js';
import sessions from './sessions/routes.js';
import tanks from './tanks/routes.js';
import vessels from './vessels/routes.js';

/** The function that answers each endpoint. */
export const ROUTES = {
  'GET /health': ({ db }) => db.row(sql`select true as ok`),
  ...alerts,
  ...batches,
  ...cargoes,
  ...contracts,
  ...dashboard,
  ...documents,
  ...invoices,
  ...passkeys,
  ...people,
  ...ports,
  ...positions,
  ...sessions,
  ...tanks,
  ...vessels,
};
