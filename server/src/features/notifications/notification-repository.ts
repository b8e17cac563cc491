import type { Notification } from '@plant-safety/domain/notifications/notification-schema';
import type { ListFilter, Page } from '@plant-safety/domain/records/list-schemas';
import type { Insertable, SelectQueryBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

const SNAPSHOT_SIZE = 200;

function selectNotifications(transaction: Transaction): SelectQueryBuilder<Tables, 'notifications', Notification> {
  return transaction
    .selectFrom('notifications')
    .select(['id', 'userId', 'title', 'body', 'recordType', 'recordId', 'urgent', 'read', 'at']);
}

export async function getNotification(transaction: Transaction, notificationId: string): Promise<Notification> {
  const notification = await selectNotifications(transaction).where('id', '=', notificationId).executeTakeFirst();
  return requireRow(notification, 'notification', notificationId);
}

export function listNotifications(transaction: Transaction, filter: ListFilter): Promise<Page<Notification>> {
  return selectPage(selectNotifications(transaction), filter, {
    timeColumn: 'at',
    searchExpressions: ['title', 'body'],
  });
}

export function listWorkingSetNotifications(
  { transaction }: RequestContext,
  changedIds: ChangedIds,
): Promise<Notification[]> {
  return selectNotifications(transaction)
    .where(matchChangedIds(changedIds))
    .orderBy('at', 'desc')
    .limit(changedIds?.length ?? SNAPSHOT_SIZE)
    .execute();
}

export async function insertNotifications(
  transaction: Transaction,
  rows: Insertable<Tables['notifications']>[],
): Promise<void> {
  if (rows.length > 0) await transaction.insertInto('notifications').values(rows).execute();
}

export async function updateReadMark(transaction: Transaction, notificationId: string): Promise<void> {
  assertOneRowUpdated(
    await transaction
      .updateTable('notifications')
      .set({ read: true })
      .where('id', '=', notificationId)
      .executeTakeFirst(),
  );
}
