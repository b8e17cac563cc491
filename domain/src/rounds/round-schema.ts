import { z } from 'zod';
import {
  createIssueOptions,
  idSchema,
  instantSchema,
  photoUrlsSchema,
  queuedFields,
  requiredTextSchema,
  textSchema,
} from '../records/field-schemas';
import { createValueListSchema, listFilterSchema } from '../records/list-schemas';
import { FREQUENCIES } from '../routes/route-schema';
import { limitFields, readingSchema } from './reading-limits';

const ROUND_STATES = ['pending', 'in_progress', 'overdue', 'done', 'cancelled'] as const;

const valueSchema = z.union([readingSchema, z.boolean()]);
const routeVersionFields = { routeVersion: z.int32().min(1).optional() };

/** It copies the checkpoint's name, links and limits, so that no later edit of the route changes it. */
export const resultSchema = z.object({
  id: idSchema,
  roundId: idSchema,
  checkpointId: idSchema,
  checkpointName: z.string(),
  equipmentId: idSchema.nullable(),
  riskPointId: idSchema.nullable(),
  parameterId: idSchema.nullable(),
  ...limitFields,
  /** A reading, true for OK, false for Abnormal, or null with a `skipReason`. */
  value: valueSchema.nullable(),
  skipReason: z.string().nullable(),
  abnormal: z.boolean(),
  drifting: z.boolean(),
  scanned: z.boolean(),
  photoUrls: photoUrlsSchema,
  note: z.string().nullable(),
  userId: idSchema,
  /** Capture time. */
  at: instantSchema,
  receivedAt: instantSchema,
});

export const roundSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  routeId: idSchema,
  routeName: z.string(),
  areaId: idSchema,
  frequency: z.enum(FREQUENCIES),
  state: z.enum(ROUND_STATES),
  opensAt: instantSchema,
  dueAt: instantSchema,
  /** `dueAt` plus the grace period. */
  overdueAt: instantSchema,
  /** The author of the first result. */
  assigneeId: idSchema.nullable(),
  startedAt: instantSchema.nullable(),
  /** Capture time of the submission. */
  completedAt: instantSchema.nullable(),
  /** It remains set when an inspector who was offline completes the cancelled round. */
  cancelledAt: instantSchema.nullable(),
  /** In capture order. The last result of a checkpoint counts. */
  results: z.array(resultSchema),
});

export const resultInputSchema = z
  .object({
    ...queuedFields,
    ...routeVersionFields,
    checkpointId: idSchema,
    value: valueSchema.nullish(),
    skipReason: requiredTextSchema.optional(),
    scanned: z.boolean(),
    photoUrls: photoUrlsSchema.optional(),
    note: textSchema.optional(),
  })
  .refine(
    ({ value = null, skipReason }) => (value === null) !== (skipReason === undefined),
    createIssueOptions('invalid_input', 'exactly one of value and skipReason is required', ['value']),
  );

export const roundSubmissionSchema = z.object({ ...queuedFields, ...routeVersionFields });

export const roundFilterSchema = listFilterSchema.extend({
  state: createValueListSchema(ROUND_STATES).optional(),
  routeId: idSchema.optional(),
  areaId: idSchema.optional(),
  assigneeId: idSchema.optional(),
});

export const resultFilterSchema = listFilterSchema.extend({
  checkpointId: idSchema.optional(),
  equipmentId: idSchema.optional(),
  riskPointId: idSchema.optional(),
  parameterId: idSchema.optional(),
});

/** A series of readings, with the limits and flags of the latest. */
export const trendSchema = z.object({
  /** The id of the checkpoint or parameter. */
  id: idSchema,
  name: z.string(),
  ...limitFields,
  abnormal: z.boolean(),
  drifting: z.boolean(),
  points: z.array(z.object({ at: instantSchema, value: z.number() })),
});

export type Result = z.infer<typeof resultSchema>;
export type Round = z.infer<typeof roundSchema>;
export type RoundState = Round['state'];
export type ResultInput = z.infer<typeof resultInputSchema>;
export type RoundSubmission = z.infer<typeof roundSubmissionSchema>;
export type RoundFilter = z.infer<typeof roundFilterSchema>;
export type ResultFilter = z.infer<typeof resultFilterSchema>;
export type Trend = z.infer<typeof trendSchema>;
