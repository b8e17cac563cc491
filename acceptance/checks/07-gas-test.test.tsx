import {
  createDraftPermit,
  createReadyPermit,
  recordGasTest,
} from '@plant-safety/server/test/features/permits/permit-fixtures';
import { getFailure } from '@plant-safety/server/test/support/api-queries';
import { screen, within } from '@testing-library/react-native';
import { pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();

test.each([
  ['a draft', createDraftPermit],
  ['an approved permit', createReadyPermit],
])('with gas test 1.2, Start on %s is refused with a gas test message', async (_name, createPermit) => {
  const plant = await server.createPlant();
  const permit = await recordGasTest(plant.worker, await createPermit(plant), { flammablePct: 1.2 });
  await launchApp(server, { user: plant.worker, url: `/permits/${permit.id}` });

  await pressControl('Start');

  const sheet = within(await screen.findByLabelText("Work can't start yet"));
  expect(sheet.getByText('Gas test failed')).toBeOnTheScreen();
  expect(sheet.getByText('Flammable gas 1.2 %, limit 0.5 %')).toBeOnTheScreen();
});

test('the server refuses the start too', async () => {
  const plant = await server.createPlant();
  const { id } = await recordGasTest(plant.worker, await createReadyPermit(plant), { flammablePct: 1.2 });

  expect(await getFailure(plant.worker, `/permits/${id}/start`, { briefingConfirmed: true })).toBe(
    '409 gas_test_failed',
  );
});
