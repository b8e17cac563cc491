import { setUpServer } from '../../support/server-setup';
import { importFile, listImportErrors, listRecords } from './import-fixtures';

const HEADER = 'Course,Question,A,B,C,Answer,Pass mark';
const LINES = ['Hot work,Gas test age?,30 min,2 h,8 h,a', ',Fire watch needed?,No,Yes,,Yes'];

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function importCourse(lines) {
  await importFile(plant.admin, 'courses', [HEADER, ...lines]);
  const [{ id }] = await listRecords(plant, 'courses');
  return plant.admin.get(`/courses/${id}`);
}

test("an answer is an option's letter or text", async () => {
  expect(await importCourse(LINES)).toMatchObject({
    title: 'Hot work',
    passMark: 80,
    questions: [
      { text: 'Gas test age?', options: ['30 min', '2 h', '8 h'], answer: 0 },
      { text: 'Fire watch needed?', options: ['No', 'Yes'], answer: 1 },
    ],
  });
});

test('the same file again makes no new version', async () => {
  const course = await importCourse(LINES);

  expect(await importCourse(LINES)).toEqual(course);
});

test('a corrected answer updates the course and keeps its material and assignees', async () => {
  const { id } = await importCourse(LINES);
  const fields = { materialText: 'Read this', assigneeIds: [plant.worker.id], passMark: 90 };
  await plant.admin.patch(`/courses/${id}`, fields);

  const course = await importCourse(['Hot work,Gas test age?,30 min,2 h,8 h,B', LINES[1]]);

  expect(course).toMatchObject({ id, ...fields, questions: [{ answer: 1 }, { answer: 1 }] });
});

test.each([
  ['Hot work,Age?,1,2,,C', '2 answer invalid_answer'],
  ['Hot work,Age?,2,4,,2', '2 answer invalid_answer'],
  ['Hot work,Age?,1,2,3,AB', '2 answer invalid_answer'],
  ['Hot work,Age?,1,,3,C', '2 optionB required'],
  ['Hot work,Age?,1,1,,A', '2 optionB duplicate_option'],
  ['Hot work,Age?,1,2,,A,0.8', '2 passMark invalid_pass_mark'],
])('%j reports "%s"', async (line, expectedError) => {
  expect(await listImportErrors(plant.admin, 'courses', [HEADER, line])).toEqual([expectedError]);
});
