import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { listCrewIds, STARTED_STATES } from '@plant-safety/domain/permits/permit-status';
import { getDurationMs, MINUTE_MS, type Instant } from '@plant-safety/domain/time/instant';
import type { Translate } from '@plant-safety/locales/translator';
import type { Reminder } from '../../services/app-services';

interface ReminderContext {
  userId: string;
  now: Instant;
  t: Translate;
}

/** Later than the server's warning, so that a phone with a connection does not ring twice at once. */
const WARNING_MINUTES = 10;
/** The limit of iOS. */
export const MAX_REMINDER_COUNT = 64;

function createReminders(permit: Permit, { userId, now, t }: ReminderContext): Reminder[] {
  const endReminder: Reminder = {
    title: t('permits.notifications.expiredAfterStart'),
    body: `${permit.number} · ${permit.description}`,
    urgent: true,
    data: { recordType: 'permit', recordId: permit.id, userId },
    delayMs: getDurationMs(now, permit.endAt),
  };
  const warning = {
    ...endReminder,
    title: t('push.permitEnding', { minutes: WARNING_MINUTES }),
    delayMs: endReminder.delayMs - WARNING_MINUTES * MINUTE_MS,
  };
  return [warning, endReminder];
}

/** A suspended permit counts, because its work can resume while this phone has no connection. */
export function listPermitReminders(permits: Permit[], context: ReminderContext): Reminder[] {
  return permits
    .filter((permit) => STARTED_STATES.includes(permit.state) && listCrewIds(permit).includes(context.userId))
    .flatMap((permit) => createReminders(permit, context))
    .filter(({ delayMs }) => delayMs > 0)
    .sort((first, second) => first.delayMs - second.delayMs)
    .slice(0, MAX_REMINDER_COUNT);
}
