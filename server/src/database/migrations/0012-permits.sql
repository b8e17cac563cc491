create table permits (
  plant_id uuid not null,
  id uuid not null,
  number text not null,
  type text not null check (type in (
    'hot_work', 'confined_space', 'work_at_height', 'lifting', 'electrical', 'excavation', 'blinding', 'road_closure')),
  state text not null check (state in (
    'draft', 'pending', 'approved', 'active', 'suspended', 'closed', 'rejected', 'cancelled', 'expired')),
  description text not null,
  location text not null,
  area_id uuid not null,
  equipment_id uuid,
  work_order_id uuid,
  linked_permit_id uuid check (linked_permit_id <> id),
  start_at timestamptz not null,
  end_at timestamptz not null,
  hot_work_zone text check (hot_work_zone in ('live_equipment', 'hazardous_area', 'other')),
  height_meters double precision,
  height_hazard_factors text[] not null,
  load_tonnes double precision,
  grade text check (grade in ('special', '1', '2', '3', '4')),
  grade_upgrade text check (grade_upgrade in ('night', 'weekend', 'holiday', 'hazard_factor')),
  requester_id uuid not null,
  attendant_id uuid,
  unfilled_roles text[] not null,
  gas_test_pct double precision,
  needs_release boolean not null,
  started_at timestamptz,
  closed_out_at timestamptz,
  closed_at timestamptz,
  expiry_warned_at timestamptz,
  retest_prompted_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  unique (number, plant_id),
  unique (id, plant_id, requester_id),
  foreign key (plant_id, area_id) references areas (plant_id, id),
  foreign key (plant_id, equipment_id) references equipment (plant_id, id),
  foreign key (plant_id, work_order_id) references work_orders (plant_id, id),
  foreign key (plant_id, linked_permit_id) references permits (plant_id, id),
  foreign key (plant_id, requester_id) references users (plant_id, id),
  foreign key (plant_id, attendant_id) references users (plant_id, id),
  check (end_at > start_at and end_at - start_at <= interval '8 hours'),
  check (state <> 'active' or (started_at is not null and attendant_id is not null and not needs_release)),
  check ((closed_at is not null) = (
    state in ('closed', 'rejected', 'cancelled') or (state = 'expired' and (started_at is null or closed_out_at is not null))))
);
create index on permits (plant_id, created_at, id);
create index on permits (plant_id, closed_at);
create index on permits (plant_id, start_at, id);
create index on permits (area_id, created_at, id);
create index on permits (equipment_id, created_at, id) where equipment_id is not null;
create index on permits (work_order_id) where work_order_id is not null;
call grant_plant_access('permits', 'select, insert, update');
call track_changes('permits', 'permit');

create function is_own_draft(permit_id uuid) returns boolean language sql stable
  return exists (select from permits where id = permit_id and state = 'draft' and requester_id = current_user_id());

create table permit_approvers (
  plant_id uuid not null default current_plant_id(),
  permit_id uuid not null,
  row_index integer not null,
  user_id uuid not null,
  -- A copy of the permit's column, so that a constraint can compare the two.
  requester_id uuid not null check (requester_id <> user_id),
  primary key (permit_id, plant_id, user_id),
  foreign key (plant_id, permit_id, requester_id) references permits (plant_id, id, requester_id) on update cascade,
  foreign key (plant_id, user_id) references users (plant_id, id)
);
call grant_plant_access('permit_approvers', 'select, insert, delete');
call track_changes('permit_approvers', 'permit', 'permit_id');
-- An admin replaces an approver by deactivating them.
create policy frozen_inserts on permit_approvers as restrictive for insert
  with check (is_own_draft(permit_id) or has_any_role('admin'));
create policy frozen_deletes on permit_approvers as restrictive for delete
  using (is_own_draft(permit_id) or has_any_role('admin'));

create table permit_workers (
  plant_id uuid not null default current_plant_id(),
  permit_id uuid not null,
  row_index integer not null,
  name text not null,
  user_id uuid,
  certificate_expires_on date,
  primary key (permit_id, plant_id, row_index),
  foreign key (plant_id, permit_id) references permits (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id)
);
call grant_plant_access('permit_workers', 'select, insert, delete');
call track_changes('permit_workers', 'permit', 'permit_id');
create policy frozen_inserts on permit_workers as restrictive for insert with check (is_own_draft(permit_id));
create policy frozen_deletes on permit_workers as restrictive for delete using (is_own_draft(permit_id));

create table permit_measures (
  plant_id uuid not null default current_plant_id(),
  permit_id uuid not null,
  row_index integer not null,
  id uuid not null,
  key text,
  text text not null,
  checked boolean not null,
  not_applicable_reason text,
  checked_by_id uuid,
  checked_at timestamptz,
  primary key (permit_id, plant_id, row_index),
  foreign key (plant_id, permit_id) references permits (plant_id, id),
  foreign key (plant_id, checked_by_id) references users (plant_id, id),
  check ((checked or not_applicable_reason is not null) = (checked_by_id is not null and checked_at is not null))
);
call grant_plant_access(
  'permit_measures', 'select, insert, delete, update (checked, not_applicable_reason, checked_by_id, checked_at)');
call track_changes('permit_measures', 'permit', 'permit_id');
create policy frozen_inserts on permit_measures as restrictive for insert with check (is_own_draft(permit_id));
create policy frozen_deletes on permit_measures as restrictive for delete using (is_own_draft(permit_id));
create policy requester_checks on permit_measures as restrictive for update using (true)
  with check (exists (select from permits where permits.id = permit_id and requester_id = current_user_id()));

create table permit_approvals (
  plant_id uuid not null default current_plant_id(),
  permit_id uuid not null,
  row_index integer not null,
  user_id uuid not null,
  decision text not null check (decision in ('approved', 'rejected')),
  note text,
  at timestamptz not null,
  primary key (permit_id, plant_id, user_id),
  -- Deferred, because a change of one approver rewrites the permit's list.
  foreign key (plant_id, permit_id, user_id) references permit_approvers (plant_id, permit_id, user_id)
    deferrable initially deferred
);
call grant_plant_access('permit_approvals', 'select, insert');
call track_changes('permit_approvals', 'permit', 'permit_id');
create policy actor_and_role on permit_approvals as restrictive for insert with check (
  user_id = current_user_id()
  and (has_any_role('supervisor', 'ehs') or exists (select from plants where plant_manager_id = user_id)));

create table permit_gas_tests (
  plant_id uuid not null default current_plant_id(),
  permit_id uuid not null,
  row_index integer not null,
  id uuid not null,
  tester_id uuid not null,
  sample_point text,
  flammable_pct double precision not null check (flammable_pct between 0 and 100),
  lel_class text not null check (lel_class in ('at_least_4', 'below_4')),
  oxygen_pct double precision check (oxygen_pct between 0 and 100),
  toxic_readings jsonb not null,
  passed boolean not null,
  at timestamptz not null,
  received_at timestamptz not null check (received_at >= at),
  primary key (permit_id, plant_id, row_index),
  foreign key (plant_id, permit_id) references permits (plant_id, id),
  foreign key (plant_id, tester_id) references users (plant_id, id)
);
call grant_plant_access('permit_gas_tests', 'select, insert');
call track_changes('permit_gas_tests', 'permit', 'permit_id');
create policy actor on permit_gas_tests as restrictive for insert with check (tester_id = current_user_id());

create table permit_entries (
  plant_id uuid not null default current_plant_id(),
  permit_id uuid not null,
  row_index integer not null,
  id uuid not null,
  name text not null,
  user_id uuid,
  direction text not null check (direction in ('in', 'out')),
  recorder_id uuid not null,
  at timestamptz not null,
  received_at timestamptz not null,
  primary key (permit_id, plant_id, row_index),
  foreign key (plant_id, permit_id) references permits (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id),
  foreign key (plant_id, recorder_id) references users (plant_id, id)
);
call grant_plant_access('permit_entries', 'select, insert');
call track_changes('permit_entries', 'permit', 'permit_id');
create policy actor on permit_entries as restrictive for insert with check (recorder_id = current_user_id());

create table permit_events (
  like hazard_events including all,
  foreign key (plant_id, record_id) references permits (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id),
  foreign key (plant_id, target_user_id) references users (plant_id, id)
);
call grant_plant_access('permit_events', 'select, insert');
call track_changes('permit_events', 'permit', 'record_id');

create policy actor_and_action on permit_events as restrictive for insert with check (
  user_id is not distinct from current_user_id() and exists (
    select from permits where permits.id = record_id and case
      when action in ('created', 'submitted', 'started', 'resumed') then user_id = requester_id
      when action in ('approved', 'rejected', 'released') then exists (
        select from permit_approvers where permit_id = record_id and user_id = current_user_id())
      when action = 'linked_rejected' then exists (
        select from permit_approvers where permit_id = linked_permit_id and user_id = current_user_id())
      when action in ('cancelled', 'closed', 'closed_out') then user_id = requester_id or has_any_role('supervisor')
      when action in ('suspended', 'gas_test_failed') then user_id is not null
      when action in ('transferred', 'stopped_by_deactivation') then has_any_role('admin')
      when action = 'expired' then has_any_role('job')
    end));
