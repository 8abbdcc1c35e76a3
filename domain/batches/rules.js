import { isEmpty } from '../edits.js';
import { exceeds, ratio, sum, times } from '../numbers/exact.js';
import { problem, refuseIfAny } from '../refusal.js';

export const ACTIVE_BATCH_STATUSES = ['processing', 'paused'];
export const BATCH_HISTORY_FIELDS = ['status', 'plannedIntake', 'crudeIntake', 'outputs'];

// Volume grows in refining; mass cannot.
const PLAUSIBLE_YIELD = { bbl: 1.1, mt: 1 };

const totalOutput = (batch) => sum(batch.outputs.map(({ qty }) => qty));

export function withBatchFigures(batch) {
  const outputQty = totalOutput(batch);
  return {
    ...batch,
    outputQty,
    progress: ratio(batch.crudeIntake, batch.plannedIntake),
    yield: ratio(outputQty, batch.crudeIntake),
  };
}

export const hasUnusualYield = (batch) =>
  exceeds(totalOutput(batch), times(batch.crudeIntake, PLAUSIBLE_YIELD[batch.unit]));

/** Checks changes to a batch and returns all that is to be stored. */
export function planBatchEdit(batch, changes, { reason, now }) {
  const { status } = changes;
  const isFinal = batch.status === 'completed';
  refuseIfAny([
    isFinal && status && problem('batchCompleted', 'status'),
    !isFinal && status === 'scheduled' && problem('batchStarted', 'status'),
    isFinal && !status && !isEmpty(changes) && !reason && problem('reasonRequired', 'reason'),
  ]);
  return {
    ...changes,
    ...(status && batch.status === 'scheduled' && { startedAt: now }),
    ...(status === 'completed' && { completedAt: now }),
  };
}

export const checkBatchRemovable = (batch) =>
  refuseIfAny([batch.status !== 'scheduled' && problem('batchKept')]);

export function planBatch({ status = 'scheduled', ...input }, cargo, now) {
  refuseIfAny([input.companyId && input.companyId !== cargo.companyId && problem('otherCompany', 'cargoId')]);
  const batch = {
    crudeIntake: 0,
    outputs: [],
    ...input,
    status: 'scheduled',
    companyId: cargo.companyId,
    unit: cargo.unit,
  };
  return status === 'scheduled' ? batch : { ...batch, ...planBatchEdit(batch, { status }, { now }) };
}
