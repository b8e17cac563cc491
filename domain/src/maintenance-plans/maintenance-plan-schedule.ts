import { compareInstants, type Instant } from '../time/instant';
import { addDays, countDays, toLocalDate, type LocalDate } from '../time/plant-time';
import type { WorkOrder } from '../work-orders/work-order-schema';
import type { MaintenancePlan } from './maintenance-plan-schema';

const STATUTORY_LEAD_DAYS = 30;
const MAX_PREVENTIVE_LEAD_DAYS = 7;

export function getLeadDays({ kind, intervalDays }: Pick<MaintenancePlan, 'kind' | 'intervalDays'>): number {
  return kind === 'statutory' ? STATUTORY_LEAD_DAYS : Math.min(MAX_PREVENTIVE_LEAD_DAYS, Math.floor(intervalDays / 2));
}

export function getOrderCreationDate(plan: MaintenancePlan): LocalDate {
  return addDays(plan.nextDueOn, -plan.leadDays);
}

export function compareNextDueDates(first: MaintenancePlan, second: MaintenancePlan): number {
  return compareInstants(first.nextDueOn, second.nextDueOn);
}

/**
 * The plan's due date once its order is verified or cancelled.
 * A statutory interval counts from the inspection, and a cancellation leaves the inspection due.
 * A preventive plan keeps its cadence and skips the dates that have passed.
 */
export function getNextDueDate(
  plan: MaintenancePlan,
  closedOrder: WorkOrder,
  now: Instant,
  timeZone: string,
): LocalDate {
  const { kind, nextDueOn, intervalDays } = plan;
  if (kind === 'statutory') {
    if (closedOrder.state === 'cancelled') return nextDueOn;
    return addDays(toLocalDate(closedOrder.completedAt ?? now, timeZone), intervalDays);
  }
  const overdueDayCount = countDays(nextDueOn, toLocalDate(now, timeZone));
  const intervalCount = Math.max(1, Math.ceil(overdueDayCount / intervalDays));
  return addDays(nextDueOn, intervalCount * intervalDays);
}
