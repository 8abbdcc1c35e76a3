import { collection, pages, read, write } from './requests';

export const invoices = {
  ...collection('invoice', '/invoices'),
  totals: (filters) => read('invoice', null, '/invoices/totals', filters),
  payments: (invoiceId) => pages('invoice', invoiceId, '/payments', { invoiceId }),
  payment: (id) => read('invoice', id, `/payments/${id}`),
  pay: (body) => write('invoice', body.invoiceId, 'POST', '/payments', body),
  reverse: ({ id, invoiceId }, body) => write('invoice', invoiceId, 'POST', `/payments/${id}/reversal`, body),
};
