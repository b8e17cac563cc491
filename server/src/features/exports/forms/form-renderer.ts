import { setImmediate } from 'node:timers/promises';
import type { ExportContext } from '../export-context';
import { MILLIMETER, PDF_COLORS, renderPdf, type PdfDocument } from '../pdf/pdf-document';
import { drawQrCode } from '../pdf/pdf-qr-code';
import { drawLines, getLineHeight, measureLine, wrapText, type TextStyle } from '../pdf/pdf-text';
import { CONTENT_BOTTOM, CONTENT_WIDTH, PAGE_MARGIN, startPage, type PageCursor } from './form-page';
import { drawPhotoSection } from './form-photos';
import { formatTimestamp } from './form-rows';
import { drawTableSection } from './form-table';
import type { Form } from './form-types';

const CONTENT_RIGHT = PAGE_MARGIN + CONTENT_WIDTH;
const QR_SIZE = 32 * MILLIMETER;
/** The quiet zone extends into the page margin, which aligns the symbol with the content. */
const QR_OVERHANG = 4.4 * MILLIMETER;
const HEADING_WIDTH = CONTENT_WIDTH - QR_SIZE;
const NUMBER_STYLE: TextStyle = { size: 12, isBold: true };
const BADGE_STYLE: TextStyle = { size: 9, isBold: true };
const BADGE_PADDING = 6;
const FOOTER_STYLE: TextStyle = { size: 7.5, color: 'secondary' };

function drawHeadingText(cursor: PageCursor, text: string, style: TextStyle): void {
  const lines = wrapText(cursor.document, text, HEADING_WIDTH, style);
  cursor.y = drawLines(cursor.document, lines, { x: PAGE_MARGIN, y: cursor.y }, style);
}

function drawNumberAndBadges(cursor: PageCursor, { number, badges }: Form): void {
  const { document, y } = cursor;
  const height = getLineHeight(NUMBER_STYLE);
  drawLines(document, [number], { x: PAGE_MARGIN, y }, NUMBER_STYLE);
  let x = PAGE_MARGIN + measureLine(document, number, NUMBER_STYLE) + 2 * BADGE_PADDING;
  for (const badge of badges) {
    const width = measureLine(document, badge, BADGE_STYLE) + 2 * BADGE_PADDING;
    document.lineWidth(0.8).roundedRect(x, y, width, height, 3).stroke(PDF_COLORS.text);
    drawLines(document, [badge], { x: x + BADGE_PADDING, y: y + 2 }, BADGE_STYLE);
    x += width + BADGE_PADDING;
  }
  cursor.y += height + 4;
}

function drawHeading(cursor: PageCursor, form: Form, plantName: string): void {
  const { title, notice, qrText } = form;
  drawHeadingText(cursor, plantName, { size: 9.5, color: 'secondary' });
  drawHeadingText(cursor, title, { size: 20, isBold: true });
  drawNumberAndBadges(cursor, form);
  if (notice) {
    const { text, isWarning } = notice;
    drawHeadingText(cursor, text, { size: 8.5, isBold: isWarning, color: isWarning ? 'danger' : 'secondary' });
  }
  cursor.y += 4;
  if (qrText) {
    const origin = { x: CONTENT_RIGHT + QR_OVERHANG - QR_SIZE, y: PAGE_MARGIN - QR_OVERHANG };
    drawQrCode(cursor.document, qrText, origin, QR_SIZE);
    cursor.y = Math.max(cursor.y, origin.y + QR_SIZE);
  }
  cursor.document.rect(PAGE_MARGIN, cursor.y, CONTENT_WIDTH, 1.5).fill(PDF_COLORS.brand);
}

/** Numbers the buffered pages, which are those of one form. */
function drawFooters(document: PdfDocument, { number }: Form, { t, now, timeZone, readerName }: ExportContext): void {
  const { start, count } = document.bufferedPageRange();
  const printNote = t('exports.form.printed', { time: formatTimestamp(now, timeZone), name: readerName, timeZone });
  const printNoteLines = wrapText(document, printNote, CONTENT_WIDTH * 0.72, FOOTER_STYLE);
  const y = CONTENT_BOTTOM + 10;
  for (let pageIndex = 0; pageIndex < count; pageIndex++) {
    document.switchToPage(start + pageIndex);
    const pageLabel = t('exports.form.page', { number, index: pageIndex + 1, total: count });
    drawLines(document, printNoteLines, { x: PAGE_MARGIN, y }, FOOTER_STYLE);
    drawLines(
      document,
      [pageLabel],
      { x: CONTENT_RIGHT - measureLine(document, pageLabel, FOOTER_STYLE), y },
      FOOTER_STYLE,
    );
  }
}

function drawForm(document: PdfDocument, form: Form, context: ExportContext): void {
  const cursor: PageCursor = { document, y: 0 };
  startPage(cursor);
  drawHeading(cursor, form, context.plantName);
  for (const section of form.sections) {
    if ('photos' in section) drawPhotoSection(cursor, section);
    else drawTableSection(cursor, section);
  }
  drawFooters(document, form, context);
  document.flushPages();
}

/** Each form starts on a new page. Other requests run between two forms. */
export function renderForms(title: string, forms: Form[], context: ExportContext): Promise<Buffer> {
  return renderPdf(title, async (document) => {
    for (const form of forms) {
      drawForm(document, form, context);
      await setImmediate();
    }
  });
}
