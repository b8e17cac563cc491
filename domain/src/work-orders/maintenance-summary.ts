import type { Instant } from '../time/instant';
import type { MaintenanceSummary, WorkOrder } from './work-order-schema';

export type RepairFigures = Pick<WorkOrder, 'startedAt' | 'closedAt' | 'labourHours'>;

/** Rounds to the two decimal places that the database stores. */
export function roundLabourHours(labourHours: number): number {
  return Math.round(labourHours * 100) / 100;
}

/** The length of the union of the repair periods, so that overlapping orders count once. */
function getRepairDurationMs(workOrders: readonly RepairFigures[], now: Instant): number {
  const periods = workOrders
    .flatMap(({ startedAt, closedAt }) =>
      startedAt === null ? [] : [{ startMs: Date.parse(startedAt), endMs: Date.parse(closedAt ?? now) }],
    )
    .sort((first, second) => first.startMs - second.startMs);

  let durationMs = 0;
  let countedUntilMs = -Infinity;
  for (const { startMs, endMs } of periods) {
    durationMs += Math.max(0, endMs - Math.max(startMs, countedUntilMs));
    countedUntilMs = Math.max(countedUntilMs, endMs);
  }
  return durationMs;
}

/** `workOrders` are those of one equipment item. */
export function summarizeMaintenance(workOrders: readonly RepairFigures[], now: Instant): MaintenanceSummary {
  return {
    labourHours: roundLabourHours(workOrders.reduce((sum, workOrder) => sum + workOrder.labourHours, 0)),
    repairDurationMs: getRepairDurationMs(workOrders, now),
  };
}
