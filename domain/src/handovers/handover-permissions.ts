import { coversArea, hasAnyRole } from '../users/user-roles';
import type { Actor, User } from '../users/user-schema';
import type { Handover } from './handover-schema';

export function canAcceptHandover(actor: Actor, handover: Handover): boolean {
  return handover.state === 'awaiting_acceptance' && actor.id !== handover.authorId;
}

/** True for the named recipient and the area's supervisors. Without a recipient, for everyone in the area. */
export function isHandoverAwaitingUser(user: User, handover: Handover): boolean {
  if (!canAcceptHandover(user, handover)) return false;
  if (handover.recipientId === user.id) return true;
  return coversArea(user, handover.areaId) && (handover.recipientId === null || hasAnyRole(user, 'supervisor'));
}
