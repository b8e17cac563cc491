import { setUpServer } from '../../support/server-setup';
import { createRiskPoint } from '../risk-points/risk-point-fixtures';
import { importFile, listImportErrors, listRecords } from './import-fixtures';

const HEADER = '风险点,区域,可能性（L）,严重性（S）,管控措施,设备,责任人';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

test('a row becomes a risk point with its level, measures, equipment and owner', async () => {
  const equipment = [await plant.addEquipment({ tag: 'P-1' }), await plant.addEquipment({ tag: 'P-2' })];

  await importFile(plant.admin, 'risk-points', [
    HEADER,
    'Leak,Yard,Likely,5.0,"Check seal\nTest alarm",P-1、p-2,Li Wei',
  ]);

  expect(await listRecords(plant, 'risk-points')).toMatchObject([
    {
      score: 20,
      level: 'critical',
      measures: ['Check seal', 'Test alarm'],
      equipmentIds: equipment.map(({ id }) => id),
      ownerId: plant.worker.id,
    },
  ]);
});

test('an update keeps the fields whose cells are empty', async () => {
  const equipmentIds = [(await plant.addEquipment()).id];
  const riskPoint = await createRiskPoint(plant, { equipmentIds, ownerId: plant.worker.id });

  await importFile(plant.admin, 'risk-points', [HEADER, 'Runaway reaction,Pump house,2,5']);

  expect(await listRecords(plant, 'risk-points')).toEqual([
    { ...riskPoint, likelihood: 2, score: 10, level: 'high', version: 2 },
  ]);
});

test('a row cannot update one of two risk points with the same name', async () => {
  await Promise.all([createRiskPoint(plant), createRiskPoint(plant)]);

  const errors = await listImportErrors(plant.admin, 'risk-points', [HEADER, 'Runaway reaction,Pump house,2,5']);

  expect(errors).toEqual(['2 name ambiguous_record']);
});

test('an owner name that two members have is an error', async () => {
  await plant.addMember({ name: 'Li Wei' });

  const errors = await listImportErrors(plant.admin, 'risk-points', [HEADER, 'Leak,Yard,1,1,,,Li Wei']);

  expect(errors).toEqual(['2 owner ambiguous_user']);
});

test.each([
  ['Leak,Yard,6,1', '2 likelihood invalid_rating'],
  ['Leak,Yard,-1,1', '2 likelihood invalid_rating'],
  ['Leak,Yard,1,', '2 severity required'],
  ['Leak,Yard,2,5', '2 measures measure_required'],
  ['Leak,Yard,1,1,,P-9', '2 equipment unknown_equipment'],
  ['Leak,Yard,1,1,,,Nobody', '2 owner unknown_user'],
  ['Leak,Yard,1,1\nleak,yard,1,2', '3 name duplicate_row'],
])('%j reports "%s"', async (line, expectedError) => {
  expect(await listImportErrors(plant.admin, 'risk-points', [HEADER, line])).toEqual([expectedError]);
});
