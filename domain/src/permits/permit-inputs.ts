import { z } from 'zod';
import {
  createFields,
  createIssueOptions,
  createTextSchema,
  idListSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  queuedFields,
  reasonInputSchema,
  requiredTextSchema,
  textSchema,
} from '../records/field-schemas';
import { createValueListSchema, listFilterSchema } from '../records/list-schemas';
import { getDurationMs, HOUR_MS } from '../time/instant';
import { gasTestInputSchema } from './gas-test-schema';
import { MEASURE_KEYS } from './permit-checklists';
import { entrySchema, HEIGHT_HAZARD_FACTORS, HOT_WORK_ZONES, PERMIT_STATES, PERMIT_TYPES } from './permit-schema';
import { getWorkerKey } from './permit-status';

const MAX_WINDOW_MS = 8 * HOUR_MS;
const MAX_APPROVER_COUNT = 20;
const MAX_WORKER_COUNT = 100;
const MAX_ADDITIONAL_MEASURE_COUNT = 50;
const MAX_MEASURE_LENGTH = 500;
const MAX_HEIGHT_METERS = 1000;
const MAX_LOAD_TONNES = 10_000;

export const measureTextSchema = createTextSchema(MAX_MEASURE_LENGTH).min(1);

export const workerInputSchema = z.object({
  name: nameSchema,
  userId: idSchema.nullish(),
  certificateExpiresOn: localDateSchema.nullish(),
});

const draftFieldsSchema = z.object({
  description: requiredTextSchema,
  location: createTextSchema(200).min(1),
  areaId: idSchema,
  equipmentId: idSchema.nullish(),
  workOrderId: idSchema.nullish(),
  startAt: instantSchema,
  endAt: instantSchema,
  hotWorkZone: z.enum(HOT_WORK_ZONES).nullish(),
  heightMeters: z.number().min(0.1).max(MAX_HEIGHT_METERS).nullish(),
  heightHazardFactors: z.array(z.enum(HEIGHT_HAZARD_FACTORS)).max(HEIGHT_HAZARD_FACTORS.length).optional(),
  loadTonnes: z.number().min(0.001).max(MAX_LOAD_TONNES).nullish(),
  approverIds: idListSchema.max(MAX_APPROVER_COUNT),
  attendantId: idSchema.nullish(),
  workers: z
    .array(workerInputSchema)
    .max(MAX_WORKER_COUNT)
    .refine(
      (workers) => new Set(workers.map(getWorkerKey)).size === workers.length,
      createIssueOptions('duplicate_worker', 'workers contains a userId or a contractor name twice'),
    )
    .optional(),
  additionalMeasures: z.array(measureTextSchema).max(MAX_ADDITIONAL_MEASURE_COUNT).optional(),
  /** Replaces all checks. `name` is the key of a built-in measure or the text of an additional one. */
  checkedMeasures: z
    .array(z.object({ name: measureTextSchema, notApplicableReason: requiredTextSchema.nullish() }))
    .max(MEASURE_KEYS.length + MAX_ADDITIONAL_MEASURE_COUNT)
    .optional(),
  /** Recorded in the same transaction. */
  gasTest: gasTestInputSchema.optional(),
  /** Submits the draft and its linked draft in the same transaction. */
  submit: z.boolean().optional(),
});

export const permitInputSchema = draftFieldsSchema
  .extend({
    ...createFields,
    type: z.enum(PERMIT_TYPES),
    linkedPermitId: idSchema.nullish(),
    /** Also creates the linked confined space permit of this hot work. */
    insideVessel: z.boolean().optional(),
  })
  .refine(
    ({ startAt, endAt }) => endAt > startAt,
    createIssueOptions('window_reversed', 'endAt must be later than startAt', ['endAt']),
  )
  .refine(
    ({ startAt, endAt }) => getDurationMs(startAt, endAt) <= MAX_WINDOW_MS,
    createIssueOptions('window_too_long', 'endAt must be at most 8 h after startAt', ['endAt']),
  )
  .refine(
    ({ type, hotWorkZone }) => type !== 'hot_work' || Boolean(hotWorkZone),
    createIssueOptions('grade_input_required', 'type hot_work requires hotWorkZone', ['hotWorkZone']),
  )
  .refine(
    ({ type, heightMeters }) => type !== 'work_at_height' || Boolean(heightMeters),
    createIssueOptions('grade_input_required', 'type work_at_height requires heightMeters', ['heightMeters']),
  )
  .refine(
    ({ type, loadTonnes }) => type !== 'lifting' || Boolean(loadTonnes),
    createIssueOptions('grade_input_required', 'type lifting requires loadTonnes', ['loadTonnes']),
  )
  .refine(
    ({ type, insideVessel, linkedPermitId }) => !insideVessel || (type === 'hot_work' && !linkedPermitId),
    createIssueOptions('invalid_permit_link', 'insideVessel requires type hot_work and no linkedPermitId', [
      'insideVessel',
    ]),
  );

export const permitUpdateSchema = draftFieldsSchema.partial();
export const measureCheckSchema = z.object({ checked: z.boolean(), notApplicableReason: requiredTextSchema.nullish() });
export const permitNoteSchema = z.object({ note: textSchema.optional() });
export const permitSubmissionSchema = permitNoteSchema.extend({ includeLinked: z.boolean().optional() });
export const permitStartSchema = z.object({ briefingConfirmed: z.boolean().optional() });
export const permitSuspensionSchema = reasonInputSchema.extend(queuedFields);

export const entryInputSchema = z.object({
  ...queuedFields,
  name: nameSchema,
  userId: idSchema.nullish(),
  direction: entrySchema.shape.direction,
});

export const permitFilterSchema = listFilterSchema.extend({
  state: createValueListSchema(PERMIT_STATES).optional(),
  type: createValueListSchema(PERMIT_TYPES).optional(),
  areaId: idSchema.optional(),
  equipmentId: idSchema.optional(),
  workOrderId: idSchema.optional(),
  requesterId: idSchema.optional(),
});

export type PermitInput = z.infer<typeof permitInputSchema>;
export type PermitUpdate = z.infer<typeof permitUpdateSchema>;
export type CheckedMeasure = NonNullable<PermitInput['checkedMeasures']>[number];
export type MeasureCheck = z.infer<typeof measureCheckSchema>;
export type PermitNote = z.infer<typeof permitNoteSchema>;
export type PermitSubmission = z.infer<typeof permitSubmissionSchema>;
export type PermitStart = z.infer<typeof permitStartSchema>;
export type PermitSuspension = z.infer<typeof permitSuspensionSchema>;
export type EntryInput = z.infer<typeof entryInputSchema>;
export type PermitFilter = z.infer<typeof permitFilterSchema>;
