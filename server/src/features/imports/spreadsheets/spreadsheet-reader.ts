import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { readCsv } from './csv-reader';
import type { HeaderCounter, ImportFile, Sheet } from './sheet-types';
import { readXlsx } from './xlsx-reader';

const ZIP_SIGNATURE = '504b0304';
/** The container of both Excel 97-2003 files and password-protected workbooks. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Returns the sheets that have content. The file's signature decides the format, not its name. */
export async function readSheets(file: ImportFile, countHeaders: HeaderCounter): Promise<Sheet[]> {
  const signature = file.content.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) {
    throw new ValidationError('legacy_workbook', 'file is XLS or password-protected, expected XLSX or CSV', 'file');
  }
  const sheets = signature === ZIP_SIGNATURE ? await readXlsx(file.content) : [await readCsv(file, countHeaders)];
  return sheets.filter(({ rows }) => rows.length > 0);
}
