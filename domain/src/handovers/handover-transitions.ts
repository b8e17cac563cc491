import { ValidationError } from '../errors/domain-errors';
import type { Shift } from '../plants/plant-shifts';
import type { ActionContext } from '../records/action-context';
import { assertAllowed, assertState } from '../records/record-assertions';
import { canAcceptHandover } from './handover-permissions';
import type { Handover, HandoverInput, HandoverSummary } from './handover-schema';

export function createHandover(
  input: HandoverInput,
  shift: Shift,
  summary: HandoverSummary,
  { actor, plantId, now, commandId }: ActionContext & { plantId: string },
): Handover {
  if (input.recipientId === actor.id) {
    throw new ValidationError('recipient_is_author', `recipientId ${actor.id} is the author`, 'recipientId');
  }
  return {
    id: input.id ?? commandId,
    plantId,
    areaId: input.areaId,
    state: 'awaiting_acceptance',
    shiftKind: shift.kind,
    shiftStartAt: shift.startAt,
    shiftEndAt: shift.endAt,
    summary,
    note: input.note,
    authorId: actor.id,
    recipientId: input.recipientId ?? null,
    acceptorId: null,
    acceptedAt: null,
    createdAt: now,
  };
}

export function acceptHandover(handover: Handover, { actor, now }: ActionContext): Handover {
  assertState(handover, ['awaiting_acceptance']);
  assertAllowed(canAcceptHandover(actor, handover), actor, `accept handover ${handover.id}`);
  return { ...handover, state: 'accepted', acceptorId: actor.id, acceptedAt: now };
}
