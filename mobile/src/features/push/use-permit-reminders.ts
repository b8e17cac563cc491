import { useEffect } from 'react';
import { useServices } from '../../services/services-context';
import { useTranslate } from '../../session/use-account';
import { useStoredRecords } from '../../session/use-records';
import { usePlantState, useSession } from '../../session/use-session';
import { listPermitReminders } from './permit-reminders';
import { usePushState } from './use-push';

/** Schedules the end of the user's started permits on the phone. The reminders outlive the app, until sign-out. */
export function usePermitReminders(): void {
  const t = useTranslate();
  const { push } = useServices();
  const { userId, clock } = useSession();
  const { permission } = usePushState();
  const permits = useStoredRecords('permit');
  // A clock correction changes every delay.
  const clockOffsetMs = usePlantState((state) => state.syncState?.clockOffsetMs);

  useEffect(() => {
    if (permission !== 'granted') return;
    push.replaceReminders(listPermitReminders(permits, { userId, now: clock.getTime(), t })).catch(console.warn);
  }, [push, permission, permits, userId, clock, clockOffsetMs, t]);
}
