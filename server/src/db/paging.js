import { id, instant, text } from '@outturn/domain/fields';
import { refusal } from '@outturn/domain/refusal';
import sql, { join, raw } from 'sql-template-tag';
import * as z from 'zod';

const KEY_TYPES = { id, instant, text: text(1000), int: z.int() };

export const wholeList = (items) => ({ items, nextCursor: null });

/** Keyset paging over `{ column: type }`. A cursor holds the last row's values of those columns. */
function ordering(keys, direction) {
  const names = Object.keys(keys);
  const cursorValues = z.tuple(Object.values(keys).map((type) => KEY_TYPES[type]));

  function readCursor(cursor) {
    try {
      return cursorValues.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    } catch {
      throw refusal(422, 'notValid', 'cursor');
    }
  }

  return {
    by: raw(names.map((name) => `${name} ${direction}`).join(', ')),
    sortKey: raw(`json_build_array(${names})::text as "sortKey"`),
    after: (cursor) =>
      sql`(${raw(names.join())}) ${raw(direction === 'desc' ? '<' : '>')} (${join(readCursor(cursor))})`,
  };
}

export const ascending = (keys) => ordering(keys, 'asc');
export const descending = (keys) => ordering(keys, 'desc');
export const newestFirst = (alias) => ({
  ...descending({ [`${alias}.seq`]: 'int' }),
  withoutIndex: raw(`${alias}.seq + 0 desc`),
});

/** Makes a page of `limit` rows from the `limit + 1` that were asked for. */
export function toPage(rows, limit) {
  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? Buffer.from(items.at(-1).sortKey).toString('base64url') : null;
  // JSON leaves it out all the same, and `delete` would make each row slow to read and to serialise.
  for (const item of items) item.sortKey = undefined;
  return { items, nextCursor };
}
