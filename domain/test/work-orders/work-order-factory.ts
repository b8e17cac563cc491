import { randomUUID } from 'node:crypto';
import type { WorkOrder } from '../../src/work-orders/work-order-schema';
import { createWorkOrder } from '../../src/work-orders/work-order-transitions';
import { buildContext, PLANT_ID } from '../users/user-factory';

export function buildWorkOrder(overrides: Partial<WorkOrder> = {}): WorkOrder {
  const equipment = { id: randomUUID(), plantId: PLANT_ID, areaId: randomUUID(), archivedAt: null };
  const input = { equipmentId: equipment.id, title: 'Replace seal', priority: 'normal' };
  return { ...createWorkOrder(input, buildContext(), { equipment, hazard: null }), ...overrides };
}
