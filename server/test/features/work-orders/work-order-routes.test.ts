import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@plant-safety/domain/time/instant';
import { getFailure, listNotificationTitles, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { DUE_AT } from '../hazards/hazard-fixtures';
import {
  createAssignedWorkOrder,
  createCompletedWorkOrder,
  createStartedWorkOrder,
  createWorkOrder,
  verifyWorkOrder,
} from './work-order-fixtures';

const SEAL = { name: 'Mechanical seal', qty: 1 };
const GASKETS = { name: 'Gasket DN50', qty: 2 };

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

describe('creation', () => {
  test('the stored order equals the response', async () => {
    const workOrder = await createWorkOrder(plant, { requester: plant.worker, dueAt: DUE_AT });

    expect(await plant.admin.get(`/work-orders/${workOrder.id}`)).toEqual(workOrder);
  });

  test('concurrent orders get consecutive numbers', async () => {
    const workOrders = await Promise.all([createWorkOrder(plant), createWorkOrder(plant)]);

    expect(workOrders.map(({ number }) => number).sort()).toEqual(['WO-0001', 'WO-0002']);
  });

  test("another plant's equipment is unknown", async () => {
    const equipment = await (await server.createPlant()).addEquipment();
    const input = { equipmentId: equipment.id, title: 'Replace seal', priority: 'low' };

    expect(await getFailure(plant.worker, '/work-orders', input)).toBe('404 not_found');
  });

  test('the supervisor is notified', async () => {
    const workOrder = await createWorkOrder(plant, { requester: plant.worker });

    expect(await listNotificationTitles(plant.admin, workOrder.id)).toEqual(['Work order to assign']);
  });

  test.each([
    ['normal', []],
    ['urgent', ['Urgent work order needs a technician']],
  ])('priority %s gives a technician the notifications %j', async (priority, expectedTitles) => {
    const technician = await plant.addMember({ roles: ['technician'] });
    const workOrder = await createWorkOrder(plant, { priority });

    expect(await listNotificationTitles(technician, workOrder.id)).toEqual(expectedTitles);
  });

  test('the list finds an order by its equipment tag', async () => {
    const equipment = await plant.addEquipment({ tag: 'R-101' });
    const workOrder = await createWorkOrder(plant, { equipmentId: equipment.id });
    await createWorkOrder(plant);

    expect((await plant.worker.get('/work-orders?search=r101&state=open')).items).toEqual([workOrder]);
  });
});

describe('assignment', () => {
  test('the assignee is notified', async () => {
    const workOrder = await createAssignedWorkOrder(plant);

    expect(await listNotificationTitles(plant.worker, workOrder.id)).toEqual(['Work order assigned to you']);
  });

  test('the previous assignee is notified of a reassignment', async () => {
    const workOrder = await createStartedWorkOrder(plant);
    await plant.admin.post(`/work-orders/${workOrder.id}/assign`, { assigneeId: (await plant.addMember()).id });

    expect(await listNotificationTitles(plant.worker, workOrder.id)).toContain('Your work order went to someone else');
  });

  test('an assignment without a possible verifier is refused', async () => {
    const path = `/work-orders/${(await createWorkOrder(plant)).id}/assign`;

    expect(await getFailure(plant.admin, path, { assigneeId: plant.admin.id })).toBe('409 no_verifier');
  });

  test.each(['assign', 'start'])(
    'one of two technicians takes an order through concurrent %s requests',
    async (action) => {
      const path = `/work-orders/${(await createWorkOrder(plant)).id}/${action}`;
      const technicians = [
        await plant.addMember({ roles: ['technician'] }),
        await plant.addMember({ roles: ['technician'] }),
      ];

      const responses = technicians.map((user) => user.sendRequest('POST', path, { assigneeId: user.id }));

      expect(await listStatuses(responses)).toEqual([200, 409]);
    },
  );
});

describe('entries', () => {
  test('the totals cover every entry', async () => {
    const path = `/work-orders/${(await createStartedWorkOrder(plant)).id}`;
    await plant.worker.post(`${path}/entries`, { labourHours: 0.1, parts: [SEAL] });
    await plant.worker.post(`${path}/entries`, { labourHours: 0.2, parts: [GASKETS] });

    expect(await plant.admin.get(path)).toMatchObject({ labourHours: 0.3, parts: [SEAL, GASKETS] });
  });

  test('the stored entries equal the response', async () => {
    const path = `/work-orders/${(await createStartedWorkOrder(plant)).id}`;
    await plant.worker.post(`${path}/entries`, { parts: [SEAL, GASKETS] });
    const workOrder = await plant.worker.post(`${path}/entries`, { labourHours: 1 / 3 });

    expect(await plant.admin.get(path)).toEqual(workOrder);
  });

  test('two concurrent entries are both stored', async () => {
    const path = `/work-orders/${(await createStartedWorkOrder(plant)).id}`;
    await Promise.all([1, 2].map((labourHours) => plant.worker.post(`${path}/entries`, { labourHours })));

    expect((await plant.admin.get(path)).labourHours).toBe(3);
  });

  test('a repeated idempotency key stores one entry', async () => {
    const path = `/work-orders/${(await createStartedWorkOrder(plant)).id}`;
    const headers = { 'idempotency-key': randomUUID() };
    await plant.worker.sendRequest('POST', `${path}/entries`, { labourHours: 2 }, headers);
    await plant.worker.sendRequest('POST', `${path}/entries`, { labourHours: 2 }, headers);

    expect((await plant.admin.get(path)).labourHours).toBe(2);
  });

  test("a previous assignee's entry is stored after a reassignment", async () => {
    const path = `/work-orders/${(await createStartedWorkOrder(plant)).id}`;
    await plant.admin.post(`${path}/assign`, { assigneeId: (await plant.addMember()).id });
    await plant.worker.post(`${path}/entries`, { labourHours: 2 });

    expect((await plant.admin.get(path)).entries).toMatchObject([{ userId: plant.worker.id, labourHours: 2 }]);
  });
});

describe('verification', () => {
  test('the history of a verified order has every step in order', async () => {
    const workOrder = await verifyWorkOrder(plant, await createCompletedWorkOrder(plant));

    const { history } = await plant.admin.get(`/work-orders/${workOrder.id}`);
    expect(history.map((event) => event.action)).toEqual(['created', 'assigned', 'started', 'completed', 'verified']);
  });

  test.each(['worker', 'admin'])('a completion notifies the %s, who can verify it', async (recipient) => {
    const assignee = await plant.addMember();
    const workOrder = await createCompletedWorkOrder(plant, { requester: plant.worker, assignee });

    expect(await listNotificationTitles(plant[recipient], workOrder.id)).toContain('Repair ready to verify');
  });

  test('a requester without the supervisor role can verify', async () => {
    const { id } = await createCompletedWorkOrder(plant, { requester: plant.worker, assignee: plant.admin });

    expect((await plant.worker.post(`/work-orders/${id}/verify`, { accepted: true })).state).toBe('verified');
  });

  test('an assignee who is the requester cannot verify', async () => {
    const { id } = await createCompletedWorkOrder(plant, { requester: plant.worker });

    expect(await getFailure(plant.worker, `/work-orders/${id}/verify`, { accepted: true })).toBe('403 forbidden');
  });

  test('a failed verification notifies the assignee', async () => {
    const workOrder = await createCompletedWorkOrder(plant);
    await verifyWorkOrder(plant, workOrder, { accepted: false, note: 'Still leaking' });

    expect(await listNotificationTitles(plant.worker, workOrder.id)).toContain('Your repair was sent back');
  });

  test('one of a concurrent verification and cancellation succeeds', async () => {
    const path = `/work-orders/${(await createCompletedWorkOrder(plant)).id}`;

    const statuses = await listStatuses([
      plant.admin.sendRequest('POST', `${path}/verify`, { accepted: true }),
      plant.admin.sendRequest('POST', `${path}/cancel`, {}),
    ]);

    expect(statuses).toEqual([200, 409]);
  });
});

test.each(['worker', 'admin'])('a missed due date notifies the %s once', async (recipient) => {
  const workOrder = await createAssignedWorkOrder(plant, { dueAt: DUE_AT });
  server.clock.setTime(DUE_AT);
  await server.advanceTimeAndRunJobs(1);
  await server.advanceTimeAndRunJobs(DAY_MS);

  const titles = await listNotificationTitles(plant[recipient], workOrder.id);
  expect(titles.filter((title) => title === 'Work order is overdue')).toHaveLength(1);
});

describe('deactivation of the assignee', () => {
  test('the successor gets the order', async () => {
    const { id } = await createStartedWorkOrder(plant);
    const successor = await plant.addMember();
    await plant.admin.post(`/users/${plant.worker.id}/deactivate`, { successorId: successor.id });

    expect(await plant.admin.get(`/work-orders/${id}`)).toMatchObject({ state: 'assigned', assigneeId: successor.id });
  });

  test('without a successor the order is open again', async () => {
    const { id } = await createStartedWorkOrder(plant);
    await plant.admin.post(`/users/${plant.worker.id}/deactivate`);

    expect(await plant.admin.get(`/work-orders/${id}`)).toMatchObject({ state: 'open', assigneeId: null });
  });
});
