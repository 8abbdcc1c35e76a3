import * as z from 'zod';
import { anyOf, failsAs, flag, id, line, listQuery, text } from '../fields.js';
import { MAX_PAGE_SIZE } from '../limits.js';
import { ALERT_CATEGORIES, SEVERITIES } from '../vocabulary.js';

export const alertQuery = listQuery({
  category: anyOf(ALERT_CATEGORIES),
  severity: anyOf(SEVERITIES),
  unread: flag,
});

/** `companyId` must be given, as null for everyone, so that leaving it out never broadcasts. */
export const newNotice = z.strictObject({ title: line(), body: text(2000).min(1), companyId: id.nullable() });

export const readMarks = z
  .strictObject({ ids: z.array(id).max(MAX_PAGE_SIZE), all: z.literal(true) })
  .partial()
  .refine(({ ids, all }) => ids || all, { ...failsAs('required'), path: ['ids'] });
