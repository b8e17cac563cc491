import type { ListFilter, Page } from '@plant-safety/domain/records/list-schemas';
import type { Role, User } from '@plant-safety/domain/users/user-schema';
import { sql, type SelectQueryBuilder, type Updateable } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import type { Database, Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

export function selectUsers(transaction: Transaction): SelectQueryBuilder<Tables, 'users', User> {
  return transaction
    .selectFrom('users')
    .selectAll('users')
    .select(
      sql<string[]>`array(select area_id from user_areas where user_id = users.id order by area_id)`.as('areaIds'),
    );
}

export async function getUser(transaction: Transaction, userId: string): Promise<User> {
  return requireRow(await selectUsers(transaction).where('id', '=', userId).executeTakeFirst(), 'user', userId);
}

export function findUserByEmail(database: Database, email: string): Promise<User | undefined> {
  return selectUsers(database).where('email', '=', email).executeTakeFirst();
}

export function listUsers(transaction: Transaction, filter: ListFilter): Promise<Page<User>> {
  return selectPage(selectUsers(transaction), filter, {
    timeColumn: 'createdAt',
    searchExpressions: ['name', 'email'],
  });
}

/** The active users who have one of `roles` or one of `ids`. */
export function listActiveUsers(
  transaction: Transaction,
  { roles = [], ids = [] }: { roles?: Role[]; ids?: (string | null)[] },
): Promise<User[]> {
  return selectUsers(transaction)
    .where('active', '=', true)
    .where(sql<boolean>`(roles && ${roles} or id = any(${ids}))`)
    .execute();
}

export function listWorkingSetUsers({ transaction }: RequestContext, changedIds: ChangedIds): Promise<User[]> {
  return selectUsers(transaction).where(matchChangedIds(changedIds)).execute();
}

export async function insertUser(transaction: Transaction, { areaIds, ...row }: User): Promise<void> {
  await transaction.insertInto('users').values(row).execute();
}

export async function updateUserRow(
  transaction: Transaction,
  userId: string,
  columns: Updateable<Tables['users']>,
): Promise<void> {
  assertOneRowUpdated(await transaction.updateTable('users').set(columns).where('id', '=', userId).executeTakeFirst());
}

/** Returns false when the user already belongs to a plant. */
export async function addUserToPlant(
  transaction: Transaction,
  userId: string,
  plantId: string,
  roles: Role[],
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('users')
    .set({ plantId, roles })
    .where('id', '=', userId)
    .where('plantId', 'is', null)
    .executeTakeFirst();
  return numUpdatedRows === 1n;
}

export async function replaceUserAreas(transaction: Transaction, userId: string, areaIds: string[]): Promise<void> {
  await transaction.deleteFrom('userAreas').where('userId', '=', userId).execute();
  if (areaIds.length === 0) return;
  await transaction
    .insertInto('userAreas')
    .values(areaIds.map((areaId) => ({ userId, areaId })))
    .execute();
}
