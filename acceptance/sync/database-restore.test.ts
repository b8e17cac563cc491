import { createDatabase } from '@plant-safety/dev-server/src/database-admin';
import { hazardCommands } from '@plant-safety/mobile/src/features/hazards/hazard-commands';
import { createAssignedHazard, reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { TestServer } from '@plant-safety/server/test/support/test-server';
import { SyncPhone } from './sync-phone';

const server = new TestServer();
let phone;

async function createBackup() {
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  await server.stop();
  const backupUrl = await createDatabase(`${databaseName}_backup`, databaseName);
  await server.start();
  return backupUrl;
}

async function restoreBackup(backupUrl) {
  await server.stop();
  server.databaseUrl = backupUrl;
  await server.queryDatabase('update feed_epoch set epoch = gen_random_uuid()');
  await server.start();
}

beforeAll(async () => {
  await server.start();
  const plant = await server.createPlant();
  await reportHazard(plant, { title: 'Before the backup' });
  const backupUrl = await createBackup();

  const [admin, worker] = await Promise.all([server.logInUser(plant.admin), server.logInUser(plant.worker)]);
  const lostHazard = await createAssignedHazard({ ...plant, admin, worker }, { title: 'After the backup' });
  phone = new SyncPhone(server.clock);
  await phone.openSession(worker);
  await phone.synchronize();
  phone.setOnline(false);
  await phone.session.queueCommand(hazardCommands.startFix, lostHazard.id, {});
  await phone.queueHazard({ title: 'Queued' });

  await restoreBackup(backupUrl);
  // The restarted server has another port.
  phone.interceptRequest = (request) => fetch(request.url.replace(worker.serverUrl, server.url), request);
  await phone.restartApp({ ...(await server.logInUser(worker)), serverUrl: worker.serverUrl });
  await phone.drainOutbox();
});

afterAll(async () => {
  await phone.session.close();
  await server.stop();
});

test("a phone that had synchronized past the backup has the backup's records and its queued ones", () => {
  const hazards = phone.listRecords('hazard').map(({ number, title }) => `${number} ${title}`);

  expect(hazards.sort()).toEqual(['HZ-0001 Before the backup', 'HZ-0002 Queued']);
});

test('a queued command of a record that the backup lacks is rejected', () => {
  expect(phone.commands).toMatchObject([{ name: 'hazard.start', status: 'rejected', errorCode: 'not_found' }]);
});
