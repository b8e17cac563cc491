import { createServer } from 'node:http';
import { pino } from 'pino';
import { createFcmPushSender } from '../../../src/adapters/fcm-push-sender';
import { LoopbackProvider, MAX_PAYLOAD_BYTE_COUNT, PAYLOAD_CHARACTERS, rsaKeys, verifyJwt } from './loopback-provider';
import { buildPushMessage } from './push-fixtures';

const DEVICE_TOKEN = 't'.repeat(163);
const serviceAccount = { project_id: 'test-plant', client_email: 'push@example.com', private_key: rsaKeys.privateKey };

let oauth;
let fcm;
let sender;

/** Sends each request to the loopback server that replaces its host. */
function fetchFromLoopback(url, init) {
  const { host, pathname } = new URL(url);
  const provider = { 'oauth2.googleapis.com': oauth, 'fcm.googleapis.com': fcm }[host];
  if (!provider) throw new Error(`unexpected host ${host}`);
  return fetch(`http://127.0.0.1:${provider.port}${pathname}`, init);
}

beforeEach(async () => {
  oauth = await new LoopbackProvider(createServer(), { access_token: 'access-token', expires_in: 3600 }).start();
  fcm = await new LoopbackProvider(createServer(), { name: 'projects/test-plant/messages/1' }).start();
  sender = createFcmPushSender(
    { serviceAccount, fetch: fetchFromLoopback, timeoutMs: 2000 },
    pino({ level: 'silent' }),
  );
});

afterEach(() => Promise.all([oauth.stop(), fcm.stop()]));

function sendPush(overrides = {}) {
  return sender.sendPush(DEVICE_TOKEN, buildPushMessage(overrides));
}

function buildErrorResponse(code, status, errorCode = undefined) {
  const details = errorCode && [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status: code, body: { error: { code, status, message: status, details } } };
}

test('the message has a notification, flat string data, high priority and a channel', async () => {
  const message = buildPushMessage();
  await sendPush(message);

  expect(JSON.parse(fcm.requests[0].body).message).toEqual({
    token: DEVICE_TOKEN,
    notification: { title: message.title, body: message.body },
    data: { recordType: 'permit', recordId: message.recordId, userId: message.userId, notificationId: message.id },
    android: {
      priority: 'HIGH',
      ttl: '86400s',
      notification: { channel_id: 'tasks', tag: message.id, default_sound: true },
    },
  });
});

test('an urgent push uses the urgent channel', async () => {
  await sendPush({ urgent: true });

  expect(JSON.parse(fcm.requests[0].body).message.android.notification.channel_id).toBe('urgent');
});

test("the request goes to the service account's project with the access token", async () => {
  await sendPush();

  expect(fcm.requests).toMatchObject([
    { path: '/v1/projects/test-plant/messages:send', headers: { authorization: 'Bearer access-token' } },
  ]);
});

test("the OAuth assertion is signed with the service account's key", async () => {
  await sendPush();
  const assertion = new URLSearchParams(oauth.requests[0].body).get('assertion');

  expect(verifyJwt(assertion, rsaKeys.publicKey)).toMatchObject({
    iss: serviceAccount.client_email,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
  });
});

test('concurrent and later pushes share one access token', async () => {
  await Promise.all([sendPush(), sendPush()]);
  await sendPush();

  expect(oauth.requests).toHaveLength(1);
});

test('a rejected access token is replaced for the retry', async () => {
  fcm.nextResponses.push(buildErrorResponse(401, 'UNAUTHENTICATED'));
  await sendPush();
  await sendPush();

  expect(oauth.requests).toHaveLength(2);
});

test.each(PAYLOAD_CHARACTERS)('a long text of %j fits the payload limit', async (character) => {
  await sendPush({ title: character.repeat(5000), body: character.repeat(5000) });

  expect(Buffer.byteLength(fcm.requests[0].body)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTE_COUNT);
});

test.each([
  [404, 'NOT_FOUND', 'UNREGISTERED', 'invalid_token'],
  [404, 'NOT_FOUND', undefined, 'permanent_failure'],
  [400, 'INVALID_ARGUMENT', 'INVALID_ARGUMENT', 'permanent_failure'],
  [403, 'PERMISSION_DENIED', 'SENDER_ID_MISMATCH', 'permanent_failure'],
  [401, 'UNAUTHENTICATED', undefined, 'transient_failure'],
  [429, 'RESOURCE_EXHAUSTED', 'QUOTA_EXCEEDED', 'transient_failure'],
  [503, 'UNAVAILABLE', 'UNAVAILABLE', 'transient_failure'],
])('%d %s with errorCode %s gives %s', async (code, status, errorCode, expectedResult) => {
  fcm.nextResponses.push(buildErrorResponse(code, status, errorCode));

  expect(await sendPush()).toBe(expectedResult);
});

test.each(['timeout', 'reset', { status: 502 }])('the send failure %j is transient', async (failure) => {
  fcm.nextResponses.push(failure);

  expect([await sendPush(), await sendPush()]).toEqual(['transient_failure', 'sent']);
});

test.each(['timeout', { status: 503 }])('the OAuth failure %j is transient', async (failure) => {
  oauth.nextResponses.push(failure);

  expect([await sendPush(), await sendPush()]).toEqual(['transient_failure', 'sent']);
});
