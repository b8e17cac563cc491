import { setImmediate } from 'node:timers/promises';
import type { Instant } from '@plant-safety/domain/time/instant';
import { toLocalDateTime } from '@plant-safety/domain/time/plant-time';
import { readBatches, type BatchQuery } from '../batch-reader';
import type { ExportContext, ReadRunner } from '../export-context';
import type { ResolvedFilter } from '../export-filter';
import type { Cell, Table, TableColumn } from '../spreadsheets/table-types';

const BATCH_SIZE = 500;

export interface LedgerRequest extends ExportContext {
  runRead: ReadRunner;
  filter: ResolvedFilter;
}

export interface LedgerColumn<Row> extends TableColumn {
  getCell(row: Row): Cell;
}

interface LedgerDefinition<Row> {
  sheetName: string;
  listBatch: BatchQuery<Row>;
  /** For a register, which is small enough to sort in memory. Other ledgers are newest first. */
  compareRows?(first: Row, second: Row): number;
  columns: LedgerColumn<Row>[];
}

export function toTimeCell(instant: Instant | null | undefined, timeZone: string): Cell {
  return instant ? toLocalDateTime(instant, timeZone) : null;
}

async function* sortBatches<Row>(
  batches: AsyncIterable<Row[]>,
  compareRows: (first: Row, second: Row) => number,
): AsyncGenerator<Row[]> {
  const rows: Row[] = [];
  for await (const batch of batches) rows.push(...batch);
  rows.sort(compareRows);
  while (rows.length > 0) {
    yield rows.splice(0, BATCH_SIZE);
    await setImmediate();
  }
}

async function* readCells<Row>(request: LedgerRequest, ledger: LedgerDefinition<Row>): AsyncGenerator<Cell[][]> {
  const batches = readBatches(request.runRead, ledger.listBatch, { ...request.filter, limit: BATCH_SIZE });
  for await (const rows of ledger.compareRows ? sortBatches(batches, ledger.compareRows) : batches) {
    yield rows.map((row) => ledger.columns.map((column) => column.getCell(row)));
  }
}

export function createLedgerTable<Row>(request: LedgerRequest, ledger: LedgerDefinition<Row>): Table {
  return { sheetName: ledger.sheetName, columns: ledger.columns, rowBatches: readCells(request, ledger) };
}
