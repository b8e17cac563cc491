import { normalizeSearchText } from '@plant-safety/domain/search/search-text';
import type { Translate } from '@plant-safety/locales/translator';
import { HEADER_SEARCH_ROW_COUNT, type SheetCell, type SheetRow } from '../spreadsheets/sheet-types';
import { listTranslations } from './cell-parsers';

const MAX_HEADER_LENGTH = 100;
const MAX_EXCEL_COLUMN_COUNT = 16_384;

export interface ImportColumn {
  /** The template's header. A file may use it in either language, or the column's key. */
  getHeader(t: Translate): string;
  /** Other headers, most specific first. */
  aliases: string[];
  isRequired?: boolean;
}

export type ImportColumns = Record<string, ImportColumn>;

export interface HeaderMatch {
  row: SheetRow;
  indexesByColumn: Map<string, number>;
  requiredColumns: string[];
  missingColumns: string[];
  duplicateColumns: string[];
}

/** Ignores case, spacing, a mark such as `*`, and a remark in brackets. */
function normalizeHeader(cell: SheetCell): string {
  return normalizeSearchText(String(cell).slice(0, MAX_HEADER_LENGTH)).replace(/\(.*\)|\[.*\]|[*:?\p{Cf}]/gu, '');
}

function matchRow(row: SheetRow, columns: ImportColumns): HeaderMatch {
  const headers = row.cells.slice(0, MAX_EXCEL_COLUMN_COUNT).map(normalizeHeader);
  const match: HeaderMatch = {
    row,
    indexesByColumn: new Map(),
    requiredColumns: [],
    missingColumns: [],
    duplicateColumns: [],
  };
  for (const [key, { getHeader, aliases, isRequired }] of Object.entries(columns)) {
    if (isRequired) match.requiredColumns.push(key);
    const names = [...listTranslations(getHeader), ...aliases, key].map(normalizeHeader);
    const name = names.find((candidate) => headers.includes(candidate));
    if (name === undefined) {
      if (isRequired) match.missingColumns.push(key);
      continue;
    }
    match.indexesByColumn.set(key, headers.indexOf(name));
    if (headers.indexOf(name) !== headers.lastIndexOf(name)) match.duplicateColumns.push(key);
  }
  return match;
}

/** In a header of two rows, merged cells repeat in the second row, which adds subheaders such as Min and Max. */
function selectHeaderRow(match: HeaderMatch, nextRow: SheetRow | undefined, columns: ImportColumns): HeaderMatch {
  const nextMatch = nextRow && matchRow(nextRow, columns);
  return nextMatch && nextMatch.indexesByColumn.size > match.indexesByColumn.size ? nextMatch : match;
}

/** The first row that has every required column, or else the row that has most columns. */
export function findHeader(rows: SheetRow[], columns: ImportColumns): HeaderMatch | undefined {
  let bestMatch: HeaderMatch | undefined;
  for (const [index, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
    const match = matchRow(row, columns);
    if (match.missingColumns.length === 0) return selectHeaderRow(match, rows[index + 1], columns);
    if (match.indexesByColumn.size > (bestMatch?.indexesByColumn.size ?? 0)) bestMatch = match;
  }
  return bestMatch;
}

/** Empty when the sheet lacks the column. */
export function getCell({ indexesByColumn }: HeaderMatch, row: SheetRow, column: string): SheetCell {
  const index = indexesByColumn.get(column);
  return index === undefined ? '' : (row.cells[index] ?? '');
}

export function listIgnoredHeaders({ row, indexesByColumn }: HeaderMatch): string[] {
  const usedIndexes = new Set(indexesByColumn.values());
  return row.cells
    .filter((cell, index) => cell !== '' && !usedIndexes.has(index))
    .map((cell) => String(cell).slice(0, MAX_HEADER_LENGTH));
}
