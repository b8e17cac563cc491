import type { LocalDate, LocalTime } from '@plant-safety/domain/time/plant-time';

export interface DateCell {
  date: LocalDate;
  time?: LocalTime;
}

/** A string is always written as text, never as a number or formula. */
export type Cell = string | number | DateCell | null;

export interface TableColumn {
  header: string;
  /** In characters. */
  width: number;
  /** Gives the empty cells the text format, so that Excel keeps a typed `00123`. */
  isText?: boolean;
}

export interface Table {
  /** At most 31 characters, and none of `\ / ? * [ ] :`. */
  sheetName: string;
  columns: TableColumn[];
  /** The writers hold one batch in memory at a time. */
  rowBatches: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}
