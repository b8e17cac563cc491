import {
  createLinkedRound,
  createProcessCard,
  reviseFirstParameter,
  TEMPERATURE_PARAMETER,
} from '@plant-safety/server/test/features/process-cards/process-card-fixtures';
import { recordResult } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { screen } from '@testing-library/react-native';
import { enterText, pressControl, scanCode, waitForAbsence } from '../support/app-actions';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';
import { typeReading } from '../support/round-actions';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

test("an abnormal reading shows the operator's response offline", async () => {
  const { round } = await createLinkedRound(plant);
  const phone = await launchApp(server, { user: plant.worker, url: `/rounds/${round.id}/run` });
  phone.setOnline(false);
  await scanCode('R-101');
  await typeReading('120');

  expect(await screen.findByText(TEMPERATURE_PARAMETER.response)).toBeVisible();
});

test('a revision applies to a reading that is on screen', async () => {
  const { card, round } = await createLinkedRound(plant);
  await launchApp(server, { user: plant.worker, url: `/rounds/${round.id}/run` });
  await scanCode('R-101');
  await typeReading('95');
  await reviseFirstParameter(plant, card, { max: 90 });

  expect(await screen.findByText('5 °C above the limit')).toBeVisible();
});

test("a card shows a parameter's latest reading offline", async () => {
  const { route, round } = await createLinkedRound(plant);
  await recordResult(plant.worker, round, route.checkpoints[0], 95);
  const phone = await launchApp(server, { user: plant.worker, url: '/process-cards' });
  phone.setOnline(false);
  await pressControl(/Esterification/);

  expect(await screen.findByText('95 °C')).toBeVisible();
});

test('the editor creates a card with a negative limit', async () => {
  await launchApp(server, { user: plant.admin, url: '/process-cards/new' });
  await enterText('Process unit', 'Vacuum dryer');
  await pressControl('Add parameter');
  await enterText('Parameter', 'Dryer pressure');
  await enterText('Max', '-0,08');
  await enterText("Operator's response", 'Check the vacuum pump');
  await pressControl('Done');
  await waitForAbsence(() => screen.queryByLabelText('Max'));
  await pressControl('Save');
  await screen.findByText('Revision 1 issued');

  expect((await plant.admin.get('/process-cards')).items).toMatchObject([
    { name: 'Vacuum dryer', parameters: [{ min: null, max: -0.08 }] },
  ]);
});

test('the editor warns that a removed parameter leaves its limits on a route', async () => {
  const { card } = await createLinkedRound(plant);
  await launchApp(server, { user: plant.admin, url: `/process-cards/${card.id}/edit` });
  await pressControl(/Jacket temperature/);
  await pressControl('Remove parameter');

  expect(await screen.findByText(/checkpoints keep their current limits/)).toBeVisible();
});

test('the editor does not overwrite a revision that was issued while it was open', async () => {
  const card = await createProcessCard(plant);
  await launchApp(server, { user: plant.admin, url: `/process-cards/${card.id}/edit` });
  await enterText('Reason for the revision', 'Annual review');
  await reviseFirstParameter(plant, card, { max: 90 });
  await pressControl('Issue revision');

  expect(await screen.findByText(/Someone else has just edited this/)).toBeOnTheScreen();
});

test('a stale draft can be replaced with the latest revision', async () => {
  const card = await createProcessCard(plant);
  const url = `/process-cards/${card.id}/edit`;
  const phone = await launchApp(server, { user: plant.admin, url });
  await enterText('Reason for the revision', 'Annual review');
  killApp();
  await reviseFirstParameter(plant, card, { max: 90 });
  await launchApp(server, { phone, url });

  await pressControl(/This draft can't be saved/);
  await pressControl('Discard');
  await screen.findByText(/60 to 90/);
  await enterText('Reason for the revision', 'Annual review');
  await pressControl('Issue revision');

  expect(await screen.findByText('Revision 3 issued')).toBeOnTheScreen();
});
