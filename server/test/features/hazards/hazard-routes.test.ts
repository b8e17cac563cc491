import { getFailure, listNotificationTitles, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { buildHazardInput, createAssignedHazard, createFixedHazard, DUE_AT, reportHazard } from './hazard-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

describe('reporting', () => {
  test('the stored hazard equals the response', async () => {
    const hazard = await reportHazard(plant, { description: "Robert'); drop table hazards; --" });

    expect(await plant.admin.get(`/hazards/${hazard.id}`)).toEqual(hazard);
  });

  test('concurrent reports get consecutive numbers', async () => {
    const hazards = await Promise.all([reportHazard(plant), reportHazard(plant), reportHazard(plant)]);

    expect(hazards.map((hazard) => hazard.number).sort()).toEqual(['HZ-0001', 'HZ-0002', 'HZ-0003']);
  });

  test('a blank title is a validation error at that field', async () => {
    const response = await plant.worker.sendRequest('POST', '/hazards', buildHazardInput(plant, { title: '  ' }));

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_input', details: [{ path: 'title' }] } });
  });

  test("another plant's area is unknown", async () => {
    const otherPlant = await server.createPlant();

    expect(await getFailure(plant.worker, '/hazards', buildHazardInput(otherPlant))).toBe('404 unknown_reference');
  });

  test("the area's supervisor is notified in their language", async () => {
    const supervisor = await plant.addMember({ roles: ['supervisor'], areaIds: [plant.area.id], language: 'zh-CN' });
    const hazard = await reportHazard(plant);

    expect(await listNotificationTitles(supervisor, hazard.id)).toEqual(['新隐患待指派']);
  });

  test('the actor is not notified', async () => {
    const hazard = await reportHazard(plant, { reporter: plant.admin });

    expect(await listNotificationTitles(plant.admin, hazard.id)).toEqual([]);
  });

  test.each([
    ['general', []],
    ['major', ['Major hazard: assign within 24 h']],
  ])('a %s hazard gives the safety officer the notifications %j', async (grade, expectedTitles) => {
    const officer = await plant.addMember({ roles: ['ehs'] });
    const hazard = await reportHazard(plant, { grade });

    expect(await listNotificationTitles(officer, hazard.id)).toEqual(expectedTitles);
  });
});

describe('assignment', () => {
  test('the assignee is notified', async () => {
    const hazard = await createAssignedHazard(plant);

    expect(await listNotificationTitles(plant.worker, hazard.id)).toEqual(['Hazard assigned to you']);
  });

  test('a worker cannot assign', async () => {
    const hazard = await reportHazard(plant);

    expect(
      await getFailure(plant.worker, `/hazards/${hazard.id}/assign`, { assigneeId: plant.worker.id, dueAt: DUE_AT }),
    ).toBe('403 forbidden');
  });

  test('an assignment without a possible verifier is refused', async () => {
    const hazard = await reportHazard(plant, { reporter: plant.admin });

    expect(
      await getFailure(plant.admin, `/hazards/${hazard.id}/assign`, { assigneeId: plant.admin.id, dueAt: DUE_AT }),
    ).toBe('409 no_verifier');
  });

  test('a rejection notifies the reporter', async () => {
    const hazard = await reportHazard(plant);
    await plant.admin.post(`/hazards/${hazard.id}/reject`, { note: 'Duplicate' });

    expect(await listNotificationTitles(plant.worker, hazard.id)).toEqual(['Hazard report rejected']);
  });
});

describe('verification', () => {
  test('the history of a closed hazard has every step in order', async () => {
    const hazard = await createFixedHazard(plant);
    await plant.admin.post(`/hazards/${hazard.id}/verify`, { accepted: true });

    const { history } = await plant.admin.get(`/hazards/${hazard.id}`);
    expect(history.map((event) => event.action)).toEqual(['reported', 'assigned', 'started', 'completed', 'verified']);
  });

  test('a finished fix notifies its verifiers', async () => {
    const hazard = await createFixedHazard(plant, { assignee: await plant.addMember() });

    expect(await listNotificationTitles(plant.worker, hazard.id)).toContain('Fix ready to verify');
    expect(await listNotificationTitles(plant.admin, hazard.id)).toContain('Fix ready to verify');
  });

  test('an assignee who is the reporter cannot verify', async () => {
    const hazard = await createFixedHazard(plant);

    expect(await getFailure(plant.worker, `/hazards/${hazard.id}/verify`, { accepted: true })).toBe('403 forbidden');
  });

  test('one of two concurrent verifications succeeds', async () => {
    const path = `/hazards/${(await createFixedHazard(plant)).id}/verify`;

    const statuses = await listStatuses([
      plant.admin.sendRequest('POST', path, { accepted: true }),
      plant.admin.sendRequest('POST', path, { accepted: false, note: 'Still leaking' }),
    ]);

    expect(statuses).toEqual([200, 409]);
  });
});
