import { checkContract } from '@outturn/domain/contracts/rules';
import { changesIn } from '@outturn/domain/edits';
import { sum } from '@outturn/domain/numbers/exact';
import { withCompanyName } from './people.js';
import { table } from './table.js';

export const contracts = table('contract', {
  defaults: { terms: null, status: 'active', version: 1 },
  unique: 'reference',
  search: ['reference', 'companyName'],
  present(contract, call) {
    const own = (call.state.tables.cargo ?? []).filter(({ contractId }) => contractId === contract.id);
    const liftedQty = sum(own.map(({ stage, loadedQty }) => (stage !== 'cancelled' && loadedQty) || 0));
    return { ...withCompanyName(contract, call), cargoCount: own.length, liftedQty };
  },
});

export default {
  'GET /contracts': contracts.page,
  'POST /contracts'(call) {
    checkContract(call.body);
    return contracts.add(call);
  },
  'GET /contracts/:id': contracts.get,
  'PATCH /contracts/:id'(call) {
    const contract = contracts.get(call);
    const changes = changesIn(contract, call.body);
    checkContract(changes, contract);
    return contracts.update(call, changes);
  },
  'DELETE /contracts/:id': contracts.remove,
};
