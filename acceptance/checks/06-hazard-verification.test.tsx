import { createFixedHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();

test('the assignee is not offered verification', async () => {
  const plant = await server.createPlant();
  const hazard = await createFixedHazard(plant);
  await launchApp(server, { user: plant.worker, url: `/hazards/${hazard.id}` });

  expect(await screen.findByText('Waiting for Wang Fang to verify it')).toBeVisible();
  expect(screen.queryByText('Verify and close')).toBeNull();
});

test('a supervisor verifies and closes the hazard', async () => {
  const plant = await server.createPlant();
  const hazard = await createFixedHazard(plant);
  await launchApp(server, { user: plant.admin, url: `/hazards/${hazard.id}` });

  await pressControl('Verify and close');

  expect(await screen.findByText('Closed')).toBeVisible();
});
