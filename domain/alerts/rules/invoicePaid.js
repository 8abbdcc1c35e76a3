import { aboutInvoice } from '../subjects.js';

/** Whoever was told that an invoice is paid is also told when a reversal undoes that. */
export function invoicePaid(before, invoice) {
  if ((before.status === 'paid') === (invoice.status === 'paid')) return [];
  return invoice.status === 'paid'
    ? aboutInvoice(invoice, invoice.total, { rule: 'invoicePaid', severity: 'info' })
    : aboutInvoice(invoice, invoice.outstanding, { rule: 'invoiceReopened', severity: 'info' });
}
