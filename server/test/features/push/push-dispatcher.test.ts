import { randomUUID } from 'node:crypto';
import { PUSH_TIME_TO_LIVE_MS } from '@plant-safety/domain/push/push-schema';
import { HOUR_MS } from '@plant-safety/domain/time/instant';
import { BATCH_SIZE, LEASE_DURATION_MS, MIN_RETRY_DELAY_MS } from '../../../src/features/push/push-delivery';
import { listNotificationTitles, waitUntil } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { TestServer } from '../../support/test-server';
import { reportHazard } from '../hazards/hazard-fixtures';
import { listPushes, registerPushToken } from './push-fixtures';

const server = setUpServer();
let plant;
let token;
let secondServer;

beforeEach(async () => {
  await server.queryDatabase('update notifications set push_due_at = null');
  plant = await server.createPlant();
  await server.runJobs();
  token = await registerPushToken(plant.admin);
});

afterEach(async () => {
  jest.restoreAllMocks();
  await secondServer?.stop();
  secondServer = undefined;
});

async function startSecondServer() {
  secondServer = new TestServer();
  const { databaseUrl, clock, pushSender } = server;
  await secondServer.start({ databaseUrl, clock, pushSenders: { fcm: pushSender } });
}

/** Notifies the admin, and returns after the first attempt. */
async function notifyAdmin(...results) {
  server.pushSender.nextResults.push(...results);
  const hazard = await reportHazard(plant);
  await server.runJobs();
  return hazard;
}

/** Inserts notifications for the admin in one transaction. Only the last one is urgent. */
function insertNotifications(count) {
  return server.queryDatabase(
    `insert into notifications (plant_id, user_id, title, body, record_type, record_id, urgent, at, push_due_at)
     select $1, $2, 'Title', '', 'hazard', $3, number = $5, $4, $4 from generate_series(1, $5::integer) as number`,
    [plant.id, plant.admin.id, randomUUID(), server.clock.getTime(), count],
  );
}

/** Returns while the first server waits for its provider. The returned function lets the provider answer. */
async function startBlockedSend() {
  let unblockSend;
  jest
    .spyOn(server.pushSender, 'sendPush')
    .mockImplementationOnce(() => new Promise((resolve) => (unblockSend = () => resolve('transient_failure'))));
  await reportHazard(plant);
  await waitUntil(() => unblockSend);
  return unblockSend;
}

test('a commit sends its push without a job run', async () => {
  const hazard = await reportHazard(plant);
  await waitUntil(() => listPushes(server, token).length > 0);

  expect(listPushes(server, token)).toMatchObject([
    { recordType: 'hazard', recordId: hazard.id, userId: plant.admin.id },
  ]);
});

test('a sent push is not repeated', async () => {
  await notifyAdmin();
  await server.advanceTimeAndRunJobs(HOUR_MS);

  expect(listPushes(server, token)).toHaveLength(1);
});

test('a second phone of the recipient receives the push', async () => {
  const secondToken = await registerPushToken(await server.logInUser(plant.admin), { provider: 'apns' });
  await notifyAdmin();

  expect([token, secondToken].map((each) => listPushes(server, each).length)).toEqual([1, 1]);
});

test('a shared phone receives no push of its previous user', async () => {
  await registerPushToken(plant.worker, { token });
  await notifyAdmin();

  expect(listPushes(server, token)).toEqual([]);
});

test('a signed-out phone receives no push', async () => {
  await plant.admin.post('/auth/logout');
  await notifyAdmin();

  expect(listPushes(server, token)).toEqual([]);
});

test.each([
  [MIN_RETRY_DELAY_MS - 1, 0],
  [MIN_RETRY_DELAY_MS, 1],
  [PUSH_TIME_TO_LIVE_MS, 1],
  [PUSH_TIME_TO_LIVE_MS + 1, 0],
])('a job run %d ms after a transient failure sends %d pushes', async (durationMs, expectedCount) => {
  await notifyAdmin('transient_failure');
  await server.advanceTimeAndRunJobs(durationMs);

  expect(listPushes(server, token)).toHaveLength(expectedCount);
});

test.each([
  [2 * MIN_RETRY_DELAY_MS - 1, 0],
  [2 * MIN_RETRY_DELAY_MS, 1],
])('a job run %d ms after the second failure sends %d pushes', async (durationMs, expectedCount) => {
  await notifyAdmin('transient_failure', 'transient_failure');
  await server.advanceTimeAndRunJobs(MIN_RETRY_DELAY_MS);
  await server.advanceTimeAndRunJobs(durationMs);

  expect(listPushes(server, token)).toHaveLength(expectedCount);
});

test('an exception in the sender is retried', async () => {
  jest.spyOn(server.pushSender, 'sendPush').mockRejectedValueOnce(new Error('socket closed'));
  await notifyAdmin();
  await server.advanceTimeAndRunJobs(MIN_RETRY_DELAY_MS);

  expect(listPushes(server, token)).toHaveLength(1);
});

test('a retry skips the phone that already received the push', async () => {
  const secondToken = await registerPushToken(await server.logInUser(plant.admin));
  await notifyAdmin('sent', 'transient_failure');
  await server.advanceTimeAndRunJobs(MIN_RETRY_DELAY_MS);

  expect([token, secondToken].map((each) => listPushes(server, each).length)).toEqual([1, 1]);
});

test('a notification that was read in the app is not retried', async () => {
  const hazard = await notifyAdmin('transient_failure');
  const { items } = await plant.admin.get('/notifications');
  await plant.admin.post(`/notifications/${items.find((item) => item.recordId === hazard.id).id}/read`);
  await server.advanceTimeAndRunJobs(HOUR_MS);

  expect(listPushes(server, token)).toEqual([]);
});

test('a permanent failure is not retried', async () => {
  await notifyAdmin('permanent_failure');
  await server.advanceTimeAndRunJobs(HOUR_MS);

  expect(listPushes(server, token)).toEqual([]);
});

test('a failed push leaves the notification in the in-app list', async () => {
  const hazard = await notifyAdmin('permanent_failure');

  expect(await listNotificationTitles(plant.admin, hazard.id)).toHaveLength(1);
});

test.each([
  ['invalid_token', 0],
  ['permanent_failure', 1],
])('after the result %s, the next notification sends %d pushes', async (result, expectedCount) => {
  await notifyAdmin(result);
  await notifyAdmin();

  expect(listPushes(server, token)).toHaveLength(expectedCount);
});

test('an urgent notification is in the first batch of a backlog', async () => {
  await insertNotifications(2 * BATCH_SIZE);
  await server.runJobs();

  expect(listPushes(server, token).slice(0, BATCH_SIZE)).toContainEqual(expect.objectContaining({ urgent: true }));
});

test('two server processes send each push once', async () => {
  const notificationCount = 5 * BATCH_SIZE + 1;
  await startSecondServer();
  await insertNotifications(notificationCount);
  await Promise.all([server.runJobs(), secondServer.runJobs()]);

  const ids = listPushes(server, token).map((message) => message.id);
  expect([ids.length, new Set(ids).size]).toEqual([notificationCount, notificationCount]);
});

test('a send holds no lock on its notification', async () => {
  const unblockSend = await startBlockedSend();
  const lockAttempt = server.queryDatabase('select id from notifications for update nowait').finally(unblockSend);

  await expect(lockAttempt).resolves.toBeDefined();
});

test.each([
  [LEASE_DURATION_MS - 1, 0],
  [LEASE_DURATION_MS, 1],
])('%d ms after a process stalls in a send, another one sends %d pushes', async (durationMs, expectedCount) => {
  const unblockSend = await startBlockedSend();
  await startSecondServer();
  server.clock.advanceTime(durationMs);
  await secondServer.runJobs();
  const pushes = listPushes(server, token);
  unblockSend();
  await server.runJobs();

  expect(pushes).toHaveLength(expectedCount);
});
