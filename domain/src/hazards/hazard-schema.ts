import { z } from 'zod';
import {
  createFields,
  createIssueOptions,
  idSchema,
  instantSchema,
  nameSchema,
  photoUrlsSchema,
  queuedFields,
  requiredTextSchema,
  textSchema,
} from '../records/field-schemas';
import { createHistorySchema } from '../records/history-event';
import { createValueListSchema, listFilterSchema } from '../records/list-schemas';
import { MAJOR_HAZARD_CLAUSES } from './major-hazard-clauses';

export const HAZARD_GRADES = ['general', 'major'] as const;
export const OPEN_HAZARD_STATES = ['reported', 'assigned', 'fixing', 'awaiting_verify'] as const;
const HAZARD_STATES = [...OPEN_HAZARD_STATES, 'closed', 'rejected'] as const;

/** The parts of a major hazard's rectification plan. */
export const RECTIFICATION_PLAN_FIELDS = ['rectificationMeasures', 'rectificationFunds', 'emergencyPlan'] as const;

const HAZARD_ACTIONS = [
  'reported',
  'assigned',
  'unassigned',
  'upgraded',
  'downgraded',
  'escalated',
  'started',
  'completed',
  'repaired',
  'verified',
  'verification_failed',
  'rejected',
] as const;

const gradeSchema = z.enum(HAZARD_GRADES);
const clauseSchema = z.enum(MAJOR_HAZARD_CLAUSES);

export const hazardSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  /** Null on the phone until the server has received the report. */
  number: z.string().nullable(),
  state: z.enum(HAZARD_STATES),
  grade: gradeSchema,
  title: nameSchema,
  description: textSchema,
  photoUrls: photoUrlsSchema,
  fixPhotoUrls: z.array(z.string()),
  areaId: idSchema,
  equipmentId: idSchema.nullable(),
  riskPointId: idSchema.nullable(),
  roundId: idSchema.nullable(),
  checkpointId: idSchema.nullable(),
  reporterId: idSchema,
  assigneeId: idSchema.nullable(),
  /** The assignee of each of its work orders that has one. None of them can verify the hazard. */
  workOrderAssigneeIds: z.array(idSchema),
  dueAt: instantSchema.nullable(),
  interimControl: z.string().nullable(),
  /** The AQ 3067 criterion that makes the hazard major. */
  clause: clauseSchema.nullable(),
  rectificationMeasures: z.string().nullable(),
  rectificationFunds: z.string().nullable(),
  emergencyPlan: z.string().nullable(),
  /** The assignment deadline of a major hazard. */
  escalatesAt: instantSchema.nullable(),
  escalatedAt: instantSchema.nullable(),
  overdueNotifiedAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  /** Capture time of the report. */
  createdAt: instantSchema,
  history: createHistorySchema(HAZARD_ACTIONS),
});

export const hazardInputSchema = z.object({
  ...createFields,
  ...queuedFields,
  title: nameSchema,
  description: textSchema.optional(),
  grade: gradeSchema,
  clause: clauseSchema.nullish(),
  photoUrls: photoUrlsSchema.optional(),
  areaId: idSchema,
  equipmentId: idSchema.nullish(),
  riskPointId: idSchema.nullish(),
  roundId: idSchema.nullish(),
  checkpointId: idSchema.nullish(),
});

/** A reassignment keeps the value of an omitted field. */
export const hazardAssignmentSchema = z.object({
  assigneeId: idSchema,
  dueAt: instantSchema,
  interimControl: textSchema.optional(),
  clause: clauseSchema.nullish(),
  rectificationMeasures: textSchema.optional(),
  rectificationFunds: textSchema.optional(),
  emergencyPlan: textSchema.optional(),
});

export const hazardRegradingSchema = z.object({ grade: gradeSchema, note: requiredTextSchema });

export const hazardCompletionSchema = z
  .object({ ...queuedFields, note: textSchema.optional(), photoUrls: photoUrlsSchema.optional() })
  .refine(
    ({ note, photoUrls = [] }) => Boolean(note) || photoUrls.length > 0,
    createIssueOptions('note_or_photo_required', 'note or photoUrls is required', ['note']),
  );

export const hazardVerificationSchema = z
  .object({ accepted: z.boolean(), note: textSchema.optional() })
  .refine(
    ({ accepted, note }) => accepted || Boolean(note),
    createIssueOptions('reason_required', 'note is required when accepted is false', ['note']),
  );

export const hazardFilterSchema = listFilterSchema.extend({
  state: createValueListSchema(HAZARD_STATES).optional(),
  grade: gradeSchema.optional(),
  areaId: idSchema.optional(),
  equipmentId: idSchema.optional(),
  riskPointId: idSchema.optional(),
  roundId: idSchema.optional(),
  assigneeId: idSchema.optional(),
});

export type Hazard = z.infer<typeof hazardSchema>;
export type HazardState = Hazard['state'];
export type HazardGrade = Hazard['grade'];
export type HazardAction = (typeof HAZARD_ACTIONS)[number];
export type HazardInput = z.infer<typeof hazardInputSchema>;
export type HazardAssignment = z.infer<typeof hazardAssignmentSchema>;
export type HazardRegrading = z.infer<typeof hazardRegradingSchema>;
export type HazardCompletion = z.infer<typeof hazardCompletionSchema>;
export type HazardVerification = z.infer<typeof hazardVerificationSchema>;
export type HazardFilter = z.infer<typeof hazardFilterSchema>;
