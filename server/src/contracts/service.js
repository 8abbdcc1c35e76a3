import { staffAnd } from '@outturn/domain/api/live';
import { checkContract } from '@outturn/domain/contracts/rules';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import { update } from '../db/statements.js';
import { contracts } from './queries.js';

export async function addContract(call) {
  checkContract(call.body);
  const id = await contracts.add(call, call.body);
  call.announce('contract', id, staffAnd(call.body.companyId));
  return contracts.get(call, id);
}

export async function editContract(call) {
  const contract = await contracts.getLocked(call);
  const changes = changesIn(contract, call.body);
  if (isEmpty(changes)) return contract;

  checkContract(changes, contract);
  call.db.later(update('contracts', contract.id, changes));
  call.announce('contract', contract.id, staffAnd(contract.companyId, changes.companyId));
  return contracts.get(call);
}

export async function removeContract(call) {
  const contract = await contracts.get(call);
  call.announce('contract', contract.id, staffAnd(contract.companyId));
  await contracts.remove(call);
}
