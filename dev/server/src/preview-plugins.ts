import cors from '@fastify/cors';
import type { HttpApp } from '@plant-safety/server/src/http/route-types';

/** The browser preview has another origin than the API. A phone needs no CORS. */
export async function registerPreviewPlugins(app: HttpApp): Promise<void> {
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH'],
    exposedHeaders: '*',
    maxAge: 3600,
  });
}
