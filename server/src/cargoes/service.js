import { stageChanged } from '@outturn/domain/alerts/rules/stageChanged';
import { vesselReplaced } from '@outturn/domain/alerts/rules/vesselReplaced';
import { staffAnd } from '@outturn/domain/api/live';
import {
  CARGO_HISTORY_FIELDS,
  checkAboard,
  checkNomination,
  planCargoEdit,
} from '@outturn/domain/cargoes/rules';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import sql from 'sql-template-tag';
import { raise } from '../alerts/raise.js';
import { remindOfCargoes, reportSilence } from '../alerts/timed.js';
import { contracts } from '../contracts/queries.js';
import { wholeList } from '../db/paging.js';
import { insert, update } from '../db/statements.js';
import { historian } from '../history/history.js';
import { withNamesakesApart } from '../history/namesakes.js';
import { cargoes, getCargo, getLockedCargo } from './queries.js';

const keepHistory = historian('cargo', CARGO_HISTORY_FIELDS);

async function afterSaving(call, id, before) {
  const after = await getCargo(call, id);
  keepHistory(call, await withNamesakesApart(call, before, after));
  call.announce('cargo', id, staffAnd(after.companyId));
  await remindOfCargoes(call, sql`c.id = ${id}`);
  if (after.vesselId && after.vesselId !== before?.vesselId)
    await reportSilence(call, sql`v.id = ${after.vesselId}`);
  return after;
}

export async function nominateCargo(call) {
  const { documents, ...nomination } = call.body;
  checkNomination(nomination, await contracts.findLocked(call, nomination.contractId));

  const id = await cargoes.add(call, { ...nomination, stageDates: { nominated: call.now } });
  for (const document of documents)
    call.db.later(insert('documents', { ...document, cargoId: id, companyId: nomination.companyId }));
  return afterSaving(call, id);
}

async function applyEdit(call, before, edit) {
  const { db, now } = call;
  const changes = changesIn(before, edit);
  if (isEmpty(changes)) return before;

  const [contract, { hasLinks }] = await Promise.all([
    contracts.findLocked(call, changes.contractId ?? before.contractId),
    db.row(sql`select cargo_has_links(${before.id}) as "hasLinks"`),
  ]);
  db.later(
    update(
      'cargoes',
      before.id,
      planCargoEdit(before, changes, { reason: edit.reason, contract, hasLinks, now }),
    ),
  );

  const after = await afterSaving(call, before.id, before);
  raise(call, [...stageChanged(before, after), ...vesselReplaced(before, after, edit.reason)]);
  return after;
}

export const editCargo = async (call) => applyEdit(call, await getLockedCargo(call), call.body);

/** Moves several of a vessel's cargoes to another: all of them, or none. They are always locked in the same order. */
export async function replaceVessel(call) {
  const { cargoIds, ...edit } = call.body;
  const moved = [];
  for (const id of new Set(cargoIds.toSorted())) {
    const cargo = await getLockedCargo(call, id);
    checkAboard(cargo, call.params.id, 'cargoIds');
    moved.push(await applyEdit(call, cargo, edit));
  }
  return wholeList(moved);
}
