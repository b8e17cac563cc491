import { DAY_MS, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { getFailure, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';

const server = setUpServer();
let user;
beforeEach(async () => {
  user = await server.registerUser();
});

function sendLogin(password, email = user.email) {
  return server.anonymous.sendRequest('POST', '/auth/login', { email, password });
}

function sendFailedLogins(count) {
  return listStatuses(Array.from({ length: count }, () => sendLogin('incorrect')));
}

describe('registration', () => {
  test('the token starts with the user id', () => {
    expect(user.token).toMatch(new RegExp(`^${user.id}\\.[\\w-]{43}$`));
  });

  test('a new user cannot read plant records', async () => {
    expect(await getFailure(user, '/hazards', undefined, 'GET')).toBe('403 no_plant');
  });

  test('an email is unique in any letter case', async () => {
    const input = { name: 'Li Na', email: user.email.toUpperCase(), password: server.password };

    expect(await getFailure(server.anonymous, '/auth/register', input)).toBe('409 duplicate_email');
  });

  test('a password of 7 characters is refused', async () => {
    const input = { name: 'Li Na', email: 'li.na@example.com', password: '1234567' };

    expect(await getFailure(server.anonymous, '/auth/register', input)).toBe('400 invalid_input');
  });

  test('the password is stored as an argon2id hash', async () => {
    const [row] = await server.queryDatabase('select password_hash from credentials where user_id = $1', [user.id]);

    expect(row.password_hash).toMatch(/^\$argon2id\$/);
  });

  test('the token is stored as a hash', async () => {
    const [row] = await server.queryDatabase('select token_hash from sessions where user_id = $1', [user.id]);

    expect(row.token_hash).toMatch(/^[0-9a-f]{64}$/);
  });
});

describe('sign-in', () => {
  test('an unknown email and an incorrect password get the same error', async () => {
    const { body } = await sendLogin('incorrect', 'unknown@example.com');

    expect(await sendLogin('incorrect')).toMatchObject({ status: 401, body });
  });

  test('concurrent attempts beyond the tenth are throttled', async () => {
    expect(await sendFailedLogins(12)).toEqual([...Array(10).fill(401), 429, 429]);
  });

  test.each([
    [14, 429],
    [15, 200],
  ])('%d minutes after 10 failures, the correct password gets status %d', async (minutes, expectedStatus) => {
    await sendFailedLogins(10);
    server.clock.advanceTime(minutes * MINUTE_MS);

    expect((await sendLogin(server.password)).status).toBe(expectedStatus);
  });

  test('throttling one account does not affect another', async () => {
    const otherUser = await server.registerUser();
    await sendFailedLogins(11);

    expect((await sendLogin(server.password, otherUser.email)).status).toBe(200);
  });

  test('a success resets the failure count', async () => {
    await sendFailedLogins(9);
    await sendLogin(server.password);

    expect(await sendFailedLogins(1)).toEqual([401]);
  });
});

describe('sessions', () => {
  test('sign-out revokes the token', async () => {
    await user.post('/auth/logout');

    expect(await getFailure(user, '/me', undefined, 'GET')).toBe('401 no_session');
  });

  test("sign-out keeps the user's other sessions", async () => {
    const secondPhone = await server.logInUser(user);
    await user.post('/auth/logout');

    expect(await secondPhone.get('/me')).toMatchObject({ id: user.id });
  });

  test('a session expires after 30 days without use', async () => {
    server.clock.advanceTime(30 * DAY_MS + 1);

    expect(await getFailure(user, '/me', undefined, 'GET')).toBe('401 no_session');
  });

  test('a request renews the session', async () => {
    server.clock.advanceTime(20 * DAY_MS);
    await user.get('/me');
    server.clock.advanceTime(20 * DAY_MS);

    expect(await user.get('/me')).toMatchObject({ id: user.id });
  });

  test('a push token belongs to the session that registered it last', async () => {
    const nextUser = await server.registerUser();
    for (const client of [user, nextUser]) await client.put('/me/push-token', { provider: 'fcm', token: 'shared' });

    expect(await server.queryDatabase("select user_id from sessions where push_token = 'shared'")).toEqual([
      { user_id: nextUser.id },
    ]);
  });
});

test('a profile update changes the name and ignores roles', async () => {
  await user.patch('/me', { name: '李娜', roles: ['admin'] });

  expect(await user.get('/me')).toMatchObject({ name: '李娜', roles: [] });
});
