import { PASSING_GAS_TEST } from '@plant-safety/domain/test/permits/permit-factory';
import { SERVER_TIME_HEADER } from '@plant-safety/domain/sync/sync-protocol';
import { addDuration, HOUR_MS } from '@plant-safety/domain/time/instant';

export const WINDOW_MS = 4 * HOUR_MS;
export const BRIEFING = { briefingConfirmed: true };
export const REASON = { note: 'Smell of solvent' };
export const FAILING_GAS_TEST = { ...PASSING_GAS_TEST, flammablePct: 1.2 };
export const CONTRACTOR = { name: 'Ma Jun' };

/** Hot work from the server's current time. The admin approves, the worker attends and a contractor works. */
export async function buildPermitInput(plant, overrides = {}) {
  const startAt = (await plant.admin.sendRequest('GET', '/health')).headers.get(SERVER_TIME_HEADER);
  return {
    type: 'hot_work',
    hotWorkZone: 'other',
    areaId: plant.area.id,
    location: 'Pipe rack, level 1',
    description: 'Weld a bracket',
    startAt,
    endAt: addDuration(startAt, WINDOW_MS),
    approverIds: [plant.admin.id],
    attendantId: plant.worker.id,
    workers: [CONTRACTOR],
    ...overrides,
  };
}

export async function createDraftPermit(plant, { requester = plant.worker, ...overrides } = {}) {
  return requester.post('/permits', await buildPermitInput(plant, overrides));
}

export async function createPendingPermit(plant, { requester = plant.worker, ...overrides } = {}) {
  const permit = await createDraftPermit(plant, { requester, ...overrides });
  return requester.post(`/permits/${permit.id}/submit`, { includeLinked: true });
}

export function recordGasTest(tester, permit, overrides = {}) {
  return tester.post(`/permits/${permit.id}/gas-tests`, { ...PASSING_GAS_TEST, ...overrides });
}

/** Approved, with every measure checked and a passing gas test. `insideVessel` prepares both permits of a pair. */
export async function createReadyPermit(
  plant,
  { requester = plant.worker, approver = plant.admin, ...overrides } = {},
) {
  const { id, linkedPermitId } = await createPendingPermit(plant, {
    requester,
    approverIds: [approver.id],
    ...overrides,
  });
  for (const permitId of linkedPermitId ? [id, linkedPermitId] : [id]) {
    const permit = await approver.post(`/permits/${permitId}/approve`);
    for (const measure of permit.measures) {
      await requester.put(`/permits/${permitId}/measures/${measure.id}`, { checked: true });
    }
    await recordGasTest(requester, permit);
  }
  return requester.get(`/permits/${id}`);
}

export async function createActivePermit(plant, { requester = plant.worker, ...overrides } = {}) {
  const permit = await createReadyPermit(plant, { requester, ...overrides });
  return requester.post(`/permits/${permit.id}/start`, { briefingConfirmed: true });
}

/** An active confined space with the contractor inside. */
export async function createOccupiedPermit(plant, overrides = {}) {
  const permit = await createActivePermit(plant, { type: 'confined_space', ...overrides });
  return plant.worker.post(`/permits/${permit.id}/entries`, { ...CONTRACTOR, direction: 'in' });
}

export async function getPermitState(plant, permitId) {
  return (await plant.admin.get(`/permits/${permitId}`)).state;
}
