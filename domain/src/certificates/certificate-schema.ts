import { z } from 'zod';
import {
  createFields,
  createIssueOptions,
  createTextSchema,
  fileUrlSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  MAX_NAME_LENGTH,
  versionFields,
} from '../records/field-schemas';
import { createValueListSchema, listFilterSchema } from '../records/list-schemas';

export const CERTIFICATE_KINDS = [
  'welding',
  'electrical',
  'work_at_height',
  'lifting',
  'confined_space',
  'attendant',
  'hazardous_process',
  'pressure_vessel',
  'forklift',
  'safety_management',
  'first_aid',
  'other',
] as const;
const MAX_NUMBER_LENGTH = 60;

export const certificateSchema = z.object({
  id: idSchema,
  plantId: idSchema,
  holderId: idSchema,
  kind: z.enum(CERTIFICATE_KINDS),
  /** The printed name of a certificate of kind `other`; null for every other kind. */
  kindName: createTextSchema(MAX_NAME_LENGTH).nullable(),
  number: createTextSchema(MAX_NUMBER_LENGTH).min(1),
  photoUrl: fileUrlSchema.nullable(),
  /** The last day on which the certificate is valid. */
  expiresOn: localDateSchema,
  remindedAt: instantSchema.nullable(),
  version: z.int(),
  archivedAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

const editableFieldsSchema = certificateSchema.pick({
  holderId: true,
  kind: true,
  kindName: true,
  number: true,
  photoUrl: true,
  expiresOn: true,
});

export function hasRequiredKindName({ kind, kindName }: { kind: CertificateKind; kindName?: string | null }): boolean {
  return kind !== 'other' || Boolean(kindName);
}

export const certificateInputSchema = editableFieldsSchema
  .partial({ kindName: true, photoUrl: true })
  .extend(createFields)
  .refine(hasRequiredKindName, createIssueOptions('kind_name_required', 'kind other requires kindName', ['kindName']));
/** Every editable field, as the editor sends them for both a create and an update. */
export const certificateFormSchema = certificateInputSchema.safeExtend(versionFields);
export const certificateUpdateSchema = editableFieldsSchema.partial().extend(versionFields);

export const certificateFilterSchema = listFilterSchema.extend({
  holderId: idSchema.optional(),
  kind: createValueListSchema(CERTIFICATE_KINDS).optional(),
});

export type CertificateKind = (typeof CERTIFICATE_KINDS)[number];
export type Certificate = z.infer<typeof certificateSchema>;
export type CertificateInput = z.infer<typeof certificateInputSchema>;
export type CertificateUpdate = z.infer<typeof certificateUpdateSchema>;
export type CertificateFilter = z.infer<typeof certificateFilterSchema>;
