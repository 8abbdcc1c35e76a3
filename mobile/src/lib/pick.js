/** The named fields of a record as a form's starting values. What the record lacks comes from `defaults`, or is null. */
export const pick = (record, fields, defaults = {}) =>
  Object.fromEntries(fields.split(' ').map((field) => [field, record?.[field] ?? defaults[field] ?? null]));
