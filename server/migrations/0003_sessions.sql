create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default request_time(),
  expires_at timestamptz not null,
  -- The newest generation of refresh token that has been used. An older one ends the sign-in.
  used_generation int not null default 0
);
create index on sign_ins (user_id);

create table session_tokens (
  hash text primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  expires_at timestamptz not null
);
create index on session_tokens (sign_in_id);

create table refresh_tokens (
  hash text primary key,
  sign_in_id uuid not null references sign_ins on delete cascade,
  generation int not null,
  expires_at timestamptz not null
);
create index on refresh_tokens (sign_in_id);

create table passcodes (
  email text primary key,
  hash text not null,
  tries int not null default 0,
  expires_at timestamptz not null
);

-- Requests and failures of the last hour, for known and unknown addresses alike.
create table sign_in_attempts (
  email text not null,
  kind text not null check (kind in ('request', 'failure')),
  expires_at timestamptz not null
);
create index on sign_in_attempts (email);

create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null default caller_id() references users on delete cascade,
  name text not null,
  credential_id text not null constraint passkeys_passkey_key unique,
  public_key bytea not null,
  counter bigint not null,
  created_at timestamptz not null default request_time(),
  last_used_at timestamptz
);
create index on passkeys (user_id);

create table passkey_challenges (
  challenge text primary key,
  -- Null for signing in, where the user is not yet known.
  user_id uuid default caller_id() references users on delete cascade,
  expires_at timestamptz not null
);

create table push_tokens (
  sign_in_id uuid primary key references sign_ins on delete cascade,
  user_id uuid not null default caller_id(),
  token text not null
);
create index on push_tokens (user_id);

create table feed_keys (
  id uuid primary key default gen_random_uuid(),
  name text not null unique,
  hash text not null unique,
  created_at timestamptz not null default request_time(),
  last_used_at timestamptz
);

call allow('gate', 'select; insert; update; delete',
  'sign_ins, session_tokens, refresh_tokens, passcodes, sign_in_attempts, passkeys, passkey_challenges, push_tokens');
call allow('gate', 'select; update (last_used_at)', 'feed_keys');
call allow('user', 'select; delete', 'sign_ins', 'user_id = (select caller_id())');
call allow('user', 'select; insert; update; delete', 'passkeys, passkey_challenges, push_tokens', 'user_id = (select caller_id())');
call allow('admin', 'select; delete', 'sign_ins');
call allow('admin', 'select (id, name, created_at, last_used_at); insert; delete', 'feed_keys');

-- Starts a request's transaction as its user. The server remembers who a token belongs to, and this is what
-- makes that safe: it fails if the sign-in has ended or the user has changed since.
create function enter(sign_in uuid, user_stamp text, at text) returns void language plpgsql as $$
begin
  perform
    set_config('outturn.user', u.id::text, true),
    set_config('outturn.company', coalesce(u.company_id::text, ''), true),
    set_config('outturn.now', at, true),
    set_config('role', 'outturn_' || coalesce(u.role, 'user'), true)
  from (
    select u.id, u.company_id, u.role from users u
    where u.id = (select user_id from sign_ins where id = sign_in) and u.stamp = user_stamp and u.active
      and (u.company_id is null or (select active from companies where id = u.company_id))
  ) u;
  if not found then
    raise 'The caller has changed' using errcode = 'OT001';
  end if;
end $$;

create function enqueue(task text, payload json, attempts int default 25) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform graphile_worker.add_job(task, payload, max_attempts => attempts);
end $$;
grant execute on function enqueue to outturn_gate, outturn_admin;
