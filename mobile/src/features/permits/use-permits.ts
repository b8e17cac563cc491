import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import type { PermitGroup } from '@plant-safety/domain/permits/permit-group';
import { canDecidePermit, canReleasePermit } from '@plant-safety/domain/permits/permit-permissions';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { listOverlappingPermits, sharesLocation } from '@plant-safety/domain/permits/permit-status';
import type { StartFacts } from '@plant-safety/domain/permits/start-blockers';
import { compareInstants, getDurationMs, MINUTE_MS, type Instant } from '@plant-safety/domain/time/instant';
import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import { useNow } from '../../session/use-now';
import { useRecord } from '../../session/use-online-query';
import { useCurrentUser, usePlant, useStoredRecords } from '../../session/use-records';
import { useSession } from '../../session/use-session';
import { useOpenHazards } from '../hazards/use-hazards';

const SECOND_MS = 1000;

/** Like `useNow`, but refreshed every second around `endAt`, so that the permit expires on time without a connection. */
export function usePermitTime({ endAt }: Permit): Instant {
  const isNearEnd = Math.abs(getDurationMs(useNow(), endAt)) <= MINUTE_MS;
  return useNow(isNearEnd ? SECOND_MS : undefined);
}

export function usePermitGroup(permit: Permit): PermitGroup {
  return { permit, linkedPermit: useRecord('permit', permit.linkedPermitId).record ?? null };
}

export function useStartFacts(now: Instant): StartFacts {
  const { timeZone } = usePlant();
  const certificates = useStoredRecords('certificate');
  const closedWorkOrders = useStoredRecords('work_order').filter(({ closedAt }) => closedAt !== null);
  return {
    now,
    today: toLocalDate(now, timeZone),
    certificates,
    closedWorkOrderIds: closedWorkOrders.map(({ id }) => id),
  };
}

/** The permits that need the user's approval or release, earliest start first. */
export function usePermitsAwaitingMe(): Permit[] {
  const user = useCurrentUser();
  const { plantManagerId } = usePlant();
  const now = useNow();
  return useStoredRecords('permit')
    .filter(
      (permit) =>
        canDecidePermit(user, permit, plantManagerId, now) || canReleasePermit(user, permit, plantManagerId, now),
    )
    .sort((first, second) => compareInstants(first.startAt, second.startAt));
}

/** The other work and the open hazards in the permit's area or on its equipment. */
export function usePermitConflicts(permit: Permit, now: Instant): { permits: Permit[]; hazards: Hazard[] } {
  const permits = listOverlappingPermits(permit, useStoredRecords('permit'), now);
  return { permits, hazards: useOpenHazards().filter((hazard) => sharesLocation(permit, hazard)) };
}

/** Returns a function that sends `POST /permits/:id/<action>`, unless either permit of a pair has an unsent command. */
export function usePermitCommand({ id, linkedPermitId }: Permit): (action: string, body?: object) => Promise<Permit> {
  const { runOnlineCommand } = useSession();
  const linkedRecordIds = linkedPermitId ? [linkedPermitId] : [];
  return (action, body) => runOnlineCommand({ path: `/permits/${id}/${action}`, body, linkedRecordIds });
}
