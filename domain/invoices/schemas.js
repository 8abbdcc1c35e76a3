import * as z from 'zod';
import {
  anyOf,
  code,
  date,
  editOf,
  failsAs,
  figure,
  flag,
  id,
  line,
  listQuery,
  optionalLine,
  reason,
} from '../fields.js';
import { isCurrency } from '../numbers/currencies.js';
import { INVOICE_KINDS, INVOICE_STATUSES } from '../vocabulary.js';

const currency = code.refine(isCurrency, failsAs('notCurrency'));

const fields = {
  companyId: id,
  kind: z.enum(INVOICE_KINDS),
  number: optionalLine(40),
  currency,
  lines: z
    .array(z.strictObject({ desc: line(200), amount: figure }))
    .min(1)
    .max(100),
  dueDate: date,
  cargoId: id.nullish(),
};

export const newInvoice = z.strictObject({ ...fields, status: z.enum(['draft', 'issued']).optional() });
export const invoiceEdit = editOf({ ...fields, status: z.enum(['draft', 'issued', 'void']) });
export const totalsQuery = z.strictObject({ companyId: id, cargoId: id }).partial();
export const invoiceQuery = listQuery({
  ...totalsQuery.shape,
  kind: z.enum(INVOICE_KINDS),
  status: anyOf(INVOICE_STATUSES),
  outstanding: flag,
  currency,
});

export const newPayment = z.strictObject({
  invoiceId: id,
  amount: figure.positive(),
  at: date.optional(),
  ref: optionalLine(80),
});
export const reversal = z.strictObject({ reason });
export const paymentQuery = listQuery({ invoiceId: id });
