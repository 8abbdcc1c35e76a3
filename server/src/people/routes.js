import { historyOf } from '../history/history.js';
import { addCompany, editCompany, removeCompany } from './companies.js';
import { issueFeedKey, revokeFeedKey } from './feedKeys.js';
import { editProfile, ownProfile, registerPushToken } from './profile.js';
import { companies, feedKeys, users } from './queries.js';
import { addUser, editUser, removeUser } from './users.js';

export default {
  'GET /me': ownProfile,
  'PATCH /me': editProfile,
  'PUT /me/push-token': registerPushToken,
  'GET /companies': companies.page,
  'POST /companies': addCompany,
  'GET /companies/:id': companies.get,
  'PATCH /companies/:id': editCompany,
  'DELETE /companies/:id': removeCompany,
  'GET /users': users.page,
  'POST /users': addUser,
  'GET /users/:id': users.get,
  'PATCH /users/:id': editUser,
  'DELETE /users/:id': removeUser,
  'GET /users/:id/history': historyOf(users),
  'GET /feed-keys': feedKeys.page,
  'POST /feed-keys': issueFeedKey,
  'DELETE /feed-keys/:id': revokeFeedKey,
};
