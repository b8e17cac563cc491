import type { Equipment } from '@plant-safety/domain/equipment/equipment-schema';
import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import type { Route } from '@plant-safety/domain/routes/route-schema';
import type { Course, QuestionInput } from '@plant-safety/domain/training/course-schema';
import { sql, type Insertable } from 'kysely';
import type { Tables, Transaction } from '../../database/tables';
import { iterateBatches } from './batch-iterator';

export type CourseWithAnswers = Omit<Course, 'questions'> & { questions: QuestionInput[] };

/** Inserts `rows` in batches. A row whose id exists replaces the stored row. */
async function upsertRows<Table extends 'equipment' | 'riskPoints' | 'routes' | 'courses'>(
  transaction: Transaction,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  const assignments = Object.keys(rows[0] ?? {}).map((column) => sql`${sql.ref(column)} = excluded.${sql.ref(column)}`);
  for await (const batch of iterateBatches(rows)) {
    await transaction
      .insertInto(table)
      .values(batch)
      .modifyEnd(sql`on conflict (id, plant_id) do update set ${sql.join(assignments)}`)
      .execute();
  }
}

async function insertRows<Table extends keyof Tables>(
  transaction: Transaction,
  table: Table,
  rows: Insertable<Tables[Table]>[],
): Promise<void> {
  for await (const batch of iterateBatches(rows)) await transaction.insertInto(table).values(batch).execute();
}

async function deleteChildRows<Table extends keyof Tables>(
  transaction: Transaction,
  table: Table,
  parentColumn: keyof Tables[Table] & string,
  parents: { id: string }[],
): Promise<void> {
  const parentIds = parents.map(({ id }) => id);
  await sql`delete from ${sql.table(table)} where ${sql.ref(parentColumn)} = any(${parentIds})`.execute(transaction);
}

export function upsertEquipment(transaction: Transaction, equipment: Equipment[]): Promise<void> {
  return upsertRows(transaction, 'equipment', equipment);
}

export async function upsertRiskPoints(transaction: Transaction, riskPoints: RiskPoint[]): Promise<void> {
  const riskPointRows = riskPoints.map(({ equipmentIds, ...row }) => row);
  const linkRows = riskPoints.flatMap(({ id: riskPointId, equipmentIds }) =>
    equipmentIds.map((equipmentId, equipmentIndex) => ({ riskPointId, equipmentId, equipmentIndex })),
  );
  await upsertRows(transaction, 'riskPoints', riskPointRows);
  await deleteChildRows(transaction, 'riskPointEquipment', 'riskPointId', riskPoints);
  await insertRows(transaction, 'riskPointEquipment', linkRows);
}

export async function upsertRoutes(transaction: Transaction, routes: Route[]): Promise<void> {
  const routeRows = routes.map(({ assigneeIds, checkpoints, ...row }) => row);
  const assigneeRows = routes.flatMap(({ id: routeId, assigneeIds }) =>
    assigneeIds.map((userId) => ({ routeId, userId })),
  );
  const checkpointRows = routes.flatMap(({ id: routeId, version: routeVersion, checkpoints }) =>
    checkpoints.map((checkpoint, checkpointIndex) => ({ ...checkpoint, routeId, routeVersion, checkpointIndex })),
  );
  await upsertRows(transaction, 'routes', routeRows);
  await deleteChildRows(transaction, 'routeAssignees', 'routeId', routes);
  await insertRows(transaction, 'routeAssignees', assigneeRows);
  await insertRows(transaction, 'routeCheckpoints', checkpointRows);
}

/** Leaves the assignees as they are. */
export async function upsertCourses(transaction: Transaction, courses: CourseWithAnswers[]): Promise<void> {
  const courseRows = courses.map(({ questions, assigneeIds, ...row }) => row);
  const indexedQuestions = courses.flatMap(({ id: courseId, questions }) =>
    questions.map((question, questionIndex) => ({ ...question, courseId, questionIndex })),
  );
  const questionRows = indexedQuestions.map(({ answer, ...row }) => row);
  const answerRows = indexedQuestions.map(({ text, options, ...row }) => row);
  await upsertRows(transaction, 'courses', courseRows);
  await deleteChildRows(transaction, 'courseQuestions', 'courseId', courses);
  await insertRows(transaction, 'courseQuestions', questionRows);
  await insertRows(transaction, 'courseAnswers', answerRows);
}
