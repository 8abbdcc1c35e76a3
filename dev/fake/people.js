import { isCustomer, isPending } from '@outturn/domain/access';
import { ADMINS, only, staffAnd } from '@outturn/domain/api/live';
import { changesIn } from '@outturn/domain/edits';
import {
  fullAlertPrefs,
  planUser,
  USER_HISTORY_FIELDS,
  withoutStaffCompany,
} from '@outturn/domain/people/rules';
import { refusal } from '@outturn/domain/refusal';
import { historyOf, keepHistory } from './history.js';
import { nulls, table, without } from './table.js';

export const companies = table('company', {
  defaults: { active: true, version: 1 },
  unique: 'name',
  visible: ({ id }, { user }) => !isCustomer(user) || id === user.companyId,
  audience: ({ id }) => staffAnd(id),
});

export const withCompanyName = (row, call) => ({
  ...row,
  companyName: companies.stored(call, row.companyId)?.name ?? null,
});

export const users = table('user', {
  defaults: {
    ...nulls('role companyId locale'),
    active: true,
    alertPrefs: {},
    passkeyOffered: false,
    version: 1,
  },
  unique: 'email',
  search: ['name', 'email', 'companyName'],
  present: (user, call) => ({
    ...withCompanyName(without(user, 'locale alertPrefs passkeyOffered'), call),
    pending: isPending(user),
  }),
  audience: () => ADMINS,
});

export const feedKeys = table('feedKey', {
  defaults: nulls('lastUsedAt'),
  unique: 'name',
  present: (key) => without(key, 'key'),
  audience: () => ADMINS,
});

export const isActive = (call, user) =>
  Boolean(user?.active) && companies.stored(call, user.companyId)?.active !== false;

export const profileOf = (call, user = call.user) => ({
  ...withCompanyName(without(user, 'active'), call),
  alertPrefs: fullAlertPrefs(user.alertPrefs),
  pushTokens: call.state.signIns.flatMap(({ userId, pushToken }) => (userId === user.id && pushToken) || []),
  operatorName: 'Outturn',
});

function checkAnAdminRemains(call, edited) {
  const others = users.rows(call).filter(({ id }) => id !== call.params.id);
  if (![...others, edited].some(({ role, active }) => role === 'admin' && active))
    throw refusal(422, 'lastAdmin');
}

export default {
  'GET /me': profileOf,
  'PATCH /me'(call) {
    const { user, body } = call;
    users.update(
      call,
      changesIn(user, { ...body, alertPrefs: { ...user.alertPrefs, ...body.alertPrefs } }),
      user.id,
    );
    return profileOf(call);
  },
  'PUT /me/push-token'(call) {
    call.signIn.pushToken = call.body.token;
    return profileOf(call);
  },

  'GET /companies': companies.page,
  'POST /companies': companies.add,
  'GET /companies/:id': companies.get,
  'PATCH /companies/:id': (call) => companies.update(call, changesIn(companies.get(call), call.body)),
  'DELETE /companies/:id': (call) => companies.remove(call, 'inUseDeactivate'),

  'GET /users': users.page,
  'POST /users'(call) {
    const after = users.add(call, planUser(call.body));
    keepHistory(call, USER_HISTORY_FIELDS, { after, companyId: null });
    return after;
  },
  'GET /users/:id': users.get,
  'PATCH /users/:id'(call) {
    const before = users.get(call);
    const changes = changesIn(before, withoutStaffCompany(call.body, before));
    checkAnAdminRemains(call, { ...before, ...changes });
    const after = users.update(call, changes);
    keepHistory(call, USER_HISTORY_FIELDS, { before, after, companyId: null });
    call.announce('me', after.id, only(after));
    return after;
  },
  'DELETE /users/:id'(call) {
    checkAnAdminRemains(call, {});
    users.remove(call, 'inUseDeactivate');
  },
  'GET /users/:id/history': historyOf(users),

  'GET /feed-keys': feedKeys.page,
  'POST /feed-keys'(call) {
    const key = `feed.${call.newId()}`;
    return { ...feedKeys.add(call, { ...call.body, key, createdAt: call.now }), key };
  },
  'DELETE /feed-keys/:id': feedKeys.remove,
};
