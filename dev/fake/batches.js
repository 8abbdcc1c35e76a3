import { batchCompleted } from '@outturn/domain/alerts/rules/batchCompleted';
import {
  BATCH_HISTORY_FIELDS,
  checkBatchRemovable,
  planBatch,
  planBatchEdit,
  withBatchFigures,
} from '@outturn/domain/batches/rules';
import { changesIn } from '@outturn/domain/edits';
import { linked } from '@outturn/domain/refusal';
import { raise } from './alerts.js';
import { cargoes, withCargoReference } from './cargoes.js';
import { historyOf, keepHistory } from './history.js';
import { withCompanyName } from './people.js';
import { nulls, table } from './table.js';

export const batches = table('batch', {
  defaults: { ...nulls('startedAt completedAt'), version: 1 },
  search: ['reference', 'cargoReference', 'grade', 'companyName'],
  present: (batch, call) =>
    withBatchFigures({
      ...withCargoReference(withCompanyName(batch, call), call),
      grade: cargoes.stored(call, batch.cargoId).grade,
    }),
});

function afterSaving(call, after, before) {
  keepHistory(call, BATCH_HISTORY_FIELDS, { before, after });
  raise(call, batchCompleted(before ?? {}, after));
  return after;
}

export default {
  'GET /batches': batches.page,
  'POST /batches'(call) {
    const cargo = linked(cargoes.stored(call, call.body.cargoId), 'cargoId');
    const batch = batches.add(call, {
      ...planBatch(call.body, cargo, call.now),
      reference: `RB-${101 + batches.rows(call).length}`,
    });
    cargo.batchId = batch.id;
    return afterSaving(call, batch);
  },
  'GET /batches/:id': batches.get,
  'PATCH /batches/:id'(call) {
    const before = batches.get(call);
    const changes = planBatchEdit(before, changesIn(before, call.body), {
      reason: call.body.reason,
      now: call.now,
    });
    return afterSaving(call, batches.update(call, changes), before);
  },
  'DELETE /batches/:id'(call) {
    const batch = batches.get(call);
    checkBatchRemovable(batch);
    const cargo = cargoes.stored(call, batch.cargoId);
    cargo.batchId =
      batches.all(call, ({ id, cargoId }) => cargoId === cargo.id && id !== batch.id)[0]?.id ?? null;
    keepHistory(call, [], { action: 'batchRemoved', after: cargo, subject: batch.reference });
    batches.remove(call);
  },
  'GET /batches/:id/history': historyOf(batches),
};
