import { z } from 'zod';
import {
  createFields,
  createIssueOptions,
  idSchema,
  instantSchema,
  nameSchema,
  requiredTextSchema,
  textSchema,
  versionFields,
} from '../records/field-schemas';
import { createItemListSchema } from '../records/item-list-schema';
import { listFilterSchema } from '../records/list-schemas';
import { hasLimit, hasOrderedLimits, limitFields, limitOrderIssue } from '../rounds/reading-limits';

const MAX_PARAMETER_COUNT = 50;

const parameterSchema = z.object({
  /** Equal in all revisions of the card. */
  id: idSchema,
  name: nameSchema,
  equipmentId: idSchema.nullable(),
  ...limitFields,
  /** The consequence of a deviation. */
  consequence: textSchema,
  /** The operator's response to a deviation. */
  response: requiredTextSchema,
});

export const processCardSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  areaId: idSchema,
  name: nameSchema,
  /** The parameters of the current revision. */
  parameters: z.array(parameterSchema),
  /** The number of the current revision. */
  version: z.int(),
  archivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

const parameterChangeSchema = z.object({
  kind: z.enum(['added', 'changed', 'removed']),
  parameter: parameterSchema,
  /** Present for the kind `changed`. */
  previousParameter: parameterSchema.nullable(),
});

export const revisionSchema = z.object({
  version: z.int(),
  userId: idSchema,
  /** Null for the first revision. */
  reason: z.string().nullable(),
  at: instantSchema,
  changes: z.array(parameterChangeSchema),
});

export const parameterInputSchema = parameterSchema
  .partial()
  .required({ name: true, response: true })
  .refine(hasLimit, createIssueOptions('limit_required', 'min or max is required', ['max']))
  .refine(hasOrderedLimits, limitOrderIssue);

const editableFieldsSchema = processCardSchema
  .pick({ areaId: true, name: true })
  .extend({ parameters: createItemListSchema(parameterInputSchema, MAX_PARAMETER_COUNT) });

export const processCardInputSchema = editableFieldsSchema.extend(createFields);
export const processCardUpdateSchema = editableFieldsSchema
  .partial()
  .extend({ ...versionFields, reason: requiredTextSchema });
export const processCardFilterSchema = listFilterSchema.extend({ areaId: idSchema.optional() });

export type Parameter = z.infer<typeof parameterSchema>;
export type ParameterInput = z.infer<typeof parameterInputSchema>;
export type ParameterChange = z.infer<typeof parameterChangeSchema>;
export type Revision = z.infer<typeof revisionSchema>;
export type ProcessCard = z.infer<typeof processCardSchema>;
export type ProcessCardInput = z.infer<typeof processCardInputSchema>;
export type ProcessCardUpdate = z.infer<typeof processCardUpdateSchema>;
export type ProcessCardFilter = z.infer<typeof processCardFilterSchema>;
