import type { Instant } from '@plant-safety/domain/time/instant';
import { useEffect, useState } from 'react';
import { useSession } from './use-session';

const DEFAULT_INTERVAL_MS = 30_000;

/** The server's time, refreshed every `intervalMs`, on foregrounding and after a clock correction. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Instant {
  const { clock, store } = useSession();
  const [now, setNow] = useState(() => clock.getTime());

  useEffect(() => {
    const refreshTime = (): void => setNow(clock.getTime());
    const timer = setInterval(refreshTime, intervalMs);
    const unsubscribe = store.subscribe((state, previousState) => {
      const isCorrected = state.syncState?.clockOffsetMs !== previousState.syncState?.clockOffsetMs;
      if (isCorrected || state.foregroundedAt !== previousState.foregroundedAt) refreshTime();
    });
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [clock, store, intervalMs]);

  return now;
}
