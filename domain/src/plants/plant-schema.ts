import { z } from 'zod';
import { emailSchema } from '../accounts/account-schema';
import {
  createFields,
  createIssueOptions,
  createTextSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  localTimeSchema,
  nameSchema,
  versionFields,
} from '../records/field-schemas';
import { isTimeZone } from '../time/plant-time';

export const MAX_SHIFT_COUNT = 4;
const MAX_HOLIDAY_COUNT = 1000;

const timeZoneSchema = z
  .string()
  .max(64)
  .refine(isTimeZone, createIssueOptions('invalid_time_zone', 'expected an IANA time zone name'));

function sortDistinctValues(values: string[]): string[] {
  return [...new Set(values)].sort();
}

export const plantSchema = z.object({
  id: idSchema,
  name: nameSchema,
  timeZone: timeZoneSchema,
  shiftStartTimes: z.array(localTimeSchema).min(1).max(MAX_SHIFT_COUNT).overwrite(sortDistinctValues),
  holidayDates: z.array(localDateSchema).max(MAX_HOLIDAY_COUNT).overwrite(sortDistinctValues),
  plantManagerId: idSchema,
  /** Present for admins only. */
  inviteCode: z.string().optional(),
  inviteExpiresAt: instantSchema.optional(),
  version: z.int(),
  createdAt: instantSchema,
});

export const plantInputSchema = z.object({ ...createFields, name: nameSchema, timeZone: timeZoneSchema });

export const plantUpdateSchema = plantSchema
  .pick({ name: true, timeZone: true, shiftStartTimes: true, holidayDates: true, plantManagerId: true })
  .partial()
  .extend(versionFields);

export const joinInputSchema = z.object({
  inviteCode: createTextSchema(40)
    .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase())
    .min(1),
});

export const serverUrlSchema = z.url({ protocol: /^https?$/ }).max(200);
export const invitationInputSchema = z.object({ email: emailSchema, serverUrl: serverUrlSchema.optional() });

export type Plant = z.infer<typeof plantSchema>;
export type PlantInput = z.infer<typeof plantInputSchema>;
export type PlantUpdate = z.infer<typeof plantUpdateSchema>;
export type JoinInput = z.infer<typeof joinInputSchema>;
export type InvitationInput = z.infer<typeof invitationInputSchema>;
