import type { HttpApp } from '@plant-safety/server/src/http/route-types';
import type { FakePushSender } from './fakes/fake-push-sender';

/** Replaces APNs and FCM for the browser preview, which polls this route for its pushes. */
export function registerPushInboxRoute(app: HttpApp, pushSender: FakePushSender): void {
  const deliveredCounts = new Map<string, number>();
  app.post<{ Params: { token: string } }>('/push-inbox/:token', { config: { isPublic: true } }, async (request) => {
    const { token } = request.params;
    const messages = pushSender.listMessages(token);
    const newMessages = messages.slice(deliveredCounts.get(token));
    deliveredCounts.set(token, messages.length);
    return newMessages;
  });
}
