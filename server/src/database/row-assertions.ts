import { NotFoundError } from '@plant-safety/domain/errors/domain-errors';
import type { UpdateResult } from 'kysely';

/** Under row-level security, an UPDATE of an invisible row succeeds with a row count of 0. */
export function assertOneRowUpdated({ numUpdatedRows }: UpdateResult): void {
  if (numUpdatedRows !== 1n) throw new Error(`UPDATE affected ${numUpdatedRows} rows, expected 1`);
}

export function requireRow<Row>(row: Row | undefined, recordType: string, id: string): Row {
  if (row === undefined) throw new NotFoundError(recordType, id);
  return row;
}
