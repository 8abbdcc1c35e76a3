import * as z from 'zod';
import { country } from '../countries.js';
import { anyOf, editOf, email, flag, id, line, listQuery } from '../fields.js';
import { ALERT_CATEGORIES, LOCALES, ROLES } from '../vocabulary.js';

const company = { name: line(), country, active: z.boolean().optional() };

export const newCompany = z.strictObject(company);
export const companyEdit = editOf(company);
export const companyQuery = listQuery({ active: flag });

const user = {
  email,
  name: line(80).optional(),
  role: z.enum(ROLES).nullish(),
  companyId: id.nullish(),
  active: z.boolean().optional(),
};

export const newUser = z.strictObject({ ...user, locale: z.enum(LOCALES).nullish() });
export const userEdit = editOf(user);
export const userQuery = listQuery({ role: anyOf(ROLES), companyId: id, pending: flag, active: flag });

export const profileEdit = editOf({
  name: line(80),
  locale: z.enum(LOCALES),
  alertPrefs: z.partialRecord(z.enum(ALERT_CATEGORIES), z.boolean()),
  passkeyOffered: z.literal(true),
});

export const pushRegistration = z.strictObject({ token: line(400) });
export const naming = z.strictObject({ name: line(60) });
