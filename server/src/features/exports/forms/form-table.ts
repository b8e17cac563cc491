import type { PdfDocument } from '../pdf/pdf-document';
import { drawLines, getLineHeight, wrapText, type TextStyle } from '../pdf/pdf-text';
import {
  CONTENT_BOTTOM,
  CONTENT_WIDTH,
  drawBox,
  drawSectionTitle,
  hasSpace,
  PAGE_MARGIN,
  startPage,
  type PageCursor,
} from './form-page';
import { GRID_COLUMN_COUNT, type FormCell, type FormRow, type TableSection } from './form-types';

interface WrappedCell {
  lines: string[];
  width: number;
  style: TextStyle;
  isShaded: boolean;
}

const BODY_STYLE: TextStyle = { size: 8.5 };
const VARIANT_STYLES: Record<NonNullable<FormCell['variant']>, TextStyle> = {
  label: { ...BODY_STYLE, color: 'secondary' },
  strong: { ...BODY_STYLE, isBold: true },
  danger: { ...BODY_STYLE, isBold: true, color: 'danger' },
};
const LINE_HEIGHT = getLineHeight(BODY_STYLE);
const PADDING = { x: 5, y: 2.5 };
/** A taller row can continue on the next page. */
const MAX_UNSPLIT_LINE_COUNT = 6;

function wrapRow(document: PdfDocument, row: FormRow): WrappedCell[] {
  return row.map(({ text, span, variant }) => {
    const width = (CONTENT_WIDTH * span) / GRID_COLUMN_COUNT;
    const style = variant ? VARIANT_STYLES[variant] : BODY_STYLE;
    return {
      lines: wrapText(document, text, width - 2 * PADDING.x, style),
      width,
      style,
      isShaded: variant === 'label',
    };
  });
}

function countLines(cells: WrappedCell[]): number {
  return Math.max(...cells.map(({ lines }) => lines.length));
}

function getRowHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + 2 * PADDING.y;
}

function getUnsplitHeight(cells: WrappedCell[]): number {
  return getRowHeight(Math.min(countLines(cells), MAX_UNSPLIT_LINE_COUNT));
}

function sliceLines(cells: WrappedCell[], startIndex: number, endIndex?: number): WrappedCell[] {
  return cells.map((cell) => ({ ...cell, lines: cell.lines.slice(startIndex, endIndex) }));
}

function drawCells(cursor: PageCursor, cells: WrappedCell[]): void {
  const { document, y } = cursor;
  const height = getRowHeight(countLines(cells));
  let x = PAGE_MARGIN;
  for (const { lines, width, style, isShaded } of cells) {
    drawBox(document, { x, y, width, height, isShaded });
    drawLines(document, lines, { x: x + PADDING.x, y: y + PADDING.y }, style);
    x += width;
  }
  cursor.y += height;
}

function drawRow(cursor: PageCursor, cells: WrappedCell[], headerCells: WrappedCell[] | undefined): void {
  let remainingCells = cells;
  while (countLines(remainingCells) > 0) {
    if (!hasSpace(cursor, getUnsplitHeight(remainingCells))) {
      startPage(cursor);
      if (headerCells) drawCells(cursor, headerCells);
    }
    const freeLineCount = Math.round((CONTENT_BOTTOM - cursor.y - 2 * PADDING.y) / LINE_HEIGHT);
    drawCells(cursor, sliceLines(remainingCells, 0, freeLineCount));
    remainingCells = sliceLines(remainingCells, freeLineCount);
  }
}

export function drawTableSection(cursor: PageCursor, { title, header, rows }: TableSection): void {
  const wrappedRows = rows.map((row) => wrapRow(cursor.document, row));
  const [firstRow] = wrappedRows;
  if (!firstRow) return;
  const headerCells = header && wrapRow(cursor.document, header);
  const headerHeight = headerCells ? getRowHeight(countLines(headerCells)) : 0;
  drawSectionTitle(cursor, title, headerHeight + getUnsplitHeight(firstRow));
  if (headerCells) drawCells(cursor, headerCells);
  for (const cells of wrappedRows) drawRow(cursor, cells, headerCells);
}
