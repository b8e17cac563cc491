import type {
  Hazard,
  HazardAssignment,
  HazardCompletion,
  HazardInput,
  HazardRegrading,
  HazardVerification,
} from '@plant-safety/domain/hazards/hazard-schema';
import * as transitions from '@plant-safety/domain/hazards/hazard-transitions';
import type { QueuedInput, ReasonInput } from '@plant-safety/domain/records/field-schemas';
import { allocateRecordNumber } from '../../database/record-counter';
import type { RequestContext } from '../../database/transaction-context';
import { lockForAssignment } from '../users/assignment-lock';
import { listActiveUsers } from '../users/user-repository';
import type { WorkTransfer } from '../users/work-transfer';
import {
  listAssigners,
  notifyAssigners,
  notifyAssignmentRequired,
  notifyHazardAssigned,
  notifyHazardRejected,
  notifyVerificationRequired,
  notifyVerificationResult,
} from './hazard-notifications';
import {
  getHazardForUpdate,
  insertHazard,
  listAssignedHazardsForUpdate,
  saveHazardTransition,
} from './hazard-repository';

export async function reportHazard(context: RequestContext, input: HazardInput): Promise<Hazard> {
  const unnumberedHazard = transitions.reportHazard(input, context);
  // Every read precedes the counter's lock, for which the plant's other reports wait.
  const assigners = await listAssigners(context, unnumberedHazard);
  const hazard = { ...unnumberedHazard, number: await allocateRecordNumber(context.transaction, 'hazard') };
  await insertHazard(context.transaction, hazard);
  await notifyAssigners(context, hazard, assigners);
  return hazard;
}

export async function assignHazard(
  context: RequestContext,
  hazardId: string,
  input: HazardAssignment,
): Promise<Hazard> {
  const { transaction } = context;
  await lockForAssignment(context);
  const previousHazard = await getHazardForUpdate(transaction, hazardId);
  const users = await listActiveUsers(transaction, {
    roles: ['supervisor'],
    ids: [previousHazard.reporterId, input.assigneeId],
  });
  const hazard = transitions.assignHazard(previousHazard, input, context, users);
  await saveHazardTransition(transaction, hazard);
  await notifyHazardAssigned(context, hazard);
  return hazard;
}

export async function regradeHazard(
  context: RequestContext,
  hazardId: string,
  input: HazardRegrading,
): Promise<Hazard> {
  const hazard = transitions.regradeHazard(await getHazardForUpdate(context.transaction, hazardId), input, context);
  await saveHazardTransition(context.transaction, hazard);
  if (hazard.grade === 'major') await notifyAssignmentRequired(context, hazard);
  return hazard;
}

export async function rejectHazard(context: RequestContext, hazardId: string, input: ReasonInput): Promise<Hazard> {
  const hazard = transitions.rejectHazard(await getHazardForUpdate(context.transaction, hazardId), input, context);
  await saveHazardTransition(context.transaction, hazard);
  await notifyHazardRejected(context, hazard);
  return hazard;
}

export async function startHazardFix(context: RequestContext, hazardId: string, input: QueuedInput): Promise<Hazard> {
  const hazard = transitions.startHazardFix(await getHazardForUpdate(context.transaction, hazardId), input, context);
  await saveHazardTransition(context.transaction, hazard);
  return hazard;
}

export async function completeHazardFix(
  context: RequestContext,
  hazardId: string,
  input: HazardCompletion,
): Promise<Hazard> {
  const hazard = transitions.completeHazardFix(await getHazardForUpdate(context.transaction, hazardId), input, context);
  await saveHazardTransition(context.transaction, hazard);
  await notifyVerificationRequired(context, hazard);
  return hazard;
}

export async function verifyHazard(
  context: RequestContext,
  hazardId: string,
  input: HazardVerification,
): Promise<Hazard> {
  const hazard = transitions.verifyHazard(await getHazardForUpdate(context.transaction, hazardId), input, context);
  await saveHazardTransition(context.transaction, hazard);
  await notifyVerificationResult(context, hazard);
  if (input.accepted) return hazard;

  // An assignee who was deactivated after completing the fix cannot repeat it.
  const [assignee] = await listActiveUsers(context.transaction, { ids: [hazard.assigneeId] });
  if (!assignee) await notifyAssignmentRequired(context, hazard);
  return hazard;
}

export async function transferHazards(context: RequestContext, { userId, successor }: WorkTransfer): Promise<void> {
  const { transaction } = context;
  for (const previousHazard of await listAssignedHazardsForUpdate(transaction, userId)) {
    const users = await listActiveUsers(transaction, { roles: ['supervisor'], ids: [previousHazard.reporterId] });
    const hazard = transitions.transferHazard(previousHazard, successor?.id ?? null, context, users);
    await saveHazardTransition(transaction, hazard);
    if (hazard.assigneeId) await notifyHazardAssigned(context, hazard);
    else await notifyAssignmentRequired(context, hazard);
  }
}
