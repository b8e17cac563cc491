import { DAY_MS } from '@plant-safety/domain/time/instant';
import { setUpServer } from '../../support/server-setup';
import { attemptCourse, createCourse } from '../training/training-fixtures';

const server = setUpServer();

/** One expired pass, one valid pass and one failed attempt in the tank farm. Nothing else counts. */
async function createTrainingHistory(plant) {
  const tankFarm = await plant.admin.post('/areas', { name: 'Tank farm' });
  const tankFarmWorker = await plant.addMember({ areaIds: [tankFarm.id] });
  const deactivatedWorker = await plant.addMember();
  await attemptCourse(plant.worker, await createCourse(plant, { validityMonths: 2 }));
  const course = await createCourse(plant, { assigneeIds: [plant.worker.id, tankFarmWorker.id, deactivatedWorker.id] });
  await attemptCourse(plant.worker, course, 0);
  await attemptCourse(plant.worker, course);
  await attemptCourse(tankFarmWorker, course, 0);
  await plant.admin.post(`/users/${deactivatedWorker.id}/deactivate`);
  await plant.admin.post(`/courses/${(await createCourse(plant)).id}/archive`);
  server.clock.advanceTime(70 * DAY_MS);
}

test.each([
  ['the plant', () => '', 3],
  ['an area', (plant) => `?areaId=${plant.area.id}`, 2],
])('for %s, the training figure equals the progress list', async (_description, getQuery, assignmentCount) => {
  const plant = await server.createPlant();
  await createTrainingHistory(plant);
  const admin = await server.logInUser(plant.admin);

  const { training } = await admin.get(`/dashboard${getQuery(plant)}`);

  expect(training).toEqual({ assignmentCount, passCount: 1, overdueCount: 1 });
  expect(await admin.get(`/training-progress${getQuery(plant)}`)).toMatchObject(training);
});
