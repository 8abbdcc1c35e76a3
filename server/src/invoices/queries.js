import { AGEING, totalsOf, withStanding } from '@outturn/domain/invoices/standing';
import sql, { empty, join } from 'sql-template-tag';
import { collection } from '../db/collection.js';
import { newestFirst } from '../db/paging.js';
import { columns, equals, matches, matchesWithCompany } from '../db/statements.js';

// A late, part-paid invoice is in the overdue filter as well as its own.
const STATUS_FILTERS = {
  draft: () => sql`i.state = 'draft'`,
  void: () => sql`i.state = 'void'`,
  paid: () => sql`i.state = 'issued' and not i.unsettled`,
  part_paid: () => sql`i.unsettled and i.paid > 0`,
  overdue: (today) => sql`i.unsettled and i.due_date < ${today}`,
  issued: (today) => sql`i.unsettled and i.paid = 0 and i.due_date >= ${today}`,
};

export const invoices = collection({
  table: 'invoices',
  alias: 'i',
  select: sql`
    ${columns('i', 'id companyId cargoId kind number currency lines total paid dueDate state issuedAt voidReason version')},
    (select name from companies where id = i.company_id) as "companyName",
    (select reference from cargoes where id = i.cargo_id) as "cargoReference"`,
  order: newestFirst('i'),
  search: matchesWithCompany('i'),
  filters: {
    kind: equals('i.kind'),
    companyId: equals('i.company_id'),
    cargoId: equals('i.cargo_id'),
    currency: equals('i.currency'),
    outstanding: equals('i.unsettled'),
    status: (statuses, call) =>
      sql`(${join(
        statuses.map((status) => STATUS_FILTERS[status](call.today())),
        ' or ',
      )})`,
  },
  present: (invoice, call) => withStanding(invoice, call.today()),
});

export const payments = collection({
  table: 'payments',
  alias: 'p',
  select: sql`
    ${columns('p', 'id invoiceId amount currency at ref reversesId reason')},
    (select count(*) > 0 from payments where reverses_id = p.id) as reversed`,
  order: newestFirst('p'),
  search: matches('p.search'),
  filters: { invoiceId: equals('p.invoice_id') },
});

export async function outstandingTotals(call, { companyId, cargoId } = {}) {
  const [bands, starts] = [Object.keys(AGEING), Object.values(AGEING)];
  const rows = await call.db.rows(sql`
    select kind, currency, width_bucket(${call.today()}::date - due_date, ${starts.slice(1)}::int[]) as band,
      sum(total - paid) as outstanding, count(*)
    from invoices
    where unsettled ${companyId ? sql`and company_id = ${companyId}` : empty} ${cargoId ? sql`and cargo_id = ${cargoId}` : empty}
    group by 1, 2, 3`);
  return totalsOf(rows.map((row) => ({ ...row, band: bands[row.band] })));
}
