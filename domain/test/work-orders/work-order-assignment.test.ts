import { assignWorkOrder, transferWorkOrder } from '../../src/work-orders/work-order-assignment';
import { startWorkOrder } from '../../src/work-orders/work-order-transitions';
import { buildHazard } from '../hazards/hazard-factory';
import { buildContext, buildUser, NOW } from '../users/user-factory';
import { buildWorkOrder } from './work-order-factory';

const supervisor = buildUser({ roles: ['supervisor'] });
const technician = buildUser({ roles: ['technician'] });
const worker = buildUser();
const records = { users: [supervisor, technician, worker], hazard: null };
const startedOrder = buildWorkOrder({ state: 'in_progress', assigneeId: worker.id, startedAt: NOW });

function assignOrder({
  workOrder = buildWorkOrder(),
  actor = supervisor,
  assignee = technician,
  hazard = null,
  dueAt = undefined,
}) {
  return assignWorkOrder(workOrder, { assigneeId: assignee.id, dueAt }, buildContext(actor), { ...records, hazard });
}

describe('assignment', () => {
  test('a technician can take an open order', () => {
    expect(assignOrder({ actor: technician })).toMatchObject({ state: 'assigned', assigneeId: technician.id });
  });

  test.each([
    ['a technician cannot assign another user', { actor: technician, assignee: worker }],
    ['a technician cannot change the due date', { actor: technician, dueAt: NOW }],
    ['a worker cannot take an order', { actor: worker, assignee: worker }],
    ['a safety officer cannot assign', { actor: buildUser({ roles: ['ehs'] }) }],
  ])('%s', (_description, options) => {
    expect(() => assignOrder(options)).toThrow('is not allowed');
  });

  test("a technician cannot take another user's order", () => {
    expect(() => assignOrder({ workOrder: startedOrder, actor: technician })).toThrow('expected open');
  });

  test.each(['done', 'verified', 'cancelled'])('an order in state %s cannot be assigned', (state) => {
    expect(() => assignOrder({ workOrder: buildWorkOrder({ state }) })).toThrow(`has state ${state}`);
  });

  test('a user who is not an active member cannot be the assignee', () => {
    expect(() => assignOrder({ assignee: buildUser() })).toThrow('is not an active member');
  });

  test('a reassigned order keeps its start time', () => {
    expect(assignOrder({ workOrder: startedOrder })).toMatchObject({ state: 'assigned', startedAt: NOW });
  });

  test("the due date of a maintenance plan's order cannot be changed", () => {
    const workOrder = buildWorkOrder({ maintenancePlanId: 'plan', dueAt: NOW });

    expect(() => assignOrder({ workOrder, dueAt: null })).toThrow('sets dueAt');
  });
});

describe('verifiers', () => {
  test("the hazard's last verifier cannot be the assignee", () => {
    const hazard = buildHazard({ reporterId: technician.id, assigneeId: supervisor.id });

    expect(() => assignOrder({ hazard })).toThrow('is the last verifier of hazard');
  });

  test("the replaced assignee counts as the hazard's verifier", () => {
    const hazard = buildHazard({ reporterId: worker.id, assigneeId: supervisor.id, workOrderAssigneeIds: [worker.id] });

    expect(assignOrder({ workOrder: startedOrder, hazard }).assigneeId).toBe(technician.id);
  });

  test("a replaced assignee who has another of the hazard's orders does not count as its verifier", () => {
    const workOrderAssigneeIds = [worker.id, worker.id];
    const hazard = buildHazard({ reporterId: worker.id, assigneeId: supervisor.id, workOrderAssigneeIds });

    expect(() => assignOrder({ workOrder: startedOrder, hazard })).toThrow('is the last verifier of hazard');
  });

  test('a technician cannot start an open order that no other user can verify', () => {
    const workOrder = buildWorkOrder({ requesterId: technician.id });

    expect(() =>
      startWorkOrder(workOrder, {}, buildContext(technician), { users: [technician], hazard: null }),
    ).toThrow('can verify the work order');
  });
});

test.each([
  ['a successor becomes the assignee', technician.id, { state: 'assigned', assigneeId: technician.id }],
  ['no successor leaves it open', null, { state: 'open', assigneeId: null }],
  ['a successor who is the only verifier leaves it open', supervisor.id, { state: 'open', assigneeId: null }],
])('transfer of a started order: %s', (_description, successorId, expectedFields) => {
  expect(transferWorkOrder(startedOrder, successorId, buildContext(), records)).toMatchObject(expectedFields);
});
