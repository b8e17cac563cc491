import { DAY_MS } from '@plant-safety/domain/time/instant';
import { getFailure, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createActivePermit, createReadyPermit } from '../permits/permit-fixtures';
import { createCompletedWorkOrder, verifyWorkOrder } from './work-order-fixtures';

const server = setUpServer();
let plant;
let workOrder;
beforeEach(async () => {
  plant = await server.createPlant();
  workOrder = await createCompletedWorkOrder(plant);
});

function getVerificationFailure() {
  return getFailure(plant.admin, `/work-orders/${workOrder.id}/verify`, { accepted: true });
}

test('an active permit blocks verification', async () => {
  await createActivePermit(plant, { workOrderId: workOrder.id });

  expect(await getVerificationFailure()).toBe('409 unclosed_permit');
});

test('an active permit blocks cancellation', async () => {
  await createActivePermit(plant, { workOrderId: workOrder.id });

  expect(await getFailure(plant.admin, `/work-orders/${workOrder.id}/cancel`)).toBe('409 unclosed_permit');
});

test('a suspended permit blocks verification', async () => {
  const permit = await createActivePermit(plant, { workOrderId: workOrder.id });
  await plant.admin.post(`/permits/${permit.id}/suspend`, { note: 'Smell of gas' });

  expect(await getVerificationFailure()).toBe('409 unclosed_permit');
});

test('an expired permit that awaits close-out blocks verification', async () => {
  await createActivePermit(plant, { workOrderId: workOrder.id });
  await server.advanceTimeAndRunJobs(DAY_MS);

  expect(await getVerificationFailure()).toBe('409 unclosed_permit');
});

test('a closed permit does not block verification', async () => {
  const permit = await createActivePermit(plant, { workOrderId: workOrder.id });
  await plant.worker.post(`/permits/${permit.id}/close`);

  expect((await verifyWorkOrder(plant, workOrder)).state).toBe('verified');
});

test('an order with an active permit can be sent back', async () => {
  await createActivePermit(plant, { workOrderId: workOrder.id });

  expect((await verifyWorkOrder(plant, workOrder, { accepted: false, note: 'Leaks' })).state).toBe('in_progress');
});

test('one of a concurrent verification and permit start succeeds', async () => {
  const permit = await createReadyPermit(plant, { workOrderId: workOrder.id });

  const statuses = await listStatuses([
    plant.worker.sendRequest('POST', `/permits/${permit.id}/start`, { briefingConfirmed: true }),
    plant.admin.sendRequest('POST', `/work-orders/${workOrder.id}/verify`, { accepted: true }),
  ]);

  expect(statuses).toEqual([200, 409]);
});
