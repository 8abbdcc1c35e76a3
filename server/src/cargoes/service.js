import { stageChanged } from '@outturn/domain/alerts/rules/stageChanged';
import { vesselReplaced } from '@outturn/domain/alerts/rules/vesselReplaced';
import { staffAnd } from '@outturn/domain/api/live';
import { CARGO_HISTORY_FIELDS, checkNomination, planCargoEdit } from '@outturn/domain/cargoes/rules';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import sql from 'sql-template-tag';
import { raise } from '../alerts/raise.js';
import { remindOfCargoes, reportSilence } from '../alerts/timed.js';
import { contracts } from '../contracts/queries.js';
import { insert, update } from '../db/statements.js';
import { historian } from '../history/history.js';
import { cargoes, getCargo, getLockedCargo } from './queries.js';

const keepHistory = historian('cargo', CARGO_HISTORY_FIELDS);

async function afterSaving(call, id, before) {
  const after = await getCargo(call, id);
  keepHistory(call, { before, after });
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

export async function editCargo(call) {
  const { db, body, now } = call;
  const before = await getLockedCargo(call);
  const changes = changesIn(before, body);
  if (isEmpty(changes)) return before;

  const [contract, { hasLinks }] = await Promise.all([
    contracts.findLocked(call, changes.contractId ?? before.contractId),
    db.row(sql`select cargo_has_links(${before.id}) as "hasLinks"`),
  ]);
  db.later(
    update(
      'cargoes',
      before.id,
      planCargoEdit(before, changes, { reason: body.reason, contract, hasLinks, now }),
    ),
  );

  const after = await afterSaving(call, before.id, before);
  raise(call, [...stageChanged(before, after), ...vesselReplaced(before, after, body.reason)]);
  return after;
}
