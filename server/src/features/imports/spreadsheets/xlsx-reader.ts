import { setImmediate } from 'node:timers/promises';
import { DomainError, ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { assertCellCount, assertUnpackedByteCount } from '@plant-safety/domain/imports/import-limits';
import { MINUTE_MS } from '@plant-safety/domain/time/instant';
import { unzip, unzipSync, zipSync, type Unzipped, type UnzipFileInfo } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { mapInBatches } from '../batch-iterator';
import type { Sheet, SheetCell, SheetRow } from './sheet-types';
import {
  countSpannedCells,
  listMergedRanges,
  listNumberFormats,
  listSheetFileNames,
  preserveDisplayedText,
  type MergedRange,
} from './xlsx-cells';

/** Excel stores a time of day as a date at its epoch, which is in 1899 or 1904. */
const MAX_EPOCH_YEAR = 1904;
const EXCEL_DIGIT_COUNT = 15;

interface PreparedWorkbook {
  content: Buffer;
  /** By sheet index. */
  mergedRanges: MergedRange[][];
}

function isXmlPart({ name }: UnzipFileInfo): boolean {
  return /\.(xml|rels)$/.test(name);
}

/** Reads the archive's directory only. fflate never unpacks a part beyond the size stated there. */
function countUnpackedBytes(content: Buffer): number {
  let byteCount = 0;
  unzipSync(content, {
    filter(part) {
      if (isXmlPart(part)) byteCount += Math.max(part.size, part.originalSize);
      return false;
    },
  });
  return byteCount;
}

function unpackXmlParts(content: Buffer): Promise<Unzipped> {
  return new Promise((resolve, reject) => {
    unzip(content, { filter: isXmlPart }, (error, parts) => (error ? reject(error) : resolve(parts)));
  });
}

/** Checks the limits, of which read-excel-file has none, and returns an uncompressed workbook for it to parse. */
async function prepareWorkbook(content: Buffer): Promise<PreparedWorkbook> {
  assertUnpackedByteCount(countUnpackedBytes(content));
  const parts = await unpackXmlParts(content);
  const decoder = new TextDecoder();
  const numberFormats = listNumberFormats(decoder.decode(parts['xl/styles.xml']));
  const rangesByFileName = new Map<string | undefined, MergedRange[]>();
  let cellCount = 0;
  for (const [path, part] of Object.entries(parts)) {
    const xml = decoder.decode(part);
    if (!xml.includes('sheetData')) continue;
    cellCount += countSpannedCells(xml);
    assertCellCount(cellCount);
    rangesByFileName.set(path.split('/').at(-1), listMergedRanges(xml));
    await setImmediate();
    parts[path] = Buffer.from(preserveDisplayedText(xml, numberFormats));
    await setImmediate();
  }
  const fileNames = listSheetFileNames(
    decoder.decode(parts['xl/workbook.xml']),
    decoder.decode(parts['xl/_rels/workbook.xml.rels']),
  );
  return {
    content: Buffer.from(zipSync(parts, { level: 0 })),
    mergedRanges: fileNames.map((fileName) => rangesByFileName.get(fileName) ?? []),
  };
}

/** A workbook stores a merged cell's value in its first row only. Empty rows stay empty. */
function fillMergedRange(rows: unknown[][], { columnIndex, firstRowIndex, lastRowIndex }: MergedRange): void {
  const value = rows[firstRowIndex]?.[columnIndex];
  if (value === undefined) return;
  for (const row of rows.slice(firstRowIndex + 1, lastRowIndex + 1)) {
    if (row.some((cell) => cell !== null)) row[columnIndex] = value;
  }
}

function convertCell(value: unknown): SheetCell {
  if (typeof value === 'number') return String(Number(value.toPrecision(EXCEL_DIGIT_COUNT)));
  if (!(value instanceof Date)) return String(value ?? '').replace(/\r\n?/g, '\n');
  if (value.getUTCFullYear() > MAX_EPOCH_YEAR) return value;
  return new Date(Math.round(value.getTime() / MINUTE_MS) * MINUTE_MS).toISOString().slice(11, 16);
}

function convertRow([rowIndex, values]: [number, unknown[]]): SheetRow | undefined {
  const cells = values.map(convertCell);
  return cells.some(Boolean) ? { rowNumber: rowIndex + 1, cells } : undefined;
}

export async function readXlsx(content: Buffer): Promise<Sheet[]> {
  try {
    const sheets: Sheet[] = [];
    const workbook = await prepareWorkbook(content);
    for (const [sheetIndex, { sheet: name, data }] of (await readXlsxFile(workbook.content)).entries()) {
      for (const range of workbook.mergedRanges[sheetIndex] ?? []) fillMergedRange(data, range);
      sheets.push({ name, rows: await mapInBatches([...data.entries()], convertRow) });
    }
    return sheets;
  } catch (error) {
    if (error instanceof DomainError) throw error;
    throw new ValidationError('unreadable_workbook', `file is not a valid XLSX workbook: ${String(error)}`, 'file');
  }
}
