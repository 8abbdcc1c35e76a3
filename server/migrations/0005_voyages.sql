create table vessel_states (
  id uuid primary key references vessels on delete cascade,
  mmsi text unique check (mmsi ~ '^\d{9}$'),
  status text not null default 'idle'
    check (status in ('idle', 'laden_voyage', 'ballast', 'at_anchor', 'berthed', 'offshore_storage')),
  dest_port_id uuid references ports,
  eta timestamptz,
  announced_eta timestamptz,
  announced_at timestamptz not null default request_time(),
  route_plan jsonb not null default '[]',
  lat latitude,
  lon longitude,
  speed_kn float8,
  heading float8,
  position_at timestamptz,
  -- The last report that was still fresh when it arrived.
  heard_at timestamptz,
  created_at timestamptz not null default request_time(),
  version int not null default 1
) with (fillfactor = 70);
create index on vessel_states (dest_port_id);

-- Every vessel that a cargo is or was on. A company follows a vessel while one of its links is active.
create table vessel_links (
  cargo_id uuid not null references cargoes,
  vessel_id uuid not null references vessels,
  company_id uuid not null,
  product product not null,
  linked_at timestamptz not null default request_time(),
  active boolean not null,
  primary key (cargo_id, vessel_id)
);
create index on vessel_links (company_id, vessel_id);
create index on vessel_links (company_id, vessel_id) include (linked_at) where active;
create index on vessel_links (vessel_id) include (company_id, product) where active;

create function link_vessel() returns trigger language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update vessel_links set active = false where cargo_id = new.id and vessel_id <> new.vessel_id;
  insert into vessel_links as link (cargo_id, vessel_id, company_id, product, active)
  values (new.id, new.vessel_id, new.company_id, new.product, new.stage not in ('delivered', 'cancelled'))
  on conflict (cargo_id, vessel_id) do update set active = excluded.active, product = excluded.product,
    linked_at = case when link.active then link.linked_at else excluded.linked_at end;
  return null;
end $$;
create trigger link_vessel after insert or update of vessel_id, stage, product on cargoes
  for each row when (new.vessel_id is not null) execute function link_vessel();

create table positions (
  vessel_id uuid not null references vessels,
  reported_at timestamptz not null,
  recorded_at timestamptz not null,
  lat latitude not null,
  lon longitude not null,
  speed_kn float8,
  heading float8,
  source text not null check (source in ('manual', 'feed')),
  primary key (vessel_id, reported_at)
);

create table milestones (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  vessel_id uuid not null references vessels,
  cargo_id uuid,
  company_id uuid,
  kind text not null check (kind in ('nor_tendered', 'all_fast', 'loading_start', 'loading_end', 'discharge_start',
    'discharge_end', 'departed')),
  at timestamptz not null,
  note text not null,
  recorded_at timestamptz not null default request_time(),
  foreign key (cargo_id, company_id) references cargoes (id, company_id) match full
);
create index on milestones (vessel_id, at, seq);

-- A follower sees what was recorded since its cargo was linked. A late entry about an earlier voyage stays
-- hidden too: it must also have happened since, give or take the allowance for clocks.
create view followed with (security_invoker) as
  select vessel_id, linked_at, linked_at - interval '10 minutes' as happened_since from vessel_links where active;
grant select on followed to outturn_user;

call allow('customer', 'select', 'vessel_links', 'company_id = (select caller_company())');
call allow('customer', 'select', 'vessels', 'exists (select from vessel_links l where l.vessel_id = vessels.id)');
call allow('customer', 'select', 'vessel_states', 'id = any (array (select vessel_id from followed))');
call allow('customer', 'select', 'positions', 'exists (select from followed f
  where f.vessel_id = positions.vessel_id and recorded_at >= f.linked_at and reported_at >= f.happened_since)');
call allow('customer', 'select', 'milestones', 'company_id = (select caller_company()) or (cargo_id is null and exists (
  select from followed f where f.vessel_id = milestones.vessel_id and recorded_at >= f.linked_at and at >= f.happened_since))');
create policy follower_select on history for select to outturn_customer using (
  record_type = 'vessel' and exists (select from followed f where f.vessel_id = record_id and at >= f.linked_at));
call allow('staff', 'select', 'vessel_states, vessel_links, positions, milestones');
call allow('ops_staff', 'insert', 'vessel_states, positions, milestones');
call allow('ops_staff', 'update', 'vessel_states');

-- A feed key stores reports and moves markers, and reads only what that and the silence alert take.
call allow('feed', 'insert; select (vessel_id, reported_at, lat, lon, speed_kn, heading)', 'positions', $$source = 'feed'$$);
call allow('feed', 'select (id, name, imo)', 'vessels');
call allow('feed', 'select (vessel_id, company_id, linked_at, active)', 'vessel_links', 'active');
call allow('feed', 'select (id, mmsi, status, lat, lon, speed_kn, heading, position_at, heard_at, created_at); '
  'update (lat, lon, speed_kn, heading, position_at, heard_at)', 'vessel_states');
