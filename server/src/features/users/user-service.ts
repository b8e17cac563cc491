import type { ProfileUpdate } from '@plant-safety/domain/accounts/account-schema';
import { ConflictError, ValidationError } from '@plant-safety/domain/errors/domain-errors';
import type { User, UserUpdate } from '@plant-safety/domain/users/user-schema';
import type { Transaction } from '../../database/tables';
import type { AccountContext, RequestContext } from '../../database/transaction-context';
import { assertNoArchivedReferences } from '../archive-assertions';
import { lockPlantAsAdmin } from '../plants/plant-lock';
import { getUser, listActiveUsers, replaceUserAreas, updateUserRow } from './user-repository';

/** Throws a validation error at the field `path` unless every id belongs to an active member of the plant. */
export async function assertActiveUsers(transaction: Transaction, userIds: string[], path: string): Promise<void> {
  const users = await listActiveUsers(transaction, { ids: userIds });
  const activeIds = new Set(users.map((user) => user.id));
  const invalidId = userIds.find((userId) => !activeIds.has(userId));
  if (invalidId) throw new ValidationError('inactive_user', `${path} ${invalidId} is not an active member`, path);
}

export async function assertOtherAdminExists(transaction: Transaction, userId: string): Promise<void> {
  const admins = await listActiveUsers(transaction, { roles: ['admin'] });
  if (admins.some((admin) => admin.id !== userId)) return;
  throw new ConflictError('last_admin', `user ${userId} is the last admin of the plant`);
}

export async function updateUser(
  context: RequestContext,
  userId: string,
  { roles, areaIds }: UserUpdate,
): Promise<User> {
  const { transaction } = context;
  await lockPlantAsAdmin(context);
  await getUser(transaction, userId);
  await assertNoArchivedReferences(transaction, [{ areaIds }]);
  if (roles && !roles.includes('admin')) await assertOtherAdminExists(transaction, userId);
  if (roles) await updateUserRow(transaction, userId, { roles });
  if (areaIds) await replaceUserAreas(transaction, userId, areaIds);
  return getUser(transaction, userId);
}

export async function updateProfile({ transaction, actor }: AccountContext, input: ProfileUpdate): Promise<User> {
  const user = { ...actor, ...input };
  await updateUserRow(transaction, user.id, { name: user.name, language: user.language });
  return user;
}
