export interface ImportFile {
  content: Buffer;
  /** Applies to CSV. */
  encoding?: string;
}

/** Trimmed text, or a calendar date. A time of day is text. */
export type SheetCell = string | Date;

export interface SheetRow {
  /** As a spreadsheet program shows it: one-based, counting empty rows but not line breaks inside a cell. */
  rowNumber: number;
  cells: SheetCell[];
  hasUnbalancedQuote?: boolean;
}

export interface Sheet {
  /** Null for CSV. */
  name: string | null;
  /** Without empty rows. */
  rows: SheetRow[];
}

/** Returns the number of recognized headers in `rows`. */
export type HeaderCounter = (rows: SheetRow[]) => number;

/** The header is among this many non-empty rows at the top of a sheet. */
export const HEADER_SEARCH_ROW_COUNT = 30;
