import { randomUUID } from 'node:crypto';
import { tankNearlyFull } from '@outturn/domain/alerts/rules/tankNearlyFull';
import { staffAnd } from '@outturn/domain/api/live';
import { sum } from '@outturn/domain/numbers/exact';
import { found } from '@outturn/domain/refusal';
import { bookingTime, planCorrection, planMovement, signedQty } from '@outturn/domain/tanks/movements';
import sql from 'sql-template-tag';
import { raise } from '../alerts/raise.js';
import { cargoes } from '../cargoes/queries.js';
import { columns, insert } from '../db/statements.js';
import { lockTankAt } from './extremes.js';
import { movements } from './ledger.js';

/** Writes entries to the ledger of a tank whose lock the caller holds, and gives the last one's id. */
function post(call, tank, entries) {
  const { product, unit } = tank;
  const rows = entries.map((entry) => ({
    id: randomUUID(),
    ...entry,
    product,
    unit,
    actorName: call.user.name,
  }));
  const { id, companyId, cargoId } = rows.at(-1);

  call.db.later(insert('movements', ...rows));
  call.announce('tank', tank.id, staffAnd(companyId));
  raise(call, tankNearlyFull(tank, { ...tank, balance: sum([tank.balance, ...entries.map(signedQty)]) }));
  if (cargoId) {
    call.db.later(sql`
      update cargoes set tank_id = (
        select tank_id from movements m
        where cargo_id = ${cargoId} and direction = 'in' and kind <> 'reversal'
          and not exists (select from movements where corrects_id = m.id)
        order by at desc, slot desc limit 1
      ) where id = ${cargoId}`);
    call.announce('cargo', cargoId, staffAnd(companyId));
  }
  return id;
}

export async function recordMovement(call, tankId = call.params.id, input = call.body) {
  const [{ tank, extremesOf }, cargo] = await Promise.all([
    lockTankAt(call, tankId, bookingTime(input, call.now)),
    cargoes.findLocked(call, input.cargoId),
  ]);
  const entry = planMovement(tank, input, { cargo, extremesOf, now: call.now });
  const id = post(call, tank, [entry]);

  // Answering from what was already read lets the entry and the commit travel together.
  const { ownerName: companyName } = extremesOf(entry.companyId);
  if (!companyName) return movements.get(call, id);
  return {
    id,
    ...entry,
    companyName,
    cargoReference: cargo?.reference ?? null,
    actorName: call.user.name,
    corrected: false,
  };
}

export async function correctMovement(call) {
  const { tankId, cargoId, at, slot } = found(
    await call.db.row(
      sql`select ${columns('m', 'tankId cargoId at slot')} from movements m where id = ${call.params.id}`,
    ),
  );
  const [{ tank, extremesOf }, , original] = await Promise.all([
    lockTankAt(call, tankId, at, slot),
    cargoes.findLocked(call, cargoId),
    movements.get(call),
  ]);
  const entries = planCorrection(tank, original, call.body, extremesOf(original.companyId));
  return movements.get(
    call,
    post(
      call,
      tank,
      entries.map((entry) => ({ ...entry, slot })),
    ),
  );
}
