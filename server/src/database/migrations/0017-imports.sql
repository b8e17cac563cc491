-- The response of each import, which a repeated Idempotency-Key returns.
create table imports (
  plant_id uuid not null default current_plant_id(),
  id uuid not null,
  user_id uuid not null default current_user_id(),
  kind text not null check (kind in ('equipment', 'risk-points', 'routes', 'courses')),
  -- Not jsonb, which refuses the NUL that a reported cell can contain.
  result json not null,
  created_at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, user_id) references users (plant_id, id)
);
call grant_plant_access('imports', 'select, insert');
call restrict_writes('imports', 'supervisor', 'ehs', 'admin');
create policy owner_only on imports as restrictive using (user_id = (select current_user_id()));

-- Only admins write to areas, but every importer creates the areas that a file names. The function runs as the table
-- owner, so it repeats the checks of plant and role.
create function create_imported_areas(area_ids uuid[], area_names text[], imported_at timestamptz) returns void
language plpgsql strict security definer as $$ begin
  if not has_any_role('supervisor', 'ehs', 'admin') then
    raise insufficient_privilege using message = 'app.roles does not permit an import';
  end if;
  insert into areas (plant_id, id, name, version, created_at)
    select current_plant_id(), id, name, 1, imported_at from unnest(area_ids, area_names) as area (id, name);
end $$;
do $$ begin
  execute format('alter function create_imported_areas set search_path = %I, pg_temp', current_schema());
end $$;
revoke execute on function create_imported_areas from public;
grant execute on function create_imported_areas to plant_safety_app;
