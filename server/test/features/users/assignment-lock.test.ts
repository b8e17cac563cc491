import { setUpServer } from '../../support/server-setup';
import { DUE_AT, reportHazard } from '../hazards/hazard-fixtures';
import { buildPermitInput } from '../permits/permit-fixtures';
import { createWorkOrder } from '../work-orders/work-order-fixtures';
import { waitUntil } from '../../support/api-queries';

const server = setUpServer();
let plant;
let member;

// Delays the commit of a deactivation, which has by then searched for the user's work.
beforeAll(() =>
  server.queryDatabase(`
    create function delay_commit() returns trigger language plpgsql as $$ begin perform pg_sleep(0.5); return null; end $$;
    create constraint trigger delay_commit after update of active on users
      deferrable initially deferred for each row execute function delay_commit()`),
);
beforeEach(async () => {
  plant = await server.createPlant();
  member = await plant.addMember();
});

async function isCommitDelayed() {
  const rows = await server.queryDatabase(
    "select from pg_stat_activity where datname = current_database() and wait_event = 'PgSleep'",
  );
  return rows.length > 0;
}

/** Returns the error code of the response. */
async function postDuringDeactivation(user, path, body) {
  let isDeactivated = false;
  const deactivation = plant.admin.post(`/users/${member.id}/deactivate`).then(() => (isDeactivated = true));
  await waitUntil(() => isDeactivated || isCommitDelayed());
  const [response] = await Promise.all([user.sendRequest('POST', path, body), deactivation]);
  return response.body.code;
}

test('a hazard cannot be assigned to a user who is being deactivated', async () => {
  const path = `/hazards/${(await reportHazard(plant)).id}/assign`;

  expect(await postDuringDeactivation(plant.admin, path, { assigneeId: member.id, dueAt: DUE_AT })).toBe(
    'inactive_user',
  );
});

test('a work order cannot be assigned to a user who is being deactivated', async () => {
  const path = `/work-orders/${(await createWorkOrder(plant)).id}/assign`;

  expect(await postDuringDeactivation(plant.admin, path, { assigneeId: member.id })).toBe('inactive_user');
});

test('a permit cannot name an attendant who is being deactivated', async () => {
  const input = await buildPermitInput(plant, { attendantId: member.id, submit: true });

  expect(await postDuringDeactivation(plant.worker, '/permits', input)).toBe('inactive_user');
});
