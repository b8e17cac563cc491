import { randomUUID } from 'node:crypto';
import type { Plant } from '@plant-safety/domain/plants/plant-schema';
import { createRound } from '@plant-safety/domain/rounds/round-transitions';
import { GRACE_MS, isRouteActive, listPeriods, type Period } from '@plant-safety/domain/routes/route-schedule';
import type { Route } from '@plant-safety/domain/routes/route-schema';
import { addDuration, HOUR_MS, type Instant } from '@plant-safety/domain/time/instant';
import type { PlantContext } from '../../database/transaction-context';
import { getPlant } from '../plants/plant-repository';
import { insertRounds, listScheduledRounds, updatePendingRounds, type RoundRow } from './round-repository';

/** An offline phone has its rounds for this long. */
const GENERATION_HORIZON_MS = 48 * HOUR_MS;

interface ScheduleDifference {
  obsoleteRounds: RoundRow[];
  missingPeriods: Period[];
}

/** True for the replacement of a cancelled round that an offline inspector has completed. */
function isPeriodComplete({ frequency, opensAt }: RoundRow, rounds: RoundRow[]): boolean {
  return rounds.some((round) => round.state === 'done' && round.frequency === frequency && round.opensAt === opensAt);
}

function compareWithSchedule(route: Route, rounds: RoundRow[], plant: Plant, now: Instant): ScheduleDifference {
  const pendingRounds = rounds.filter(({ state }) => state === 'pending');
  if (!isRouteActive(route)) return { obsoleteRounds: pendingRounds, missingPeriods: [] };

  // The margin covers the rounds in their grace period, and those of a process whose clock is ahead.
  const marginMs = GRACE_MS[route.frequency] + HOUR_MS;
  const validPeriods = listPeriods(
    route,
    plant,
    addDuration(now, -marginMs),
    addDuration(now, GENERATION_HORIZON_MS + marginMs),
  );
  const dueTimesByOpeningTime = new Map(validPeriods.map(({ opensAt, dueAt }) => [opensAt, dueAt]));
  const obsoleteRounds = pendingRounds.filter(
    (round) =>
      round.frequency !== route.frequency ||
      dueTimesByOpeningTime.get(round.opensAt) !== round.dueAt ||
      isPeriodComplete(round, rounds),
  );

  const remainingRounds = rounds.filter(
    (round) => round.frequency === route.frequency && !obsoleteRounds.includes(round),
  );
  const coveredOpeningTimes = new Set(remainingRounds.map(({ opensAt }) => opensAt));
  const upcomingPeriods = listPeriods(route, plant, now, addDuration(now, GENERATION_HORIZON_MS));
  return { obsoleteRounds, missingPeriods: upcomingPeriods.filter(({ opensAt }) => !coveredOpeningTimes.has(opensAt)) };
}

/** Makes the unstarted rounds of the locked `routes` match their schedules, names and areas. */
export async function rescheduleRounds({ transaction, plantId, now }: PlantContext, routes: Route[]): Promise<void> {
  if (routes.length === 0) return;
  const plant = await getPlant(transaction, plantId);
  const scheduledRounds = await listScheduledRounds(
    transaction,
    routes.map(({ id }) => id),
    now,
  );
  for (const route of routes) {
    const rounds = scheduledRounds.filter(({ routeId }) => routeId === route.id);
    const { obsoleteRounds, missingPeriods } = compareWithSchedule(route, rounds, plant, now);
    const outdatedRounds = rounds.filter(
      ({ routeName, areaId }) => routeName !== route.name || areaId !== route.areaId,
    );
    await updatePendingRounds(transaction, obsoleteRounds, { state: 'cancelled', cancelledAt: now });
    await updatePendingRounds(transaction, outdatedRounds, { routeName: route.name, areaId: route.areaId });
    await insertRounds(
      transaction,
      missingPeriods.map((period) => createRound(randomUUID(), route, period)),
    );
  }
}
