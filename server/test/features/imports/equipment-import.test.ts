import { randomUUID } from 'node:crypto';
import { setUpServer } from '../../support/server-setup';
import {
  createAssignedWorkOrder,
  createStartedWorkOrder,
  getEquipmentStatus,
} from '../work-orders/work-order-fixtures';
import {
  buildCsv,
  importFile,
  listEquipmentRows,
  listImportErrors,
  listPumpLines,
  listRecords,
} from './import-fixtures';

const HEADER = 'tag,name,area,status';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

function importEquipment(...lines) {
  return importFile(plant.admin, 'equipment', [HEADER, ...lines]);
}

test('a dry run reports the changes and stores nothing', async () => {
  const result = await importFile(plant.admin, 'equipment?dryRun=true', [HEADER, 'P-1,Pump,Yard']);

  expect(result).toMatchObject({ createdCount: 1, createdAreaNames: ['Yard'], changes: [{ tag: 'P-1' }] });
  expect(await listRecords(plant, 'equipment')).toEqual([]);
  expect(await listRecords(plant, 'areas')).toEqual([plant.area]);
});

test('one invalid row after a full batch stores neither equipment nor areas', async () => {
  const result = await importFile(plant.admin, 'equipment', [...listPumpLines(1200), 'p-0,Pump,Yard']);

  expect(result).toMatchObject({
    createdCount: 0,
    errors: [{ rowNumber: 1202, column: 'tag', code: 'duplicate_row', otherRowNumber: 2 }],
  });
  expect(await listRecords(plant, 'equipment')).toEqual([]);
  expect(await listRecords(plant, 'areas')).toEqual([plant.area]);
});

test('every batch of a large file is stored', async () => {
  await importFile(plant.admin, 'equipment', listPumpLines(2500));

  expect(await importFile(plant.admin, 'equipment', listPumpLines(2500))).toMatchObject({ unchangedCount: 2500 });
});

test('the errors are counted beyond the listed 200', async () => {
  const result = await importEquipment(...Array(250).fill(',Pump,Yard'));

  expect([result.errorCount, result.errors.length]).toEqual([250, 200]);
});

test('a tag in another case updates the stored item', async () => {
  const { id } = await plant.addEquipment();

  const result = await importEquipment('p-201a,Spare pump,PUMP HOUSE,停用');

  expect(result).toMatchObject({ createdCount: 0, updatedCount: 1, createdAreaNames: [] });
  expect(await listRecords(plant, 'equipment')).toMatchObject([
    { id, tag: 'P-201A', name: 'Spare pump', status: 'stopped', version: 2 },
  ]);
});

test('an empty status keeps the stored status and version', async () => {
  const equipment = await plant.addEquipment({ status: 'stopped' });

  await importEquipment('P-201A,Methanol feed pump,Pump house,');

  expect(await listRecords(plant, 'equipment')).toEqual([equipment]);
});

test('the tag of archived equipment creates a new item', async () => {
  await plant.admin.post(`/equipment/${(await plant.addEquipment()).id}/archive`);

  expect(await importEquipment('P-201A,Pump,Pump house')).toMatchObject({ createdCount: 1 });
});

test("another plant's equipment is not matched", async () => {
  const otherPlant = await server.createPlant();
  const equipment = await otherPlant.addEquipment();

  expect(await importEquipment('P-201A,Pump,Pump house')).toMatchObject({ createdCount: 1 });
  expect(await listRecords(otherPlant, 'equipment')).toEqual([equipment]);
});

test('a status that contradicts a started work order is an error', async () => {
  await createStartedWorkOrder(plant, { equipmentId: (await plant.addEquipment()).id });

  const errors = await listImportErrors(plant.admin, 'equipment', [HEADER, 'P-201A,Pump,Pump house,Running']);

  expect(errors).toEqual(['2 status equipment_under_repair']);
});

test('an import concurrent with the start of a work order leaves under_repair', async () => {
  const { id: equipmentId } = await plant.addEquipment();
  const workOrder = await createAssignedWorkOrder(plant, { equipmentId });

  await Promise.all([
    importEquipment('P-201A,Pump,Pump house,Stopped'),
    plant.worker.post(`/work-orders/${workOrder.id}/start`),
  ]);

  expect(await getEquipmentStatus(plant, equipmentId)).toBe('under_repair');
});

test('two concurrent imports create an item once', async () => {
  const results = await Promise.all([importEquipment('P-1,Pump,Yard'), importEquipment('P-1,Pump,Yard')]);

  expect(results.map(({ createdCount }) => createdCount).sort()).toEqual([0, 1]);
});

test('a repeated Idempotency-Key returns the first result and keeps a later edit', async () => {
  const formData = new FormData();
  formData.append('file', new Blob([buildCsv([HEADER, 'P-1,Pump,Yard'])]));
  const headers = { 'idempotency-key': randomUUID() };
  const firstResponse = await plant.admin.sendRequest('POST', '/imports/equipment', formData, headers);
  await importEquipment('P-1,Spare pump,Yard');

  const response = await plant.admin.sendRequest('POST', '/imports/equipment', formData, headers);

  expect(response.body).toEqual(firstResponse.body);
  expect(await listEquipmentRows(plant)).toEqual([['P-1', 'Spare pump', 'Yard']]);
});

describe('roles', () => {
  test('a supervisor creates areas through an import only', async () => {
    const supervisor = await plant.addMember({ roles: ['supervisor'] });

    await importFile(supervisor, 'equipment', [HEADER, 'P-1,Pump,Yard']);

    expect(await listEquipmentRows(plant)).toEqual([['P-1', 'Pump', 'Yard']]);
    expect(await supervisor.sendRequest('POST', '/areas', { name: 'Dock' })).toMatchObject({ status: 403 });
  });

  test.each([
    ['worker', 'equipment'],
    ['supervisor', 'risk-points'],
    ['supervisor', 'routes?dryRun=true'],
    ['supervisor', 'courses'],
  ])('a %s cannot import %s', async (role, kind) => {
    const member = await plant.addMember({ roles: [role] });

    expect(await importFile(member, kind, [HEADER])).toMatchObject({ status: 403 });
  });

  test('create_imported_areas refuses a worker', async () => {
    const statement = `set role plant_safety_app; set app.plant_id = '${plant.id}'; set app.roles = 'worker';
      select create_imported_areas(array[gen_random_uuid()], array['Yard'], now())`;

    await expect(server.queryDatabase(statement)).rejects.toThrow('does not permit an import');
  });
});
