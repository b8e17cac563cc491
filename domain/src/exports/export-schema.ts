import { z } from 'zod';
import { PERMIT_TYPES } from '../permits/permit-schema';
import { createIssueOptions, idSchema } from '../records/field-schemas';
import { listFilterSchema } from '../records/list-schemas';

export const LEDGER_RESOURCES = [
  'permits',
  'hazards',
  'results',
  'work-orders',
  'training-records',
  'risk-points',
  'equipment',
] as const;

export const SPREADSHEET_FORMATS = ['xlsx', 'csv'] as const;

export const EXPORT_CONTENT_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const exportFilterSchema = listFilterSchema.pick({ from: true, to: true }).extend({
  areaId: idSchema.optional(),
  /** Applies to permits only. */
  type: z.enum(PERMIT_TYPES).optional(),
});

export const ledgerQuerySchema = exportFilterSchema.extend({ format: z.enum(SPREADSHEET_FORMATS).default('xlsx') });

export const labelFilterSchema = z
  .object({ areaId: idSchema, routeId: idSchema, equipmentId: idSchema })
  .partial()
  .refine(
    (filter) => Object.values(filter).filter(Boolean).length === 1,
    createIssueOptions('invalid_input', 'exactly one of areaId, routeId and equipmentId is required'),
  );

export type LedgerResource = (typeof LEDGER_RESOURCES)[number];
export type SpreadsheetFormat = (typeof SPREADSHEET_FORMATS)[number];
export type ExportFormat = keyof typeof EXPORT_CONTENT_TYPES;
export type ExportFilter = z.infer<typeof exportFilterSchema>;
export type LedgerQuery = z.infer<typeof ledgerQuerySchema>;
export type LabelFilter = z.infer<typeof labelFilterSchema>;
