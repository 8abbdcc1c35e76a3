import * as z from 'zod';
import { anyOf, date, editOf, id, line, listQuery, quantity, text } from '../fields.js';
import { CONTRACT_STATUSES, PRODUCTS, UNITS } from '../vocabulary.js';

const fields = {
  companyId: id,
  reference: line(40),
  product: z.enum(PRODUCTS),
  qty: quantity,
  unit: z.enum(UNITS),
  startDate: date,
  endDate: date,
  terms: text(4000).nullish(),
  status: z.enum(CONTRACT_STATUSES).optional(),
};

export const newContract = z.strictObject(fields);
export const contractEdit = editOf(fields);
export const contractQuery = listQuery({ status: anyOf(CONTRACT_STATUSES), companyId: id });
