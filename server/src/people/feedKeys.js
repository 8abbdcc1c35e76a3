import { ADMINS } from '@outturn/domain/api/live';
import { FEED_KEY_PREFIX, hashOf, newSecret } from '../sessions/secrets.js';
import { feedKeys } from './queries.js';

export async function issueFeedKey(call) {
  const key = FEED_KEY_PREFIX + newSecret();
  const id = await feedKeys.add(call, { name: call.body.name, hash: hashOf(key) });
  call.announce('feedKey', id, ADMINS);
  return { ...(await feedKeys.get(call, id)), key };
}

export function revokeFeedKey(call) {
  call.announce('feedKey', call.params.id, ADMINS);
  return feedKeys.remove(call);
}
