create table areas (
  plant_id uuid not null references plants,
  id uuid not null,
  name text not null,
  version integer not null,
  archived_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id)
);
create unique index duplicate_area_name on areas (plant_id, lower(name)) where archived_at is null;
call grant_plant_access('areas', 'select, insert, update');
call restrict_writes('areas', 'admin');
call track_changes('areas', 'area');

create table user_areas (
  plant_id uuid not null default current_plant_id(),
  user_id uuid not null,
  area_id uuid not null,
  primary key (user_id, area_id),
  foreign key (plant_id, user_id) references users (plant_id, id),
  foreign key (plant_id, area_id) references areas (plant_id, id)
);
call grant_plant_access('user_areas', 'select, insert, delete');
call restrict_writes('user_areas', 'admin');
call track_changes('user_areas', 'user', 'user_id');

create table equipment (
  plant_id uuid not null,
  id uuid not null,
  area_id uuid not null,
  tag text not null,
  name text not null,
  status text not null check (status in ('running', 'stopped', 'under_repair')),
  version integer not null,
  archived_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, area_id) references areas (plant_id, id)
);
create unique index duplicate_tag on equipment (plant_id, lower(tag)) where archived_at is null;
create index on equipment (plant_id, created_at, id);
create index on equipment (area_id, created_at, id);
call grant_plant_access('equipment', 'select, insert, update');
create policy insert_roles on equipment as restrictive for insert
  with check ((select has_any_role('supervisor', 'ehs', 'admin')));
call track_changes('equipment', 'equipment');

-- Any member's repair changes status, and a policy cannot compare columns with their old values.
create function raise_insufficient_privilege() returns trigger language plpgsql as $$ begin
  raise insufficient_privilege using message = format('app.roles does not permit this update of %s', tg_table_name);
end $$;
create trigger restrict_configuration before update on equipment for each row
  when (
    (new.id, new.area_id, new.tag, new.name, new.archived_at) is distinct from (old.id, old.area_id, old.tag, old.name, old.archived_at)
    and current_user = 'plant_safety_app'
    and not has_any_role('supervisor', 'ehs', 'admin'))
  execute function raise_insufficient_privilege();
