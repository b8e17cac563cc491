import { DAY_MS } from '@plant-safety/domain/time/instant';
import { Client } from 'pg';
import { reportHazard } from '../features/hazards/hazard-fixtures';
import { waitUntil } from '../support/api-queries';
import { SILENT_LOGGER } from '../support/silent-logger';
import { cloneTemplate } from '../support/test-databases';
import { TestServer } from '../support/test-server';
import { openEventStream } from '../sync/event-stream-client';
import { DatabaseProxy } from './database-proxy';

let databaseUrl;
let proxy;
let server;
let plant;
beforeEach(async () => {
  databaseUrl = await cloneTemplate();
  proxy = new DatabaseProxy(databaseUrl);
  await proxy.start();
  server = new TestServer();
  await server.start({ databaseUrl: proxy.url, jobSchedule: '* * * * * *', logger: SILENT_LOGGER });
  plant = await server.createPlant();
});
afterEach(async () => {
  await server.stop();
  await proxy.stop();
});

/** The outage lasts until several reconnections have failed. */
async function simulateRestart() {
  proxy.beginOutage();
  await waitUntil(() => proxy.refusedConnectionCount >= 3);
  proxy.endOutage();
}

test('the health check fails during an outage', async () => {
  proxy.beginOutage();

  expect((await server.anonymous.sendRequest('GET', '/health')).status).toBe(500);
});

test('a write that loses its connection inside the transaction gets a retryable status', async () => {
  const lockHolder = new Client(databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('begin; select from areas for update');
  const response = plant.admin.sendRequest('PATCH', `/areas/${plant.area.id}`, { name: 'Jetty' });
  const blockedQuery = 'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  await waitUntil(async () => (await lockHolder.query(blockedQuery)).rowCount > 0);

  proxy.beginOutage();
  await lockHolder.end();

  expect((await response).status).toBe(500);
});

test('requests succeed after a restart', async () => {
  await simulateRestart();

  expect(await reportHazard(plant)).toMatchObject({ number: 'HZ-0001' });
});

test('scheduled jobs run after a restart', async () => {
  const hazardPath = `/hazards/${(await reportHazard(plant, { grade: 'major' })).id}`;
  await simulateRestart();

  server.clock.advanceTime(2 * DAY_MS);
  await waitUntil(async () => (await plant.admin.get(hazardPath)).escalatedAt !== null);

  expect((await plant.admin.get(hazardPath)).history.map(({ action }) => action)).toEqual(['reported', 'escalated']);
});

test('an open event stream reports the reconnection and later changes', async () => {
  const stream = await openEventStream(plant.admin);
  await simulateRestart();
  await waitUntil(() => stream.countInvalidations() > 0);
  const previousCount = stream.countInvalidations();

  await reportHazard(plant);

  await expect(waitUntil(() => stream.countInvalidations() > previousCount)).resolves.toBeUndefined();
});
