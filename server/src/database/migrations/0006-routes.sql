create table routes (
  plant_id uuid not null,
  id uuid not null,
  area_id uuid not null,
  name text not null,
  frequency text not null check (frequency in ('interval', 'shift', 'daily', 'weekly')),
  interval_hours integer not null check (interval_hours in (1, 2, 4)),
  due_time text not null,
  due_weekday integer not null check (due_weekday between 1 and 7),
  paused boolean not null,
  version integer not null,
  archived_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, area_id) references areas (plant_id, id)
);
create index on routes (plant_id, created_at, id);
call grant_plant_access('routes', 'select, insert, update');
call restrict_writes('routes', 'ehs', 'admin');
-- Assignees and checkpoints change only with a new version of the route's row, so their tables need no trigger.
call track_changes('routes', 'route');

create table route_assignees (
  plant_id uuid not null default current_plant_id(),
  route_id uuid not null,
  user_id uuid not null,
  primary key (route_id, user_id),
  foreign key (plant_id, route_id) references routes (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id)
);
create index on route_assignees (user_id);
call grant_plant_access('route_assignees', 'select, insert, delete');
call restrict_writes('route_assignees', 'ehs', 'admin');

-- Immutable: each version of a route has its own rows.
create table route_checkpoints (
  plant_id uuid not null default current_plant_id(),
  route_id uuid not null,
  route_version integer not null,
  checkpoint_index integer not null,
  id uuid not null,
  name text not null,
  kind text not null check (kind in ('numeric', 'boolean')),
  unit text,
  min double precision,
  max double precision check (max >= min),
  qr_code text not null,
  equipment_id uuid,
  risk_point_id uuid,
  parameter_id uuid,
  primary key (route_id, route_version, plant_id, checkpoint_index),
  foreign key (plant_id, route_id) references routes (plant_id, id),
  foreign key (plant_id, equipment_id) references equipment (plant_id, id)
);
call grant_plant_access('route_checkpoints', 'select, insert');
call restrict_writes('route_checkpoints', 'ehs', 'admin');
