import cors from '@fastify/cors';
import type { HttpApp } from '@plant-safety/server/src/http/route-types';
import type { FakePushSender } from './fakes/fake-push-sender';
import { registerPushInboxRoute } from './push-inbox-route';

/** The browser preview has another origin than the API. A phone needs no CORS. */
export async function registerPreviewPlugins(app: HttpApp, pushSender: FakePushSender): Promise<void> {
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH'],
    exposedHeaders: '*',
    maxAge: 3600,
  });
  registerPushInboxRoute(app, pushSender);
}
