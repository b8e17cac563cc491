create table handovers (
  plant_id uuid not null,
  id uuid not null,
  area_id uuid not null,
  state text not null check (state in ('awaiting_acceptance', 'accepted')),
  shift_kind text not null check (shift_kind in ('day', 'evening', 'night')),
  shift_start_at timestamptz not null,
  shift_end_at timestamptz not null check (shift_end_at > shift_start_at),
  -- An immutable copy of other records' fields at created_at. No query reads inside it.
  summary jsonb not null,
  note text not null,
  author_id uuid not null,
  recipient_id uuid check (recipient_id <> author_id),
  acceptor_id uuid check (acceptor_id <> author_id),
  accepted_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, area_id) references areas (plant_id, id),
  foreign key (plant_id, author_id) references users (plant_id, id),
  foreign key (plant_id, recipient_id) references users (plant_id, id),
  foreign key (plant_id, acceptor_id) references users (plant_id, id),
  check ((state = 'accepted') = (acceptor_id is not null)),
  check ((state = 'accepted') = (accepted_at is not null))
);
-- An accepted handover permits another in the same shift, for a relief before the shift ends.
create unique index duplicate_handover on handovers (area_id, plant_id, shift_start_at) where accepted_at is null;
create index on handovers (plant_id, created_at, id);
create index on handovers (area_id, created_at, id);
create index on handovers (area_id, shift_end_at);
create index on handovers (plant_id, accepted_at);
call grant_plant_access('handovers', 'select, insert, update (state, acceptor_id, accepted_at)');
create policy author_only on handovers as restrictive for insert
  with check (author_id = current_user_id() and acceptor_id is null);
create policy acceptor_only on handovers as restrictive for update
  using (true) with check (acceptor_id = current_user_id());
call track_changes('handovers', 'handover');
