import { DAY_MS } from '@plant-safety/domain/time/instant';
import { listNotificationTitles } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { createCertificate, EXPIRED_ON } from './certificate-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

test.each([
  ['2027-01-12T23:59:59+08:00', []],
  ['2027-01-13T00:00:00+08:00', ['Certificate expires on 14 Mar']],
])('at %s the holder of a certificate that expires on 14 March has the reminders %j', async (time, expectedTitles) => {
  const certificate = await createCertificate(plant, { expiresOn: '2027-03-14' });
  server.clock.setTime(time);
  await server.runJobs();

  expect(await listNotificationTitles(plant.worker, certificate.id)).toEqual(expectedTitles);
});

test('concurrent and repeated job runs remind the safety officer once', async () => {
  const certificate = await createCertificate(plant, { expiresOn: EXPIRED_ON });
  await Promise.all([server.runJobs(), server.runJobs()]);
  await server.advanceTimeAndRunJobs(DAY_MS);

  expect(await listNotificationTitles(plant.admin, certificate.id)).toEqual(['Certificate expired on 11 Jan']);
});

test('a superseded certificate causes no reminder', async () => {
  const certificate = await createCertificate(plant, { expiresOn: '2027-02-01' });
  await createCertificate(plant, { expiresOn: '2030-02-01' });
  await server.runJobs();

  expect(await listNotificationTitles(plant.worker, certificate.id)).toEqual([]);
});

test('a corrected expiry date causes a new reminder', async () => {
  const certificate = await createCertificate(plant, { expiresOn: '2027-02-01' });
  await server.runJobs();
  await plant.admin.patch(`/certificates/${certificate.id}`, { expiresOn: '2027-02-02' });
  await server.runJobs();

  expect(await listNotificationTitles(plant.worker, certificate.id)).toContain('Certificate expires on 2 Feb');
});
