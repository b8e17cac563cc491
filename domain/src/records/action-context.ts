import type { Instant } from '../time/instant';
import type { Actor } from '../users/user-schema';
import type { QueuedInput } from './field-schemas';

/** The inputs of a transition that do not come from the request body. */
export interface ActionContext {
  actor: Actor;
  now: Instant;
  /** The idempotency key. A row that the command appends takes this id. */
  commandId: string;
}

/** A capture time later than the time of receipt comes from a wrong clock and is clamped. */
export function getCaptureTime(input: QueuedInput, now: Instant): Instant {
  return input.capturedAt !== undefined && input.capturedAt < now ? input.capturedAt : now;
}
