import * as z from 'zod';
import { newDocument } from '../documents/schemas.js';
import {
  anyOf,
  date,
  editOf,
  id,
  instant,
  line,
  listQuery,
  quantity,
  quantityOrZero,
  reason,
} from '../fields.js';
import { PRODUCTS, STAGES, UNITS } from '../vocabulary.js';

const nomination = {
  contractId: id.nullish(),
  vesselId: id.nullish(),
  product: z.enum(PRODUCTS),
  grade: line(80),
  unit: z.enum(UNITS),
  nominatedQty: quantity,
  loadPortId: id,
  dischargePortId: id,
  laycanStart: date,
  laycanEnd: date,
};

export const newCargo = z.strictObject({
  companyId: id,
  ...nomination,
  documents: z.array(newDocument).max(20).default([]),
});

export const cargoEdit = editOf({
  companyId: id,
  ...nomination,
  stage: z.enum(STAGES),
  loadedQty: quantity.nullable(),
  dischargedQty: quantityOrZero,
  receivedQty: quantity.nullable(),
  deliveredAt: instant,
});

export const vesselReplacement = z.strictObject({
  vesselId: id,
  cargoIds: z.array(id).min(1).max(50),
  reason,
});

export const cargoQuery = listQuery({
  stage: anyOf(STAGES),
  product: anyOf(PRODUCTS),
  unit: z.enum(UNITS),
  companyId: id,
  vesselId: id,
  contractId: id,
  deliveredWithinDays: z.coerce.number().int().min(1).max(366),
  outturn: z.enum(['within', 'flagged']),
});
