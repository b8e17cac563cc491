import Papa from 'papaparse';
import { escapeCsvText } from './csv-escaping';
import type { Cell, Table } from './table-types';

// Without it, Excel decodes the file with the system's code page, which is GBK in China.
const BYTE_ORDER_MARK = '\ufeff';
// Other readers split at these characters.
const OTHER_DELIMITER_PATTERN = /[;\t]/;

function formatField(cell: Cell): string {
  if (cell === null) return '';
  if (typeof cell === 'string') return escapeCsvText(cell);
  if (typeof cell === 'number') return String(cell);
  return cell.time ? `${cell.date} ${cell.time}` : cell.date;
}

function formatLines(rows: Cell[][]): string {
  const fields = rows.map((row) => row.map(formatField));
  return `${Papa.unparse(fields, { quotes: (field: string) => OTHER_DELIMITER_PATTERN.test(field) })}\r\n`;
}

export async function* writeCsv({ columns, rowBatches }: Table): AsyncGenerator<Uint8Array> {
  yield Buffer.from(BYTE_ORDER_MARK + formatLines([columns.map(({ header }) => header)]));
  for await (const rows of rowBatches) {
    if (rows.length > 0) yield Buffer.from(formatLines(rows));
  }
}
