import type { Permit } from '../permits/permit-schema';
import { isPermitUnclosed } from '../permits/permit-status';
import { compareDeadlines, compareNewestFirst, type Instant } from '../time/instant';
import { toInstant, type LocalDate } from '../time/plant-time';
import { WORK_ORDER_PRIORITIES, type WorkOrder, type WorkOrderState } from './work-order-schema';

/** The states in which the assignee has work to do. */
export const WORK_STATES: readonly WorkOrderState[] = ['assigned', 'in_progress'];
/** The states before the work is completed. */
export const UNFINISHED_STATES: readonly WorkOrderState[] = ['open', ...WORK_STATES];

/** True until verification or cancellation, not only in the state `open`. */
export function isWorkOrderOpen(workOrder: WorkOrder): boolean {
  return workOrder.closedAt === null;
}

/** The `dueAt` of an order that is due on `date`. */
export function getDueTime(date: LocalDate, timeZone: string): Instant {
  return toInstant({ date, time: '23:59' }, timeZone);
}

export function getWorkOrderDeadline(workOrder: WorkOrder): Instant | null {
  return UNFINISHED_STATES.includes(workOrder.state) ? workOrder.dueAt : null;
}

export function isWorkOrderOverdue(workOrder: WorkOrder, now: Instant): boolean {
  const deadline = getWorkOrderDeadline(workOrder);
  return deadline !== null && deadline < now;
}

/** The permits that prevent verification of the order. */
export function listBlockingPermits(workOrder: WorkOrder, permits: readonly Permit[], now: Instant): Permit[] {
  return permits.filter((permit) => permit.workOrderId === workOrder.id && isPermitUnclosed(permit, now));
}

/** Open orders by priority and then due date, followed by closed orders, newest first. */
export function compareWorkOrders(first: WorkOrder, second: WorkOrder): number {
  if (!isWorkOrderOpen(first) || !isWorkOrderOpen(second)) {
    return Number(isWorkOrderOpen(second)) - Number(isWorkOrderOpen(first)) || compareNewestFirst(first, second);
  }
  const priorityOrder = WORK_ORDER_PRIORITIES.indexOf(second.priority) - WORK_ORDER_PRIORITIES.indexOf(first.priority);
  return priorityOrder || compareDeadlines(first.dueAt, second.dueAt) || compareNewestFirst(first, second);
}
