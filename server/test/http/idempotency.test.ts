import { randomUUID } from 'node:crypto';
import { buildHazardInput, createAssignedHazard } from '../features/hazards/hazard-fixtures';
import { listStatuses } from '../support/api-queries';
import { setUpServer } from '../support/server-setup';

const server = setUpServer();
let plant;
let key;
beforeEach(async () => {
  plant = await server.createPlant();
  key = randomUUID();
});

function sendWrite(path, body = {}, user = plant.worker) {
  return user.sendRequest('POST', path, body, { 'idempotency-key': key });
}

function sendReport(overrides = {}, user = plant.worker) {
  return sendWrite('/hazards', buildHazardInput(plant, overrides), user);
}

async function countHazards() {
  return (await plant.admin.get('/hazards')).items.length;
}

test('the response echoes the key', async () => {
  expect((await sendReport()).headers.get('idempotency-key')).toBe(key);
});

test('concurrent requests with one key all succeed and create one record', async () => {
  expect(await listStatuses([sendReport(), sendReport(), sendReport()])).toEqual([200, 200, 200]);
  expect(await countHazards()).toBe(1);
});

test('a repeated key returns the current record', async () => {
  const { body: hazard } = await sendReport();
  await plant.admin.post(`/hazards/${hazard.id}/reject`, { note: 'Duplicate' });

  expect((await sendReport()).body).toMatchObject({ id: hazard.id, state: 'rejected' });
});

test('a repeated transition changes nothing', async () => {
  const path = `/hazards/${(await createAssignedHazard(plant)).id}/start`;
  const { body } = await sendWrite(path);

  expect((await sendWrite(path)).body).toEqual(body);
});

test('a failed request does not consume its key', async () => {
  await sendReport({ areaId: randomUUID() });
  await sendReport();

  expect(await countHazards()).toBe(1);
});

test('keys are scoped to their user', async () => {
  await sendReport({ id: randomUUID() }, plant.worker);
  await sendReport({ id: randomUUID() }, plant.admin);

  expect(await countHazards()).toBe(2);
});

test('a key cannot be reused on another path', async () => {
  const { body: hazard } = await sendReport();

  expect(await sendWrite(`/hazards/${hazard.id}/start`)).toMatchObject({ status: 409, body: { code: 'duplicate_id' } });
});

test('a key that is not a UUID is invalid input', async () => {
  key = '1';

  expect(await sendReport()).toMatchObject({ status: 400, body: { code: 'invalid_input' } });
});
