import { minus } from '@outturn/domain/numbers/exact';
import { signedQty, stands } from '@outturn/domain/tanks/movements';
import { chartDates, closingLevels, monthSummary } from '@outturn/domain/tanks/periods';
import sql from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { unprepared } from '../db/database.js';
import { descending, wholeList } from '../db/paging.js';
import { columns } from '../db/statements.js';
import { monthAfter, startOfDay } from '../zones.js';
import { IN_AND_OUT, tanks, visibleStock } from './queries.js';

export const movements = collection({
  table: 'movements',
  alias: 'm',
  select: sql`
    ${columns('m', 'id tankId companyId cargoId kind direction qty at correctsId reason actorName')},
    (select name from companies where id = m.company_id) as "companyName",
    (select reference from cargoes where id = m.cargo_id) as "cargoReference",
    (select count(*) > 0 from movements where corrects_id = m.id) as corrected`,
  order: descending({ 'm.at': 'instant', 'm.slot': 'int', 'm.seq': 'int' }),
});

/** Movements, newest first, each with the balance after it. Balances are worked back from the present stock. */
export async function ledgerPage(call) {
  const page = await movements.pageOf(call, tanks, 'm.tank_id');
  if (page.items.length === 0) return page;

  let { balance } = await call.db.row(sql`
    select ${visibleStock(call.params.id)} - (
      select coalesce(sum(net), 0) from movements where tank_id = top.tank_id and (at, slot, seq) > (top.at, top.slot, top.seq)
    ) as balance
    from movements top where id = ${page.items[0].id}`);
  for (const movement of page.items) {
    movement.balanceAfter = stands(movement) ? balance : null;
    balance = minus(balance, signedQty(movement));
  }
  return page;
}

export async function summariseMonth(call) {
  const { db, params, query, settings } = call;
  const month = query.month ?? call.today().slice(0, 7);
  const [start, end] = [month, monthAfter(month)].map((each) => startOfDay(`${each}-01`, settings.TIME_ZONE));
  const [{ stock }, flows, since] = await Promise.all([
    tanks.get(call),
    db.row(
      sql`select ${IN_AND_OUT} from movements where tank_id = ${params.id} and at >= ${start} and at < ${end}`,
    ),
    db.row(
      sql`select coalesce(sum(net), 0) as "netSince" from movements where tank_id = ${params.id} and at >= ${end}`,
    ),
  ]);
  return monthSummary(month, { stock, ...flows, ...since });
}

export async function dailyLevels(call) {
  const dates = chartDates(call.today());
  const starts = dates.map((date) => startOfDay(date, call.settings.TIME_ZONE));
  const [{ stock }, days] = await Promise.all([
    tanks.get(call),
    call.db.rows(
      unprepared(sql`
      select width_bucket(at, ${starts}::timestamptz[]) - 1 as day, sum(net) as net
      from movements where tank_id = ${call.params.id} and at >= ${starts[0]} group by 1`),
    ),
  ]);
  const netByDate = new Map(days.map(({ day, net }) => [dates[day], net]));
  return wholeList(closingLevels(dates, stock, (date) => netByDate.get(date) ?? 0));
}
