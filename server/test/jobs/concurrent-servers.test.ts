import { randomUUID } from 'node:crypto';
import { HttpClient } from '@plant-safety/dev-server/src/http-client';
import { DAY_MS, HOUR_MS } from '@plant-safety/domain/time/instant';
import { buildHazardInput, reportHazard } from '../features/hazards/hazard-fixtures';
import { listPushes, registerPushToken } from '../features/push/push-fixtures';
import { createRound, listRounds } from '../features/rounds/round-fixtures';
import { listNotificationTitles, listStatuses, waitUntil } from '../support/api-queries';
import { cloneTemplate } from '../support/test-databases';
import { TestServer } from '../support/test-server';
import { openEventStream } from '../sync/event-stream-client';

// The servers share a database and nothing else, like two processes.
let servers;
let plant;
beforeEach(async () => {
  const databaseUrl = await cloneTemplate();
  servers = [new TestServer(), new TestServer()];
  await Promise.all(servers.map((server) => server.start({ databaseUrl })));
  plant = await servers[0].createPlant();
});
afterEach(() => Promise.all(servers.map((server) => server.stop())));

function advanceTimeAndRunJobs(durationMs) {
  return Promise.all(servers.map((server) => server.advanceTimeAndRunJobs(durationMs)));
}

test('each period of a route gets one round', async () => {
  const { route } = await createRound(plant);
  const initialCount = (await listRounds(plant, route)).length;

  for (let day = 0; day < 5; day++) await advanceTimeAndRunJobs(DAY_MS);

  expect(await listRounds(plant, route)).toHaveLength(initialCount + 5);
});

test('an overdue round is reported once', async () => {
  const { round } = await createRound(plant);
  await advanceTimeAndRunJobs(DAY_MS);

  expect(await listNotificationTitles(plant.admin, round.id)).toHaveLength(1);
});

test('a due maintenance plan creates one work order', async () => {
  const { id: equipmentId } = await plant.addEquipment();
  await plant.admin.post('/maintenance-plans', {
    equipmentId,
    title: 'Change oil',
    intervalDays: 90,
    nextDueOn: '2027-02-01',
  });
  await advanceTimeAndRunJobs(20 * DAY_MS);

  expect((await plant.admin.get('/work-orders')).items).toHaveLength(1);
});

test("a major hazard's report and escalation are each pushed once", async () => {
  const token = await registerPushToken(await plant.addMember({ roles: ['ehs'] }));
  await reportHazard(plant, { grade: 'major' });
  await advanceTimeAndRunJobs(0);
  await advanceTimeAndRunJobs(25 * HOUR_MS);

  expect(servers.flatMap((server) => listPushes(server, token))).toHaveLength(2);
});

test('a command that reaches both servers at once applies once', async () => {
  const headers = { 'idempotency-key': randomUUID() };
  const clients = servers.map(({ url }) => new HttpClient(url, plant.worker.token));

  expect(
    await listStatuses(
      clients.map((client) => client.sendRequest('POST', '/hazards', buildHazardInput(plant), headers)),
    ),
  ).toEqual([200, 200]);
  expect((await plant.admin.get('/hazards')).items).toHaveLength(1);
});

test("a write on one server reaches the other's event stream", async () => {
  const stream = await openEventStream(await servers[1].logInUser(plant.admin));

  await reportHazard(plant);

  await expect(waitUntil(() => stream.countInvalidations() > 0)).resolves.toBeUndefined();
});
