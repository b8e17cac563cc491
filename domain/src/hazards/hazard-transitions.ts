import { ConflictError, ValidationError } from '../errors/domain-errors';
import { getCaptureTime, type ActionContext } from '../records/action-context';
import type { QueuedInput, ReasonInput } from '../records/field-schemas';
import { appendEvent, appendJobEvent } from '../records/history-event';
import { assertAllowed, assertState } from '../records/record-assertions';
import { addDuration, HOUR_MS, type Instant } from '../time/instant';
import type { User } from '../users/user-schema';
import { isHazardManager, isHazardVerifier, listHazardVerifiers } from './hazard-permissions';
import type {
  Hazard,
  HazardAssignment,
  HazardCompletion,
  HazardGrade,
  HazardInput,
  HazardRegrading,
  HazardVerification,
} from './hazard-schema';
import { FIX_STATES, UNFIXED_STATES } from './hazard-status';

const ESCALATION_DELAY_MS = 24 * HOUR_MS;

function getEscalationTime(grade: HazardGrade, now: Instant): Instant | null {
  return grade === 'major' ? addDuration(now, ESCALATION_DELAY_MS) : null;
}

function assertCanManageHazard(hazard: Hazard, { actor }: ActionContext): void {
  assertAllowed(isHazardManager(actor), actor, `assign, regrade or reject hazard ${hazard.id}`);
  assertState(hazard, UNFIXED_STATES);
}

function hasVerifier(hazard: Hazard, assigneeId: string, users: readonly User[]): boolean {
  return listHazardVerifiers(users, { ...hazard, assigneeId }).length > 0;
}

export function reportHazard(input: HazardInput, context: ActionContext & { plantId: string }): Hazard {
  return {
    id: input.id ?? context.commandId,
    plantId: context.plantId,
    number: null,
    state: 'reported',
    grade: input.grade,
    title: input.title,
    description: input.description ?? '',
    photoUrls: input.photoUrls ?? [],
    fixPhotoUrls: [],
    areaId: input.areaId,
    equipmentId: input.equipmentId ?? null,
    riskPointId: input.riskPointId ?? null,
    roundId: input.roundId ?? null,
    checkpointId: input.checkpointId ?? null,
    reporterId: context.actor.id,
    assigneeId: null,
    workOrderAssigneeIds: [],
    dueAt: null,
    interimControl: null,
    clause: input.grade === 'major' ? (input.clause ?? null) : null,
    rectificationMeasures: null,
    rectificationFunds: null,
    emergencyPlan: null,
    escalatesAt: getEscalationTime(input.grade, context.now),
    escalatedAt: null,
    overdueNotifiedAt: null,
    closedAt: null,
    createdAt: getCaptureTime(input, context.now),
    history: appendEvent([], 'reported', context, input),
  };
}

function applyRectificationPlan(hazard: Hazard, input: HazardAssignment): Hazard {
  if (hazard.grade !== 'major') return hazard;
  return {
    ...hazard,
    clause: input.clause === undefined ? hazard.clause : input.clause,
    rectificationMeasures: (input.rectificationMeasures ?? hazard.rectificationMeasures) || null,
    rectificationFunds: (input.rectificationFunds ?? hazard.rectificationFunds) || null,
    emergencyPlan: (input.emergencyPlan ?? hazard.emergencyPlan) || null,
  };
}

/** `users` contains at least the assignee, the reporter and the supervisors. */
export function assignHazard(
  hazard: Hazard,
  input: HazardAssignment,
  context: ActionContext,
  users: readonly User[],
): Hazard {
  assertCanManageHazard(hazard, context);
  const { assigneeId, dueAt } = input;
  const interimControl = input.interimControl || hazard.interimControl;
  if (hazard.grade === 'major' && !interimControl) {
    throw new ValidationError('interim_control_required', 'grade major requires interimControl', 'interimControl');
  }
  if (!users.some((user) => user.id === assigneeId && user.active)) {
    throw new ValidationError('inactive_user', `assigneeId ${assigneeId} is not an active member`, 'assigneeId');
  }
  if (!hasVerifier(hazard, assigneeId, users)) {
    throw new ConflictError('no_verifier', `no user other than assigneeId ${assigneeId} can verify the fix`);
  }
  return {
    ...applyRectificationPlan(hazard, input),
    state: assigneeId === hazard.assigneeId ? hazard.state : 'assigned',
    assigneeId,
    dueAt,
    interimControl,
    escalatesAt: null,
    overdueNotifiedAt: null,
    history: appendEvent(hazard.history, 'assigned', context, { targetUserId: assigneeId }),
  };
}

/** Transfers a deactivated assignee's hazard. Without a successor whose fix can be verified, it needs a new assignment. */
export function transferHazard(
  hazard: Hazard,
  successorId: string | null,
  context: ActionContext,
  users: readonly User[],
): Hazard {
  if (successorId !== null && hasVerifier(hazard, successorId, users)) {
    const history = appendEvent(hazard.history, 'assigned', context, { targetUserId: successorId });
    return { ...hazard, state: 'assigned', assigneeId: successorId, overdueNotifiedAt: null, history };
  }
  return {
    ...hazard,
    state: 'reported',
    assigneeId: null,
    dueAt: null,
    escalatesAt: getEscalationTime(hazard.grade, context.now),
    escalatedAt: null,
    history: appendEvent(hazard.history, 'unassigned', context, { targetUserId: hazard.assigneeId }),
  };
}

/** An upgrade starts the escalation timer in every state, because a major hazard needs an interim control. */
export function regradeHazard(hazard: Hazard, input: HazardRegrading, context: ActionContext): Hazard {
  assertCanManageHazard(hazard, context);
  if (input.grade === hazard.grade) {
    throw new ConflictError('invalid_state', `hazard ${hazard.id} already has grade ${input.grade}`);
  }
  return {
    ...hazard,
    grade: input.grade,
    clause: null,
    escalatesAt: getEscalationTime(input.grade, context.now),
    escalatedAt: null,
    history: appendEvent(hazard.history, input.grade === 'major' ? 'upgraded' : 'downgraded', context, input),
  };
}

export function rejectHazard(hazard: Hazard, input: ReasonInput, context: ActionContext): Hazard {
  assertCanManageHazard(hazard, context);
  const history = appendEvent(hazard.history, 'rejected', context, input);
  return { ...hazard, state: 'rejected', closedAt: context.now, escalatesAt: null, history };
}

export function startHazardFix(hazard: Hazard, input: QueuedInput, context: ActionContext): Hazard {
  assertAllowed(context.actor.id === hazard.assigneeId, context.actor, `fix hazard ${hazard.id}`);
  assertState(hazard, ['assigned']);
  return { ...hazard, state: 'fixing', history: appendEvent(hazard.history, 'started', context, input) };
}

export function completeHazardFix(hazard: Hazard, input: HazardCompletion, context: ActionContext): Hazard {
  assertAllowed(context.actor.id === hazard.assigneeId, context.actor, `fix hazard ${hazard.id}`);
  assertState(hazard, FIX_STATES);
  return {
    ...hazard,
    state: 'awaiting_verify',
    fixPhotoUrls: [...hazard.fixPhotoUrls, ...(input.photoUrls ?? [])],
    history: appendEvent(hazard.history, 'completed', context, input),
  };
}

/** Finishes the fix when the hazard's last open work order is verified. The actor is the verifier of that order. */
export function completeHazardRepair(
  hazard: Hazard,
  repair: { note: string; photoUrls: string[] },
  context: ActionContext,
): Hazard {
  assertState(hazard, FIX_STATES);
  const history = appendEvent(hazard.history, 'repaired', context, repair);
  return { ...hazard, state: 'awaiting_verify', fixPhotoUrls: [...hazard.fixPhotoUrls, ...repair.photoUrls], history };
}

export function verifyHazard(hazard: Hazard, input: HazardVerification, context: ActionContext): Hazard {
  assertAllowed(isHazardVerifier(context.actor, hazard), context.actor, `verify hazard ${hazard.id}`);
  assertState(hazard, ['awaiting_verify']);
  if (!input.accepted) {
    return { ...hazard, state: 'fixing', history: appendEvent(hazard.history, 'verification_failed', context, input) };
  }
  const history = appendEvent(hazard.history, 'verified', context, input);
  return { ...hazard, state: 'closed', closedAt: context.now, escalatesAt: null, history };
}

export function escalateHazard(hazard: Hazard, context: Omit<ActionContext, 'actor'>): Hazard {
  return { ...hazard, escalatedAt: context.now, history: appendJobEvent(hazard.history, 'escalated', context) };
}
