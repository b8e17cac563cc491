import type { ActionContext } from '../records/action-context';
import { appendEvent } from '../records/history-event';
import { listEligibleApprovers, listUncoveredRoles, type PlantDirectory } from './permit-approvers';
import { markCancelled } from './permit-decisions';
import { listGroupPermits, mapGroupPermits, type PermitGroup } from './permit-group';
import type { Permit } from './permit-schema';
import { getEffectiveState, isPermitOpen, listUndecidedApproverIds, UNSTARTED_STATES } from './permit-status';

type TransferContext = ActionContext & PlantDirectory;

/** True for the requester, the attendant and each undecided approver. A recorded approval stays valid. */
export function isAssignedToPermit(permit: Permit, userId: string): boolean {
  return [permit.requesterId, permit.attendantId, ...listUndecidedApproverIds(permit)].includes(userId);
}

function replaceUser(permit: Permit, userId: string, successorId: string): Permit {
  const replaceId = (id: string): string => (id === userId ? successorId : id);
  const isUndecided = listUndecidedApproverIds(permit).includes(userId);
  return {
    ...permit,
    requesterId: replaceId(permit.requesterId),
    attendantId: permit.attendantId && replaceId(permit.attendantId),
    approverIds: isUndecided ? permit.approverIds.map(replaceId) : permit.approverIds,
  };
}

/** A successor who is already an approver is refused, because the number of required approvals would fall. */
function isValidSuccessor(permit: Permit, userId: string, successorId: string, directory: PlantDirectory): boolean {
  const isApprover = permit.approverIds.includes(successorId);
  if (permit.requesterId === userId && isApprover) return false;
  if (permit.attendantId === userId && permit.workers.some((worker) => worker.userId === successorId)) return false;
  if (!listUndecidedApproverIds(permit).includes(userId)) return true;
  if (isApprover || !listEligibleApprovers(permit.requesterId, directory).some(({ id }) => id === successorId)) {
    return false;
  }
  return listUncoveredRoles(replaceUser(permit, userId, successorId), directory).length === 0;
}

function suspendActiveWork(permit: Permit, context: ActionContext): Permit {
  if (getEffectiveState(permit, context.now) !== 'active') return permit;
  const history = appendEvent(permit.history, 'stopped_by_deactivation', context);
  return { ...permit, state: 'suspended', needsRelease: true, history };
}

function removeUser(permit: Permit, userId: string): Permit {
  return {
    ...permit,
    attendantId: permit.attendantId === userId ? null : permit.attendantId,
    approverIds: permit.state === 'draft' ? permit.approverIds.filter((id) => id !== userId) : permit.approverIds,
  };
}

/**
 * Replaces the deactivated `userId` with `successorId`, and suspends active work because its participants change.
 * Without a valid successor, another requester's draft loses the user and every other unstarted permit is cancelled.
 */
export function transferPermit(
  group: PermitGroup,
  userId: string,
  successorId: string | null,
  context: TransferContext,
): PermitGroup {
  const openPermits = listGroupPermits(group).filter((permit) => isPermitOpen(permit, context.now));
  if (!openPermits.some((permit) => isAssignedToPermit(permit, userId))) return group;
  const hasSuccessor =
    successorId !== null && openPermits.every((permit) => isValidSuccessor(permit, userId, successorId, context));
  const isEditable = openPermits.every(({ state, requesterId }) => state === 'draft' && requesterId !== userId);

  return mapGroupPermits(group, (previousPermit) => {
    if (!openPermits.includes(previousPermit)) return previousPermit;
    const permit = suspendActiveWork(previousPermit, context);
    if (hasSuccessor) {
      if (!isAssignedToPermit(permit, userId)) return permit;
      const history = appendEvent(permit.history, 'transferred', context, { targetUserId: successorId });
      return { ...replaceUser(permit, userId, successorId), history };
    }
    if (isEditable || !UNSTARTED_STATES.includes(permit.state)) return removeUser(permit, userId);
    return markCancelled(permit, 'stopped_by_deactivation', context);
  });
}
