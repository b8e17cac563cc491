import type { Notification } from '@plant-safety/domain/notifications/notification-schema';
import { compareInstants, type Instant } from '@plant-safety/domain/time/instant';

/** Limits the burst after a long time without a connection. The in-app list has the rest. */
export const MAX_ORDINARY_ALERT_COUNT = 3;

/**
 * The open app receives a notification both as a push and from the change feed, and either can be missing: a plant
 * network without internet carries no push. The filter admits whichever arrives first.
 */
export class AlertFilter {
  private readonly seenIds: Set<string>;

  /** `feedStartAt`: the system may have shown the push of an earlier notification without telling the app. */
  constructor(
    storedIds: Iterable<string>,
    private feedStartAt: Instant | null,
  ) {
    this.seenIds = new Set(storedIds);
  }

  /** Call it when the system takes over showing pushes. */
  pauseFeed(): void {
    this.feedStartAt = null;
  }

  resumeFeed(now: Instant): void {
    this.feedStartAt ??= now;
  }

  markSeen(notificationId: string): void {
    this.seenIds.add(notificationId);
  }

  /** Returns false when this notification has had its alert. */
  admitPush(notificationId: string): boolean {
    if (this.seenIds.has(notificationId)) return false;
    this.markSeen(notificationId);
    return true;
  }

  /** Returns the notifications that need a local alert. Urgent ones are last, so that their banner stays on top. */
  admitFromFeed(notifications: Notification[]): Notification[] {
    const { feedStartAt, seenIds } = this;
    // An urgent alert is repeated rather than missed.
    const isEligible = ({ urgent, at }: Notification): boolean => urgent || (feedStartAt !== null && at >= feedStartAt);
    const newNotifications = notifications
      .filter((notification) => !notification.read && !seenIds.has(notification.id) && isEligible(notification))
      .sort((first, second) => compareInstants(first.at, second.at));
    for (const { id } of newNotifications) this.markSeen(id);
    return [
      ...newNotifications.filter(({ urgent }) => !urgent).slice(-MAX_ORDINARY_ALERT_COUNT),
      ...newNotifications.filter(({ urgent }) => urgent),
    ];
  }
}
