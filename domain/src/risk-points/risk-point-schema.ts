import { z } from 'zod';
import {
  createFields,
  createIssueOptions,
  createTextSchema,
  idListSchema,
  idSchema,
  instantSchema,
  nameSchema,
  versionFields,
} from '../records/field-schemas';
import { createValueListSchema, listFilterSchema } from '../records/list-schemas';
import { assessRisk, requiresControl, RISK_LEVELS, RISK_RATINGS, type RiskCell } from './risk-level';

const MAX_MEASURE_LENGTH = 500;
const MAX_MEASURE_COUNT = 50;

export const measureSchema = createTextSchema(MAX_MEASURE_LENGTH).min(1);

export const riskPointSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  areaId: idSchema,
  name: nameSchema,
  likelihood: z.literal(RISK_RATINGS),
  severity: z.literal(RISK_RATINGS),
  score: z.int(),
  level: z.enum(RISK_LEVELS),
  measures: z.array(measureSchema).max(MAX_MEASURE_COUNT),
  equipmentIds: idListSchema,
  /** Defaults to the creator. */
  ownerId: idSchema,
  version: z.int(),
  archivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

export function hasRequiredMeasures(riskPoint: RiskCell & { measures: string[] }): boolean {
  return riskPoint.measures.length > 0 || !requiresControl(assessRisk(riskPoint).level);
}

const editableFieldsSchema = riskPointSchema
  .pick({
    areaId: true,
    name: true,
    likelihood: true,
    severity: true,
    measures: true,
    equipmentIds: true,
    ownerId: true,
  })
  .partial({ equipmentIds: true, ownerId: true });

export const riskPointInputSchema = editableFieldsSchema
  .extend(createFields)
  .refine(
    hasRequiredMeasures,
    createIssueOptions('measure_required', 'measures is empty at level high or critical', ['measures']),
  );
export const riskPointUpdateSchema = editableFieldsSchema.partial().extend(versionFields);

export const riskPointFilterSchema = listFilterSchema.extend({
  areaId: idSchema.optional(),
  equipmentId: idSchema.optional(),
  ownerId: idSchema.optional(),
  level: createValueListSchema(RISK_LEVELS).optional(),
});

export type RiskPoint = z.infer<typeof riskPointSchema>;
export type RiskPointInput = z.infer<typeof riskPointInputSchema>;
export type RiskPointUpdate = z.infer<typeof riskPointUpdateSchema>;
export type RiskPointFilter = z.infer<typeof riskPointFilterSchema>;
