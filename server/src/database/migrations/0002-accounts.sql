create table plants (
  id uuid primary key,
  name text not null,
  time_zone text not null,
  shift_start_times text[] not null check (cardinality(shift_start_times) > 0),
  holiday_dates text[] not null,
  plant_manager_id uuid not null,
  version integer not null,
  created_at timestamptz not null
);
alter table plants enable row level security;
create policy plant_scope on plants using (id = (select current_plant_id()));
grant select, update on plants to plant_safety_app;
call restrict_writes('plants', 'admin');
call track_changes('plants', 'plant');

create table plant_invites (
  plant_id uuid primary key references plants,
  code text not null unique,
  expires_at timestamptz not null
);
call grant_plant_access('plant_invites', 'select, update');
create policy admins_only on plant_invites as restrictive using ((select has_any_role('admin')));
call track_changes('plant_invites', 'plant', 'plant_id');

create table users (
  id uuid primary key,
  plant_id uuid references plants,
  name text not null,
  email text not null constraint duplicate_email unique,
  language text not null check (language in ('en', 'zh-CN')),
  roles text[] not null check (roles <@ array['worker', 'supervisor', 'ehs', 'technician', 'admin']),
  active boolean not null,
  created_at timestamptz not null,
  unique (plant_id, id)
);
create index on users (plant_id, created_at, id);
call grant_plant_access('users', 'select, update (roles, active)');
call restrict_writes('users', 'admin');
call track_changes('users', 'user');

alter table plants add foreign key (id, plant_manager_id) references users (plant_id, id) deferrable initially deferred;

-- The application role has no privilege on credentials, sessions, password_resets and attempt_counters.
create table credentials (
  user_id uuid primary key references users,
  password_hash text not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  last_used_at timestamptz not null,
  push_provider text check (push_provider in ('apns', 'fcm')),
  push_token text
);
create index on sessions (user_id);
create index on sessions using hash (push_token);

create function delete_user_sessions() returns trigger language plpgsql security definer set search_path from current as $$
begin
  delete from sessions where user_id = new.id;
  return null;
end $$;
create trigger end_sessions after update of active on users
  for each row when (not new.active) execute function delete_user_sessions();

create table password_resets (
  user_id uuid primary key references users,
  code_hash text not null,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table attempt_counters (
  key text primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);

create table idempotency_keys (
  user_id uuid not null,
  key uuid not null,
  request_target text not null,
  record_id uuid not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
alter table idempotency_keys enable row level security;
create policy owner_only on idempotency_keys using (user_id = (select current_user_id()));
grant select, insert, update (record_id) on idempotency_keys to plant_safety_app;

create table record_counters (
  plant_id uuid not null default current_plant_id() references plants,
  record_type text not null,
  last_number integer not null,
  primary key (plant_id, record_type)
);
call grant_plant_access('record_counters', 'select, insert, update');
