create table courses (
  plant_id uuid not null references plants,
  id uuid not null,
  title text not null,
  material_text text,
  material_url text,
  material_name text,
  quiz_version integer not null,
  pass_mark integer not null check (pass_mark between 1 and 100),
  due_on date,
  class_hours numeric not null check (class_hours >= 0),
  validity_months integer check (validity_months > 0),
  reminded_at timestamptz,
  version integer not null,
  archived_at timestamptz,
  created_at timestamptz not null,
  primary key (id, plant_id)
);
create index on courses (plant_id, created_at, id);
call grant_plant_access('courses', 'select, insert, update');
call restrict_writes('courses', 'ehs', 'admin');
call track_changes('courses', 'course');

create table course_assignees (
  plant_id uuid not null default current_plant_id(),
  course_id uuid not null,
  user_id uuid not null,
  primary key (course_id, user_id),
  foreign key (plant_id, course_id) references courses (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id)
);
create index on course_assignees (user_id);
call grant_plant_access('course_assignees', 'select, insert, delete');
call restrict_writes('course_assignees', 'ehs', 'admin');
call track_changes('course_assignees', 'course', 'course_id');

create table course_questions (
  plant_id uuid not null default current_plant_id(),
  course_id uuid not null,
  question_index integer not null check (question_index >= 0),
  text text not null,
  options text[] not null check (cardinality(options) >= 2),
  primary key (course_id, plant_id, question_index),
  foreign key (plant_id, course_id) references courses (plant_id, id)
);
call grant_plant_access('course_questions', 'select, insert, delete');
call restrict_writes('course_questions', 'ehs', 'admin');
call track_changes('course_questions', 'course', 'course_id');

-- Separate from course_questions because a policy hides rows, not columns.
create table course_answers (
  plant_id uuid not null default current_plant_id(),
  course_id uuid not null,
  question_index integer not null,
  answer integer not null check (answer >= 0),
  primary key (course_id, plant_id, question_index),
  foreign key (course_id, plant_id, question_index) references course_questions on delete cascade
);
call grant_plant_access('course_answers', 'select, insert');
create policy editors_only on course_answers as restrictive using ((select has_any_role('ehs', 'admin')));

-- Only grade_attempt inserts into the next three tables.
create table training_records (
  plant_id uuid not null,
  id uuid not null,
  course_id uuid not null,
  user_id uuid not null,
  course_title text not null,
  pass_mark integer not null,
  correct_count integer not null,
  question_count integer not null,
  score integer not null generated always as (100 * correct_count / question_count) stored,
  passed boolean not null,
  class_hours numeric not null,
  valid_until date,
  at timestamptz not null,
  primary key (id, plant_id),
  foreign key (plant_id, course_id) references courses (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id),
  check (correct_count between 0 and question_count),
  check (passed = (score >= pass_mark)),
  check (passed or valid_until is null)
);
create index on training_records (plant_id, at, id);
create index on training_records (course_id, at, id);
create index on training_records (user_id, course_id, passed, at);
call grant_plant_access('training_records', 'select');
create policy owner_or_manager_reads on training_records as restrictive for select
  using (user_id = (select current_user_id()) or (select has_any_role('supervisor', 'ehs', 'admin')));
call track_changes('training_records', 'training_record', 'id', 'user_id');

create table training_responses (
  plant_id uuid not null,
  record_id uuid not null,
  question_index integer not null,
  question_text text not null,
  chosen_option text not null,
  correct_option text not null,
  primary key (record_id, plant_id, question_index),
  foreign key (plant_id, record_id) references training_records (plant_id, id)
);
call grant_plant_access('training_responses', 'select');
-- A supervisor reads other members' records, but may also be a learner of the same course.
create policy owner_reads_after_pass on training_responses as restrictive for select using (
  (select passed and user_id = current_user_id() from training_records where id = record_id));

-- The last passes whose learners have not yet been told that the course is due again.
create table pending_renewals (
  plant_id uuid not null,
  course_id uuid not null,
  user_id uuid not null,
  valid_until date,
  primary key (course_id, user_id),
  foreign key (plant_id, course_id) references courses (plant_id, id),
  foreign key (plant_id, user_id) references users (plant_id, id)
);
create index on pending_renewals (plant_id, valid_until);
call grant_plant_access('pending_renewals', 'select, delete');
create policy jobs_only on pending_renewals as restrictive using ((select has_any_role('job')));

-- Grades and stores an attempt of the current user. It runs as the table owner, so it repeats the checks of plant and
-- assignment. chosen_answers holds zero-based option indexes, and SQL arrays are one-based.
create function grade_attempt(attempt_id uuid, attempted_course_id uuid, chosen_answers integer[], graded_at timestamptz)
returns void language plpgsql strict security definer as $$
declare
  course courses;
  counts record;
  is_passed boolean;
  last_valid_date date;
begin
  select * into course from courses
    where id = attempted_course_id and plant_id = current_plant_id() and archived_at is null
      and id in (select course_id from course_assignees where user_id = current_user_id())
    for share;
  if not found then
    raise insufficient_privilege using message = format('course %s is not assigned to app.user_id', attempted_course_id);
  end if;

  select
      count(*) as question_count,
      count(options[chosen_answers[question_index + 1] + 1]) as answered_count,
      count(*) filter (where answer = chosen_answers[question_index + 1]) as correct_count
    into counts
    from course_questions join course_answers using (plant_id, course_id, question_index)
    where plant_id = course.plant_id and course_id = course.id;
  -- Precedes the inserts, because the error of a violated constraint would contain correct_option.
  if counts.answered_count <> counts.question_count then
    raise invalid_parameter_value using message = 'chosen_answers does not select one option for each question';
  end if;

  is_passed := 100 * counts.correct_count >= course.pass_mark * counts.question_count;
  if is_passed then
    select (graded_at at time zone time_zone)::date + make_interval(months => course.validity_months)
      into last_valid_date from plants where id = course.plant_id;
    insert into pending_renewals values (course.plant_id, course.id, current_user_id(), last_valid_date)
      on conflict (course_id, user_id) do update set valid_until = excluded.valid_until;
  end if;

  insert into training_records (
    plant_id, id, course_id, user_id, course_title, pass_mark,
    correct_count, question_count, passed, class_hours, valid_until, at
  ) values (
    course.plant_id, attempt_id, course.id, current_user_id(), course.title, course.pass_mark,
    counts.correct_count, counts.question_count, is_passed, course.class_hours, last_valid_date, graded_at
  );
  insert into training_responses (plant_id, record_id, question_index, question_text, chosen_option, correct_option)
    select plant_id, attempt_id, question_index, text, options[chosen_answers[question_index + 1] + 1], options[answer + 1]
    from course_questions join course_answers using (plant_id, course_id, question_index)
    where plant_id = course.plant_id and course_id = course.id;
end $$;
-- pg_temp is searched first unless it is listed, which would let a temporary table replace course_answers.
do $$ begin
  execute format('alter function grade_attempt set search_path = %I, pg_temp', current_schema());
end $$;
revoke execute on function grade_attempt from public;
grant execute on function grade_attempt to plant_safety_app;
