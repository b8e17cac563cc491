import { PassThrough } from 'node:stream';
import { HEARTBEAT_INTERVAL_MS } from '@plant-safety/domain/sync/sync-protocol';
import type { ChangeListener } from './change-listener';

const MIN_INVALIDATION_INTERVAL_MS = 1000;
/** Leaves 500 ms for the pull, so that a change reaches every phone within 2 s. */
const MAX_JITTER_MS = 1500;
const JITTER_PER_STREAM_MS = 2.5;
/** A revoked session keeps its stream until this timeout; the events contain no record data. */
const MAX_STREAM_DURATION_MS = 15 * 60_000;

/** Each invalidation causes a pull. The jitter spreads the pulls of many phones, so that no request queues behind them. */
function getDelayMs(streamCount: number, lastInvalidationMs: number): number {
  const jitterMs = Math.min(streamCount * JITTER_PER_STREAM_MS, MAX_JITTER_MS);
  const intervalMs = Math.max(jitterMs, MIN_INVALIDATION_INTERVAL_MS);
  const remainingMs = lastInvalidationMs + intervalMs - performance.now();
  return remainingMs > 0 ? remainingMs : Math.random() * jitterMs;
}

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
    invalidationTimer ??= setTimeout(
      sendInvalidation,
      getDelayMs(changeListener.countSubscribers(), lastInvalidationMs),
    );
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
