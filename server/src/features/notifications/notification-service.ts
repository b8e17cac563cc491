import type { Notification } from '@plant-safety/domain/notifications/notification-schema';
import type { RecordReference } from '@plant-safety/domain/records/resource-paths';
import { selectAreaSupervisors } from '@plant-safety/domain/users/user-roles';
import type { Role } from '@plant-safety/domain/users/user-schema';
import { getTranslator, type Translate } from '@plant-safety/locales/translator';
import type { PlantContext, RequestContext } from '../../database/transaction-context';
import { listActiveUsers } from '../users/user-repository';
import { getNotification, insertNotifications, updateReadMark } from './notification-repository';

export interface NotificationContent extends RecordReference {
  urgent?: boolean;
  /** Called with the translator of each recipient. */
  getText(t: Translate): { title: string; body: string };
}

/** Writes one notification for each distinct active recipient other than the actor. */
export async function notifyUsers(
  { transaction, actor, now }: PlantContext,
  recipientIds: (string | null)[],
  { recordType, recordId, urgent = false, getText }: NotificationContent,
): Promise<void> {
  const ids = recipientIds.filter((id) => id !== null && id !== actor?.id);
  if (ids.length === 0) return;
  const recipients = await listActiveUsers(transaction, { ids });
  const rows = recipients.map(({ id: userId, language }) => ({
    ...getText(getTranslator(language)),
    userId,
    recordType,
    recordId,
    urgent,
    at: now,
    pushDueAt: now,
  }));
  await insertNotifications(transaction, rows);
}

export async function listRoleHolderIds({ transaction }: PlantContext, ...roles: Role[]): Promise<string[]> {
  const users = await listActiveUsers(transaction, { roles });
  return users.map((user) => user.id);
}

export async function listAreaSupervisorIds({ transaction }: PlantContext, areaId: string): Promise<string[]> {
  const users = await listActiveUsers(transaction, { roles: ['supervisor', 'admin'] });
  return selectAreaSupervisors(users, areaId).map((user) => user.id);
}

export async function markNotificationRead(
  { transaction }: RequestContext,
  notificationId: string,
): Promise<Notification> {
  const notification = await getNotification(transaction, notificationId);
  await updateReadMark(transaction, notificationId);
  return { ...notification, read: true };
}
