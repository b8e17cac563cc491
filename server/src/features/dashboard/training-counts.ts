import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import { countAssignments, type TrainingCounts } from '@plant-safety/domain/training/training-progress';
import { getTrainingStatus, type TrainingStatus } from '@plant-safety/domain/training/training-status';
import { sql } from 'kysely';
import type { Transaction } from '../../database/tables';
import type { FigureScope } from './figure-queries';

/**
 * The totals of `GET /training-progress`. It groups equal assignments in SQL, because reading 12,000 of them one by
 * one takes longer than all other figures together.
 */
export async function countTrainingAssignments(
  transaction: Transaction,
  { areaId, now, timeZone }: FigureScope,
): Promise<TrainingCounts> {
  const lastPasses = transaction
    .selectFrom('trainingRecords')
    .distinctOn(['userId', 'courseId'])
    .select(['userId', 'courseId', 'passed', 'validUntil'])
    .where('passed', '=', true)
    .orderBy('userId')
    .orderBy('courseId')
    .orderBy('at', 'desc');
  const coversArea = sql<boolean>`coalesce((select bool_or(area_id = ${areaId}) from user_areas where user_id = users.id), true)`;
  const groups = await transaction
    .selectFrom('courseAssignees')
    .innerJoin('courses', 'courses.id', 'courseAssignees.courseId')
    .innerJoin('users', 'users.id', 'courseAssignees.userId')
    .leftJoin(lastPasses.as('pass'), (join) =>
      join.onRef('pass.userId', '=', 'courseAssignees.userId').onRef('pass.courseId', '=', 'courseAssignees.courseId'),
    )
    .select(['dueOn', 'passed', 'validUntil', sql<number>`count(*)`.as('assignmentCount')])
    .where('courses.archivedAt', 'is', null)
    .where('users.active', '=', true)
    .$if(areaId !== undefined, (query) => query.where(coversArea))
    .groupBy(['dueOn', 'passed', 'validUntil'])
    .execute();

  const today = toLocalDate(now, timeZone);
  const statuses = groups.flatMap(({ dueOn, passed, validUntil, assignmentCount }) =>
    Array<TrainingStatus>(assignmentCount).fill(getTrainingStatus(dueOn, passed ? { validUntil } : null, today)),
  );
  return countAssignments(statuses);
}
