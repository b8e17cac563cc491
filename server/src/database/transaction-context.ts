import type { Instant } from '@plant-safety/domain/time/instant';
import type { User } from '@plant-safety/domain/users/user-schema';
import { sql, type RawBuilder } from 'kysely';
import type { Transaction } from './tables';

/** A transaction of a request or a job, which row-level security limits to one plant. */
export interface PlantContext {
  transaction: Transaction;
  plantId: string;
  /** Null in a job. */
  actor: User | null;
  now: Instant;
  /** The request's idempotency key, or a random id. */
  commandId: string;
}

export interface RequestContext extends PlantContext {
  actor: User;
}

/** A transaction as the table owner, for the requests that a user without a plant can make. */
export type AccountContext = Omit<RequestContext, 'plantId'>;

/** `account` keeps the transaction as the table owner. `plant` limits it to the user's plant. */
export type RequestScope = 'account' | 'plant';

/** An expression that switches the rest of the transaction from the table owner to the application role. */
export function buildScopeExpression(
  scope: Record<'plantId' | 'userId' | 'roles', string | RawBuilder<string>>,
): RawBuilder<string> {
  return sql`concat(
    set_config('role', 'plant_safety_app', true),
    set_config('app.plant_id', ${scope.plantId}, true),
    set_config('app.user_id', ${scope.userId}, true),
    set_config('app.roles', ${scope.roles}, true)
  )`;
}

export async function enterPlantScope({ transaction, plantId, actor }: PlantContext): Promise<void> {
  const scope = { plantId, userId: actor?.id ?? '', roles: actor?.roles.join() ?? 'job' };
  await sql`select ${buildScopeExpression(scope)}`.execute(transaction);
}
