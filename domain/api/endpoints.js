import { alertQuery, newNotice, readMarks } from '../alerts/schemas.js';
import { batchEdit, batchQuery, newBatch } from '../batches/schemas.js';
import { cargoEdit, cargoQuery, newCargo, vesselReplacement } from '../cargoes/schemas.js';
import { contractEdit, contractQuery, newContract } from '../contracts/schemas.js';
import { documentEdit, newDocument } from '../documents/schemas.js';
import { listQuery, pageQuery } from '../fields.js';
import * as finance from '../invoices/schemas.js';
import * as people from '../people/schemas.js';
import { newPort, portEdit } from '../ports/schemas.js';
import { credentials, newPasskey, passcodeRequest } from '../sessions/schemas.js';
import * as storage from '../tanks/schemas.js';
import * as fleet from '../vessels/schemas.js';
import * as a from './answers.js';

const one = (may, answer, query) => ({ may, answer, query });
const list = (may, item, query = pageQuery()) => ({ may, answer: a.page(item), query });
const act = (may, answer = a.done, body = undefined) => ({ may, answer, body });
const add = (may, answer, body) => ({ may, answer, body, status: 201 });

/**
 * The whole API, under /api: who `may` call each route (a permission, or `anyone`), what it takes and what
 * it answers. The server, the API fake and the OpenAPI document are all made from this table.
 */
export const ENDPOINTS = {
  'GET /health': one('anyone', a.done),
  'POST /session/passcode': act('anyone', a.done, passcodeRequest),
  'POST /session/challenge': act('anyone', a.passkeyOptions),
  'POST /session': act('anyone', a.session, credentials),
  'POST /session/refresh': act('anyone', a.session, credentials.pick({ refreshToken: true, cookie: true })),
  'DELETE /session': act('self'),
  'DELETE /sessions': act('self'),

  'GET /me': one('self', a.me),
  'PATCH /me': act('self', a.me, people.profileEdit),
  'PUT /me/push-token': act('self', a.me, people.pushRegistration),
  'GET /passkeys': list('self', a.key),
  'POST /passkeys/challenge': act('self', a.passkeyOptions),
  'POST /passkeys': add('self', a.key, newPasskey),
  'PATCH /passkeys/:id': act('self', a.key, people.naming),
  'DELETE /passkeys/:id': act('self'),

  'GET /dashboard': one('readOperations', a.dashboard),

  'GET /companies': list('readOperations', a.company, people.companyQuery),
  'POST /companies': add('administer', a.company, people.newCompany),
  'GET /companies/:id': one('readOperations', a.company),
  'PATCH /companies/:id': act('administer', a.company, people.companyEdit),
  'DELETE /companies/:id': act('administer'),
  'GET /users': list('administer', a.user, people.userQuery),
  'POST /users': add('administer', a.user, people.newUser),
  'GET /users/:id': one('administer', a.user),
  'PATCH /users/:id': act('administer', a.user, people.userEdit),
  'DELETE /users/:id': act('administer'),
  'GET /users/:id/history': list('administer', a.historyEntry),
  'GET /feed-keys': list('administer', a.key),
  'POST /feed-keys': { ...add('administer', a.newFeedKey, people.naming), answersSecret: true },
  'DELETE /feed-keys/:id': act('administer'),

  'GET /ports': list('readOperations', a.port, listQuery()),
  'POST /ports': add('writeOperations', a.port, newPort),
  'GET /ports/:id': one('readOperations', a.port),
  'PATCH /ports/:id': act('writeOperations', a.port, portEdit),
  'DELETE /ports/:id': act('writeOperations'),
  'GET /time-zones': list('readOperations', a.timeZone, listQuery()),

  'GET /fleet': one('readOperations', a.fleet),
  'GET /vessels': list('readOperations', a.vesselSummary, fleet.vesselQuery),
  'POST /vessels': add('writeOperations', a.vessel, fleet.newVessel),
  'GET /vessels/:id': one('readOperations', a.vessel),
  'PATCH /vessels/:id': act('writeOperations', a.vessel, fleet.vesselEdit),
  'DELETE /vessels/:id': act('writeOperations'),
  'GET /vessels/:id/history': list('readOperations', a.historyEntry),
  'GET /vessels/:id/track': one('readOperations', a.track),
  'GET /vessels/:id/positions': list('readOperations', a.position),
  'POST /vessels/:id/positions': add('writeOperations', a.position, fleet.newPosition),
  'GET /vessels/:id/milestones': list('readOperations', a.milestone),
  'POST /vessels/:id/milestones': add('writeOperations', a.milestone, fleet.newMilestone),
  'DELETE /milestones/:id': act('writeOperations'),
  'POST /vessels/:id/replacement': act('writeOperations', a.page(a.cargo), vesselReplacement),
  'POST /positions': {
    ...one('feedPositions', a.feedReport, fleet.feedQuery),
    upload: ['application/json', 'text/csv'],
  },

  'GET /contracts': list('readOperations', a.contract, contractQuery),
  'POST /contracts': add('writeOperations', a.contract, newContract),
  'GET /contracts/:id': one('readOperations', a.contract),
  'PATCH /contracts/:id': act('writeOperations', a.contract, contractEdit),
  'DELETE /contracts/:id': act('writeOperations'),

  'GET /cargoes': list('readOperations', a.cargoSummary, cargoQuery),
  'POST /cargoes': add('writeOperations', a.cargo, newCargo),
  'GET /cargoes/:id': one('readOperations', a.cargo),
  'PATCH /cargoes/:id': act('writeOperations', a.cargo, cargoEdit),
  'GET /cargoes/:id/history': list('readOperations', a.historyEntry),
  'GET /cargoes/:id/tanks': one('readOperations', a.page(a.holding)),
  'GET /cargoes/:id/documents': list('readOperations', a.document),
  'POST /cargoes/:id/documents': add('writeOperations', a.document, newDocument),
  'GET /documents/:id': one('readOperations', a.document),
  'PATCH /documents/:id': act('writeOperations', a.document, documentEdit),
  'DELETE /documents/:id': act('writeOperations'),
  'PUT /documents/:id/file': { ...act('writeOperations', a.document), upload: ['multipart/form-data'] },
  'GET /documents/:id/file': one('readOperations'),
  'DELETE /documents/:id/file': act('writeOperations', a.document),

  'GET /terminals': one('readOperations', a.page(a.terminal)),
  'GET /tanks': list('readOperations', a.tankSummary, storage.tankQuery),
  'POST /tanks': add('writeOperations', a.tank, storage.newTank),
  'GET /tanks/:id': one('readOperations', a.tank),
  'PATCH /tanks/:id': act('writeOperations', a.tank, storage.tankEdit),
  'DELETE /tanks/:id': act('writeOperations'),
  'GET /tanks/:id/summary': one('readOperations', a.monthSummary, storage.monthQuery),
  'GET /tanks/:id/levels': one('readOperations', a.page(a.closingLevel)),
  'GET /tanks/:id/movements': list('readOperations', a.ledgerLine),
  'POST /tanks/:id/movements': add('writeOperations', a.movement, storage.newMovement),
  'GET /movements/:id': one('readOperations', a.movement),
  'POST /movements/:id/correction': add('writeOperations', a.movement, storage.correction),

  'GET /batches': list('readOperations', a.batch, batchQuery),
  'POST /batches': add('writeOperations', a.batch, newBatch),
  'GET /batches/:id': one('readOperations', a.batch),
  'PATCH /batches/:id': act('writeOperations', a.batch, batchEdit),
  'DELETE /batches/:id': act('writeOperations'),
  'GET /batches/:id/history': list('readOperations', a.historyEntry),

  'GET /invoices': list('readFinance', a.invoice, finance.invoiceQuery),
  'POST /invoices': add('writeFinance', a.invoice, finance.newInvoice),
  'GET /invoices/totals': one('readFinance', a.page(a.invoiceTotal), finance.totalsQuery),
  'GET /invoices/:id': one('readFinance', a.invoice),
  'PATCH /invoices/:id': act('writeFinance', a.invoice, finance.invoiceEdit),
  'DELETE /invoices/:id': act('writeFinance'),
  'GET /invoices/:id/history': list('readFinance', a.historyEntry),
  'GET /payments': list('readFinance', a.payment, finance.paymentQuery),
  'POST /payments': add('writeFinance', a.payment, finance.newPayment),
  'GET /payments/:id': one('readFinance', a.payment),
  'POST /payments/:id/reversal': add('writeFinance', a.payment, finance.reversal),

  'GET /alerts': list('readOperations', a.alert, alertQuery),
  'POST /alerts': add('postNotices', a.alert, newNotice),
  'GET /alerts/unread': one('readOperations', a.unread),
  'POST /alerts/read': act('readOperations', a.unread, readMarks),
};
