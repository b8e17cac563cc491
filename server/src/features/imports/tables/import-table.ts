import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { assertImportRowCount } from '@plant-safety/domain/imports/import-limits';
import type { RowError, RowErrorCode } from '@plant-safety/domain/imports/import-schema';
import type { Translate } from '@plant-safety/locales/translator';
import type { ImportFile, Sheet, SheetRow } from '../spreadsheets/sheet-types';
import { readSheets } from '../spreadsheets/spreadsheet-reader';
import { findHeader, getCell, listIgnoredHeaders, type HeaderMatch, type ImportColumns } from './header-matcher';
import { ImportRow } from './import-row';

const MAX_LISTED_HEADER_COUNT = 50;

export interface ImportTable {
  /** Empty when there are `structureErrors`. */
  rows: ImportRow<string>[];
  /** The errors that prevent assigning cells to columns. */
  structureErrors: RowError[];
  ignoredHeaders: string[];
  ignoredSheetNames: string[];
}

/** `rows` are the data rows below `header`. */
interface DataSheet extends Sheet {
  header: HeaderMatch;
}

/** A ledger that is laid out for printing repeats its header on each page. */
function isDataRow(row: SheetRow, header: HeaderMatch): boolean {
  const repeatsHeader = (column: string): boolean =>
    header.indexesByColumn.has(column) && getCell(header, row, column) === getCell(header, header.row, column);
  return row.rowNumber > header.row.rowNumber && !header.requiredColumns.every(repeatsHeader);
}

/** The sheets that have every required column. Without any, those that have some column, to report the others. */
function selectDataSheets(sheets: Sheet[], columns: ImportColumns): DataSheet[] {
  const candidates = sheets.flatMap(({ name, rows }) => {
    const header = findHeader(rows, columns);
    return header ? { name, header, rows: rows.filter((row) => isDataRow(row, header)) } : [];
  });
  if (sheets.length > 0 && candidates.length === 0) {
    const message = `no row has a header of the columns ${Object.keys(columns).join(', ')}`;
    throw new ValidationError('header_not_found', message, 'file');
  }
  const completeSheets = candidates.filter(({ header }) => header.missingColumns.length === 0);
  return completeSheets.length > 0 ? completeSheets : candidates;
}

function listHeaderErrors(
  { row, missingColumns, duplicateColumns }: HeaderMatch,
  columns: ImportColumns,
  t: Translate,
): Omit<RowError, 'sheetName'>[] {
  return Object.entries(columns)
    .filter(([column]) => missingColumns.includes(column) || duplicateColumns.includes(column))
    .map(([column, { getHeader }]) => ({
      rowNumber: row.rowNumber,
      column,
      header: getHeader(t),
      code: missingColumns.includes(column) ? 'missing_column' : 'duplicate_column',
    }));
}

/** In CSV, an unquoted delimiter or a stray quote shifts the following cells to other columns. */
function listCsvErrors({ name, header, rows }: DataSheet): Omit<RowError, 'sheetName'>[] {
  if (name !== null) return [];
  return rows
    .filter(({ cells, hasUnbalancedQuote }) => hasUnbalancedQuote || cells.slice(header.row.cells.length).some(Boolean))
    .map(({ rowNumber, hasUnbalancedQuote }) => {
      const code: RowErrorCode = hasUnbalancedQuote ? 'unbalanced_quote' : 'extra_cells';
      return { rowNumber, column: null, header: null, code };
    });
}

export async function readImportTable(file: ImportFile, columns: ImportColumns, t: Translate): Promise<ImportTable> {
  const sheets = await readSheets(file, (rows) => findHeader(rows, columns)?.indexesByColumn.size ?? 0);
  const dataSheets = selectDataSheets(sheets, columns);
  const rowCount = dataSheets.reduce((sum, { rows }) => sum + rows.length, 0);
  if (rowCount === 0) throw new ValidationError('no_import_rows', 'file has no data row', 'file');
  assertImportRowCount(rowCount);

  const getSheetName = ({ name }: Sheet): string | null => (sheets.length > 1 ? name : null);
  const structureErrors = dataSheets.flatMap((sheet) => {
    const errors = [...listHeaderErrors(sheet.header, columns, t), ...listCsvErrors(sheet)];
    return errors.map((error) => ({ sheetName: getSheetName(sheet), ...error }));
  });
  const rows = dataSheets.flatMap((sheet) =>
    sheet.rows.map((row) => new ImportRow(getSheetName(sheet), sheet.header, row)),
  );
  const ignoredHeaders = new Set(dataSheets.flatMap(({ header }) => listIgnoredHeaders(header)));
  const dataSheetNames = new Set(dataSheets.map(({ name }) => name));
  return {
    rows: structureErrors.length > 0 ? [] : rows,
    structureErrors,
    ignoredHeaders: [...ignoredHeaders].slice(0, MAX_LISTED_HEADER_COUNT),
    ignoredSheetNames: sheets.flatMap(({ name }) => name ?? []).filter((name) => !dataSheetNames.has(name)),
  };
}
