import * as decisions from '@plant-safety/domain/permits/permit-decisions';
import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import type { PermitNote } from '@plant-safety/domain/permits/permit-inputs';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import type { ReasonInput } from '@plant-safety/domain/records/field-schemas';
import type { RequestContext } from '../../database/transaction-context';
import { getPlant } from '../plants/plant-repository';
import { updatePermitGroup } from './permit-group-writes';
import { listParticipantIds, notifyAboutPermit } from './permit-notifications';

async function loadDecisionContext(context: RequestContext): Promise<decisions.DecisionContext> {
  return { ...context, plant: await getPlant(context.transaction, context.plantId) };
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

export async function releasePermit(context: RequestContext, permitId: string, input: PermitNote): Promise<Permit> {
  const { permit } = await updatePermitGroup(context.transaction, permitId, async (group) =>
    decisions.releasePermit(group, input, await loadDecisionContext(context)),
  );
  await notifyAboutPermit(context, permit, 'released', [permit.requesterId]);
  return permit;
}
