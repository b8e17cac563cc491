import { EventEmitter, once } from 'node:events';
import { waitUntil } from '../support/api-queries';
import { TestServer } from '../support/test-server';
import { openEventStream } from '../sync/event-stream-client';

describe('a request that is running at shutdown', () => {
  let server;
  let writeEvents;
  let requestController;
  let response;
  beforeEach(async () => {
    server = new TestServer();
    writeEvents = new EventEmitter();
    requestController = new AbortController();
    const writeFile = () => {
      writeEvents.emit('start');
      return once(writeEvents, 'end');
    };
    await server.start({ fileStore: { writeFile } });
    const headers = { authorization: `Bearer ${(await server.createPlant()).worker.token}` };
    const body = new FormData();
    body.append('file', new Blob(['%PDF-1.7\n']));
    response = fetch(`${server.url}/files`, { method: 'POST', headers, body, signal: requestController.signal });
    await once(writeEvents, 'start');
  });

  async function stopServerDuringWrite() {
    const shutdown = server.stop();
    await waitUntil(async () => (await server.anonymous.sendRequest('GET', '/health')).status === 503);
    writeEvents.emit('end');
    await shutdown;
  }

  test('gets its response', async () => {
    await stopServerDuringWrite();

    expect((await response).status).toBe(200);
  });

  test('commits although its client has disconnected', async () => {
    requestController.abort();
    await response.catch(() => undefined);
    await stopServerDuringWrite();

    expect(await server.queryDatabase('select id from files')).toHaveLength(1);
  });
});

test('shutdown closes an open event stream', async () => {
  const server = new TestServer();
  await server.start();
  const stream = await openEventStream((await server.createPlant()).worker);

  await server.stop();

  await expect(stream.closed).resolves.toBeUndefined();
});
