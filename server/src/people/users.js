import { ADMINS, only } from '@outturn/domain/api/live';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import { planUser, USER_HISTORY_FIELDS, withoutStaffCompany } from '@outturn/domain/people/rules';
import { refusal } from '@outturn/domain/refusal';
import sql from 'sql-template-tag';
import { update } from '../db/statements.js';
import { historian } from '../history/history.js';
import { enqueue } from '../jobs/enqueue.js';
import { endSignIns } from '../sessions/tokens.js';
import { users } from './queries.js';

const keepHistory = historian('user', USER_HISTORY_FIELDS);

/** Runs one change to a user at a time, so that two admins cannot each rely on the other remaining. */
async function keepingAnAdmin(call, change) {
  call.db.later(sql`select pg_advisory_xact_lock(hashtext('admins'))`);
  const result = await change();
  if (!(await call.db.row(sql`select id from users where role = 'admin' and active limit 1`)))
    throw refusal(422, 'lastAdmin');
  call.announce('user', call.params.id, ADMINS);
  call.announce('me', call.params.id, only(call.params));
  return result;
}

export async function addUser(call) {
  const user = await users.get(call, await users.add(call, planUser(call.body)));
  keepHistory(call, { after: user, companyId: null });
  enqueue(call, 'mailWelcome', { userId: user.id, inviter: call.user.name, locale: call.wording.locale });
  call.announce('user', user.id, ADMINS);
  return user;
}

export const editUser = (call) =>
  keepingAnAdmin(call, async () => {
    const before = await users.getLocked(call);
    const changes = changesIn(before, withoutStaffCompany(call.body, before));
    if (isEmpty(changes)) return before;

    // "Mark all read" covered the alerts that the user could see then, not those of a new role or company.
    const readMark = (changes.role || changes.companyId) && { alertsReadThrough: 0 };
    call.db.later(update('users', before.id, { ...changes, ...readMark }));
    if (changes.active === false || changes.email) endSignIns(call, before);
    const after = await users.get(call);
    keepHistory(call, { before, after, companyId: null });
    return after;
  });

export const removeUser = (call) => keepingAnAdmin(call, () => users.remove(call, 'inUseDeactivate'));
