import { getFailure, listNotificationTitles } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { attemptCourse, createCourse } from './training-fixtures';

/** 30 days before 12 March, the last valid day of a pass at the initial time with a validity of 2 months. */
const RENEWAL_START_AT = '2027-02-10T00:00:00+08:00';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function createPassedCourse() {
  const course = await createCourse(plant, { validityMonths: 2, classHours: 1.5 });
  await attemptCourse(plant.worker, course);
  return course;
}

async function countRenewalNotifications(course) {
  const titles = await listNotificationTitles(plant.worker, course.id);
  return titles.filter((title) => title === 'Training is due again').length;
}

test('completion counts passes and overdue assignments in total and per learner', async () => {
  await createPassedCourse();
  await createCourse(plant, { dueOn: '2027-01-11' });
  const expectedCounts = { assignmentCount: 2, passCount: 1, overdueCount: 1 };

  expect(await plant.admin.get('/training-progress')).toMatchObject({
    ...expectedCounts,
    users: [{ id: plant.worker.id, ...expectedCounts }],
  });
});

test('an expired pass counts as overdue', async () => {
  const { id } = await createPassedCourse();
  server.clock.setTime('2027-03-13T00:00:00+08:00');
  const admin = await server.logInUser(plant.admin);

  expect((await admin.get('/training-progress')).courses).toEqual([
    { id, assignmentCount: 1, passCount: 0, overdueCount: 1 },
  ]);
});

test("an area's completion omits the members of other areas", async () => {
  const otherArea = await plant.admin.post('/areas', { name: 'Tank farm' });
  const otherLearner = await plant.addMember({ areaIds: [otherArea.id] });
  await createCourse(plant, { assigneeIds: [plant.worker.id, otherLearner.id] });

  expect((await plant.admin.get(`/training-progress?areaId=${plant.area.id}`)).users).toMatchObject([
    { id: plant.worker.id },
  ]);
});

test('completion omits a deactivated member', async () => {
  await createCourse(plant);
  await plant.admin.post(`/users/${plant.worker.id}/deactivate`);

  expect(await plant.admin.get('/training-progress')).toMatchObject({ assignmentCount: 0 });
});

test('a failed retake leaves the assignment passed', async () => {
  const course = await createPassedCourse();
  server.clock.advanceTime(1000);
  await attemptCourse(plant.worker, course, 0);
  const { assignments } = await plant.admin.get(`/training-progress/courses/${course.id}`);

  expect(assignments).toMatchObject([{ state: 'passed', dueOn: '2027-03-12', result: { score: 100 } }]);
});

test('an archived course keeps its class hours and is no longer an assignment', async () => {
  const course = await createPassedCourse();
  await plant.admin.post(`/courses/${course.id}/archive`);

  expect(await plant.admin.get(`/training-progress/users/${plant.worker.id}`)).toEqual({
    assignments: [],
    classHoursThisYear: 1.5,
  });
});

test('a worker cannot read any progress', async () => {
  const course = await createCourse(plant);
  const paths = ['', `/courses/${course.id}`, `/users/${plant.admin.id}`];
  const failures = await Promise.all(
    paths.map((path) => getFailure(plant.worker, `/training-progress${path}`, {}, 'GET')),
  );

  expect(failures).toEqual(paths.map(() => '403 forbidden'));
});

test.each([
  ['2027-02-09T23:59:59+08:00', 0],
  [RENEWAL_START_AT, 1],
])('at %s concurrent and repeated job runs send %d renewal notifications', async (time, expectedCount) => {
  const course = await createPassedCourse();
  server.clock.setTime(time);
  await Promise.all([server.runJobs(), server.runJobs()]);
  await server.runJobs();

  expect(await countRenewalNotifications(course)).toBe(expectedCount);
});

test('an early retake postpones the renewal notification', async () => {
  const course = await createPassedCourse();
  server.clock.setTime(RENEWAL_START_AT);
  await attemptCourse(plant.worker, course);
  await server.runJobs();

  expect(await countRenewalNotifications(course)).toBe(0);
});

test('a removed assignee receives no renewal notification', async () => {
  const course = await createPassedCourse();
  await plant.admin.patch(`/courses/${course.id}`, { assigneeIds: [] });
  server.clock.setTime(RENEWAL_START_AT);
  await server.runJobs();

  expect(await countRenewalNotifications(course)).toBe(0);
});
