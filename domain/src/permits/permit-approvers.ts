import type { Plant } from '../plants/plant-schema';
import { coversArea, hasAnyRole } from '../users/user-roles';
import type { Actor, User } from '../users/user-schema';
import { listRequiredRoles } from './permit-grade';
import { APPROVER_ROLES, type ApproverRole, type Permit } from './permit-schema';

export interface PlantDirectory {
  plant: Pick<Plant, 'id' | 'timeZone' | 'holidayDates' | 'plantManagerId'>;
  /** At least every supervisor and safety officer, the plant manager and the members that the permit names. */
  users: readonly User[];
}

type ApprovalScope = Pick<Permit, 'type' | 'grade' | 'requesterId'>;

export interface SubmissionError {
  code:
    | 'attendant_required'
    | 'attendant_is_worker'
    | 'approver_required'
    | 'ineligible_approver'
    | `${ApproverRole}_approver_required`;
  path: 'attendantId' | 'approverIds';
}

export function listApproverRoles(user: Actor, plantManagerId: string): ApproverRole[] {
  return APPROVER_ROLES.filter((role) =>
    role === 'plant_manager' ? user.id === plantManagerId : hasAnyRole(user, role),
  );
}

export function listEligibleApprovers(requesterId: string, { plant, users }: PlantDirectory): User[] {
  return users.filter(
    (user) => user.active && user.id !== requesterId && listApproverRoles(user, plant.plantManagerId).length > 0,
  );
}

export function findIneligibleApproverId(
  { requesterId, approverIds }: Pick<Permit, 'requesterId' | 'approverIds'>,
  directory: PlantDirectory,
): string | undefined {
  const eligibleIds = listEligibleApprovers(requesterId, directory).map(({ id }) => id);
  return approverIds.find((approverId) => !eligibleIds.includes(approverId));
}

function listRoleHolders(role: ApproverRole, requesterId: string, directory: PlantDirectory): User[] {
  return listEligibleApprovers(requesterId, directory).filter((user) =>
    listApproverRoles(user, directory.plant.plantManagerId).includes(role),
  );
}

export function listUnfilledRoles(scope: ApprovalScope, directory: PlantDirectory): ApproverRole[] {
  return listRequiredRoles(scope).filter((role) => listRoleHolders(role, scope.requesterId, directory).length === 0);
}

/**
 * One holder of each required role, preferably of the area and not the plant manager.
 * A person who is already chosen covers further roles.
 */
export function suggestApproverIds(scope: ApprovalScope, areaId: string, directory: PlantDirectory): string[] {
  const { plantManagerId } = directory.plant;
  const approverIds: string[] = [];
  for (const role of listRequiredRoles(scope)) {
    const holders = listRoleHolders(role, scope.requesterId, directory).sort(
      (first, second) => Number(first.id === plantManagerId) - Number(second.id === plantManagerId),
    );
    if (holders.some(({ id }) => approverIds.includes(id))) continue;
    const holder =
      holders.find((user) => user.areaIds.includes(areaId)) ??
      holders.find((user) => coversArea(user, areaId)) ??
      holders[0];
    if (holder) approverIds.push(holder.id);
  }
  return approverIds;
}

/** The required roles that a member could fill and that no approver holds. */
export function listUncoveredRoles(
  permit: ApprovalScope & Pick<Permit, 'approverIds'>,
  directory: PlantDirectory,
): ApproverRole[] {
  return listRequiredRoles(permit).filter((role) => {
    const holders = listRoleHolders(role, permit.requesterId, directory);
    return holders.length > 0 && !holders.some(({ id }) => permit.approverIds.includes(id));
  });
}

/** The rules about people that a draft may violate and a submitted permit may not. */
export function listSubmissionErrors(
  permit: ApprovalScope & Pick<Permit, 'approverIds' | 'attendantId'> & { workers: { userId?: string | null }[] },
  directory: PlantDirectory,
): SubmissionError[] {
  const errors: SubmissionError[] = [];
  // GB 30871-2022 4.10: the attendant does no other work.
  if (permit.attendantId === null) {
    errors.push({ code: 'attendant_required', path: 'attendantId' });
  } else if (permit.workers.some(({ userId }) => userId === permit.attendantId)) {
    errors.push({ code: 'attendant_is_worker', path: 'attendantId' });
  }
  if (permit.approverIds.length === 0) errors.push({ code: 'approver_required', path: 'approverIds' });
  if (findIneligibleApproverId(permit, directory)) errors.push({ code: 'ineligible_approver', path: 'approverIds' });
  for (const role of listUncoveredRoles(permit, directory)) {
    errors.push({ code: `${role}_approver_required`, path: 'approverIds' });
  }
  return errors;
}
