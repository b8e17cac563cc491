import type { PushToken } from '@plant-safety/domain/accounts/account-schema';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { User } from '@plant-safety/domain/users/user-schema';
import { sql, type CompiledQuery } from 'kysely';
import type { Database, Transaction } from '../../database/tables';
import { buildScopeExpression, type RequestScope } from '../../database/transaction-context';
import { selectUsers } from '../users/user-repository';

export interface StoredSession {
  tokenHash: string;
  lastUsedAt: Instant;
  user: User;
}

type SessionRow = User & { lastUsedAt: Instant; plantScope?: string };

const plantScopeColumn = buildScopeExpression({
  plantId: sql`users.plant_id::text`,
  userId: sql`users.id::text`,
  roles: sql`array_to_string(users.roles, ',')`,
}).as('plantScope');

/** Compiled once, because every request runs one of them. */
const sessionQueries: Partial<Record<RequestScope, CompiledQuery<SessionRow>>> = {};

/** The only parameter is the token hash. */
function compileSessionQuery(transaction: Transaction, scope: RequestScope): CompiledQuery<SessionRow> {
  return selectUsers(transaction)
    .innerJoin('sessions', 'sessions.userId', 'users.id')
    .select('lastUsedAt')
    .$if(scope === 'plant', (query) => query.select(plantScopeColumn))
    .where('tokenHash', '=', '')
    .compile();
}

/** One statement does both, which saves a round trip in every request. */
export async function findSessionAndEnterScope(
  transaction: Transaction,
  tokenHash: string,
  scope: RequestScope,
): Promise<StoredSession | undefined> {
  const query = (sessionQueries[scope] ??= compileSessionQuery(transaction, scope));
  const { rows } = await transaction.executeQuery<SessionRow>({ ...query, parameters: [tokenHash] });
  const [row] = rows;
  if (!row) return undefined;
  const { lastUsedAt, plantScope, ...user } = row;
  return { tokenHash, lastUsedAt, user };
}

export async function insertSession(
  transaction: Transaction,
  { tokenHash, lastUsedAt, user }: StoredSession,
): Promise<void> {
  await transaction.insertInto('sessions').values({ tokenHash, lastUsedAt, userId: user.id }).execute();
}

export async function updateLastUse(database: Database, tokenHash: string, lastUsedAt: Instant): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt }).where('tokenHash', '=', tokenHash).execute();
}

export async function clearPushToken(transaction: Transaction, pushToken: string): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ pushProvider: null, pushToken: null })
    .where('pushToken', '=', pushToken)
    .execute();
}

export async function updatePushToken(
  transaction: Transaction,
  tokenHash: string,
  { provider, token }: PushToken,
): Promise<void> {
  await transaction
    .updateTable('sessions')
    .set({ pushProvider: provider, pushToken: token })
    .where('tokenHash', '=', tokenHash)
    .execute();
}

export async function deleteSession(transaction: Transaction, tokenHash: string): Promise<void> {
  await transaction.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();
}

export async function deleteUserSessions(transaction: Transaction, userId: string): Promise<void> {
  await transaction.deleteFrom('sessions').where('userId', '=', userId).execute();
}

export async function deleteSessionsUnusedSince(database: Database, instant: Instant): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<', instant).execute();
}
