import { PROMPT_DISMISSAL_DURATION_MS } from '@plant-safety/mobile/src/features/push/push-prompt';
import { screen, waitFor } from '@testing-library/react-native';
import { pressControl, waitForAbsence } from '../support/app-actions';
import { killApp, launchApp, setUpServer } from '../support/app-launcher';
import { createPhone, deliverPush, launchAppWithPush } from '../support/push-actions';

const PROMPT_TITLE = "Don't miss a stop-work alert";

const server = setUpServer();
const serverWithoutProviders = setUpServer({ pushSenders: {} });
let user;
beforeAll(async () => {
  user = (await server.createPlant()).worker;
});

async function sendTestAlert({ phone = createPhone(server), result = 'sent' } = {}) {
  await launchAppWithPush(server, { user, phone, url: '/me' });
  await screen.findByText('Alerts are on');
  server.pushSender.nextResults.push(result);
  await pressControl('Send a test alert');
  return phone;
}

test('the system dialog does not open before the user accepts the prompt', async () => {
  const phone = await launchApp(server, { user, url: '/notifications' });
  await screen.findByText(PROMPT_TITLE);

  expect(phone.push.permission).toBe('undetermined');
});

test('accepting the prompt turns alerts on', async () => {
  await launchApp(server, { user, url: '/notifications' });
  await pressControl('Turn on alerts');
  await pressControl('Me', 'tab');

  expect(await screen.findByText('Alerts are on')).toBeVisible();
});

test('a denied permission leads to the system settings', async () => {
  const phone = await launchApp(server, { user, url: '/notifications' });
  phone.push.permissionAnswer = 'denied';
  await pressControl('Turn on alerts');
  await pressControl('Open Settings');

  expect(phone.openSystemSettings).toHaveBeenCalled();
});

test.each([
  [PROMPT_DISMISSAL_DURATION_MS - 1, 0],
  [PROMPT_DISMISSAL_DURATION_MS, 1],
])('%d ms after a dismissal, a restarted app shows %d prompts', async (durationMs, expectedCount) => {
  const phone = await launchApp(server, { user, url: '/notifications' });
  await pressControl('Not now');
  await waitForAbsence(() => screen.queryByText(PROMPT_TITLE));
  killApp();
  server.clock.advanceTime(durationMs);
  await launchApp(server, { phone, url: '/me' });
  await screen.findByText('Alerts are off');
  await pressControl(/^Notifications/, 'tab');
  await screen.findByRole('heading', { name: 'Notifications' });

  expect(screen.queryAllByText(PROMPT_TITLE)).toHaveLength(expectedCount);
});

test('a test alert goes through the server and its provider', async () => {
  const phone = await sendTestAlert();
  await screen.findByText(/^Sent\./);
  await deliverPush(server, phone);

  expect(phone.push.shownNotifications).toMatchObject([{ body: 'Alerts reach this phone.' }]);
});

test("a test alert shows the provider's permanent failure", async () => {
  await sendTestAlert({ result: 'permanent_failure' });

  expect(await screen.findByText('The push service refused it. Tell your plant admin.')).toBeOnTheScreen();
});

test('a test alert replaces a token that the provider reports as invalid', async () => {
  const phone = createPhone(server, { token: 'invalid' });
  await sendTestAlert({ phone, result: 'invalid_token' });

  await waitFor(() => expect(phone.push.token).not.toBe('invalid'));
});

test('without a token, the test alert is a local notification', async () => {
  const phone = createPhone(server, { getToken: () => Promise.reject(new Error('no Google services')) });
  await launchApp(server, { user, phone, url: '/me' });
  await screen.findByText('Alerts only while the app is open');
  await pressControl('Send a test alert');

  expect(phone.push.shownNotifications).toMatchObject([{ title: 'Test alert' }]);
});

test('the status says when the server has no provider', async () => {
  const { worker } = await serverWithoutProviders.createPlant();
  await launchAppWithPush(serverWithoutProviders, { user: worker, url: '/me' });

  expect(await screen.findByText(/^Your plant's server isn't set up for push/)).toBeVisible();
});
