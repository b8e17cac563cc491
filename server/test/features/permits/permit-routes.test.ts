import { randomUUID } from 'node:crypto';
import { PASSING_GAS_TEST } from '@plant-safety/domain/test/permits/permit-factory';
import { getFailure, listNotificationTitles, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createCertificate, EXPIRED_ON } from '../certificates/certificate-fixtures';
import { createWorkOrder } from '../work-orders/work-order-fixtures';
import {
  CONTRACTOR,
  createActivePermit,
  createDraftPermit,
  createOccupiedPermit,
  createPendingPermit,
  createReadyPermit,
  recordGasTest,
  WINDOW_MS,
} from './permit-fixtures';

const BRIEFING = { briefingConfirmed: true };
const REASON = { note: 'Smell of solvent' };
const FAILING_GAS_TEST = { ...PASSING_GAS_TEST, flammablePct: 1.2 };
const OCCUPIED_TITLE = 'Get everyone out: someone is still inside';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function getState(permitId) {
  return (await plant.admin.get(`/permits/${permitId}`)).state;
}

describe('approval', () => {
  async function createPermitWithTwoApprovers() {
    const officer = await plant.addMember({ roles: ['ehs'] });
    const { id } = await createPendingPermit(plant, { approverIds: [plant.admin.id, officer.id] });
    return { id, officer };
  }

  test('one of two approvals leaves the permit pending', async () => {
    const { id } = await createPermitWithTwoApprovers();

    expect((await plant.admin.post(`/permits/${id}/approve`)).state).toBe('pending');
  });

  test('two concurrent approvals approve it and notify the requester once', async () => {
    const { id, officer } = await createPermitWithTwoApprovers();
    await Promise.all([plant.admin, officer].map((approver) => approver.post(`/permits/${id}/approve`)));

    expect(await getState(id)).toBe('approved');
    expect(await listNotificationTitles(plant.worker, id)).toEqual(['Permit approved']);
  });

  test('an approver decides once', async () => {
    const { id } = await createPermitWithTwoApprovers();
    await plant.admin.post(`/permits/${id}/approve`);

    expect(await getFailure(plant.admin, `/permits/${id}/approve`)).toBe('409 already_decided');
  });

  test('any rejection ends it', async () => {
    const { id, officer } = await createPermitWithTwoApprovers();
    await plant.admin.post(`/permits/${id}/approve`);

    expect((await officer.post(`/permits/${id}/reject`, REASON)).state).toBe('rejected');
  });

  test('an approver who lost the role cannot approve', async () => {
    const { id, officer } = await createPermitWithTwoApprovers();
    await plant.admin.patch(`/users/${officer.id}`, { roles: ['worker'] });

    expect(await getFailure(officer, `/permits/${id}/approve`)).toBe('403 forbidden');
  });

  test('a supervisor who is not named cannot approve', async () => {
    const { id } = await createPendingPermit(plant);

    expect(await getFailure(await plant.addMember({ roles: ['supervisor'] }), `/permits/${id}/approve`)).toBe(
      '403 forbidden',
    );
  });

  test('it is refused at endAt, before the expiry job runs', async () => {
    const { id } = await createPendingPermit(plant);
    server.clock.advanceTime(WINDOW_MS);

    expect(await getFailure(plant.admin, `/permits/${id}/approve`)).toBe('409 invalid_state');
  });
});

describe('measures', () => {
  test('a measure that is not applicable records its reason, author and time', async () => {
    const { id, measures } = await createPendingPermit(plant);
    await plant.worker.put(`/permits/${id}/measures/${measures[0].id}`, {
      checked: false,
      notApplicableReason: 'New pipe',
    });

    expect((await plant.admin.get(`/permits/${id}`)).measures[0]).toMatchObject({
      notApplicableReason: 'New pipe',
      checkedById: plant.worker.id,
      checkedAt: server.clock.getTime(),
    });
  });

  test.each([
    ['403 forbidden', 'admin', createPendingPermit],
    ['409 invalid_state', 'worker', createActivePermit],
  ])('the response is %s for the %s after %p', async (expectedFailure, actor, createPermit) => {
    const { id, measures } = await createPermit(plant);

    expect(await getFailure(plant[actor], `/permits/${id}/measures/${measures[0].id}`, { checked: false }, 'PUT')).toBe(
      expectedFailure,
    );
  });
});

describe('start', () => {
  test('the stored permit equals the response', async () => {
    const permit = await createOccupiedPermit(plant);

    expect(await plant.admin.get(`/permits/${permit.id}`)).toEqual(permit);
  });

  test('a 409 lists every blocker, gas first', async () => {
    const { id } = await createDraftPermit(plant, { gasTest: FAILING_GAS_TEST });
    const { status, body } = await plant.worker.sendRequest('POST', `/permits/${id}/start`, {});

    expect([status, body.code]).toEqual([409, 'gas_test_failed']);
    expect(body.details.map(({ code }) => code)).toEqual([
      'gas_test_failed',
      'measures_unchecked',
      'not_approved',
      'briefing_unconfirmed',
    ]);
  });

  test('only the requester starts', async () => {
    const { id } = await createReadyPermit(plant);

    expect(await getFailure(plant.admin, `/permits/${id}/start`, BRIEFING)).toBe('403 forbidden');
  });

  test("a member's certificate is judged at the start, not at the request", async () => {
    const { id } = await createReadyPermit(plant, {
      attendantId: plant.admin.id,
      workers: [{ name: 'Li Wei', userId: plant.worker.id }],
    });
    await createCertificate(plant, { expiresOn: EXPIRED_ON });

    expect(await getFailure(plant.worker, `/permits/${id}/start`, BRIEFING)).toBe('409 certificate_expired');
  });

  test('a permit of a cancelled work order cannot start', async () => {
    const workOrder = await createWorkOrder(plant);
    const { id } = await createReadyPermit(plant, { workOrderId: workOrder.id });
    await plant.admin.post(`/work-orders/${workOrder.id}/cancel`, REASON);

    expect(await getFailure(plant.worker, `/permits/${id}/start`, BRIEFING)).toBe('409 work_order_closed');
  });

  test('a start and a concurrent failed test never leave the permit active', async () => {
    const permit = await createReadyPermit(plant);
    await Promise.all([
      plant.worker.sendRequest('POST', `/permits/${permit.id}/start`, BRIEFING),
      recordGasTest(plant.admin, permit, FAILING_GAS_TEST),
    ]);

    expect(['approved', 'suspended']).toContain(await getState(permit.id));
  });

  test('one of a concurrent start and cancellation succeeds', async () => {
    const path = `/permits/${(await createReadyPermit(plant)).id}`;

    const statuses = await listStatuses([
      plant.worker.sendRequest('POST', `${path}/start`, BRIEFING),
      plant.admin.sendRequest('POST', `${path}/cancel`, {}),
    ]);

    expect(statuses).toEqual([200, 409]);
  });
});

describe('suspension', () => {
  test('a failed test suspends the permit and alerts requester, attendant and approver', async () => {
    const attendant = await plant.addMember();
    const permit = await createActivePermit(plant, { attendantId: attendant.id });
    await recordGasTest(await plant.addMember(), permit, FAILING_GAS_TEST);

    expect(await getState(permit.id)).toBe('suspended');
    for (const recipient of [plant.worker, attendant, plant.admin]) {
      expect(await listNotificationTitles(recipient, permit.id)).toContain('Stop work: gas test failed');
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
    expect(await Promise.all(permitIds.map(getState))).toEqual(['active', 'active']);
  });

  test("the confined space's blocker prevents the start of the hot work", async () => {
    const { id, linkedPermitId } = await createReadyPermit(plant, { insideVessel: true });
    await recordGasTest(plant.worker, { id: linkedPermitId }, { oxygenPct: 17 });

    expect(await getFailure(plant.worker, `/permits/${id}/start`, BRIEFING)).toBe('409 gas_test_failed');
  });

  test('a failed test of one suspends the other', async () => {
    const permit = await createActivePermit(plant, { insideVessel: true });
    await recordGasTest(plant.worker, permit, FAILING_GAS_TEST);

    expect(await getState(permit.linkedPermitId)).toBe('suspended');
  });

  test('a rejection cancels the other', async () => {
    const { id, linkedPermitId } = await createPendingPermit(plant, { insideVessel: true });
    await plant.admin.post(`/permits/${id}/reject`, REASON);

    expect(await getState(linkedPermitId)).toBe('cancelled');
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

    expect(await Promise.all([id, linkedPermitId].map(getState))).toEqual(['closed', 'active']);
  });

  test('a failed test that reaches the closed hot work blocks the confined space', async () => {
    const permit = await createActivePermit(plant, { insideVessel: true });
    await plant.worker.post(`/permits/${permit.id}/close`);
    await recordGasTest(plant.admin, permit, FAILING_GAS_TEST);

    expect(await getFailure(plant.worker, `/permits/${permit.linkedPermitId}/resume`)).toBe('409 gas_test_failed');
  });
});
