create table ports (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  country text not null check (country ~ '^[A-Z]{2}$'),
  locode text not null unique check (locode ~ '^[A-Z]{2}[A-Z0-9]{3}$'),
  lat latitude not null,
  lon longitude not null,
  berths int,
  max_draft_m float8,
  time_zone text not null,
  version int not null default 1,
  search text generated always as (searchable(name || ' ' || locode)) stored
);
create index on ports (search, id);

-- What a former customer may still know of a vessel. The rest is in vessel_states.
create table vessels (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  imo text not null unique check (imo ~ '^\d{7}$'),
  type text not null check (type in ('VLCC', 'Suezmax', 'Aframax', 'LR2', 'MR', 'LPG carrier', 'bulk')),
  search text generated always as (searchable(name || ' imo' || imo || ' ' || type)) stored
);
create index on vessels (search, id);

create table contracts (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity unique,
  company_id uuid not null references companies,
  reference text not null,
  product product not null,
  qty quantity not null check (qty > 0),
  unit unit not null,
  start_date date not null,
  end_date date not null check (end_date >= start_date),
  terms text,
  status text not null default 'active' check (status in ('active', 'closed')),
  version int not null default 1,
  search text generated always as (searchable(reference)) stored,
  unique (id, company_id, product, unit)
);
create unique index contracts_reference_key on contracts (company_id, lower(reference));

create table cargoes (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity (start 1001) unique,
  reference text generated always as ('OT-' || seq) stored,
  company_id uuid not null references companies,
  contract_id uuid,
  vessel_id uuid references vessels,
  product product not null,
  grade text not null,
  unit unit not null,
  nominated_qty quantity not null check (nominated_qty > 0),
  loaded_qty quantity check (loaded_qty > 0),
  discharged_qty quantity not null default 0 check (discharged_qty <= coalesce(loaded_qty, 0) * 1.005),
  received_qty quantity check (received_qty > 0),
  stage text not null default 'nominated' check (stage in ('nominated', 'vessel_assigned', 'loading', 'in_transit',
    'offshore_storage', 'at_terminal', 'refining', 'delivered', 'cancelled')),
  stage_dates jsonb not null,
  load_port_id uuid not null references ports,
  discharge_port_id uuid not null references ports,
  laycan_start date not null,
  laycan_end date not null check (laycan_end >= laycan_start),
  tank_id uuid,
  batch_id uuid,
  delivered_at timestamptz,
  cancel_reason text,
  version int not null default 1,
  search text not null,
  check (vessel_id is not null or stage in ('nominated', 'cancelled')),
  check (stage <> 'delivered' or (received_qty is not null and delivered_at is not null)),
  unique (id, company_id),
  unique (id, company_id, product, unit),
  constraint cargoes_contract_id_fkey foreign key (contract_id, company_id, product, unit)
    references contracts (id, company_id, product, unit)
);
create index on cargoes (company_id, seq);
create index on cargoes (stage);
create index on cargoes (stage, seq);
create index on cargoes (product, seq);
create index on cargoes (vessel_id, seq);
create index on cargoes (contract_id) include (company_id, stage, loaded_qty);
create index on cargoes (delivered_at) where delivered_at is not null;
create index on cargoes (laycan_start) where stage in ('nominated', 'vessel_assigned');
create index on cargoes using gin (search gin_trgm_ops);
create trigger company_fixed before update of company_id on cargoes for each row execute function refuse_change();

-- One index serves a search by reference, grade, vessel or customer, so the names are copied onto the cargo.
create function index_cargo() returns trigger language plpgsql as $$
begin
  new.search := searchable(concat_ws(' ', 'OT-' || new.seq, 'OT' || new.seq, new.grade,
    (select name from vessels where id = new.vessel_id), (select name from companies where id = new.company_id)));
  return new;
end $$;
create trigger index_cargo before insert or update of grade, vessel_id, search on cargoes
  for each row execute function index_cargo();

create function reindex_cargoes() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update cargoes set search = '' where company_id = new.id or vessel_id = new.id;
  return null;
end $$;
create trigger renamed after update of name on companies for each row execute function reindex_cargoes();
create trigger renamed after update of name on vessels for each row execute function reindex_cargoes();

-- Spares the dashboard from counting every cargo there has ever been.
create table cargo_counts (
  company_id uuid not null,
  stage text not null,
  count int not null,
  primary key (company_id, stage)
) with (fillfactor = 50);

create function count_cargo() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update cargo_counts set count = count - 1 where company_id = old.company_id and stage = old.stage;
  insert into cargo_counts values (new.company_id, new.stage, 1)
    on conflict (company_id, stage) do update set count = cargo_counts.count + 1;
  return null;
end $$;
create trigger counted after insert or update of stage on cargoes for each row execute function count_cargo();

create table documents (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  cargo_id uuid not null,
  company_id uuid not null,
  type text not null check (type in ('bill_of_lading', 'certificate_of_quality', 'certificate_of_quantity', 'invoice_copy', 'other')),
  title text,
  required boolean not null,
  due_at date,
  file_name text,
  file_type text,
  file_size int,
  uploaded_at timestamptz,
  lapsed boolean not null default false,
  version int not null default 1,
  foreign key (cargo_id, company_id) references cargoes (id, company_id)
);
create index on documents (cargo_id, seq);
create index on documents (due_at) where required and file_name is null and not lapsed;

-- A cancelled cargo's documents stay missing for good, so they leave the index that reminders search.
create function lapse_documents() returns trigger language plpgsql as $$
begin
  update documents set lapsed = true where cargo_id = new.id;
  return null;
end $$;
create trigger cancelled after update of stage on cargoes for each row when (new.stage = 'cancelled')
  execute function lapse_documents();

create table document_files (
  id uuid primary key references documents on delete cascade,
  content bytea not null
);
alter table document_files alter content set storage external;

call allow('customer', 'select', 'ports');
call allow('customer', 'select', 'contracts, cargoes, cargo_counts, documents', 'company_id = (select caller_company())');
call allow('customer_viewer', 'select', 'document_files',
  $$exists (select from documents d where d.id = document_files.id and d.type <> 'invoice_copy')$$);
call allow('customer_finance', 'select', 'document_files', 'exists (select from documents d where d.id = document_files.id)');
call allow('staff', 'select', 'ports, vessels, contracts, cargoes, cargo_counts, documents, document_files');
call allow('ops_staff', 'insert; update', 'cargoes, document_files');
call allow('ops_staff', 'insert; update; delete', 'ports, vessels, contracts, documents');
