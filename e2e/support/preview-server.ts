import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import path from 'node:path';

const BUILD_DIRECTORY = path.join(__dirname, '../../dev/preview/dist');
const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
  '.css': 'text/css',
};

/** Serves the exported preview. Each path that is not a file gets index.html. */
export async function startPreviewServer() {
  const server = createServer((request, response) => {
    const requestedPath = path.join(BUILD_DIRECTORY, new URL(request.url, 'http://localhost').pathname);
    const isFile = statSync(requestedPath, { throwIfNoEntry: false })?.isFile();
    const filePath = isFile ? requestedPath : path.join(BUILD_DIRECTORY, 'index.html');
    response.setHeader('content-type', CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream');
    createReadStream(filePath).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close() };
}
