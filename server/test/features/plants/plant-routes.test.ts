import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@plant-safety/domain/time/instant';
import { getFailure, listNotificationTitles, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';

const server = setUpServer();
let plant;
let newUser;
beforeEach(async () => {
  plant = await server.createPlant();
  newUser = await server.registerUser({ name: 'Zhao Lei' });
});

function sendJoin(inviteCode = plant.inviteCode, headers = {}) {
  return newUser.sendRequest('POST', '/plants/join', { inviteCode }, headers);
}

describe('creation', () => {
  test('the creator is admin, supervisor and safety officer', async () => {
    expect((await plant.admin.get('/me')).roles).toEqual(['admin', 'supervisor', 'ehs']);
  });

  test('the creator is the plant manager', () => {
    expect(plant.plantManagerId).toBe(plant.admin.id);
  });

  test('a UTC offset is not a time zone', async () => {
    expect(await getFailure(newUser, '/plants', { name: 'Plant', timeZone: '+08:00' })).toBe('400 invalid_time_zone');
  });

  test('one of a concurrent create and join succeeds', async () => {
    const creation = newUser.sendRequest('POST', '/plants', { name: 'Plant', timeZone: 'UTC' });

    expect(await listStatuses([creation, sendJoin()])).toEqual([200, 409]);
  });
});

describe('joining', () => {
  test('gives the worker role', async () => {
    await sendJoin();

    expect(await newUser.get('/me')).toMatchObject({ plantId: plant.id, roles: ['worker'] });
  });

  test('notifies the admins', async () => {
    await sendJoin();

    expect(await listNotificationTitles(plant.admin, newUser.id)).toEqual(['Zhao Lei joined the plant']);
  });

  test('ignores letter case and spaces in the code', async () => {
    expect((await sendJoin([...plant.inviteCode.toLowerCase()].join(' '))).status).toBe(200);
  });

  test('is refused after 7 days', async () => {
    server.clock.advanceTime(7 * DAY_MS + 1);

    expect((await sendJoin()).body.code).toBe('invite_expired');
  });

  test('a repeated request does not reveal the current invite code', async () => {
    const headers = { 'idempotency-key': randomUUID() };
    const { body } = await sendJoin(plant.inviteCode, headers);

    expect((await sendJoin(plant.inviteCode, headers)).body).toEqual({ ...body, inviteCode: undefined });
  });
});

describe('the invite code', () => {
  test('is hidden from a worker', async () => {
    expect(await plant.worker.get(`/plants/${plant.id}`)).not.toHaveProperty('inviteCode');
  });

  test('is invalid after a renewal', async () => {
    await plant.admin.post('/plants/renew-invite');

    expect((await sendJoin()).body.code).toBe('invalid_invite_code');
  });

  test('is mailed with the server address', async () => {
    await plant.admin.post('/plants/send-invite', { email: newUser.email, serverUrl: 'https://safety.example.com' });

    expect(server.mailSender.messages.at(-1).text).toMatch(
      new RegExp(`${plant.inviteCode}.*https://safety.example.com`, 's'),
    );
  });

  test('a mail failure is reported to the admin', async () => {
    jest.spyOn(server.mailSender, 'sendMail').mockRejectedValueOnce(new Error('simulated SMTP failure'));

    expect(await getFailure(plant.admin, '/plants/send-invite', { email: newUser.email })).toBe('409 mail_failed');
  });

  test.each(['renew-invite', 'send-invite'])('%s is forbidden for a worker', async (action) => {
    expect(await getFailure(plant.worker, `/plants/${action}`, { email: newUser.email })).toBe('403 forbidden');
  });
});

describe('settings', () => {
  test('shift start times are sorted and distinct', async () => {
    const { shiftStartTimes } = await plant.admin.patch(`/plants/${plant.id}`, {
      shiftStartTimes: ['16:00', '08:00', '16:00'],
    });

    expect(shiftStartTimes).toEqual(['08:00', '16:00']);
  });

  test('one of two concurrent edits of the same version succeeds', async () => {
    const sendEdit = (name) =>
      plant.admin.sendRequest('PATCH', `/plants/${plant.id}`, { name, version: plant.version });

    expect(await listStatuses([sendEdit('North'), sendEdit('South')])).toEqual([200, 409]);
  });
});
