import { z } from 'zod';
import { hazardVerificationSchema } from '../hazards/hazard-schema';
import {
  createFields,
  createIssueOptions,
  idSchema,
  instantSchema,
  nameSchema,
  photoUrlsSchema,
  queuedFields,
  textSchema,
} from '../records/field-schemas';
import { createHistorySchema } from '../records/history-event';
import { createValueListSchema, listFilterSchema } from '../records/list-schemas';

export const WORK_ORDER_PRIORITIES = ['low', 'normal', 'urgent'] as const;
const WORK_ORDER_STATES = ['open', 'assigned', 'in_progress', 'done', 'verified', 'cancelled'] as const;

const WORK_ORDER_ACTIONS = [
  'created',
  'scheduled',
  'rescheduled',
  'assigned',
  'unassigned',
  'taken',
  'started',
  'completed',
  'verified',
  'verification_failed',
  'cancelled',
] as const;

export const MAX_PART_COUNT = 50;
export const MAX_PART_QUANTITY = 9999;
const MAX_LABOUR_HOURS = 1000;

const prioritySchema = z.enum(WORK_ORDER_PRIORITIES);
const partSchema = z.object({ name: nameSchema, qty: z.int().min(1).max(MAX_PART_QUANTITY) });

const entrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  labourHours: z.number(),
  parts: z.array(partSchema),
  /** Capture time. */
  at: instantSchema,
  receivedAt: instantSchema,
});

export const workOrderSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  /** Null on the phone until the server has received the order. */
  number: z.string().nullable(),
  state: z.enum(WORK_ORDER_STATES),
  priority: prioritySchema,
  title: nameSchema,
  description: textSchema,
  photoUrls: photoUrlsSchema,
  completionPhotoUrls: z.array(z.string()),
  equipmentId: idSchema,
  /** The area of the equipment when the order was created. */
  areaId: idSchema,
  hazardId: idSchema.nullable(),
  maintenancePlanId: idSchema.nullable(),
  /** Null for an order that a maintenance plan created. */
  requesterId: idSchema.nullable(),
  assigneeId: idSchema.nullable(),
  dueAt: instantSchema.nullable(),
  overdueNotifiedAt: instantSchema.nullable(),
  /** The first start. A reassignment keeps it, because the equipment is still under repair. */
  startedAt: instantSchema.nullable(),
  completedAt: instantSchema.nullable(),
  closedAt: instantSchema.nullable(),
  /** Capture time of the request. */
  createdAt: instantSchema,
  /** The sum over `entries`. */
  labourHours: z.number(),
  /** The parts of all `entries`, in order. */
  parts: z.array(partSchema),
  entries: z.array(entrySchema),
  history: createHistorySchema(WORK_ORDER_ACTIONS),
});

export const workOrderInputSchema = z.object({
  ...createFields,
  ...queuedFields,
  equipmentId: idSchema,
  title: nameSchema,
  priority: prioritySchema,
  description: textSchema.optional(),
  photoUrls: photoUrlsSchema.optional(),
  dueAt: instantSchema.nullish(),
  hazardId: idSchema.nullish(),
});

export const workOrderAssignmentSchema = z.object({ assigneeId: idSchema, dueAt: instantSchema.nullish() });

export const labourAndPartsFields = {
  labourHours: z.number().min(0).max(MAX_LABOUR_HOURS).nullish(),
  parts: z.array(partSchema).max(MAX_PART_COUNT).optional(),
};

export function hasLabourOrParts({
  labourHours,
  parts = [],
}: {
  labourHours?: number | null;
  parts?: Part[];
}): boolean {
  return Boolean(labourHours) || parts.length > 0;
}

export const workOrderEntryInputSchema = z
  .object({ ...queuedFields, ...labourAndPartsFields })
  .refine(
    hasLabourOrParts,
    createIssueOptions('labour_or_parts_required', 'labourHours or parts is required', ['labourHours']),
  );

export const workOrderCompletionSchema = z.object({
  ...queuedFields,
  note: textSchema.optional(),
  photoUrls: photoUrlsSchema.optional(),
});

export const workOrderVerificationSchema = hazardVerificationSchema.safeExtend({
  leaveStopped: z.boolean().optional(),
});

export const workOrderCancellationSchema = z.object({ note: textSchema.optional() });

export const workOrderFilterSchema = listFilterSchema.extend({
  state: createValueListSchema(WORK_ORDER_STATES).optional(),
  priority: prioritySchema.optional(),
  areaId: idSchema.optional(),
  equipmentId: idSchema.optional(),
  hazardId: idSchema.optional(),
  maintenancePlanId: idSchema.optional(),
  assigneeId: idSchema.optional(),
});

export const maintenanceSummarySchema = z.object({ labourHours: z.number(), repairDurationMs: z.number() });

export type WorkOrder = z.infer<typeof workOrderSchema>;
export type WorkOrderState = WorkOrder['state'];
export type WorkOrderPriority = WorkOrder['priority'];
export type WorkOrderAction = (typeof WORK_ORDER_ACTIONS)[number];
export type Part = z.infer<typeof partSchema>;
export type WorkOrderEntry = z.infer<typeof entrySchema>;
export type WorkOrderInput = z.infer<typeof workOrderInputSchema>;
export type WorkOrderAssignment = z.infer<typeof workOrderAssignmentSchema>;
export type WorkOrderEntryInput = z.infer<typeof workOrderEntryInputSchema>;
export type WorkOrderCompletion = z.infer<typeof workOrderCompletionSchema>;
export type WorkOrderVerification = z.infer<typeof workOrderVerificationSchema>;
export type WorkOrderCancellation = z.infer<typeof workOrderCancellationSchema>;
export type WorkOrderFilter = z.infer<typeof workOrderFilterSchema>;
export type MaintenanceSummary = z.infer<typeof maintenanceSummarySchema>;
