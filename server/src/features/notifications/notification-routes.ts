import { notificationSchema } from '@plant-safety/domain/notifications/notification-schema';
import { createPageSchema, listFilterSchema } from '@plant-safety/domain/records/list-schemas';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { getNotification, listNotifications } from './notification-repository';
import { markNotificationRead } from './notification-service';

export function registerNotificationRoutes(app: HttpApp): void {
  const response = { 200: notificationSchema };

  app.get(
    '/notifications',
    { schema: { querystring: listFilterSchema, response: { 200: createPageSchema(notificationSchema) } } },
    (request) => request.runRead(({ transaction }) => listNotifications(transaction, request.query)),
  );

  app.get('/notifications/:id', { schema: { params, response } }, (request) =>
    request.runRead(({ transaction }) => getNotification(transaction, request.params.id)),
  );

  app.post('/notifications/:id/read', { schema: { params, response } }, (request) =>
    request.runWrite(getNotification, (context) => markNotificationRead(context, request.params.id)),
  );
}
