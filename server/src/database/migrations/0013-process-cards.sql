create table process_cards (
  plant_id uuid not null,
  id uuid not null,
  area_id uuid not null,
  name text not null,
  version integer not null,
  archived_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, area_id) references areas (plant_id, id)
);
create index on process_cards (plant_id, created_at, id);
call grant_plant_access('process_cards', 'select, insert, update');
call restrict_writes('process_cards', 'ehs', 'admin');
-- Revisions and parameters change only with the card's row, so their tables need no trigger.
call track_changes('process_cards', 'process_card');

create table process_card_revisions (
  plant_id uuid not null default current_plant_id(),
  card_id uuid not null,
  version integer not null,
  user_id uuid not null,
  reason text check (version = 1 or reason is not null),
  at timestamptz not null,
  primary key (card_id, version, plant_id),
  foreign key (plant_id, card_id) references process_cards (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id)
);
call grant_plant_access('process_card_revisions', 'select, insert');
call restrict_writes('process_card_revisions', 'ehs', 'admin');
create policy author_only on process_card_revisions as restrictive for insert with check (user_id = current_user_id());

-- The identity of a parameter across the revisions of its card.
create table parameters (
  plant_id uuid not null default current_plant_id(),
  id uuid not null,
  card_id uuid not null,
  primary key (id, plant_id),
  unique (card_id, id, plant_id),
  foreign key (plant_id, card_id) references process_cards (plant_id, id)
);
call grant_plant_access('parameters', 'select, insert');
call restrict_writes('parameters', 'ehs', 'admin');

-- Immutable: each revision of a card has its own rows.
create table parameter_versions (
  plant_id uuid not null default current_plant_id(),
  card_id uuid not null,
  card_version integer not null,
  parameter_index integer not null,
  id uuid not null,
  name text not null,
  equipment_id uuid,
  unit text,
  min double precision,
  max double precision check (max >= min),
  consequence text not null,
  response text not null,
  primary key (card_id, card_version, plant_id, parameter_index),
  foreign key (plant_id, card_id, card_version) references process_card_revisions (plant_id, card_id, version),
  foreign key (plant_id, card_id, id) references parameters (plant_id, card_id, id),
  foreign key (plant_id, equipment_id) references equipment (plant_id, id),
  check (min is not null or max is not null)
);
call grant_plant_access('parameter_versions', 'select, insert');
call restrict_writes('parameter_versions', 'ehs', 'admin');

alter table route_checkpoints add foreign key (plant_id, parameter_id) references parameters (plant_id, id);
