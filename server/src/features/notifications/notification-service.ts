import type { Notification } from '@plant-safety/domain/notifications/notification-schema';
import type { RecordReference } from '@plant-safety/domain/records/resource-paths';
import { selectAreaSupervisors } from '@plant-safety/domain/users/user-roles';
import type { Role, User } from '@plant-safety/domain/users/user-schema';
import { getTranslator, type Translate } from '@plant-safety/locales/translator';
import type { PlantContext, RequestContext } from '../../database/transaction-context';
import { listActiveUsers } from '../users/user-repository';
import { getNotification, insertNotifications, updateReadMark } from './notification-repository';

export interface NotificationContent extends RecordReference {
  urgent?: boolean;
  /** Called with the translator of each recipient. */
  getText(t: Translate): { title: string; body: string };
}

/** Writes one notification for each distinct user in `recipients` other than the actor. */
export async function notifyRecipients(
  { transaction, actor, now }: PlantContext,
  recipients: User[],
  { recordType, recordId, urgent = false, getText }: NotificationContent,
): Promise<void> {
  const languagesByUserId = new Map(recipients.map(({ id, language }) => [id, language]));
  if (actor) languagesByUserId.delete(actor.id);
  const rows = [...languagesByUserId].map(([userId, language]) => ({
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

/** Notifies the active users among `recipientIds`. */
export async function notifyUsers(
  context: PlantContext,
  recipientIds: (string | null)[],
  content: NotificationContent,
): Promise<void> {
  const ids = recipientIds.filter((id) => id !== null);
  if (ids.length > 0) await notifyRecipients(context, await listActiveUsers(context.transaction, { ids }), content);
}

export async function listRoleHolderIds({ transaction }: PlantContext, ...roles: Role[]): Promise<string[]> {
  const users = await listActiveUsers(transaction, { roles });
  return users.map((user) => user.id);
}

export async function listAreaSupervisors({ transaction }: PlantContext, areaId: string): Promise<User[]> {
  return selectAreaSupervisors(await listActiveUsers(transaction, { roles: ['supervisor', 'admin'] }), areaId);
}

export async function listAreaSupervisorIds(context: PlantContext, areaId: string): Promise<string[]> {
  const supervisors = await listAreaSupervisors(context, areaId);
  return supervisors.map((user) => user.id);
}

export async function markNotificationRead(
  { transaction }: RequestContext,
  notificationId: string,
): Promise<Notification> {
  const notification = await getNotification(transaction, notificationId);
  await updateReadMark(transaction, notificationId);
  return { ...notification, read: true };
}
