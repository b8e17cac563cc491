import { DAY_MS, HOUR_MS, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { listNotificationTitles } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createRound, listRounds, recordResult } from './round-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function getState(round) {
  return (await plant.admin.get(`/rounds/${round.id}`)).state;
}

test.each([
  ['interval', 30 * MINUTE_MS],
  ['shift', 2 * HOUR_MS],
  ['daily', 4 * HOUR_MS],
  ['weekly', DAY_MS],
])('a round of frequency %s becomes overdue 1 ms after a grace of %d ms', async (frequency, graceMs) => {
  const { round } = await createRound(plant, { frequency });
  server.clock.setTime(round.dueAt);

  await server.advanceTimeAndRunJobs(graceMs);
  expect(await getState(round)).toBe('pending');
  await server.advanceTimeAndRunJobs(1);
  expect(await getState(round)).toBe('overdue');
});

test('a started round also becomes overdue', async () => {
  const { route, round } = await createRound(plant);
  await recordResult(plant.worker, round, route.checkpoints[0], 80);
  await server.advanceTimeAndRunJobs(DAY_MS);

  expect(await getState(round)).toBe('overdue');
});

test('the supervisor is notified of an overdue round once', async () => {
  const { round } = await createRound(plant);
  await server.advanceTimeAndRunJobs(DAY_MS);
  await server.advanceTimeAndRunJobs(HOUR_MS);

  expect(await listNotificationTitles(plant.admin, round.id)).toEqual(['Round overdue']);
});

test('concurrent job runs generate one round for each new period', async () => {
  const { route } = await createRound(plant);
  server.clock.advanceTime(DAY_MS);
  await Promise.all([server.runJobs(), server.runJobs()]);

  const dueDates = (await listRounds(plant, route)).map((round) => round.dueAt.slice(0, 10));
  expect(dueDates).toEqual(['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15']);
});
