import { setImmediate } from 'node:timers/promises';
import { LABELS_PER_SHEET, type Label } from '@plant-safety/domain/exports/qr-labels';
import type { ExportContext } from '../export-context';
import { MILLIMETER, PAGE_HEIGHT, PAGE_WIDTH, PDF_COLORS, renderPdf, type PdfDocument } from '../pdf/pdf-document';
import { drawQrCode } from '../pdf/pdf-qr-code';
import { drawLines, getLineHeight, measureLine, wrapText, type Point, type TextStyle } from '../pdf/pdf-text';

interface Paragraph {
  text: string;
  style: TextStyle;
}

interface TextBlock {
  paragraphs: { lines: string[]; style: TextStyle }[];
  height: number;
}

// The die-cut A4 stock with 10 labels of 99.1 × 57 mm.
const COLUMN_COUNT = 2;
const LABEL_WIDTH = 99.1 * MILLIMETER;
const LABEL_HEIGHT = 57 * MILLIMETER;
const COLUMN_GAP = 2.5 * MILLIMETER;
const SHEET_LEFT = (PAGE_WIDTH - COLUMN_COUNT * LABEL_WIDTH - COLUMN_GAP) / 2;
const SHEET_TOP = (PAGE_HEIGHT - (LABELS_PER_SHEET / COLUMN_COUNT) * LABEL_HEIGHT) / 2;

const QR_LEFT = 1 * MILLIMETER;
const QR_SIZE = 48 * MILLIMETER;
const TEXT_LEFT = QR_LEFT + QR_SIZE + 0.5 * MILLIMETER;
const TEXT_WIDTH = LABEL_WIDTH - TEXT_LEFT - 4 * MILLIMETER;
const MAX_TEXT_HEIGHT = LABEL_HEIGHT - 8 * MILLIMETER;
const PARAGRAPH_GAP = 3;
const MIN_CODE_SIZE = 11;
const MAX_CODE_SIZE = 26;

/** The largest size at which the code fits on one line. */
function getCodeStyle(document: PdfDocument, code: string): TextStyle {
  const fittingSize = Math.floor(TEXT_WIDTH / measureLine(document, code, { size: 1, isBold: true }));
  return { size: Math.max(MIN_CODE_SIZE, Math.min(MAX_CODE_SIZE, fittingSize)), isBold: true };
}

/** Reduces the font sizes until every character fits. */
function fitParagraphs(document: PdfDocument, paragraphs: Paragraph[], scale = 1): TextBlock {
  const wrappedParagraphs = paragraphs.map(({ text, style }) => {
    const scaledStyle = { ...style, size: style.size * scale };
    return { lines: wrapText(document, text, TEXT_WIDTH, scaledStyle), style: scaledStyle };
  });
  const gapHeight = (paragraphs.length - 1) * PARAGRAPH_GAP;
  const height = wrappedParagraphs.reduce(
    (sum, { lines, style }) => sum + lines.length * getLineHeight(style),
    gapHeight,
  );
  if (height > MAX_TEXT_HEIGHT) return fitParagraphs(document, paragraphs, scale * 0.92);
  return { paragraphs: wrappedParagraphs, height };
}

function drawLabel(
  document: PdfDocument,
  { code, name, areaId }: Label,
  { x, y }: Point,
  context: ExportContext,
): void {
  document
    .lineWidth(0.3)
    .roundedRect(x, y, LABEL_WIDTH, LABEL_HEIGHT, 2 * MILLIMETER)
    .stroke(PDF_COLORS.border);
  drawQrCode(document, code, { x: x + QR_LEFT, y: y + (LABEL_HEIGHT - QR_SIZE) / 2 }, QR_SIZE);
  const { paragraphs, height } = fitParagraphs(document, [
    { text: code, style: getCodeStyle(document, code) },
    { text: name, style: { size: 12 } },
    { text: context.getAreaName(areaId), style: { size: 9.5, color: 'secondary' } },
  ]);
  let textY = y + (LABEL_HEIGHT - height) / 2;
  for (const { lines, style } of paragraphs) {
    textY = drawLines(document, lines, { x: x + TEXT_LEFT, y: textY }, style) + PARAGRAPH_GAP;
  }
}

function getLabelOrigin(slotIndex: number): Point {
  return {
    x: SHEET_LEFT + (slotIndex % COLUMN_COUNT) * (LABEL_WIDTH + COLUMN_GAP),
    y: SHEET_TOP + Math.floor(slotIndex / COLUMN_COUNT) * LABEL_HEIGHT,
  };
}

/** Other requests run between two sheets. */
export function renderLabels(title: string, labels: Label[], context: ExportContext): Promise<Buffer> {
  return renderPdf(title, async (document) => {
    for (let startIndex = 0; startIndex < labels.length; startIndex += LABELS_PER_SHEET) {
      document.addPage();
      for (const [slotIndex, label] of labels.slice(startIndex, startIndex + LABELS_PER_SHEET).entries()) {
        drawLabel(document, label, getLabelOrigin(slotIndex), context);
      }
      document.flushPages();
      await setImmediate();
    }
  });
}
