import type { PushToken } from '@plant-safety/domain/accounts/account-schema';
import { PUSH_TIME_TO_LIVE_MS, type PushMessage, type PushResult } from '@plant-safety/domain/push/push-schema';
import { addDuration, getDurationMs, MINUTE_MS } from '@plant-safety/domain/time/instant';
import type { Database } from '../../database/tables';
import type { ServerDependencies } from '../../server-dependencies';
import { clearPushToken } from '../accounts/session-repository';
import {
  claimDueNotifications,
  clearDueTimes,
  listPushTokens,
  updateRetryTime,
  type ClaimedNotification,
} from './push-repository';

export interface DeliveryContext extends Pick<ServerDependencies, 'clock' | 'logger' | 'pushSenders'> {
  database: Database;
}

export const BATCH_SIZE = 100;
/** Longer than the senders' timeouts. */
export const LEASE_DURATION_MS = MINUTE_MS;
export const MIN_RETRY_DELAY_MS = 5000;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

function getRetryDelayMs(attemptCount: number): number {
  return Math.min(MIN_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}

async function sendToToken(
  { database, logger, pushSenders }: DeliveryContext,
  { provider, token }: PushToken,
  message: PushMessage,
): Promise<PushResult> {
  const sender = pushSenders[provider];
  if (!sender) return 'permanent_failure';
  try {
    const result = await sender.sendPush(token, message);
    if (result === 'invalid_token') {
      await database.transaction().execute((transaction) => clearPushToken(transaction, token));
    }
    return result;
  } catch (error) {
    logger.warn(`${provider} push of notification ${message.id} failed: ${String(error)}`);
    return 'transient_failure';
  }
}

/** Returns true when delivery has ended, and false when a retry is scheduled. */
async function deliverNotification(
  context: DeliveryContext,
  { read, pushAttemptCount, pushSettledTokens, ...message }: ClaimedNotification,
  recipientTokens: PushToken[],
): Promise<boolean> {
  const { database, clock } = context;
  if (read || getDurationMs(message.at, clock.getTime()) > PUSH_TIME_TO_LIVE_MS) return true;

  const pendingTokens = recipientTokens.filter(({ token }) => !pushSettledTokens.includes(token));
  const results = await Promise.all(pendingTokens.map((pushToken) => sendToToken(context, pushToken, message)));
  if (!results.includes('transient_failure')) return true;

  const settledTokens = pendingTokens.filter((_, index) => results[index] !== 'transient_failure');
  await updateRetryTime(database, message.id, {
    dueAt: addDuration(clock.getTime(), getRetryDelayMs(pushAttemptCount)),
    settledTokens: [...pushSettledTokens, ...settledTokens.map(({ token }) => token)],
  });
  return false;
}

/** Claims up to `BATCH_SIZE` notifications, sends them outside any transaction, and returns the claimed count. */
export async function deliverBatch(context: DeliveryContext): Promise<number> {
  const { database, clock } = context;
  const now = clock.getTime();
  const leaseEndAt = addDuration(now, LEASE_DURATION_MS);
  const notifications = await claimDueNotifications(database, { now, leaseEndAt, limit: BATCH_SIZE });
  if (notifications.length === 0) return 0;

  const recipientIds = notifications.map(({ userId }) => userId);
  const pushTokens = await listPushTokens(database, recipientIds);
  const finishedIds: string[] = [];
  await Promise.all(
    notifications.map(async (notification) => {
      const recipientTokens = pushTokens.filter(({ userId }) => userId === notification.userId);
      if (await deliverNotification(context, notification, recipientTokens)) finishedIds.push(notification.id);
    }),
  );
  await clearDueTimes(database, finishedIds);
  return notifications.length;
}
