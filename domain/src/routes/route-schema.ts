import { z } from 'zod';
import {
  createFields,
  createTextSchema,
  idListSchema,
  idSchema,
  instantSchema,
  localTimeSchema,
  nameSchema,
  versionFields,
} from '../records/field-schemas';
import { createItemListSchema } from '../records/item-list-schema';
import { listFilterSchema } from '../records/list-schemas';
import { hasOrderedLimits, limitFields, limitOrderIssue } from '../rounds/reading-limits';

export const FREQUENCIES = ['interval', 'shift', 'daily', 'weekly'] as const;
export const INTERVAL_HOURS = [1, 2, 4] as const;
export const CHECKPOINT_KINDS = ['numeric', 'boolean'] as const;
export const DEFAULT_SCHEDULE = { intervalHours: 2, dueTime: '23:59', dueWeekday: 7 } as const;
const MAX_CHECKPOINT_COUNT = 200;
const MAX_QR_CODE_LENGTH = 200;

const checkpointSchema = z.object({
  id: idSchema,
  name: nameSchema,
  kind: z.enum(CHECKPOINT_KINDS),
  ...limitFields,
  qrCode: createTextSchema(MAX_QR_CODE_LENGTH),
  equipmentId: idSchema.nullable(),
  riskPointId: idSchema.nullable(),
  /** The process parameter that supplies `unit`, `min` and `max`. */
  parameterId: idSchema.nullable(),
});

export const routeSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  areaId: idSchema,
  name: nameSchema,
  frequency: z.enum(FREQUENCIES),
  /** Applies to the frequency `interval`. */
  intervalHours: z.literal(INTERVAL_HOURS),
  /** Applies to the frequencies `daily` and `weekly`. */
  dueTime: localTimeSchema,
  /** Applies to the frequency `weekly`. 1 is Monday and 7 is Sunday. */
  dueWeekday: z.int().min(1).max(7),
  paused: z.boolean(),
  assigneeIds: idListSchema,
  /** The checkpoints of the current version. */
  checkpoints: z.array(checkpointSchema),
  version: z.int(),
  archivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

export const checkpointInputSchema = checkpointSchema
  .partial()
  .required({ name: true, kind: true })
  .refine(hasOrderedLimits, limitOrderIssue);

const editableFieldsSchema = routeSchema
  .pick({
    areaId: true,
    name: true,
    frequency: true,
    intervalHours: true,
    dueTime: true,
    dueWeekday: true,
    paused: true,
    assigneeIds: true,
  })
  .partial({ intervalHours: true, dueTime: true, dueWeekday: true, paused: true })
  .extend({ checkpoints: createItemListSchema(checkpointInputSchema, MAX_CHECKPOINT_COUNT) });

export const routeInputSchema = editableFieldsSchema.extend(createFields);
export const routeUpdateSchema = editableFieldsSchema.partial().extend(versionFields);
export const routeFilterSchema = listFilterSchema.extend({ areaId: idSchema.optional() });

export type Checkpoint = z.infer<typeof checkpointSchema>;
export type CheckpointInput = z.infer<typeof checkpointInputSchema>;
export type Route = z.infer<typeof routeSchema>;
export type Frequency = Route['frequency'];
export type RouteInput = z.infer<typeof routeInputSchema>;
export type RouteUpdate = z.infer<typeof routeUpdateSchema>;
export type RouteFilter = z.infer<typeof routeFilterSchema>;
