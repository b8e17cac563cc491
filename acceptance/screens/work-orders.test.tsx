import { randomUUID } from 'node:crypto';
import { reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { createActivePermit } from '@plant-safety/server/test/features/permits/permit-fixtures';
import {
  createCompletedWorkOrder,
  createStartedWorkOrder,
  createWorkOrder,
} from '@plant-safety/server/test/features/work-orders/work-order-fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { chooseOption, enterText, pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function listWorkOrders() {
  return (await plant.admin.get('/work-orders')).items;
}

async function createAndStartOffline() {
  const equipment = await plant.addEquipment();
  const technician = await plant.addMember({ roles: ['technician'] });
  const phone = await launchApp(server, { user: technician, url: `/work-orders/new?equipmentId=${equipment.id}` });
  phone.setOnline(false);
  await enterText('What needs doing?', 'Replace seal');
  await pressControl('Submit');
  await pressControl('Take and start');
  return phone;
}

async function openEntrySheet() {
  const workOrder = await createStartedWorkOrder(plant);
  await launchApp(server, { user: plant.worker, url: `/work-orders/${workOrder.id}` });
  await pressControl('Log work');
}

test('an order that is started offline shows its equipment as under repair', async () => {
  await createAndStartOffline();

  expect(await screen.findByText('Under repair')).toBeVisible();
});

test('an order that is created, logged and completed offline arrives after reconnecting', async () => {
  const phone = await createAndStartOffline();
  await pressControl('Log work');
  await enterText('Hours worked', '1,5');
  await pressControl('Enter a part');
  await enterText('Part name', 'Mechanical seal');
  await pressControl('One more');
  await pressControl('Save');
  await screen.findByText('2 × Mechanical seal');
  await pressControl('Complete work');
  await pressControl('Send for verification');
  await screen.findByText('Awaiting verification');

  phone.setOnline(true);

  const expectedOrder = { state: 'done', labourHours: 1.5, parts: [{ name: 'Mechanical seal', qty: 2 }] };
  await waitFor(async () => expect(await listWorkOrders()).toMatchObject([expectedOrder]));
});

test('the hours and parts of an offline completion arrive although the order was reassigned meanwhile', async () => {
  const { id } = await createStartedWorkOrder(plant);
  const phone = await launchApp(server, { user: plant.worker, url: `/work-orders/${id}` });
  phone.setOnline(false);
  await pressControl('Complete work');
  await pressControl('2 h', 'radio');
  await pressControl('Enter a part');
  await enterText('Part name', 'Gasket');
  await pressControl('Send for verification');
  await screen.findByText('Awaiting verification');
  await plant.admin.post(`/work-orders/${id}/assign`, { assigneeId: (await plant.addMember()).id });

  phone.setOnline(true);

  const expectedOrder = { state: 'assigned', labourHours: 2, parts: [{ name: 'Gasket', qty: 1 }] };
  await waitFor(async () => expect(await listWorkOrders()).toMatchObject([expectedOrder]));
});

test('ambiguous hours are refused at the field', async () => {
  await openEntrySheet();
  await enterText('Hours worked', '1,200');
  await pressControl('Save');

  expect(await screen.findByText(/^Enter a number like 12.5/)).toBeVisible();
});

test('a part without a name is refused at the part', async () => {
  await openEntrySheet();
  await pressControl('Enter a part');
  await pressControl('Save');

  expect(await screen.findByText('This is required.')).toBeVisible();
});

test("an order from a hazard has the hazard's equipment, text and photos", async () => {
  const { id: equipmentId } = await plant.addEquipment();
  const content = {
    equipmentId,
    title: 'Seal drips',
    description: 'At start-up',
    photoUrls: [`/files/${randomUUID()}`],
  };
  const hazard = await reportHazard(plant, content);
  await launchApp(server, { user: plant.worker, url: `/hazards/${hazard.id}` });

  await pressControl('Create work order');
  await pressControl('Submit');
  await screen.findByText('WO-0001');

  expect(await listWorkOrders()).toMatchObject([{ ...content, hazardId: hazard.id }]);
});

test('an assignment that no other user could verify shows the reason', async () => {
  const workOrder = await createWorkOrder(plant);
  await launchApp(server, { user: plant.admin, url: `/work-orders/${workOrder.id}` });

  await pressControl('Assign');
  await chooseOption('Who does it', /Wang Fang/);
  await pressControl('Assign');

  expect(await screen.findByText(/^Nobody else could verify/)).toBeVisible();
});

test('"Leave stopped" shows the equipment as stopped after verification', async () => {
  const workOrder = await createCompletedWorkOrder(plant);
  await launchApp(server, { user: plant.admin, url: `/work-orders/${workOrder.id}` });

  await pressControl('Verify');
  await pressControl(/Leave stopped/, 'checkbox');
  await pressControl('Verify and close');

  expect(await screen.findByText('Stopped')).toBeVisible();
});

test('"Request permit" fills the permit form from the order', async () => {
  const workOrder = await createStartedWorkOrder(plant);
  await launchApp(server, { user: plant.worker, url: `/work-orders/${workOrder.id}` });

  await pressControl('Request permit');

  expect(await screen.findByDisplayValue(workOrder.title)).toBeVisible();
});

test('a completed order names the permit that blocks its verification', async () => {
  const workOrder = await createCompletedWorkOrder(plant);
  await createActivePermit(plant, { workOrderId: workOrder.id });
  await launchApp(server, { user: plant.admin, url: `/work-orders/${workOrder.id}` });

  expect(await screen.findByText('PTW-0001 must be closed before verification')).toBeVisible();
});

test('an order whose permit is suspended says to stop work', async () => {
  const workOrder = await createStartedWorkOrder(plant);
  const permit = await createActivePermit(plant, { workOrderId: workOrder.id });
  await plant.admin.post(`/permits/${permit.id}/suspend`, { note: 'Gas alarm' });
  await launchApp(server, { user: plant.worker, url: `/work-orders/${workOrder.id}` });

  expect(await screen.findByText('Stop work')).toBeVisible();
});

test('the plan form creates a statutory inspection', async () => {
  const { id: equipmentId } = await plant.addEquipment();
  await launchApp(server, { user: plant.admin, url: `/maintenance-plans/new?equipmentId=${equipmentId}` });

  await enterText('Task', 'Safety valve calibration');
  await pressControl('Statutory', 'radio');
  await pressControl('Every year', 'radio');
  await pressControl(/^Next due:/);
  await enterText('Simulated picker', '2027-03-14');
  await pressControl('Save');

  const expectedPlan = { equipmentId, kind: 'statutory', intervalDays: 365, nextDueOn: '2027-03-14' };
  await waitFor(async () => expect((await plant.admin.get('/maintenance-plans')).items).toMatchObject([expectedPlan]));
});
