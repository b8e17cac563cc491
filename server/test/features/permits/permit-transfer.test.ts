import { getFailure, listNotificationTitles } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createActivePermit, createDraftPermit, createPendingPermit } from './permit-fixtures';

const HANDOVER_TITLE = 'Permit handed over to you';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

/** Returns `permit` after the deactivation. */
async function deactivateUser(user, successor, permit) {
  await plant.admin.post(`/users/${user.id}/deactivate`, { successorId: successor?.id });
  return plant.admin.get(`/permits/${permit.id}`);
}

describe('the last undecided approver', () => {
  let officer;
  let permit;
  beforeEach(async () => {
    officer = await plant.addMember({ roles: ['ehs'] });
    permit = await createPendingPermit(plant, { approverIds: [plant.admin.id, officer.id] });
    await plant.admin.post(`/permits/${permit.id}/approve`);
  });

  test('is replaced by an eligible successor, whose decision the permit awaits', async () => {
    const successor = await plant.addMember({ roles: ['ehs'] });

    expect(await deactivateUser(officer, successor, permit)).toMatchObject({
      state: 'pending',
      approverIds: [plant.admin.id, successor.id],
    });
    expect(await listNotificationTitles(successor, permit.id)).toEqual([HANDOVER_TITLE]);
  });

  test.each(['admin', 'worker', undefined])(
    'with the successor %s, the permit is cancelled and not approved',
    async (successorName) => {
      expect((await deactivateUser(officer, plant[successorName], permit)).state).toBe('cancelled');
    },
  );
});

describe('the requester', () => {
  test('hands an active pair to the successor, suspended until a release', async () => {
    const successor = await plant.addMember();
    const { linkedPermitId } = await createActivePermit(plant, { insideVessel: true });

    expect(await deactivateUser(plant.worker, successor, { id: linkedPermitId })).toMatchObject({
      state: 'suspended',
      needsRelease: true,
      requesterId: successor.id,
    });
  });

  test('is not succeeded by an approver of the permit', async () => {
    const permit = await createPendingPermit(plant);

    expect((await deactivateUser(plant.worker, plant.admin, permit)).state).toBe('cancelled');
  });

  test('without a successor leaves started work to the supervisors', async () => {
    const supervisor = await plant.addMember({ roles: ['supervisor'] });
    const permit = await deactivateUser(plant.worker, null, await createActivePermit(plant));

    expect(await listNotificationTitles(supervisor, permit.id)).toEqual([HANDOVER_TITLE]);
  });
});

describe('the attendant without a successor', () => {
  test('is removed from a draft', async () => {
    const attendant = await plant.addMember();
    const permit = await createDraftPermit(plant, { attendantId: attendant.id });

    expect(await deactivateUser(attendant, null, permit)).toMatchObject({ state: 'draft', attendantId: null });
  });

  test('leaves started work that cannot resume', async () => {
    const attendant = await plant.addMember();
    const { id } = await deactivateUser(
      attendant,
      null,
      await createActivePermit(plant, { attendantId: attendant.id }),
    );
    await plant.admin.post(`/permits/${id}/release`);

    expect(await getFailure(plant.worker, `/permits/${id}/resume`)).toBe('409 attendant_required');
  });
});
