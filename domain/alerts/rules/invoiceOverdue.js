import { aboutInvoice } from '../subjects.js';

export function invoiceOverdue(invoice) {
  if (invoice.daysOverdue === 0) return [];
  return aboutInvoice(invoice, invoice.outstanding, {
    rule: 'invoiceOverdue',
    severity: 'warning',
    once: `overdue ${invoice.id} ${invoice.dueDate}`,
  });
}
