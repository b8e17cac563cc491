import { z } from 'zod';
import { ledgerQuerySchema } from '../exports/export-schema';

export const IMPORT_KINDS = ['equipment', 'risk-points', 'routes', 'courses'] as const;
const MAX_ENCODING_LENGTH = 40;

const ROW_ERROR_CODES = [
  'ambiguous_record',
  'ambiguous_user',
  'conflicting_value',
  'converted_cell',
  'duplicate_column',
  'duplicate_option',
  'duplicate_row',
  'equipment_under_repair',
  'extra_cells',
  'formula_error',
  'invalid_answer',
  'invalid_character',
  'invalid_checkpoint_kind',
  'invalid_frequency',
  'invalid_interval',
  'invalid_number',
  'invalid_pass_mark',
  'invalid_rating',
  'invalid_status',
  'invalid_time',
  'invalid_value',
  'invalid_weekday',
  'limit_from_parameter',
  'limit_without_reading',
  'max_below_min',
  'measure_required',
  'missing_column',
  'required',
  'too_long',
  'too_many_items',
  'unbalanced_quote',
  'unknown_equipment',
  'unknown_risk_point',
  'unknown_user',
] as const;

export const importQuerySchema = z.object({
  dryRun: z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0', ''] }).default(false),
  /** A label of the WHATWG Encoding Standard. It applies to CSV and defaults to UTF-8. */
  encoding: z.string().max(MAX_ENCODING_LENGTH).optional(),
});

export const templateQuerySchema = ledgerQuerySchema.pick({ format: true });

export const rowErrorCodeSchema = z.enum(ROW_ERROR_CODES);

const rowErrorSchema = z.object({
  /** Null unless the workbook has several sheets with content. */
  sheetName: z.string().nullable(),
  /** As a spreadsheet program shows it. */
  rowNumber: z.int(),
  /** The column's key, such as `tag`. Null for an error of the whole row. */
  column: z.string().nullable(),
  /** The column's header in the file. */
  header: z.string().nullable(),
  code: rowErrorCodeSchema,
  value: z.string().optional(),
  limit: z.number().optional(),
  /** The earlier row that this row repeats or contradicts. */
  otherRowNumber: z.int().optional(),
});

const recordChangeSchema = z.object({
  action: z.enum(['created', 'updated', 'unchanged']),
  name: z.string(),
  tag: z.string().optional(),
  areaName: z.string().optional(),
  /** The number of checkpoints or questions. */
  itemCount: z.int().optional(),
  /** The number of stored checkpoints or questions that the file omits. */
  removedItemCount: z.int().optional(),
});

/** With errors, nothing is stored and the record counts are 0. `errors` and `changes` hold the first entries only. */
export const importResultSchema = z.object({
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  removedItemCount: z.int(),
  errorCount: z.int(),
  errors: z.array(rowErrorSchema),
  changes: z.array(recordChangeSchema),
  createdAreaNames: z.array(z.string()),
  ignoredHeaders: z.array(z.string()),
  ignoredSheetNames: z.array(z.string()),
});

export type ImportKind = (typeof IMPORT_KINDS)[number];
export type RowError = z.infer<typeof rowErrorSchema>;
export type RowErrorCode = RowError['code'];
export type RecordChange = z.infer<typeof recordChangeSchema>;
export type ImportResult = z.infer<typeof importResultSchema>;
