import { coversArea, selectAreaSupervisors } from '@plant-safety/domain/users/user-roles';
import { listWorkOrderVerifiers } from '@plant-safety/domain/work-orders/work-order-permissions';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import type { MessageKey } from '@plant-safety/locales/translator';
import type { PlantContext } from '../../database/transaction-context';
import { getEquipment } from '../equipment/equipment-repository';
import { listAreaSupervisorIds, notifyUsers } from '../notifications/notification-service';
import { listActiveUsers } from '../users/user-repository';

async function notifyAboutWorkOrder(
  context: PlantContext,
  workOrder: WorkOrder,
  titleKey: MessageKey,
  recipientIds: (string | null)[],
): Promise<void> {
  const { tag } = await getEquipment(context.transaction, workOrder.equipmentId);
  return notifyUsers(context, recipientIds, {
    recordType: 'work_order',
    recordId: workOrder.id,
    getText: (t) => ({ title: t(titleKey), body: `${workOrder.number} · ${tag} · ${workOrder.title}` }),
  });
}

/** An urgent order also goes to the area's technicians, who can take it without an assignment. */
export async function notifyWorkOrderUnassigned(context: PlantContext, workOrder: WorkOrder): Promise<void> {
  const supervisorIds = await listAreaSupervisorIds(context, workOrder.areaId);
  if (workOrder.priority !== 'urgent') {
    return notifyAboutWorkOrder(context, workOrder, 'workOrders.notifications.unassigned', supervisorIds);
  }
  const technicians = await listActiveUsers(context.transaction, { roles: ['technician'] });
  const technicianIds = technicians.filter((user) => coversArea(user, workOrder.areaId)).map(({ id }) => id);
  const recipientIds = [...supervisorIds, ...technicianIds];
  return notifyAboutWorkOrder(context, workOrder, 'workOrders.notifications.urgent', recipientIds);
}

export function notifyWorkOrderAssigned(context: PlantContext, workOrder: WorkOrder): Promise<void> {
  return notifyAboutWorkOrder(context, workOrder, 'workOrders.notifications.assigned', [workOrder.assigneeId]);
}

/** `previousOrder` names the assignee who must stop work. */
export function notifyWorkOrderReassigned(context: PlantContext, previousOrder: WorkOrder): Promise<void> {
  const { assigneeId } = previousOrder;
  return notifyAboutWorkOrder(context, previousOrder, 'workOrders.notifications.reassigned', [assigneeId]);
}

export async function notifyWorkOrderCompleted(context: PlantContext, workOrder: WorkOrder): Promise<void> {
  const supervisors = await listActiveUsers(context.transaction, { roles: ['supervisor'] });
  const areaVerifiers = selectAreaSupervisors(listWorkOrderVerifiers(supervisors, workOrder), workOrder.areaId);
  const recipientIds = [workOrder.requesterId, ...areaVerifiers.map(({ id }) => id)];
  return notifyAboutWorkOrder(context, workOrder, 'workOrders.notifications.completed', recipientIds);
}

/** When the assignee has been deactivated since completing the order, it needs a new assignment. */
export async function notifyWorkOrderSentBack(context: PlantContext, workOrder: WorkOrder): Promise<void> {
  const [assignee] = await listActiveUsers(context.transaction, { ids: [workOrder.assigneeId] });
  if (!assignee) return notifyWorkOrderUnassigned(context, workOrder);
  return notifyAboutWorkOrder(context, workOrder, 'workOrders.notifications.verificationFailed', [assignee.id]);
}

export function notifyWorkOrderClosed(context: PlantContext, workOrder: WorkOrder): Promise<void> {
  const titleKey =
    workOrder.state === 'verified' ? 'workOrders.notifications.verified' : 'workOrders.notifications.cancelled';
  return notifyAboutWorkOrder(context, workOrder, titleKey, [workOrder.assigneeId, workOrder.requesterId]);
}

export async function notifyWorkOrderOverdue(context: PlantContext, workOrder: WorkOrder): Promise<void> {
  const recipientIds = [workOrder.assigneeId, ...(await listAreaSupervisorIds(context, workOrder.areaId))];
  return notifyAboutWorkOrder(context, workOrder, 'workOrders.notifications.overdue', recipientIds);
}
