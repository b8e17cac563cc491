import { addDuration, HOUR_MS } from '@plant-safety/domain/time/instant';
import { FakePhone } from '@plant-safety/mobile/test/support/fake-phone';
import { reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { screen } from '@testing-library/react-native';
import { launchApp, setUpServer } from '../support/app-launcher';

/** 20 January at UTC+8, but 19 January at UTC and at UTC-5. */
const DUE_AT = '2027-01-19T23:00:00.000Z';
const server = setUpServer();
let plant;
let hazard;
let phone;
beforeEach(async () => {
  plant = await server.createPlant({ timeZone: 'Asia/Shanghai' });
  hazard = await reportHazard(plant);
  await plant.admin.post(`/hazards/${hazard.id}/assign`, { assigneeId: plant.worker.id, dueAt: DUE_AT });
  phone = new FakePhone(server.clock);
});

test.each([
  ['list', () => '/hazards'],
  ['detail screen', () => `/hazards/${hazard.id}`],
])("on a phone at UTC-5, the hazard %s shows the plant's due date", async (_screenName, getUrl) => {
  phone.timeZone = 'America/New_York';
  await launchApp(server, { user: plant.worker, phone, url: getUrl() });

  expect(await screen.findByText(/20 Jan/)).toBeOnTheScreen();
});

test('a phone whose clock is 3 h slow shows a deadline of an hour ago as overdue', async () => {
  server.clock.setTime(addDuration(DUE_AT, HOUR_MS));
  phone.clockErrorMs = -3 * HOUR_MS;
  await launchApp(server, { user: plant.worker, phone, url: '/hazards' });

  expect(await screen.findByText(/Overdue/)).toBeOnTheScreen();
});
