import { sql } from 'kysely';
import type { Tables, Transaction } from './tables';

/**
 * Locks rows in id order until the end of the transaction. Read the record in a later statement: a statement that
 * waited for the lock sees the new row, but not the child rows that were committed with it.
 * NO KEY lets other transactions insert rows that reference the locked ones.
 */
export async function lockRows(transaction: Transaction, table: keyof Tables, ids: string[]): Promise<void> {
  await sql`select from ${sql.table(table)} where id = any(${ids}) order by id for no key update`.execute(transaction);
}
