import { z } from 'zod';
import { createIssueOptions, idSchema, instantSchema, nameSchema, queuedFields } from '../records/field-schemas';

export const TOXIC_GASES = [
  'hydrogen_sulfide',
  'carbon_monoxide',
  'ammonia',
  'chlorine',
  'benzene',
  'toluene',
  'xylene',
  'acetic_acid',
  'acetone',
  'carbon_dioxide',
  'carbon_disulfide',
  'formaldehyde',
  'hydrogen_bromide',
  'hydrogen_chloride',
  'hydrogen_cyanide',
  'nitric_oxide',
  'nitrogen_dioxide',
  'phosphine',
  'sulfur_dioxide',
] as const;

/** The lower explosive limit of the flammable gas, relative to 4 % by volume. An unknown gas is `below_4`. */
export const LEL_CLASSES = ['at_least_4', 'below_4'] as const;
export const MAX_SAMPLE_AGE_MINUTES = 24 * 60;

const percentageSchema = z.number().min(0).max(100);
const toxicReadingSchema = z.object({ gas: z.enum(TOXIC_GASES), ppm: z.number().min(0).max(1_000_000) });

export const gasTestSchema = z.object({
  id: idSchema,
  testerId: idSchema,
  /** Null is the default point, the work site. */
  samplePoint: z.string().nullable(),
  flammablePct: percentageSchema,
  lelClass: z.enum(LEL_CLASSES),
  oxygenPct: percentageSchema.nullable(),
  toxicReadings: z.array(toxicReadingSchema),
  /** By the limits at the time of receipt. A later test can lower the flammable limit. */
  passed: z.boolean(),
  /** Sampling time. */
  at: instantSchema,
  receivedAt: instantSchema,
});

export const gasTestInputSchema = z.object({
  ...queuedFields,
  flammablePct: percentageSchema,
  lelClass: z.enum(LEL_CLASSES),
  oxygenPct: percentageSchema.nullish(),
  toxicReadings: z
    .array(toxicReadingSchema)
    .max(TOXIC_GASES.length)
    .refine(
      (readings) => new Set(readings.map(({ gas }) => gas)).size === readings.length,
      createIssueOptions('duplicate_gas', 'toxicReadings contains a gas twice'),
    )
    .optional(),
  samplePoint: nameSchema.nullish(),
  sampleAgeMinutes: z.number().min(0).max(MAX_SAMPLE_AGE_MINUTES).optional(),
  /** Also records the test on the linked permit. */
  includeLinked: z.boolean().optional(),
});

export type ToxicGas = (typeof TOXIC_GASES)[number];
export type Gas = 'flammable' | 'oxygen' | ToxicGas;
export type LelClass = (typeof LEL_CLASSES)[number];
export type GasTest = z.infer<typeof gasTestSchema>;
export type GasTestInput = z.infer<typeof gasTestInputSchema>;
