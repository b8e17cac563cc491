import { randomUUID } from 'node:crypto';
import { getFailure } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { attemptCourse, buildAnswers, buildQuestions, createCourse } from './training-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

function getAttemptFailure(learner, course, overrides = {}) {
  return getFailure(learner, `/courses/${course.id}/attempts`, { answers: buildAnswers(5), ...overrides });
}

test.each([
  [4, 5, 80, { score: 80, passed: true }],
  [3, 5, 80, { score: 60, passed: false }],
  [2, 3, 67, { score: 66, passed: false }],
  [2, 3, 66, { score: 66, passed: true }],
])('%d of %d correct with pass mark %d gives %j', async (correctCount, questionCount, passMark, expectedFields) => {
  const course = await createCourse(plant, { questions: buildQuestions(questionCount), passMark });

  expect(await attemptCourse(plant.worker, course, correctCount)).toMatchObject(expectedFields);
});

test("validity counts from the plant's date and ends within the last month", async () => {
  const course = await createCourse(plant, { validityMonths: 3 });
  server.clock.setTime('2027-01-31T00:30:00+08:00');

  expect(await attemptCourse(plant.worker, course)).toMatchObject({ validUntil: '2027-04-30' });
});

test('an edit of the course leaves a past attempt unchanged', async () => {
  const course = await createCourse(plant);
  const record = await attemptCourse(plant.worker, course, 4);
  await plant.admin.patch(`/courses/${course.id}`, { title: 'Welding', passMark: 100, questions: buildQuestions(2) });

  expect(await plant.worker.get(`/training-records/${record.id}`)).toEqual(record);
});

test.each([[[]], [[1, 1, 1, 1]], [[1, 1, 1, 1, 1, 1]], [[1, 1, 1, 1, 2]], [[1, 1, 1, 1, -1]]])(
  'the answers %j to five questions with two options are refused',
  async (answers) => {
    expect(await getAttemptFailure(plant.worker, await createCourse(plant), { answers })).toBe('400 invalid_input');
  },
);

test('a member who is not an assignee cannot attempt a course', async () => {
  expect(await getAttemptFailure(plant.admin, await createCourse(plant))).toBe('403 forbidden');
});

test('an archived course cannot be attempted', async () => {
  const course = await createCourse(plant);
  await plant.admin.post(`/courses/${course.id}/archive`);

  expect(await getAttemptFailure(plant.worker, course)).toBe('409 course_archived');
});

test('answers to an earlier version of the quiz are refused', async () => {
  const course = await createCourse(plant);
  await plant.admin.patch(`/courses/${course.id}`, { questions: buildQuestions(5).reverse() });

  expect(await getAttemptFailure(plant.worker, course, { quizVersion: course.quizVersion })).toBe('409 quiz_changed');
});

test('an attempt that is concurrent with an edit is never graded against the new questions', async () => {
  const { id, quizVersion } = await createCourse(plant, { questions: buildQuestions(1) });
  const [, { body }] = await Promise.all([
    plant.admin.patch(`/courses/${id}`, { questions: [{ text: 'Edited', options: ['Safe', 'Unsafe'], answer: 0 }] }),
    plant.worker.sendRequest('POST', `/courses/${id}/attempts`, { answers: [1], quizVersion }),
  ]);

  expect([100, 'quiz_changed']).toContain(body.score ?? body.code);
});

test('concurrent requests with one idempotency key store one attempt', async () => {
  const { id } = await createCourse(plant);
  const headers = { 'idempotency-key': randomUUID() };
  const sendAttempt = () =>
    plant.worker.sendRequest('POST', `/courses/${id}/attempts`, { answers: buildAnswers(5) }, headers);
  await Promise.all([sendAttempt(), sendAttempt()]);

  expect((await plant.worker.get('/training-records')).items).toHaveLength(1);
});

test("a worker cannot read another member's record", async () => {
  const record = await attemptCourse(plant.worker, await createCourse(plant));

  expect(await getFailure(await plant.addMember(), `/training-records/${record.id}`, {}, 'GET')).toBe('404 not_found');
});

test("an attempt is absent from other members' change feeds", async () => {
  const course = await createCourse(plant);
  const { cursor } = await plant.admin.get('/changes');
  await attemptCourse(plant.worker, course);

  expect((await plant.admin.get(`/changes?cursor=${cursor}`)).changes).toEqual([]);
});

test('the list filters by course, learner and outcome', async () => {
  const course = await createCourse(plant);
  const failedRecord = await attemptCourse(plant.worker, course, 1);
  await attemptCourse(plant.worker, course);
  await attemptCourse(plant.worker, await createCourse(plant), 1);
  const query = `courseId=${course.id}&userId=${plant.worker.id}&passed=false&search=li`;

  expect((await plant.admin.get(`/training-records?${query}`)).items).toEqual([failedRecord]);
});
