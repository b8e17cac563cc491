import type { Notification } from '@plant-safety/domain/notifications/notification-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { DemoPlant } from './demo-plant';

const UNREAD_COUNT = 3;

export async function markOldNotificationsRead({ users }: DemoPlant): Promise<void> {
  await Promise.all(
    Object.values(users).map(async (user) => {
      const { items } = await user.get<Page<Notification>>('/notifications?limit=1000');
      for (const { id } of items.slice(UNREAD_COUNT)) await user.post(`/notifications/${id}/read`);
    }),
  );
}
