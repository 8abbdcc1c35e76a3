import { tankNearlyFull } from '@outturn/domain/alerts/rules/tankNearlyFull';
import { staffAnd } from '@outturn/domain/api/live';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import { checkTankEdit, planTank } from '@outturn/domain/tanks/rules';
import sql from 'sql-template-tag';
import { raise } from '../alerts/raise.js';
import { assign, insert, update } from '../db/statements.js';
import { recordMovement } from './movements.js';
import { getTank, tanks } from './queries.js';

/** A terminal is only a name, so one that differs in letter case alone takes the other tanks' spelling. */
async function knownTerminal({ db }, typed, exceptTankId = null) {
  const known = await db.row(sql`
    select terminal_name from tanks where lower(terminal_name) = lower(${typed}) and id is distinct from ${exceptTankId} limit 1`);
  return known?.terminal_name ?? typed;
}

export async function addTank(call) {
  const { tank, opening } = planTank(call.body, call.now);
  const { capacity, ...identity } = tank;
  const id = await tanks.add(call, {
    ...identity,
    terminalName: await knownTerminal(call, tank.terminalName),
  });
  call.db.later(insert('tank_levels', { id, capacity }));
  call.announce('tank', id, staffAnd(tank.companyId));
  if (opening) await recordMovement(call, id, opening);
  return getTank(call, id);
}

export async function editTank(call) {
  const { db, params } = call;
  tanks.lock(call, params.id);
  const before = await getTank(call);
  const changes = changesIn(before, call.body);
  if (isEmpty(changes)) return before;
  checkTankEdit(before, changes);

  const { capacity, ...identity } = changes;
  if (identity.terminalName)
    identity.terminalName = await knownTerminal(call, identity.terminalName, params.id);
  if (!isEmpty(identity)) db.later(assign('tanks', params.id, identity));
  db.later(update('tank_levels', params.id, { capacity }));

  const [after, { sharers }] = await Promise.all([
    getTank(call),
    db.row(sql`select array (select company_id from tank_stocks where tank_id = ${params.id}) as sharers`),
  ]);
  call.announce(
    'tank',
    params.id,
    staffAnd(before.companyId, after.companyId, ...(isEmpty(identity) ? [] : sharers)),
  );
  raise(call, tankNearlyFull(before, after));
  return after;
}

export async function removeTank(call) {
  const tank = await tanks.get(call);
  call.announce('tank', tank.id, staffAnd(tank.companyId));
  await tanks.remove(call);
}
