import { setUpServer } from '../../support/server-setup';
import { createLinkedRound } from '../process-cards/process-card-fixtures';
import { createRiskPoint } from '../risk-points/risk-point-fixtures';
import { importFile, listImportErrors, listRecords } from './import-fixtures';
import { buildXlsx } from './workbook-fixtures';

const HEADER = 'Route;Area;Frequency;Checkpoint;Min;Max;Equipment;Type';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function importRoute(...lines) {
  const result = await importFile(plant.admin, 'routes', [HEADER, ...lines]);
  const [route] = await listRecords(plant, 'routes');
  return { result, route };
}

test('rows below a route become its checkpoints, with decimal commas', async () => {
  const { id: equipmentId } = await plant.addEquipment();

  const { route } = await importRoute('Pumps;Yard;每4小时;Pressure;-0,5;1,25;p-201a', ';;;No leak;/;/');

  expect(route).toMatchObject({
    frequency: 'interval',
    intervalHours: 4,
    checkpoints: [
      { name: 'Pressure', kind: 'numeric', min: -0.5, max: 1.25, equipmentId, qrCode: 'P-201A' },
      { name: 'No leak', kind: 'boolean' },
    ],
  });
});

test('an imported route has rounds at once', async () => {
  const { route } = await importRoute('Pumps;Yard;Daily;No leak');

  expect(await listRecords(plant, 'rounds')).toContainEqual(expect.objectContaining({ routeId: route.id }));
});

test("a workbook's time and percentage cells are read as displayed", async () => {
  const { id: riskPointId } = await createRiskPoint(plant);
  const timeCell = { value: (16 * 60 + 20) / 1440, format: 'h:mm' };
  const content = buildXlsx({
    Sheet1: [
      ['Route', 'Area', 'How often', 'Due on', 'Due by', 'Inspectors', 'Checkpoint', 'Max', 'Risk point'],
      [
        'Tanks',
        'Yard',
        'Weekly',
        '星期五',
        timeCell,
        'Li Wei',
        'Level',
        { value: 0.85, format: '0%' },
        'Runaway reaction',
      ],
    ],
  });

  await importFile(plant.admin, 'routes', content);

  expect(await listRecords(plant, 'routes')).toMatchObject([
    { dueWeekday: 5, dueTime: '16:20', assigneeIds: [plant.worker.id], checkpoints: [{ max: 85, riskPointId }] },
  ]);
});

test('merged cells apply to each of their rows, also in a header of two rows', async () => {
  const mergeRows = (value) => ({ value, rowSpan: 2 });
  const content = buildXlsx({
    Cover: [['2027']],
    Routes: [
      [...['路线', '区域', '频次', '检查点'].map(mergeRows), { value: '控制指标', columnSpan: 2 }, null],
      [null, null, null, null, '下限', '上限'],
      [...['Pumps', 'Yard', 'Daily'].map(mergeRows), 'Bearing A', 10, mergeRows(70)],
      [null, null, null, 'Bearing B', 20, null],
    ],
  });

  await importFile(plant.admin, 'routes', content);

  expect(await listRecords(plant, 'routes')).toMatchObject([
    {
      checkpoints: [
        { min: 10, max: 70 },
        { min: 20, max: 70 },
      ],
    },
  ]);
});

test('the same file again makes no new version', async () => {
  const lines = ['Pumps;Yard;Daily;Pressure;1;2', 'Pumps;Yard;Daily;No leak', 'Pumps;Yard;Daily;No leak'];
  const { route } = await importRoute(...lines);

  expect(await importRoute(...lines)).toMatchObject({ result: { unchangedCount: 1 }, route });
});

test('reordered checkpoints of one name keep their ids by equipment', async () => {
  await Promise.all(['P-1', 'P-2'].map((tag) => plant.addEquipment({ tag })));
  const firstImport = await importRoute('Pumps;Yard;Daily;Pressure;1;2;P-1', ';;;Pressure;1;2;P-2');
  const [first, second] = firstImport.route.checkpoints;

  const { route } = await importRoute('Pumps;Yard;Daily;Pressure;;3;P-2', ';;;Pressure;1;2;P-1');

  expect(route).toMatchObject({ version: 2, checkpoints: [{ ...second, max: 3 }, first] });
});

test('an omitted checkpoint is removed and counted', async () => {
  await importRoute('Pumps;Yard;Daily;Pressure;1;2', ';;;No leak');

  expect(await importRoute('Pumps;Yard;Daily;No leak')).toMatchObject({
    result: { removedItemCount: 1 },
    route: { checkpoints: [{ name: 'No leak' }] },
  });
});

describe('a checkpoint that is linked to a process parameter', () => {
  beforeEach(() => createLinkedRound(plant, { name: 'Reactor' }));

  test('keeps its link and limits', async () => {
    const [{ checkpoints }] = await listRecords(plant, 'routes');

    const { route } = await importRoute('Reactor;Pump house;Daily;No leak', ';;;Jacket temperature;60');

    expect(route.checkpoints[1]).toEqual({ ...checkpoints[0], parameterId: expect.any(String) });
  });

  test('refuses another limit', async () => {
    const lines = [HEADER, 'Reactor;Pump house;Daily;Jacket temperature;60;120'];

    expect(await listImportErrors(plant.admin, 'routes', lines)).toEqual(['2 max limit_from_parameter']);
  });
});

test.each([
  ['2 max invalid_number', 'Pumps;Yard;Daily;Speed;0;1,200'],
  ['2 max max_below_min', 'Pumps;Yard;Daily;Speed;2;1'],
  ['2 max invalid_value', 'Pumps;Yard;Daily;Speed;2;10000000000000'],
  ['2 min limit_without_reading', 'Pumps;Yard;Daily;Speed;2;;;OK / Abnormal'],
  ['2 frequency invalid_frequency', 'Pumps;Yard;Every 3 h;Speed'],
  ['2 frequency required', 'Pumps;Yard;;Speed'],
  ['2 route required', ';Yard;Daily;Speed'],
  ['3 frequency conflicting_value', 'Pumps;Yard;Daily;Speed\nPumps;Yard;Weekly;Noise'],
  ['2 checkpoint too_many_items', 'Pumps;Yard;Daily;Speed\n'.repeat(201)],
])('a file reports "%s"', async (expectedError, text) => {
  expect(await listImportErrors(plant.admin, 'routes', [HEADER, text])).toEqual([expectedError]);
});

test('501 routes are refused', async () => {
  const { result } = await importRoute(...Array.from({ length: 501 }, (_, index) => `Route ${index};Yard;Daily;Noise`));

  expect(result).toMatchObject({ status: 413, code: 'too_many_import_groups' });
});
