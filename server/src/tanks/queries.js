import { heldQty } from '@outturn/domain/tanks/movements';
import { withSpace } from '@outturn/domain/tanks/rules';
import sql, { raw } from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { ascending } from '../db/paging.js';
import { columns, equals, isAnyOf, matchesWithCompany } from '../db/statements.js';

/** The stock in a tank that the caller may see: all of it for staff, their own for a customer. */
export const visibleStock = (tankId) =>
  sql`(select coalesce(sum(stock), 0) from tank_stocks where tank_id = ${tankId})`;

const WITH_LEVEL = sql`left join tank_levels l on l.id = t.id`;

export const tanks = collection({
  table: 'tanks',
  alias: 't',
  select: sql`
    ${columns('t', 'id terminalName name companyId product unit retired')}, ${columns('l', 'capacity balance version')},
    (select name from companies where id = t.company_id) as "companyName", ${visibleStock(raw('t.id'))} as stock`,
  joins: WITH_LEVEL,
  order: ascending({ 't.terminal_name': 'text', 't.sort_name': 'text', 't.id': 'id' }),
  search: matchesWithCompany('t'),
  filters: {
    product: isAnyOf('t.product'),
    unit: equals('t.unit'),
    retired: equals('t.retired'),
    dedicated: equals('(t.company_id is not null)'),
    usableBy: (companyId) => sql`coalesce(t.company_id = ${companyId}, true)`,
  },
  present: withSpace,
});

export async function getTank(call, id = call.params.id) {
  const [tank, stocks] = await Promise.all([
    tanks.get(call, id),
    call.db.rows(sql`
      select ${columns('s', 'companyId stock')}, (select name from companies where id = s.company_id) as "companyName"
      from tank_stocks s where tank_id = ${id} order by stock desc`),
  ]);
  return { ...tank, owners: stocks.filter(({ stock }) => stock), hasMovements: stocks.length > 0 };
}

async function totalsBy(call, group, fields) {
  const totals = await call.db.rows(sql`
    select ${columns('t', fields)}, count(*) as tanks, sum(l.capacity) as capacity, sum(l.balance) as balance,
      sum(coalesce(l.balance, ${visibleStock(raw('t.id'))})) as stock
    from tanks t ${WITH_LEVEL} where not t.retired group by ${raw(group)} order by ${raw(group)}`);
  return totals.map(withSpace);
}

export const terminalTotals = (call) => totalsBy(call, 't.terminal_name, t.unit', 'terminalName unit');
export const storageTotals = (call) => totalsBy(call, 't.unit', 'unit');

// A reversal counts against the side that it undoes, so a corrected typo inflates neither.
export const IN_AND_OUT = sql`
  coalesce(sum(net) filter (where (net > 0) <> (kind = 'reversal')), 0) as "inQty",
  coalesce(sum(-net) filter (where (net < 0) <> (kind = 'reversal')), 0) as "outQty"`;

export async function tanksHolding({ db }, cargoId) {
  const holdings = await db.rows(sql`
    select t.id as "tankId", ${columns('t', 'name terminalName')}, "inQty", "outQty", s.stock, (
      select coalesce(sum(net), 0) from (
        select sum(net) as net from movements
        where tank_id = m.tank_id and company_id = m.company_id and cargo_id is not null
        group by cargo_id having sum(net) > 0 and (min(at), min(slot)) > (m.at, m.slot)
      ) later
    ) as later
    from (
      select tank_id, company_id, min(at) as at, min(slot) as slot, ${IN_AND_OUT}
      from movements where cargo_id = ${cargoId} group by 1, 2
    ) m
    join tank_stocks s using (tank_id, company_id) join tanks t on t.id = m.tank_id
    where "inQty" + "outQty" > 0 order by t.terminal_name, t.sort_name`);
  return holdings.map(({ stock, later, ...holding }) => ({
    ...holding,
    heldQty: heldQty(holding, stock, later),
  }));
}
