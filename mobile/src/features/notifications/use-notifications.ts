import type { Notification } from '@plant-safety/domain/notifications/notification-schema';
import { useStoredRecords } from '../../session/use-records';

export function useUnreadNotifications(): Notification[] {
  return useStoredRecords('notification').filter((notification) => !notification.read);
}
