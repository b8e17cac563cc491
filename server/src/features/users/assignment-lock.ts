import { sql, type RawBuilder } from 'kysely';
import type { RequestContext } from '../../database/transaction-context';

function getLockKey(plantId: string): RawBuilder<number> {
  return sql`hashtextextended(${`assignments ${plantId}`}, 0)`;
}

/**
 * Call it before locking a record that is given to a user. A concurrent deactivation then either precedes the check
 * of that user or finds the record and transfers it. Assignments do not wait for each other.
 */
export async function lockForAssignment({ transaction, plantId }: RequestContext): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${getLockKey(plantId)})`.execute(transaction);
}

export async function lockForDeactivation({ transaction, plantId }: RequestContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(${getLockKey(plantId)})`.execute(transaction);
}
