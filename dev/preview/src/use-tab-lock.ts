import { useEffect, useState } from 'react';

const LOCK_NAME = 'plant-safety-preview';

type TabLockState = 'requesting' | 'blocked' | 'acquired';

/** The web build of expo-sqlite opens its files exclusively, so one tab per browser profile can run the app. */
export function useTabLock(): TabLockState {
  const [state, setState] = useState<TabLockState>('requesting');

  useEffect(() => {
    let releaseLock: (() => void) | undefined;
    const lockRelease = new Promise<void>((resolve) => {
      releaseLock = resolve;
    });

    function holdLock(): Promise<void> {
      setState('acquired');
      return lockRelease;
    }

    void navigator.locks.request(LOCK_NAME, { ifAvailable: true }, (lock) => {
      if (lock) return holdLock();
      setState('blocked');
      return navigator.locks.request(LOCK_NAME, holdLock);
    });
    return releaseLock;
  }, []);

  return state;
}
