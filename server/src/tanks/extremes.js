import { greatest, least, minus } from '@outturn/domain/numbers/exact';
import { found } from '@outturn/domain/refusal';
import sql from 'sql-template-tag';
import { columns } from '../db/statements.js';
import { tanks } from './queries.js';

const TANK = sql`${columns('t', 'id terminalName name companyId product unit retired')}, ${columns('l', 'capacity balance')}`;

/** How far each owner's stock has risen from its lowest since a place in the ledger, and the level fallen from its highest. */
const swingsSince = ({ db }, tankId, at, slot) =>
  db.rows(sql`
    select company_id as "ownerId", max(owner_net) as rise, min(tank_net) as fall from (
      select company_id, sum(net) over (order by at desc, slot desc) as tank_net,
        sum(net) over (partition by company_id order by at desc, slot desc) as owner_net
      from movements where tank_id = ${tankId} and (at, slot) > (${at}, ${slot})
    ) later group by 1`);

/**
 * Locks a tank for an entry at a place in its ledger. `extremesOf(companyId)` gives that owner's stock, and
 * their lowest stock and the tank's highest level from there until now.
 */
export async function lockTankAt(call, tankId, at, slot = Number.MAX_SAFE_INTEGER) {
  tanks.lock(call, tankId);
  const owners = await call.db.rows(sql`
    select ${TANK}, s.company_id as "ownerId", s.stock, (select name from companies where id = s.company_id) as "ownerName",
      (select max(at) from movements where tank_id = t.id) >= ${at} as "isBackdated"
    from tanks t join tank_levels l using (id) left join tank_stocks s on s.tank_id = t.id where t.id = ${tankId}`);
  const tank = found(owners[0]);
  const swings = tank.isBackdated ? await swingsSince(call, tankId, at, slot) : [];
  const highestLevel = minus(tank.balance, swings.map(({ fall }) => fall).reduce(least, 0));

  function extremesOf(companyId) {
    const isTheirs = ({ ownerId }) => ownerId === companyId;
    const { stock, ownerName, rise = 0 } = { ...owners.find(isTheirs), ...swings.find(isTheirs) };
    return { ownerName, highestLevel, stock: stock ?? 0, lowestStock: minus(stock ?? 0, greatest(rise, 0)) };
  }
  return { tank, extremesOf };
}
