create table certificates (
  plant_id uuid not null,
  id uuid not null,
  holder_id uuid not null,
  kind text not null check (kind in (
    'welding', 'electrical', 'work_at_height', 'lifting', 'confined_space', 'attendant', 'hazardous_process',
    'pressure_vessel', 'forklift', 'safety_management', 'first_aid', 'other')),
  kind_name text,
  number text not null,
  photo_url text,
  expires_on date not null,
  reminded_at timestamptz,
  version integer not null,
  archived_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, holder_id) references users (plant_id, id),
  check ((kind = 'other') = (kind_name is not null))
);
create index on certificates (plant_id, created_at, id);
create index on certificates (holder_id);
create index on certificates (plant_id, expires_on) where reminded_at is null and archived_at is null;
call grant_plant_access('certificates', 'select, insert, update');
call restrict_writes('certificates', 'ehs', 'admin', 'job');
call track_changes('certificates', 'certificate');
