import { HOUR_MS } from '@plant-safety/domain/time/instant';
import { reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app-actions';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
  await reportHazard(plant, { title: 'Interlock bypassed', grade: 'major' });
});

test("a figure's list keeps the area filter", async () => {
  const tankFarm = await plant.admin.post('/areas', { name: 'Tank farm' });
  await reportHazard(plant, { title: 'Bund valve open', areaId: tankFarm.id });
  await launchApp(server, { user: plant.admin, url: '/dashboard' });
  await pressControl('Tank farm', 'radio');
  await screen.findByText('0 major');

  await pressControl('Open hazards');

  expect(await screen.findByText('All 1')).toBeOnTheScreen();
  expect(await screen.findByText('Bund valve open')).toBeOnTheScreen();
  expect(screen.queryByText('Interlock bypassed')).toBeNull();
});

test('after a restart without a connection, the last figures show with their time', async () => {
  const phone = await launchApp(server, { user: plant.admin, url: '/dashboard' });
  await screen.findByText('1 major');
  killApp();
  phone.setOnline(false);
  server.clock.advanceTime(HOUR_MS);

  await launchApp(server, { phone, url: '/dashboard' });

  expect(await screen.findByText('Figures as of 10:00')).toBeVisible();
  expect(screen.getByText('1 major')).toBeVisible();
});

test('a worker is told that the dashboard is not for their role', async () => {
  await launchApp(server, { user: plant.worker, url: '/dashboard' });

  expect(screen.getByText('Not allowed for your role')).toBeVisible();
});

test("an unassigned major hazard is a manager's next task on Home", async () => {
  await launchApp(server, { user: plant.admin });

  await pressControl('Open hazard');

  expect(await screen.findByRole('heading', { name: 'Interlock bypassed' })).toBeVisible();
});
