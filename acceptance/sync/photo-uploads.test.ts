import { randomUUID } from 'node:crypto';
import { PHOTO_BYTES } from '@plant-safety/mobile/test/support/fake-device';
import { reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { waitUntil } from '@plant-safety/server/test/support/api-queries';
import { setUpServer } from '@plant-safety/server/test/support/server-setup';
import { setUpPhones } from './sync-phone';

const server = setUpServer();
const openPhone = setUpPhones(server);
let plant;
let phone;
beforeEach(async () => {
  plant = await server.createPlant();
  phone = await openPhone(plant.worker);
});

async function getDownloadStatus(photoUrl) {
  return (await plant.admin.sendRequest('GET', photoUrl)).status;
}

function failUploads() {
  phone.interceptRequest = ({ path }, forward) =>
    path === '/files' ? Promise.reject(new TypeError('connection reset')) : forward();
}

function restoreConnection() {
  phone.interceptRequest = (_request, forward) => forward();
  return phone.drainOutbox();
}

async function discardRejectedHazard(photoUrls) {
  await phone.queueHazard({ photoUrls, areaId: randomUUID() });
  await phone.synchronize();
  await phone.session.discardCommand(phone.commands.findLast(({ status }) => status === 'rejected'));
}

describe('when the connection drops during the fifth of six photos', () => {
  let hazardId;
  let uploadCount;
  beforeEach(async () => {
    uploadCount = 0;
    phone.interceptRequest = ({ path }, forward) => {
      if (path !== '/files' || ++uploadCount !== 5) return forward();
      phone.setOnline(false);
      throw new TypeError('connection reset');
    };
    hazardId = await phone.queueHazard({ photoUrls: Array.from({ length: 6 }, () => phone.capturePhoto()) });
    await waitUntil(() => uploadCount === 5);
  });

  test('the text has arrived', async () => {
    expect(await plant.admin.get(`/hazards/${hazardId}`)).toMatchObject({ title: 'Acid on the floor' });
  });

  test('two photos are sent after reconnecting', async () => {
    await phone.drainOutbox();

    expect(uploadCount).toBe(5 + 2);
  });
});

test('an uploaded photo is deleted from the phone', async () => {
  await phone.queueHazard({ photoUrls: [phone.capturePhoto()] });
  await phone.drainOutbox();

  expect(phone.fileContents.size).toBe(0);
});

test('the outbox stores no path, so the document directory can move', async () => {
  phone.setOnline(false);
  await phone.queueHazard({ photoUrls: [phone.capturePhoto()] });

  expect(JSON.stringify(phone.commands)).not.toContain('file://');
});

describe('a lost photo', () => {
  const lostPhoto = { name: 'file.upload', status: 'rejected', errorCode: 'photo_lost' };

  test('is reported when its file vanishes in the queue', async () => {
    phone.setOnline(false);
    await phone.queueHazard({ photoUrls: [phone.capturePhoto()] });
    phone.fileContents.clear();
    await phone.drainOutbox();

    expect(phone.commands).toMatchObject([lostPhoto]);
  });

  test('is reported when its file vanishes before the form is submitted', async () => {
    const photoUrls = [phone.capturePhoto()];
    phone.fileContents.clear();
    await phone.queueHazard({ photoUrls });
    await phone.drainOutbox();

    expect(phone.commands).toMatchObject([lostPhoto]);
  });
});

describe('a photo that is copied from another record', () => {
  test('is not lost when it is already uploaded', async () => {
    const photoUrls = [phone.capturePhoto()];
    await phone.queueHazard({ photoUrls });
    await phone.drainOutbox();
    await phone.queueHazard({ photoUrls });
    await phone.drainOutbox();

    expect(phone.commands).toEqual([]);
  });

  test('is not lost while another phone has yet to upload it', async () => {
    const { photoUrls } = await reportHazard(plant, { photoUrls: [`/files/${randomUUID()}`] });
    await phone.synchronize();
    await phone.queueHazard({ photoUrls });
    await phone.drainOutbox();

    expect(phone.commands).toEqual([]);
  });

  test('is not lost when its record is outside the working set', async () => {
    const { body: file } = await plant.admin.sendFile('/files', PHOTO_BYTES);
    await phone.queueHazard({ photoUrls: [file.url] });
    await phone.drainOutbox();

    expect(phone.commands).toEqual([]);
  });
});

describe('discarding a command', () => {
  beforeEach(failUploads);

  test('deletes its photo', async () => {
    await discardRejectedHazard([phone.capturePhoto()]);

    expect(phone.fileContents.size).toBe(0);
    expect(phone.commands).toEqual([]);
  });

  test.each([
    ['a record on the server', {}],
    ['another unsent command', { areaId: randomUUID() }],
  ])('keeps a photo that %s references', async (_description, overrides) => {
    const photoUrl = phone.capturePhoto();
    await phone.queueHazard({ photoUrls: [photoUrl], ...overrides });
    await discardRejectedHazard([photoUrl]);
    await restoreConnection();

    expect(await getDownloadStatus(photoUrl)).toBe(200);
  });
});

describe('deleting a draft', () => {
  let photoUrls;
  beforeEach(async () => {
    phone.setOnline(false);
    photoUrls = [phone.capturePhoto()];
    await phone.session.drafts.saveDraft('hazard', { photoUrls });
  });

  test('deletes its photo', async () => {
    await phone.session.drafts.deleteDraft('hazard');

    expect(phone.fileContents.size).toBe(0);
  });

  test('keeps a photo that is queued', async () => {
    await phone.queueHazard({ photoUrls });
    await phone.session.drafts.deleteDraft('hazard');

    expect(phone.fileContents.size).toBe(1);
  });

  test('keeps a photo that another draft references', async () => {
    await phone.session.drafts.saveDraft('checkpoint', { photoUrls });
    await phone.session.drafts.deleteDraft('hazard');

    expect(phone.fileContents.size).toBe(1);
  });
});
