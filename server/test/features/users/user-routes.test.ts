import { getFailure, listNotificationTitles } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createAssignedHazard } from '../hazards/hazard-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

function sendDemotion(actor, user) {
  return actor.sendRequest('PATCH', `/users/${user.id}`, { roles: ['worker'] });
}

function sendDeactivation(actor, user, successor = undefined) {
  return actor.sendRequest('POST', `/users/${user.id}/deactivate`, { successorId: successor?.id });
}

describe('roles and areas', () => {
  test('a change applies to an existing session', async () => {
    const changes = { roles: ['technician'], areaIds: [plant.area.id] };
    await plant.admin.patch(`/users/${plant.worker.id}`, changes);

    expect(await plant.worker.get('/me')).toMatchObject(changes);
  });

  test('a worker cannot change them', async () => {
    expect(await getFailure(plant.worker, `/users/${plant.worker.id}`, { roles: ['admin'] }, 'PATCH')).toBe(
      '403 forbidden',
    );
  });

  test("another plant's area is unknown", async () => {
    const { area } = await server.createPlant();

    expect(await getFailure(plant.admin, `/users/${plant.worker.id}`, { areaIds: [area.id] }, 'PATCH')).toBe(
      '404 unknown_reference',
    );
  });
});

describe.each([
  ['demotion', sendDemotion],
  ['deactivation', sendDeactivation],
])('%s of an admin', (_name, sendRemoval) => {
  test('is refused for the last one', async () => {
    expect((await sendRemoval(plant.admin, plant.admin)).body.code).toBe('last_admin');
  });

  test('leaves one of two admins who remove each other concurrently', async () => {
    const secondAdmin = await plant.addMember({ roles: ['admin'] });
    await Promise.all([sendRemoval(plant.admin, secondAdmin), sendRemoval(secondAdmin, plant.admin)]);

    const { items } = await plant.worker.get('/users');
    expect(items.filter(({ active, roles }) => active && roles.includes('admin'))).toHaveLength(1);
  });

  test("is not found for another plant's admin", async () => {
    const otherPlant = await server.createPlant();

    expect((await sendRemoval(otherPlant.admin, plant.admin)).status).toBe(404);
  });
});

describe('deactivation', () => {
  test("ends the user's sessions", async () => {
    await sendDeactivation(plant.admin, plant.worker);

    expect(await getFailure(plant.worker, '/me', undefined, 'GET')).toBe('401 no_session');
  });

  test('prevents sign-in', async () => {
    await sendDeactivation(plant.admin, plant.worker);

    await expect(server.logInUser(plant.worker)).rejects.toThrow('account_deactivated');
  });

  test('replaces the invite code', async () => {
    await sendDeactivation(plant.admin, plant.worker);

    expect((await plant.admin.get(`/plants/${plant.id}`)).inviteCode).not.toBe(plant.inviteCode);
  });

  test("keeps the user's name", async () => {
    await sendDeactivation(plant.admin, plant.worker);

    expect(await plant.admin.get(`/users/${plant.worker.id}`)).toMatchObject({ name: 'Li Wei', active: false });
  });

  test('transfers every open hazard to the successor', async () => {
    await Promise.all([createAssignedHazard(plant), createAssignedHazard(plant)]);
    const successor = await plant.addMember();
    await sendDeactivation(plant.admin, plant.worker, successor);

    expect((await plant.admin.get(`/hazards?assigneeId=${successor.id}`)).items).toHaveLength(2);
  });

  test('notifies the successor', async () => {
    const hazard = await createAssignedHazard(plant);
    const successor = await plant.addMember();
    await sendDeactivation(plant.admin, plant.worker, successor);

    expect(await listNotificationTitles(successor, hazard.id)).toEqual(['Hazard assigned to you']);
  });

  test('unassigns open hazards without a successor', async () => {
    const hazard = await createAssignedHazard(plant);
    await sendDeactivation(plant.admin, plant.worker);

    expect(await plant.admin.get(`/hazards/${hazard.id}`)).toMatchObject({ state: 'reported', assigneeId: null });
  });

  test('refuses the user as their own successor', async () => {
    expect((await sendDeactivation(plant.admin, plant.worker, plant.worker)).body.code).toBe('inactive_user');
  });

  test('of the plant manager makes another admin the manager', async () => {
    const secondAdmin = await plant.addMember({ roles: ['admin'] });
    await sendDeactivation(secondAdmin, plant.admin);

    expect((await secondAdmin.get(`/plants/${plant.id}`)).plantManagerId).toBe(secondAdmin.id);
  });
});
