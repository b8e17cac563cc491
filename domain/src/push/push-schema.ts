import { z } from 'zod';
import type { Notification } from '../notifications/notification-schema';
import { idSchema } from '../records/field-schemas';
import { RECORD_TYPES } from '../records/resource-paths';
import { DAY_MS } from '../time/instant';

/** An older notification is no longer pushed. It stays in the in-app list. */
export const PUSH_TIME_TO_LIVE_MS = DAY_MS;

/** The ids of the Android notification channels, which the phone creates and an FCM message names. */
export type ChannelId = 'urgent' | 'tasks';

/** The data of a remote or local notification. All values are strings, as FCM requires. */
export const pushDataSchema = z.object({
  recordType: z.literal(RECORD_TYPES),
  recordId: idSchema,
  /** The recipient. A shared phone opens the record in this user's session only. */
  userId: idSchema,
  /** Absent in a local reminder. */
  notificationId: idSchema.optional(),
});

export const testPushSchema = z.object({
  result: z.enum(['sent', 'invalid_token', 'transient_failure', 'permanent_failure']),
});

export type PushData = z.infer<typeof pushDataSchema>;
export type TestPush = z.infer<typeof testPushSchema>;
export type PushResult = TestPush['result'];
export type PushMessage = Omit<Notification, 'read'>;

export function getPushData({ id, userId, recordType, recordId }: PushMessage): PushData {
  return { recordType, recordId, userId, notificationId: id };
}

export function getChannelId({ urgent }: { urgent: boolean }): ChannelId {
  return urgent ? 'urgent' : 'tasks';
}
