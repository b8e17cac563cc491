import { MINUTE_MS } from '@plant-safety/domain/time/instant';
import { getFailure, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';

const server = setUpServer();
const NEW_PASSWORD = 'battery staple';
let user;
beforeEach(async () => {
  user = await server.registerUser();
});

async function requestCode(email = user.email) {
  await server.anonymous.post('/auth/request-password-reset', { email });
  return server.mailSender.messages.findLast(({ to }) => to === email)?.text.match(/\d{8}/)[0];
}

function sendReset(code, email = user.email) {
  return server.anonymous.sendRequest('POST', '/auth/reset-password', { email, code, password: NEW_PASSWORD });
}

test('a mailed code sets the password', async () => {
  await sendReset(await requestCode());

  expect(await server.anonymous.post('/auth/login', { email: user.email, password: NEW_PASSWORD })).toMatchObject({
    user: { id: user.id },
  });
});

test('a reset ends the existing sessions', async () => {
  await sendReset(await requestCode());

  expect(await getFailure(user, '/me', undefined, 'GET')).toBe('401 no_session');
});

test('one of two concurrent uses of a code succeeds', async () => {
  const code = await requestCode();

  expect(await listStatuses([sendReset(code), sendReset(code)])).toEqual([200, 400]);
});

test.each([
  [10 * MINUTE_MS, 200],
  [10 * MINUTE_MS + 1, 400],
])('a code of age %d ms gets status %d', async (ageMs, expectedStatus) => {
  const code = await requestCode();
  server.clock.advanceTime(ageMs);

  expect((await sendReset(code)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 400],
])('after %d incorrect attempts, the correct code gets status %d', async (attemptCount, expectedStatus) => {
  const code = await requestCode();
  await Promise.all(Array.from({ length: attemptCount }, () => sendReset('incorrect')));

  expect((await sendReset(code)).status).toBe(expectedStatus);
});

test('a new code invalidates the previous one', async () => {
  const previousCode = await requestCode();
  await requestCode();

  expect((await sendReset(previousCode)).body.code).toBe('invalid_reset_code');
});

test('a request for an unknown email succeeds without a mail', async () => {
  expect(await requestCode('unknown@example.com')).toBeUndefined();
});

test('the fourth code request is throttled', async () => {
  await Promise.all([requestCode(), requestCode(), requestCode()]);

  expect(await getFailure(server.anonymous, '/auth/request-password-reset', { email: user.email })).toBe(
    '429 too_many_attempts',
  );
});

describe('a code from an admin', () => {
  let plant;
  beforeEach(async () => {
    plant = await server.createPlant();
  });

  test("resets a member's password", async () => {
    const { code } = await plant.admin.post(`/users/${plant.worker.id}/reset-code`);

    expect((await sendReset(code, plant.worker.email)).status).toBe(200);
  });

  test('cannot be issued by a worker', async () => {
    expect(await getFailure(plant.worker, `/users/${plant.admin.id}/reset-code`)).toBe('403 forbidden');
  });

  test('cannot be issued for a user outside the plant', async () => {
    expect(await getFailure(plant.admin, `/users/${user.id}/reset-code`)).toBe('404 not_found');
  });
});

describe('without a mail sender', () => {
  const serverWithoutMail = setUpServer({ mailSender: null });

  test('a code request is refused', async () => {
    expect(await getFailure(serverWithoutMail.anonymous, '/auth/request-password-reset', { email: user.email })).toBe(
      '409 mail_not_configured',
    );
  });
});
