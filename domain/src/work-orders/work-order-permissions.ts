import { coversArea, hasAnyRole } from '../users/user-roles';
import type { Actor, User } from '../users/user-schema';
import type { WorkOrder } from './work-order-schema';
import { isWorkOrderOpen, UNFINISHED_STATES, WORK_STATES } from './work-order-status';

export function isWorkOrderVerifier(actor: Actor, workOrder: WorkOrder): boolean {
  if (actor.id === workOrder.assigneeId) return false;
  return actor.id === workOrder.requesterId || hasAnyRole(actor, 'supervisor');
}

export function listWorkOrderVerifiers(users: readonly User[], workOrder: WorkOrder): User[] {
  return users.filter((user) => user.active && isWorkOrderVerifier(user, workOrder));
}

/** Includes a previous assignee, whose queued entry can arrive after a reassignment. */
export function hasBeenAssignee(actor: Actor, workOrder: WorkOrder): boolean {
  return actor.id === workOrder.assigneeId || workOrder.history.some((event) => event.targetUserId === actor.id);
}

export function canAssignWorkOrder(actor: Actor, workOrder: WorkOrder): boolean {
  return hasAnyRole(actor, 'supervisor') && UNFINISHED_STATES.includes(workOrder.state);
}

export function canTakeWorkOrder(actor: Actor, workOrder: WorkOrder): boolean {
  return hasAnyRole(actor, 'technician') && workOrder.state === 'open';
}

export function canPerformWorkOrder(actor: Actor, workOrder: WorkOrder): boolean {
  return actor.id === workOrder.assigneeId && WORK_STATES.includes(workOrder.state);
}

export function canVerifyWorkOrder(actor: Actor, workOrder: WorkOrder): boolean {
  return workOrder.state === 'done' && isWorkOrderVerifier(actor, workOrder);
}

/** Cancelling started work stops the equipment, which is a supervisor's decision. */
export function isWorkOrderCanceller(actor: Actor, workOrder: WorkOrder): boolean {
  return hasAnyRole(actor, 'supervisor') || (actor.id === workOrder.requesterId && workOrder.startedAt === null);
}

export function canCancelWorkOrder(actor: Actor, workOrder: WorkOrder): boolean {
  return isWorkOrderOpen(workOrder) && isWorkOrderCanceller(actor, workOrder);
}

/** True when the next step is the user's. A step that a role allows counts only in the user's areas. */
export function isWorkOrderAwaitingUser(user: User, workOrder: WorkOrder): boolean {
  const isInUserArea = coversArea(user, workOrder.areaId);
  if (workOrder.state === 'open') return isInUserArea && hasAnyRole(user, 'supervisor', 'technician');
  if (canVerifyWorkOrder(user, workOrder)) return isInUserArea || user.id === workOrder.requesterId;
  return canPerformWorkOrder(user, workOrder);
}
