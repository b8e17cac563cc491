import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import type { TrainingAssignment } from '@plant-safety/domain/training/training-progress';
import { sql } from 'kysely';
import type { Transaction } from '../../database/tables';

export interface AssignmentFilter {
  courseId?: string;
  userIds?: string[];
}

type AssignmentRow = Pick<TrainingAssignment, 'courseId' | 'userId' | 'result'> & { courseDueOn: LocalDate | null };

const lastPassOrAttempt = sql<TrainingAssignment['result']>`(
  select json_build_object('score', score, 'passed', passed, 'validUntil', valid_until, 'at', format_instant(at))
  from training_records
  where training_records.user_id = users.id and training_records.course_id = courses.id
  order by passed desc, at desc
  limit 1)`;

/** The assignments of active members to unarchived courses. */
export function listAssignmentRows(
  transaction: Transaction,
  { courseId, userIds }: AssignmentFilter,
): Promise<AssignmentRow[]> {
  let query = transaction
    .selectFrom('courseAssignees')
    .innerJoin('courses', 'courses.id', 'courseId')
    .innerJoin('users', 'users.id', 'userId')
    .select(['courseId', 'userId', 'dueOn as courseDueOn', lastPassOrAttempt.as('result')])
    .where('courses.archivedAt', 'is', null)
    .where('users.active', '=', true);
  if (courseId) query = query.where('courseId', '=', courseId);
  if (userIds) query = query.where(sql<boolean>`user_id = any(${userIds})`);
  return query.execute();
}
