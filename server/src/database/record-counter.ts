import { formatRecordNumber, type NumberedRecordType } from '@plant-safety/domain/records/record-number';
import { sql } from 'kysely';
import type { Transaction } from './tables';

/** Locks the plant's counter until commit, so numbers have no gaps. Call it after every other row lock. */
export async function allocateRecordNumber(transaction: Transaction, recordType: NumberedRecordType): Promise<string> {
  const { lastNumber } = await transaction
    .insertInto('recordCounters')
    .values({ recordType, lastNumber: 1 })
    .onConflict((conflict) =>
      conflict.columns(['plantId', 'recordType']).doUpdateSet({ lastNumber: sql`record_counters.last_number + 1` }),
    )
    .returning('lastNumber')
    .executeTakeFirstOrThrow();
  return formatRecordNumber(recordType, lastNumber);
}
