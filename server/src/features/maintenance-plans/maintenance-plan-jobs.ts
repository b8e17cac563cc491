import { randomUUID } from 'node:crypto';
import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import { createPlannedWorkOrder } from '@plant-safety/domain/work-orders/work-order-transitions';
import { lockRows } from '../../database/row-locks';
import type { PlantContext } from '../../database/transaction-context';
import { getEquipment } from '../equipment/equipment-repository';
import { getPlant } from '../plants/plant-repository';
import { registerWorkOrder } from '../work-orders/work-order-service';
import { listDueMaintenancePlansForUpdate } from './maintenance-plan-repository';

export async function createPlannedWorkOrders(context: PlantContext): Promise<void> {
  const { transaction, plantId, now } = context;
  const { timeZone } = await getPlant(transaction, plantId);
  const plans = await listDueMaintenancePlansForUpdate(transaction, toLocalDate(now, timeZone));
  if (plans.length === 0) return;

  // Every equipment lock precedes the record counter's, which the first order takes.
  const equipmentIds = plans.map((plan) => plan.equipmentId);
  await lockRows(transaction, 'equipment', equipmentIds);
  for (const plan of plans) {
    const { areaId, archivedAt } = await getEquipment(transaction, plan.equipmentId);
    if (archivedAt !== null) continue;
    const workOrder = createPlannedWorkOrder(plan, { now, commandId: randomUUID() }, { areaId, timeZone });
    await registerWorkOrder(context, workOrder);
  }
}
