import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { assertCellCount, assertImportRowCount } from '@plant-safety/domain/imports/import-limits';
import Papa from 'papaparse';
import { unescapeCsvText } from '../../exports/spreadsheets/csv-escaping';
import { HEADER_SEARCH_ROW_COUNT, type HeaderCounter, type ImportFile, type Sheet, type SheetRow } from './sheet-types';

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 16_384;
const CHUNK_LENGTH = 262_144;
/** Excel reads this first line and does not show it as a row. */
const DELIMITER_HINT_PATTERN = /^sep=.\n/i;
const MAX_EXCEL_ROW_NUMBER = 1_048_576;

function decodeText({ content, encoding }: ImportFile): string {
  const label = encoding || 'utf-8';
  try {
    const decoder = new TextDecoder(label, { fatal: true });
    // Without `stream`, Node 20 decodes windows-1252 as Latin-1, which lacks € and the dashes.
    return decoder.decode(content, { stream: true }) + decoder.decode();
  } catch {
    const message = `file is not decodable as ${label}; set encoding to the file's encoding, such as gb18030`;
    throw new ValidationError('undecodable_text', message, 'encoding');
  }
}

/** Other programs write `="00123"` to make Excel keep leading zeros. */
function readField(field: string): string {
  return field && unescapeCsvText(field.trim().replace(/^="([^"]*)"$/, '$1'));
}

function countDelimiters(text: string, delimiter: string): number {
  let count = 0;
  for (let index = text.indexOf(delimiter); index !== -1; index = text.indexOf(delimiter, index + 1)) count += 1;
  return count;
}

async function* iterateChunks(text: string): AsyncGenerator<string> {
  for (let startIndex = 0; startIndex < text.length; startIndex += CHUNK_LENGTH) {
    yield text.slice(startIndex, startIndex + CHUNK_LENGTH);
    await setImmediate();
  }
}

function parseRows(text: string, delimiter: string): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  function addRow({ data, errors }: Papa.ParseStepResult<string[]>): void {
    rowNumber += 1;
    const cells = data.map(readField);
    if (cells.some(Boolean)) rows.push({ rowNumber, cells, hasUnbalancedQuote: errors.length > 0 });
    // Excel saves formatted empty rows, so these count only beyond its last row.
    assertImportRowCount(rowNumber > MAX_EXCEL_ROW_NUMBER ? rowNumber : rows.length - HEADER_SEARCH_ROW_COUNT);
  }

  return new Promise((resolve, reject) => {
    const input = Readable.from(iterateChunks(text));
    Papa.parse(input, { delimiter, newline: '\n', step: addRow, complete: () => resolve(rows), error: reject });
  });
}

/** Papa Parse's own detection compares field counts, which a title row or decimal commas distort. */
async function selectDelimiter(text: string, countHeaders: HeaderCounter): Promise<string> {
  let best = { delimiter: ',', headerCount: 0 };
  for (const delimiter of DELIMITERS) {
    const headerCount = countHeaders(await parseRows(text.slice(0, DELIMITER_SAMPLE_LENGTH), delimiter));
    if (headerCount > best.headerCount) best = { delimiter, headerCount };
  }
  return best.delimiter;
}

export async function readCsv(file: ImportFile, countHeaders: HeaderCounter): Promise<Sheet> {
  const text = decodeText(file).replace(/\r\n?/g, '\n').replace(DELIMITER_HINT_PATTERN, '');
  const delimiter = await selectDelimiter(text, countHeaders);
  assertCellCount(countDelimiters(text, delimiter));
  return { name: null, rows: await parseRows(text, delimiter) };
}
