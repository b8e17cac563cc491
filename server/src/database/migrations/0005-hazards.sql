create table hazards (
  plant_id uuid not null,
  id uuid not null,
  number text not null,
  state text not null check (state in ('reported', 'assigned', 'fixing', 'awaiting_verify', 'closed', 'rejected')),
  grade text not null check (grade in ('general', 'major')),
  title text not null,
  description text not null,
  photo_urls text[] not null,
  fix_photo_urls text[] not null,
  area_id uuid not null,
  equipment_id uuid,
  risk_point_id uuid,
  round_id uuid,
  checkpoint_id uuid,
  reporter_id uuid not null,
  assignee_id uuid,
  due_at timestamptz,
  interim_control text,
  clause text,
  rectification_measures text,
  rectification_funds text,
  emergency_plan text,
  escalates_at timestamptz,
  escalated_at timestamptz,
  overdue_notified_at timestamptz,
  closed_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  unique (number, plant_id),
  foreign key (plant_id, area_id) references areas (plant_id, id),
  foreign key (plant_id, equipment_id) references equipment (plant_id, id),
  foreign key (plant_id, reporter_id) references users (plant_id, id),
  foreign key (plant_id, assignee_id) references users (plant_id, id),
  check (state in ('reported', 'rejected') or (assignee_id is not null and due_at is not null)),
  check (clause is null or grade = 'major'),
  check ((state in ('closed', 'rejected')) = (closed_at is not null))
);
create index on hazards (plant_id, created_at, id);
create index on hazards (plant_id, closed_at);
create index on hazards (equipment_id, created_at, id) where equipment_id is not null;
call grant_plant_access('hazards', 'select, insert, update');
call track_changes('hazards', 'hazard');

create table hazard_events (
  plant_id uuid not null default current_plant_id(),
  record_id uuid not null,
  event_index integer not null,
  id uuid not null,
  action text not null,
  user_id uuid,
  target_user_id uuid,
  note text,
  at timestamptz not null,
  received_at timestamptz not null,
  primary key (record_id, plant_id, event_index),
  foreign key (plant_id, record_id) references hazards (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id),
  foreign key (plant_id, target_user_id) references users (plant_id, id)
);
call grant_plant_access('hazard_events', 'select, insert');
call track_changes('hazard_events', 'hazard', 'record_id');

create policy actor_and_action on hazard_events as restrictive for insert with check (
  user_id is not distinct from current_user_id() and exists (
    select from hazards where hazards.id = record_id and case
      when action = 'reported' then user_id = reporter_id
      when action in ('assigned', 'unassigned') then has_any_role('supervisor', 'ehs', 'admin')
      when action in ('upgraded', 'downgraded', 'rejected') then has_any_role('supervisor', 'ehs')
      when action in ('started', 'completed') then user_id = assignee_id
      when action in ('verified', 'verification_failed')
        then user_id <> assignee_id and (user_id = reporter_id or has_any_role('supervisor'))
      when action = 'repaired' then true -- Restricted by the policy work_order_roles.
      when action = 'escalated' then has_any_role('job')
    end));
