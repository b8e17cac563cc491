import { addDuration, HOUR_MS } from '../../src/time/instant';
import {
  canCancelWorkOrder,
  canVerifyWorkOrder,
  isWorkOrderAwaitingUser,
} from '../../src/work-orders/work-order-permissions';
import { workOrderEntryInputSchema, workOrderVerificationSchema } from '../../src/work-orders/work-order-schema';
import {
  completeWorkOrder,
  logWorkOrderEntry,
  startWorkOrder,
  verifyWorkOrder,
} from '../../src/work-orders/work-order-transitions';
import { buildContext, buildUser, NOW } from '../users/user-factory';
import { buildWorkOrder } from './work-order-factory';

const supervisor = buildUser({ roles: ['supervisor'] });
const technician = buildUser({ roles: ['technician'] });
const worker = buildUser();
const records = { users: [supervisor, technician, worker], hazard: null };

function buildWorkerOrder(state) {
  return buildWorkOrder({ state, assigneeId: worker.id });
}

describe('start', () => {
  test('a technician who starts an open order becomes its assignee', () => {
    const workOrder = startWorkOrder(buildWorkOrder(), {}, buildContext(technician), records);

    expect(workOrder).toMatchObject({ state: 'in_progress', assigneeId: technician.id });
  });

  test('a worker cannot start an open order', () => {
    expect(() => startWorkOrder(buildWorkOrder(), {}, buildContext(worker), records)).toThrow('is not the assignee');
  });

  test("a technician cannot start another user's order", () => {
    const workOrder = buildWorkerOrder('assigned');

    expect(() => startWorkOrder(workOrder, {}, buildContext(technician), records)).toThrow('is not the assignee');
  });

  test('the start time is the capture time', () => {
    const capturedAt = addDuration(NOW, -HOUR_MS);

    const workOrder = startWorkOrder(buildWorkerOrder('assigned'), { capturedAt }, buildContext(worker), records);

    expect(workOrder.startedAt).toBe(capturedAt);
  });
});

describe('entries', () => {
  test.each(['in_progress', 'done', 'verified', 'cancelled'])('an entry is accepted in state %s', (state) => {
    expect(logWorkOrderEntry(buildWorkerOrder(state), { labourHours: 2 }, buildContext(worker)).labourHours).toBe(2);
  });

  test('a user who has never been the assignee cannot log', () => {
    const workOrder = buildWorkerOrder('in_progress');

    expect(() => logWorkOrderEntry(workOrder, { labourHours: 2 }, buildContext(supervisor))).toThrow(
      'not the assignee',
    );
  });

  test.each([
    {},
    { labourHours: 0, parts: [] },
    { labourHours: -1 },
    { labourHours: 1001 },
    { parts: [{ name: ' ', qty: 1 }] },
    { parts: [{ name: 'Seal', qty: 0 }] },
    { parts: [{ name: 'Seal', qty: 1.5 }] },
    { parts: [{ name: 'Seal', qty: 10_000 }] },
  ])('the entry %j is invalid', (input) => {
    expect(workOrderEntryInputSchema.safeParse(input).success).toBe(false);
  });
});

describe('completion', () => {
  test('an order cannot be completed before its start', () => {
    expect(() => completeWorkOrder(buildWorkerOrder('assigned'), {}, buildContext(worker))).toThrow(
      'has state assigned',
    );
  });

  test('a supervisor who is not the assignee cannot complete', () => {
    const workOrder = buildWorkerOrder('in_progress');

    expect(() => completeWorkOrder(workOrder, {}, buildContext(supervisor))).toThrow('is not the assignee');
  });
});

describe('verification', () => {
  test('a failed verification returns the order to in_progress', () => {
    const input = { accepted: false, note: 'Leaks' };

    expect(verifyWorkOrder(buildWorkerOrder('done'), input, buildContext(supervisor), []).state).toBe('in_progress');
  });

  test('a failed verification needs a reason', () => {
    expect(workOrderVerificationSchema.safeParse({ accepted: false }).success).toBe(false);
  });

  test.each([
    ['the requester', worker, { requesterId: worker.id }, true],
    ['a supervisor', supervisor, {}, true],
    ['another worker', worker, {}, false],
    ['an assignee who is a supervisor', supervisor, { assigneeId: supervisor.id }, false],
  ])('canVerifyWorkOrder for %s', (_description, actor, overrides, expected) => {
    expect(canVerifyWorkOrder(actor, buildWorkOrder({ state: 'done', ...overrides }))).toBe(expected);
  });
});

test.each([
  ['the requester before the start', worker, {}, true],
  ['the requester after the start', worker, { startedAt: NOW }, false],
  ['a supervisor after the start', supervisor, { startedAt: NOW }, true],
  ['a supervisor after verification', supervisor, { closedAt: NOW }, false],
  ['another user', technician, {}, false],
])('canCancelWorkOrder for %s', (_description, actor, overrides, expected) => {
  expect(canCancelWorkOrder(actor, buildWorkOrder({ requesterId: worker.id, ...overrides }))).toBe(expected);
});

test.each([
  ['an open order and a technician', buildWorkOrder(), technician, true],
  ['an open order and a technician of another area', buildWorkOrder(), { ...technician, areaIds: ['other'] }, false],
  ['an open order and a worker', buildWorkOrder(), worker, false],
  ['an assigned order and its assignee', buildWorkerOrder('assigned'), worker, true],
  ['an assigned order and a supervisor', buildWorkerOrder('assigned'), supervisor, false],
  ['a completed order and its assignee', buildWorkerOrder('done'), worker, false],
  ['a completed order and a supervisor', buildWorkerOrder('done'), supervisor, true],
])('isWorkOrderAwaitingUser for %s', (_description, workOrder, user, expected) => {
  expect(isWorkOrderAwaitingUser(user, workOrder)).toBe(expected);
});
