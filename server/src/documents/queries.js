import { withFileUrl } from '@outturn/domain/documents/rules';
import { collection } from '../db/collection.js';
import { ascending } from '../db/paging.js';
import { columns } from '../db/statements.js';

export const documents = collection({
  table: 'documents',
  alias: 'd',
  select: columns(
    'd',
    'id cargoId type title required dueAt fileName fileType fileSize uploadedAt filedLate version',
  ),
  order: ascending({ 'd.seq': 'int' }),
  present: withFileUrl,
});
