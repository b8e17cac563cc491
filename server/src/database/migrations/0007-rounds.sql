create table rounds (
  plant_id uuid not null,
  id uuid not null,
  route_id uuid not null,
  route_name text not null,
  area_id uuid not null,
  frequency text not null,
  state text not null check (state in ('pending', 'in_progress', 'overdue', 'done', 'cancelled')),
  opens_at timestamptz not null,
  due_at timestamptz not null,
  overdue_at timestamptz not null,
  assignee_id uuid,
  started_at timestamptz check (started_at >= opens_at),
  completed_at timestamptz,
  cancelled_at timestamptz,
  primary key (id, plant_id),
  foreign key (plant_id, route_id) references routes (plant_id, id),
  foreign key (plant_id, area_id) references areas (plant_id, id),
  foreign key (plant_id, assignee_id) references users (plant_id, id),
  check ((state = 'done') = (completed_at is not null))
);
-- An offline inspector can complete a cancelled round whose period has a replacement, so the state cannot decide.
create unique index one_round_per_period on rounds (route_id, plant_id, frequency, opens_at) where cancelled_at is null;
create index on rounds (plant_id, due_at, id);
create index on rounds (route_id, due_at, id);
create index on rounds (route_id, completed_at) where completed_at is not null;
create index on rounds (plant_id, state, overdue_at);
call grant_plant_access('rounds', 'select, insert, update');
create policy insert_roles on rounds as restrictive for insert with check ((select has_any_role('ehs', 'admin', 'job')));
call track_changes('rounds', 'round');

create table results (
  plant_id uuid not null default current_plant_id(),
  round_id uuid not null,
  -- Orders the results that have the same capture time.
  receipt_index bigint generated always as identity,
  id uuid not null,
  checkpoint_id uuid not null,
  checkpoint_name text not null,
  equipment_id uuid,
  risk_point_id uuid,
  parameter_id uuid,
  unit text,
  min double precision,
  max double precision,
  value jsonb check (jsonb_typeof(value) in ('number', 'boolean')),
  skip_reason text,
  abnormal boolean not null,
  drifting boolean not null,
  scanned boolean not null,
  photo_urls text[] not null,
  note text,
  user_id uuid not null,
  at timestamptz not null,
  received_at timestamptz not null,
  primary key (round_id, receipt_index),
  foreign key (plant_id, round_id) references rounds (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id),
  check ((value is null) <> (skip_reason is null))
);
create index on results (plant_id, at);
create index on results (checkpoint_id, at, receipt_index);
create index on results (equipment_id, at) where equipment_id is not null;
create index on results (risk_point_id, at) where risk_point_id is not null;
create index on results (parameter_id, at) where parameter_id is not null;
call grant_plant_access('results', 'select, insert');
call track_changes('results', 'round', 'round_id');

create policy inspectors_only on results as restrictive for insert with check (
  user_id = current_user_id() and exists (
    select from rounds where rounds.id = round_id and (
      has_any_role('supervisor')
      or rounds.assignee_id = results.user_id
      or exists (select from route_assignees where route_id = rounds.route_id and route_assignees.user_id = results.user_id))));

alter table hazards add foreign key (plant_id, round_id) references rounds (plant_id, id);
create index on hazards (round_id) where round_id is not null;
