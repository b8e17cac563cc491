import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { AppServices } from '../services/app-services';
import { useServices } from '../services/services-context';
import { openPlantSession, type Credentials, type PlantSession } from './plant-session';
import { useAccount } from './use-account';

interface OpenSessionResult {
  session?: PlantSession;
  hasFailed?: boolean;
}

function startSyncTriggers(services: AppServices, { engine, store, clock, queryClient }: PlantSession): () => void {
  engine.reconnect();
  const unsubscribeFromNetwork = services.subscribeToNetworkChanges(() => engine.reconnect());
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState !== 'active') return;
    store.setState({ foregroundedAt: clock.getTime() });
    engine.reconnect();
  });
  const unsubscribeFromStore = store.subscribe((state, previousState) => {
    if (state.isOnline && !previousState.isOnline) void queryClient.invalidateQueries();
  });
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
    unsubscribeFromStore();
  };
}

/** Opens the user's local database and keeps it synchronized while the component is mounted. */
export function useOpenSession({ serverUrl, token, userId }: Credentials): OpenSessionResult & { retry(): void } {
  const services = useServices();
  const updateAccount = useAccount((account) => account.updateAccount);
  const [result, setResult] = useState<OpenSessionResult>({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isMounted = true;
    const expireSession = (): void => {
      if (isMounted) void updateAccount({ session: null, isSessionExpired: true });
    };
    const opening = openPlantSession(services, { serverUrl, token, userId }, expireSession).catch(
      (error: unknown) => void console.error(error),
    );
    void opening.then((session) => isMounted && setResult({ session, hasFailed: !session }));
    return () => {
      isMounted = false;
      void opening.then((session) => session?.close());
    };
  }, [services, serverUrl, token, userId, updateAccount, attemptCount]);

  const { session } = result;
  useEffect(() => session && startSyncTriggers(services, session), [services, session]);

  return { ...result, retry: () => setAttemptCount(attemptCount + 1) };
}
