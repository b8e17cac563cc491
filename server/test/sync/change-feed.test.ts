import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@plant-safety/domain/time/instant';
import { reportHazard } from '../features/hazards/hazard-fixtures';
import { getFailure } from '../support/api-queries';
import { setUpServer } from '../support/server-setup';

const server = setUpServer();
let plant;
let snapshot;
beforeEach(async () => {
  plant = await server.createPlant();
  snapshot = await plant.worker.get('/changes');
});

function getDelta(cursor = snapshot.cursor, user = plant.worker) {
  return user.get(`/changes?cursor=${cursor}`);
}

function listRecordTypes(page) {
  return page.changes.map(({ recordType }) => recordType).sort();
}

test('a snapshot has the whole working set', () => {
  expect(listRecordTypes(snapshot)).toEqual(['area', 'plant', 'user', 'user']);
});

test("a worker's snapshot lacks the invite code", () => {
  expect(JSON.stringify(snapshot)).not.toContain(plant.inviteCode);
});

test('a delta has the latest version of a changed record once', async () => {
  await plant.admin.patch(`/areas/${plant.area.id}`, { name: 'Jetty' });
  const record = await plant.admin.patch(`/areas/${plant.area.id}`, { name: 'Tank farm' });

  expect((await getDelta()).changes).toEqual([{ recordType: 'area', recordId: record.id, record }]);
});

test("a delta lacks another plant's changes", async () => {
  await reportHazard(await server.createPlant());

  expect((await getDelta()).changes).toEqual([]);
});

test.each([
  ['admin', ['hazard', 'notification']],
  ['worker', ['hazard']],
])("after a notification to the admin, the %s's delta has %j", async (userName, expectedTypes) => {
  await reportHazard(plant);

  expect(listRecordTypes(await getDelta(snapshot.cursor, plant[userName]))).toEqual(expectedTypes);
});

test('a record that has left the working set is null', async () => {
  const hazard = await reportHazard(plant, { reporter: plant.admin });
  await plant.admin.post(`/hazards/${hazard.id}/reject`, { note: 'Duplicate' });
  server.clock.advanceTime(8 * DAY_MS);

  expect((await getDelta()).changes).toEqual([{ recordType: 'hazard', recordId: hazard.id, record: null }]);
});

test('1,001 changes of one transaction take two pages', async () => {
  await server.queryDatabase(
    `insert into areas (plant_id, id, name, version, created_at)
     select $1, gen_random_uuid(), 'Area ' || index, 1, now() from generate_series(1, 1001) as index`,
    [plant.id],
  );

  const firstPage = await getDelta();
  const secondPage = await getDelta(firstPage.cursor);

  expect([firstPage, secondPage].map(({ changes, hasMore }) => [changes.length, hasMore])).toEqual([
    [1000, true],
    [1, false],
  ]);
});

test('a cursor misses no row under 12 concurrent writers', async () => {
  const createdIds = [];
  const receivedIds = new Set();
  let { cursor } = snapshot;
  let isWriting = true;
  const createAreas = async () => {
    for (let index = 0; index < 25; index++)
      createdIds.push((await plant.admin.post('/areas', { name: randomUUID() })).id);
  };
  const pullDelta = async () => {
    const page = await getDelta(cursor);
    cursor = page.cursor;
    for (const { recordId } of page.changes) receivedIds.add(recordId);
  };
  // Sorts after the change trigger, and so delays the commit of a transaction that already has its revision.
  await server.queryDatabase(`
    create function delay_commit() returns trigger language plpgsql as $$ begin perform pg_sleep(random() / 200); return null; end $$;
    create constraint trigger zz_delay_commit after insert on areas deferrable initially deferred
      for each row when (new.plant_id = '${plant.id}') execute function delay_commit()`);

  const writers = Promise.all(Array.from({ length: 12 }, createAreas)).finally(() => (isWriting = false));
  while (isWriting) await pullDelta();
  await writers;
  await pullDelta();

  expect(createdIds.filter((id) => !receivedIds.has(id))).toEqual([]);
});

test('a malformed cursor is invalid input', async () => {
  expect(await getFailure(plant.worker, '/changes?cursor=-1', undefined, 'GET')).toBe('400 invalid_input');
});
