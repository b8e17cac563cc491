import type { ProcessCard } from '@plant-safety/domain/process-cards/process-card-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { RiskPoint } from '@plant-safety/domain/risk-points/risk-point-schema';
import type { Round } from '@plant-safety/domain/rounds/round-schema';
import { GRACE_MS, listPeriods, type Period } from '@plant-safety/domain/routes/route-schedule';
import type { Route } from '@plant-safety/domain/routes/route-schema';
import { DEFAULT_SHIFT_START_TIMES } from '@plant-safety/domain/plants/plant-shifts';
import { addDuration, getDurationMs, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { DEMO_TIME_ZONE, type DemoPlant } from './demo-plant';
import { DEMO_ROUTES, type DemoCheckpoint, type DemoRoute } from './demo-routes';
import type { DemoTimeline, Scenario } from './demo-timeline';

/** Every nth round is missed. */
const MISSED_ROUND_INTERVAL = 19;
const PARTIAL_RESULT_COUNT = 3;

async function createRoute(
  { users, getLocation }: DemoPlant,
  { inspectors, checkpoints, ...schedule }: DemoRoute,
): Promise<Route> {
  const riskPoints = (await users.ehs.get<Page<RiskPoint>>('/risk-points')).items;
  const parameters = (await users.ehs.get<Page<ProcessCard>>('/process-cards')).items.flatMap(
    (card) => card.parameters,
  );
  return users.ehs.post('/routes', {
    ...schedule,
    areaId: getLocation(checkpoints[0].tag).areaId,
    assigneeIds: inspectors.map((accountName) => users[accountName].id),
    checkpoints: checkpoints.map((checkpoint) => ({
      ...checkpoint,
      kind: checkpoint.typicalReading ? 'numeric' : 'boolean',
      equipmentId: getLocation(checkpoint.tag).equipmentId,
      riskPointId: riskPoints.find(({ name }) => name === checkpoint.riskPointName)?.id,
      parameterId: parameters.find(({ name }) => name === checkpoint.name)?.id,
    })),
  });
}

/** `laterRoundCount` is 0 for the last completed round. */
function getValue({ typicalReading, finalReadings = [] }: DemoCheckpoint, laterRoundCount: number): number | boolean {
  if (typicalReading === undefined) return true;
  const variation = 0.02 * Math.sin(laterRoundCount / 4) + 0.012 * Math.sin(laterRoundCount * 2.3);
  return finalReadings.at(-1 - laterRoundCount) ?? Number((typicalReading * (1 + variation)).toFixed(1));
}

async function runRouteScenario(plant: DemoPlant, timeline: DemoTimeline, demoRoute: DemoRoute): Promise<void> {
  const { ageHours, inspectors, checkpoints, ending } = demoRoute;
  await timeline.waitUntilHoursAgo(ageHours);
  const route = await createRoute(plant, demoRoute);

  async function runRound({ dueAt }: Period, laterRoundCount: number, resultCount: number): Promise<void> {
    const inspector = plant.users[inspectors[laterRoundCount % inspectors.length] ?? inspectors[0]];
    const { items } = await inspector.get<Page<Round>>(`/rounds?routeId=${route.id}&from=${dueAt}&to=${dueAt}`);
    const path = `/rounds/${items[0]?.id}`;
    for (const [index, checkpoint] of checkpoints.slice(0, resultCount).entries()) {
      await inspector.post(`${path}/results`, {
        checkpointId: route.checkpoints[index]?.id,
        value: getValue(checkpoint, laterRoundCount),
        scanned: true,
      });
    }
    if (resultCount === checkpoints.length) await inspector.post(`${path}/submit`);
  }

  const periods = listPeriods(
    route,
    { timeZone: DEMO_TIME_ZONE, shiftStartTimes: DEFAULT_SHIFT_START_TIMES },
    route.createdAt,
    timeline.endAt,
  );
  const pastPeriods = periods.filter(({ dueAt }) => dueAt <= timeline.endAt);
  const lastOverduePeriod = pastPeriods.findLast(
    ({ dueAt }) => getDurationMs(dueAt, timeline.endAt) > GRACE_MS[route.frequency],
  );
  for (const [index, period] of pastPeriods.entries()) {
    const laterRoundCount = pastPeriods.length - 1 - index;
    const isMissed = laterRoundCount > 7 && (laterRoundCount + route.name.length) % MISSED_ROUND_INTERVAL === 0;
    if (isMissed || (ending === 'overdue' && period === lastOverduePeriod)) continue;
    await timeline.waitUntil(
      addDuration(period.opensAt, 0.42 * getDurationMs(period.opensAt, period.dueAt) + (index % 7) * 4 * MINUTE_MS),
    );
    await runRound(period, laterRoundCount, checkpoints.length);
  }

  const currentPeriod = periods[pastPeriods.length];
  if (ending !== 'in_progress' || !currentPeriod) return;
  await timeline.waitUntil(timeline.endAt);
  await runRound(currentPeriod, 0, PARTIAL_RESULT_COUNT);
}

export function listRoundScenarios(plant: DemoPlant, timeline: DemoTimeline): Scenario[] {
  return DEMO_ROUTES.map((route) => () => runRouteScenario(plant, timeline, route));
}
