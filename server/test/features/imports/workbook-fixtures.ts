import writeXlsxFile from 'write-excel-file/node';

/** A cell is a value, or an object such as `{ value, format }`. */
export function buildXlsx(rowsBySheetName) {
  return writeXlsxFile(Object.entries(rowsBySheetName).map(([sheet, data]) => ({ sheet, data }))).toBuffer();
}
