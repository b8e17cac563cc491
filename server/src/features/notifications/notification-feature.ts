import type { Feature } from '../feature-types';
import { listWorkingSetNotifications } from './notification-repository';
import { registerNotificationRoutes } from './notification-routes';

export const notificationFeature: Feature = {
  registerRoutes: registerNotificationRoutes,
  workingSet: { notification: listWorkingSetNotifications },
};
