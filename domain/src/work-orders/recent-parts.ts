import { compareInstants } from '../time/instant';
import type { WorkOrder } from './work-order-schema';

/** Distinct part names, most recently used first. The parts of `equipmentId` precede those of other equipment. */
export function listRecentPartNames(workOrders: readonly WorkOrder[], equipmentId: string): string[] {
  const entries = workOrders
    .flatMap((workOrder) =>
      workOrder.entries.map((entry) => ({ ...entry, rank: workOrder.equipmentId === equipmentId ? 0 : 1 })),
    )
    .sort((first, second) => first.rank - second.rank || compareInstants(second.at, first.at));
  return [...new Set(entries.flatMap((entry) => entry.parts.map((part) => part.name)))];
}
