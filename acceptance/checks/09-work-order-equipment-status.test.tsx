import {
  createAssignedWorkOrder,
  createCompletedWorkOrder,
  getEquipmentStatus,
} from '@plant-safety/server/test/features/work-orders/work-order-fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();

test('starting a work order shows its equipment as under repair', async () => {
  const plant = await server.createPlant();
  const workOrder = await createAssignedWorkOrder(plant);
  await launchApp(server, { user: plant.worker, url: `/work-orders/${workOrder.id}` });
  await screen.findByText('Running');

  await pressControl('Start work');

  expect(await screen.findByText('Under repair')).toBeVisible();
  await waitFor(async () => expect(await getEquipmentStatus(plant, workOrder.equipmentId)).toBe('under_repair'));
});

test('verifying the work order shows its equipment as running', async () => {
  const plant = await server.createPlant();
  const workOrder = await createCompletedWorkOrder(plant);
  await launchApp(server, { user: plant.admin, url: `/work-orders/${workOrder.id}` });
  await screen.findByText('Under repair');

  await pressControl('Verify');
  await pressControl('Verify and close');

  expect(await screen.findByText('Running')).toBeVisible();
});
