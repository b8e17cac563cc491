import type { PushToken } from '@plant-safety/domain/accounts/account-schema';
import type { Notification } from '@plant-safety/domain/notifications/notification-schema';
import type { Instant } from '@plant-safety/domain/time/instant';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../database/tables';

export interface ClaimedNotification extends Notification {
  /** Includes the current attempt. */
  pushAttemptCount: number;
  pushSettledTokens: string[];
}

export interface RegisteredPushToken extends PushToken {
  userId: string;
}

/** Postpones the due notifications to `leaseEndAt`, when another process claims those that this one did not finish. */
export async function claimDueNotifications(
  database: Database,
  { now, leaseEndAt, limit }: { now: Instant; leaseEndAt: Instant; limit: number },
): Promise<ClaimedNotification[]> {
  const { rows } = await sql<ClaimedNotification>`
    with due as materialized (
      select id from notifications
      where push_due_at <= ${now}
      order by urgent desc, push_due_at
      limit ${limit}
      for update skip locked
    )
    update notifications
    set push_due_at = ${leaseEndAt}, push_attempt_count = push_attempt_count + 1
    where id in (select id from due)
    returning id, user_id, title, body, record_type, record_id, urgent, read, at, push_attempt_count, push_settled_tokens
  `.execute(database);
  return rows;
}

export async function updateRetryTime(
  database: Database,
  notificationId: string,
  { dueAt, settledTokens }: { dueAt: Instant; settledTokens: string[] },
): Promise<void> {
  await sql`
    update notifications set push_due_at = ${dueAt}, push_settled_tokens = ${settledTokens}
    where id = ${notificationId} and push_due_at is not null
  `.execute(database);
}

export async function clearDueTimes(database: Database, notificationIds: string[]): Promise<void> {
  await sql`
    update notifications set push_due_at = null, push_settled_tokens = '{}' where id = any(${notificationIds})
  `.execute(database);
}

export function listPushTokens(database: Database, userIds: string[]): Promise<RegisteredPushToken[]> {
  return database
    .selectFrom('sessions')
    .select(['userId', 'pushProvider as provider', 'pushToken as token'])
    .where('userId', 'in', userIds)
    .where('pushToken', 'is not', null)
    .$narrowType<{ provider: NotNull; token: NotNull }>()
    .execute();
}
