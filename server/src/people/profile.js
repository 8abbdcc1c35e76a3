import { ADMINS, only } from '@outturn/domain/api/live';
import { changesIn, isEmpty } from '@outturn/domain/edits';
import { fullAlertPrefs } from '@outturn/domain/people/rules';
import sql from 'sql-template-tag';
import { insert, update } from '../db/statements.js';
import { profileOf, users } from './queries.js';

export const ownProfile = (call) => profileOf(call, call.user.id);

export async function editProfile(call) {
  const { user, body } = call;
  const [, profile] = await Promise.all([users.getLocked(call, user.id), ownProfile(call)]);
  const changes = changesIn(profile, {
    ...body,
    alertPrefs: fullAlertPrefs({ ...profile.alertPrefs, ...body.alertPrefs }),
  });
  if (isEmpty(changes)) return profile;

  call.db.later(update('users', user.id, changes));
  call.announce('me', user.id, only(user));
  call.announce('user', user.id, ADMINS);
  return ownProfile(call);
}

/** A sign-in has one push token, which ends with it. */
export function registerPushToken(call) {
  const registration = insert('push_tokens', { signInId: call.user.signInId, token: call.body.token });
  call.db.later(sql`${registration} on conflict (sign_in_id) do update set token = excluded.token`);
  return ownProfile(call);
}
