import { batchCompleted } from '@outturn/domain/alerts/rules/batchCompleted';
import { staffAnd } from '@outturn/domain/api/live';
import {
  BATCH_HISTORY_FIELDS,
  checkBatchRemovable,
  planBatch,
  planBatchEdit,
} from '@outturn/domain/batches/rules';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import { linked } from '@outturn/domain/refusal';
import sql from 'sql-template-tag';
import { raise } from '../alerts/raise.js';
import { cargoes } from '../cargoes/queries.js';
import { assign, update } from '../db/statements.js';
import { historian } from '../history/history.js';
import { batches } from './queries.js';

const keepHistory = historian('batch', BATCH_HISTORY_FIELDS);
const keepCargoHistory = historian('cargo', []);

async function afterSaving(call, id, before) {
  const after = await batches.get(call, id);
  keepHistory(call, { before, after });
  raise(call, batchCompleted(before ?? {}, after));
  call.announce('batch', id, staffAnd(after.companyId));
  return after;
}

export async function addBatch(call) {
  const cargo = linked(await cargoes.findLocked(call, call.body.cargoId), 'cargoId');
  const id = await batches.add(call, { ...planBatch(call.body, cargo, call.now), product: cargo.product });
  call.db.later(assign('cargoes', cargo.id, { batchId: id }));
  return afterSaving(call, id);
}

export async function editBatch(call) {
  const before = await batches.getLocked(call);
  const changes = changesIn(before, call.body);
  if (isEmpty(changes)) return before;
  call.db.later(
    update('batches', before.id, planBatchEdit(before, changes, { reason: call.body.reason, now: call.now })),
  );
  return afterSaving(call, before.id, before);
}

/** The cargo falls back on its newest other batch, and its history says that this one was there. */
export async function removeBatch(call) {
  const cargo = await cargoes.getLocked(call, (await batches.get(call)).cargoId);
  const batch = await batches.getLocked(call);
  checkBatchRemovable(batch);

  call.db.later(sql`
    update cargoes c set batch_id = (select id from batches where cargo_id = c.id and id <> ${batch.id} order by seq desc limit 1)
    where id = ${cargo.id}`);
  keepCargoHistory(call, { action: 'batchRemoved', after: cargo, subject: batch.reference });
  call.announce('batch', batch.id, staffAnd(batch.companyId));
  await batches.remove(call);
}
