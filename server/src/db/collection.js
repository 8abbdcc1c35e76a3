import { found } from '@outturn/domain/refusal';
import sql, { empty, join, raw } from 'sql-template-tag';
import { unprepared } from './database.js';
import { toPage } from './paging.js';
import { insert } from './statements.js';

const MOST_SEARCH_WORDS = 6;
const NEWEST_TO_SEARCH = 3000;

const wordsOf = (q) => q.split(/\s+/).slice(0, MOST_SEARCH_WORDS);
const patternOf = (word) => sql`('%' || searchable(${word.replace(/[\\%_]/g, '\\$&')}) || '%')`;

/**
 * How one kind of record is read. Nothing here filters by company: the row policies do.
 *
 * `filters` turns each query parameter into a condition, `search` makes one from a word's LIKE pattern, and
 * `present` adds what is derived. With `pagesAsJson` a page's rows come as JSON, which is read much faster than
 * many columns, but holds only 15 digits exactly and leaves instants for `present` to put in UTC form.
 */
export function collection({
  table,
  alias,
  select,
  joins = empty,
  order,
  filters = {},
  search,
  present = (row) => row,
  pagesAsJson,
}) {
  const source = raw(`${table} ${alias}`);
  const idColumn = raw(`${alias}.id`);

  function conditionsOf(call, { q, ...query }) {
    const chosen = Object.keys(filters).filter((name) => query[name] !== undefined);
    return [
      ...chosen.map((name) => filters[name](query[name], call)),
      ...(q && search ? wordsOf(q).map((word) => search(patternOf(word), word)) : []),
    ];
  }
  const where = (conditions) => (conditions.length > 0 ? sql`where ${join(conditions, ' and ')}` : empty);

  async function all(call, condition) {
    const rows = await call.db.rows(sql`select ${select} from ${source} ${joins} where ${condition}`);
    return rows.map((row) => present(row, call));
  }

  const find = async (call, id) => (id ? (await all(call, sql`${idColumn} = ${id}`))[0] : undefined);
  const get = async (call, id = call.params.id) => found(await find(call, id));

  const lock = (call, id) => call.db.later(sql`select from ${raw(table)} where id = ${id} for no key update`);

  /** Reads after the lock is granted, so that joined and derived figures are as fresh as the row. */
  function findLocked(call, id) {
    if (id) lock(call, id);
    return find(call, id);
  }

  async function page(call, { query = call.query, within } = {}) {
    const chosen = conditionsOf(call, query);
    const range = [...(within ? [within] : []), ...(query.cursor ? [order.after(query.cursor)] : [])];

    async function read(from, by) {
      const selection = sql`
        select ${select}, ${order.sortKey} from ${from} ${joins} ${where([...chosen, ...range])}
        order by ${by} limit ${raw(String(query.limit + 1))}`;
      const statement = pagesAsJson
        ? sql`select row_to_json(selected) as json from (${selection}) selected`
        : selection;
      const rows = await call.db.rows(chosen.length > 0 || within ? unprepared(statement) : statement);
      return pagesAsJson ? rows.map(({ json }) => json) : rows;
    }

    // Row policies hide from the planner how common a word is. A common one fills the page from the newest
    // rows, and a rare one is found soonest through the search index.
    async function searched() {
      const newest = sql`select * from ${source} ${where(range)} order by ${order.by} limit ${NEWEST_TO_SEARCH}`;
      const rows = await read(sql`(${newest}) ${raw(alias)}`, order.by);
      return rows.length > query.limit ? rows : read(source, order.withoutIndex);
    }

    const rows = await (query.q && order.withoutIndex ? searched() : read(source, order.by));
    const { items, nextCursor } = toPage(rows, query.limit);
    return { items: items.map((row) => present(row, call)), nextCursor };
  }

  return {
    all,
    find,
    get,
    lock,
    findLocked,
    page,
    getLocked: async (call, id = call.params.id) => found(await findLocked(call, id)),

    /** The page of records that belong to the `parent` in the path, which must itself be readable. */
    async pageOf(call, parent, column) {
      const [, children] = await Promise.all([
        parent.get(call),
        page(call, { within: sql`${raw(column)} = ${call.params.id}` }),
      ]);
      return children;
    },

    /** How many records the list shows for the same filters. */
    async count(call, query) {
      const { count } = await call.db.row(
        unprepared(sql`select count(*) from ${source} ${joins} ${where(conditionsOf(call, query))}`),
      );
      return count;
    },

    add: async (call, record) => (await call.db.row(sql`${insert(table, record)} returning id`)).id,

    async remove(call, refusalIfReferred = 'inUse') {
      const removal = sql`delete from ${raw(table)} where id = ${call.params.id} returning id`;
      found(await call.db.row(Object.assign(removal, { refusalIfReferred })));
    },
  };
}
