import { createRiskPoint } from '@plant-safety/server/test/features/risk-points/risk-point-fixtures';
import {
  createRound,
  createRoute,
  LEAK_CHECKPOINT,
  recordResult,
  TEMPERATURE_CHECKPOINT,
} from '@plant-safety/server/test/features/rounds/round-fixtures';
import { screen } from '@testing-library/react-native';
import { pressControl, waitForAbsence } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

test('a matrix cell narrows the list to its risk points', async () => {
  await createRiskPoint(plant, { name: 'Runaway reaction', likelihood: 4, severity: 5 });
  await createRiskPoint(plant, { name: 'Acid splash', likelihood: 5, severity: 4 });
  await launchApp(server, { user: plant.worker, url: '/risk-points' });
  await screen.findByText('Acid splash');

  await pressControl('Likelihood 4 × severity 5 · Critical · 1 risk point', 'checkbox');
  await waitForAbsence(() => screen.queryByText('Acid splash'));

  expect(screen.getByText('Runaway reaction')).toBeOnTheScreen();
});

test('the chosen measures become checkpoints with the risk point and its equipment', async () => {
  const equipment = await plant.addEquipment({ tag: 'R-101' });
  const riskPoint = await createRiskPoint(plant, {
    measures: ['Trip armed', 'Crew trained'],
    equipmentIds: [equipment.id],
  });
  const route = await createRoute(plant);
  await launchApp(server, { user: plant.admin, url: `/risk-points/${riskPoint.id}` });
  await screen.findByText('No route checks this risk');

  await pressControl('Add to a route');
  await pressControl('Crew trained', 'checkbox');
  await pressControl('Add checkpoints');
  await screen.findByText('Routes that check it');

  expect((await plant.admin.get(`/routes/${route.id}`)).checkpoints).toMatchObject([
    ...route.checkpoints,
    { name: 'Trip armed', kind: 'boolean', riskPointId: riskPoint.id, equipmentId: equipment.id, qrCode: 'R-101' },
  ]);
});

test('offline, a risk point shows its last stored check', async () => {
  const riskPoint = await createRiskPoint(plant);
  const { route, round } = await createRound(plant, {
    checkpoints: [{ ...TEMPERATURE_CHECKPOINT, riskPointId: riskPoint.id }],
  });
  await recordResult(plant.worker, round, route.checkpoints[0], 80);
  await recordResult(plant.worker, round, route.checkpoints[0], 85);
  const phone = await launchApp(server, { user: plant.worker, url: '/risk-points' });
  phone.setOnline(false);

  await pressControl(/Runaway reaction/);

  expect(await screen.findByText('85 °C')).toBeVisible();
});

test('a later normal result of another checkpoint does not hide an abnormal one', async () => {
  const { id: riskPointId } = await createRiskPoint(plant);
  const checkpoints = [TEMPERATURE_CHECKPOINT, LEAK_CHECKPOINT].map((checkpoint) => ({ ...checkpoint, riskPointId }));
  const { route, round } = await createRound(plant, { checkpoints });
  await recordResult(plant.worker, round, route.checkpoints[0], 120);
  await recordResult(plant.worker, round, route.checkpoints[1], true);

  await launchApp(server, { user: plant.admin, url: `/risk-points/${riskPointId}` });

  expect(await screen.findByText('120 °C')).toBeVisible();
});
