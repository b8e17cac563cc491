import { randomUUID } from 'node:crypto';
import { NOW } from '@plant-safety/domain/test/users/user-factory';
import { addDuration, DAY_MS, HOUR_MS } from '@plant-safety/domain/time/instant';
import { getFailure, listNotificationTitles } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { reportHazard } from '../hazards/hazard-fixtures';
import { createRound, listRounds, recordResult } from './round-fixtures';

const server = setUpServer();
let plant, route, round, temperature, leak;
beforeEach(async () => {
  plant = await server.createPlant();
  ({ route, round } = await createRound(plant));
  [temperature, leak] = route.checkpoints;
});

function getResultFailure(user, overrides, roundId = round.id) {
  return getFailure(user, `/rounds/${roundId}/results`, {
    checkpointId: temperature.id,
    value: 80,
    scanned: true,
    ...overrides,
  });
}

async function recordAllResults(overrides = {}) {
  await recordResult(plant.worker, round, temperature, 80, overrides);
  await recordResult(plant.worker, round, leak, true, overrides);
}

describe('results', () => {
  test('the first result starts the round and sets its assignee', async () => {
    expect(await recordResult(plant.worker, round, temperature, 80)).toMatchObject({
      state: 'in_progress',
      assigneeId: plant.worker.id,
      startedAt: NOW,
    });
  });

  test('the stored round equals the response', async () => {
    await recordResult(plant.worker, round, leak, false);
    const startedRound = await recordResult(plant.worker, round, temperature, -0.08);

    expect(await plant.admin.get(`/rounds/${round.id}`)).toEqual(startedRound);
  });

  test('a skipped checkpoint has a reason and no value', async () => {
    const { results } = await recordResult(plant.worker, round, temperature, undefined, { skipReason: 'Pump stopped' });

    expect(results).toMatchObject([{ value: null, skipReason: 'Pump stopped', abnormal: false }]);
  });

  test('a result that arrives late is ordered by capture time', async () => {
    await recordResult(plant.worker, round, temperature, 80);
    await recordResult(plant.admin, round, temperature, 70, { capturedAt: addDuration(NOW, -HOUR_MS) });

    const { results } = await plant.admin.get(`/rounds/${round.id}`);
    expect(results.map((result) => result.value)).toEqual([70, 80]);
  });

  test('concurrent first results agree on the assignee', async () => {
    const rounds = await Promise.all([
      recordResult(plant.worker, round, temperature, 80),
      recordResult(plant.admin, round, leak, true),
    ]);

    expect(rounds[0].assigneeId).toBe(rounds[1].assigneeId);
  });

  test.each([
    ['text for a reading', { value: '80' }, '400 invalid_input'],
    ['OK for a reading', { value: true }, '400 invalid_input'],
    ['neither value nor reason', { value: undefined }, '400 invalid_input'],
    ['an unknown checkpoint', { checkpointId: randomUUID() }, '400 unknown_checkpoint'],
    ['an unknown route version', { routeVersion: 9 }, '400 unknown_route_version'],
  ])('%s is refused', async (_description, overrides, expectedFailure) => {
    expect(await getResultFailure(plant.worker, overrides)).toBe(expectedFailure);
  });

  test('a worker who is not an assignee cannot record a result', async () => {
    expect(await getResultFailure(await plant.addMember(), {})).toBe('403 forbidden');
  });

  test('a round cannot start before it opens', async () => {
    const [, nextRound] = await listRounds(plant, route);

    expect(await getResultFailure(plant.worker, {}, nextRound.id)).toBe('409 round_not_open');
  });

  test.each([
    [1, false],
    [2, true],
  ])('after the limit is lowered, a reading on version %d has abnormal %s', async (routeVersion, abnormal) => {
    await plant.admin.patch(`/routes/${route.id}`, { checkpoints: [{ ...temperature, max: 70 }] });

    expect((await recordResult(plant.worker, round, temperature, 80, { routeVersion })).results).toMatchObject([
      { abnormal },
    ]);
  });
});

describe('alerts', () => {
  test('an abnormal result notifies the supervisor', async () => {
    await recordResult(plant.worker, round, temperature, 120);

    expect(await listNotificationTitles(plant.admin, round.id)).toEqual(['Abnormal result on Reactor round']);
  });

  test('adding a note to an abnormal result sends no second notification', async () => {
    await recordResult(plant.worker, round, temperature, 120);
    await recordResult(plant.worker, round, temperature, 120, { note: 'Still rising' });

    expect(await listNotificationTitles(plant.admin, round.id)).toHaveLength(1);
  });

  test('an abnormal result of a cancelled round notifies the supervisor', async () => {
    await plant.admin.patch(`/routes/${route.id}`, { paused: true });
    await recordResult(plant.worker, round, temperature, 120);

    expect(await listNotificationTitles(plant.admin, round.id)).toHaveLength(1);
  });

  test('an open hazard of the checkpoint suppresses the notification', async () => {
    await reportHazard(plant, { roundId: round.id, checkpointId: temperature.id });
    await recordResult(plant.worker, round, temperature, 120);

    expect(await listNotificationTitles(plant.admin, round.id)).toEqual([]);
  });
});

describe('submission', () => {
  test('the refusal of an incomplete round names the empty checkpoints', async () => {
    await recordResult(plant.worker, round, temperature, 80);

    expect(await plant.worker.sendRequest('POST', `/rounds/${round.id}/submit`)).toMatchObject({
      status: 409,
      body: { details: { checkpointIds: [leak.id] } },
    });
  });

  test('a missing scan does not block it', async () => {
    await recordAllResults({ scanned: false });

    expect(await plant.worker.post(`/rounds/${round.id}/submit`)).toMatchObject({ state: 'done' });
  });

  test('completeness is judged against the version that the phone showed', async () => {
    await recordAllResults();
    await plant.admin.patch(`/routes/${route.id}`, {
      checkpoints: [temperature, leak, { name: 'New', kind: 'boolean' }],
    });

    expect(await plant.worker.post(`/rounds/${round.id}/submit`, { routeVersion: 1 })).toMatchObject({ state: 'done' });
  });

  test('an overdue round is completed at its capture time', async () => {
    await server.advanceTimeAndRunJobs(2 * DAY_MS);
    await recordAllResults({ capturedAt: NOW });

    expect(await plant.worker.post(`/rounds/${round.id}/submit`, { capturedAt: NOW })).toMatchObject({
      state: 'done',
      completedAt: NOW,
    });
  });
});
