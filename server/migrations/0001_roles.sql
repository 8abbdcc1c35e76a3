-- Every request enters one of these roles for its transaction. Roles belong to the whole cluster, so another
-- Outturn database may have made them already, or may be making them at this moment.
do $$
declare
  role record;
begin
  for role in
    select * from (values
      ('outturn_gate', null),
      ('outturn_feed', null),
      ('outturn_user', null),
      ('outturn_customer', 'outturn_user'),
      ('outturn_staff', 'outturn_user'),
      ('outturn_customer_viewer', 'outturn_customer'),
      ('outturn_customer_finance', 'outturn_customer'),
      ('outturn_ops_staff', 'outturn_staff'),
      ('outturn_finance_staff', 'outturn_staff'),
      ('outturn_admin', 'outturn_staff')
    ) as roles (name, parent)
  loop
    begin
      if to_regrole(role.name) is null then
        execute format('create role %I nologin %s', role.name, 'in role ' || role.parent);
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    begin
      if not pg_has_role(role.name, 'usage') then
        execute format('grant %I to current_user', role.name);
      end if;
    exception
      when unique_violation then null;
      when insufficient_privilege then
        raise 'Another database user made the outturn_* roles. Ask a superuser to grant each of them to %', current_user;
    end;
  end loop;
end $$;

create extension if not exists pg_trgm;
create extension if not exists unaccent;

alter default privileges revoke execute on functions from public;

create function caller_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('outturn.user', true), '')::uuid;

create function caller_company() returns uuid language sql stable parallel safe
  return nullif(current_setting('outturn.company', true), '')::uuid;

-- The server's clock, so that one request has one time.
create function request_time() returns timestamptz language sql stable parallel safe
  return coalesce(nullif(current_setting('outturn.now', true), '')::timestamptz, now());

create function searchable(words text) returns text language sql immutable parallel safe
  return lower(public.unaccent('public.unaccent', words));

grant execute on function caller_id, caller_company, request_time, searchable to public;

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise 'This row of % cannot be changed or deleted', tg_table_name using errcode = 'integrity_constraint_violation';
end $$;

-- Lets a role do something to the rows of a table that meet a condition: the grant and its policy together.
create procedure allow(role text, commands text, tables text, condition text default 'true') language plpgsql as $$
declare
  command text;
  target text;
begin
  foreach target in array string_to_array(tables, ', ') loop
    execute format('alter table %I enable row level security', target);
    foreach command in array string_to_array(commands, '; ') loop
      execute format('grant %s on %I to outturn_%s', command, target, role);
      command := split_part(command, ' ', 1);
      execute format('create policy %s_%s on %I for %2$s to outturn_%1$s %4$s (%5$s)',
        role, command, target, case command when 'insert' then 'with check' else 'using' end, condition);
    end loop;
  end loop;
end $$;

-- NaN is above every number in PostgreSQL, so the upper bounds also keep it out.
create domain quantity as numeric check (value >= 0 and value < 1e15 and min_scale(value) <= 3);
create domain amount as numeric check (abs(value) < 1e15 and min_scale(value) <= 4);
create domain latitude as float8 check (value between -90 and 90);
create domain longitude as float8 check (value between -180 and 180);
create domain unit as text check (value in ('bbl', 'mt'));
create domain product as text check (value in ('crude', 'petroleum', 'petrochemical', 'lpg', 'refined', 'bulk'));
