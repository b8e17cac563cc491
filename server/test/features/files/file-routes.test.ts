import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTE_COUNT } from '@plant-safety/domain/files/file-schema';
import sharp from 'sharp';
import { getFailure } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';

const server = setUpServer();
let plant;
beforeAll(async () => {
  plant = await server.createPlant();
});

function createImage(format, width = 960, height = 640) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } })
    .toFormat(format)
    .toBuffer();
}

function createPdf(byteCount = 100) {
  return Buffer.concat([Buffer.from('%PDF-1.7\n')], byteCount);
}

async function uploadFile(content, id = randomUUID()) {
  return (await plant.worker.sendFile(`/files?id=${id}`, content)).body;
}

test.each([
  ['image/jpeg', () => createImage('jpeg')],
  ['image/png', () => createImage('png')],
  ['application/pdf', () => createPdf()],
])('content of type %s is served with that type', async (expectedType, createContent) => {
  const { url } = await uploadFile(await createContent());

  expect((await plant.admin.sendRequest('GET', url)).headers.get('content-type')).toBe(expectedType);
});

test('a second upload of an id keeps the first content', async () => {
  const { id, url } = await uploadFile(createPdf(100));
  await uploadFile(createPdf(200), id);

  expect(await plant.admin.get(url)).toEqual(createPdf(100));
});

test('a thumbnail fits 480 pixels', async () => {
  const { url } = await uploadFile(await createImage('png'));

  expect(await sharp(await plant.admin.get(`${url}?size=thumbnail`)).metadata()).toMatchObject({
    width: 480,
    height: 320,
  });
});

test('a file of exactly 25 MB is accepted', async () => {
  expect(await uploadFile(createPdf(MAX_FILE_BYTE_COUNT))).toHaveProperty('url');
});

test.each([
  ['an HTML page', 400, 'unsupported_file_type', () => Buffer.from('<html></html>')],
  ['an empty file', 400, 'unsupported_file_type', () => Buffer.alloc(0)],
  ['a truncated image', 400, 'unreadable_image', async () => (await createImage('jpeg')).subarray(0, 100)],
  ['an image above 50 megapixels', 413, 'image_too_large', () => createImage('jpeg', 7100, 7100)],
  ['a file above 25 MB', 413, 'file_too_large', () => createPdf(MAX_FILE_BYTE_COUNT + 1)],
])('%s gets %d %s', async (_description, status, code, createContent) => {
  expect(await plant.worker.sendFile('/files', await createContent())).toMatchObject({ status, body: { code } });
});

test('a JSON body is invalid input', async () => {
  expect(await getFailure(plant.worker, '/files')).toBe('400 invalid_input');
});

test('a download requires a session', async () => {
  const { url } = await uploadFile(createPdf());

  expect(await getFailure(server.anonymous, url, undefined, 'GET')).toBe('401 no_session');
});

test('a file is not found from another plant', async () => {
  const { url } = await uploadFile(createPdf());
  const otherPlant = await server.createPlant();

  expect(await getFailure(otherPlant.admin, url, undefined, 'GET')).toBe('404 not_found');
});
