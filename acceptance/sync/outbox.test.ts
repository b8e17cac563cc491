import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { hazardCommands } from '@plant-safety/mobile/src/features/hazards/hazard-commands';
import { createAssignedHazard, reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { listNotificationTitles, waitUntil } from '@plant-safety/server/test/support/api-queries';
import { setUpServer } from '@plant-safety/server/test/support/server-setup';
import { setUpPhones } from './sync-phone';

const server = setUpServer();
const openPhone = setUpPhones(server);
let plant;
let phone;
beforeEach(async () => {
  plant = await server.createPlant();
  phone = await openPhone(plant.worker);
  phone.interceptRequest = jest.fn(phone.interceptRequest);
});

async function listTitlesInArrivalOrder() {
  const { items } = await plant.admin.get('/hazards');
  return items.sort((first, second) => first.number.localeCompare(second.number)).map(({ title }) => title);
}

describe('when the response to a committed hazard is lost', () => {
  let hazardId;
  beforeEach(async () => {
    phone.interceptRequest.mockImplementationOnce(async (_request, forward) => {
      await forward();
      throw new TypeError('connection reset');
    });
    hazardId = await phone.queueHazard({ title: 'First' });
    await phone.queueHazard({ title: 'Second' });
    await phone.drainOutbox();
  });

  test('the hazard exists once and the queue continues', async () => {
    expect(await listTitlesInArrivalOrder()).toEqual(['First', 'Second']);
    expect(phone.commands).toEqual([]);
  });

  test('the supervisor is notified once', async () => {
    expect(await listNotificationTitles(plant.admin, hazardId)).toHaveLength(1);
  });
});

test('after one failed request, the queue drains without a trigger', async () => {
  phone.interceptRequest.mockRejectedValueOnce(new TypeError('connection reset'));
  await phone.queueHazard();
  await waitUntil(() => phone.commands.length === 0);

  expect(await listTitlesInArrivalOrder()).toEqual(['Acid on the floor']);
});

test.each([200, 401, 403])(
  'a portal page with status %d affects neither the command nor the session',
  async (status) => {
    phone.interceptRequest = () => new Response('<html>Wi-Fi login</html>', { status });
    await phone.queueHazard();
    await phone.synchronize();

    expect(phone.commands).toMatchObject([{ status: 'pending' }]);
    expect(phone.isSessionExpired).toBe(false);
  },
);

test('after a session expires offline, the next session sends everything in order', async () => {
  const titles = ['First', 'Second', 'Third'];
  phone.setOnline(false);
  for (const title of titles) await phone.queueHazard({ title });
  await plant.worker.post('/auth/logout');
  phone.setOnline(true);
  await phone.synchronize();

  await phone.restartApp(await server.logInUser(plant.worker));
  await phone.drainOutbox();

  expect(await listTitlesInArrivalOrder()).toEqual(titles);
});

test('a 401 that arrives after its session has closed is ignored', async () => {
  const responseEvents = new EventEmitter();
  await plant.worker.post('/auth/logout');
  phone.interceptRequest = async (_request, forward) => {
    const response = await forward();
    responseEvents.emit('received');
    await once(responseEvents, 'released');
    return response;
  };
  const synchronization = phone.synchronize();
  await once(responseEvents, 'received');

  await phone.session.close();
  responseEvents.emit('released');
  await synchronization;

  expect(phone.isSessionExpired).toBe(false);
});

test('a command does not wait for a stalled pull', async () => {
  phone.interceptRequest.mockImplementationOnce(({ signal }, forward) => once(signal, 'abort').then(forward));
  void phone.synchronize();
  await waitUntil(() => phone.interceptRequest.mock.calls.length > 0);

  await phone.queueHazard();
  await waitUntil(() => phone.commands[0].status === 'acknowledged');

  expect(await listTitlesInArrivalOrder()).toEqual(['Acid on the floor']);
});

test('a second create of the same record is ignored', async () => {
  phone.setOnline(false);
  await phone.queueHazard({}, await phone.queueHazard());

  expect(phone.commands).toHaveLength(1);
});

test('a queued hazard is visible after an offline restart', async () => {
  phone.setOnline(false);
  const hazardId = await phone.queueHazard();
  await phone.restartApp(plant.worker);

  expect(phone.listRecords('hazard')).toMatchObject([{ id: hazardId, number: null }]);
});

test('a rejection survives a restart with its reason', async () => {
  await phone.queueHazard({ areaId: randomUUID() });
  await phone.drainOutbox();
  await phone.restartApp(plant.worker);

  expect(phone.commands).toMatchObject([{ status: 'rejected', errorCode: 'unknown_reference' }]);
});

test("a rejected transition gives way to the server's state", async () => {
  const hazard = await createAssignedHazard(plant);
  await phone.synchronize();
  await plant.admin.post(`/hazards/${hazard.id}/reject`, { note: 'Duplicate' });

  await phone.session.queueCommand(hazardCommands.startFix, hazard.id, {});
  await phone.drainOutbox();

  expect(phone.listRecords('hazard')).toMatchObject([{ state: 'rejected' }]);
});

test("another user's change arrives through the event stream", async () => {
  phone.session.engine.reconnect();
  // One pull follows `reconnect`, and one follows the stream's first event.
  await waitUntil(() => phone.interceptRequest.mock.calls.filter(([{ path }]) => path === '/changes').length >= 2);
  await phone.synchronize();

  const hazard = await reportHazard(plant, { reporter: plant.admin });
  await waitUntil(() => phone.listRecords('hazard').length > 0);

  expect(phone.listRecords('hazard')).toEqual([hazard]);
});
