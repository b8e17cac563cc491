import { getPushData, pushDataSchema } from '@plant-safety/domain/push/push-schema';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services-context';
import { useSession } from '../../session/use-session';
import { getTable } from '../../store/record-tables';
import type { AlertFilter } from './alert-filter';
import { usePushRegistration } from './use-push';

/** While the app runs, shows one alert for each new notification, and synchronizes when a push arrives. */
export function useForegroundAlerts(filter: AlertFilter): void {
  const { push } = useServices();
  const { userId, store, engine, clock } = useSession();
  const registration = usePushRegistration();

  useEffect(() => {
    const removePushHandler = push.setPushHandler((payload) => {
      const { data } = pushDataSchema.safeParse(payload);
      if (data && data.userId !== userId) return false;
      void engine.synchronize();
      return !data?.notificationId || filter.admitPush(data.notificationId);
    });

    const unsubscribeFromStore = store.subscribe((state, previousState) => {
      const table = getTable(state.serverRecords, 'notification');
      if (table === getTable(previousState.serverRecords, 'notification')) return;
      const notifications = filter.admitFromFeed([...table.values()]);
      if (registration.store.getState().permission !== 'granted') return;
      for (const notification of notifications) {
        const { title, body, urgent } = notification;
        push.showNotification({ title, body, urgent, data: getPushData(notification) }).catch(console.warn);
      }
    });

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') filter.resumeFeed(clock.getTime());
      if (appState === 'background' && registration.store.getState().remoteStatus === 'registered') filter.pauseFeed();
    });

    return () => {
      removePushHandler();
      unsubscribeFromStore();
      appStateSubscription.remove();
    };
  }, [push, userId, store, engine, clock, registration, filter]);
}
