import type { Equipment, EquipmentStatus } from '../equipment/equipment-schema';
import { ConflictError } from '../errors/domain-errors';
import type { WorkOrder } from './work-order-schema';
import { isWorkOrderOpen } from './work-order-status';

/** True from the first start until verification or cancellation. */
export function keepsEquipmentUnderRepair(workOrder: WorkOrder): boolean {
  return workOrder.startedAt !== null && isWorkOrderOpen(workOrder);
}

/** The status of the equipment once a started order is verified or cancelled. `otherOrders` are on that equipment. */
export function getStatusAfterRepair(
  closedOrder: WorkOrder,
  otherOrders: readonly WorkOrder[],
  leaveStopped: boolean,
): EquipmentStatus {
  if (otherOrders.some(keepsEquipmentUnderRepair)) return 'under_repair';
  return closedOrder.state === 'cancelled' || leaveStopped ? 'stopped' : 'running';
}

export function assertEquipmentNotArchived(equipment: Equipment): void {
  if (equipment.archivedAt === null) return;
  throw new ConflictError('equipment_archived', `equipment ${equipment.id} is archived`);
}

/** Checks a manual status edit against the equipment's work orders. */
export function assertStatusMatchesOrders(status: EquipmentStatus, workOrders: readonly WorkOrder[]): void {
  const startedOrder = workOrders.find(keepsEquipmentUnderRepair);
  if (!startedOrder || status === 'under_repair') return;
  throw new ConflictError(
    'equipment_under_repair',
    `status ${status} contradicts started work order ${startedOrder.id}`,
  );
}

export function assertNoOpenOrders(workOrders: readonly WorkOrder[]): void {
  const openOrder = workOrders.find(isWorkOrderOpen);
  if (!openOrder) return;
  throw new ConflictError(
    'equipment_has_open_orders',
    `equipment ${openOrder.equipmentId} has open work order ${openOrder.id}`,
  );
}
