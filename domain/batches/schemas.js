import * as z from 'zod';
import { anyOf, editOf, failsAs, id, line, listQuery, quantity, quantityOrZero } from '../fields.js';
import { BATCH_STATUSES } from '../vocabulary.js';

const namesEachOnce = (outputs) =>
  new Set(outputs.map(({ product }) => product.toLowerCase())).size === outputs.length;

const fields = {
  plannedIntake: quantity,
  crudeIntake: quantityOrZero.optional(),
  outputs: z
    .array(z.strictObject({ product: line(60), qty: quantityOrZero }))
    .max(30)
    .refine(namesEachOnce, failsAs('repeatedProduct'))
    .optional(),
  status: z.enum(BATCH_STATUSES).optional(),
};

export const newBatch = z.strictObject({ cargoId: id, companyId: id.optional(), ...fields });
export const batchEdit = editOf(fields);
export const batchQuery = listQuery({ status: anyOf(BATCH_STATUSES), cargoId: id, companyId: id });
