import { setUpServer } from '../../support/server-setup';
import { createAssignedHazard } from '../hazards/hazard-fixtures';
import { createCompletedWorkOrder } from './work-order-fixtures';

const server = setUpServer();
let plant;
let hazard;
let workOrder;
beforeEach(async () => {
  plant = await server.createPlant();
  hazard = await createAssignedHazard(plant, { reporter: plant.worker, assignee: await plant.addMember() });
  workOrder = await createCompletedWorkOrder(plant, { hazardId: hazard.id, requester: plant.worker });
});

/** Runs `statement` under the application role, without the checks of the domain. */
async function runStatementAs(user, statement) {
  const { roles } = await user.get('/me');
  await server.queryDatabase(`
    select set_config('role', 'plant_safety_app', true), set_config('app.plant_id', '${plant.id}', true),
      set_config('app.user_id', '${user.id}', true), set_config('app.roles', '${roles}', true);
    ${statement}`);
}

function insertEvent(user, table, record, action) {
  return runStatementAs(
    user,
    `insert into ${table} (record_id, event_index, id, action, user_id, at, received_at)
     values ('${record.id}', 99, gen_random_uuid(), '${action}', '${user.id}', now(), now())`,
  );
}

test("the database accepts a supervisor's verification of the hazard", async () => {
  await insertEvent(plant.admin, 'hazard_events', hazard, 'verified');

  expect((await plant.admin.get(`/hazards/${hazard.id}`)).history.at(-1).action).toBe('verified');
});

test("the database refuses a hazard verification by the assignee of the hazard's order", async () => {
  await expect(insertEvent(plant.worker, 'hazard_events', hazard, 'verified')).rejects.toThrow('work_order_roles');
});

test('the database refuses a repaired event for a hazard without a verified order', async () => {
  await expect(insertEvent(plant.admin, 'hazard_events', hazard, 'repaired')).rejects.toThrow('work_order_roles');
});

test.each(['verified', 'assigned', 'taken', 'cancelled'])(
  'the database refuses the event %s from a worker who is requester and assignee',
  async (action) => {
    await expect(insertEvent(plant.worker, 'work_order_events', workOrder, action)).rejects.toThrow('actor_and_action');
  },
);

test('the database refuses an entry from a user who has never been the assignee', async () => {
  const statement = `
    insert into work_order_entries (work_order_id, entry_index, id, user_id, labour_hours, at, received_at)
    values ('${workOrder.id}', 0, gen_random_uuid(), '${plant.admin.id}', 1, now(), now())`;

  await expect(runStatementAs(plant.admin, statement)).rejects.toThrow('row-level security');
});
