import { createHandover } from '@plant-safety/server/test/features/handovers/handover-fixtures';
import { reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { createActivePermit } from '@plant-safety/server/test/features/permits/permit-fixtures';
import { screen } from '@testing-library/react-native';
import { enterText, pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

test('a handover written at 08:05 covers the night shift', async () => {
  server.clock.setTime('2027-01-13T08:05:00+08:00');
  await launchApp(server, { user: plant.worker, url: '/handovers/new' });
  await enterText('Note for the next shift', 'Steady all night');
  await pressControl('Hand over');

  expect(await screen.findByText('Night shift · 12 Jan · 20:00 to 08:00')).toBeVisible();
});

test('offline, the form keeps the note and asks for a connection', async () => {
  const phone = await launchApp(server, { user: plant.worker, url: '/handovers/new' });
  phone.setOnline(false);
  await enterText('Note for the next shift', 'Steady all night');
  await pressControl('Hand over');
  await screen.findByText(/This needs a connection/);

  expect(screen.getByDisplayValue('Steady all night')).toBeVisible();
});

test('the incoming person accepts a handover from Home', async () => {
  const handover = await createHandover(plant, { author: plant.admin });
  await launchApp(server, { user: plant.worker });
  await pressControl(/Awaiting acceptance/);
  await pressControl('Accept handover');
  await screen.findByText('Accepted 10:00');

  expect((await plant.admin.get(`/handovers/${handover.id}`)).acceptorId).toBe(plant.worker.id);
});

test('an item of the summary opens its record', async () => {
  await reportHazard(plant, { grade: 'major', description: 'Two drops a second' });
  const handover = await createHandover(plant);
  await launchApp(server, { user: plant.admin, url: `/handovers/${handover.id}` });
  await pressControl(/Methanol drip/);

  expect(await screen.findByText('Two drops a second')).toBeVisible();
});

test('the incoming person sees a suspension that followed the handover', async () => {
  const permit = await createActivePermit(plant);
  const handover = await createHandover(plant);
  await plant.worker.post(`/permits/${permit.id}/suspend`, { note: 'Smell of solvent' });
  await launchApp(server, { user: plant.admin, url: `/handovers/${handover.id}` });
  await screen.findByText('New since this was written');

  expect(screen.getByText('Suspended')).toBeVisible();
});
