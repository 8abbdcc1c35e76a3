import { heldQty } from '@outturn/domain/tanks/lots';
import sql from 'sql-template-tag';
import { cargoes } from '../cargoes/queries.js';
import { wholeList } from '../db/paging.js';
import { columns } from '../db/statements.js';
import { IN_AND_OUT } from './queries.js';

const FIRST_STRETCH = 200;

const OWN_NET = sql`select coalesce(sum(net), 0) from movements where tank_id = t.id and company_id = s.company_id`;

/** The owner's stock when the cargo arrived, added up from the nearer end of the ledger. */
const OPENING = sql`
  case when (select "firstAt" - min(at) < max(at) - "firstAt" from movements where tank_id = t.id)
    then (${OWN_NET} and at < "firstAt") else s.stock - (${OWN_NET} and at >= "firstAt") end`;

/** Replays the owner's ledger from the cargo's arrival, and only as far as it takes to see the last of it leave. */
async function withHeldQty(db, cargoId, { companyId, firstAt, lastAt, opening, ...holding }) {
  for (let stretch = FIRST_STRETCH; ; stretch *= 4) {
    // A correction shares its original's slot, so together they count as the right quantity.
    const entries = await db.rows(sql`
      select min(cargo_id::text) as "cargoId", sum(net) as net, at > ${lastAt} as "isLater" from movements
      where tank_id = ${holding.tankId} and company_id = ${companyId} and at >= ${firstAt}
      group by at, slot order by at, slot limit ${stretch}`);
    const held = heldQty(cargoId, entries, opening);
    if (entries.length < stretch || (!held && entries.at(-1).isLater)) return { ...holding, heldQty: held };
  }
}

/** The tanks that a cargo has been in. */
export async function listHoldings(call) {
  const { db, params } = call;
  const [, stays] = await Promise.all([
    cargoes.get(call),
    db.rows(sql`
      select stay.*, ${columns('t', 'name terminalName')}, ${OPENING} as opening
      from (
        select ${columns('m', 'tankId companyId')}, min(at) as "firstAt", max(at) as "lastAt", ${IN_AND_OUT}
        from movements m where cargo_id = ${params.id} group by 1, 2
      ) stay
      join tanks t on t.id = "tankId" join tank_stocks s on s.tank_id = t.id and s.company_id = "companyId"
      where "inQty" + "outQty" > 0 order by t.terminal_name, t.sort_name`),
  ]);
  return wholeList(await Promise.all(stays.map((stay) => withHeldQty(db, params.id, stay))));
}
