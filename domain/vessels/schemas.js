import * as z from 'zod';
import {
  anyOf,
  code,
  editOf,
  failsAs,
  id,
  instant,
  latitude,
  line,
  listQuery,
  longitude,
  text,
} from '../fields.js';
import { DATE_ORDERS, MILESTONE_KINDS, VESSEL_STATUSES, VESSEL_TYPES } from '../vocabulary.js';
import { bareImo, isImo } from './numbers.js';
import { usableHeading, usableSpeed } from './rules.js';

const fields = {
  name: line(80),
  imo: code.overwrite(bareImo).refine(isImo, failsAs('notImo')),
  mmsi: code.refine((value) => /^\d{9}$/.test(value), failsAs('notMmsi')).nullish(),
  type: z.enum(VESSEL_TYPES),
  status: z.enum(VESSEL_STATUSES).optional(),
  destPortId: id.nullish(),
  eta: instant.nullish(),
  routePlan: z
    .array(z.tuple([latitude, longitude]))
    .max(500)
    .optional(),
};

const motion = {
  speedKn: z.number().transform(usableSpeed).nullish(),
  heading: z.number().transform(usableHeading).nullish(),
};

export const newVessel = z.strictObject({
  ...fields,
  lat: latitude.nullish(),
  lon: longitude.nullish(),
  ...motion,
  positionAt: instant.nullish(),
});
export const vesselEdit = editOf(fields);
export const vesselQuery = listQuery({ status: anyOf(VESSEL_STATUSES), destPortId: id });

export const newPosition = z.strictObject({
  lat: latitude,
  lon: longitude,
  ...motion,
  reportedAt: instant.nullish(),
  source: z.literal('manual').optional(),
});

export const newMilestone = z.strictObject({
  kind: z.enum(MILESTONE_KINDS),
  at: instant.nullish(),
  cargoId: id.nullish(),
  note: text(500).nullish(),
});

export const feedQuery = z.strictObject({
  dateOrder: z.string().toLowerCase().pipe(z.enum(DATE_ORDERS)).optional(),
});
