import { isEmpty } from '../edits.js';
import { problem, refuseIfAny } from '../refusal.js';
import { futureInstant } from '../time.js';
import { dischargeProblem } from './quantities.js';
import { isOpen, stageBlockers } from './stages.js';

const QUANTITIES = ['nominatedQty', 'loadedQty', 'dischargedQty', 'receivedQty'];

export const CARGO_HISTORY_FIELDS = [
  'stage',
  'product',
  'grade',
  'unit',
  ...QUANTITIES,
  'vesselName',
  'contractReference',
  'loadPortName',
  'dischargePortName',
  'laycanStart',
  'laycanEnd',
  'deliveredAt',
];

const laycanProblem = (cargo) =>
  cargo.laycanEnd < cargo.laycanStart && problem('endsBeforeStart', 'laycanEnd');

function contractProblem(cargo, contract, isNewLink) {
  if (!cargo.contractId) return null;
  if (contract?.companyId !== cargo.companyId)
    return problem(contract ? 'otherCompany' : 'unknownRecord', 'contractId');
  const { reference, product, unit } = contract;
  if (isNewLink && contract.status === 'closed')
    return problem('contractClosed', 'contractId', { reference });
  if (product === cargo.product && unit === cargo.unit) return null;
  return problem('contractMismatch', 'contractId', {
    reference,
    product: { term: `product.${product}` },
    unit,
  });
}

export function checkNomination(cargo, contract) {
  refuseIfAny([laycanProblem(cargo), contractProblem(cargo, contract, true)]);
}

function closedCargoProblem(cargo, changes, reason) {
  if (isOpen(cargo) || isEmpty(changes)) return null;
  const frozen = Object.keys(changes).find((field) => !QUANTITIES.includes(field));
  if (frozen) return problem('cargoClosed', frozen);
  const cleared = QUANTITIES.find((field) => changes[field] === null);
  if (cleared && cargo.stage === 'delivered') return problem('required', cleared);
  return !reason && problem('reasonRequired', 'reason');
}

export const checkOpen = (cargo) => refuseIfAny([!isOpen(cargo) && problem('cargoClosed')]);

/** A closed cargo's papers stand as they were. One that was filed afterwards may be the wrong one, and can be taken back. */
export const mayWithdraw = (cargo, { required, filedLate }) => isOpen(cargo) || (filedLate && !required);

export const checkWithdrawable = (cargo, document) =>
  refuseIfAny([!mayWithdraw(cargo, document) && problem('cargoClosed')]);

export const checkAboard = (cargo, vesselId, field) =>
  refuseIfAny([cargo?.vesselId !== vesselId && problem('cargoNotAboard', field)]);

const replacesVessel = (cargo, changes) => Boolean(cargo.vesselId && changes.vesselId);

/**
 * Checks changes to a cargo, which comes with its `documents`, and returns all that is to be stored.
 * `contract` is the one it will have; `hasLinks` says whether a movement, batch or invoice refers to it.
 */
export function planCargoEdit(cargo, changes, { reason, contract, hasLinks, now }) {
  refuseIfAny([closedCargoProblem(cargo, changes, reason)]);

  const { stage: target, ...figures } = changes;
  const edited = { ...cargo, ...figures };
  const redefined = ['product', 'unit'].find((field) => field in changes);
  refuseIfAny([
    'companyId' in changes && problem('companyFixed', 'companyId'),
    redefined && (cargo.stage !== 'nominated' || hasLinks) && problem('productFixed', redefined),
    changes.vesselId === null && problem('vesselCleared', 'vesselId'),
    (replacesVessel(cargo, changes) || target === 'cancelled') &&
      !reason &&
      problem('reasonRequired', 'reason'),
    changes.deliveredAt && target !== 'delivered' && problem('onlyOnDelivery', 'deliveredAt'),
    futureInstant('deliveredAt', changes.deliveredAt, now),
    laycanProblem(edited),
    contractProblem(edited, contract, 'contractId' in changes),
    dischargeProblem(edited),
    ...(target ? stageBlockers(edited, target) : []),
  ]);

  if (!target) return changes;
  const reachedAt = changes.deliveredAt ?? now;
  return {
    ...changes,
    stageDates: { ...cargo.stageDates, [target]: reachedAt },
    ...(target === 'delivered' && { deliveredAt: reachedAt }),
    ...(target === 'cancelled' && { cancelReason: reason }),
  };
}
