import { DAY_MS, HOUR_MS } from '@plant-safety/domain/time/instant';
import { listNotificationTitles } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createAssignedHazard, DUE_AT, reportHazard } from './hazard-fixtures';

const ESCALATION_TITLE = 'Major hazard unassigned for 24 h';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function countNotifications(user, hazard, expectedTitle) {
  const titles = await listNotificationTitles(user, hazard.id);
  return titles.filter((title) => title === expectedTitle).length;
}

test.each([
  [DAY_MS, 0],
  [DAY_MS + 1, 1],
])('a major hazard that is unassigned for %d ms has %d escalations', async (durationMs, expectedCount) => {
  const hazard = await reportHazard(plant, { grade: 'major' });
  await server.advanceTimeAndRunJobs(durationMs);

  expect(await countNotifications(plant.admin, hazard, ESCALATION_TITLE)).toBe(expectedCount);
});

test('concurrent and repeated job runs escalate once', async () => {
  const hazard = await reportHazard(plant, { grade: 'major' });
  server.clock.advanceTime(25 * HOUR_MS);
  await Promise.all([server.runJobs(), server.runJobs()]);
  await server.runJobs();

  expect(await countNotifications(plant.admin, hazard, ESCALATION_TITLE)).toBe(1);
});

test('an assigned major hazard is not escalated', async () => {
  const hazard = await createAssignedHazard(plant, { grade: 'major' });
  await server.advanceTimeAndRunJobs(25 * HOUR_MS);

  expect(await countNotifications(plant.admin, hazard, ESCALATION_TITLE)).toBe(0);
});

test.each(['worker', 'admin'])('a missed due date notifies the %s once', async (recipient) => {
  const hazard = await createAssignedHazard(plant);
  server.clock.setTime(DUE_AT);
  await server.advanceTimeAndRunJobs(1);
  await server.advanceTimeAndRunJobs(DAY_MS);

  expect(await countNotifications(plant[recipient], hazard, 'Hazard fix is overdue')).toBe(1);
});
