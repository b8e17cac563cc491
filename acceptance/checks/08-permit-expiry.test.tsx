import { createActivePermit, WINDOW_MS } from '@plant-safety/server/test/features/permits/permit-fixtures';
import { listPushes, registerPushToken } from '@plant-safety/server/test/features/push/push-fixtures';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();

test("past endAt, the requester's notification opens the expired permit", async () => {
  const plant = await server.createPlant();
  await createActivePermit(plant);
  await server.advanceTimeAndRunJobs(WINDOW_MS + 1);
  await launchApp(server, { user: plant.worker, url: '/notifications' });

  await pressControl(/Stop work: permit expired/);

  expect(await screen.findByText('Expired')).toBeVisible();
});

test('past endAt, the requester gets a push', async () => {
  const plant = await server.createPlant();
  const token = await registerPushToken(plant.worker);
  const permit = await createActivePermit(plant);

  await server.advanceTimeAndRunJobs(WINDOW_MS + 1);

  expect(listPushes(server, token)).toContainEqual(
    expect.objectContaining({ title: 'Stop work: permit expired', recordType: 'permit', recordId: permit.id }),
  );
});
