import { randomUUID } from 'node:crypto';
import { HttpClient } from '@plant-safety/dev-server/src/http-client';
import { PDF_BYTES } from '../features/training/training-fixtures';
import { TestServer } from '../support/test-server';

const server = new TestServer();
let plant;
afterEach(() => server.stop());

async function startWithLimits(rateLimits) {
  await server.start({ rateLimits });
  plant = await server.createPlant();
}

async function repeatRequest(count, sendRequest) {
  const statuses = [];
  for (let index = 0; index < count; index += 1) statuses.push((await sendRequest(index)).status);
  return statuses;
}

function createForgedClient() {
  return new HttpClient(server.url, `${plant.worker.id}.${randomUUID()}`);
}

const getProfile = (client, headers = {}) => client.sendRequest('GET', '/me', undefined, headers);

describe('the request limit', () => {
  beforeEach(() => startWithLimits({ MAX_REQUESTS_PER_MINUTE: 5 }));

  test('answers with an API error and the time until the next window', async () => {
    await repeatRequest(5, () => getProfile(plant.worker));

    const { status, body, headers } = await getProfile(plant.worker);

    expect({ status, code: body.code }).toEqual({ status: 429, code: 'too_many_requests' });
    expect(Number(headers.get('retry-after'))).toBeGreaterThan(0);
    expect(headers.get('x-server-time')).toBe(server.clock.getTime());
  });

  test('covers all sessions of a user', async () => {
    await repeatRequest(5, () => getProfile(plant.worker));

    expect((await getProfile(await server.logInUser(plant.worker))).status).toBe(429);
  });

  test('does not affect another user at the same address', async () => {
    await repeatRequest(10, () => getProfile(plant.worker));

    expect((await getProfile(plant.admin)).status).toBe(200);
  });

  test("is not consumed by forged tokens with the user's id", async () => {
    await repeatRequest(10, () => getProfile(createForgedClient()));

    expect((await getProfile(plant.worker)).status).toBe(200);
  });
});

describe('the limit of token failures', () => {
  beforeEach(() => startWithLimits({ MAX_TOKEN_FAILURES_PER_MINUTE: 2 }));

  test('counts distinct forged tokens together', async () => {
    expect(await repeatRequest(3, () => getProfile(createForgedClient()))).toEqual([401, 401, 429]);
  });

  test('counts a forged token whose request fails validation', async () => {
    expect(await repeatRequest(3, () => createForgedClient().sendRequest('POST', '/areas', {}))).toEqual([
      400, 400, 429,
    ]);
  });

  test('counts a revoked token', async () => {
    await plant.worker.post('/auth/logout');

    expect(await repeatRequest(3, () => getProfile(plant.worker))).toEqual([401, 401, 429]);
  });

  test('does not affect an existing or a new session at the same address', async () => {
    await repeatRequest(3, () => getProfile(createForgedClient()));

    expect((await getProfile(plant.worker)).status).toBe(200);
    expect((await getProfile(await server.logInUser(plant.admin))).status).toBe(200);
  });
});

test.each([
  ['distinguishes the addresses that a trusted proxy forwards', 'loopback', [401, 401]],
  ['ignores X-Forwarded-For from any other peer', '192.0.2.200', [401, 429]],
])('an address limit %s', async (_description, trustedProxies, expectedStatuses) => {
  await startWithLimits({ MAX_TOKEN_FAILURES_PER_MINUTE: 1, TRUSTED_PROXIES: trustedProxies });
  const sendForwardedRequest = (index) => getProfile(createForgedClient(), { 'x-forwarded-for': `192.0.2.${index}` });

  expect(await repeatRequest(2, sendForwardedRequest)).toEqual(expectedStatuses);
});

test('uploads are limited', async () => {
  await startWithLimits({ MAX_UPLOADS_PER_MINUTE: 2 });

  expect(await repeatRequest(3, () => plant.worker.sendFile('/files', PDF_BYTES))).toEqual([200, 200, 429]);
});

test('sign-in attempts are limited across accounts', async () => {
  await startWithLimits({ MAX_LOGINS_PER_MINUTE: 2 });
  const sendLogin = (index) =>
    server.anonymous.sendRequest('POST', '/auth/login', { email: `user${index}@example.com`, password: 'incorrect' });

  expect(await repeatRequest(3, sendLogin)).toEqual([401, 401, 429]);
});

test('registrations are limited', async () => {
  await startWithLimits({ MAX_REGISTRATIONS_PER_HOUR: 2 });

  await expect(server.registerUser()).rejects.toThrow('too_many_requests');
});

test('invite code attempts are limited', async () => {
  await startWithLimits({ MAX_JOINS_PER_HOUR: 2 });
  const user = await server.registerUser();
  const sendCode = (index) => user.sendRequest('POST', '/plants/join', { inviteCode: `CODE${index}` });

  expect(await repeatRequest(3, sendCode)).toEqual([404, 404, 429]);
});

test.each(['/plants/send-invite', '/auth/request-password-reset'])('the mails of %s are limited', async (path) => {
  await startWithLimits({ MAX_MAILS_PER_HOUR: 2 });
  const requestMail = (index) => plant.admin.sendRequest('POST', path, { email: `user${index}@example.com` });

  expect(await repeatRequest(3, requestMail)).toEqual([200, 200, 429]);
});
