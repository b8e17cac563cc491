import { SERVER_TIME_HEADER } from '@plant-safety/domain/sync/sync-protocol';
import { reportHazard } from '@plant-safety/server/test/features/hazards/hazard-fixtures';
import { createActivePermit, createDraftPermit } from '@plant-safety/server/test/features/permits/permit-fixtures';
import { createRoute } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { chooseOption, enterText, pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const server = setUpServer();
let plant;

beforeEach(async () => {
  plant = await server.createPlant();
});

async function waitForSharedFile(phone) {
  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  const [{ content, ...file }] = phone.sharedFiles;
  return { ...file, text: Buffer.from(content).toString() };
}

test('a ledger opens in the share sheet', async () => {
  await plant.addEquipment();
  const phone = await launchApp(server, { user: plant.admin, url: '/exports' });

  await pressControl(/^Equipment/);
  await pressControl(/^CSV/, 'radio');
  await pressControl('Export');

  expect(await waitForSharedFile(phone)).toEqual({
    displayName: 'Equipment.csv',
    contentType: 'text/csv',
    text: expect.stringContaining('P-201A,Methanol feed pump,Pump house,Running'),
  });
});

test("an earlier month's hot work permits are shared as one PDF", async () => {
  await createDraftPermit(plant);
  server.clock.setTime('2027-03-15T02:00:00.000Z');
  const phone = await launchApp(server, { user: await server.logInUser(plant.admin), url: '/exports/permits' });

  await chooseOption('Period', 'Jan 2027');
  await chooseOption('Type of work', 'Hot work');
  await pressControl('Export');

  expect(await waitForSharedFile(phone)).toMatchObject({
    displayName: 'Work-permits_Hot-work_2027-01-01_2027-01-31.pdf',
    text: expect.stringMatching(/^%PDF/),
  });
});

test('an error stays on the screen until a choice changes', async () => {
  await launchApp(server, { user: plant.admin, url: '/exports/permits' });
  await pressControl('Export');
  await screen.findByText(/No permits match/);

  await chooseOption('Period', 'Last month');

  expect(screen.queryByText(/No permits match/)).toBeNull();
});

test('a period that ends before it starts cannot be exported', async () => {
  await launchApp(server, { user: plant.admin, url: '/exports/hazards' });

  await chooseOption('Period', 'Choose dates');
  await pressControl(/^To:/);
  await enterText('Simulated picker', '2026-12-01');

  expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
});

test('an export says that it needs a connection', async () => {
  const phone = await launchApp(server, { user: plant.admin, url: '/exports/hazards' });
  phone.setOnline(false);

  await pressControl('Export');

  expect(await screen.findByText('This needs a connection. Try again when you have signal.')).toBeVisible();
});

test('a worker cannot open the exports', async () => {
  await launchApp(server, { user: plant.worker, url: '/exports' });

  expect(await screen.findByText('Not allowed for your role')).toBeVisible();
});

test("a route's labels open in the share sheet", async () => {
  const route = await createRoute(plant);
  const phone = await launchApp(server, { user: plant.admin, url: `/routes/${route.id}` });
  await pressControl('More actions');
  await pressControl('Print QR labels');
  await screen.findByText('2 labels · 1 sheet');

  await pressControl('Print or share PDF');

  expect(await waitForSharedFile(phone)).toMatchObject({ displayName: 'QR-labels_Reactor-round.pdf' });
});

test('a worker shares a permit from its header', async () => {
  const permit = await createDraftPermit(plant);
  const phone = await launchApp(server, { user: plant.worker, url: `/permits/${permit.id}` });

  await pressControl('Print or share PDF');

  expect(await waitForSharedFile(phone)).toMatchObject({ displayName: 'PTW-0001.pdf' });
});

test('a permit whose suspension is unsent is not printed', async () => {
  const permit = await createActivePermit(plant);
  const phone = await launchApp(server, { user: plant.worker, url: `/permits/${permit.id}` });
  const serverError = {
    status: 500,
    ok: false,
    headers: new Map([[SERVER_TIME_HEADER, server.clock.getTime()]]),
    text: async () => JSON.stringify({ code: 'internal_error' }),
  };
  phone.interceptRequest = ({ path }, forward) => (path.endsWith('/suspend') ? serverError : forward());
  await pressControl('Suspend work');
  await pressControl('Gas alarm or smell', 'radio');
  await pressControl('Suspend work');
  await screen.findByText('Others have not been told yet');

  await pressControl('Print or share PDF');

  expect(await screen.findByText(/This record has an item that is not sent yet/)).toBeOnTheScreen();
  expect(phone.sharedFiles).toEqual([]);
});

test('a worker shares a hazard from its menu', async () => {
  const hazard = await reportHazard(plant);
  const phone = await launchApp(server, { user: plant.worker, url: `/hazards/${hazard.id}` });

  await pressControl('More actions');
  await pressControl('Print or share PDF');

  expect(await waitForSharedFile(phone)).toMatchObject({ displayName: 'HZ-0001.pdf' });
});

test("an item's label is shared from its QR code sheet", async () => {
  const equipment = await plant.addEquipment();
  const phone = await launchApp(server, { user: plant.admin, url: `/equipment/${equipment.id}` });

  await pressControl('Show QR code');
  await pressControl('Print label');

  expect(await waitForSharedFile(phone)).toMatchObject({ displayName: 'QR-labels_P-201A.pdf' });
});
