import { PassThrough } from 'node:stream';
import { HEARTBEAT_INTERVAL_MS } from '@plant-safety/domain/sync/sync-protocol';
import type { ChangeListener } from './change-listener';

const MIN_INVALIDATION_INTERVAL_MS = 1000;
/** A revoked session keeps its stream until this timeout; the events contain no record data. */
const MAX_STREAM_DURATION_MS = 15 * 60_000;

/** Server-sent events for one phone: `invalidation` after changes in its plant, and `heartbeat`. */
export function createEventStream(changeListener: ChangeListener, plantId: string): PassThrough {
  const stream = new PassThrough();
  let invalidationTimer: NodeJS.Timeout | undefined;
  let lastInvalidationMs = -Infinity;

  function sendEvent(name: string): void {
    if (stream.writable) stream.write(`event: ${name}\ndata: {}\n\n`);
  }

  function sendInvalidation(): void {
    invalidationTimer = undefined;
    lastInvalidationMs = performance.now();
    sendEvent('invalidation');
  }

  const unsubscribe = changeListener.subscribe((changedPlantId) => {
    if (changedPlantId !== null && changedPlantId !== plantId) return;
    const delayMs = Math.max(0, lastInvalidationMs + MIN_INVALIDATION_INTERVAL_MS - performance.now());
    invalidationTimer ??= setTimeout(sendInvalidation, delayMs);
  });
  const heartbeatTimer = setInterval(() => sendEvent('heartbeat'), HEARTBEAT_INTERVAL_MS);
  const endTimer = setTimeout(() => stream.end(), MAX_STREAM_DURATION_MS);

  stream.once('close', () => {
    unsubscribe();
    clearInterval(heartbeatTimer);
    clearTimeout(invalidationTimer);
    clearTimeout(endTimer);
  });
  sendEvent('heartbeat');
  return stream;
}
