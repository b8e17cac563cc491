import type { QueuedInput } from '@plant-safety/domain/records/field-schemas';
import { summarizeMaintenance } from '@plant-safety/domain/work-orders/maintenance-summary';
import * as assignment from '@plant-safety/domain/work-orders/work-order-assignment';
import type {
  MaintenanceSummary,
  WorkOrder,
  WorkOrderAssignment,
  WorkOrderCompletion,
  WorkOrderEntryInput,
  WorkOrderInput,
} from '@plant-safety/domain/work-orders/work-order-schema';
import * as transitions from '@plant-safety/domain/work-orders/work-order-transitions';
import { allocateRecordNumber } from '../../database/record-counter';
import type { Transaction } from '../../database/tables';
import type { PlantContext, RequestContext } from '../../database/transaction-context';
import { getEquipment, getEquipmentForUpdate, updateEquipmentStatus } from '../equipment/equipment-repository';
import { getHazardForUpdate } from '../hazards/hazard-repository';
import { lockForAssignment } from '../users/assignment-lock';
import { listActiveUsers } from '../users/user-repository';
import type { WorkTransfer } from '../users/work-transfer';
import {
  notifyWorkOrderAssigned,
  notifyWorkOrderCompleted,
  notifyWorkOrderReassigned,
  notifyWorkOrderUnassigned,
} from './work-order-notifications';
import {
  getWorkOrderForUpdate,
  insertLastEntry,
  insertWorkOrder,
  listAssignedWorkOrdersForUpdate,
  listRepairFigures,
  saveWorkOrderTransition,
} from './work-order-repository';

/** Locks the order's hazard, so that concurrent assignments cannot leave it without a verifier. */
async function getAssignmentRecordsForUpdate(
  transaction: Transaction,
  workOrder: WorkOrder,
  assigneeId: string | null,
): Promise<assignment.AssignmentRecords> {
  const hazard = workOrder.hazardId ? await getHazardForUpdate(transaction, workOrder.hazardId) : null;
  const ids = [assigneeId, workOrder.requesterId, hazard?.reporterId ?? null];
  return { hazard, users: await listActiveUsers(transaction, { roles: ['supervisor'], ids }) };
}

/** Allocates the number of a new order, inserts the order and sends its notifications. */
export async function registerWorkOrder(context: PlantContext, unnumberedOrder: WorkOrder): Promise<WorkOrder> {
  const workOrder = { ...unnumberedOrder, number: await allocateRecordNumber(context.transaction, 'work_order') };
  await insertWorkOrder(context.transaction, workOrder);
  await notifyWorkOrderUnassigned(context, workOrder);
  return workOrder;
}

export async function createWorkOrder(context: RequestContext, input: WorkOrderInput): Promise<WorkOrder> {
  const hazard = input.hazardId ? await getHazardForUpdate(context.transaction, input.hazardId) : null;
  const equipment = await getEquipmentForUpdate(context.transaction, input.equipmentId);
  return registerWorkOrder(context, transitions.createWorkOrder(input, context, { equipment, hazard }));
}

export async function assignWorkOrder(
  context: RequestContext,
  workOrderId: string,
  input: WorkOrderAssignment,
): Promise<WorkOrder> {
  const { transaction } = context;
  await lockForAssignment(context);
  const previousOrder = await getWorkOrderForUpdate(transaction, workOrderId);
  const records = await getAssignmentRecordsForUpdate(transaction, previousOrder, input.assigneeId);
  const workOrder = assignment.assignWorkOrder(previousOrder, input, context, records);
  await saveWorkOrderTransition(transaction, workOrder);
  await notifyWorkOrderAssigned(context, workOrder);
  if (previousOrder.assigneeId !== workOrder.assigneeId) await notifyWorkOrderReassigned(context, previousOrder);
  return workOrder;
}

export async function startWorkOrder(
  context: RequestContext,
  workOrderId: string,
  input: QueuedInput,
): Promise<WorkOrder> {
  const { transaction, actor } = context;
  await lockForAssignment(context);
  const previousOrder = await getWorkOrderForUpdate(transaction, workOrderId);
  const records = await getAssignmentRecordsForUpdate(transaction, previousOrder, actor.id);
  const workOrder = transitions.startWorkOrder(previousOrder, input, context, records);
  await saveWorkOrderTransition(transaction, workOrder);
  const equipment = await getEquipmentForUpdate(transaction, workOrder.equipmentId);
  await updateEquipmentStatus(transaction, equipment, 'under_repair');
  return workOrder;
}

export async function logWorkOrderEntry(
  context: RequestContext,
  workOrderId: string,
  input: WorkOrderEntryInput,
): Promise<WorkOrder> {
  const { transaction } = context;
  const workOrder = transitions.logWorkOrderEntry(
    await getWorkOrderForUpdate(transaction, workOrderId),
    input,
    context,
  );
  await insertLastEntry(transaction, workOrder);
  return workOrder;
}

export async function completeWorkOrder(
  context: RequestContext,
  workOrderId: string,
  input: WorkOrderCompletion,
): Promise<WorkOrder> {
  const { transaction } = context;
  const workOrder = transitions.completeWorkOrder(
    await getWorkOrderForUpdate(transaction, workOrderId),
    input,
    context,
  );
  await saveWorkOrderTransition(transaction, workOrder);
  await notifyWorkOrderCompleted(context, workOrder);
  return workOrder;
}

/** Locks work orders and then their hazards, so call it before `transferHazards`. */
export async function transferWorkOrders(context: RequestContext, { userId, successor }: WorkTransfer): Promise<void> {
  const { transaction } = context;
  const successorId = successor?.id ?? null;
  for (const previousOrder of await listAssignedWorkOrdersForUpdate(transaction, userId)) {
    const records = await getAssignmentRecordsForUpdate(transaction, previousOrder, successorId);
    const workOrder = assignment.transferWorkOrder(previousOrder, successorId, context, records);
    await saveWorkOrderTransition(transaction, workOrder);
    if (workOrder.assigneeId) await notifyWorkOrderAssigned(context, workOrder);
    else await notifyWorkOrderUnassigned(context, workOrder);
  }
}

export async function getMaintenanceSummary(
  { transaction, now }: RequestContext,
  equipmentId: string,
): Promise<MaintenanceSummary> {
  const equipment = await getEquipment(transaction, equipmentId);
  return summarizeMaintenance(await listRepairFigures(transaction, equipment.id), now);
}
