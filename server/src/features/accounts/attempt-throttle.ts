import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import { addDuration, MINUTE_MS, type Instant } from '@plant-safety/domain/time/instant';
import { sql } from 'kysely';
import type { Database } from '../../database/tables';

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_ATTEMPT_COUNTS = { login: 10, reset_request: 3 };

type ThrottledAction = keyof typeof MAX_ATTEMPT_COUNTS;

/** Counts per account, because all phones of a plant share one IP address. */
export async function countAttempt(
  database: Database,
  action: ThrottledAction,
  email: string,
  now: Instant,
): Promise<void> {
  const key = `${action} ${email}`;
  await database.deleteFrom('attemptCounters').where('key', '=', key).where('expiresAt', '<=', now).execute();
  const { attemptCount, expiresAt } = await database
    .insertInto('attemptCounters')
    .values({ key, attemptCount: 1, expiresAt: addDuration(now, WINDOW_MS) })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ attemptCount: sql`attempt_counters.attempt_count + 1` }),
    )
    .returning(['attemptCount', 'expiresAt'])
    .executeTakeFirstOrThrow();
  const maxAttemptCount = MAX_ATTEMPT_COUNTS[action];
  if (attemptCount > maxAttemptCount) {
    throw new DomainError(429, 'too_many_attempts', `${action} exceeds ${maxAttemptCount} attempts until ${expiresAt}`);
  }
}

export async function clearAttempts(database: Database, action: ThrottledAction, email: string): Promise<void> {
  await database.deleteFrom('attemptCounters').where('key', '=', `${action} ${email}`).execute();
}

export async function deleteExpiredAttempts(database: Database, now: Instant): Promise<void> {
  await database.deleteFrom('attemptCounters').where('expiresAt', '<=', now).execute();
}
