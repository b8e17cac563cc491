create table risk_points (
  plant_id uuid not null,
  id uuid not null,
  area_id uuid not null,
  name text not null,
  likelihood integer not null check (likelihood between 1 and 5),
  severity integer not null check (severity between 1 and 5),
  score integer not null check (score = likelihood * severity),
  level text not null check (level in ('critical', 'high', 'medium', 'low')),
  measures text[] not null check (level in ('medium', 'low') or cardinality(measures) > 0),
  owner_id uuid not null,
  version integer not null,
  archived_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, area_id) references areas (plant_id, id),
  foreign key (plant_id, owner_id) references users (plant_id, id)
);
create index on risk_points (plant_id, created_at, id);
call grant_plant_access('risk_points', 'select, insert, update');
call restrict_writes('risk_points', 'ehs', 'admin');
-- Equipment links change only with a new version of the risk point's row, so their table needs no trigger.
call track_changes('risk_points', 'risk_point');

create table risk_point_equipment (
  plant_id uuid not null default current_plant_id(),
  risk_point_id uuid not null,
  equipment_id uuid not null,
  equipment_index integer not null,
  primary key (risk_point_id, equipment_id, plant_id),
  foreign key (plant_id, risk_point_id) references risk_points (plant_id, id),
  foreign key (plant_id, equipment_id) references equipment (plant_id, id)
);
create index on risk_point_equipment (equipment_id);
call grant_plant_access('risk_point_equipment', 'select, insert, delete');
call restrict_writes('risk_point_equipment', 'ehs', 'admin');

alter table hazards add foreign key (plant_id, risk_point_id) references risk_points (plant_id, id);
create index on hazards (risk_point_id, created_at, id) where risk_point_id is not null;
alter table route_checkpoints add foreign key (plant_id, risk_point_id) references risk_points (plant_id, id);
