import { collection } from '../db/collection.js';
import { ascending } from '../db/paging.js';
import { columns, matches } from '../db/statements.js';

export const ports = collection({
  table: 'ports',
  alias: 'p',
  select: columns('p', 'id name country locode lat lon berths maxDraftM timeZone version'),
  order: ascending({ 'p.search': 'text', 'p.id': 'id' }),
  search: matches('p.search'),
});
