import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import { canReadTrainingProgress } from '@plant-safety/domain/training/training-permissions';
import {
  summarizeAssignments,
  type CourseProgress,
  type LearnerProgress,
  type TrainingAssignment,
  type TrainingCompletion,
} from '@plant-safety/domain/training/training-progress';
import { getTrainingStatus, sumClassHours } from '@plant-safety/domain/training/training-status';
import { coversArea } from '@plant-safety/domain/users/user-roles';
import { ROLES } from '@plant-safety/domain/users/user-schema';
import type { RequestContext } from '../../database/transaction-context';
import { getPlant } from '../plants/plant-repository';
import { getUser, listActiveUsers } from '../users/user-repository';
import { getCourse } from './course-repository';
import { listAssignmentRows, type AssignmentFilter } from './training-progress-repository';
import { listLearnerPasses } from './training-record-repository';

export async function listTrainingAssignments(
  { transaction, plantId, actor, now }: RequestContext,
  filter: AssignmentFilter,
): Promise<TrainingAssignment[]> {
  assertAllowed(canReadTrainingProgress(actor), actor, 'read training progress');
  const today = toLocalDate(now, (await getPlant(transaction, plantId)).timeZone);
  const rows = await listAssignmentRows(transaction, filter);
  return rows.map(({ courseDueOn, ...row }) => ({
    ...row,
    ...getTrainingStatus(courseDueOn, row.result?.passed ? row.result : null, today),
  }));
}

async function listAreaUserIds({ transaction }: RequestContext, areaId: string): Promise<string[]> {
  const users = await listActiveUsers(transaction, { roles: [...ROLES] });
  return users.filter((user) => coversArea(user, areaId)).map(({ id }) => id);
}

/** Counts assignments and valid passes, for the whole plant or for the users who cover `areaId`. */
export async function getTrainingCompletion(context: RequestContext, areaId?: string): Promise<TrainingCompletion> {
  const userIds = areaId ? await listAreaUserIds(context, areaId) : undefined;
  return summarizeAssignments(await listTrainingAssignments(context, { userIds }));
}

export async function getCourseProgress(context: RequestContext, courseId: string): Promise<CourseProgress> {
  const course = await getCourse(context.transaction, courseId);
  return { assignments: await listTrainingAssignments(context, { courseId: course.id }) };
}

export async function getLearnerProgress(context: RequestContext, userId: string): Promise<LearnerProgress> {
  const { transaction, plantId, now } = context;
  const learner = await getUser(transaction, userId);
  const assignments = await listTrainingAssignments(context, { userIds: [learner.id] });
  const { timeZone } = await getPlant(transaction, plantId);
  const passes = await listLearnerPasses(transaction, learner.id);
  return { assignments, classHoursThisYear: sumClassHours(passes, toLocalDate(now, timeZone), timeZone) };
}
