import { getFailure } from '../../support/api-queries';
import { manageServerLifecycle } from '../../support/server-lifecycle';
import { TestServer } from '../../support/test-server';
import { listPushes, registerPushToken } from './push-fixtures';

const server = new TestServer();
manageServerLifecycle(server, { pushSenders: { fcm: server.pushSender } });
let user;
let token;
beforeEach(async () => {
  user = await server.registerUser({ language: 'zh-CN' });
  token = await registerPushToken(user);
});

test("a test push is sent in the user's language", async () => {
  await user.post('/me/test-push', { provider: 'fcm', token });

  expect(listPushes(server, token)).toMatchObject([{ title: '测试通知', userId: user.id }]);
});

test("a test push returns the provider's result", async () => {
  server.pushSender.nextResults.push('permanent_failure');

  expect(await user.post('/me/test-push', { provider: 'fcm', token })).toEqual({ result: 'permanent_failure' });
});

test("a test push to another user's token is refused", async () => {
  const otherUser = await server.registerUser();

  expect(await getFailure(otherUser, '/me/test-push', { provider: 'fcm', token })).toBe(
    '409 push_token_not_registered',
  );
});

test('a test push through a provider without settings is refused', async () => {
  await registerPushToken(user, { provider: 'apns', token });

  expect(await getFailure(user, '/me/test-push', { provider: 'apns', token })).toBe('409 push_provider_off');
});
