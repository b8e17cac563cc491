import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import { compareWorkOrders, isWorkOrderOpen } from '@plant-safety/domain/work-orders/work-order-status';
import { useMemo } from 'react';
import { useStoredRecords } from '../../session/use-records';

/** By priority and then due date. */
export function useOpenWorkOrders(): WorkOrder[] {
  const workOrders = useStoredRecords('work_order');
  return useMemo(() => workOrders.filter(isWorkOrderOpen).sort(compareWorkOrders), [workOrders]);
}
