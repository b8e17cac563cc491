import { HOUR_MS } from '@plant-safety/domain/time/instant';
import { getFailure, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import {
  createAssignedWorkOrder,
  createCompletedWorkOrder,
  createStartedWorkOrder,
  createWorkOrder,
  getEquipmentStatus,
  verifyWorkOrder,
} from '../work-orders/work-order-fixtures';

const server = setUpServer();
let plant;
let equipmentId;
beforeEach(async () => {
  plant = await server.createPlant();
  equipmentId = (await plant.addEquipment()).id;
});

describe('work orders', () => {
  test('a start sets under_repair', async () => {
    await createStartedWorkOrder(plant, { equipmentId });

    expect(await getEquipmentStatus(plant, equipmentId)).toBe('under_repair');
  });

  test.each([
    [{}, 'running'],
    [{ leaveStopped: true }, 'stopped'],
    [{ accepted: false, note: 'Still leaking', leaveStopped: true }, 'under_repair'],
  ])('the verification %j gives %s', async (input, expectedStatus) => {
    await verifyWorkOrder(plant, await createCompletedWorkOrder(plant, { equipmentId }), input);

    expect(await getEquipmentStatus(plant, equipmentId)).toBe(expectedStatus);
  });

  test.each([
    ['started', createStartedWorkOrder, 'under_repair'],
    ['unstarted', createAssignedWorkOrder, 'running'],
  ])('a verification beside another %s order', async (_description, createOtherOrder, expectedStatus) => {
    await createOtherOrder(plant, { equipmentId });
    await verifyWorkOrder(plant, await createCompletedWorkOrder(plant, { equipmentId }));

    expect(await getEquipmentStatus(plant, equipmentId)).toBe(expectedStatus);
  });

  test('a started order that is reassigned keeps the equipment under repair', async () => {
    const { id } = await createStartedWorkOrder(plant, { equipmentId });
    await plant.admin.post(`/work-orders/${id}/assign`, { assigneeId: (await plant.addMember()).id });
    await verifyWorkOrder(plant, await createCompletedWorkOrder(plant, { equipmentId }));

    expect(await getEquipmentStatus(plant, equipmentId)).toBe('under_repair');
  });

  test.each([
    ['started', createStartedWorkOrder, 'stopped'],
    ['unstarted', createAssignedWorkOrder, 'running'],
  ])('the cancellation of the only %s order', async (_description, createOrder, expectedStatus) => {
    const { id } = await createOrder(plant, { equipmentId });
    await plant.admin.post(`/work-orders/${id}/cancel`);

    expect(await getEquipmentStatus(plant, equipmentId)).toBe(expectedStatus);
  });

  test('concurrent verifications of the last two orders set running', async () => {
    const workOrders = [
      await createCompletedWorkOrder(plant, { equipmentId }),
      await createCompletedWorkOrder(plant, { equipmentId }),
    ];
    await Promise.all(workOrders.map((workOrder) => verifyWorkOrder(plant, workOrder)));

    expect(await getEquipmentStatus(plant, equipmentId)).toBe('running');
  });

  test('a verification and a concurrent start leave under_repair', async () => {
    const completedOrder = await createCompletedWorkOrder(plant, { equipmentId });
    const { id } = await createAssignedWorkOrder(plant, { equipmentId });
    await Promise.all([verifyWorkOrder(plant, completedOrder), plant.worker.post(`/work-orders/${id}/start`)]);

    expect(await getEquipmentStatus(plant, equipmentId)).toBe('under_repair');
  });
});

describe('edits', () => {
  test('a status that contradicts a started order is refused', async () => {
    await createStartedWorkOrder(plant, { equipmentId });

    const failure = await getFailure(plant.admin, `/equipment/${equipmentId}`, { status: 'running' }, 'PATCH');

    expect(failure).toBe('409 equipment_under_repair');
  });

  test('equipment under repair can be renamed', async () => {
    await createStartedWorkOrder(plant, { equipmentId });

    const equipment = await plant.admin.patch(`/equipment/${equipmentId}`, {
      name: 'Feed pump',
      status: 'under_repair',
    });

    expect(equipment.name).toBe('Feed pump');
  });

  test('a status edit and a concurrent start leave under_repair', async () => {
    const { id } = await createAssignedWorkOrder(plant, { equipmentId });
    await Promise.all([
      plant.worker.post(`/work-orders/${id}/start`),
      plant.admin.sendRequest('PATCH', `/equipment/${equipmentId}`, { status: 'stopped' }),
    ]);

    expect(await getEquipmentStatus(plant, equipmentId)).toBe('under_repair');
  });

  test('equipment with an open order cannot be archived', async () => {
    await createWorkOrder(plant, { equipmentId });

    expect(await getFailure(plant.admin, `/equipment/${equipmentId}/archive`)).toBe('409 equipment_has_open_orders');
  });

  test('one of a concurrent archiving and order creation succeeds', async () => {
    const statuses = await listStatuses([
      plant.admin.sendRequest('POST', `/equipment/${equipmentId}/archive`, {}),
      plant.worker.sendRequest('POST', '/work-orders', { equipmentId, title: 'Replace seal', priority: 'low' }),
    ]);

    expect(statuses).toEqual([200, 409]);
  });
});

test('the maintenance summary has the labour hours and the time under repair', async () => {
  const { id } = await createStartedWorkOrder(plant, { equipmentId });
  await plant.worker.post(`/work-orders/${id}/entries`, { labourHours: 1.5 });
  server.clock.advanceTime(2 * HOUR_MS);

  const summary = await plant.worker.get(`/equipment/${equipmentId}/maintenance-summary`);

  expect(summary).toEqual({ labourHours: 1.5, repairDurationMs: 2 * HOUR_MS });
});
