import * as z from 'zod';
import { MAX_DIGITS, MAX_PAGE_SIZE, QUANTITY_DECIMALS } from './limits.js';
import { decimalsOf, digitsOf } from './numbers/exact.js';

/** Options for a custom check that fails with the wording `invalid.<code>`. */
export const failsAs = (code, params) => ({ params: { code, params }, abort: true });

const UNSTORABLE = /(?![\t\r\n])[\p{Cc}\p{Cs}]/u;
const isPlausibleYear = (time) => time >= '1970' && time < '2200';

export const text = (most) =>
  z
    .string()
    .trim()
    .max(most)
    .refine((value) => !UNSTORABLE.test(value), failsAs('badCharacter'));

/** One line of text, such as a name. */
export const line = (most = 120) =>
  text(most)
    .overwrite((value) => value.replace(/\s+/g, ' '))
    .min(1);

/** A line that may be left out, or left blank. */
export const optionalLine = (most) =>
  text(most)
    .transform((value) => value || null)
    .pipe(line(most).nullable())
    .nullish();

/** A code that people type in any letter case and spacing. */
export const code = z
  .string()
  .max(40)
  .overwrite((value) => value.replace(/\s/g, '').toUpperCase())
  .min(1, { abort: true });

export const id = z.guid().toLowerCase();
export const email = z
  .string()
  .max(254)
  .overwrite((value) => value.replace(/\s/g, '').toLowerCase())
  .check(z.email());
export const date = z.iso.date({ abort: true }).refine(isPlausibleYear, failsAs('notDate'));
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(isPlausibleYear, failsAs('notInstant'))
  .transform((value) => new Date(value).toISOString());
export const reason = text(500).min(1);

export const figure = z
  .number()
  .refine((value) => digitsOf(value) <= MAX_DIGITS, failsAs('tooManyDigits', { most: MAX_DIGITS }));
const anyQuantity = figure.refine(
  (value) => decimalsOf(value) <= QUANTITY_DECIMALS,
  failsAs('tooManyDecimals', { most: QUANTITY_DECIMALS }),
);
export const quantity = anyQuantity.positive();
export const quantityOrZero = anyQuantity.min(0);

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A PATCH body: any of the fields, with the version that the edit started from. */
export const editOf = (fields) =>
  z.strictObject({ ...fields, version: z.int().min(1), reason: text(500).nullable() }).partial();

export const flag = z.stringbool();

/** A filter that takes several values, separated by commas. */
export const anyOf = (values) =>
  z
    .string()
    .transform((list) => [...new Set(list.split(','))])
    .pipe(z.array(z.enum(values)));

/** The query of a list: paging and the given filters. */
export const pageQuery = (filters) =>
  z
    .strictObject({ ...filters, cursor: z.string().max(2000) })
    .partial()
    .extend({ limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50) });

/** For a list that can also be searched. */
export const listQuery = (filters) => pageQuery({ ...filters, q: text(100) });
