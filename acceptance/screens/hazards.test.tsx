import { createAssignedHazard, reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { createRiskPoint } from '@plant-safety/server/test/features/risk-points/risk-point-fixtures';
import {
  createCompletedWorkOrder,
  verifyWorkOrder,
} from '@plant-safety/server/test/features/work-orders/work-order-fixtures';
import { screen } from '@testing-library/react-native';
import { chooseOption, enterText, pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

test.each(['interlock', '联锁'])('a topic that the search "%s" finds makes the report major', async (search) => {
  await launchApp(server, { user: plant.worker, url: '/hazards/new?title=Bypassed' });

  await pressControl('What counts as major?');
  await enterText('Search', search);
  await pressControl(/Safety interlock management/, 'radio');
  await pressControl('Submit');
  await screen.findByText('HZ-0001');

  expect((await plant.admin.get('/hazards')).items).toMatchObject([{ grade: 'major', clause: '5.5.7' }]);
});

test('the detail screen shows the rectification plan of the assignment', async () => {
  const hazard = await reportHazard(plant, { grade: 'major' });
  await launchApp(server, { user: plant.admin, url: `/hazards/${hazard.id}` });

  await pressControl('Assign');
  await chooseOption('Who fixes it', /Li Wei/);
  await enterText('Interim control', 'No filling');
  await enterText('Emergency plan', 'Close XV-302');
  await pressControl('Assign');

  expect(await screen.findByText('Close XV-302')).toBeVisible();
});

test("a reporter who did the hazard's work order is not offered verification", async () => {
  const hazard = await createAssignedHazard(plant, { reporter: plant.worker, assignee: await plant.addMember() });
  await verifyWorkOrder(plant, await createCompletedWorkOrder(plant, { hazardId: hazard.id, assignee: plant.worker }));
  await launchApp(server, { user: plant.worker, url: `/hazards/${hazard.id}` });

  expect(await screen.findByText('Waiting for Wang Fang to verify it')).toBeVisible();
  expect(screen.queryByText('Verify and close')).toBeNull();
});

describe('risk point', () => {
  test("the equipment's only risk point is pre-selected", async () => {
    const pump = await plant.addEquipment();
    await createRiskPoint(plant, { name: 'Seal leak', equipmentIds: [pump.id] });
    await launchApp(server, { user: plant.worker, url: `/hazards/new?equipmentId=${pump.id}` });

    expect(await screen.findByLabelText('Risk point: Seal leak')).toBeVisible();
  });

  test('the choice of other equipment replaces the pre-selected risk point', async () => {
    const pump = await plant.addEquipment();
    await createRiskPoint(plant, { name: 'Seal leak', equipmentIds: [pump.id] });
    const tank = await plant.addEquipment({ tag: 'T-302' });
    await createRiskPoint(plant, { name: 'Overfill', equipmentIds: [tank.id] });
    await launchApp(server, { user: plant.worker, url: `/hazards/new?equipmentId=${pump.id}` });

    await chooseOption('Equipment', /T-302/);

    expect(await screen.findByLabelText('Risk point: Overfill')).toBeVisible();
  });
});
