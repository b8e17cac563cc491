create table files (
  plant_id uuid not null,
  id uuid not null,
  uploader_id uuid not null,
  content_type text not null check (content_type in ('image/jpeg', 'image/png', 'application/pdf')),
  storage_key text not null,
  created_at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, uploader_id) references users (plant_id, id)
);
call grant_plant_access('files', 'select, insert');

create table notifications (
  plant_id uuid not null default current_plant_id(),
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null,
  title text not null,
  body text not null,
  record_type text not null,
  record_id uuid not null,
  urgent boolean not null,
  read boolean not null default false,
  at timestamptz not null,
  -- The time of the next push attempt; null once delivery has ended.
  push_due_at timestamptz,
  push_attempt_count integer not null default 0,
  foreign key (plant_id, user_id) references users (plant_id, id)
);
create index on notifications (user_id, at, id);
create index on notifications (push_due_at) where push_due_at is not null;
call grant_plant_access('notifications', 'select, insert, update (read)');
create policy owner_reads on notifications as restrictive for select using (user_id = (select current_user_id()));
create policy owner_updates on notifications as restrictive for update using (user_id = (select current_user_id()));
-- Not track_changes: updates of the push columns are invisible to phones.
create constraint trigger track_notification_id after insert or update of read on notifications
  deferrable initially deferred for each row execute function record_change('notification', 'id', 'user_id');
