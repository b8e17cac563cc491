import { getFailure } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';

const server = setUpServer();
let plant;
let notificationPath;
beforeEach(async () => {
  plant = await server.createPlant();
  const { items } = await plant.admin.get('/notifications');
  notificationPath = `/notifications/${items[0].id}`;
});

test('the recipient marks a notification as read', async () => {
  await plant.admin.post(`${notificationPath}/read`);

  expect(await plant.admin.get(notificationPath)).toMatchObject({ read: true });
});

test('another member cannot read it', async () => {
  expect(await getFailure(plant.worker, notificationPath, undefined, 'GET')).toBe('404 not_found');
});

test('another member cannot mark it', async () => {
  expect(await getFailure(plant.worker, `${notificationPath}/read`)).toBe('404 not_found');
});
