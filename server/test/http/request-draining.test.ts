import { EventEmitter, once } from 'node:events';
import { waitUntil } from '../support/api-queries';
import { TestServer } from '../support/test-server';
import { openEventStream } from '../sync/event-stream-client';

test('a request that is running at shutdown completes its write', async () => {
  const writeEvents = new EventEmitter();
  const server = new TestServer();
  const writeFile = () => {
    writeEvents.emit('start');
    return once(writeEvents, 'end');
  };
  await server.start({ fileStore: { writeFile } });
  const { worker } = await server.createPlant();
  const response = worker.sendFile('/files', Buffer.from('%PDF-1.7\n'));
  await once(writeEvents, 'start');

  const shutdown = server.stop();
  await waitUntil(async () => (await server.anonymous.sendRequest('GET', '/health')).status === 503);
  writeEvents.emit('end');
  await shutdown;

  expect((await response).status).toBe(200);
});

test('shutdown closes an open event stream', async () => {
  const server = new TestServer();
  await server.start();
  const stream = await openEventStream((await server.createPlant()).worker);

  await server.stop();

  await expect(stream.closed).resolves.toBeUndefined();
});
