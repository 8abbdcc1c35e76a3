import { aboutInvoice } from '../subjects.js';

export const invoiceIssued = (before, invoice) =>
  !before.issuedAt && invoice.issuedAt
    ? aboutInvoice(invoice, invoice.total, { rule: 'invoiceIssued', severity: 'info' })
    : [];
