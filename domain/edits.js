import { refusal } from './refusal.js';

function isSame(a, b) {
  if (a === null || b === null || typeof a !== 'object' || typeof b !== 'object') return a === b;
  const keys = Object.keys(a);
  return keys.length === Object.keys(b).length && keys.every((key) => isSame(a[key], b[key]));
}

/** The fields of an edit that differ from the record. An edit that started from an older version is refused. */
export function changesIn(record, { version, reason: _reason, ...fields }) {
  if (version !== undefined && version !== record.version) throw refusal(409, 'staleEdit');
  return Object.fromEntries(
    Object.entries(fields).filter(([field, value]) => value !== undefined && !isSame(value, record[field])),
  );
}

export const isEmpty = (changes) => Object.keys(changes).length === 0;

/** History's `{ field, from, to }` entries between two states of a record. */
export const differences = (before, after, fields) =>
  fields
    .map((field) => ({ field, from: before[field] ?? null, to: after[field] ?? null }))
    .filter(({ from, to }) => !isSame(from, to));
