import { FIGURES } from '@plant-safety/domain/dashboard/dashboard-figures';
import { DAY_MS, HOUR_MS } from '@plant-safety/domain/time/instant';
import { getFailure } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createFixedHazard, reportHazard } from '../hazards/hazard-fixtures';
import { createRoute, LEAK_CHECKPOINT } from '../rounds/round-fixtures';
import { completeRound, createDashboardHistory, HISTORY_END } from './dashboard-history';

const server = setUpServer();

describe('a night across the plant midnight', () => {
  let plant, tankFarm, pump, dashboard;
  beforeAll(async () => {
    ({ plant, tankFarm, pump } = await createDashboardHistory(server));
    dashboard = await plant.admin.get('/dashboard');
  });
  beforeEach(() => server.clock.setTime(HISTORY_END));

  test('the counts equal the hand-computed ones', () => {
    expect(dashboard.counts).toEqual({
      completedRounds: 2,
      missedRounds: 1,
      reportedHazards: 4,
      closedHazards: 2,
      openHazards: 2,
      openMajorHazards: 1,
      openGeneralHazards: 1,
      onTimeFixes: 1,
      lateFixes: 1,
      overdueItems: 3,
      overdueRounds: 1,
      overdueHazards: 1,
      overdueWorkOrders: 1,
      startedPermits: 3,
      activePermits: 2,
      endingPermits: 1,
    });
  });

  test('percentages are rounded down', () => {
    expect(dashboard).toMatchObject({ roundsCompletionPct: 66, onTimeFixPct: 50 });
  });

  test("the period is the plant's last 30 days", () => {
    expect([dashboard.dates[0], dashboard.dates.at(-1)]).toEqual(['2026-12-15', '2027-01-13']);
  });

  test.each([
    ['completedRounds', 1, 1],
    ['missedRounds', 0, 1],
    ['reportedHazards', 3, 1],
    ['closedHazards', 1, 1],
    ['startedPermits', 1, 2],
  ])('%s is %i before midnight and %i after', (figure, countBefore, countAfter) => {
    expect(dashboard.dailyCounts[figure]).toEqual([...Array(28).fill(0), countBefore, countAfter]);
  });

  test('open hazards are split by area and grade', () => {
    expect(dashboard.openHazardsByArea).toEqual([
      { areaId: tankFarm.id, majorCount: 1, generalCount: 0 },
      { areaId: plant.area.id, majorCount: 0, generalCount: 1 },
    ]);
  });

  test('a rejected duplicate is not a repeated hazard', () => {
    expect(dashboard.repeatedHazards).toEqual([{ equipmentId: pump.id, hazardCount: 2 }]);
  });

  test('the list of repeated hazards is limited to the equipment', async () => {
    const { items } = await plant.admin.get(`/dashboard/records?figure=reportedHazards&equipmentId=${pump.id}`);

    expect(items.map(({ record }) => record.equipmentId)).toEqual([pump.id, pump.id]);
  });

  test('training counts assignments and passes', () => {
    expect(dashboard.training).toEqual({ assignmentCount: 2, passCount: 1, overdueCount: 0 });
  });

  test.each(FIGURES)('the list of %s has as many records as its count', async (figure) => {
    const { items } = await plant.admin.get(`/dashboard/records?figure=${figure}`);

    expect(items).toHaveLength(dashboard.counts[figure]);
  });

  test('the overdue list pages through all record types', async () => {
    const path = '/dashboard/records?figure=overdueItems&limit=2';
    const firstPage = await plant.admin.get(path);
    const secondPage = await plant.admin.get(`${path}&cursor=${firstPage.nextCursor}`);
    const recordTypes = [...firstPage.items, ...secondPage.items].map(({ recordType }) => recordType);

    expect(recordTypes.sort()).toEqual(['hazard', 'round', 'work_order']);
  });

  test('areaId limits every count', async () => {
    const { counts } = await plant.admin.get(`/dashboard?areaId=${tankFarm.id}`);

    expect(Object.fromEntries(Object.entries(counts).filter(([, count]) => count > 0))).toEqual({
      reportedHazards: 1,
      openHazards: 1,
      openMajorHazards: 1,
      startedPermits: 1,
      activePermits: 1,
    });
  });

  test('another plant counts none of these records', async () => {
    const { counts } = await (await server.createPlant()).admin.get('/dashboard');

    expect(new Set(Object.values(counts))).toEqual(new Set([0]));
  });

  test.each(['/dashboard', '/dashboard/counts', '/dashboard/records?figure=openHazards'])(
    'a worker cannot read %s',
    async (path) => {
      expect(await getFailure(plant.worker, path, undefined, 'GET')).toBe('403 forbidden');
    },
  );
});

describe('a new plant', () => {
  let plant;
  beforeEach(async () => {
    plant = await server.createPlant();
  });

  async function getDashboardAfter(durationMs) {
    server.clock.advanceTime(durationMs);
    return (await server.logInUser(plant.admin)).get('/dashboard');
  }

  test('has no percentages', async () => {
    expect(await plant.admin.get('/dashboard')).toMatchObject({ roundsCompletionPct: null, onTimeFixPct: null });
  });

  test('a fix that is verified after its due date is still on time', async () => {
    const hazard = await createFixedHazard(plant);
    server.clock.advanceTime(10 * DAY_MS);
    await plant.admin.post(`/hazards/${hazard.id}/verify`, { accepted: true });

    expect((await plant.admin.get('/dashboard')).onTimeFixPct).toBe(100);
  });

  test('a major hazard without an assignment after 24 h is overdue', async () => {
    await reportHazard(plant, { grade: 'major' });

    expect((await getDashboardAfter(DAY_MS + 1)).counts.overdueHazards).toBe(1);
  });

  test('a route with two missed rounds is one overdue item', async () => {
    await createRoute(plant, { frequency: 'interval', intervalHours: 4 });

    expect((await getDashboardAfter(7 * HOUR_MS)).counts).toMatchObject({ missedRounds: 2, overdueItems: 1 });
  });

  test.each([
    [29, { roundsCompletionPct: 100, previousRoundsCompletionPct: null }],
    [30, { roundsCompletionPct: null, previousRoundsCompletionPct: 100 }],
  ])('%i days after its due date, a completed round gives %j', async (dayCount, expected) => {
    const route = await createRoute(plant, { checkpoints: [LEAK_CHECKPOINT] });
    await completeRound(plant, route, 0);
    await plant.admin.patch(`/routes/${route.id}`, { paused: true });

    expect(await getDashboardAfter(dayCount * DAY_MS)).toMatchObject(expected);
  });
});
