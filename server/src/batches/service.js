import { batchCompleted } from '@outturn/domain/alerts/rules/batchCompleted';
import { staffAnd } from '@outturn/domain/api/live';
import { BATCH_HISTORY_FIELDS, planBatch, planBatchEdit } from '@outturn/domain/batches/rules';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import { linked } from '@outturn/domain/refusal';
import { raise } from '../alerts/raise.js';
import { cargoes } from '../cargoes/queries.js';
import { assign, update } from '../db/statements.js';
import { historian } from '../history/history.js';
import { batches } from './queries.js';

const keepHistory = historian('batch', BATCH_HISTORY_FIELDS);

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
