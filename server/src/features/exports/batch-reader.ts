import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { Transaction } from '../../database/tables';
import type { ReadRunner } from './export-context';
import type { BatchFilter } from './export-repository';

export type BatchQuery<Row> = (transaction: Transaction, filter: BatchFilter) => Promise<Page<Row>>;

/** Each batch has its own transaction, so neither rendering nor a slow download holds a database connection. */
export async function* readBatches<Row>(
  runRead: ReadRunner,
  listBatch: BatchQuery<Row>,
  filter: BatchFilter,
): AsyncGenerator<Row[]> {
  let cursor: string | undefined;
  do {
    const batchFilter = { ...filter, cursor };
    const page = await runRead(({ transaction }) => listBatch(transaction, batchFilter));
    yield page.items;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}
