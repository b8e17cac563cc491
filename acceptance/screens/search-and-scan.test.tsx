import { DAY_MS } from '@plant-safety/domain/time/instant';
import { createDraftPermit } from '@plant-safety/server/test/features/permits/permit-fixtures';
import { createRound, LEAK_CHECKPOINT } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { screen } from '@testing-library/react-native';
import { enterText, scanCode } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function createPermitOutsideWorkingSet(description) {
  const permit = await createDraftPermit(plant, { description });
  await plant.worker.post(`/permits/${permit.id}/cancel`);
  server.clock.advanceTime(8 * DAY_MS);
  return permit;
}

test('the search lists stored and older records once each', async () => {
  await createPermitOutsideWorkingSet('管架焊接');
  await createDraftPermit(plant, { description: '焊接护栏' });
  await launchApp(server, { user: plant.worker, url: '/search' });

  await enterText('Tag, number or text', '焊接');
  await screen.findByText('管架焊接');

  expect(screen.getAllByText(/焊接/)).toHaveLength(2);
});

test("a permit's code opens it offline", async () => {
  const permit = await createDraftPermit(plant, { description: 'Weld a handrail' });
  const phone = await launchApp(server, { user: plant.worker, url: '/scan' });
  phone.setOnline(false);

  await scanCode(permit.number);

  expect(await screen.findByText('Weld a handrail')).toBeVisible();
});

test("an older permit's code opens it through the API", async () => {
  const permit = await createPermitOutsideWorkingSet('Weld a handrail');
  await launchApp(server, { user: plant.worker, url: '/scan' });

  await scanCode(permit.number);

  expect(await screen.findByText('Weld a handrail')).toBeVisible();
});

test("a checkpoint's own code opens the due round at that checkpoint", async () => {
  await createRound(plant);
  await launchApp(server, { user: plant.worker, url: '/scan' });

  await scanCode(LEAK_CHECKPOINT.qrCode);

  expect(await screen.findByRole('heading', { name: LEAK_CHECKPOINT.name })).toBeVisible();
});

test('a number that no permit has is reported as unknown', async () => {
  await launchApp(server, { user: plant.worker, url: '/scan' });

  await scanCode('PTW-0404');

  expect(await screen.findByText("This code isn't one of this plant's.")).toBeVisible();
});
