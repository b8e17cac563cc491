import { getFailure, listNotificationTitles, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createCertificate, EXPIRED_ON } from '../certificates/certificate-fixtures';
import { createWorkOrder } from '../work-orders/work-order-fixtures';
import {
  BRIEFING,
  createActivePermit,
  createDraftPermit,
  createOccupiedPermit,
  createPendingPermit,
  createReadyPermit,
  FAILING_GAS_TEST,
  getPermitState,
  REASON,
  recordGasTest,
  WINDOW_MS,
} from './permit-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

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

    expect(await getPermitState(plant, id)).toBe('approved');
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

    expect(['approved', 'suspended']).toContain(await getPermitState(plant, permit.id));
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
