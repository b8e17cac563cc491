-- Roles are shared by the cluster, so another database may have created this one, also concurrently.
do $$ begin
  if not exists (select from pg_roles where rolname = 'plant_safety_app') then
    create role plant_safety_app nologin;
  end if;
exception when duplicate_object or unique_violation then null;
end $$;

do $$ begin
  if not pg_has_role('plant_safety_app', 'usage') then
    grant plant_safety_app to current_user;
  end if;
end $$;

-- The server sets these three settings at the start of each transaction.
create function current_plant_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.plant_id', true), '')::uuid;

create function current_user_id() returns uuid language sql stable parallel safe
  return nullif(current_setting('app.user_id', true), '')::uuid;

-- A scheduled job has no user and the single role 'job'.
create function has_any_role(variadic roles text[]) returns boolean language sql stable parallel safe
  return coalesce(string_to_array(current_setting('app.roles', true), ',') && roles, false);

-- Formats a timestamp inside a JSON value like Date.toISOString.
create function format_instant(instant timestamptz) returns text language sql stable parallel safe
  return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Applies the steps of normalizeSearchText. The `case` and `replace` only spare the two slow functions most work.
create function normalize_search_text(content text) returns text language sql immutable parallel safe
  return regexp_replace(
    replace(lower(case when content is nfkc normalized then content else normalize(content, nfkc) end), ' ', ''),
    '[\s\-_./]', '', 'g');

-- Grants privileges to the application role and limits them to rows of the current plant.
create procedure grant_plant_access(table_name regclass, privileges text) language plpgsql as $$ begin
  execute format('alter table %s enable row level security', table_name);
  execute format('create policy plant_scope on %s using (plant_id = (select current_plant_id()))', table_name);
  execute format('grant %s on %s to plant_safety_app', privileges, table_name);
end $$;

-- Limits the writes of a configuration table to some roles. Other roles can still lock its rows.
create procedure restrict_writes(table_name regclass, variadic roles text[]) language plpgsql as $$
declare
  condition text := format('(select has_any_role(variadic %L::text[]))', roles);
begin
  execute format('create policy insert_roles on %s as restrictive for insert with check (%s)', table_name, condition);
  execute format('create policy update_roles on %s as restrictive for update using (true) with check (%s)', table_name, condition);
  execute format('create policy delete_roles on %s as restrictive for delete using (%s)', table_name, condition);
end $$;

-- Phones take a new snapshot when the epoch changes. The restore procedure replaces it.
create table feed_epoch (epoch uuid not null);
insert into feed_epoch values (gen_random_uuid());
grant select on feed_epoch to plant_safety_app;

create sequence change_revisions cache 1;

create table changes (
  plant_id uuid not null,
  record_type text not null,
  record_id uuid not null,
  user_id uuid,
  revision bigint not null,
  primary key (record_id, record_type, plant_id)
);
create index on changes (plant_id, revision);
call grant_plant_access('changes', 'select');

-- Runs at commit. The plant's lock is held from here to the end of the commit, which makes revision order equal
-- commit order, so a cursor never passes a revision that is not yet visible.
create function record_change() returns trigger language plpgsql security definer set search_path from current as $$
declare
  changed_row jsonb := to_jsonb(coalesce(new, old));
  changed_plant_id uuid := changed_row ->> case tg_table_name when 'plants' then 'id' else 'plant_id' end;
  changed_record_id uuid := changed_row ->> tg_argv[1];
begin
  if changed_plant_id is null or changed_record_id is null then return null; end if;
  perform pg_advisory_xact_lock(hashtextextended(changed_plant_id::text, 0));
  insert into changes
    values (changed_plant_id, tg_argv[0], changed_record_id, (changed_row ->> tg_argv[2])::uuid, nextval('change_revisions'))
    on conflict (record_id, record_type, plant_id) do update set revision = excluded.revision;
  perform pg_notify('changes', changed_plant_id::text);
  return null;
end $$;

-- Publishes a table's writes in the change feed. For a child or join table, record_type and id_column name the
-- parent. owner_column makes the record private to one user.
create procedure track_changes(table_name regclass, record_type text, id_column text = 'id', owner_column text = '')
language plpgsql as $$ begin
  execute format(
    'create constraint trigger %I after insert or update or delete on %s deferrable initially deferred
     for each row execute function record_change(%L, %L, %L)',
    'track_' || record_type || '_' || id_column, table_name, record_type, id_column, owner_column);
end $$;
