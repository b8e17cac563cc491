import { hasAnyRole } from '../users/user-roles';
import type { Actor, User } from '../users/user-schema';
import type { Hazard } from './hazard-schema';
import { FIX_STATES, UNFIXED_STATES } from './hazard-status';

export function isHazardManager(actor: Actor): boolean {
  return hasAnyRole(actor, 'supervisor', 'ehs');
}

export function isHazardVerifier(actor: Actor, hazard: Hazard): boolean {
  if (actor.id === hazard.assigneeId || hazard.workOrderAssigneeIds.includes(actor.id)) return false;
  return actor.id === hazard.reporterId || hasAnyRole(actor, 'supervisor');
}

export function listHazardVerifiers(users: readonly User[], hazard: Hazard): User[] {
  return users.filter((user) => user.active && isHazardVerifier(user, hazard));
}

/** Covers assignment, regrading and rejection. */
export function canManageHazard(actor: Actor, hazard: Hazard): boolean {
  return isHazardManager(actor) && UNFIXED_STATES.includes(hazard.state);
}

export function canFixHazard(actor: Actor, hazard: Hazard): boolean {
  return actor.id === hazard.assigneeId && FIX_STATES.includes(hazard.state);
}

export function canVerifyHazard(actor: Actor, hazard: Hazard): boolean {
  return hazard.state === 'awaiting_verify' && isHazardVerifier(actor, hazard);
}
