import { canEditMaintenancePlans } from '@plant-safety/domain/maintenance-plans/maintenance-plan-permissions';
import { getNextDueDate } from '@plant-safety/domain/maintenance-plans/maintenance-plan-schedule';
import type {
  MaintenancePlan,
  MaintenancePlanInput,
  MaintenancePlanUpdate,
} from '@plant-safety/domain/maintenance-plans/maintenance-plan-schema';
import * as transitions from '@plant-safety/domain/maintenance-plans/maintenance-plan-transitions';
import { archiveRecord } from '@plant-safety/domain/records/record-archival';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import { assertEquipmentNotArchived } from '@plant-safety/domain/work-orders/equipment-repair-status';
import type { WorkOrder } from '@plant-safety/domain/work-orders/work-order-schema';
import { getDueTime } from '@plant-safety/domain/work-orders/work-order-status';
import { rescheduleWorkOrder } from '@plant-safety/domain/work-orders/work-order-transitions';
import type { RequestContext } from '../../database/transaction-context';
import { getEquipmentForUpdate } from '../equipment/equipment-repository';
import { getPlant } from '../plants/plant-repository';
import { findPlannedWorkOrderForUpdate, saveWorkOrderTransition } from '../work-orders/work-order-repository';
import {
  getMaintenancePlanForUpdate,
  insertMaintenancePlan,
  updateMaintenancePlanRow,
} from './maintenance-plan-repository';

function assertCanEditPlans({ actor }: RequestContext): void {
  assertAllowed(canEditMaintenancePlans(actor), actor, 'edit maintenance plans');
}

export async function createMaintenancePlan(
  context: RequestContext,
  input: MaintenancePlanInput,
): Promise<MaintenancePlan> {
  assertCanEditPlans(context);
  assertEquipmentNotArchived(await getEquipmentForUpdate(context.transaction, input.equipmentId));
  const plan = transitions.createMaintenancePlan(input, context);
  await insertMaintenancePlan(context.transaction, plan);
  return plan;
}

async function rescheduleOpenOrder(context: RequestContext, plan: MaintenancePlan): Promise<void> {
  const { transaction, plantId } = context;
  const workOrder = await findPlannedWorkOrderForUpdate(transaction, plan.id);
  if (!workOrder) return;
  const { timeZone } = await getPlant(transaction, plantId);
  const dueAt = getDueTime(plan.nextDueOn, timeZone);
  await saveWorkOrderTransition(transaction, rescheduleWorkOrder(workOrder, dueAt, context));
}

export async function updateMaintenancePlan(
  context: RequestContext,
  planId: string,
  input: MaintenancePlanUpdate,
): Promise<MaintenancePlan> {
  assertCanEditPlans(context);
  const previousPlan = await getMaintenancePlanForUpdate(context.transaction, planId);
  const plan = transitions.reviseMaintenancePlan(previousPlan, input);
  await updateMaintenancePlanRow(context.transaction, plan);
  if (plan.nextDueOn !== previousPlan.nextDueOn) await rescheduleOpenOrder(context, plan);
  return plan;
}

export async function archiveMaintenancePlan(context: RequestContext, planId: string): Promise<MaintenancePlan> {
  assertCanEditPlans(context);
  const previousPlan = await getMaintenancePlanForUpdate(context.transaction, planId);
  const plan = archiveRecord(previousPlan, context.now);
  await updateMaintenancePlanRow(context.transaction, plan);
  return plan;
}

/** Sets the next due date of the plan that created `closedOrder`, if one did. */
export async function advanceMaintenancePlan(
  { transaction, plantId, now }: RequestContext,
  closedOrder: WorkOrder,
): Promise<void> {
  if (closedOrder.maintenancePlanId === null) return;
  const plan = await getMaintenancePlanForUpdate(transaction, closedOrder.maintenancePlanId);
  const { timeZone } = await getPlant(transaction, plantId);
  const nextDueOn = getNextDueDate(plan, closedOrder, now, timeZone);
  await updateMaintenancePlanRow(transaction, { ...plan, nextDueOn, version: plan.version + 1 });
}
