import { z } from 'zod';
import { createFields, idSchema, instantSchema, nameSchema, versionFields } from '../records/field-schemas';

export const areaSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  name: nameSchema,
  version: z.int(),
  archivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

export const areaInputSchema = z.object({ ...createFields, name: nameSchema });
export const areaUpdateSchema = z.object({ ...versionFields, name: nameSchema.optional() });

export type Area = z.infer<typeof areaSchema>;
export type AreaInput = z.infer<typeof areaInputSchema>;
export type AreaUpdate = z.infer<typeof areaUpdateSchema>;
