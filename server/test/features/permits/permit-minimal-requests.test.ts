import { setUpServer } from '../../support/server-setup';
import { BRIEFING, createActivePermit, createDraftPermit } from './permit-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

test.each([
  ['hot_work', { hotWorkZone: 'live_equipment' }],
  ['confined_space', {}],
  ['work_at_height', { heightMeters: 12 }],
  ['lifting', { loadTonnes: 50 }],
  ['road_closure', {}],
])('a %s permit without workers can start', async (type, gradeFields) => {
  const permit = await createActivePermit(plant, { type, workers: undefined, hotWorkZone: undefined, ...gradeFields });

  expect(permit).toMatchObject({ state: 'active', workers: [] });
});

test('the start of a draft with only the required fields lists every blocker, gas first', async () => {
  const { id } = await createDraftPermit(plant, { workers: undefined, attendantId: undefined });
  await plant.worker.post(`/permits/${id}/gas-tests`, { flammablePct: 1.2, lelClass: 'at_least_4' });

  const { status, body } = await plant.worker.sendRequest('POST', `/permits/${id}/start`, BRIEFING);

  expect(status).toBe(409);
  expect(body.details.map(({ code }) => code)).toEqual([
    'gas_test_failed',
    'measures_unchecked',
    'attendant_required',
    'not_approved',
  ]);
});
