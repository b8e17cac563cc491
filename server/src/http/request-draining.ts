import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import type { HttpApp } from './route-types';

const DRAIN_TIMEOUT_MS = 8000;
const EVENT_STREAM_PATH = '/events';

/** Delays the shutdown until the running requests have their responses. Event streams never end, and are closed. */
export function drainRequestsOnClose(app: HttpApp): void {
  const openResponses = new Set<ServerResponse>();
  // A handler outlives its response when the client disconnects.
  const runningHandlers = new Set<Promise<unknown>>();

  app.addHook('onRoute', (route) => {
    if (route.url === EVENT_STREAM_PATH) return;
    const { handler } = route;
    route.handler = function (request, reply) {
      const result = Promise.resolve(handler.call(this, request, reply));
      runningHandlers.add(result);
      return result.finally(() => runningHandlers.delete(result));
    };
  });

  app.addHook('onRequest', async (request, { raw: response }) => {
    if (request.routeOptions.url === EVENT_STREAM_PATH) return;
    openResponses.add(response);
    response.once('close', () => openResponses.delete(response));
  });

  app.addHook('preClose', async () => {
    const signal = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
    const responseEnds = [...openResponses].map((response) => once(response, 'close'));
    await Promise.race([Promise.allSettled([...responseEnds, ...runningHandlers]), once(signal, 'abort')]);
  });
}
