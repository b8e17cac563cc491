import { createRound } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { screen } from '@testing-library/react-native';
import { pressControl, scanCode } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();

test('Submit is blocked and highlights the empty checkpoint', async () => {
  const plant = await server.createPlant();
  await createRound(plant);
  await launchApp(server, { user: plant.worker });
  await pressControl('Start round');
  await scanCode('R-101');
  await pressControl('Next');
  await scanCode('P-201A');
  await pressControl('OK');

  await pressControl('Submit');

  expect(await screen.findByText('1 checkpoint has no result')).toBeVisible();
  expect(screen.getByRole('button', { name: /Jacket temperature/ })).toHaveTextContent(/Needs a result/);
  expect((await plant.admin.get('/rounds?state=done')).items).toEqual([]);
});
