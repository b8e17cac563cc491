import { z } from 'zod';
import { getSuccessPct } from '../dashboard/dashboard-figures';
import { idSchema, localDateSchema } from '../records/field-schemas';
import { trainingRecordSchema } from './training-record-schema';
import { hasValidPass, isTrainingOverdue, TRAINING_STATES, type TrainingStatus } from './training-status';

/** The status of one active member in one unarchived course. */
const assignmentSchema = z.object({
  courseId: idSchema,
  userId: idSchema,
  state: z.enum(TRAINING_STATES),
  dueOn: localDateSchema.nullable(),
  /** The last pass, else the last failed attempt. */
  result: trainingRecordSchema.pick({ score: true, passed: true, validUntil: true, at: true }).nullable(),
});

const countsSchema = z.object({
  assignmentCount: z.int(),
  /** The assignments that have a valid pass. */
  passCount: z.int(),
  overdueCount: z.int(),
});

export const trainingCompletionSchema = countsSchema.extend({
  courses: z.array(countsSchema.extend({ id: idSchema })),
  users: z.array(countsSchema.extend({ id: idSchema })),
});
export const trainingCompletionFilterSchema = z.object({ areaId: idSchema.optional() });
export const courseProgressSchema = z.object({ assignments: z.array(assignmentSchema) });
export const learnerProgressSchema = courseProgressSchema.extend({ classHoursThisYear: z.number() });

export type TrainingAssignment = z.infer<typeof assignmentSchema>;
export type TrainingCounts = z.infer<typeof countsSchema>;
export type TrainingCompletion = z.infer<typeof trainingCompletionSchema>;
export type CourseProgress = z.infer<typeof courseProgressSchema>;
export type LearnerProgress = z.infer<typeof learnerProgressSchema>;

export function countAssignments(statuses: readonly TrainingStatus[]): TrainingCounts {
  return {
    assignmentCount: statuses.length,
    passCount: statuses.filter(hasValidPass).length,
    overdueCount: statuses.filter(isTrainingOverdue).length,
  };
}

function countAssignmentsBy(
  assignments: readonly TrainingAssignment[],
  groupField: 'courseId' | 'userId',
): (TrainingCounts & { id: string })[] {
  const groupsById = new Map<string, TrainingAssignment[]>();
  for (const assignment of assignments) {
    const group = groupsById.get(assignment[groupField]) ?? [];
    group.push(assignment);
    groupsById.set(assignment[groupField], group);
  }
  return [...groupsById].map(([id, group]) => ({ id, ...countAssignments(group) }));
}

export function summarizeAssignments(assignments: readonly TrainingAssignment[]): TrainingCompletion {
  return {
    ...countAssignments(assignments),
    courses: countAssignmentsBy(assignments, 'courseId'),
    users: countAssignmentsBy(assignments, 'userId'),
  };
}

/** Rounded down, so that 100 means every assignment. Null without assignments. */
export function getCompletionPercentage({ assignmentCount, passCount }: TrainingCounts): number | null {
  return getSuccessPct(passCount, assignmentCount - passCount);
}
