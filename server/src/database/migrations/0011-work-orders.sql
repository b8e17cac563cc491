create table maintenance_plans (
  plant_id uuid not null,
  id uuid not null,
  equipment_id uuid not null,
  kind text not null check (kind in ('preventive', 'statutory')),
  title text not null,
  description text not null,
  interval_days integer not null check (interval_days > 0),
  lead_days integer not null check (lead_days >= 0),
  next_due_on date not null,
  version integer not null,
  archived_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, equipment_id) references equipment (plant_id, id),
  check (kind <> 'statutory' or lead_days = 30)
);
create index on maintenance_plans (plant_id, created_at, id);
create index on maintenance_plans (equipment_id);
call grant_plant_access('maintenance_plans', 'select, insert, update');
call restrict_writes('maintenance_plans', 'supervisor', 'ehs', 'admin');
call track_changes('maintenance_plans', 'maintenance_plan');

create table work_orders (
  plant_id uuid not null,
  id uuid not null,
  number text not null,
  state text not null check (state in ('open', 'assigned', 'in_progress', 'done', 'verified', 'cancelled')),
  priority text not null check (priority in ('low', 'normal', 'urgent')),
  title text not null,
  description text not null,
  photo_urls text[] not null,
  completion_photo_urls text[] not null,
  equipment_id uuid not null,
  area_id uuid not null,
  hazard_id uuid,
  maintenance_plan_id uuid,
  requester_id uuid,
  assignee_id uuid,
  due_at timestamptz,
  overdue_notified_at timestamptz,
  started_at timestamptz,
  completed_at timestamptz,
  closed_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  unique (number, plant_id),
  foreign key (plant_id, equipment_id) references equipment (plant_id, id),
  foreign key (plant_id, area_id) references areas (plant_id, id),
  foreign key (plant_id, hazard_id) references hazards (plant_id, id),
  foreign key (plant_id, maintenance_plan_id) references maintenance_plans (plant_id, id),
  foreign key (plant_id, requester_id) references users (plant_id, id),
  foreign key (plant_id, assignee_id) references users (plant_id, id),
  check ((requester_id is null) = (maintenance_plan_id is not null)),
  check (state = 'cancelled' or (state = 'open') = (assignee_id is null)),
  check (state in ('open', 'assigned', 'cancelled') or started_at is not null),
  check ((state in ('verified', 'cancelled')) = (closed_at is not null))
);
create index on work_orders (plant_id, created_at, id);
create index on work_orders (plant_id, closed_at);
create index on work_orders (equipment_id, created_at, id);
create index on work_orders (hazard_id) where hazard_id is not null;
create index on work_orders (maintenance_plan_id, created_at, id) where maintenance_plan_id is not null;
create unique index one_open_order_per_plan on work_orders (maintenance_plan_id, plant_id) where closed_at is null;
call grant_plant_access('work_orders', 'select, insert, update');
call track_changes('work_orders', 'work_order');
-- A hazard record lists the assignees of its work orders.
call track_changes('work_orders', 'hazard', 'hazard_id');

create table work_order_events (
  like hazard_events including defaults,
  primary key (record_id, plant_id, event_index),
  foreign key (plant_id, record_id) references work_orders (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id),
  foreign key (plant_id, target_user_id) references users (plant_id, id)
);
call grant_plant_access('work_order_events', 'select, insert');
call track_changes('work_order_events', 'work_order', 'record_id');

create policy actor_and_action on work_order_events as restrictive for insert with check (
  user_id is not distinct from current_user_id() and exists (
    select from work_orders where work_orders.id = record_id and case
      when action = 'created' then user_id = requester_id
      when action = 'scheduled' then has_any_role('job')
      when action = 'rescheduled' then has_any_role('supervisor', 'ehs', 'admin')
      when action = 'assigned'
        then has_any_role('supervisor', 'admin') or (has_any_role('technician') and user_id = assignee_id)
      when action = 'unassigned' then has_any_role('admin')
      when action = 'taken' then has_any_role('technician') and user_id = assignee_id
      when action in ('started', 'completed') then user_id = assignee_id
      when action in ('verified', 'verification_failed')
        then user_id <> assignee_id and (user_id = requester_id or has_any_role('supervisor'))
      when action = 'cancelled' then has_any_role('supervisor') or (user_id = requester_id and started_at is null)
    end));

create table work_order_entries (
  plant_id uuid not null default current_plant_id(),
  work_order_id uuid not null,
  entry_index integer not null,
  id uuid not null,
  user_id uuid not null,
  labour_hours numeric(6, 2) not null check (labour_hours >= 0),
  at timestamptz not null,
  received_at timestamptz not null,
  primary key (work_order_id, plant_id, entry_index),
  foreign key (plant_id, work_order_id) references work_orders (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id)
);
call grant_plant_access('work_order_entries', 'select, insert');
call track_changes('work_order_entries', 'work_order', 'work_order_id');

-- The author is the current or a previous assignee.
create policy author on work_order_entries as restrictive for insert with check (
  user_id = current_user_id() and exists (
    select from work_order_events where record_id = work_order_id and target_user_id = current_user_id()));

create table work_order_parts (
  plant_id uuid not null default current_plant_id(),
  work_order_id uuid not null,
  entry_index integer not null,
  part_index integer not null,
  name text not null,
  qty integer not null check (qty > 0),
  primary key (work_order_id, plant_id, entry_index, part_index),
  foreign key (work_order_id, plant_id, entry_index) references work_order_entries
);
call grant_plant_access('work_order_parts', 'select, insert');
call track_changes('work_order_parts', 'work_order', 'work_order_id');

create policy author on work_order_parts as restrictive for insert with check (
  exists (
    select from work_order_entries as entry
    where (entry.work_order_id, entry.entry_index) = (work_order_parts.work_order_id, work_order_parts.entry_index)
      and entry.user_id = current_user_id()));

-- Adds the rules that read work orders to the policy actor_and_action of hazard_events.
create policy work_order_roles on hazard_events as restrictive for insert with check (
  case
    when action in ('verified', 'verification_failed')
      then not exists (select from work_orders where hazard_id = record_id and assignee_id = user_id)
    when action = 'repaired' then exists (
      select from work_orders
      where hazard_id = record_id and state = 'verified'
        and user_id <> assignee_id and (user_id = requester_id or has_any_role('supervisor')))
    else true
  end);
