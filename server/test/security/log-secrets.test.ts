import { HttpClient } from '@plant-safety/dev-server/src/http-client';
import { pino } from 'pino';
import { reportHazard } from '../features/hazards/hazard-fixtures';
import { registerPushToken } from '../features/push/push-fixtures';
import { waitUntil } from '../support/api-queries';
import { setUpServer } from '../support/server-setup';

const PASSWORD = 'secret passphrase';

let log = '';
const rejectedMails = [];
const server = setUpServer({
  logger: pino({ level: 'trace' }, { write: (line) => (log += line) }),
  mailSender: {
    async sendMail(message) {
      rejectedMails.push(message);
      throw Object.assign(new Error('SMTP connection refused'), { mail: message });
    },
  },
  pushSenders: {
    fcm: {
      sendPush: (token) => Promise.reject(Object.assign(new Error('FCM connection refused'), { token })),
      close: async () => {},
    },
  },
});
let plant;
beforeEach(async () => {
  log = '';
  plant = await server.createPlant();
});

/** Waits until the log contains `expectedText`. */
async function listLoggedSecrets(expectedText, secrets) {
  await waitUntil(() => log.includes(expectedText));
  const commonSecrets = [server.password, plant.admin.token, plant.worker.token, plant.inviteCode, '$argon2'];
  return [...commonSecrets, ...secrets].filter((secret) => log.includes(secret));
}

test('an incorrect password is not logged', async () => {
  await server.anonymous.sendRequest('POST', '/auth/login', { email: plant.worker.email, password: PASSWORD });

  expect(await listLoggedSecrets('"status":401', [PASSWORD])).toEqual([]);
});

test('a password in malformed JSON is not logged', async () => {
  const headers = { 'content-type': 'application/json' };
  await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body: `{"password":"${PASSWORD}",` });

  expect(await listLoggedSecrets('"status":400', [PASSWORD])).toEqual([]);
});

test('a refused token is not logged', async () => {
  await new HttpClient(server.url, 'refused-token').sendRequest('GET', '/me');

  expect(await listLoggedSecrets('"status":401', ['refused-token'])).toEqual([]);
});

test('the query string of an unknown route is not logged', async () => {
  await plant.worker.sendRequest('GET', '/unknown?token=query-token');

  expect(await listLoggedSecrets('"status":404', ['query-token'])).toEqual([]);
});

test('a password reset logs neither its code nor the new password', async () => {
  const { code } = await plant.admin.post(`/users/${plant.worker.id}/reset-code`);
  const { token } = await server.anonymous.post('/auth/reset-password', {
    email: plant.worker.email,
    code,
    password: PASSWORD,
  });

  expect(await listLoggedSecrets('/auth/reset-password', [code, token, PASSWORD])).toEqual([]);
});

test('a failed reset mail is logged without its code', async () => {
  await server.anonymous.post('/auth/request-password-reset', { email: plant.worker.email });

  expect(await listLoggedSecrets('SMTP connection refused', rejectedMails.at(-1).text.match(/\d{8}/))).toEqual([]);
});

test('a failed invitation is logged without the invite code', async () => {
  await plant.admin.sendRequest('POST', '/plants/send-invite', { email: 'invitee@example.com' });

  expect(await listLoggedSecrets('SMTP connection refused', [plant.inviteCode])).toEqual([]);
});

test('a failed push is logged without its token', async () => {
  const pushToken = await registerPushToken(plant.admin);
  await reportHazard(plant);
  await server.runJobs();

  expect(await listLoggedSecrets('FCM connection refused', [pushToken])).toEqual([]);
});

test('a database error is logged without the password hash in its row', async () => {
  await server.queryDatabase('alter table credentials add constraint always_fails check (false) not valid');
  await expect(server.registerUser({ password: PASSWORD })).rejects.toThrow('internal_error');
  await server.queryDatabase('alter table credentials drop constraint always_fails');

  expect(await listLoggedSecrets('always_fails', [PASSWORD])).toEqual([]);
});
