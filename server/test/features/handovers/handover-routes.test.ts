import { DAY_MS } from '@plant-safety/domain/time/instant';
import { getFailure, listNotificationTitles, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { buildHandoverInput, createHandover } from './handover-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

test('a handover notifies its recipient', async () => {
  const handover = await createHandover(plant, { author: plant.admin, recipientId: plant.worker.id });

  expect(await listNotificationTitles(plant.worker, handover.id)).toEqual(['Shift handover to accept']);
});

test("a handover without a recipient notifies the area's supervisors", async () => {
  const handover = await createHandover(plant);

  expect(await listNotificationTitles(plant.admin, handover.id)).toEqual(['Shift handover to accept']);
});

test.each([
  ['an empty note', () => ({ note: '' }), '400 invalid_input'],
  ['its author as the recipient', () => ({ recipientId: plant.worker.id }), '400 recipient_is_author'],
  ['an old shift', () => ({ shiftStartAt: '2027-01-01T08:00:00+08:00' }), '409 shift_unavailable'],
])('a handover with %s is refused', async (_description, getFields, expectedFailure) => {
  expect(await getFailure(plant.worker, '/handovers', buildHandoverInput(plant, getFields()))).toBe(expectedFailure);
});

test('one of two concurrent handovers of an area and shift succeeds', async () => {
  const requests = [plant.worker, plant.admin].map((user) =>
    user.sendRequest('POST', '/handovers', buildHandoverInput(plant)),
  );

  expect(await listStatuses(requests)).toEqual([200, 409]);
});

describe('acceptance', () => {
  let handover, path;
  beforeEach(async () => {
    handover = await createHandover(plant);
    path = `/handovers/${handover.id}/accept`;
  });

  test('it records the person and the time', async () => {
    await plant.admin.post(path);

    expect((await plant.worker.get('/handovers?state=accepted&search=pump')).items).toEqual([
      { ...handover, state: 'accepted', acceptorId: plant.admin.id, acceptedAt: server.clock.getTime() },
    ]);
  });

  test('it notifies the author', async () => {
    await plant.admin.post(path);

    expect(await listNotificationTitles(plant.worker, handover.id)).toEqual(['Handover accepted']);
  });

  test('the author cannot accept', async () => {
    expect(await getFailure(plant.worker, path)).toBe('403 forbidden');
  });

  test('a member of another plant cannot accept', async () => {
    expect(await getFailure((await server.createPlant()).admin, path)).toBe('404 not_found');
  });

  test('one of two concurrent acceptances succeeds', async () => {
    const users = [plant.admin, await plant.addMember()];

    expect(await listStatuses(users.map((user) => user.sendRequest('POST', path, {})))).toEqual([200, 409]);
  });

  test('after 7 days, only an unaccepted handover is in the working set', async () => {
    await plant.admin.post(path);
    const unacceptedHandover = await createHandover(plant);
    server.clock.advanceTime(8 * DAY_MS);

    const { changes } = await plant.admin.get('/changes');

    expect(changes.filter(({ recordType }) => recordType === 'handover')).toMatchObject([
      { recordId: unacceptedHandover.id },
    ]);
  });
});
