create table companies (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  country text not null check (country ~ '^[A-Z]{2}$'),
  active boolean not null default true,
  version int not null default 1,
  search text generated always as (searchable(name)) stored
);
create unique index companies_name_key on companies (lower(name));

call allow('user', 'select', 'companies', 'id = (select caller_company())');
call allow('staff', 'select', 'companies');
call allow('admin', 'insert; update; delete', 'companies');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  name text not null,
  role text check (role in ('customer_viewer', 'customer_finance', 'ops_staff', 'finance_staff', 'admin')),
  company_id uuid references companies,
  active boolean not null default true,
  locale text,
  alert_prefs jsonb not null default '{}',
  alerts_read_through bigint not null default 0,
  passkey_offered boolean not null default false,
  version int not null default 1,
  -- What a request relies on knowing about its caller.
  stamp text generated always as (
    coalesce(role, '') || coalesce(company_id::text, '') || coalesce(locale, '') || email || name) stored,
  search text generated always as (searchable(name || ' ' || email)) stored
);
create index on users (company_id);

call allow('user', 'select; update (name, locale, alert_prefs, alerts_read_through, passkey_offered, version)',
  'users', 'id = (select caller_id())');
call allow('admin', 'select; insert; update; delete', 'users');
call allow('gate', 'select', 'users, companies');
call allow('gate', 'update (locale)', 'users');

-- Those who can sign in and be told of things.
create view active_users with (security_invoker) as
  select u.*, c.name as company_name
  from users u left join companies c on c.id = u.company_id
  where u.active and c.active is not false;
grant select on active_users to outturn_gate;

create table history (
  id uuid not null default gen_random_uuid(),
  seq bigint generated always as identity,
  record_type text not null check (record_type in ('cargo', 'batch', 'invoice', 'vessel', 'user')),
  record_id uuid not null,
  -- The customer who may read the entry.
  company_id uuid,
  actor_id uuid not null default caller_id() references users,
  actor_name text not null,
  at timestamptz not null default request_time(),
  action text not null,
  subject jsonb,
  changes jsonb not null,
  reason text,
  primary key (record_id, seq)
);
create trigger unchangeable before update or delete or truncate on history execute function refuse_change();

call allow('customer', 'select', 'history', $$record_type in ('cargo', 'batch') and company_id = (select caller_company())$$);
call allow('customer_finance', 'select', 'history', $$record_type = 'invoice' and company_id = (select caller_company())$$);
call allow('staff', 'select', 'history', $$record_type in ('cargo', 'batch', 'vessel')$$);
call allow('ops_staff', 'insert', 'history', $$record_type in ('cargo', 'batch', 'vessel')$$);
call allow('finance_staff', 'select; insert', 'history', $$record_type = 'invoice'$$);
call allow('admin', 'select; insert', 'history', $$record_type = 'user'$$);

create table idempotency_keys (
  user_id uuid not null default caller_id(),
  key text collate "C" not null,
  fingerprint text not null,
  answer text not null,
  created_at timestamptz not null default request_time(),
  primary key (user_id, key)
);
create index on idempotency_keys using brin (created_at);

call allow('user', 'select; insert', 'idempotency_keys', 'user_id = (select caller_id())');
