import { isPending } from '@outturn/domain/access';
import { fullAlertPrefs } from '@outturn/domain/people/rules';
import sql from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { ascending } from '../db/paging.js';
import { columns, equals, isAnyOf, matches, matchesWithCompany } from '../db/statements.js';

const PERSON = sql`${columns('u', 'id email name role companyId version')}, co.name as "companyName"`;
const WITH_COMPANY = sql`left join companies co on co.id = u.company_id`;

export const companies = collection({
  table: 'companies',
  alias: 'co',
  select: columns('co', 'id name country active version'),
  order: ascending({ 'co.search': 'text', 'co.id': 'id' }),
  search: matches('co.search'),
  filters: { active: equals('co.active') },
});

export const users = collection({
  table: 'users',
  alias: 'u',
  select: sql`${PERSON}, u.active`,
  joins: WITH_COMPANY,
  order: ascending({ 'u.search': 'text', 'u.id': 'id' }),
  search: matchesWithCompany('u'),
  filters: {
    role: isAnyOf('u.role'),
    companyId: equals('u.company_id'),
    active: equals('u.active'),
    pending: equals("(u.role is null or (u.role like 'customer%' and u.company_id is null))"),
  },
  present: (user) => ({ ...user, pending: isPending(user) }),
});

export const feedKeys = collection({
  table: 'feed_keys',
  alias: 'k',
  select: columns('k', 'id name createdAt lastUsedAt'),
  order: ascending({ 'k.name': 'text' }),
});

export async function profileOf({ db, settings }, userId) {
  const user = await db.row(sql`
    select ${PERSON}, ${columns('u', 'locale alertPrefs passkeyOffered')},
      array (select distinct token from push_tokens where user_id = u.id) as "pushTokens"
    from users u ${WITH_COMPANY} where u.id = ${userId}`);
  return { ...user, alertPrefs: fullAlertPrefs(user.alertPrefs), operatorName: settings.OPERATOR_NAME };
}
