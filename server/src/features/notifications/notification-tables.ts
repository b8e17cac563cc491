import type { Notification } from '@plant-safety/domain/notifications/notification-schema';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { Generated } from 'kysely';

interface NotificationTable extends Omit<Notification, 'id' | 'read'> {
  id: Generated<string>;
  plantId: Generated<string>;
  read: Generated<boolean>;
  pushDueAt: Instant | null;
  pushAttemptCount: Generated<number>;
}

export interface NotificationTables {
  notifications: NotificationTable;
}
