import { buildCsv, encodeGb18030, listRecords } from '@plant-safety/server/test/features/imports/import-fixtures';
import { createStartedWorkOrder } from '@plant-safety/server/test/features/work-orders/work-order-fixtures';
import { screen, waitFor } from '@testing-library/react-native';
import { chooseOption, pressControl } from '../support/app-actions';
import { launchApp, setUpServer } from '../support/app-launcher';

const PUMP_FILE = buildCsv(['Tag,Name,Area,Status', 'P-201A,Feed pump,Yard,Running']);

const server = setUpServer();
let plant;

beforeEach(async () => {
  plant = await server.createPlant();
});

async function pickFile(content) {
  const phone = await launchApp(server, { user: plant.admin, url: '/imports' });
  phone.documentToPick = { name: 'pumps.csv', content };
  await pressControl('Choose a file');
  return phone;
}

test('the empty equipment list leads through an import to the imported items', async () => {
  const phone = await launchApp(server, { user: plant.admin, url: '/equipment' });
  phone.documentToPick = { name: 'pumps.csv', content: PUMP_FILE };

  await pressControl('Import a spreadsheet');
  await pressControl('Choose a file');
  await pressControl('Import 1 record');
  await pressControl('See equipment');

  expect(await screen.findByText('Feed pump')).toBeOnTheScreen();
});

test('an error shows its row, column and remedy', async () => {
  await pickFile(buildCsv(['Tag,Name,Area', 'P-1,Pump,Yard', '', 'P-1,Pump,Yard']));

  expect(await screen.findByText('Row 4 · Tag')).toBeOnTheScreen();
  expect(screen.getByText('This is already in row 2.')).toBeOnTheScreen();
});

test('undecodable text offers the choice of an encoding', async () => {
  await pickFile(encodeGb18030('位号,名称,区域\nP-1,进料泵,罐区'));

  await chooseOption('Text encoding', 'Chinese Excel (GB18030)');

  expect(await screen.findByText('进料泵')).toBeOnTheScreen();
});

test('a file above the size limit is rejected with that limit', async () => {
  await pickFile(Buffer.alloc(11 * 1024 * 1024));

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
});

test("removing the file deletes the app's copy", async () => {
  const phone = await pickFile(PUMP_FILE);
  await screen.findByText('Ready to import');

  await pressControl('Remove file');

  expect(phone.fileContents.size).toBe(0);
});

test('a row that became invalid after the preview is reported', async () => {
  const { id: equipmentId } = await plant.addEquipment();
  await pickFile(PUMP_FILE);
  await screen.findByText('Ready to import');
  await createStartedWorkOrder(plant, { equipmentId });

  await pressControl('Import 1 record');

  expect(await screen.findByText('Row 2 · Status')).toBeOnTheScreen();
});

test('a retry after a lost response imports once', async () => {
  const phone = await pickFile(PUMP_FILE);
  await screen.findByText('Ready to import');
  const { interceptRequest } = phone;
  phone.interceptRequest = async ({ path }, forward) => {
    const response = await forward();
    if (path === '/imports/equipment') throw new TypeError('connection reset');
    return response;
  };
  await pressControl('Import 1 record');
  await screen.findByText('No answer from the server');
  phone.interceptRequest = interceptRequest;

  await pressControl('Try again');

  await screen.findByText('Import finished');
  expect(await listRecords(plant, 'equipment')).toHaveLength(1);
});

test('the template of the chosen kind opens in the share sheet', async () => {
  const phone = await launchApp(server, { user: plant.admin, url: '/imports?kind=routes' });

  await pressControl('Get the template');

  await waitFor(() => expect(phone.sharedFiles).toMatchObject([{ displayName: 'Inspection-routes_template.xlsx' }]));
});

test('a supervisor cannot open the route import', async () => {
  await launchApp(server, { user: await plant.addMember({ roles: ['supervisor'] }), url: '/imports?kind=routes' });

  expect(await screen.findByText('Not allowed for your role')).toBeOnTheScreen();
});
