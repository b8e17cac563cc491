import { z } from 'zod';
import type { Instant } from '../time/instant';
import { getCaptureTime, type ActionContext } from './action-context';
import { idSchema, instantSchema } from './field-schemas';

export interface HistoryEvent<Action extends string = string> {
  id: string;
  action: Action;
  /** Null for an event of a scheduled job. */
  userId: string | null;
  /** The user whom the action concerns, such as the new assignee. */
  targetUserId: string | null;
  note: string | null;
  /** Capture time. */
  at: Instant;
  receivedAt: Instant;
}

export interface HistoryEventDetails {
  note?: string | null;
  targetUserId?: string | null;
  capturedAt?: Instant;
}

export function createHistorySchema<const Action extends string>(
  actions: readonly Action[],
): z.ZodType<HistoryEvent<Action>[]> {
  return z.array(
    z.object({
      id: idSchema,
      action: z.literal(actions),
      userId: idSchema.nullable(),
      targetUserId: idSchema.nullable(),
      note: z.string().nullable(),
      at: instantSchema,
      receivedAt: instantSchema,
    }),
  );
}

export function appendEvent<Action extends string>(
  history: HistoryEvent<Action>[],
  action: Action,
  { actor, now, commandId }: ActionContext,
  details: HistoryEventDetails = {},
): HistoryEvent<Action>[] {
  const event: HistoryEvent<Action> = {
    id: commandId,
    action,
    userId: actor.id,
    targetUserId: details.targetUserId ?? null,
    note: details.note || null,
    at: getCaptureTime(details, now),
    receivedAt: now,
  };
  return [...history, event];
}

export function appendJobEvent<Action extends string>(
  history: HistoryEvent<Action>[],
  action: Action,
  { now, commandId }: Omit<ActionContext, 'actor'>,
): HistoryEvent<Action>[] {
  return [
    ...history,
    { id: commandId, action, userId: null, targetUserId: null, note: null, at: now, receivedAt: now },
  ];
}
