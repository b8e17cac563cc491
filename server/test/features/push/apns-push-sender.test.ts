import { createSecureServer } from 'node:http2';
import { pino } from 'pino';
import { createApnsPushSender } from '../../../src/adapters/apns-push-sender';
import {
  createCertificate,
  ecKeys,
  LoopbackProvider,
  MAX_PAYLOAD_BYTE_COUNT,
  PAYLOAD_CHARACTERS,
  rsaKeys,
  verifyJwt,
} from './loopback-provider';
import { buildPushMessage } from './push-fixtures';

const DEVICE_TOKEN = 'ab'.repeat(32);

const certificate = createCertificate();
let apns;
let sender;

beforeEach(async () => {
  apns = await new LoopbackProvider(createSecureServer({ key: rsaKeys.privateKey, cert: certificate })).start();
  sender = createApnsPushSender(
    {
      token: { key: ecKeys.privateKey, keyId: 'KEY1', teamId: 'TEAM1' },
      bundleId: 'com.example.plantsafety',
      address: `localhost:${apns.port}`,
      port: apns.port,
      ca: [certificate],
      requestTimeout: 2000,
    },
    pino({ level: 'silent' }),
  );
});

afterEach(async () => {
  await sender.close();
  await apns.stop();
});

function sendPush(overrides = {}) {
  return sender.sendPush(DEVICE_TOKEN, buildPushMessage(overrides));
}

test('the payload has the alert in aps and the record in the top-level body', async () => {
  const message = buildPushMessage();
  await sendPush(message);

  expect(JSON.parse(apns.requests[0].body)).toEqual({
    aps: {
      alert: { title: message.title, body: message.body },
      sound: 'default',
      'thread-id': message.recordId,
      'interruption-level': 'active',
    },
    body: { recordType: 'permit', recordId: message.recordId, userId: message.userId, notificationId: message.id },
  });
});

test('the request addresses the device and the app, and expires after a day', async () => {
  const message = buildPushMessage({ at: '2027-01-12T02:00:00.500Z' });
  await sendPush(message);

  expect(apns.requests[0].headers).toMatchObject({
    ':method': 'POST',
    ':path': `/3/device/${DEVICE_TOKEN}`,
    'apns-topic': 'com.example.plantsafety',
    'apns-push-type': 'alert',
    'apns-priority': '10',
    'apns-collapse-id': message.id,
    'apns-expiration': String(Date.parse('2027-01-13T02:00:00Z') / 1000),
  });
});

test('the provider token is signed with the key', async () => {
  await sendPush();
  const [, jwt] = apns.requests[0].headers.authorization.split(' ');

  expect(verifyJwt(jwt, ecKeys.publicKey)).toMatchObject({ alg: 'ES256', kid: 'KEY1', iss: 'TEAM1' });
});

test('an urgent push is time-sensitive', async () => {
  await sendPush({ urgent: true });

  expect(JSON.parse(apns.requests[0].body).aps['interruption-level']).toBe('time-sensitive');
});

test.each(PAYLOAD_CHARACTERS)('a long text of %j fits the payload limit', async (character) => {
  await sendPush({ title: character.repeat(5000), body: character.repeat(5000), urgent: true });

  expect(Buffer.byteLength(apns.requests[0].body)).toBeLessThanOrEqual(MAX_PAYLOAD_BYTE_COUNT);
});

test('a truncated text ends with a whole character and an ellipsis', async () => {
  await sendPush({ body: '𠮷'.repeat(5000) });

  expect(JSON.parse(apns.requests[0].body).aps.alert.body).toMatch(/^𠮷+…$/u);
});

test.each([
  [200, undefined, 'sent'],
  [410, 'Unregistered', 'invalid_token'],
  [400, 'BadDeviceToken', 'permanent_failure'],
  [403, 'InvalidProviderToken', 'permanent_failure'],
  [403, 'ExpiredProviderToken', 'transient_failure'],
  [429, 'TooManyRequests', 'transient_failure'],
  [500, 'InternalServerError', 'transient_failure'],
  [503, 'ServiceUnavailable', 'transient_failure'],
])('status %d with reason %s gives %s', async (status, reason, expectedResult) => {
  apns.nextResponses.push({ status, body: reason && { reason } });

  expect(await sendPush()).toBe(expectedResult);
});

test.each(['timeout', 'reset'])('a connection %s is transient, and the retry succeeds', async (failure) => {
  apns.nextResponses.push(failure);

  expect([await sendPush(), await sendPush()]).toEqual(['transient_failure', 'sent']);
});

test('a token that is not hexadecimal is invalid without a request', async () => {
  const result = await sender.sendPush('not/a token', buildPushMessage());

  expect([result, apns.requests]).toEqual(['invalid_token', []]);
});
