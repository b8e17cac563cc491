import { createCourse, PDF_BYTES } from '@plant-safety/server/test/features/training/training-fixtures';
import { screen } from '@testing-library/react-native';
import { enterText, pressControl, waitForAbsence } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function openEditor(overrides = {}) {
  const course = await createCourse(plant, overrides);
  return launchApp(server, { user: plant.admin, url: `/courses/${course.id}/edit` });
}

async function enterNewQuestion() {
  await pressControl('Add question');
  await enterText('Question', 'Who may stop the job?');
  await enterText('Option A', 'Nobody');
  await enterText('Option B', 'Anyone');
}

async function confirmSheet() {
  await pressControl('Done');
  await waitForAbsence(() => screen.queryByText('Done'));
}

/** Returns the plant's only course. */
async function saveCourse() {
  await pressControl('Save');
  await screen.findByText('Saved');
  const { items } = await plant.admin.get('/courses');
  return plant.admin.get(`/courses/${items[0].id}`);
}

test('a title and one question make a course', async () => {
  await launchApp(server, { user: plant.admin, url: '/courses/new' });
  await enterText('Title', 'Stop work authority');
  await enterNewQuestion();
  await pressControl('B is right', 'radio');
  await confirmSheet();

  expect(await saveCourse()).toMatchObject({
    title: 'Stop work authority',
    questions: [{ text: 'Who may stop the job?', options: ['Nobody', 'Anyone'], answer: 1 }],
  });
});

test('a question without a correct option fails validation', async () => {
  await openEditor();
  await enterNewQuestion();
  await pressControl('Done');

  expect(await screen.findByText('Tap the letter of the right option.')).toBeVisible();
});

test('removing an earlier option keeps the correct option', async () => {
  await openEditor({ questions: [{ text: 'Ventilate with', options: ['Oxygen', 'Air', 'Nitrogen'], answer: 1 }] });
  await pressControl('1. Ventilate with');
  await pressControl('Remove option A');
  await confirmSheet();

  expect((await saveCourse()).questions).toMatchObject([{ options: ['Air', 'Nitrogen'], answer: 0 }]);
});

test('choosing a role assigns its members', async () => {
  const technician = await plant.addMember({ roles: ['technician'] });
  await openEditor({ assigneeIds: [] });
  await pressControl('Choose by role or area');
  await pressControl('Technician', 'checkbox');
  await confirmSheet();

  expect((await saveCourse()).assigneeIds).toEqual([technician.id]);
});

test('an attached PDF is uploaded with the course', async () => {
  const phone = await openEditor();
  phone.documentToPick = { name: 'Hot work.pdf', content: PDF_BYTES };
  await pressControl('Attach a PDF');
  await screen.findByText('Hot work.pdf');
  const { materialUrl } = await saveCourse();

  expect(await plant.worker.get(materialUrl)).toEqual(PDF_BYTES);
});
