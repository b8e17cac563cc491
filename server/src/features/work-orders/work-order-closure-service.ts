import { FIX_STATES } from '@plant-safety/domain/hazards/hazard-status';
import { completeHazardRepair } from '@plant-safety/domain/hazards/hazard-transitions';
import { getStatusAfterRepair } from '@plant-safety/domain/work-orders/equipment-repair-status';
import type {
  WorkOrder,
  WorkOrderCancellation,
  WorkOrderVerification,
} from '@plant-safety/domain/work-orders/work-order-schema';
import * as transitions from '@plant-safety/domain/work-orders/work-order-transitions';
import { lockRows } from '../../database/row-locks';
import type { Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { getEquipmentForUpdate, updateEquipmentStatus } from '../equipment/equipment-repository';
import { notifyVerificationRequired } from '../hazards/hazard-notifications';
import { getHazardForUpdate, saveHazardTransition } from '../hazards/hazard-repository';
import { advanceMaintenancePlan } from '../maintenance-plans/maintenance-plan-service';
import { listUnclosedPermits } from '../permits/permit-repository';
import { notifyWorkOrderClosed, notifyWorkOrderSentBack } from './work-order-notifications';
import {
  getWorkOrder,
  getWorkOrderForUpdate,
  listOpenWorkOrders,
  saveWorkOrderTransition,
} from './work-order-repository';

/** A maintenance plan precedes its order in the lock order. */
async function getWorkOrderForClosure(transaction: Transaction, workOrderId: string): Promise<WorkOrder> {
  const { maintenancePlanId } = await getWorkOrder(transaction, workOrderId);
  if (maintenancePlanId) await lockRows(transaction, 'maintenancePlans', [maintenancePlanId]);
  return getWorkOrderForUpdate(transaction, workOrderId);
}

/** Sends the hazard for verification when `verifiedOrder` was its last open order. */
async function advanceHazard(context: RequestContext, verifiedOrder: WorkOrder): Promise<void> {
  const { transaction } = context;
  const { hazardId } = verifiedOrder;
  if (hazardId === null) return;
  const previousHazard = await getHazardForUpdate(transaction, hazardId);
  const openOrders = await listOpenWorkOrders(transaction, { hazardId });
  if (openOrders.length > 0 || !FIX_STATES.includes(previousHazard.state)) return;

  const repair = {
    note: `${verifiedOrder.number} · ${verifiedOrder.title}`,
    photoUrls: verifiedOrder.completionPhotoUrls,
  };
  const hazard = completeHazardRepair(previousHazard, repair, context);
  await saveHazardTransition(transaction, hazard);
  await notifyVerificationRequired(context, hazard);
}

async function updateStatusAfterRepair(
  transaction: Transaction,
  closedOrder: WorkOrder,
  leaveStopped = false,
): Promise<void> {
  if (closedOrder.startedAt === null) return;
  const equipment = await getEquipmentForUpdate(transaction, closedOrder.equipmentId);
  const openOrders = await listOpenWorkOrders(transaction, { equipmentId: equipment.id });
  await updateEquipmentStatus(transaction, equipment, getStatusAfterRepair(closedOrder, openOrders, leaveStopped));
}

export async function verifyWorkOrder(
  context: RequestContext,
  workOrderId: string,
  input: WorkOrderVerification,
): Promise<WorkOrder> {
  const { transaction } = context;
  const previousOrder = await getWorkOrderForClosure(transaction, workOrderId);
  // The start of a permit also locks its order, so no permit can become active after this read.
  const permits = await listUnclosedPermits(transaction, { workOrderId });
  const workOrder = transitions.verifyWorkOrder(previousOrder, input, context, permits);
  await saveWorkOrderTransition(transaction, workOrder);
  if (!input.accepted) {
    await notifyWorkOrderSentBack(context, workOrder);
    return workOrder;
  }
  await advanceMaintenancePlan(context, workOrder);
  await advanceHazard(context, workOrder);
  await updateStatusAfterRepair(transaction, workOrder, input.leaveStopped);
  await notifyWorkOrderClosed(context, workOrder);
  return workOrder;
}

export async function cancelWorkOrder(
  context: RequestContext,
  workOrderId: string,
  input: WorkOrderCancellation,
): Promise<WorkOrder> {
  const { transaction } = context;
  const previousOrder = await getWorkOrderForClosure(transaction, workOrderId);
  const permits = await listUnclosedPermits(transaction, { workOrderId });
  const workOrder = transitions.cancelWorkOrder(previousOrder, input, context, permits);
  await saveWorkOrderTransition(transaction, workOrder);
  await advanceMaintenancePlan(context, workOrder);
  await updateStatusAfterRepair(transaction, workOrder);
  await notifyWorkOrderClosed(context, workOrder);
  return workOrder;
}
