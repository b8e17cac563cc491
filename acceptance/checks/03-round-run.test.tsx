import { createRound } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, scanCode } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';
import { typeReading } from '../support/round-actions';

const server = setUpServer();
let plant, round;
beforeEach(async () => {
  plant = await server.createPlant();
  ({ round } = await createRound(plant));
  await launchApp(server, { user: plant.worker });
  await pressControl('Start round');
  await scanCode('R-101');
  await typeReading('120');
});

test('a reading of 120 with max 100 shows as abnormal and offers a hazard report', async () => {
  expect(await screen.findByText('Abnormal')).toBeVisible();
  expect(screen.getByText('Report hazard')).toBeVisible();
});

test('the server marks the result abnormal', async () => {
  await pressControl('Next');

  await waitFor(async () =>
    expect((await plant.admin.get(`/rounds/${round.id}`)).results).toMatchObject([
      { value: 120, abnormal: true, scanned: true },
    ]),
  );
});
