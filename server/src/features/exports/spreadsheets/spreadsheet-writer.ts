import { Readable } from 'node:stream';
import type { SpreadsheetFormat } from '@plant-safety/domain/exports/export-schema';
import { writeCsv } from './csv-writer';
import type { Table } from './table-types';
import { writeXlsx } from './xlsx-writer';

/** The stream reads the next batch of rows only when its consumer needs more bytes. */
export function writeSpreadsheet(table: Table, format: SpreadsheetFormat): Readable {
  return Readable.from(format === 'csv' ? writeCsv(table) : writeXlsx(table), { objectMode: false });
}
