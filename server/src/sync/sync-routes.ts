import { z } from 'zod';
import type { HttpApp } from '../http/route-types';
import { ChangeCache } from './change-cache';
import { readDelta, readSnapshot } from './change-feed';
import type { ChangeListener } from './change-listener';
import { createEventStream } from './event-stream';

const changeQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{0,15}$/)
    .optional(),
});

export function registerSyncRoutes(app: HttpApp, changeListener: ChangeListener): void {
  const cache = new ChangeCache();

  app.get('/changes', { schema: { querystring: changeQuerySchema } }, (request) => {
    const { cursor } = request.query;
    return request.runRead((context) => (cursor ? readDelta(context, Number(cursor), cache) : readSnapshot(context)));
  });

  app.get('/events', { compress: false, exposeHeadRoute: false }, async (request, reply) => {
    const plantId = await request.runRead(async (context) => context.plantId);
    // X-Accel-Buffering stops nginx from buffering the events.
    return reply
      .type('text/event-stream')
      .header('x-accel-buffering', 'no')
      .send(createEventStream(changeListener, plantId));
  });
}
