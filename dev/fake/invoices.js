import { isCustomer } from '@outturn/domain/access';
import { invoiceIssued } from '@outturn/domain/alerts/rules/invoiceIssued';
import { invoiceOverdue } from '@outturn/domain/alerts/rules/invoiceOverdue';
import { invoicePaid } from '@outturn/domain/alerts/rules/invoicePaid';
import { financeOf } from '@outturn/domain/api/live';
import * as rules from '@outturn/domain/invoices/rules';
import { AGEING, totalsOf, withStanding } from '@outturn/domain/invoices/standing';
import { linked, refuseIfAny } from '@outturn/domain/refusal';
import { raise } from './alerts.js';
import { cargoes, withCargoReference } from './cargoes.js';
import { historyOf, keepHistory } from './history.js';
import { withCompanyName } from './people.js';
import { nulls, ownCompany, table, wholeList, without } from './table.js';

export const invoices = table('invoice', {
  defaults: { ...nulls('cargoId number voidReason'), paid: 0, version: 1 },
  unique: 'number',
  search: ['number', 'companyName'],
  visible: (invoice, call) => ownCompany(invoice, call) && (invoice.issuedAt || !isCustomer(call.user)),
  filters: {
    status: (invoice, statuses) =>
      statuses.includes(invoice.status) || (statuses.includes('overdue') && invoice.daysOverdue > 0),
    outstanding: (invoice, isOutstanding) => invoice.outstanding > 0 === isOutstanding,
  },
  present: (invoice, call) =>
    withStanding(withCargoReference(withCompanyName(invoice, call), call), call.today),
  audience: financeOf,
});

const payments = table('payment', {
  defaults: nulls('ref reversesId reason'),
  search: ['ref'],
  present: (payment, call) => ({
    ...without(payment, 'companyId'),
    reversed: payments.rows(call).some(({ reversesId }) => reversesId === payment.id),
  }),
  audience: null,
});

export function outstandingTotals(call, filters) {
  const bandOf = ({ daysOverdue }) => Object.keys(AGEING).findLast((band) => daysOverdue >= AGEING[band]);
  return totalsOf(
    invoices
      .select(call, { ...filters, outstanding: true })
      .map((invoice) => ({ ...invoice, band: bandOf(invoice), count: 1 })),
  );
}

const numbered = ({ state }, changes, invoice) =>
  changes.issuedAt && !{ ...invoice, ...changes }.number
    ? { ...changes, number: rules.receivableNumber((state.receivables += 1)) }
    : changes;

function afterSaving(call, after, before, entry) {
  for (const step of rules.historySteps(before, after))
    keepHistory(call, rules.INVOICE_HISTORY_FIELDS, { ...entry, ...step });
  raise(call, [
    ...invoiceIssued(before ?? {}, after),
    ...invoicePaid(before ?? {}, after),
    ...invoiceOverdue(after),
  ]);
  return after;
}

function post(call, invoice, entry, action) {
  const { id, companyId, currency } = invoice;
  const payment = payments.add(call, { ...entry, companyId, currency });
  invoices.stored(call, id).paid = rules.totalOf(payments.select(call, { invoiceId: id }));
  call.announce('invoice', id, financeOf(invoice));
  afterSaving(call, invoices.get(call, id), invoice, { action });
  return payment;
}

export default {
  'GET /invoices': invoices.page,
  'POST /invoices'(call) {
    const invoice = rules.planInvoice(call.body, {
      cargo: cargoes.find(call, call.body.cargoId),
      now: call.now,
    });
    return afterSaving(call, invoices.add(call, numbered(call, invoice)));
  },
  'GET /invoices/totals': (call) => wholeList(outstandingTotals(call, call.query)),
  'GET /invoices/:id': invoices.get,
  'PATCH /invoices/:id'(call) {
    const before = invoices.get(call);
    const changes = rules.planInvoiceEdit(before, call.body, {
      cargo: cargoes.find(call, call.body.cargoId ?? before.cargoId),
      now: call.now,
    });
    return afterSaving(call, invoices.update(call, numbered(call, changes, before)), before);
  },
  'DELETE /invoices/:id'(call) {
    rules.checkRemovable(invoices.get(call));
    invoices.remove(call);
  },
  'GET /invoices/:id/history': historyOf(invoices),

  'GET /payments': payments.page,
  'POST /payments'(call) {
    const payment = { at: call.today, ...call.body };
    const invoice = linked(invoices.find(call, payment.invoiceId), 'invoiceId');
    refuseIfAny(rules.paymentProblems(invoice, payment, call.now));
    return post(call, invoice, payment, 'paymentRecorded');
  },
  'GET /payments/:id': payments.get,
  'POST /payments/:id/reversal'(call) {
    const payment = payments.get(call);
    return post(
      call,
      invoices.get(call, payment.invoiceId),
      rules.planReversal(payment, call.body.reason),
      'paymentReversed',
    );
  },
};
