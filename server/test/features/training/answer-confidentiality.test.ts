import { Client } from 'pg';
import { setUpServer } from '../../support/server-setup';
import { attemptCourse, buildQuestions, createCourse } from './training-fixtures';

const QUESTIONS_WITHOUT_ANSWERS = buildQuestions(5).map(({ text, options }) => ({ text, options }));

const server = setUpServer();
let plant;
let course;
beforeEach(async () => {
  plant = await server.createPlant();
  course = await createCourse(plant);
});

/** Runs `statement` under the application role, with the settings of a request by `learner`. */
async function queryAsLearner(statement, learner = plant.worker) {
  const { plantId, roles } = await learner.get('/me');
  const client = new Client(server.databaseUrl);
  await client.connect();
  try {
    await client.query(
      `select set_config('role', 'plant_safety_app', false), set_config('app.plant_id', $1, false),
        set_config('app.user_id', $2, false), set_config('app.roles', $3, false)`,
      [plantId, learner.id, roles.join()],
    );
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

function buildGradingStatement(answers) {
  return `select grade_attempt(gen_random_uuid(), '${course.id}', '{${answers}}', now())`;
}

test('a course has no answers for a learner', async () => {
  expect((await plant.worker.get(`/courses/${course.id}`)).questions).toEqual(QUESTIONS_WITHOUT_ANSWERS);
});

test('a course has its answers for an editor', async () => {
  expect((await plant.admin.get(`/courses/${course.id}`)).questions).toEqual(buildQuestions(5));
});

test.each(['worker', 'admin'])('the course list of the %s has no answers', async (reader) => {
  const { items } = await plant[reader].get('/courses');

  expect(items[0].questions).toEqual(QUESTIONS_WITHOUT_ANSWERS);
});

test.each(['worker', 'admin'])('the change feed of the %s has no answers', async (reader) => {
  const { changes } = await plant[reader].get('/changes');

  expect(changes.find(({ recordType }) => recordType === 'course').record.questions).toEqual(QUESTIONS_WITHOUT_ANSWERS);
});

test('two failed attempts with different mistakes give the same record', async () => {
  const firstRecord = await plant.worker.post(`/courses/${course.id}/attempts`, { answers: [1, 1, 0, 0, 0] });
  const secondRecord = await plant.worker.post(`/courses/${course.id}/attempts`, { answers: [0, 0, 0, 1, 1] });

  expect(secondRecord).toEqual({ ...firstRecord, id: secondRecord.id, mistakes: [] });
});

test('a pass shows its mistakes to the learner', async () => {
  const { mistakes } = await attemptCourse(plant.worker, course, 4);

  expect(mistakes).toEqual([{ questionText: 'Situation 5', chosenOption: 'Unsafe', correctOption: 'Safe' }]);
});

test("a supervisor does not see the mistakes of another member's pass", async () => {
  const record = await attemptCourse(plant.worker, course, 4);
  const supervisor = await plant.addMember({ roles: ['supervisor'] });

  expect(await supervisor.get(`/training-records/${record.id}`)).toEqual({ ...record, mistakes: [] });
});

test.each(['course_answers', 'training_responses'])('after a failed attempt, SQL reads no row of %s', async (table) => {
  await attemptCourse(plant.worker, course, 3);

  expect(await queryAsLearner(`select * from ${table}`)).toEqual([]);
});

test.each([
  'insert into training_records (plant_id, user_id, passed) values (current_plant_id(), current_user_id(), true)',
  'update training_records set passed = true',
  'delete from training_records',
])('the application role cannot run: %s', async (statement) => {
  await expect(queryAsLearner(statement)).rejects.toThrow('permission denied for table training_records');
});

test('a learner cannot lower the pass mark in SQL', async () => {
  await expect(queryAsLearner('update courses set pass_mark = 1')).rejects.toThrow('row-level security');
});

test('grade_attempt refuses a member of another plant', async () => {
  const { worker } = await server.createPlant();

  await expect(queryAsLearner(buildGradingStatement([1, 1, 1, 1, 1]), worker)).rejects.toThrow('is not assigned');
});

test('grade_attempt refuses an unknown option without row details', async () => {
  await expect(queryAsLearner(buildGradingStatement([9, 1, 1, 1, 1]))).rejects.toMatchObject({
    message: 'chosen_answers does not select one option for each question',
    detail: undefined,
  });
});

test('grade_attempt ignores a temporary table named course_answers', async () => {
  await queryAsLearner(`
    create temporary table course_answers as select plant_id, course_id, question_index, 0 as answer from course_questions;
    ${buildGradingStatement([0, 0, 0, 0, 0])}`);

  expect((await plant.worker.get('/training-records')).items).toMatchObject([{ score: 0, passed: false }]);
});
