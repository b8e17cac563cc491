// What read-excel-file does not expose of a worksheet's XML (ECMA-376 part 1, 18.3 and 18.8).

const BUILT_IN_FORMATS: [string, string][] = [
  ['9', '0%'],
  ['10', '0.00%'],
];
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>/g;
const VALUE_CELL_PATTERN = /<c( [^<>/]*)>(?:<f[^<>]*\/>|<f[^<>]*>[^<]*<\/f>)?<v>([^<]+)<\/v>/g;
const MERGED_RANGE_PATTERN = /<mergeCell ref="([A-Z]+)(\d+):[A-Z]+(\d+)"/g;
const OUT_OF_RANGE_ROW_PATTERN = / r="[A-Z]*\d{8}/;

/** The first column of a merged range. The indexes are zero-based and inclusive. */
export interface MergedRange {
  columnIndex: number;
  firstRowIndex: number;
  lastRowIndex: number;
}

function getAttribute(element: string, name: string): string {
  return element.split(` ${name}="`)[1]?.split('"')[0] ?? '';
}

/** The format code of each cell style, by style index. */
export function listNumberFormats(stylesXml: string): string[] {
  const formatsById = new Map(BUILT_IN_FORMATS);
  for (const [element] of stylesXml.matchAll(/<numFmt [^<>]*>/g)) {
    formatsById.set(getAttribute(element, 'numFmtId'), getAttribute(element, 'formatCode'));
  }
  const cellStyles = stylesXml.split(/<\/?cellXfs/)[1]?.match(/<xf\b[^<>]*>/g) ?? [];
  return cellStyles.map((element) => formatsById.get(getAttribute(element, 'numFmtId')) ?? '');
}

/** A is 1 and AA is 27. */
function getColumnNumber(columnName: string): number {
  return [...columnName].reduce((columnNumber, letter) => columnNumber * 26 + letter.charCodeAt(0) - 64, 0);
}

/** The size of the rectangle from A1 to the last value, which read-excel-file allocates. */
export function countSpannedCells(sheetXml: string): number {
  if (OUT_OF_RANGE_ROW_PATTERN.test(sheetXml)) return Infinity;
  let rowCount = 0;
  let columnCount = 0;
  for (const [, columnName = '', rowNumber] of sheetXml.matchAll(FILLED_CELL_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, getColumnNumber(columnName));
  }
  return rowCount * columnCount;
}

/** The file name of each sheet's part, in the order of the workbook's tabs. */
export function listSheetFileNames(workbookXml: string, relationshipsXml: string): (string | undefined)[] {
  const relationships = relationshipsXml.match(/<Relationship [^<>]*>/g) ?? [];
  const targetsById = new Map(
    relationships.map((element) => [getAttribute(element, 'Id'), getAttribute(element, 'Target')]),
  );
  const sheetElements = workbookXml.split('<sheet ').slice(1);
  return sheetElements.map((element) =>
    targetsById
      .get(getAttribute(` ${element}`, 'r:id'))
      ?.split('/')
      .at(-1),
  );
}

export function listMergedRanges(sheetXml: string): MergedRange[] {
  return [...sheetXml.matchAll(MERGED_RANGE_PATTERN)].map(([, columnName = '', firstRowNumber, lastRowNumber]) => ({
    columnIndex: getColumnNumber(columnName) - 1,
    firstRowIndex: Number(firstRowNumber) - 1,
    lastRowIndex: Number(lastRowNumber) - 1,
  }));
}

function findDisplayedText(attributes: string, value: string, numberFormats: string[]): string | undefined {
  const cellType = getAttribute(attributes, 't') || 'n';
  if (cellType === 'e') return value;
  if (cellType !== 'n') return undefined;
  const format = numberFormats[Number(getAttribute(attributes, 's'))] ?? '';
  if (/^0{2,40}$/.test(format) && /^\d+$/.test(value)) return value.padStart(format.length, '0');
  return /^[0#.]+%$/.test(format) ? `${Number((Number(value) * 100).toPrecision(12))}%` : undefined;
}

/**
 * Converts to text the cells that would be read differently from what the user sees: 00123 as 123, 80% as 0.8, and
 * #N/A as an empty cell.
 */
export function preserveDisplayedText(sheetXml: string, numberFormats: string[]): string {
  return sheetXml.replace(VALUE_CELL_PATTERN, (cellXml, attributes: string, value: string) => {
    const text = findDisplayedText(attributes, value, numberFormats);
    return text === undefined ? cellXml : `<c r="${getAttribute(attributes, 'r')}" t="str"><v>${text}</v>`;
  });
}
