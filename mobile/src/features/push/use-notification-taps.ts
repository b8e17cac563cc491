import { pushDataSchema } from '@plant-safety/domain/push/push-schema';
import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { getTable } from '../../store/record-tables';
import { showErrorToast } from '../../ui/toast';
import { notificationCommands } from '../notifications/notification-commands';
import { openNotificationTarget } from '../notifications/notification-navigation';
import type { AlertFilter } from './alert-filter';

/** Opens the record of a tapped notification, also of one that was tapped before the app started or before sign-in. */
export function useNotificationTaps(filter: AlertFilter): void {
  const t = useTranslate();
  const { push } = useServices();
  const { userId, store, engine, queueCommand } = useSession();
  const currentPath = usePathname();

  async function pullAndMarkRead(notificationId: string): Promise<void> {
    await engine.synchronize();
    const notification = getTable(store.getState().records, 'notification').get(notificationId);
    if (notification && !notification.read) await queueCommand(notificationCommands.markRead, notificationId, {});
  }

  const handleTap = useEffectEvent((payload: unknown) => {
    const { data } = pushDataSchema.safeParse(payload);
    if (data && data.userId !== userId) {
      showErrorToast(t('push.otherAccount'));
      return;
    }
    openNotificationTarget(data, currentPath);
    if (!data?.notificationId) return;
    filter.markSeen(data.notificationId);
    // After a failure, the notification stays unread.
    pullAndMarkRead(data.notificationId).catch(() => undefined);
  });

  useEffect(() => push.subscribeToTaps((payload) => handleTap(payload)), [push]);
}
