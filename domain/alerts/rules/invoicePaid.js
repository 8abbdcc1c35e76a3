import { aboutInvoice } from '../subjects.js';

export const invoicePaid = (before, invoice) =>
  before.status !== 'paid' && invoice.status === 'paid'
    ? aboutInvoice(invoice, invoice.total, { rule: 'invoicePaid', severity: 'info' })
    : [];
