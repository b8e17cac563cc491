import { z } from 'zod';
import { createFields, idSchema, instantSchema, localDateSchema } from '../records/field-schemas';
import { listFilterSchema } from '../records/list-schemas';
import { MAX_OPTION_COUNT, MAX_QUESTION_COUNT } from './course-schema';

const mistakeSchema = z.object({ questionText: z.string(), chosenOption: z.string(), correctOption: z.string() });

/** One attempt, with the course's title, pass mark and class hours of that time. */
export const trainingRecordSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  courseId: idSchema,
  userId: idSchema,
  courseTitle: z.string(),
  /** The percentage of correct answers, rounded down so that `passed` equals `score >= passMark`. */
  score: z.int(),
  passed: z.boolean(),
  passMark: z.int(),
  correctCount: z.int(),
  questionCount: z.int(),
  classHours: z.number(),
  /** The last valid day. Null for a failed attempt and for a pass that never expires. */
  validUntil: localDateSchema.nullable(),
  /** Empty unless the attempt passed and belongs to the reader, because it reveals answers. */
  mistakes: z.array(mistakeSchema),
  at: instantSchema,
});

export const attemptInputSchema = z.object({
  ...createFields,
  /** The index of the chosen option for each question. */
  answers: z.array(z.int().min(0).lt(MAX_OPTION_COUNT)).max(MAX_QUESTION_COUNT),
  /** The `quizVersion` of the questions that the learner saw. */
  quizVersion: z.int32().optional(),
});

export const trainingRecordFilterSchema = listFilterSchema.extend({
  courseId: idSchema.optional(),
  userId: idSchema.optional(),
  passed: z.stringbool().optional(),
});

export type Mistake = z.infer<typeof mistakeSchema>;
export type TrainingRecord = z.infer<typeof trainingRecordSchema>;
export type AttemptInput = z.infer<typeof attemptInputSchema>;
export type TrainingRecordFilter = z.infer<typeof trainingRecordFilterSchema>;
