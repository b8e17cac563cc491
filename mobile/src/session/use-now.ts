import type { Instant } from '@plant-safety/domain/time/instant';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useSession } from './use-session';

const DEFAULT_INTERVAL_MS = 30_000;

/** The server's time, refreshed every `intervalMs`, on foregrounding and after a clock correction. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Instant {
  const { clock, store } = useSession();
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    const refreshTime = (): void => setNow(clock.getTime());
    const timer = setInterval(refreshTime, intervalMs);
    const appStateSubscription = AppState.addEventListener('change', refreshTime);
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.syncState?.clockOffsetMs !== previousState.syncState?.clockOffsetMs) refreshTime();
    });
    return () => {
      clearInterval(timer);
      appStateSubscription.remove();
      unsubscribe();
    };
  }, [clock, store, intervalMs]);

  return now;
}
