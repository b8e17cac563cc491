import { buildQuestions, createCourse, PDF_BYTES } from '@plant-safety/server/test/features/training/training-fixtures';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app-actions';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';
import { chooseAnswer, completeQuiz } from './training-actions';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

/** Opens a quiz of two questions and answers the first correctly. */
async function openSecondQuestion() {
  const course = await createCourse(plant, { questions: buildQuestions(2) });
  const phone = await launchApp(server, { user: plant.worker, url: `/courses/${course.id}/quiz` });
  await chooseAnswer('Safe');
  await pressControl('Next');
  await screen.findByText('Question 2 of 2');
  return { course, phone };
}

test('a quiz continues after an app restart', async () => {
  const { course, phone } = await openSecondQuestion();
  killApp();
  await launchApp(server, { phone, url: `/courses/${course.id}` });

  await pressControl('Continue quiz');
  await completeQuiz(['Safe']);

  expect(await screen.findByText('2 of 2 correct · pass mark 80')).toBeVisible();
});

test('after an edit of the course, only the edited question is asked again', async () => {
  const { course } = await openSecondQuestion();
  await chooseAnswer('Safe');
  const editedQuestion = { text: 'Who may stop the job?', options: ['Anyone', 'Nobody'], answer: 0 };
  await plant.admin.patch(`/courses/${course.id}`, { questions: [course.questions[0], editedQuestion] });
  await screen.findByText('The quiz was updated');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await completeQuiz(['Anyone']);
  expect(await screen.findByText('2 of 2 correct · pass mark 80')).toBeVisible();
});

test('answers that cannot be submitted offline are submitted after reconnecting', async () => {
  const { phone } = await openSecondQuestion();
  phone.setOnline(false);
  await completeQuiz(['Safe']);
  await screen.findByText('This needs a connection. Try again when you have signal.');

  phone.setOnline(true);
  await pressControl('Submit');

  expect(await screen.findByText('2 of 2 correct · pass mark 80')).toBeVisible();
});

test('a retake starts at the first question without an answer', async () => {
  await openSecondQuestion();
  await completeQuiz(['Unsafe']);

  await pressControl('Retake quiz');

  expect(await screen.findByText('Question 1 of 2')).toBeVisible();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a PDF that was opened once opens offline after an app restart', async () => {
  const { body: file } = await plant.admin.sendFile('/files', PDF_BYTES);
  const course = await createCourse(plant, { materialUrl: file.url });
  const phone = await launchApp(server, { user: plant.worker, url: `/courses/${course.id}/material` });
  await screen.findByLabelText('Simulated PDF');
  killApp();
  phone.setOnline(false);

  await launchApp(server, { phone, url: `/courses/${course.id}` });
  await pressControl('Saved on this phone');

  expect(await screen.findByLabelText('Simulated PDF')).toBeVisible();
});
