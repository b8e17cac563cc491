import { DAY_MS } from '@plant-safety/domain/time/instant';
import { getFailure } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { buildRouteInput, createRoute, listRounds, recordResult } from '../rounds/round-fixtures';
import { buildLinkedCheckpoint, createLinkedRound, reviseFirstParameter } from './process-card-fixtures';

const server = setUpServer();
let plant, card, route, round, checkpoint;
beforeEach(async () => {
  plant = await server.createPlant();
  ({ card, route, round } = await createLinkedRound(plant));
  [checkpoint] = route.checkpoints;
});

function getRoute({ id }) {
  return plant.admin.get(`/routes/${id}`);
}

function createLinkedRoute(parameter, checkpointFields = {}) {
  return createRoute(plant, { checkpoints: [{ ...buildLinkedCheckpoint(parameter), ...checkpointFields }] });
}

test("the parameter's limits replace those of the request", async () => {
  const { checkpoints } = await createLinkedRoute(card.parameters[0], { unit: 'K', min: 0, max: 999 });

  expect(checkpoints).toMatchObject([{ unit: '°C', min: 60, max: 100 }]);
});

test('revising a limit changes the next round', async () => {
  await reviseFirstParameter(plant, card, { max: 90 });
  server.clock.advanceTime(DAY_MS);
  const [, nextRound] = await listRounds(plant, route);

  const { results } = await recordResult(plant.worker, nextRound, checkpoint, 95);

  expect(results).toMatchObject([{ max: 90, abnormal: true }]);
});

test('revising a limit changes no past result', async () => {
  await recordResult(plant.worker, round, checkpoint, 95);
  await reviseFirstParameter(plant, card, { max: 90 });

  expect((await plant.admin.get(`/rounds/${round.id}`)).results).toMatchObject([{ max: 100, abnormal: false }]);
});

test('an offline result has the limits that the phone showed before the revision', async () => {
  await reviseFirstParameter(plant, card, { max: 90 });

  const { results } = await recordResult(plant.worker, round, checkpoint, 95, { routeVersion: 1 });

  expect(results).toMatchObject([{ max: 100, abnormal: false }]);
});

test('a revision creates a version of every linked route', async () => {
  const secondRoute = await createLinkedRoute(card.parameters[0]);
  await reviseFirstParameter(plant, card, { max: 90 });

  const expectedRoute = { version: 2, checkpoints: [{ max: 90 }] };
  expect([await getRoute(route), await getRoute(secondRoute)]).toMatchObject([expectedRoute, expectedRoute]);
});

test('a revision of the response creates no route version', async () => {
  await reviseFirstParameter(plant, card, { response: 'Call the control room' });

  expect((await getRoute(route)).version).toBe(1);
});

describe.each([
  [
    'a removed parameter',
    () => plant.admin.patch(`/process-cards/${card.id}`, { parameters: card.parameters.slice(1), reason: 'Obsolete' }),
  ],
  ["an archived card's parameter", () => plant.admin.post(`/process-cards/${card.id}/archive`)],
])('%s', (_description, removeParameter) => {
  beforeEach(removeParameter);

  test('leaves its last limits on the checkpoint', async () => {
    expect((await getRoute(route)).checkpoints).toMatchObject([{ parameterId: null, min: 60, max: 100 }]);
  });

  test('cannot be linked', async () => {
    const input = buildRouteInput(plant, { checkpoints: [buildLinkedCheckpoint(card.parameters[0])] });

    expect(await getFailure(plant.admin, '/routes', input)).toBe('400 unknown_parameter');
  });
});

test("another plant's parameter cannot be linked", async () => {
  const otherPlant = await server.createPlant();
  const input = buildRouteInput(otherPlant, { checkpoints: [checkpoint] });

  expect(await getFailure(otherPlant.admin, '/routes', input)).toBe('400 unknown_parameter');
});

test.each([
  ['created', () => createLinkedRoute(card.parameters[0])],
  ['renamed', () => plant.admin.patch(`/routes/${route.id}`, { name: 'Night round' })],
  ['saved with its old checkpoints', () => plant.admin.patch(`/routes/${route.id}`, { checkpoints: [checkpoint] })],
])('a route that is %s during a revision has the revised limit', async (_description, saveRoute) => {
  for (const max of [91, 92, 93, 94, 95]) {
    const [savedRoute] = await Promise.all([saveRoute(), reviseFirstParameter(plant, card, { max })]);

    expect((await getRoute(savedRoute)).checkpoints).toMatchObject([{ max }]);
  }
});
