import { randomUUID } from 'node:crypto';
import { getFailure, listNotificationTitles, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import {
  BRIEFING,
  CONTRACTOR,
  createActivePermit,
  createDraftPermit,
  createOccupiedPermit,
  createPendingPermit,
  createReadyPermit,
  FAILING_GAS_TEST,
  getPermitState,
  REASON,
  recordGasTest,
} from './permit-fixtures';

const GAS_FAILURE_TITLE = 'Stop work: gas test failed';
const OCCUPIED_TITLE = 'Get everyone out: someone is still inside';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

describe('suspension', () => {
  test('a failed test suspends the permit and alerts requester, attendant and approver', async () => {
    const attendant = await plant.addMember();
    const permit = await createActivePermit(plant, { attendantId: attendant.id });
    await recordGasTest(await plant.addMember(), permit, FAILING_GAS_TEST);

    expect(await getPermitState(plant, permit.id)).toBe('suspended');
    for (const recipient of [plant.worker, attendant, plant.admin]) {
      expect(await listNotificationTitles(recipient, permit.id)).toContain(GAS_FAILURE_TITLE);
    }
  });

  test('a repeated Idempotency-Key stores one gas test', async () => {
    const { id } = await createDraftPermit(plant);
    const headers = { 'idempotency-key': randomUUID() };
    const sendTest = () => plant.worker.sendRequest('POST', `/permits/${id}/gas-tests`, FAILING_GAS_TEST, headers);
    await sendTest();

    expect((await sendTest()).body.gasTests).toHaveLength(1);
  });

  test('a passing retest allows the resumption without a release', async () => {
    const permit = await recordGasTest(plant.admin, await createActivePermit(plant), FAILING_GAS_TEST);
    await recordGasTest(plant.worker, permit);

    expect((await plant.worker.post(`/permits/${permit.id}/resume`)).state).toBe('active');
  });

  test('a suspension needs a reason', async () => {
    const { id } = await createActivePermit(plant);

    expect(await getFailure(plant.worker, `/permits/${id}/suspend`)).toBe('400 invalid_input');
  });

  test("the requester's own suspension needs no release", async () => {
    const { id } = await createActivePermit(plant);
    await plant.worker.post(`/permits/${id}/suspend`, REASON);

    expect((await plant.worker.post(`/permits/${id}/resume`)).state).toBe('active');
  });

  test("another member's suspension needs a release, also when it arrives second", async () => {
    const { id } = await createActivePermit(plant);
    await plant.worker.post(`/permits/${id}/suspend`, REASON);
    await (await plant.addMember()).post(`/permits/${id}/suspend`, REASON);

    expect(await getFailure(plant.worker, `/permits/${id}/resume`)).toBe('409 release_required');
  });

  test('the requester cannot release', async () => {
    const { id } = await createActivePermit(plant);
    await plant.admin.post(`/permits/${id}/suspend`, REASON);

    expect(await getFailure(plant.worker, `/permits/${id}/release`)).toBe('403 forbidden');
  });

  test("an approver's release allows the resumption", async () => {
    const { id } = await createActivePermit(plant);
    await plant.admin.post(`/permits/${id}/suspend`, REASON);
    await plant.admin.post(`/permits/${id}/release`);

    expect((await plant.worker.post(`/permits/${id}/resume`)).state).toBe('active');
  });
});

describe('entry log', () => {
  test('an occupied space cannot be closed', async () => {
    const { id } = await createOccupiedPermit(plant);

    expect(await getFailure(plant.worker, `/permits/${id}/close`)).toBe('409 space_occupied');
  });

  test('it can be closed after the last exit', async () => {
    const { id } = await createOccupiedPermit(plant);
    await plant.worker.post(`/permits/${id}/entries`, { ...CONTRACTOR, direction: 'out' });

    expect((await plant.worker.post(`/permits/${id}/close`)).state).toBe('closed');
  });

  test('suspending an occupied space alerts the supervisors', async () => {
    const { id } = await createOccupiedPermit(plant);
    await plant.worker.post(`/permits/${id}/suspend`, REASON);

    expect(await listNotificationTitles(plant.admin, id)).toContain(OCCUPIED_TITLE);
  });

  test('an entry that arrives after the close alerts the supervisors', async () => {
    const { id } = await createActivePermit(plant, { type: 'confined_space' });
    await plant.worker.post(`/permits/${id}/close`);
    await plant.worker.post(`/permits/${id}/entries`, { ...CONTRACTOR, direction: 'in' });

    expect(await listNotificationTitles(plant.admin, id)).toContain(OCCUPIED_TITLE);
  });
});

describe('linked pair', () => {
  test('one of two concurrent starts succeeds and starts both', async () => {
    const { id, linkedPermitId } = await createReadyPermit(plant, { insideVessel: true });
    const permitIds = [id, linkedPermitId];

    const statuses = await listStatuses(
      permitIds.map((permitId) => plant.worker.sendRequest('POST', `/permits/${permitId}/start`, BRIEFING)),
    );

    expect(statuses).toEqual([200, 409]);
    expect(await Promise.all(permitIds.map((permitId) => getPermitState(plant, permitId)))).toEqual([
      'active',
      'active',
    ]);
  });

  test("the confined space's blocker prevents the start of the hot work", async () => {
    const { id, linkedPermitId } = await createReadyPermit(plant, { insideVessel: true });
    await recordGasTest(plant.worker, { id: linkedPermitId }, { oxygenPct: 17 });

    expect(await getFailure(plant.worker, `/permits/${id}/start`, BRIEFING)).toBe('409 gas_test_failed');
  });

  test('a failed test of one suspends the other', async () => {
    const permit = await createActivePermit(plant, { insideVessel: true });
    await recordGasTest(plant.worker, permit, FAILING_GAS_TEST);

    expect(await getPermitState(plant, permit.linkedPermitId)).toBe('suspended');
  });

  test('a rejection cancels the other', async () => {
    const { id, linkedPermitId } = await createPendingPermit(plant, { insideVessel: true });
    await plant.admin.post(`/permits/${id}/reject`, REASON);

    expect(await getPermitState(plant, linkedPermitId)).toBe('cancelled');
  });

  test('the confined space cannot close before the hot work', async () => {
    const { linkedPermitId } = await createActivePermit(plant, { insideVessel: true });

    expect(await getFailure(plant.worker, `/permits/${linkedPermitId}/close`)).toBe('409 hot_work_unclosed');
  });

  test('after the hot work is closed, the confined space resumes alone', async () => {
    const { id, linkedPermitId } = await createActivePermit(plant, { insideVessel: true });
    await plant.worker.post(`/permits/${id}/suspend`, REASON);
    await plant.worker.post(`/permits/${id}/close`);
    await plant.worker.post(`/permits/${linkedPermitId}/resume`);

    expect(await Promise.all([id, linkedPermitId].map((permitId) => getPermitState(plant, permitId)))).toEqual([
      'closed',
      'active',
    ]);
  });

  test('closing the hot work does not clear its failed test for the confined space', async () => {
    const permit = await createActivePermit(plant, { insideVessel: true });
    await recordGasTest(plant.admin, permit, FAILING_GAS_TEST);
    await plant.worker.post(`/permits/${permit.id}/close`);

    expect(await getFailure(plant.worker, `/permits/${permit.linkedPermitId}/resume`)).toBe('409 gas_test_failed');
  });

  test("a test that fails only the confined space's lower limit alerts the requester", async () => {
    const permit = await createActivePermit(plant, { insideVessel: true });
    await recordGasTest(plant.admin, { id: permit.linkedPermitId }, { lelClass: 'below_4' });
    await plant.worker.post(`/permits/${permit.id}/close`);
    await recordGasTest(plant.admin, permit, { flammablePct: 0.3 });

    expect(await listNotificationTitles(plant.worker, permit.id)).toContain(GAS_FAILURE_TITLE);
  });

  test('a failed test that reaches the closed hot work blocks the confined space', async () => {
    const permit = await createActivePermit(plant, { insideVessel: true });
    await plant.worker.post(`/permits/${permit.id}/close`);
    await recordGasTest(plant.admin, permit, FAILING_GAS_TEST);

    expect(await getFailure(plant.worker, `/permits/${permit.linkedPermitId}/resume`)).toBe('409 gas_test_failed');
  });
});
