import type { Equipment } from '../equipment/equipment-schema';
import { ConflictError, DomainError } from '../errors/domain-errors';
import type { Hazard } from '../hazards/hazard-schema';
import type { MaintenancePlan } from '../maintenance-plans/maintenance-plan-schema';
import type { Permit } from '../permits/permit-schema';
import { getCaptureTime, type ActionContext } from '../records/action-context';
import type { QueuedInput } from '../records/field-schemas';
import { appendEvent, appendJobEvent } from '../records/history-event';
import { assertAllowed, assertState } from '../records/record-assertions';
import type { Instant } from '../time/instant';
import { assertEquipmentNotArchived } from './equipment-repair-status';
import { roundLabourHours } from './maintenance-summary';
import { assertValidAssignee, type AssignmentRecords } from './work-order-assignment';
import { canTakeWorkOrder, hasBeenAssignee, isWorkOrderCanceller, isWorkOrderVerifier } from './work-order-permissions';
import type {
  WorkOrder,
  WorkOrderCancellation,
  WorkOrderCompletion,
  WorkOrderEntry,
  WorkOrderEntryInput,
  WorkOrderInput,
  WorkOrderVerification,
} from './work-order-schema';
import { getDueTime, listBlockingPermits, UNFINISHED_STATES } from './work-order-status';

const INITIAL_FIELDS = {
  number: null,
  state: 'open',
  completionPhotoUrls: [],
  assigneeId: null,
  overdueNotifiedAt: null,
  startedAt: null,
  completedAt: null,
  closedAt: null,
  labourHours: 0,
  parts: [],
  entries: [],
} satisfies Partial<WorkOrder>;

/** Has its own error code, because a queued command can arrive after `assigneeId` has changed. */
function assertAssignee(isAssignee: boolean, workOrder: WorkOrder, { actor }: ActionContext): void {
  if (isAssignee) return;
  throw new DomainError(403, 'not_assignee', `user ${actor.id} is not the assignee of work order ${workOrder.id}`);
}

/** The description and photos default to those of the hazard. */
export function createWorkOrder(
  input: WorkOrderInput,
  context: ActionContext,
  { equipment, hazard }: { equipment: Equipment; hazard: Hazard | null },
): WorkOrder {
  assertEquipmentNotArchived(equipment);
  return {
    ...INITIAL_FIELDS,
    id: input.id ?? context.commandId,
    plantId: equipment.plantId,
    priority: input.priority,
    title: input.title,
    description: input.description ?? hazard?.description ?? '',
    photoUrls: input.photoUrls ?? hazard?.photoUrls ?? [],
    equipmentId: equipment.id,
    areaId: equipment.areaId,
    hazardId: input.hazardId ?? null,
    maintenancePlanId: null,
    requesterId: context.actor.id,
    dueAt: input.dueAt ?? null,
    createdAt: getCaptureTime(input, context.now),
    history: appendEvent([], 'created', context, input),
  };
}

export function createPlannedWorkOrder(
  plan: MaintenancePlan,
  context: Omit<ActionContext, 'actor'>,
  { areaId, timeZone }: { areaId: string; timeZone: string },
): WorkOrder {
  return {
    ...INITIAL_FIELDS,
    id: context.commandId,
    plantId: plan.plantId,
    priority: 'normal',
    title: plan.title,
    description: plan.description,
    photoUrls: [],
    equipmentId: plan.equipmentId,
    areaId,
    hazardId: null,
    maintenancePlanId: plan.id,
    requesterId: null,
    dueAt: getDueTime(plan.nextDueOn, timeZone),
    createdAt: context.now,
    history: appendJobEvent([], 'scheduled', context),
  };
}

/** Follows a change of the due date of the order's maintenance plan. */
export function rescheduleWorkOrder(workOrder: WorkOrder, dueAt: Instant, context: ActionContext): WorkOrder {
  const history = appendEvent(workOrder.history, 'rescheduled', context);
  return { ...workOrder, dueAt, overdueNotifiedAt: null, history };
}

/** A technician who starts an order in the state `open` becomes its assignee. */
export function startWorkOrder(
  workOrder: WorkOrder,
  input: QueuedInput,
  context: ActionContext,
  records: AssignmentRecords,
): WorkOrder {
  const { actor, now } = context;
  assertState(workOrder, ['open', 'assigned']);
  const isTaking = canTakeWorkOrder(actor, workOrder);
  if (isTaking) assertValidAssignee(workOrder, actor.id, records);
  else assertAssignee(actor.id === workOrder.assigneeId, workOrder, context);
  return {
    ...workOrder,
    state: 'in_progress',
    assigneeId: actor.id,
    startedAt: workOrder.startedAt ?? getCaptureTime(input, now),
    history: isTaking
      ? appendEvent(workOrder.history, 'taken', context, { ...input, targetUserId: actor.id })
      : appendEvent(workOrder.history, 'started', context, input),
  };
}

/** Accepted in every state: a queued entry records work that was done, whatever has happened to the order since. */
export function logWorkOrderEntry(workOrder: WorkOrder, input: WorkOrderEntryInput, context: ActionContext): WorkOrder {
  assertAssignee(hasBeenAssignee(context.actor, workOrder), workOrder, context);
  const entry: WorkOrderEntry = {
    id: context.commandId,
    userId: context.actor.id,
    labourHours: roundLabourHours(input.labourHours ?? 0),
    parts: input.parts ?? [],
    at: getCaptureTime(input, context.now),
    receivedAt: context.now,
  };
  return {
    ...workOrder,
    labourHours: roundLabourHours(workOrder.labourHours + entry.labourHours),
    parts: [...workOrder.parts, ...entry.parts],
    entries: [...workOrder.entries, entry],
  };
}

export function completeWorkOrder(workOrder: WorkOrder, input: WorkOrderCompletion, context: ActionContext): WorkOrder {
  assertAssignee(context.actor.id === workOrder.assigneeId, workOrder, context);
  assertState(workOrder, ['in_progress']);
  return {
    ...workOrder,
    state: 'done',
    completedAt: getCaptureTime(input, context.now),
    completionPhotoUrls: [...workOrder.completionPhotoUrls, ...(input.photoUrls ?? [])],
    history: appendEvent(workOrder.history, 'completed', context, input),
  };
}

/** `permits` contains at least the order's unclosed permits. */
function assertPermitsClosed(workOrder: WorkOrder, permits: readonly Permit[], { now }: ActionContext): void {
  const [permit] = listBlockingPermits(workOrder, permits, now);
  if (!permit) return;
  throw new ConflictError('unclosed_permit', `permit ${permit.id} of work order ${workOrder.id} is not closed`);
}

export function verifyWorkOrder(
  workOrder: WorkOrder,
  input: WorkOrderVerification,
  context: ActionContext,
  permits: readonly Permit[],
): WorkOrder {
  assertAllowed(isWorkOrderVerifier(context.actor, workOrder), context.actor, `verify work order ${workOrder.id}`);
  assertState(workOrder, ['done']);
  if (!input.accepted) {
    const history = appendEvent(workOrder.history, 'verification_failed', context, input);
    return { ...workOrder, state: 'in_progress', completedAt: null, history };
  }
  assertPermitsClosed(workOrder, permits, context);
  const history = appendEvent(workOrder.history, 'verified', context, input);
  return { ...workOrder, state: 'verified', closedAt: context.now, history };
}

export function cancelWorkOrder(
  workOrder: WorkOrder,
  input: WorkOrderCancellation,
  context: ActionContext,
  permits: readonly Permit[],
): WorkOrder {
  assertAllowed(isWorkOrderCanceller(context.actor, workOrder), context.actor, `cancel work order ${workOrder.id}`);
  assertState(workOrder, [...UNFINISHED_STATES, 'done']);
  assertPermitsClosed(workOrder, permits, context);
  const history = appendEvent(workOrder.history, 'cancelled', context, input);
  return { ...workOrder, state: 'cancelled', closedAt: context.now, history };
}
