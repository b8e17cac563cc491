import { rowErrorCodeSchema, type RowError, type RowErrorCode } from '@plant-safety/domain/imports/import-schema';
import type { z } from 'zod';
import type { SheetRow } from '../spreadsheets/sheet-types';
import type { CellParser } from './cell-parsers';
import { getCell, type HeaderMatch } from './header-matcher';

const MAX_REPORTED_VALUE_LENGTH = 80;
const FORMULA_ERROR_PATTERN = /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC)!)$/;
/** Forms mark an optional cell that does not apply with a dash or slash. */
const NOT_APPLICABLE_PATTERN = /^[-–—/]+$/;

type ErrorDetails = Pick<RowError, 'value' | 'limit' | 'otherRowNumber'>;

function convertIssue(issue: z.core.$ZodIssue): Pick<RowError, 'code' | 'limit'> {
  if (issue.code === 'custom') return { code: rowErrorCodeSchema.catch('invalid_value').parse(issue.params?.code) };
  if (issue.code === 'too_big' && issue.origin !== 'number') {
    return { code: issue.origin === 'string' ? 'too_long' : 'too_many_items', limit: Number(issue.maximum) };
  }
  return { code: 'invalid_value' };
}

/** A data row. Each read returns undefined for an empty or invalid cell, and records the error of an invalid one. */
export class ImportRow<Column extends string> {
  readonly errors: RowError[] = [];

  constructor(
    readonly sheetName: string | null,
    private readonly header: HeaderMatch,
    private readonly row: SheetRow,
  ) {}

  get rowNumber(): number {
    return this.row.rowNumber;
  }

  /** A copy for tentative reads, whose errors do not reach this row. */
  clone(): ImportRow<Column> {
    return new ImportRow(this.sheetName, this.header, this.row);
  }

  /** Keeps only the first error of a cell, which causes the later ones. */
  addError(column: Column, code: RowErrorCode, details: ErrorDetails = {}): undefined {
    if (this.errors.some((error) => error.column === column)) return;
    const { sheetName, rowNumber } = this;
    const header = String(getCell(this.header, this.header.row, column)) || null;
    const cell = getCell(this.header, this.row, column);
    const text = details.value ?? (cell instanceof Date ? cell.toISOString().slice(0, 10) : cell);
    const value = text.slice(0, MAX_REPORTED_VALUE_LENGTH);
    this.errors.push({ sheetName, rowNumber, column, header, code, ...details, value });
  }

  readText(column: Column): string | undefined {
    const cell = getCell(this.header, this.row, column);
    if (cell instanceof Date) return this.addError(column, 'converted_cell');
    if (FORMULA_ERROR_PATTERN.test(cell)) return this.addError(column, 'formula_error');
    if (NOT_APPLICABLE_PATTERN.test(cell) && !this.header.requiredColumns.includes(column)) return undefined;
    return cell || undefined;
  }

  readRequiredText(column: Column, schema: z.ZodType<string>): string | undefined {
    return this.validateValue(column, schema, this.readText(column));
  }

  readValue<Value>(column: Column, parseCell: CellParser<Value>, code: RowErrorCode): Value | undefined {
    const text = this.readText(column);
    return text === undefined ? undefined : (parseCell(text) ?? this.addError(column, code));
  }

  /** Checks `value` with the schema of the record's field, and reports a failure at `column`. */
  validateValue<Value>(column: Column, schema: z.ZodType<Value>, value: unknown): Value | undefined {
    const { data, error } = schema.safeParse(value);
    const issue = error?.issues[0];
    if (!issue) return data;
    if (value === undefined) return this.addError(column, 'required');
    const { code, limit } = convertIssue(issue);
    return this.addError(column, code, { limit });
  }
}
