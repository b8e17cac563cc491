import type { Instant } from '../time/instant';
import type { WorkOrder, WorkOrderState } from './work-order-schema';

/** The states in which the assignee has work to do. */
export const WORK_STATES: readonly WorkOrderState[] = ['assigned', 'in_progress'];
/** The states before the work is completed. */
export const UNFINISHED_STATES: readonly WorkOrderState[] = ['open', ...WORK_STATES];

/** True until verification or cancellation, not only in the state `open`. */
export function isWorkOrderOpen(workOrder: WorkOrder): boolean {
  return workOrder.closedAt === null;
}

export function getWorkOrderDeadline(workOrder: WorkOrder): Instant | null {
  return UNFINISHED_STATES.includes(workOrder.state) ? workOrder.dueAt : null;
}

export function isWorkOrderOverdue(workOrder: WorkOrder, now: Instant): boolean {
  const deadline = getWorkOrderDeadline(workOrder);
  return deadline !== null && deadline < now;
}
