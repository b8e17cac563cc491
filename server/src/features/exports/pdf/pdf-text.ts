import { PDF_COLORS, type PdfDocument } from './pdf-document';
import { listTextRuns, type TextRun } from './printable-text';

export interface TextStyle {
  size: number;
  isBold?: boolean;
  color?: keyof typeof PDF_COLORS;
}

export interface Point {
  x: number;
  y: number;
}

const LINE_HEIGHT_RATIO = 1.4;

/** As multiples of the font size. `baseline` is measured from the top of the line. */
const RUN_METRICS: Record<TextRun['position'], { scale: number; baseline: number }> = {
  baseline: { scale: 1, baseline: 1.07 },
  subscript: { scale: 0.68, baseline: 1.22 },
  superscript: { scale: 0.68, baseline: 0.74 },
};

// A line can break after a space, and around a Chinese character together with its punctuation.
const TOKEN_PATTERN =
  /[（“《【]*(?:\p{sc=Han}|[^ \p{sc=Han}（“《【，。、；：！？）”》】]+)[，。、；：！？）”》】]* *|[^]/gu;

export function getLineHeight({ size }: TextStyle): number {
  return size * LINE_HEIGHT_RATIO;
}

function selectFont(document: PdfDocument, { position }: TextRun, { size, isBold }: TextStyle): PdfDocument {
  return document.font(isBold ? 'bold' : 'regular').fontSize(size * RUN_METRICS[position].scale);
}

export function measureLine(document: PdfDocument, line: string, style: TextStyle): number {
  return listTextRuns(line).reduce((width, run) => width + selectFont(document, run, style).widthOfString(run.text), 0);
}

function wrapParagraph(document: PdfDocument, paragraph: string, maxWidth: number, style: TextStyle): string[] {
  const getWidth = (text: string): number => measureLine(document, text, style);
  const tokens = paragraph.match(TOKEN_PATTERN) ?? [];
  const segments = tokens.flatMap((token) => (getWidth(token.trimEnd()) > maxWidth ? [...token] : token));
  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const segment of segments) {
    if (line !== '' && lineWidth + getWidth(segment.trimEnd()) > maxWidth) {
      lines.push(line.trimEnd());
      line = '';
      lineWidth = 0;
    }
    line += segment;
    lineWidth += getWidth(segment);
  }
  return [...lines, line.trimEnd()];
}

/** PDFKit's own wrapping can neither mix font sizes on a baseline nor continue a table row on the next page. */
export function wrapText(document: PdfDocument, text: string, maxWidth: number, style: TextStyle): string[] {
  return text.split(/[\r\n]+/).flatMap((paragraph) => wrapParagraph(document, paragraph, maxWidth, style));
}

/** `origin` is the top left corner. Returns the y coordinate below the last line. */
export function drawLines(document: PdfDocument, lines: string[], origin: Point, style: TextStyle): number {
  document.fillColor(PDF_COLORS[style.color ?? 'text']);
  let { y } = origin;
  for (const line of lines) {
    let { x } = origin;
    for (const run of listTextRuns(line)) {
      const baselineY = y + style.size * RUN_METRICS[run.position].baseline;
      selectFont(document, run, style).text(run.text, x, baselineY, { lineBreak: false, baseline: 'alphabetic' });
      x += document.widthOfString(run.text);
    }
    y += getLineHeight(style);
  }
  return y;
}
