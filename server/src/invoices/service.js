import { invoiceIssued } from '@outturn/domain/alerts/rules/invoiceIssued';
import { invoiceOverdue } from '@outturn/domain/alerts/rules/invoiceOverdue';
import { invoicePaid } from '@outturn/domain/alerts/rules/invoicePaid';
import { financeOf } from '@outturn/domain/api/live';
import { isEmpty } from '@outturn/domain/edits';
import {
  checkRemovable,
  historySteps,
  INVOICE_HISTORY_FIELDS,
  planInvoice,
  planInvoiceEdit,
  receivableNumber,
} from '@outturn/domain/invoices/rules';
import sql from 'sql-template-tag';
import { raise } from '../alerts/raise.js';
import { cargoes } from '../cargoes/queries.js';
import { update } from '../db/statements.js';
import { historian } from '../history/history.js';
import { invoices } from './queries.js';

const keepHistory = historian('invoice', INVOICE_HISTORY_FIELDS);

/** The next number of the series that nobody has typed in by hand. */
async function nextNumber(db) {
  const { position } = await db.row(
    sql`update receivable_series set position = position + 1 returning position`,
  );
  const number = receivableNumber(position);
  const taken = await db.row(
    sql`select id from invoices where kind = 'receivable' and upper(number) = ${number}`,
  );
  return taken ? nextNumber(db) : number;
}

async function numbered({ db }, changes, invoice = {}) {
  const needsNumber = changes.issuedAt && !{ ...invoice, ...changes }.number;
  return needsNumber ? { ...changes, number: await nextNumber(db) } : changes;
}

export async function afterInvoiceChange(call, id, before, action) {
  const after = await invoices.get(call, id);
  for (const step of historySteps(before, after)) keepHistory(call, { action, ...step });
  raise(call, [
    ...invoiceIssued(before ?? {}, after),
    ...invoicePaid(before ?? {}, after),
    ...invoiceOverdue(after),
  ]);
  call.announce('invoice', id, financeOf(after));
  return after;
}

export async function addInvoice(call) {
  const invoice = planInvoice(call.body, {
    cargo: await cargoes.find(call, call.body.cargoId),
    now: call.now,
  });
  return afterInvoiceChange(call, await invoices.add(call, await numbered(call, invoice)));
}

export async function editInvoice(call) {
  const before = await invoices.getLocked(call);
  const cargo = await cargoes.find(call, call.body.cargoId ?? before.cargoId);
  const changes = planInvoiceEdit(before, call.body, { cargo, now: call.now });
  if (isEmpty(changes)) return before;
  call.db.later(update('invoices', before.id, await numbered(call, changes, before)));
  return afterInvoiceChange(call, before.id, before);
}

export async function removeDraft(call) {
  const invoice = await invoices.getLocked(call);
  checkRemovable(invoice);
  call.announce('invoice', invoice.id, financeOf(invoice));
  await invoices.remove(call);
}
