import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const COUNT_LABELS = ['Rounds due', 'Permits awaiting me', 'Hazards assigned', 'Work orders', 'Training due'];

const server = setUpServer();

test('the creator of a plant is its admin and has five counts of 0', async () => {
  const email = 'he.jing@example.com';
  await launchApp(server);
  await pressControl('Create an account');
  await enterText('Full name', 'He Jing');
  await enterText('Email', email);
  await enterText('Password', server.password);
  await pressControl('Create account');

  await pressControl('Create', 'radio');
  await enterText('Plant name', 'Test Plant');
  await pressControl('Create plant');

  for (const label of COUNT_LABELS) expect(await screen.findByLabelText(`${label}: 0`)).toBeVisible();
  const user = await server.logInUser({ email });
  expect((await user.get('/me')).roles).toContain('admin');
});
