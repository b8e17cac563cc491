import { randomUUID } from 'node:crypto';
import { LEDGER_RESOURCES } from '@plant-safety/domain/exports/export-schema';
import { MINUTE_MS } from '@plant-safety/domain/time/instant';
import { getFailure } from '../../support/api-queries';
import { manageServerLifecycle } from '../../support/server-lifecycle';
import { TestServer } from '../../support/test-server';
import { createFixedHazard, reportHazard } from '../hazards/hazard-fixtures';
import { createActivePermit, createDraftPermit, WINDOW_MS } from '../permits/permit-fixtures';
import { createRound, recordResult } from '../rounds/round-fixtures';
import { attemptCourse, createCourse } from '../training/training-fixtures';
import { createStartedWorkOrder } from '../work-orders/work-order-fixtures';
import { getLedger, insertPumps, parseCsv } from './export-fixtures';

const server = manageServerLifecycle(new TestServer());
let plant;

beforeEach(async () => {
  plant = await server.createPlant();
});

describe('every ledger', () => {
  test('is refused for a worker', async () => {
    const failures = await Promise.all(
      LEDGER_RESOURCES.map((resource) => getFailure(plant.worker, `/exports/${resource}`, {}, 'GET')),
    );

    expect(new Set(failures)).toEqual(new Set(['403 forbidden']));
  });

  test('has only its header in a new plant', async () => {
    const query = `format=csv&from=2027-01-01&to=2027-01-31&areaId=${plant.area.id}&type=hot_work`;

    const files = await Promise.all(
      LEDGER_RESOURCES.map((resource) => plant.admin.get(`/exports/${resource}?${query}`)),
    );

    expect(files.map((file) => parseCsv(file).length)).toEqual(LEDGER_RESOURCES.map(() => 1));
  });
});

describe('filters', () => {
  test.each([
    ['format=docx', '400 invalid_input'],
    ['from=2027-02-30', '400 invalid_input'],
    ['from=2027-02-02&to=2027-02-01', '400 invalid_input'],
    [`areaId=${randomUUID()}`, '404 not_found'],
  ])('invalid query %# is refused', async (query, expectedFailure) => {
    expect(await getFailure(plant.admin, `/exports/hazards?${query}`, {}, 'GET')).toBe(expectedFailure);
  });

  test("a period starts and ends at the plant's midnight", async () => {
    for (const time of ['12T23:59:59.999', '13T00:00:00.000', '13T23:59:59.999', '14T00:00:00.000']) {
      server.clock.setTime(new Date(`2027-01-${time}+08:00`).toISOString());
      await reportHazard(plant, { title: time });
    }

    const rows = await getLedger(plant.admin, 'hazards?from=2027-01-13&to=2027-01-13');

    expect(rows.map((row) => row.Hazard)).toEqual(['13T23:59:59.999', '13T00:00:00.000']);
  });

  test("another plant's records are absent", async () => {
    await reportHazard(await server.createPlant());

    expect(await getLedger(plant.admin, 'hazards')).toEqual([]);
  });

  test('a permit belongs to the day on which its window starts', async () => {
    await createDraftPermit(plant, { startAt: '2027-01-13T01:00:00Z', endAt: '2027-01-13T03:00:00Z' });

    expect(await getLedger(plant.admin, 'permits?from=2027-01-13&to=2027-01-13')).toHaveLength(1);
  });

  test('type selects permits', async () => {
    await createDraftPermit(plant);
    await createDraftPermit(plant, { type: 'excavation' });

    expect(await getLedger(plant.admin, 'permits?type=excavation')).toMatchObject([{ 'Type of work': 'Excavation' }]);
  });

  test("areaId selects results by their round's area", async () => {
    const tankFarm = await plant.admin.post('/areas', { name: 'Tank farm' });
    for (const area of [plant.area, tankFarm]) {
      const { route, round } = await createRound(plant, { areaId: area.id, name: area.name });
      await recordResult(plant.worker, round, route.checkpoints[0], 80);
    }

    expect(await getLedger(plant.admin, `results?areaId=${tankFarm.id}`)).toMatchObject([{ Area: 'Tank farm' }]);
  });

  test("areaId excludes the training of other areas' members", async () => {
    const tankFarm = await plant.admin.post('/areas', { name: 'Tank farm' });
    const tankFarmWorker = await plant.addMember({ name: 'Zhao Min', areaIds: [tankFarm.id] });
    const course = await createCourse(plant, { assigneeIds: [plant.worker.id, tankFarmWorker.id] });
    await attemptCourse(plant.worker, course);
    await attemptCourse(tankFarmWorker, course);

    expect(await getLedger(plant.admin, `training-records?areaId=${plant.area.id}`)).toMatchObject([
      { Name: 'Li Wei' },
    ]);
  });
});

describe('a download whose batch query fails', () => {
  beforeEach(() => server.queryDatabase('revoke select on rounds from plant_safety_app'));
  afterEach(() => server.queryDatabase('grant select on rounds to plant_safety_app'));

  test.each(['gzip', 'identity'])('never ends as a shorter file with the encoding %s', async (encoding) => {
    const outcome = await plant.admin
      .sendRequest('GET', '/exports/results?format=csv', undefined, { 'accept-encoding': encoding })
      .then(
        ({ status }) => status,
        () => 'aborted',
      );

    expect([500, 'aborted']).toContain(outcome);
  });
});

describe('content', () => {
  test("headers and values are in the reader's language", async () => {
    const reader = await plant.addMember({ roles: ['ehs'], language: 'zh-CN' });
    await plant.addEquipment();

    expect(parseCsv(await reader.get('/exports/equipment?format=csv'))).toEqual([
      ['位号', '名称', '区域', '状态'],
      ['P-201A', 'Methanol feed pump', 'Pump house', '运行中'],
    ]);
  });

  test('the file is named after the ledger and the period', async () => {
    const { headers } = await plant.admin.sendRequest('GET', '/exports/work-orders?from=2027-01-01&to=2027-01-31');

    expect(headers.get('content-disposition')).toContain("filename*=UTF-8''Work-orders_2027-01-01_2027-01-31.xlsx");
  });

  test('equipment of several batches is complete and in tag order', async () => {
    const tags = await insertPumps(server, plant, 1200);

    const rows = await getLedger(plant.admin, 'equipment');

    expect(rows.map((row) => row.Tag)).toEqual(tags);
  });

  test("a hazard's times are in the plant's time zone", async () => {
    await reportHazard(plant);

    const [headers, row] = parseCsv(await plant.admin.get('/exports/hazards?format=csv'));

    expect(row[headers.indexOf('Reported')]).toBe('2027-01-12 10:00');
  });

  test('a closed hazard names its fix and verifier', async () => {
    const hazard = await createFixedHazard(plant, { title: '=1+1' });
    await plant.admin.post(`/hazards/${hazard.id}/verify`, { accepted: true });

    expect(await getLedger(plant.admin, 'hazards')).toMatchObject([
      { Number: 'HZ-0001', Hazard: '=1+1', Status: 'Closed', 'Work done': 'New seal', 'Verified by': 'Wang Fang' },
    ]);
  });

  test('a fix that failed verification is not shown as fixed', async () => {
    const hazard = await createFixedHazard(plant);
    await plant.admin.post(`/hazards/${hazard.id}/verify`, { accepted: false, note: 'Still leaks' });

    expect(await getLedger(plant.admin, 'hazards')).toMatchObject([{ Fixed: null, 'Work done': null }]);
  });

  test('a corrected reading stays in the ledger and is marked', async () => {
    const { route, round } = await createRound(plant);
    await recordResult(plant.worker, round, route.checkpoints[0], -5);
    server.clock.advanceTime(MINUTE_MS);
    await recordResult(plant.worker, round, route.checkpoints[0], 80);

    expect(await getLedger(plant.admin, 'results')).toMatchObject([
      { Reading: 80, Result: 'Normal', 'Corrected later': 'No' },
      { Reading: -5, Result: 'Abnormal', 'Corrected later': 'Yes' },
    ]);
  });

  test('a permit past its end is expired before the job runs', async () => {
    await createActivePermit(plant);
    server.clock.advanceTime(WINDOW_MS);

    expect(await getLedger(plant.admin, 'permits')).toMatchObject([{ Status: 'Expired', 'Approved by': 'Wang Fang' }]);
  });

  test('risk points are ordered by score', async () => {
    const input = { areaId: plant.area.id, severity: 5, measures: ['Bund', 'Level alarm'] };
    await plant.admin.post('/risk-points', { ...input, name: 'Tank overfill', likelihood: 4 });
    await plant.admin.post('/risk-points', { ...input, name: 'Hose rupture', likelihood: 1 });

    expect(await getLedger(plant.admin, 'risk-points')).toMatchObject([
      { 'Risk point': 'Tank overfill', 'Risk level': 'Critical', 'Control measures': 'Bund\nLevel alarm' },
      { 'Risk point': 'Hose rupture', 'Risk score': 5 },
    ]);
  });

  test('a work order has its labour and parts', async () => {
    const workOrder = await createStartedWorkOrder(plant);
    await plant.worker.post(`/work-orders/${workOrder.id}/entries`, {
      labourHours: 1.5,
      parts: [{ name: 'Seal', qty: 2 }],
    });

    expect(await getLedger(plant.admin, 'work-orders')).toMatchObject([{ 'Labour hours': 1.5, Parts: 'Seal × 2' }]);
  });

  test('a failed attempt earns no class hours', async () => {
    await attemptCourse(plant.worker, await createCourse(plant, { classHours: 2 }), 3);

    expect(await getLedger(plant.admin, 'training-records')).toMatchObject([
      { Score: 60, Result: 'Not passed', 'Class hours': null },
    ]);
  });
});
