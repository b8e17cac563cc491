import { HOUR_MS, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { createRound } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { screen } from '@testing-library/react-native';
import { pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();

test('a daily round becomes overdue more than 4 h after its due time', async () => {
  const plant = await server.createPlant();
  const { round } = await createRound(plant);
  server.clock.setTime(round.dueAt);
  await server.advanceTimeAndRunJobs(4 * HOUR_MS + MINUTE_MS);
  await launchApp(server, { user: plant.worker, url: '/rounds' });

  await pressControl('Overdue 1', 'radio');

  expect(await screen.findByRole('button', { name: /Reactor round/ })).toHaveTextContent(/Overdue/);
  expect((await plant.admin.get(`/rounds/${round.id}`)).state).toBe('overdue');
});
