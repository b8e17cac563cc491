import { z } from 'zod';
import { idListSchema, idSchema, instantSchema, nameSchema } from '../records/field-schemas';

export const ROLES = ['worker', 'supervisor', 'ehs', 'technician', 'admin'] as const;
export const LANGUAGES = ['en', 'zh-CN'] as const;

export const languageSchema = z.enum(LANGUAGES);

export const userSchema = z.object({
  id: idSchema,
  /** Null until the user creates or joins a plant. */
  plantId: idSchema.nullable(),
  name: nameSchema,
  email: z.string(),
  language: languageSchema,
  roles: z.array(z.enum(ROLES)),
  /** Directs alerts and default filters. Empty means all areas. */
  areaIds: z.array(idSchema),
  active: z.boolean(),
  createdAt: instantSchema,
});

export const userUpdateSchema = z.object({
  roles: z
    .array(z.enum(ROLES))
    .max(ROLES.length)
    .overwrite((roles) => [...new Set(roles)])
    .min(1)
    .optional(),
  areaIds: idListSchema.optional(),
});

export const deactivationInputSchema = z.object({ successorId: idSchema.nullish() });

export type Role = (typeof ROLES)[number];
export type Language = (typeof LANGUAGES)[number];
export type User = z.infer<typeof userSchema>;
export type Actor = Pick<User, 'id' | 'roles'>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
export type DeactivationInput = z.infer<typeof deactivationInputSchema>;
