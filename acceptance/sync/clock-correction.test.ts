import { NOW } from '@plant-safety/domain/test/users/user-factory';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { PHOTO_BYTES } from '@plant-safety/mobile/test/support/fake-device';
import { reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { setUpServer } from '@plant-safety/server/test/support/server-setup';
import { setUpPhones } from './sync-phone';

const server = setUpServer();
const openPhone = setUpPhones(server);
let plant;
let phone;
beforeEach(async () => {
  plant = await server.createPlant();
  phone = await openPhone(plant.worker);
});

describe.each([-3, 3])('with a clock error of %d hours', (errorHours) => {
  beforeEach(async () => {
    phone.clockErrorMs = errorHours * HOUR_MS;
    await phone.synchronize();
    phone.setOnline(false);
  });

  test('an offline hazard is listed in capture order', async () => {
    await reportHazard(plant, { title: 'First' });
    server.clock.advanceTime(MINUTE_MS);
    await phone.queueHazard({ title: 'Second' });
    server.clock.advanceTime(MINUTE_MS);
    await reportHazard(plant, { title: 'Third' });
    await phone.drainOutbox();

    expect((await plant.admin.get('/hazards')).items.map(({ title }) => title)).toEqual(['Third', 'Second', 'First']);
  });

  test("an offline deadline is computed from the server's time", async () => {
    await phone.queueHazard({ grade: 'major' });

    expect(phone.listRecords('hazard')).toMatchObject([{ escalatesAt: addDuration(NOW, DAY_MS) }]);
  });

  test('the correction survives an offline restart', async () => {
    await phone.restartApp(plant.worker);

    expect(phone.session.clock.getTime()).toBe(NOW);
  });
});

test('a capture time from a clock that jumps ahead offline is clamped to the time of receipt', async () => {
  phone.setOnline(false);
  phone.clockErrorMs = DAY_MS;
  const hazardId = await phone.queueHazard();
  await phone.drainOutbox();

  expect((await plant.admin.get(`/hazards/${hazardId}`)).createdAt).toBe(NOW);
});

test('an upload that takes two minutes does not set the clock back', async () => {
  phone.interceptRequest = (_request, forward) => forward().finally(() => server.clock.advanceTime(2 * MINUTE_MS));

  await phone.session.api.requestJson({ method: 'POST', path: '/files', file: new Blob([PHOTO_BYTES]) });

  expect(phone.session.clock.getTime()).toBe(server.clock.getTime());
});

test('a file from the HTTP cache does not set the clock back', async () => {
  const { body: file } = await plant.worker.sendFile('/files', PHOTO_BYTES);
  const { body, headers } = await plant.worker.sendRequest('GET', file.url);
  phone.interceptRequest = () => new Response(body, { headers });
  server.clock.advanceTime(DAY_MS);

  await phone.session.api.requestBytes({ path: file.url });

  expect(phone.session.clock.getTime()).toBe(server.clock.getTime());
});
