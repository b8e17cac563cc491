import { PASSING_GAS_TEST } from '@plant-safety/domain/test/permits/permit-factory';
import { getFailure, listNotificationTitles, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { buildPermitInput, CONTRACTOR, createDraftPermit, createPendingPermit, WINDOW_MS } from './permit-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

describe('creation', () => {
  test('a draft has its number, grade and unchecked measures', async () => {
    const permit = await createDraftPermit(plant, { additionalMeasures: ['Fire watch stays 1 h'] });

    expect(permit).toMatchObject({ number: 'PTW-0001', state: 'draft', grade: '2' });
    expect(permit.measures).toHaveLength(11);
    expect(permit.measures.at(-1)).toMatchObject({ text: 'Fire watch stays 1 h', checked: false });
  });

  test.each([
    ['400 window_too_long', { endAt: '2027-01-12T10:00:01Z' }],
    ['400 invalid_input', { endAt: 'tomorrow' }],
    ['400 grade_input_required', { hotWorkZone: undefined }],
    ['400 grade_input_required', { type: 'lifting' }],
    ['400 invalid_input', { type: 'work_at_height', heightMeters: -1 }],
    ['400 duplicate_worker', { workers: [CONTRACTOR, CONTRACTOR] }],
    ['400 inactive_user', { attendantId: '00000000-0000-4000-8000-000000000009' }],
    ['404 unknown_reference', { workOrderId: '00000000-0000-4000-8000-000000000009' }],
  ])('the response is %s for %j', async (expectedFailure, overrides) => {
    expect(await getFailure(plant.worker, '/permits', await buildPermitInput(plant, overrides))).toBe(expectedFailure);
  });

  test('the requester cannot be an approver', async () => {
    expect(await getFailure(plant.admin, '/permits', await buildPermitInput(plant))).toBe('400 ineligible_approver');
  });

  test('one request checks measures, records a gas test and submits', async () => {
    const permit = await createDraftPermit(plant, {
      checkedMeasures: [{ name: 'equipment_purged' }],
      gasTest: PASSING_GAS_TEST,
      submit: true,
    });

    expect(permit).toMatchObject({ state: 'pending', gasTestPct: 0.1 });
    expect(permit.measures.filter(({ checked }) => checked)).toMatchObject([{ key: 'equipment_purged' }]);
  });

  test('a refused submission in the create request stores nothing', async () => {
    await getFailure(plant.worker, '/permits', await buildPermitInput(plant, { attendantId: null, submit: true }));

    expect((await plant.worker.get('/permits')).items).toEqual([]);
  });

  test("another plant's member cannot read the permit", async () => {
    const permit = await createDraftPermit(plant);
    const otherPlant = await server.createPlant();

    expect(await getFailure(otherPlant.admin, `/permits/${permit.id}`, {}, 'GET')).toBe('404 not_found');
  });

  test('the list filters by state and type', async () => {
    await createDraftPermit(plant, { type: 'blinding' });
    await createPendingPermit(plant);
    const permit = await createPendingPermit(plant, { type: 'blinding' });

    expect((await plant.admin.get('/permits?state=pending,active&type=blinding')).items).toEqual([permit]);
  });
});

describe('editing', () => {
  test('an edit derives the grade again', async () => {
    const { id } = await createDraftPermit(plant);

    expect((await plant.worker.patch(`/permits/${id}`, { hotWorkZone: 'live_equipment' })).grade).toBe('special');
  });

  test('an edit keeps the measures and their checks', async () => {
    const { id, measures } = await createDraftPermit(plant, {
      additionalMeasures: ['Fire watch'],
      checkedMeasures: [{ name: 'Fire watch' }],
    });

    expect((await plant.worker.patch(`/permits/${id}`, { location: 'Level 2' })).measures).toEqual(measures);
  });

  test('an edit cannot extend the window beyond 8 h', async () => {
    const { id } = await createDraftPermit(plant);

    expect(await getFailure(plant.worker, `/permits/${id}`, { endAt: '2027-01-12T10:00:01Z' }, 'PATCH')).toBe(
      '400 window_too_long',
    );
  });

  test('a gas test cannot move to other equipment', async () => {
    const { id } = await createDraftPermit(plant, { gasTest: PASSING_GAS_TEST });
    const update = { equipmentId: (await plant.addEquipment()).id };

    expect(await getFailure(plant.worker, `/permits/${id}`, update, 'PATCH')).toBe('409 tested_location_fixed');
  });

  test('a move to other equipment clears the checks', async () => {
    const { id, measures } = await createDraftPermit(plant);
    await plant.worker.put(`/permits/${id}/measures/${measures[0].id}`, { checked: true });

    const permit = await plant.worker.patch(`/permits/${id}`, { equipmentId: (await plant.addEquipment()).id });

    expect(permit.measures.filter((measure) => measure.checked)).toEqual([]);
  });

  test('a permit cannot link to one in another area', async () => {
    const { id: linkedPermitId } = await createDraftPermit(plant, { type: 'confined_space' });
    const { id: areaId } = await plant.admin.post('/areas', { name: 'Tank farm' });

    await expect(createDraftPermit(plant, { linkedPermitId, areaId })).rejects.toThrow('requires areaId');
  });

  test('only the requester edits', async () => {
    const { id } = await createDraftPermit(plant);

    expect(await getFailure(plant.admin, `/permits/${id}`, { location: 'Level 2' }, 'PATCH')).toBe('403 forbidden');
  });

  test('submission freezes the permit', async () => {
    const { id } = await createPendingPermit(plant);

    expect(await getFailure(plant.worker, `/permits/${id}`, { location: 'Level 2' }, 'PATCH')).toBe(
      '409 invalid_state',
    );
  });
});

describe('submission', () => {
  test('the approver is notified', async () => {
    const permit = await createPendingPermit(plant);

    expect(await listNotificationTitles(plant.admin, permit.id)).toEqual(['Permit to approve']);
  });

  test('it needs an attendant', async () => {
    const { id } = await createDraftPermit(plant, { attendantId: null });

    expect(await getFailure(plant.worker, `/permits/${id}/submit`)).toBe('409 attendant_required');
  });

  test('it is refused after endAt', async () => {
    const { id } = await createDraftPermit(plant);
    server.clock.advanceTime(WINDOW_MS);

    expect(await getFailure(plant.worker, `/permits/${id}/submit`)).toBe('409 window_ended');
  });

  test('a holiday that was added after the draft raises the grade', async () => {
    const { id } = await createDraftPermit(plant);
    await plant.admin.patch(`/plants/${plant.id}`, { holidayDates: ['2027-01-12'] });

    expect(await plant.worker.post(`/permits/${id}/submit`)).toMatchObject({ grade: '1', gradeUpgrade: 'holiday' });
  });

  test('roles that only the requester holds are unfilled and do not block it', async () => {
    const officer = await plant.addMember({ roles: ['ehs'] });
    const permit = await createPendingPermit(plant, {
      requester: plant.admin,
      approverIds: [officer.id],
      hotWorkZone: 'live_equipment',
    });

    expect(permit.unfilledRoles).toEqual(['supervisor', 'plant_manager']);
  });
});

describe('linking', () => {
  async function buildLinkedInput(overrides = {}) {
    const { id } = await createDraftPermit(plant);
    return buildPermitInput(plant, { type: 'confined_space', linkedPermitId: id, ...overrides });
  }

  test('linkedPermitId links both ways', async () => {
    const permit = await plant.worker.post('/permits', await buildLinkedInput());

    expect((await plant.worker.get(`/permits/${permit.linkedPermitId}`)).linkedPermitId).toBe(permit.id);
  });

  test.each([
    ['400 invalid_permit_link', { type: 'hot_work' }],
    ['400 invalid_permit_link', { type: 'blinding' }],
    ['409 linked_window_differs', { endAt: '2027-01-12T03:00:00Z' }],
  ])('the response is %s for %j', async (expectedFailure, overrides) => {
    expect(await getFailure(plant.worker, '/permits', await buildLinkedInput(overrides))).toBe(expectedFailure);
  });

  test('one of two concurrent links succeeds', async () => {
    const input = await buildLinkedInput();
    const sendLink = () => plant.worker.sendRequest('POST', '/permits', input);

    expect(await listStatuses([sendLink(), sendLink()])).toEqual([200, 409]);
  });

  test('an edit moves the window of both drafts', async () => {
    const { id, linkedPermitId } = await createDraftPermit(plant, { insideVessel: true });
    const { endAt } = await plant.worker.patch(`/permits/${id}`, { endAt: '2027-01-12T03:00:00Z' });

    expect(await plant.worker.get(`/permits/${linkedPermitId}`)).toMatchObject({ type: 'confined_space', endAt });
  });
});
