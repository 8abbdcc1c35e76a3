import { paymentProblems, planReversal } from '@outturn/domain/invoices/rules';
import { linked, refuseIfAny } from '@outturn/domain/refusal';
import { invoices, payments } from './queries.js';
import { afterInvoiceChange } from './service.js';

/** Writes an entry to the ledger of an invoice whose lock the caller holds. */
async function post(call, invoice, entry, action) {
  const id = await payments.add(call, { ...entry, companyId: invoice.companyId, currency: invoice.currency });
  const [payment] = await Promise.all([
    payments.get(call, id),
    afterInvoiceChange(call, invoice.id, invoice, action),
  ]);
  return payment;
}

export async function recordPayment(call) {
  const payment = { at: call.today(), ...call.body };
  const invoice = linked(await invoices.findLocked(call, payment.invoiceId), 'invoiceId');
  refuseIfAny(paymentProblems(invoice, payment, call.now));
  return post(call, invoice, payment, 'paymentRecorded');
}

export async function reversePayment(call) {
  const invoice = await invoices.getLocked(call, (await payments.get(call)).invoiceId);
  return post(call, invoice, planReversal(await payments.get(call), call.body.reason), 'paymentReversed');
}
