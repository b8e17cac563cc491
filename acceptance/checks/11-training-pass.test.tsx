import { createCourse } from '@plant-safety/server/test/features/training/training-fixtures';
import { screen } from '@testing-library/react-native';
import { completeQuiz } from '../screens/training-actions';
import { pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();

test('4 of 5 correct answers with pass mark 80 are recorded as 80 and passed', async () => {
  const plant = await server.createPlant();
  const course = await createCourse(plant, { passMark: 80 });
  await launchApp(server, { user: plant.worker, url: '/courses' });

  await pressControl(course.title);
  await pressControl('Start quiz');
  await completeQuiz(['Safe', 'Safe', 'Unsafe', 'Safe', 'Safe']);

  expect(await screen.findByRole('heading', { name: 'Passed' })).toBeVisible();
  expect(screen.getByLabelText('Score 80')).toBeVisible();
  expect((await plant.worker.get('/training-records')).items).toMatchObject([{ score: 80, passed: true }]);
});
