import { EVERYONE } from '@outturn/domain/api/live';
import { changesIn } from '@outturn/domain/edits';
import { nulls, table, wholeList } from './table.js';

// The fake keeps all its time in UTC.
export const ports = table('port', {
  defaults: { ...nulls('berths maxDraftM'), version: 1 },
  unique: 'locode',
  search: ['name', 'locode'],
  visible: () => true,
  present: (port) => ({ ...port, timeZone: 'UTC' }),
  audience: () => EVERYONE,
});

export const portName = (call, id) => ports.stored(call, id)?.name ?? null;

export default {
  'GET /ports': ports.page,
  'POST /ports': ports.add,
  'GET /ports/:id': ports.get,
  'PATCH /ports/:id': (call) => ports.update(call, changesIn(ports.get(call), call.body)),
  'DELETE /ports/:id': ports.remove,
  'GET /time-zones': () => wholeList([{ id: 'UTC' }]),
};
