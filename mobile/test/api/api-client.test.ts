import { once } from 'node:events';
import { NOW } from '@plant-safety/domain/test/users/user-factory';
import { createApiClient } from '../../src/api/api-client';
import { NetworkError } from '../../src/api/api-errors';

const headers = { 'x-server-time': NOW };

function createClient(fetch) {
  return createApiClient({ fetch, serverUrl: 'https://safety.example.com' });
}

async function rejectOnAbort(_url, { signal }) {
  await once(signal, 'abort');
  throw new Error('aborted');
}

afterEach(() => jest.useRealTimers());

test('query values are encoded, and empty ones are omitted', async () => {
  const client = createClient(async (url) => Response.json(url, { headers }));

  expect(
    await client.requestJson({ path: '/hazards', query: { search: 'a&b', cursor: '', areaId: null, limit: 0 } }),
  ).toBe('https://safety.example.com/hazards?search=a%26b&limit=0');
});

test('an API error keeps its status, code and details', async () => {
  const error = { code: 'invalid_input', message: 'title is empty', details: [{ path: 'title' }] };
  const client = createClient(async () => Response.json(error, { status: 400, headers }));

  await expect(client.requestJson({ path: '/hazards' })).rejects.toMatchObject({ status: 400, ...error });
});

test('a success that does not echo the idempotency key is a network error', async () => {
  const client = createClient(async () => Response.json({}, { headers }));

  await expect(client.requestJson({ path: '/hazards', idempotencyKey: 'key' })).rejects.toThrow(NetworkError);
});

test('a truncated body is a network error', async () => {
  const client = createClient(async () => new Response('{"items":[', { headers }));

  await expect(client.requestJson({ path: '/hazards' })).rejects.toThrow(NetworkError);
});

test('a request times out after 15 s', async () => {
  jest.useFakeTimers();
  const request = createClient(rejectOnAbort).requestJson({ path: '/hazards' });

  jest.advanceTimersByTime(15_000);

  await expect(request).rejects.toThrow(NetworkError);
});

test('an event stream times out after 50 s without a heartbeat', async () => {
  jest.useFakeTimers();
  const stream = createClient(rejectOnAbort).readEvents(jest.fn(), new AbortController().signal);

  jest.advanceTimersByTime(50_000);

  await expect(stream).rejects.toThrow('aborted');
});
