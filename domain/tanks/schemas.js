import * as z from 'zod';
import {
  anyOf,
  editOf,
  failsAs,
  flag,
  id,
  instant,
  line,
  listQuery,
  quantity,
  quantityOrZero,
  reason,
} from '../fields.js';
import { DIRECTIONS, PRODUCTS, UNITS } from '../vocabulary.js';

const fields = {
  terminalName: line(80),
  name: line(40),
  companyId: id.nullish(),
  product: z.enum(PRODUCTS),
  unit: z.enum(UNITS),
  capacity: quantity,
};

/** `balance` is opening stock, booked as the first movement: `ownerId`'s if the tank is shared. */
export const newTank = z.strictObject({
  ...fields,
  balance: quantityOrZero.nullish(),
  ownerId: id.nullish(),
  openedAt: instant.nullish(),
});
export const tankEdit = editOf({ ...fields, retired: z.literal(true) });
export const tankQuery = listQuery({
  product: anyOf(PRODUCTS),
  unit: z.enum(UNITS),
  companyId: id,
  usableBy: id,
  dedicated: flag,
  retired: flag,
});

export const newMovement = z.strictObject({
  direction: z.enum(DIRECTIONS),
  qty: quantity,
  cargoId: id.nullish(),
  companyId: id.nullish(),
  at: instant.nullish(),
});
export const correction = z.strictObject({ reason, qty: quantity.nullish() });

export const monthQuery = z.strictObject({
  month: z
    .string()
    .refine((month) => /^(19|20|21)\d\d-(0[1-9]|1[0-2])$/.test(month), failsAs('notMonth'))
    .optional(),
});
