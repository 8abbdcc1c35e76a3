import sql from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { newestFirst } from '../db/paging.js';
import { columns, equals, isAnyOf, matchesWithCompany } from '../db/statements.js';

export const contracts = collection({
  table: 'contracts',
  alias: 'k',
  select: sql`
    ${columns('k', 'id companyId reference product qty unit startDate endDate terms status version')},
    (select name from companies where id = k.company_id) as "companyName",
    (select coalesce(sum(loaded_qty), 0) from cargoes where contract_id = k.id and stage <> 'cancelled') as "liftedQty",
    (select count(*) from cargoes where contract_id = k.id) as "cargoCount"`,
  order: newestFirst('k'),
  search: matchesWithCompany('k'),
  filters: { status: isAnyOf('k.status'), companyId: equals('k.company_id') },
});
