import { problem, refuseIfAny } from '../refusal.js';

const SHARED_WITH_CARGOES = ['companyId', 'product', 'unit'];

/** Checks a new contract, or changes to one. */
export function checkContract(changes, contract = {}) {
  const { startDate, endDate, cargoCount } = { ...contract, ...changes };
  const redefined = SHARED_WITH_CARGOES.find((field) => field in changes);
  refuseIfAny([
    endDate < startDate && problem('endsBeforeStart', 'endDate'),
    cargoCount > 0 && redefined && problem('contractInUse', redefined),
  ]);
}
