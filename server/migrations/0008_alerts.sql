create table alerts (
  id uuid not null unique default gen_random_uuid(),
  seq bigint generated always as identity primary key,
  -- The audience: one company or all of them, and the staff desks.
  company_id uuid references companies,
  all_companies boolean not null,
  for_operations boolean not null,
  for_finance boolean not null,
  category text not null
    check (category in ('operational', 'eta_change', 'cargo_update', 'financial', 'laycan', 'documentation', 'critical')),
  severity text not null check (severity in ('info', 'warning', 'critical')),
  -- Worded when read, in the reader's language.
  rule text not null,
  params jsonb not null,
  target_type text not null,
  target_id uuid,
  once text,
  created_at timestamptz not null default request_time(),
  check (not all_companies or rule = 'notice')
);
create unique index on alerts (once) where once is not null;
create index on alerts (company_id, seq);
create index on alerts (seq) where all_companies;
create index on alerts (seq) where for_operations;
create index on alerts (seq) where for_finance;
create index on alerts (category, seq) where for_operations;
create index on alerts (category, seq) where for_finance;

call allow('customer', 'select', 'alerts', 'company_id = (select caller_company()) or all_companies');
create policy followers_only on alerts as restrictive for select to outturn_customer
  using (target_type <> 'vessel' or target_id = any (array (select vessel_id from followed)));
create policy no_finance on alerts as restrictive for select to outturn_customer_viewer using (category <> 'financial');
call allow('ops_staff', 'select', 'alerts', 'for_operations');
call allow('admin', 'select', 'alerts', 'for_operations');
call allow('finance_staff', 'select', 'alerts', 'for_finance');

-- Read marks above the user's alerts_read_through.
create table alert_reads (
  user_id uuid not null default caller_id() references users on delete cascade,
  alert_seq bigint not null,
  primary key (user_id, alert_seq)
);
call allow('user', 'select; insert; delete', 'alert_reads', 'user_id = (select caller_id())');

-- Stores the alerts that are new, and queues mail for the critical ones.
create function raise_alerts(candidates jsonb) returns setof alerts
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  raised alerts;
begin
  perform pg_advisory_xact_lock_shared(hashtext('alerts'));
  for raised in
    insert into alerts (company_id, all_companies, for_operations, for_finance, category, severity, rule, params,
      target_type, target_id, once)
    select "companyId", coalesce("allCompanies", false), desks ? 'operations', desks ? 'finance', category, severity,
      rule, params, "targetType", "targetId", once || coalesce(' ' || "companyId", '')
    from jsonb_to_recordset(candidates) as candidate ("companyId" uuid, "allCompanies" boolean, desks jsonb,
      category text, severity text, rule text, params jsonb, "targetType" text, "targetId" uuid, once text)
    on conflict do nothing
    returning *
  loop
    if raised.severity = 'critical' then
      perform enqueue('addressAlert', json_build_object('alertId', raised.id));
    end if;
    return next raised;
  end loop;
end $$;
grant execute on function raise_alerts to outturn_staff, outturn_feed;

-- The newest alert's number, once those being raised have committed, so that "mark all read" never covers
-- one that is yet to appear.
create function settled_alert_seq() returns bigint language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform pg_advisory_xact_lock(hashtext('alerts'));
  return (select coalesce(max(seq), 0) from alerts);
end $$;
grant execute on function settled_alert_seq to outturn_user;
