import * as z from 'zod';
import { date, editOf, line } from '../fields.js';
import { DOCUMENT_TYPES } from '../vocabulary.js';

export const newDocument = z.strictObject({
  type: z.enum(DOCUMENT_TYPES),
  title: line(80).nullish(),
  required: z.boolean().default(false),
  dueAt: date.nullish(),
});

export const documentEdit = editOf({
  title: line(80).nullable(),
  required: z.boolean(),
  dueAt: date.nullable(),
});
