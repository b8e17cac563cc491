import type { FetchFunction, FetchResponse } from '../services/app-services';

async function readCompleteBody({ body, headers }: FetchResponse): Promise<ArrayBuffer> {
  if (!body) return new ArrayBuffer(0);
  const reader = body.getReader();
  const chunks: Uint8Array[] = [];
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) chunks.push(chunk.value);

  const byteCount = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  // The stream ends without an error when the connection fails before the first read.
  const expectedByteCount = headers.get('content-encoding') ? 0 : Number(headers.get('content-length'));
  if (byteCount < expectedByteCount) throw new Error(`body has ${byteCount} of ${expectedByteCount} bytes`);

  const content = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content.buffer;
}

/**
 * On Android, `arrayBuffer` of expo/fetch resolves with the partial body of an interrupted download, so a truncated
 * PDF or export would pass as complete. The returned function rejects instead. A partial JSON text fails to parse.
 */
export function createCompleteBodyFetch(fetch: FetchFunction): FetchFunction {
  return async (url, init) => {
    const response = await fetch(url, init);
    return {
      status: response.status,
      ok: response.ok,
      headers: response.headers,
      // A getter, because expo/fetch creates the stream on first access.
      get body() {
        return response.body;
      },
      text: () => response.text(),
      arrayBuffer: () => readCompleteBody(response),
    };
  };
}
