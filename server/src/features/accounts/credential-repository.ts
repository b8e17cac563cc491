import type { Instant } from '@plant-safety/domain/time/instant';
import { sql } from 'kysely';
import type { Database, Transaction } from '../../database/tables';

export async function findPasswordHash(database: Database, userId: string): Promise<string | undefined> {
  const row = await database
    .selectFrom('credentials')
    .select('passwordHash')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.passwordHash;
}

export async function upsertPasswordHash(
  transaction: Transaction,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await transaction
    .insertInto('credentials')
    .values({ userId, passwordHash })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ passwordHash }))
    .execute();
}

export async function upsertResetCode(
  database: Database,
  userId: string,
  codeHash: string,
  expiresAt: Instant,
): Promise<void> {
  const row = { userId, codeHash, expiresAt, attemptCount: 0 };
  await database
    .insertInto('passwordResets')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}

/** Increments the attempt count of the user's unexpired reset code. */
export function incrementResetAttempts(
  database: Database,
  userId: string,
  now: Instant,
): Promise<{ codeHash: string; attemptCount: number } | undefined> {
  return database
    .updateTable('passwordResets')
    .set({ attemptCount: sql`attempt_count + 1` })
    .where('userId', '=', userId)
    .where('expiresAt', '>=', now)
    .returning(['codeHash', 'attemptCount'])
    .executeTakeFirst();
}

/** Returns false when a concurrent request has already deleted the code. */
export async function deleteResetCode(transaction: Transaction, userId: string, codeHash: string): Promise<boolean> {
  const { numDeletedRows } = await transaction
    .deleteFrom('passwordResets')
    .where(({ and }) => and({ userId, codeHash }))
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}
