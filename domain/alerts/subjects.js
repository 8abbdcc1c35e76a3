import { latestQty } from '../cargoes/quantities.js';
import { toCompanyAndFinance, toCompanyAndOperations } from './audience.js';

export const aboutCargo = (cargo, { params, ...alert }) =>
  toCompanyAndOperations(cargo.companyId, {
    ...alert,
    targetType: 'cargo',
    targetId: cargo.id,
    params: {
      cargo: cargo.reference,
      grade: cargo.grade,
      qty: { qty: latestQty(cargo), unit: cargo.unit },
      ...params,
    },
  });

export const aboutInvoice = (invoice, amount, alert) =>
  toCompanyAndFinance(invoice.companyId, {
    category: 'financial',
    ...alert,
    targetType: 'invoice',
    targetId: invoice.id,
    params: {
      invoice: invoice.number,
      company: invoice.companyName,
      amount: { amount, currency: invoice.currency },
      due: { date: invoice.dueDate },
    },
  });
