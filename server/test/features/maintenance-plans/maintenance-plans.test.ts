import { DAY_MS } from '@plant-safety/domain/time/instant';
import { getFailure, listNotificationTitles, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { verifyWorkOrder } from '../work-orders/work-order-fixtures';
import { createMaintenancePlan, listPlanOrders } from './maintenance-plan-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function createPlanWithOrder(overrides = {}) {
  const plan = await createMaintenancePlan(plant, overrides);
  await server.runJobs();
  const [workOrder] = await listPlanOrders(plant, plan);
  return { plan, workOrder };
}

async function performWorkOrder(workOrder) {
  const path = `/work-orders/${workOrder.id}`;
  await plant.admin.post(`${path}/assign`, { assigneeId: plant.worker.id });
  await plant.worker.post(`${path}/start`);
  await plant.worker.post(`${path}/complete`);
  await verifyWorkOrder(plant, workOrder);
}

describe('order creation', () => {
  test.each([
    ['statutory', '2027-02-12', 0],
    ['statutory', '2027-02-11', 1],
    ['preventive', '2027-01-20', 0],
    ['preventive', '2027-01-19', 1],
  ])(
    "at the plant's start of 12 January, a %s plan due on %s has %d orders",
    async (kind, nextDueOn, expectedCount) => {
      server.clock.setTime('2027-01-12T00:00:00+08:00');
      const { plan } = await createPlanWithOrder({ kind, nextDueOn });

      expect(await listPlanOrders(plant, plan)).toHaveLength(expectedCount);
    },
  );

  test("the order has the plan's text and is due at the end of the plant's day", async () => {
    const { workOrder } = await createPlanWithOrder({ description: 'Two strokes' });

    expect(workOrder).toMatchObject({
      title: 'Grease bearings',
      description: 'Two strokes',
      dueAt: '2027-01-15T15:59:00.000Z',
    });
  });

  test('the supervisor is notified', async () => {
    const { workOrder } = await createPlanWithOrder();

    expect(await listNotificationTitles(plant.admin, workOrder.id)).toEqual(['Work order to assign']);
  });

  test('concurrent job runs create one order', async () => {
    const plan = await createMaintenancePlan(plant);
    await Promise.all([server.runJobs(), server.runJobs()]);

    expect(await listPlanOrders(plant, plan)).toHaveLength(1);
  });

  test('no second order is created while one is open', async () => {
    const { plan } = await createPlanWithOrder({ intervalDays: 7 });
    await server.advanceTimeAndRunJobs(25 * DAY_MS);

    expect(await listPlanOrders(plant, plan)).toHaveLength(1);
  });

  test('the order after a verified one is due one interval later', async () => {
    const { plan, workOrder } = await createPlanWithOrder({ intervalDays: 7 });
    await performWorkOrder(workOrder);
    await server.advanceTimeAndRunJobs(7 * DAY_MS);

    const dueTimes = (await listPlanOrders(plant, plan)).map(({ dueAt }) => dueAt);
    expect(dueTimes).toEqual(['2027-01-22T15:59:00.000Z', '2027-01-15T15:59:00.000Z']);
  });

  test('a job run that is concurrent with a cancellation creates no order for the skipped date', async () => {
    const { plan, workOrder } = await createPlanWithOrder();
    await Promise.all([plant.admin.post(`/work-orders/${workOrder.id}/cancel`), server.runJobs()]);

    expect(await listPlanOrders(plant, plan)).toHaveLength(1);
  });

  test('a cancelled statutory inspection gets a new order', async () => {
    const { plan, workOrder } = await createPlanWithOrder({ kind: 'statutory' });
    await plant.admin.post(`/work-orders/${workOrder.id}/cancel`);
    await server.advanceTimeAndRunJobs(1);

    expect((await listPlanOrders(plant, plan)).map(({ state }) => state)).toEqual(['open', 'cancelled']);
  });

  test('an archived plan creates no order', async () => {
    const plan = await createMaintenancePlan(plant);
    await plant.admin.post(`/maintenance-plans/${plan.id}/archive`);
    await server.runJobs();

    expect(await listPlanOrders(plant, plan)).toEqual([]);
  });
});

describe('editing', () => {
  test('a new due date moves the open order', async () => {
    const { plan } = await createPlanWithOrder();
    await plant.admin.patch(`/maintenance-plans/${plan.id}`, { nextDueOn: '2027-01-18' });

    expect(await listPlanOrders(plant, plan)).toMatchObject([{ dueAt: '2027-01-18T15:59:00.000Z' }]);
  });

  test('the stored plan equals the response', async () => {
    const plan = await createMaintenancePlan(plant);

    expect(await plant.worker.get(`/maintenance-plans/${plan.id}`)).toEqual(plan);
  });

  test('a plan that becomes statutory gets a lead of 30 days', async () => {
    const { id } = await createMaintenancePlan(plant);

    expect((await plant.admin.patch(`/maintenance-plans/${id}`, { kind: 'statutory' })).leadDays).toBe(30);
  });

  test('a worker cannot edit', async () => {
    const { id } = await createMaintenancePlan(plant);

    expect(await getFailure(plant.worker, `/maintenance-plans/${id}`, { intervalDays: 9 }, 'PATCH')).toBe(
      '403 forbidden',
    );
  });

  test('one of two concurrent edits of the same version succeeds', async () => {
    const { id, version } = await createMaintenancePlan(plant);

    const responses = [14, 21].map((intervalDays) =>
      plant.admin.sendRequest('PATCH', `/maintenance-plans/${id}`, { intervalDays, version }),
    );

    expect(await listStatuses(responses)).toEqual([200, 409]);
  });

  test('archiving equipment archives its plans', async () => {
    const { equipmentId } = await createMaintenancePlan(plant);
    await plant.admin.post(`/equipment/${equipmentId}/archive`);

    expect((await plant.admin.get('/maintenance-plans')).items).toEqual([]);
  });
});
