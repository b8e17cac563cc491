import { z } from 'zod';
import {
  createFields,
  createTextSchema,
  idSchema,
  instantSchema,
  nameSchema,
  versionFields,
} from '../records/field-schemas';
import { createValueListSchema, listFilterSchema } from '../records/list-schemas';

export const EQUIPMENT_STATUSES = ['running', 'stopped', 'under_repair'] as const;
const MAX_TAG_LENGTH = 40;

export const equipmentSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  areaId: idSchema,
  tag: createTextSchema(MAX_TAG_LENGTH).min(1),
  name: nameSchema,
  status: z.enum(EQUIPMENT_STATUSES),
  version: z.int(),
  archivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

const editableFieldsSchema = equipmentSchema.pick({ areaId: true, tag: true, name: true, status: true });

export const equipmentInputSchema = editableFieldsSchema.partial({ status: true }).extend(createFields);
export const equipmentUpdateSchema = editableFieldsSchema.partial().extend(versionFields);

export const equipmentFilterSchema = listFilterSchema.extend({
  areaId: idSchema.optional(),
  status: createValueListSchema(EQUIPMENT_STATUSES).optional(),
});

export type Equipment = z.infer<typeof equipmentSchema>;
export type EquipmentStatus = Equipment['status'];
export type EquipmentInput = z.infer<typeof equipmentInputSchema>;
export type EquipmentUpdate = z.infer<typeof equipmentUpdateSchema>;
export type EquipmentFilter = z.infer<typeof equipmentFilterSchema>;
