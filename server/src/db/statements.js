import sql, { bulk, join, raw } from 'sql-template-tag';
import { unprepared } from './database.js';

// Field names reach SQL here. They come from the code and from strict schemas, never from a caller.
const columnOf = (field) => field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
const storable = (value) =>
  value && typeof value === 'object' && !Buffer.isBuffer(value) ? JSON.stringify(value) : value;
const givenFields = (record) => Object.keys(record).filter((field) => record[field] !== undefined);

/** Selects a table's columns under their API names: `columns('c', 'id companyId')`. */
export const columns = (alias, fields) =>
  raw(
    fields
      .trim()
      .split(/\s+/)
      .map((field) => `${alias}.${columnOf(field)} as "${field}"`)
      .join(', '),
  );

export function insert(table, ...records) {
  const fields = givenFields(records[0]);
  const rows = records.map((record) => fields.map((field) => storable(record[field])));
  return sql`insert into ${raw(table)} (${raw(fields.map(columnOf).join(', '))}) values ${bulk(rows)}`;
}

/** Changes fields without counting as an edit. */
export function assign(table, id, fields, ...others) {
  const assignments = givenFields(fields).map(
    (field) => sql`${raw(columnOf(field))} = ${storable(fields[field])}`,
  );
  return unprepared(sql`update ${raw(table)} set ${join([...assignments, ...others])} where id = ${id}`);
}

/** Stores an edit, which makes edits of the version before it stale. */
export const update = (table, id, changes) => assign(table, id, changes, sql`version = version + 1`);

export const equals = (column) => (value) => sql`${raw(column)} = ${value}`;

/** A single value compares with `=`, which lets an index give the rows in order. */
export const isAnyOf = (column) => (values) =>
  values.length === 1 ? equals(column)(values[0]) : sql`${raw(column)} = any (${values})`;

export const matches = (column) => (pattern) => sql`${raw(column)} like ${pattern}`;

/** Matches a record's own search text or that of its company. */
export const matchesWithCompany = (alias) => (pattern) =>
  sql`(${raw(alias)}.search like ${pattern} or ${raw(alias)}.company_id = any (array (select id from companies where search like ${pattern})))`;
