import { isCustomer } from '@outturn/domain/access';
import { staffAnd } from '@outturn/domain/api/live';
import { isEmpty } from '@outturn/domain/edits';
import { found, refusal } from '@outturn/domain/refusal';

export const wholeList = (items) => ({ items, nextCursor: null });

export const ownCompany = (row, { user }) => !isCustomer(user) || row.companyId === user.companyId;

export const nulls = (fields) => Object.fromEntries(fields.split(' ').map((field) => [field, null]));

export const without = (row, fields) =>
  Object.fromEntries(Object.entries(row).filter(([field]) => !fields.split(' ').includes(field)));

export function pageOf(records, { limit, cursor = 0 }) {
  const end = Number(cursor) + limit;
  return { items: records.slice(Number(cursor), end), nextCursor: end < records.length ? String(end) : null };
}

/**
 * One kind of record in memory, newest first. `visible` stands for its row policy, `present` for its query,
 * and a filter without a function of its own compares the field of its name.
 */
export function table(
  kind,
  {
    defaults,
    unique,
    visible = ownCompany,
    present = (row) => ({ ...row }),
    filters = {},
    search = ['name'],
    audience = (row) => staffAnd(row.companyId),
  },
) {
  const rows = (call) => (call.state.tables[kind] ??= []);
  const stored = (call, id) => rows(call).find((row) => row.id === id);
  const all = (call, matches = () => true) =>
    rows(call)
      .filter((row) => visible(row, call) && matches(row))
      .map((row) => present(row, call));
  const find = (call, id) => all(call, (row) => row.id === id)[0];
  const get = (call, id = call.params.id) => found(find(call, id));

  function select(call, { q = '', limit: _limit, cursor: _cursor, ...query }) {
    const passes =
      (record) =>
      ([name, value]) =>
        filters[name]?.(record, value, call) ?? [value].flat().includes(record[name]);
    const holds = (record) => (word) => search.some((field) => record[field]?.toLowerCase().includes(word));
    return all(call).filter(
      (record) =>
        Object.entries(query).every(passes(record)) &&
        (!q || q.toLowerCase().split(/\s+/).every(holds(record))),
    );
  }

  function save(call, row, fields) {
    const key = (record) => record[unique]?.toLowerCase();
    if (key(fields) && rows(call).some((other) => other !== row && key(other) === key(fields)))
      throw refusal(422, 'taken', unique);
    if (audience && row.companyId && fields.companyId) call.announce(kind, row.id, audience(row, call));
    Object.assign(row, Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)));
    if (audience) call.announce(kind, row.id, audience(row, call));
    return row;
  }

  return {
    rows,
    stored,
    all,
    find,
    get,
    select,
    page: (call) => pageOf(select(call, call.query), call.query),
    pageOf: (parent, field) => (call) =>
      parent.get(call) &&
      pageOf(
        all(call, (row) => row[field] === call.params.id),
        call.query,
      ),

    add(call, fields = call.body) {
      rows(call).unshift(save(call, { id: call.newId(), ...defaults }, fields));
      return present(rows(call)[0], call);
    },

    update(call, changes, id = call.params.id) {
      const row = stored(call, id);
      return present(
        isEmpty(changes) ? row : save(call, row, { ...changes, version: row.version && row.version + 1 }),
        call,
      );
    },

    remove(call, code = 'inUse') {
      const row = stored(call, get(call).id);
      const referrers = {
        user: 'users',
        cargo: 'cargoes',
        contract: 'contracts',
        tank: 'tanks',
        movement: 'movements',
        invoice: 'invoices',
        history: 'history',
      };
      const refersToIt = (other) => Object.values(without(other, 'id recordId')).includes(row.id);
      const referrer = Object.keys(referrers).find((name) => call.state.tables[name]?.some(refersToIt));
      if (referrer) throw refusal(422, code, null, { referrer: { term: `referrer.${referrers[referrer]}` } });
      rows(call).splice(rows(call).indexOf(save(call, row, {})), 1);
    },
  };
}
