import { waitUntil } from '@plant-safety/server/test/support/api-queries';
import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../support/app-actions';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();

async function reportHazardOffline(plant) {
  const phone = await launchApp(server, { user: plant.worker });
  phone.setOnline(false);
  await pressControl('Report hazard');
  await enterText('What is wrong?', 'Acid on the floor');
  await pressControl('Submit');
  return phone;
}

test('a hazard that is submitted offline is counted in the banner', async () => {
  await reportHazardOffline(await server.createPlant());

  expect(await screen.findByText('Offline – 1 item waiting')).toBeVisible();
});

test('after reconnecting, the hazard appears for the supervisor', async () => {
  const plant = await server.createPlant();
  const phone = await reportHazardOffline(plant);
  await screen.findByText('Offline – 1 item waiting');

  phone.setOnline(true);
  await waitUntil(async () => (await plant.admin.get('/hazards')).items.length > 0);
  killApp();
  await launchApp(server, { user: plant.admin, url: '/hazards' });

  expect(await screen.findByText('Acid on the floor')).toBeOnTheScreen();
});
