import { only } from '@outturn/domain/api/live';
import { collection } from '../db/collection.js';
import { ascending } from '../db/paging.js';
import { assign, columns } from '../db/statements.js';
import { registrationOptions, verifiedCredential } from './service.js';

const passkeys = collection({
  table: 'passkeys',
  alias: 'p',
  select: columns('p', 'id name createdAt lastUsedAt'),
  order: ascending({ 'p.created_at': 'instant', 'p.id': 'id' }),
});

const announce = (call) => call.announce('passkey', null, only(call.user));

export default {
  'GET /passkeys': passkeys.page,
  'POST /passkeys/challenge': registrationOptions,

  async 'POST /passkeys'(call) {
    const credential = await verifiedCredential(call, call.body.passkey);
    announce(call);
    return passkeys.get(call, await passkeys.add(call, { name: call.body.name, ...credential }));
  },

  'PATCH /passkeys/:id'(call) {
    call.db.later(assign('passkeys', call.params.id, call.body));
    announce(call);
    return passkeys.get(call);
  },

  'DELETE /passkeys/:id'(call) {
    announce(call);
    return passkeys.remove(call);
  },
};
