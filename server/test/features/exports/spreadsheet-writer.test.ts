import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { readSheet } from 'read-excel-file/node';
import { escapeCsvText, unescapeCsvText } from '../../../src/features/exports/spreadsheets/csv-escaping';
import { writeSpreadsheet } from '../../../src/features/exports/spreadsheets/spreadsheet-writer';
import { parseCsv } from './export-fixtures';

function writeRow(cells, format) {
  const columns = cells.map((_, index) => ({ header: `Column ${index}`, width: 10 }));
  return buffer(writeSpreadsheet({ sheetName: 'Sheet', columns, rowBatches: [[], [cells]] }, format));
}

async function writeAndReadXlsx(cells) {
  const [, row] = await readSheet(await writeRow(cells, 'xlsx'), { trim: false });
  return row;
}

describe('XLSX', () => {
  test.each(['=1+1', '-5', '00123', '苯储罐 H₂S', '<a> & "b"', 'two\r\nlines', 'bell\u0007', '_x0041_', '😀'])(
    'the text %j stays the same text',
    async (text) => {
      expect(await writeAndReadXlsx([text])).toEqual([text]);
    },
  );

  test.each([-5, 0, 0.08, 1e-7])('%d stays a number', async (value) => {
    expect(await writeAndReadXlsx([value])).toEqual([value]);
  });

  test('a local time is a date cell', async () => {
    expect(await writeAndReadXlsx([{ date: '2027-03-01', time: '06:00' }])).toEqual([new Date('2027-03-01T06:00Z')]);
  });

  test('cells after column Z keep their position', async () => {
    const cells = Array.from({ length: 30 }, (_, index) => (index % 2 === 0 ? null : index));

    expect(await writeAndReadXlsx(cells)).toEqual(cells);
  });
});

describe('CSV', () => {
  test('the file starts with the UTF-8 byte order mark', async () => {
    const content = await writeRow(['苯储罐'], 'csv');

    expect([...content.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each([
    ['=1+1', "'=1+1"],
    ['+86 21', "'+86 21"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['-5', "'-5"],
    [-5, '-5'],
    ['Échangeur, 2" inlet\nsecond line', 'Échangeur, 2" inlet\nsecond line'],
    [{ date: '2027-03-01', time: '06:00' }, '2027-03-01 06:00'],
  ])('the cell %j is the field %j', async (cell, expectedField) => {
    const [, row] = parseCsv(await writeRow([cell], 'csv'));

    expect(row).toEqual([expectedField]);
  });

  test('unescapeCsvText is the inverse of escapeCsvText', () => {
    const texts = fc.string({ unit: fc.constantFrom("'", '=', '-', '＠', '\t', 'a', '1') });

    fc.assert(fc.property(texts, (text) => expect(unescapeCsvText(escapeCsvText(text))).toBe(text)));
  });
});
