import { listGroupPermits } from '@plant-safety/domain/permits/permit-group';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { isAssignedToPermit, transferPermit } from '@plant-safety/domain/permits/permit-transfer';
import type { RequestContext } from '../../database/transaction-context';
import { listAreaSupervisorIds } from '../notifications/notification-service';
import type { WorkTransfer } from '../users/work-transfer';
import { loadPlantDirectory } from './permit-draft-service';
import { updatePermitGroup, type UpdatedPermitGroup } from './permit-group-writes';
import { listParticipantIds, notifyAboutPermit, notifyStopWork } from './permit-notifications';
import { listAllOpenPermitsForUpdate } from './permit-repository';

/** The successor or, for started work whose requester has none, the area's supervisors, who can close it. */
async function listNewOwnerIds(context: RequestContext, permit: Permit, userId: string): Promise<(string | null)[]> {
  const lastEvent = permit.history.at(-1);
  if (lastEvent?.action === 'transferred' && lastEvent.id === context.commandId) return [lastEvent.targetUserId];
  return permit.startedAt && permit.requesterId === userId ? listAreaSupervisorIds(context, permit.areaId) : [];
}

async function notifyStateChange(context: RequestContext, group: UpdatedPermitGroup): Promise<void> {
  const { permit, previousGroup } = group;
  if (permit.state === previousGroup.permit.state) return;
  if (permit.state === 'suspended') return notifyStopWork(context, group, 'suspended');
  return notifyAboutPermit(context, permit, 'cancelled', listGroupPermits(previousGroup).flatMap(listParticipantIds));
}

export async function transferPermits(context: RequestContext, { userId, successor }: WorkTransfer): Promise<void> {
  const successorId = successor?.id ?? null;
  const openPermits = await listAllOpenPermitsForUpdate(context.transaction);
  const transferContext = { ...context, ...(await loadPlantDirectory(context, [])) };
  for (const { id } of openPermits.filter((permit) => isAssignedToPermit(permit, userId))) {
    const updatedGroup = await updatePermitGroup(context.transaction, id, (group) =>
      transferPermit(group, userId, successorId, transferContext),
    );
    const { permit } = updatedGroup;
    await notifyStateChange(context, updatedGroup);
    await notifyAboutPermit(context, permit, 'transferred', await listNewOwnerIds(context, permit, userId));
  }
}
