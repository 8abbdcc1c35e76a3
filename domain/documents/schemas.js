import * as z from 'zod';
import { date, editOf, optionalLine } from '../fields.js';
import { DOCUMENT_TYPES } from '../vocabulary.js';

export const newDocument = z.strictObject({
  type: z.enum(DOCUMENT_TYPES),
  title: optionalLine(80),
  required: z.boolean().default(false),
  dueAt: date.nullish(),
});

export const documentEdit = editOf({
  title: optionalLine(80),
  required: z.boolean(),
  dueAt: date.nullable(),
});
