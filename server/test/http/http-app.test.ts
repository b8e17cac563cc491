import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { setUpServer } from '../support/server-setup';

const logLines = [];
const server = setUpServer({
  logger: pino({}, { write: (line) => logLines.push(line) }),
  fileStore: { writeFile: () => Promise.reject(new Error('ENOSPC in /srv/files')) },
});
let plant;
beforeAll(async () => {
  plant = await server.createPlant();
});

function sendText(method, path, body = undefined, contentType = 'application/json') {
  return fetch(server.url + path, {
    method,
    body,
    headers: { authorization: `Bearer ${plant.admin.token}`, 'content-type': contentType },
  });
}

describe.each([
  ['malformed JSON', 400, 'invalid_input', ['POST', '/areas', '{']],
  ['a JSON array', 400, 'invalid_input', ['POST', '/areas', '[]']],
  ['a NUL character', 400, 'invalid_character', ['POST', '/areas', '{"name":"a\\u0000"}']],
  ['an id that is not a UUID', 400, 'invalid_input', ['GET', '/areas/1']],
  ['a malformed URL', 400, 'invalid_input', ['GET', '/areas/%zz']],
  ['an unknown id', 404, 'not_found', ['GET', `/areas/${randomUUID()}`]],
  ['an unknown route', 404, 'not_found', ['GET', '/unknown']],
  ['a body above 1 MB', 413, 'too_large', ['POST', '/areas', ' '.repeat(1024 * 1024 + 1)]],
  ['an XML body', 415, 'invalid_input', ['POST', '/areas', '<area/>', 'application/xml']],
])('the response to %s', (_description, expectedStatus, code, request) => {
  test(`is ${expectedStatus} ${code}`, async () => {
    const response = await sendText(...request);

    expect(response.status).toBe(expectedStatus);
    expect(await response.json()).toMatchObject({ code, message: expect.any(String) });
  });

  test('has the server time, which marks it as an API response', async () => {
    expect((await sendText(...request)).headers.get('x-server-time')).toBe(server.clock.getTime());
  });
});

test('a command without parameters accepts an empty JSON body', async () => {
  expect((await sendText('POST', '/plants/renew-invite')).status).toBe(200);
});

test('an unexpected error reveals no internal detail', async () => {
  const { status, body } = await plant.admin.sendFile('/files', Buffer.from('%PDF-1.7\n'));

  expect({ status, body }).toEqual({ status: 500, body: { code: 'internal_error', message: 'internal error' } });
});

test('the log has no password, token or search text', async () => {
  const { token } = await server.logInUser(plant.worker);
  await plant.admin.get('/users?search=confidential');
  await server.anonymous.get('/health');

  const secrets = [server.password, token, plant.admin.token, 'confidential'];
  expect(secrets.filter((secret) => logLines.join().includes(secret))).toEqual([]);
});

test('responses forbid caching', async () => {
  expect((await plant.admin.sendRequest('GET', '/areas')).headers.get('cache-control')).toBe('no-store');
});

describe('the OpenAPI document', () => {
  test('describes a request body from its schema', async () => {
    const { paths } = await server.anonymous.get('/openapi.json');

    expect(paths['/hazards'].post.requestBody.content['application/json'].schema.required).toEqual([
      'title',
      'grade',
      'areaId',
    ]);
  });

  test('marks a public route as needing no session', async () => {
    const { paths } = await server.anonymous.get('/openapi.json');

    expect(paths['/auth/login'].post.security).toEqual([]);
  });
});
