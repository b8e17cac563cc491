import { isWorkOrderAwaitingUser } from '@plant-safety/domain/work-orders/work-order-permissions';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import {
  compareWorkOrders,
  isWorkOrderOpen,
  isWorkOrderOverdue,
} from '@plant-safety/domain/work-orders/work-order-status';
import { useMemo } from 'react';
import { useNow } from '../../session/use-now';
import { useCurrentUser, useStoredRecords } from '../../session/use-records';

/** Most pressing first. */
export function useOpenWorkOrders(): WorkOrder[] {
  const workOrders = useStoredRecords('work_order');
  return useMemo(() => workOrders.filter(isWorkOrderOpen).sort(compareWorkOrders), [workOrders]);
}

/** Counts the orders of the list view `mine`. */
export function useMyWorkOrderCounts(): { count: number; overdueCount: number } {
  const user = useCurrentUser();
  const now = useNow();
  const workOrders = useOpenWorkOrders().filter((workOrder) => isWorkOrderAwaitingUser(user, workOrder));
  const overdueOrders = workOrders.filter((workOrder) => isWorkOrderOverdue(workOrder, now));
  return { count: workOrders.length, overdueCount: overdueOrders.length };
}
