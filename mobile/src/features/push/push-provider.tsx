import { useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { useSession } from '../../session/use-session';
import { getTable } from '../../store/record-tables';
import { AlertFilter } from './alert-filter';
import { PushRegistration } from './push-registration';
import { useForegroundAlerts } from './use-foreground-alerts';
import { useNotificationTaps } from './use-notification-taps';
import { usePermitReminders } from './use-permit-reminders';
import { PushContext } from './use-push';

/** A component of its own, so that these subscriptions never re-render a screen. */
function PushEffects(): null {
  const { store, clock } = useSession();
  const [alertFilter] = useState(() => {
    const storedIds = getTable(store.getState().serverRecords, 'notification').keys();
    return new AlertFilter(storedIds, clock.getTime());
  });
  useForegroundAlerts(alertFilter);
  useNotificationTaps(alertFilter);
  usePermitReminders();
  return null;
}

/** Runs push for one session. `children` must contain the navigator that a tapped notification opens its record in. */
export function PushProvider({ children }: PropsWithChildren): ReactElement {
  const t = useTranslate();
  const { push, subscribeToNetworkChanges } = useServices();
  const { api } = useSession();
  const registration = useMemo(() => new PushRegistration(push, api), [push, api]);

  useEffect(() => {
    push.createChannels({ urgent: t('push.channels.urgent'), tasks: t('push.channels.tasks') }).catch(console.warn);
  }, [push, t]);

  useEffect(() => {
    const stopRegistration = registration.start();
    const unsubscribeFromNetwork = subscribeToNetworkChanges(() => void registration.refresh());
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void registration.refresh();
    });
    return () => {
      stopRegistration();
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }, [registration, subscribeToNetworkChanges]);

  return (
    <PushContext value={registration}>
      {children}
      <PushEffects />
    </PushContext>
  );
}
