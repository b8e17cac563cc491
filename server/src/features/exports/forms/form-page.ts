import { MILLIMETER, PAGE_HEIGHT, PAGE_WIDTH, PDF_COLORS, type PdfDocument } from '../pdf/pdf-document';
import { drawLines, type Point } from '../pdf/pdf-text';

export const PAGE_MARGIN = 14 * MILLIMETER;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 18 * MILLIMETER;
const BORDER_WIDTH = 0.5;
const SECTION_TITLE_HEIGHT = 24;

export interface PageCursor {
  document: PdfDocument;
  /** The top of the free space on the current page. */
  y: number;
}

export function startPage(cursor: PageCursor): void {
  cursor.document.addPage();
  cursor.y = PAGE_MARGIN;
}

export function hasSpace({ y }: PageCursor, height: number): boolean {
  return y + height <= CONTENT_BOTTOM;
}

/** Keeps the title on the same page as the first `contentHeight` points of its section. */
export function drawSectionTitle(cursor: PageCursor, title: string, contentHeight: number): void {
  if (!hasSpace(cursor, SECTION_TITLE_HEIGHT + contentHeight)) startPage(cursor);
  drawLines(cursor.document, [title], { x: PAGE_MARGIN, y: cursor.y + 8 }, { size: 10, isBold: true, color: 'brand' });
  cursor.y += SECTION_TITLE_HEIGHT;
}

export function drawBox(
  document: PdfDocument,
  box: Point & { width: number; height: number; isShaded?: boolean },
): void {
  document.lineWidth(BORDER_WIDTH).rect(box.x, box.y, box.width, box.height);
  document.fillAndStroke(box.isShaded ? PDF_COLORS.shading : 'white', PDF_COLORS.border);
}
