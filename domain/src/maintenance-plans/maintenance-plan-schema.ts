import { z } from 'zod';
import {
  createFields,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  textSchema,
  versionFields,
} from '../records/field-schemas';
import { listFilterSchema } from '../records/list-schemas';

export const MAINTENANCE_PLAN_KINDS = ['preventive', 'statutory'] as const;
const MAX_INTERVAL_DAYS = 3660;

export const maintenancePlanSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  equipmentId: idSchema,
  kind: z.enum(MAINTENANCE_PLAN_KINDS),
  title: nameSchema,
  description: textSchema,
  intervalDays: z.int().min(1).max(MAX_INTERVAL_DAYS),
  /** How many days before `nextDueOn` the order is created; see `getLeadDays`. */
  leadDays: z.int(),
  /** The due date of the open order, or else of the next one. It advances when that order closes. */
  nextDueOn: localDateSchema,
  version: z.int(),
  archivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

const editableFieldsSchema = maintenancePlanSchema.pick({
  kind: true,
  title: true,
  description: true,
  intervalDays: true,
  nextDueOn: true,
});

export const maintenancePlanInputSchema = editableFieldsSchema
  .partial({ kind: true, description: true })
  .extend({ ...createFields, equipmentId: idSchema });

export const maintenancePlanUpdateSchema = editableFieldsSchema.partial().extend(versionFields);

export const maintenancePlanFilterSchema = listFilterSchema.extend({
  equipmentId: idSchema.optional(),
  kind: z.enum(MAINTENANCE_PLAN_KINDS).optional(),
});

export type MaintenancePlan = z.infer<typeof maintenancePlanSchema>;
export type MaintenancePlanKind = MaintenancePlan['kind'];
export type MaintenancePlanInput = z.infer<typeof maintenancePlanInputSchema>;
export type MaintenancePlanUpdate = z.infer<typeof maintenancePlanUpdateSchema>;
export type MaintenancePlanFilter = z.infer<typeof maintenancePlanFilterSchema>;
