import { compareInstants, MINUTE_MS, type Instant } from '../time/instant';
import type { Permit, PermitEntry, PermitMeasure, PermitState } from './permit-schema';

export const EXPIRY_WARNING_MS = 30 * MINUTE_MS;

export const UNSTARTED_STATES: readonly PermitState[] = ['draft', 'pending', 'approved'];
export const STARTED_STATES: readonly PermitState[] = ['active', 'suspended'];
/** The states that end at `endAt`. */
export const EXPIRING_STATES: readonly PermitState[] = ['pending', 'approved', ...STARTED_STATES];
/** The states that precede a start or a resumption. */
export const PREPARATION_STATES: readonly PermitState[] = [...UNSTARTED_STATES, 'suspended'];

/** The state at `now`, which does not depend on the expiry job. */
export function getEffectiveState(permit: Pick<Permit, 'state' | 'endAt'>, now: Instant): PermitState {
  return EXPIRING_STATES.includes(permit.state) && now >= permit.endAt ? 'expired' : permit.state;
}

export function needsCloseOut(permit: Permit, now: Instant): boolean {
  return getEffectiveState(permit, now) === 'expired' && permit.startedAt !== null && permit.closedOutAt === null;
}

/** Active, suspended or awaiting close-out. */
export function isPermitUnclosed(permit: Permit, now: Instant): boolean {
  return STARTED_STATES.includes(getEffectiveState(permit, now)) || needsCloseOut(permit, now);
}

/** Unstarted or unclosed. */
export function isPermitOpen(permit: Permit, now: Instant): boolean {
  return UNSTARTED_STATES.includes(getEffectiveState(permit, now)) || isPermitUnclosed(permit, now);
}

export function isMeasureComplete(measure: PermitMeasure): boolean {
  return measure.checked || measure.notApplicableReason !== null;
}

export function listUndecidedApproverIds({ approverIds, approvals }: Permit): string[] {
  return approverIds.filter((approverId) => !approvals.some(({ userId }) => userId === approverId));
}

/** The members at the work site: requester, attendant and workers. */
export function listCrewIds({ requesterId, attendantId, workers }: Permit): (string | null)[] {
  return [requesterId, attendantId, ...workers.map(({ userId }) => userId)];
}

/** Identifies a member by id and a contractor by name. */
export function getWorkerKey(worker: { name: string; userId?: string | null }): string {
  return worker.userId ?? worker.name;
}

/** The last entry of each person who is inside. Capture time decides, because queued entries can arrive late. */
export function listOccupants({ entries }: Permit): PermitEntry[] {
  const sortedEntries = [...entries].sort((first, second) => compareInstants(first.at, second.at));
  const lastEntries = new Map(sortedEntries.map((entry) => [getWorkerKey(entry), entry]));
  return [...lastEntries.values()].filter(({ direction }) => direction === 'in');
}

export function sharesLocation(permit: Permit, record: { areaId: string; equipmentId: string | null }): boolean {
  return record.areaId === permit.areaId || (permit.equipmentId !== null && record.equipmentId === permit.equipmentId);
}

/** Other work at the same location: submitted with an intersecting window, or expired without a close-out. */
export function listOverlappingPermits(permit: Permit, permits: readonly Permit[], now: Instant): Permit[] {
  return permits.filter((other) => {
    if (other.id === permit.id || other.id === permit.linkedPermitId || !sharesLocation(permit, other)) return false;
    const intersectsWindow = other.startAt < permit.endAt && permit.startAt < other.endAt;
    return needsCloseOut(other, now) || (intersectsWindow && EXPIRING_STATES.includes(getEffectiveState(other, now)));
  });
}
