import { Zip, ZipDeflate } from 'fflate';
import type { Table } from './table-types';
import { formatRow, formatSheetEnd, formatSheetStart, listWorkbookParts, SHEET_PATH } from './xlsx-markup';

function addEntry(archive: Zip, path: string): ZipDeflate {
  const entry = new ZipDeflate(path, { level: 3 });
  archive.add(entry);
  return entry;
}

/** Compresses batch by batch. write-excel-file needs all rows at once, and 50,000 block the event loop for 3 s. */
export async function* writeXlsx({ sheetName, columns, rowBatches }: Table): AsyncGenerator<Uint8Array> {
  const pendingChunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  for (const [path, xml] of listWorkbookParts(sheetName)) addEntry(archive, path).push(Buffer.from(xml), true);

  const sheet = addEntry(archive, SHEET_PATH);
  sheet.push(Buffer.from(formatSheetStart(columns)));
  let rowCount = 1;
  for await (const rows of rowBatches) {
    sheet.push(Buffer.from(rows.map((row, index) => formatRow(row, rowCount + index + 1)).join('')));
    rowCount += rows.length;
    yield* pendingChunks.splice(0);
  }
  sheet.push(Buffer.from(formatSheetEnd(columns.length, rowCount)), true);
  archive.end();
  yield* pendingChunks;
}
