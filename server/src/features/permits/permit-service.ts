import type { GasTestInput } from '@plant-safety/domain/permits/gas-test-schema';
import * as decisions from '@plant-safety/domain/permits/permit-decisions';
import { listGroupPermits, type PermitGroup } from '@plant-safety/domain/permits/permit-group';
import type {
  EntryInput,
  MeasureCheck,
  PermitNote,
  PermitStart,
  PermitSuspension,
} from '@plant-safety/domain/permits/permit-inputs';
import * as measures from '@plant-safety/domain/permits/permit-measures';
import * as observations from '@plant-safety/domain/permits/permit-observations';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { getEffectiveState, listCrewIds } from '@plant-safety/domain/permits/permit-status';
import * as transitions from '@plant-safety/domain/permits/permit-transitions';
import type { StartFacts } from '@plant-safety/domain/permits/start-blockers';
import type { ReasonInput } from '@plant-safety/domain/records/field-schemas';
import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import type { RequestContext } from '../../database/transaction-context';
import { listHolderCertificates } from '../certificates/certificate-repository';
import { getPlant } from '../plants/plant-repository';
import { updatePermitGroup } from './permit-group-writes';
import { listParticipantIds, notifyAboutPermit, notifyIfOccupied, notifyStopWork } from './permit-notifications';
import { listClosedWorkOrderIdsForUpdate } from './permit-repository';

async function loadDecisionContext(context: RequestContext): Promise<decisions.DecisionContext> {
  return { ...context, plant: await getPlant(context.transaction, context.plantId) };
}

async function loadStartContext(context: RequestContext, group: PermitGroup): Promise<RequestContext & StartFacts> {
  const { transaction, plantId, now } = context;
  const permits = listGroupPermits(group);
  const workerIds = permits.flatMap(({ workers }) => workers.flatMap(({ userId }) => userId ?? []));
  const workOrderIds = permits.flatMap(({ workOrderId }) => workOrderId ?? []);
  const { timeZone } = await getPlant(transaction, plantId);
  return {
    ...context,
    today: toLocalDate(now, timeZone),
    certificates: await listHolderCertificates(transaction, workerIds),
    closedWorkOrderIds: await listClosedWorkOrderIdsForUpdate(transaction, workOrderIds),
  };
}

export async function checkMeasure(
  context: RequestContext,
  permitId: string,
  measureId: string,
  input: MeasureCheck,
): Promise<Permit> {
  const { permit } = await updatePermitGroup(context.transaction, permitId, (group) => ({
    ...group,
    permit: measures.checkMeasure(group.permit, measureId, input, context),
  }));
  return permit;
}

export async function recordGasTest(context: RequestContext, permitId: string, input: GasTestInput): Promise<Permit> {
  const testedGroup = await updatePermitGroup(context.transaction, permitId, (group) =>
    observations.recordGasTest(group, input, context),
  );
  const { permit, linkedPermit, previousGroup } = testedGroup;
  // The permits of a pair can have different flammable limits, so the test can fail on either.
  const hasFailed = listGroupPermits(testedGroup)
    .flatMap(({ gasTests }) => gasTests)
    .some(({ id, passed }) => id === context.commandId && !passed);
  // A passing test also suspends work when it lowers the flammable limit below another point's reading.
  const hasSuspended =
    permit.state !== previousGroup.permit.state || linkedPermit?.state !== previousGroup.linkedPermit?.state;
  if (hasFailed || hasSuspended) await notifyStopWork(context, testedGroup, 'gasTestFailed');
  return permit;
}

export async function recordEntry(context: RequestContext, permitId: string, input: EntryInput): Promise<Permit> {
  const { permit } = await updatePermitGroup(context.transaction, permitId, (group) => ({
    ...group,
    permit: observations.recordEntry(group.permit, input, context),
  }));
  const isActive = getEffectiveState(permit, context.now) === 'active';
  if (input.direction === 'in' && !isActive) await notifyIfOccupied(context, permit);
  return permit;
}

export async function approvePermit(context: RequestContext, permitId: string, input: PermitNote): Promise<Permit> {
  const { permit } = await updatePermitGroup(context.transaction, permitId, async (group) =>
    decisions.approvePermit(group, input, await loadDecisionContext(context)),
  );
  if (permit.state === 'approved') await notifyAboutPermit(context, permit, 'approved', [permit.requesterId]);
  return permit;
}

export async function rejectPermit(context: RequestContext, permitId: string, input: ReasonInput): Promise<Permit> {
  const { permit } = await updatePermitGroup(context.transaction, permitId, async (group) =>
    decisions.rejectPermit(group, input, await loadDecisionContext(context)),
  );
  await notifyAboutPermit(context, permit, 'rejected', [permit.requesterId]);
  return permit;
}

export async function cancelPermit(context: RequestContext, permitId: string, input: PermitNote): Promise<Permit> {
  const { permit, previousGroup } = await updatePermitGroup(context.transaction, permitId, (group) =>
    decisions.cancelPermit(group, input, context),
  );
  await notifyAboutPermit(context, permit, 'cancelled', listGroupPermits(previousGroup).flatMap(listParticipantIds));
  return permit;
}

export async function startPermit(context: RequestContext, permitId: string, input: PermitStart): Promise<Permit> {
  const startedGroup = await updatePermitGroup(context.transaction, permitId, async (group) =>
    transitions.startPermit(group, input, await loadStartContext(context, group)),
  );
  const attendantIds = listGroupPermits(startedGroup).map(({ attendantId }) => attendantId);
  await notifyAboutPermit(context, startedGroup.permit, 'started', attendantIds);
  return startedGroup.permit;
}

export async function suspendPermit(
  context: RequestContext,
  permitId: string,
  input: PermitSuspension,
): Promise<Permit> {
  const suspendedGroup = await updatePermitGroup(context.transaction, permitId, (group) =>
    transitions.suspendPermit(group, input, context),
  );
  const states = listGroupPermits(suspendedGroup).map((permit) => getEffectiveState(permit, context.now));
  if (states.includes('suspended')) await notifyStopWork(context, suspendedGroup, 'suspended');
  return suspendedGroup.permit;
}

export async function releasePermit(context: RequestContext, permitId: string, input: PermitNote): Promise<Permit> {
  const { permit } = await updatePermitGroup(context.transaction, permitId, async (group) =>
    decisions.releasePermit(group, input, await loadDecisionContext(context)),
  );
  await notifyAboutPermit(context, permit, 'released', [permit.requesterId]);
  return permit;
}

export async function resumePermit(context: RequestContext, permitId: string, input: PermitNote): Promise<Permit> {
  const resumedGroup = await updatePermitGroup(context.transaction, permitId, async (group) =>
    transitions.resumePermit(group, input, await loadStartContext(context, group)),
  );
  await notifyAboutPermit(context, resumedGroup.permit, 'resumed', listGroupPermits(resumedGroup).flatMap(listCrewIds));
  return resumedGroup.permit;
}

export async function closePermit(context: RequestContext, permitId: string, input: PermitNote): Promise<Permit> {
  const { permit } = await updatePermitGroup(context.transaction, permitId, (group) =>
    transitions.closePermit(group, input, context),
  );
  await notifyAboutPermit(context, permit, 'closed', listCrewIds(permit));
  return permit;
}
