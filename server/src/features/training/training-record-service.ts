import { assertValidAttempt } from '@plant-safety/domain/training/quiz-rules';
import type { AttemptInput, TrainingRecord } from '@plant-safety/domain/training/training-record-schema';
import type { RequestContext } from '../../database/transaction-context';
import { getCourseForUpdate } from './course-repository';
import { getTrainingRecord, insertGradedAttempt } from './training-record-repository';

export async function gradeAttempt(
  context: RequestContext,
  courseId: string,
  input: AttemptInput,
): Promise<TrainingRecord> {
  const { transaction, actor, now, commandId } = context;
  const course = await getCourseForUpdate(transaction, courseId);
  assertValidAttempt(actor, course, input);
  const id = input.id ?? commandId;
  await insertGradedAttempt(transaction, { id, courseId, answers: input.answers, at: now });
  return getTrainingRecord(transaction, id);
}
