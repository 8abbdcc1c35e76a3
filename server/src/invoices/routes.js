import { wholeList } from '../db/paging.js';
import { historyOf } from '../history/history.js';
import { recordPayment, reversePayment } from './payments.js';
import { invoices, outstandingTotals, payments } from './queries.js';
import { addInvoice, editInvoice, removeDraft } from './service.js';

export default {
  'GET /invoices': invoices.page,
  'POST /invoices': addInvoice,
  'GET /invoices/totals': async (call) => wholeList(await outstandingTotals(call, call.query)),
  'GET /invoices/:id': invoices.get,
  'PATCH /invoices/:id': editInvoice,
  'DELETE /invoices/:id': removeDraft,
  'GET /invoices/:id/history': historyOf(invoices),
  'GET /payments': payments.page,
  'POST /payments': recordPayment,
  'GET /payments/:id': payments.get,
  'POST /payments/:id/reversal': reversePayment,
};
