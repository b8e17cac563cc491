import { once } from 'node:events';
import type { ServerResponse } from 'node:http';
import type { HttpApp } from './route-types';

const DRAIN_TIMEOUT_MS = 8000;

/** Delays the shutdown until the running requests have their responses. Event streams never end, and are closed. */
export function drainRequestsOnClose(app: HttpApp): void {
  const openResponses = new Set<ServerResponse>();

  app.addHook('onRequest', async (request, { raw: response }) => {
    if (request.routeOptions.url === '/events') return;
    openResponses.add(response);
    response.once('close', () => openResponses.delete(response));
  });

  app.addHook('preClose', async () => {
    const signal = AbortSignal.timeout(DRAIN_TIMEOUT_MS);
    await Promise.allSettled([...openResponses].map((response) => once(response, 'close', { signal })));
  });
}
