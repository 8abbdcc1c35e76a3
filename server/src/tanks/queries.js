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
    companyId: equals('t.company_id'),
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
