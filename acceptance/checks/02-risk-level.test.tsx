import { fireEvent, screen, within } from '@testing-library/react-native';
import { enterText, pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

function chooseRating(label, rating) {
  fireEvent.press(within(screen.getByLabelText(label)).getByRole('radio', { name: rating }));
}

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
  await launchApp(server, { user: plant.admin, url: '/risk-points' });
  await pressControl('Add risk point');
  await enterText('What could go wrong?', 'Runaway reaction');
  chooseRating('Likelihood', '4');
  chooseRating('Severity', '5');
});

test('a saved risk point with likelihood 4 and severity 5 shows score 20 and level critical', async () => {
  await pressControl('Add measure');
  await enterText('Control measure', 'High-temperature trip in service');
  await pressControl('Done');
  await screen.findByText('High-temperature trip in service');
  await pressControl('Save');
  await screen.findByRole('heading', { name: 'Runaway reaction' });

  expect(screen.getByText('20')).toBeVisible();
  expect(screen.getByText('Critical')).toBeVisible();
});

test('saving it without a measure is blocked', async () => {
  await pressControl('Save');

  expect(await screen.findByText('A high or critical risk needs at least one control measure.')).toBeVisible();
  expect((await plant.admin.get('/risk-points')).items).toEqual([]);
});
