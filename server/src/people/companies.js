import { only, staffAnd } from '@outturn/domain/api/live';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import sql from 'sql-template-tag';
import { update } from '../db/statements.js';
import { endSignIns } from '../sessions/tokens.js';
import { companies, users } from './queries.js';

export async function addCompany(call) {
  const id = await companies.add(call, call.body);
  call.announce('company', id, staffAnd());
  return companies.get(call, id);
}

export async function editCompany(call) {
  const company = await companies.getLocked(call);
  const changes = changesIn(company, call.body);
  if (isEmpty(changes)) return company;

  call.db.later(update('companies', company.id, changes));
  call.announce('company', company.id, staffAnd(company.id));
  for (const user of await users.all(call, sql`u.company_id = ${company.id}`)) {
    if (changes.active === false) endSignIns(call, user);
    else call.announce('me', user.id, only(user));
  }
  return companies.get(call);
}

export function removeCompany(call) {
  call.announce('company', call.params.id, staffAnd());
  return companies.remove(call, 'inUseDeactivate');
}
