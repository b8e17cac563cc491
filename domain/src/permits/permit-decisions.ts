import { ConflictError } from '../errors/domain-errors';
import type { ActionContext } from '../records/action-context';
import type { ReasonInput } from '../records/field-schemas';
import { appendEvent } from '../records/history-event';
import { assertAllowed } from '../records/record-assertions';
import { mapGroupPermits, type PermitGroup } from './permit-group';
import type { PermitNote } from './permit-inputs';
import {
  assertEffectiveState,
  canReleasePermit,
  isPermitApprover,
  isRequesterOrSupervisor,
} from './permit-permissions';
import type { Permit, PermitAction, PermitApproval } from './permit-schema';
import { listUndecidedApproverIds, UNSTARTED_STATES } from './permit-status';

export interface DecisionContext extends ActionContext {
  plant: { plantManagerId: string };
}

function assertApprover(permit: Permit, { actor, plant }: DecisionContext): void {
  const isAllowed = isPermitApprover(actor, permit, plant.plantManagerId);
  assertAllowed(isAllowed, actor, `approve, reject or release permit ${permit.id}`);
}

function appendDecision(
  permit: Permit,
  decision: PermitApproval['decision'],
  input: PermitNote,
  context: DecisionContext,
): Permit {
  const { actor, now } = context;
  assertApprover(permit, context);
  assertEffectiveState(permit, ['pending'], now);
  if (!listUndecidedApproverIds(permit).includes(actor.id)) {
    throw new ConflictError('already_decided', `user ${actor.id} has already decided permit ${permit.id}`);
  }
  return {
    ...permit,
    approvals: [...permit.approvals, { userId: actor.id, decision, note: input.note || null, at: now }],
    history: appendEvent(permit.history, decision, context, input),
  };
}

export function markCancelled(
  permit: Permit,
  action: PermitAction,
  context: ActionContext,
  input: PermitNote = {},
): Permit {
  const history = appendEvent(permit.history, action, context, input);
  return { ...permit, state: 'cancelled', closedAt: context.now, history };
}

export function approvePermit(group: PermitGroup, input: PermitNote, context: DecisionContext): PermitGroup {
  const permit = appendDecision(group.permit, 'approved', input, context);
  const state = listUndecidedApproverIds(permit).length === 0 ? 'approved' : 'pending';
  return { ...group, permit: { ...permit, state } };
}

/** Cancels the linked permit, which cannot start alone. */
export function rejectPermit(group: PermitGroup, input: ReasonInput, context: DecisionContext): PermitGroup {
  return mapGroupPermits(group, (permit) => {
    if (permit === group.permit) {
      return { ...appendDecision(permit, 'rejected', input, context), state: 'rejected', closedAt: context.now };
    }
    return UNSTARTED_STATES.includes(permit.state) ? markCancelled(permit, 'linked_rejected', context, input) : permit;
  });
}

/** Cancels both permits of a pair. */
export function cancelPermit(group: PermitGroup, input: PermitNote, context: ActionContext): PermitGroup {
  const { actor, now } = context;
  assertAllowed(isRequesterOrSupervisor(actor, group.permit), actor, `cancel permit ${group.permit.id}`);
  assertEffectiveState(group.permit, UNSTARTED_STATES, now);
  return mapGroupPermits(group, (permit) =>
    UNSTARTED_STATES.includes(permit.state) ? markCancelled(permit, 'cancelled', context, input) : permit,
  );
}

/** Also releases the linked permit when the actor is one of its approvers. */
export function releasePermit(group: PermitGroup, input: PermitNote, context: DecisionContext): PermitGroup {
  const { actor, plant, now } = context;
  assertApprover(group.permit, context);
  assertEffectiveState(group.permit, ['suspended'], now);
  if (!group.permit.needsRelease)
    throw new ConflictError('invalid_state', `permit ${group.permit.id} needs no release`);
  return mapGroupPermits(group, (permit) => {
    if (!canReleasePermit(actor, permit, plant.plantManagerId, now)) return permit;
    return { ...permit, needsRelease: false, history: appendEvent(permit.history, 'released', context, input) };
  });
}
