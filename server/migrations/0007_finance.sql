create function lines_total(lines jsonb) returns numeric language sql immutable
  return (select sum((line ->> 'amount')::numeric) from jsonb_array_elements(lines) line);
grant execute on function lines_total to outturn_finance_staff;

create table invoices (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  company_id uuid not null references companies,
  cargo_id uuid,
  kind text not null check (kind in ('receivable', 'payable')),
  number text,
  currency text collate "C" not null check (currency ~ '^[A-Z]{3}$'),
  lines jsonb not null,
  total amount not null check (total > 0 and total = lines_total(lines)),
  paid amount not null default 0 check (paid between 0 and total),
  due_date date not null,
  -- Paid, part paid and overdue are derived from an issued invoice when it is read.
  state text not null check (state in ('draft', 'issued', 'void')),
  unsettled boolean generated always as (state = 'issued' and paid < total) stored,
  issued_at timestamptz,
  void_reason text,
  version int not null default 1,
  search text generated always as (searchable(coalesce(number, ''))) stored,
  check (state = 'issued' or paid = 0),
  check (state = 'void' or (state = 'draft') = (issued_at is null)),
  check (issued_at is null or number is not null),
  unique (id, company_id, currency),
  foreign key (cargo_id, company_id) references cargoes (id, company_id)
);
-- Receivables share one series. A payable's number is unique for the company that issued it, which chose it:
-- one that was voided for a typo has to be entered again under the same number.
create unique index invoices_number_key on invoices (upper(number), (case kind when 'payable' then company_id::text else '' end))
  where kind = 'receivable' or state <> 'void';
create index on invoices (company_id, seq);
create index on invoices (state, seq);
create index on invoices (cargo_id);
create index on invoices (seq) where unsettled;
create index on invoices (due_date) include (kind, currency, total, paid) where unsettled;
create index on invoices using gin (search gin_trgm_ops);

create trigger frozen before update on invoices for each row when (old.state = 'void' or (old.issued_at is not null and
  (old.company_id, old.kind, old.number, old.currency, old.lines, old.issued_at) is distinct from
  (new.company_id, new.kind, new.number, new.currency, new.lines, new.issued_at))) execute function refuse_change();
create trigger kept before delete on invoices for each row when (old.state <> 'draft') execute function refuse_change();

-- A row rather than a sequence, so that a refused invoice leaves no gap in the series.
create table receivable_series (position bigint not null);
insert into receivable_series values (0);

create table payments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  invoice_id uuid not null,
  company_id uuid not null,
  currency text collate "C" not null,
  amount amount not null,
  at date not null,
  ref text,
  reverses_id uuid unique references payments,
  reason text,
  search text generated always as (searchable(ref)) stored,
  check (case when reverses_id is null then amount > 0 else amount < 0 and reason is not null end),
  foreign key (invoice_id, company_id, currency) references invoices (id, company_id, currency)
);
create index on payments (invoice_id, seq);
create index on payments (company_id, seq);
create trigger unchangeable before update or delete or truncate on payments execute function refuse_change();

-- The only way that an invoice's paid amount changes.
create function post_payment() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update invoices set paid = paid + new.amount where id = new.invoice_id;
  return null;
end $$;
create trigger post_payment after insert on payments for each row execute function post_payment();

call allow('customer_finance', 'select', 'invoices', 'company_id = (select caller_company()) and issued_at is not null');
call allow('customer_finance', 'select', 'payments', 'company_id = (select caller_company())');
call allow('finance_staff', 'select; delete; '
  'insert (company_id, cargo_id, kind, number, currency, lines, total, due_date, state, issued_at); '
  'update (company_id, cargo_id, kind, number, currency, lines, total, due_date, state, issued_at, void_reason, version)',
  'invoices');
call allow('finance_staff', 'select; insert', 'payments');
call allow('finance_staff', 'select; update', 'receivable_series');

-- Operations may learn that something links to a cargo, though it cannot read an invoice that does.
create function cargo_has_links(cargo uuid) returns boolean language sql stable security definer
  return exists (select from movements where cargo_id = cargo)
    or exists (select from batches where cargo_id = cargo)
    or exists (select from invoices where cargo_id = cargo);
grant execute on function cargo_has_links to outturn_ops_staff;

-- Recomputes every balance from its ledger. No rows means that all agree.
create view ledger_mismatches as
  select * from (
    select 'tank' as kind, l.id, l.balance::numeric as stored, coalesce(m.total, 0) as ledger
    from tank_levels l left join (select tank_id, sum(net) as total from movements group by 1) m on m.tank_id = l.id
    union all
    select 'stock', tank_id, coalesce(s.stock, 0), coalesce(m.total, 0)
    from tank_stocks s full join (select tank_id, company_id, sum(net) as total from movements group by 1, 2) m
      using (tank_id, company_id)
    union all
    select 'invoice', i.id, i.paid, coalesce(p.total, 0)
    from invoices i left join (select invoice_id, sum(amount) as total from payments group by 1) p on p.invoice_id = i.id
  ) balances
  where stored <> ledger;
