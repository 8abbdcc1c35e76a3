import * as z from 'zod';
import { country } from '../countries.js';
import { code, editOf, failsAs, latitude, line, longitude } from '../fields.js';

const fields = {
  name: line(80),
  country,
  locode: code.refine((value) => /^[A-Z]{2}[A-Z0-9]{3}$/.test(value), failsAs('notLocode')),
  lat: latitude,
  lon: longitude,
  berths: z.int().min(0).max(10_000).nullish(),
  maxDraftM: z.number().positive().max(100).nullish(),
  timeZone: line(60).nullish(),
};

export const newPort = z.strictObject(fields);
export const portEdit = editOf(fields);
