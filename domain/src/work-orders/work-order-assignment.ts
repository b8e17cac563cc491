import { ConflictError, ValidationError, type DomainError } from '../errors/domain-errors';
import { listHazardVerifiers } from '../hazards/hazard-permissions';
import type { Hazard } from '../hazards/hazard-schema';
import { isHazardOpen } from '../hazards/hazard-status';
import type { ActionContext } from '../records/action-context';
import { appendEvent } from '../records/history-event';
import { assertAllowed, assertState } from '../records/record-assertions';
import { hasAnyRole } from '../users/user-roles';
import type { User } from '../users/user-schema';
import { listWorkOrderVerifiers } from './work-order-permissions';
import type { WorkOrder, WorkOrderAssignment } from './work-order-schema';
import { UNFINISHED_STATES } from './work-order-status';

/** The records that decide whether an assignee's work can be verified. */
export interface AssignmentRecords {
  /** At least the new assignee, the requester, the hazard's reporter and the supervisors. */
  users: readonly User[];
  hazard: Hazard | null;
}

function replaceWorkOrderAssignee(hazard: Hazard, previousAssigneeId: string | null, assigneeId: string): Hazard {
  const previousIndex = hazard.workOrderAssigneeIds.findIndex((id) => id === previousAssigneeId);
  const otherAssigneeIds = hazard.workOrderAssigneeIds.filter((_id, index) => index !== previousIndex);
  return { ...hazard, workOrderAssigneeIds: [...otherAssigneeIds, assigneeId] };
}

function findAssigneeError(
  workOrder: WorkOrder,
  assigneeId: string,
  { users, hazard }: AssignmentRecords,
): DomainError | null {
  if (!users.some((user) => user.id === assigneeId && user.active)) {
    return new ValidationError('inactive_user', `assigneeId ${assigneeId} is not an active member`, 'assigneeId');
  }
  if (listWorkOrderVerifiers(users, { ...workOrder, assigneeId }).length === 0) {
    return new ConflictError('no_verifier', `no user other than assigneeId ${assigneeId} can verify the work order`);
  }
  if (hazard === null || !isHazardOpen(hazard)) return null;
  if (listHazardVerifiers(users, replaceWorkOrderAssignee(hazard, workOrder.assigneeId, assigneeId)).length === 0) {
    return new ConflictError(
      'no_hazard_verifier',
      `assigneeId ${assigneeId} is the last verifier of hazard ${hazard.id}`,
    );
  }
  return null;
}

export function assertValidAssignee(workOrder: WorkOrder, assigneeId: string, records: AssignmentRecords): void {
  const error = findAssigneeError(workOrder, assigneeId, records);
  if (error) throw error;
}

function assertCanAssign(workOrder: WorkOrder, input: WorkOrderAssignment, { actor }: ActionContext): void {
  if (hasAnyRole(actor, 'supervisor')) return assertState(workOrder, UNFINISHED_STATES);
  const isTaking = hasAnyRole(actor, 'technician') && input.assigneeId === actor.id && input.dueAt === undefined;
  assertAllowed(isTaking, actor, `assign work order ${workOrder.id}`);
  assertState(workOrder, ['open']);
}

export function assignWorkOrder(
  workOrder: WorkOrder,
  input: WorkOrderAssignment,
  context: ActionContext,
  records: AssignmentRecords,
): WorkOrder {
  const { assigneeId, dueAt = workOrder.dueAt } = input;
  assertCanAssign(workOrder, input, context);
  assertValidAssignee(workOrder, assigneeId, records);
  if (workOrder.maintenancePlanId !== null && dueAt !== workOrder.dueAt) {
    throw new ConflictError('due_date_set_by_plan', `maintenance plan ${workOrder.maintenancePlanId} sets dueAt`);
  }
  return {
    ...workOrder,
    state: assigneeId === workOrder.assigneeId ? workOrder.state : 'assigned',
    assigneeId,
    dueAt,
    overdueNotifiedAt: null,
    history: appendEvent(workOrder.history, 'assigned', context, { targetUserId: assigneeId }),
  };
}

/** Transfers a deactivated assignee's order. Without a successor whose work can be verified, it becomes `open`. */
export function transferWorkOrder(
  workOrder: WorkOrder,
  successorId: string | null,
  context: ActionContext,
  records: AssignmentRecords,
): WorkOrder {
  if (successorId !== null && findAssigneeError(workOrder, successorId, records) === null) {
    const history = appendEvent(workOrder.history, 'assigned', context, { targetUserId: successorId });
    return { ...workOrder, state: 'assigned', assigneeId: successorId, overdueNotifiedAt: null, history };
  }
  const history = appendEvent(workOrder.history, 'unassigned', context, { targetUserId: workOrder.assigneeId });
  return { ...workOrder, state: 'open', assigneeId: null, history };
}
