import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { setUpServer } from '../../support/server-setup';
import { encodeGb18030, importFile, listEquipmentRows, listImportErrors, listPumpLines } from './import-fixtures';
import { buildXlsx } from './workbook-fixtures';

const HEADER = ['Tag', 'Name', 'Area'];
const EXPECTED_ROWS = [
  ['00123', 'Réchauffeur, 2" inlet', 'Reactor area'],
  ['P-101A', '进料泵', '罐区'],
  ['V-201', '苯储罐', '罐区'],
];
const [HEATER_ROW, PUMP_ROW, TANK_ROW] = EXPECTED_ROWS;
const QUOTED_NAME = '"Réchauffeur, 2"" inlet"';
const DATA_LINES = ['P-101A,进料泵,罐区', 'V-201,苯储罐,罐区', `00123,${QUOTED_NAME},Reactor area`];
const SEMICOLON_LINES = ['罐区;P-101A ;进料泵', '罐区;V-201 ;苯储罐', `Reactor area;00123 ;${QUOTED_NAME}`, ';;'];
const LEDGER_TEXT = [
  '2027年设备台账,,,,',
  ',,,,',
  '序号,设备位号,设备名称,所在区域,备注',
  ...DATA_LINES.map((line, index) => `${index + 1},${line},`),
].join('\r\n');

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

async function buildXlsxWithRow(rowXml) {
  const parts = unzipSync(await buildXlsx({ Sheet1: [HEADER, PUMP_ROW] }));
  const path = 'xl/worksheets/sheet1.xml';
  parts[path] = strToU8(strFromU8(parts[path]).replace('</sheetData>', `${rowXml}</sheetData>`));
  return zipSync(parts);
}

test.each([
  ['a clean CSV', '', () => ['tag,name,area', ...DATA_LINES]],
  ['a BOM, semicolons and reordered headers', '', () => ['\ufeff Area ;TAG;Name', ...SEMICOLON_LINES]],
  ['a GB18030 ledger with a title and extra columns', 'gb18030', () => encodeGb18030(LEDGER_TEXT)],
  ['commas in the title of a semicolon file', '', () => ['Pumps, tanks, heaters', 'area;tag;name', ...SEMICOLON_LINES]],
  ['mixed line endings', '', () => ['tag,name,area', DATA_LINES.join('\n')]],
  [
    'a repeated header',
    '',
    () => ['Tag *,Name (full),Area:', DATA_LINES[0], 'Tag *,Name (full),Area:', ...DATA_LINES.slice(1)],
  ],
  ['a workbook with a title', '', () => buildXlsx({ Sheet1: [['Ledger'], [], HEADER, ...EXPECTED_ROWS] })],
  [
    'a cover sheet and one sheet for each area',
    '',
    () =>
      buildXlsx({ Cover: [['Name', 'Ledger']], Tanks: [HEADER, PUMP_ROW, TANK_ROW], Reactors: [HEADER, HEATER_ROW] }),
  ],
  [
    'a numeric tag whose format shows leading zeros',
    '',
    () =>
      buildXlsx({ Sheet1: [HEADER, PUMP_ROW, TANK_ROW, [{ value: 123, format: '00000' }, ...HEATER_ROW.slice(1)]] }),
  ],
])('%s gives the same three items', async (_, encoding, buildContent) => {
  const result = await importFile(plant.admin, `equipment?dryRun=&encoding=${encoding}`, buildContent());

  expect(result).toMatchObject({ createdCount: 3, updatedCount: 0, errors: [] });
  expect(await listEquipmentRows(plant)).toEqual(EXPECTED_ROWS);
});

test('windows-1252 keeps a dash and a degree sign', async () => {
  const content = Buffer.from('tag,name,area\nE-1,Cooler \x96 5 \xb0C,Yard', 'latin1');

  await importFile(plant.admin, 'equipment?encoding=windows-1252', content);

  expect(await listEquipmentRows(plant)).toEqual([['E-1', 'Cooler – 5 °C', 'Yard']]);
});

test('row numbers stay correct across the chunks of a large CSV with quoted line breaks', async () => {
  const lines = Array.from({ length: 9000 }, (_, index) => `"P-${index}","Pump ""A""\n${'x'.repeat(70)}","Yard"`);

  const errors = await listImportErrors(plant.admin, 'equipment', ['tag,name,area', ...lines, 'V-1,Tank']);

  expect(errors).toEqual(['9002 area required']);
});

test('the result names the ignored columns and sheets', async () => {
  const content = buildXlsx({ Notes: [['Checked in May']], Pumps: [[...HEADER, 'Maker'], PUMP_ROW] });

  expect(await importFile(plant.admin, 'equipment', content)).toMatchObject({
    ignoredHeaders: ['Maker'],
    ignoredSheetNames: ['Notes'],
  });
});

test('an error names its sheet, row, header and value', async () => {
  const content = buildXlsx({
    Pumps: [HEADER, PUMP_ROW],
    Tanks: [[], ['Ledger'], [...HEADER, '设备状态'], [], [...TANK_ROW, 'Broken']],
  });

  expect((await importFile(plant.admin, 'equipment', content)).errors).toEqual([
    { sheetName: 'Tanks', rowNumber: 5, column: 'status', header: '设备状态', code: 'invalid_status', value: 'Broken' },
  ]);
});

test.each([
  ['5 name required', () => ['sep=,', 'Ledger', 'tag,name,area', 'P-1,"Two\nlines",Yard', '', 'P-2,,Yard']],
  ['2 area missing_column', () => ['Ledger', 'tag,name', 'P-1,Pump']],
  ['1 name duplicate_column', () => ['tag,name,area,name', 'P-1,Pump,Yard,Li']],
  ['2 null extra_cells', () => ['tag,name,area', 'P-1,Pump, spare,Yard']],
  ['2 null unbalanced_quote', () => ['tag,area,name', 'P-1,Yard,"Pump', 'P-2,Yard,Pump']],
  ['2 tag converted_cell', () => ['tag,name,area', '1.23457E+11,Pump,Yard']],
  ['2 name invalid_character', () => ['tag,name,area', 'P-1,Pu\0mp,Yard']],
  ['2 tag too_long', () => ['tag,name,area', `${'P'.repeat(41)},Pump,Yard`]],
  [
    '3 tag converted_cell',
    () =>
      buildXlsx({ Sheet1: [HEADER, PUMP_ROW, [{ value: new Date('2027-01-02'), format: 'd-mmm' }, 'Pump', 'Yard']] }),
  ],
  [
    '3 area formula_error',
    () =>
      buildXlsxWithRow(
        '<row r="3"><c r="A3"><v>1</v></c><c r="B3"><v>1</v></c><c r="C3" t="e"><f>NA()</f><v>#N/A</v></c></row>',
      ),
  ],
])('a file reports "%s"', async (expectedError, buildContent) => {
  expect(await listImportErrors(plant.admin, 'equipment', buildContent())).toEqual([expectedError]);
});

test.each([
  ['GB18030 without its encoding', 400, 'undecodable_text', () => encodeGb18030(LEDGER_TEXT)],
  ['an XLS file', 400, 'legacy_workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['a truncated workbook', 400, 'unreadable_workbook', async () => (await buildXlsxWithRow('')).slice(0, 900)],
  ['another ZIP file', 400, 'unreadable_workbook', () => zipSync({ 'content.xml': strToU8('<a/>') })],
  ['an empty file', 400, 'no_import_rows', () => []],
  ['a header alone', 400, 'no_import_rows', () => ['tag,name,area']],
  ['rows without a header', 400, 'header_not_found', () => DATA_LINES],
  ['one byte above 10 MB', 413, 'import_too_large', () => Buffer.alloc(10 * 1024 * 1024 + 1)],
  ['50,001 rows', 413, 'too_many_import_rows', () => listPumpLines(50_001)],
  [
    '61 MB of XML',
    413,
    'workbook_too_large',
    () => zipSync({ 'a.xml': new Uint8Array(61 * 1024 * 1024) }, { level: 1 }),
  ],
  [
    "a value in a sheet's last cell",
    413,
    'too_many_cells',
    () => buildXlsxWithRow('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
  ],
])('%s is refused with %i %s', async (_, status, code, buildContent) => {
  expect(await importFile(plant.admin, 'equipment', buildContent())).toMatchObject({ status, code });
});
