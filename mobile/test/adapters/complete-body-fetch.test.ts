import { createCompleteBodyFetch } from '../../src/adapters/complete-body-fetch';

function* generateChunks(error = undefined) {
  yield Uint8Array.of(1, 2);
  yield Uint8Array.of(3);
  if (error) throw error;
}

async function downloadBytes(chunks, headers = {}) {
  const fetch = createCompleteBodyFetch(async () => new Response(ReadableStream.from(chunks), { headers }));
  const response = await fetch('/files/1', {});
  return [...new Uint8Array(await response.arrayBuffer())];
}

test.each([{}, { 'content-length': '3' }, { 'content-length': '23', 'content-encoding': 'gzip' }])(
  'a complete body with the headers %j is returned in order',
  async (headers) => {
    expect(await downloadBytes(generateChunks(), headers)).toEqual([1, 2, 3]);
  },
);

test('a body that is shorter than its content-length rejects', async () => {
  await expect(downloadBytes(generateChunks(), { 'content-length': '4' })).rejects.toThrow('body has 3 of 4 bytes');
});

test('a stream error rejects', async () => {
  await expect(downloadBytes(generateChunks(new Error('connection reset')))).rejects.toThrow('connection reset');
});
