import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';

export interface WorkOrderSheetProps {
  workOrder: WorkOrder;
  onClose(): void;
}
