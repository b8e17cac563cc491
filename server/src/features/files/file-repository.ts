import { requireRow } from '../../database/row-assertions';
import type { Transaction } from '../../database/tables';
import type { FileRow } from './file-tables';

export async function getFile(transaction: Transaction, fileId: string): Promise<FileRow> {
  const file = await transaction.selectFrom('files').selectAll().where('id', '=', fileId).executeTakeFirst();
  return requireRow(file, 'file', fileId);
}

/** Files are immutable: the first upload of an id is retained. */
export async function insertFile(transaction: Transaction, file: FileRow): Promise<void> {
  await transaction
    .insertInto('files')
    .values(file)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
