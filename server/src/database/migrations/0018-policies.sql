create policy uploader_only on files as restrictive for insert with check (uploader_id = current_user_id());

create policy owner_reads on changes as restrictive for select
  using (user_id is null or user_id = (select current_user_id()));

-- The next two rules compare a row with its old values, which a policy cannot.
create trigger freeze_acceptance before update on handovers for each row
  when (old.accepted_at is not null and current_user = 'plant_safety_app')
  execute function raise_insufficient_privilege();

-- A return to the state draft would also unfreeze the workers, approvers and measures.
create trigger freeze_scope before update on permits for each row
  when (
    old.state <> 'draft' and current_user = 'plant_safety_app' and (
      new.state = 'draft'
      or (new.type, new.description, new.location, new.area_id, new.equipment_id, new.work_order_id, new.start_at,
          new.end_at, new.hot_work_zone, new.height_meters, new.height_hazard_factors, new.load_tonnes, new.grade)
        is distinct from
         (old.type, old.description, old.location, old.area_id, old.equipment_id, old.work_order_id, old.start_at,
          old.end_at, old.hot_work_zone, old.height_meters, old.height_hazard_factors, old.load_tonnes, old.grade)))
  execute function raise_insufficient_privilege();

-- pg_temp is searched first unless it is listed, which would let a temporary table replace changes or sessions.
do $$ begin
  execute format('alter function record_change set search_path = %I, pg_temp', current_schema());
  execute format('alter function delete_user_sessions set search_path = %I, pg_temp', current_schema());
end $$;
