import { assertAllowed, assertState } from '../records/record-assertions';
import type { Instant } from '../time/instant';
import { hasAnyRole } from '../users/user-roles';
import type { Actor } from '../users/user-schema';
import { listApproverRoles } from './permit-approvers';
import type { Permit, PermitState } from './permit-schema';
import {
  getEffectiveState,
  isPermitUnclosed,
  listUndecidedApproverIds,
  PREPARATION_STATES,
  UNSTARTED_STATES,
} from './permit-status';

/** A named approver who still holds an approver role. */
export function isPermitApprover(actor: Actor, permit: Permit, plantManagerId: string): boolean {
  return permit.approverIds.includes(actor.id) && listApproverRoles(actor, plantManagerId).length > 0;
}

export function isRequesterOrSupervisor(actor: Actor, permit: Permit): boolean {
  return actor.id === permit.requesterId || hasAnyRole(actor, 'supervisor');
}

export function canEditPermit(actor: Actor, permit: Permit): boolean {
  return actor.id === permit.requesterId && permit.state === 'draft';
}

export function canDecidePermit(actor: Actor, permit: Permit, plantManagerId: string, now: Instant): boolean {
  if (getEffectiveState(permit, now) !== 'pending') return false;
  return isPermitApprover(actor, permit, plantManagerId) && listUndecidedApproverIds(permit).includes(actor.id);
}

export function canReleasePermit(actor: Actor, permit: Permit, plantManagerId: string, now: Instant): boolean {
  if (getEffectiveState(permit, now) !== 'suspended') return false;
  return permit.needsRelease && isPermitApprover(actor, permit, plantManagerId);
}

/** Covers checking measures and attempting to start or resume. */
export function canPreparePermit(actor: Actor, permit: Permit, now: Instant): boolean {
  return actor.id === permit.requesterId && PREPARATION_STATES.includes(getEffectiveState(permit, now));
}

export function canCancelPermit(actor: Actor, permit: Permit, now: Instant): boolean {
  return isRequesterOrSupervisor(actor, permit) && UNSTARTED_STATES.includes(getEffectiveState(permit, now));
}

/** Covers the close-out of an expired permit. */
export function canClosePermit(actor: Actor, permit: Permit, now: Instant): boolean {
  return isRequesterOrSupervisor(actor, permit) && isPermitUnclosed(permit, now);
}

export function assertRequester(actor: Actor, permit: Permit, action: string): void {
  assertAllowed(actor.id === permit.requesterId, actor, `${action} permit ${permit.id}`);
}

export function assertEffectiveState(permit: Permit, expectedStates: readonly PermitState[], now: Instant): void {
  assertState({ id: permit.id, state: getEffectiveState(permit, now) }, expectedStates);
}
