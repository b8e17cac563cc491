import { listGroupPermits, type PermitGroup } from '@plant-safety/domain/permits/permit-group';
import type {
  MeasureCheck,
  PermitNote,
  PermitStart,
  PermitSuspension,
} from '@plant-safety/domain/permits/permit-inputs';
import * as measures from '@plant-safety/domain/permits/permit-measures';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { getEffectiveState, listCrewIds } from '@plant-safety/domain/permits/permit-status';
import * as transitions from '@plant-safety/domain/permits/permit-transitions';
import type { StartFacts } from '@plant-safety/domain/permits/start-blockers';
import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import type { RequestContext } from '../../database/transaction-context';
import { listHolderCertificates } from '../certificates/certificate-repository';
import { getPlant } from '../plants/plant-repository';
import { updatePermitGroup } from './permit-group-writes';
import { notifyAboutPermit, notifyStopWork } from './permit-notifications';
import { listClosedWorkOrderIdsForUpdate } from './permit-repository';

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
