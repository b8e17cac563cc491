// SpreadsheetML, as specified in ECMA-376 part 1.
import { DAY_MS } from '@plant-safety/domain/time/instant';
import type { Cell, DateCell, TableColumn } from './table-types';

export const SHEET_PATH = 'xl/worksheets/sheet1.xml';

const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const PACKAGE_NAMESPACE = 'http://schemas.openxmlformats.org/package/2006';
const RELATIONSHIP_NAMESPACE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const CONTENT_TYPE_PREFIX = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
/** The serial number of 1970-01-01. */
const EPOCH_SERIAL_NUMBER = 25_569;

/** Indexes into `cellXfs` of `STYLES`. */
const STYLE_INDEXES = { header: 1, text: 2, date: 3, dateTime: 4 };

const STYLES = `<styleSheet xmlns="${MAIN_NAMESPACE}">
<numFmts count="2"><numFmt numFmtId="164" formatCode="yyyy-mm-dd"/><numFmt numFmtId="165" formatCode="yyyy-mm-dd hh:mm"/></numFmts>
<fonts count="2">
<font><sz val="11"/><name val="Calibri"/></font>
<font><b/><sz val="11"/><name val="Calibri"/></font>
</fonts>
<fills count="3">
<fill><patternFill patternType="none"/></fill>
<fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FFDDEEEE"/></patternFill></fill>
</fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="0" fontId="1" fillId="2" borderId="0" xfId="0" applyFont="1" applyFill="1"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyAlignment="1"><alignment wrapText="1"/></xf>
<xf numFmtId="164" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="165" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const CONTENT_TYPES = `<Types xmlns="${PACKAGE_NAMESPACE}/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE_PREFIX}.sheet.main+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE_PREFIX}.styles+xml"/>
<Override PartName="/${SHEET_PATH}" ContentType="${CONTENT_TYPE_PREFIX}.worksheet+xml"/>
</Types>`;

const PACKAGE_RELATIONSHIPS = `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">
<Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/officeDocument" Target="xl/workbook.xml"/>
</Relationships>`;

const WORKBOOK_RELATIONSHIPS = `<Relationships xmlns="${PACKAGE_NAMESPACE}/relationships">
<Relationship Id="rId1" Type="${RELATIONSHIP_NAMESPACE}/worksheet" Target="worksheets/sheet1.xml"/>
<Relationship Id="rId2" Type="${RELATIONSHIP_NAMESPACE}/styles" Target="styles.xml"/>
</Relationships>`;

const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
// Markup, the characters that XML forbids or normalizes, and an underscore that would start an `_xHHHH_` escape.
const ESCAPED_CHARACTER_PATTERN = /(?![\t\n])[&<>"\p{Cc}\ufffe\uffff]|_(?=x[\da-fA-F]{4})/gu;

function escapeCharacter(character: string): string {
  return XML_ENTITIES[character] ?? `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`;
}

function escapeText(text: string): string {
  return text.replace(ESCAPED_CHARACTER_PATTERN, escapeCharacter);
}

/** 0 is A and 26 is AA. */
function getColumnName(columnIndex: number): string {
  const letter = String.fromCharCode(65 + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

function getSerialNumber({ date, time = '00:00' }: DateCell): number {
  return Date.parse(`${date}T${time}Z`) / DAY_MS + EPOCH_SERIAL_NUMBER;
}

function formatCell(cell: Cell, reference: string, textStyleIndex: number): string {
  if (cell === null || cell === '') return '';
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') {
    const content = `<is><t xml:space="preserve">${escapeText(cell)}</t></is>`;
    return `<c r="${reference}" s="${textStyleIndex}" t="inlineStr">${content}</c>`;
  }
  const styleIndex = cell.time ? STYLE_INDEXES.dateTime : STYLE_INDEXES.date;
  return `<c r="${reference}" s="${styleIndex}"><v>${getSerialNumber(cell)}</v></c>`;
}

/** Row number 1 is the header. */
export function formatRow(cells: Cell[], rowNumber: number): string {
  const textStyleIndex = rowNumber === 1 ? STYLE_INDEXES.header : STYLE_INDEXES.text;
  const elements = cells.map((cell, index) => formatCell(cell, getColumnName(index) + rowNumber, textStyleIndex));
  return `<row r="${rowNumber}">${elements.join('')}</row>`;
}

/** The sheet up to and including its frozen header row. */
export function formatSheetStart(columns: TableColumn[]): string {
  const columnElements = columns.map(({ width, isText }, index) => {
    const styleIndex = isText ? STYLE_INDEXES.text : 0;
    return `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${styleIndex}" customWidth="1"/>`;
  });
  const headers = columns.map(({ header }) => header);
  return `${XML_DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${columnElements.join('')}</cols>
<sheetData>${formatRow(headers, 1)}`;
}

/** Adds filter buttons, and prints on landscape A4 at one page's width. */
export function formatSheetEnd(columnCount: number, rowCount: number): string {
  return `</sheetData>
<autoFilter ref="A1:${getColumnName(columnCount - 1)}${rowCount}"/>
<printOptions gridLines="1"/>
<pageSetup paperSize="9" orientation="landscape" fitToHeight="0"/>
</worksheet>`;
}

/** Every part of the package but the sheet, as path and XML. */
export function listWorkbookParts(sheetName: string): [string, string][] {
  const name = escapeText(sheetName);
  const workbook = `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}">
<bookViews><workbookView/></bookViews>
<sheets><sheet name="${name}" sheetId="1" r:id="rId1"/></sheets>
<definedNames><definedName name="_xlnm.Print_Titles" localSheetId="0">'${name.replaceAll("'", "''")}'!$1:$1</definedName></definedNames>
</workbook>`;
  return [
    ['[Content_Types].xml', XML_DECLARATION + CONTENT_TYPES],
    ['_rels/.rels', XML_DECLARATION + PACKAGE_RELATIONSHIPS],
    ['xl/workbook.xml', XML_DECLARATION + workbook],
    ['xl/_rels/workbook.xml.rels', XML_DECLARATION + WORKBOOK_RELATIONSHIPS],
    ['xl/styles.xml', XML_DECLARATION + STYLES],
  ];
}
