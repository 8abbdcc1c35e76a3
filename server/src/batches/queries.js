import { withBatchFigures } from '@outturn/domain/batches/rules';
import sql from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { newestFirst } from '../db/paging.js';
import { columns, equals, isAnyOf, matches } from '../db/statements.js';

export const batches = collection({
  table: 'batches',
  alias: 'b',
  select: sql`
    ${columns('b', 'id reference companyId cargoId unit status plannedIntake crudeIntake outputs startedAt completedAt version')},
    c.reference as "cargoReference", c.grade, (select name from companies where id = b.company_id) as "companyName"`,
  joins: sql`left join cargoes c on c.id = b.cargo_id`,
  order: newestFirst('b'),
  search: matches('b.search'),
  filters: { status: isAnyOf('b.status'), cargoId: equals('b.cargo_id'), companyId: equals('b.company_id') },
  present: withBatchFigures,
});
