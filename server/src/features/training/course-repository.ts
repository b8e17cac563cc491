import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { Course, CourseFilter, Question, QuestionInput } from '@plant-safety/domain/training/course-schema';
import { canReadTrainingProgress } from '@plant-safety/domain/training/training-permissions';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

const questionsWithoutAnswers = sql<Question[]>`(
  select json_agg(json_build_object('text', text, 'options', options) order by question_index)
  from course_questions where course_id = courses.id)`;

// Row-level security hides course_answers from everyone but editors, and json_strip_nulls then omits the field.
const questionsWithReadableAnswers = sql<Question[]>`(
  select json_agg(
    json_strip_nulls(json_build_object('text', text, 'options', options, 'answer', answer)) order by question_index)
  from course_questions left join course_answers using (course_id, question_index) where course_id = courses.id)`;

function selectCourses(
  transaction: Transaction,
  questions: RawBuilder<Question[]>,
): SelectQueryBuilder<Tables, 'courses', Course> {
  const assigneeIds = sql<string[]>`array(
    select user_id from course_assignees join users on users.id = user_id
    where course_id = courses.id and active order by user_id)`;
  return transaction
    .selectFrom('courses')
    .selectAll()
    .select([questions.as('questions'), assigneeIds.as('assigneeIds')]);
}

function selectUnarchivedCourses(
  transaction: Transaction,
  assigneeId: string | undefined,
): SelectQueryBuilder<Tables, 'courses', Course> {
  const query = selectCourses(transaction, questionsWithoutAnswers).where('archivedAt', 'is', null);
  if (assigneeId === undefined) return query;
  return query.where(sql<boolean>`id in (select course_id from course_assignees where user_id = ${assigneeId})`);
}

/** Includes the answers when the actor is an editor. */
export async function getCourse(transaction: Transaction, courseId: string): Promise<Course> {
  const query = selectCourses(transaction, questionsWithReadableAnswers).where('id', '=', courseId);
  return requireRow(await query.executeTakeFirst(), 'course', courseId);
}

export async function getCourseForUpdate(transaction: Transaction, courseId: string): Promise<Course> {
  await lockRows(transaction, 'courses', [courseId]);
  return getCourse(transaction, courseId);
}

export function listCourses(transaction: Transaction, { assigneeId, ...filter }: CourseFilter): Promise<Page<Course>> {
  return selectPage(selectUnarchivedCourses(transaction, assigneeId), filter, {
    timeColumn: 'createdAt',
    searchExpressions: ['title'],
  });
}

/** The unarchived courses, with the answers when the actor is an editor. */
export function listCoursesWithAnswers(transaction: Transaction): Promise<Course[]> {
  return selectCourses(transaction, questionsWithReadableAnswers).where('archivedAt', 'is', null).execute();
}

export function listWorkingSetCourses(
  { transaction, actor }: RequestContext,
  changedIds: ChangedIds,
): Promise<Course[]> {
  const assigneeId = canReadTrainingProgress(actor) ? undefined : actor.id;
  return selectUnarchivedCourses(transaction, assigneeId).where(matchChangedIds(changedIds)).execute();
}

export async function insertCourseRow(transaction: Transaction, course: Course): Promise<void> {
  const { questions, assigneeIds, ...row } = course;
  await transaction.insertInto('courses').values(row).execute();
}

export async function updateCourseRow(transaction: Transaction, course: Course): Promise<void> {
  const { id, questions, assigneeIds, ...columns } = course;
  assertOneRowUpdated(await transaction.updateTable('courses').set(columns).where('id', '=', id).executeTakeFirst());
}

export async function replaceCourseQuestions(
  transaction: Transaction,
  courseId: string,
  questions: QuestionInput[],
): Promise<void> {
  const questionRows = questions.map(({ text, options }, questionIndex) => ({
    courseId,
    questionIndex,
    text,
    options,
  }));
  const answerRows = questions.map(({ answer }, questionIndex) => ({ courseId, questionIndex, answer }));
  await transaction.deleteFrom('courseQuestions').where('courseId', '=', courseId).execute();
  await transaction.insertInto('courseQuestions').values(questionRows).execute();
  await transaction.insertInto('courseAnswers').values(answerRows).execute();
}

export async function replaceCourseAssignees(
  transaction: Transaction,
  courseId: string,
  userIds: string[],
): Promise<void> {
  await transaction
    .deleteFrom('courseAssignees')
    .where('courseId', '=', courseId)
    .where(sql<boolean>`user_id <> all(${userIds})`)
    .execute();
  if (userIds.length === 0) return;
  await transaction
    .insertInto('courseAssignees')
    .values(userIds.map((userId) => ({ courseId, userId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
