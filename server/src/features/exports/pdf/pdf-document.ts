import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

export type PdfDocument = PDFKit.PDFDocument;

/** Lengths are in points. */
export const MILLIMETER = 72 / 25.4;
export const PAGE_WIDTH = 210 * MILLIMETER;
export const PAGE_HEIGHT = 297 * MILLIMETER;

/** Each stays legible on a monochrome printer. */
export const PDF_COLORS = {
  text: '#0F1B20',
  secondary: '#44545B',
  brand: '#0B5D63',
  danger: '#B42318',
  border: '#9AA8AE',
  shading: '#EEF3F4',
};

const REGULAR_FONT_PATH = require.resolve('@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf');
const BOLD_FONT_PATH = require.resolve('@expo-google-fonts/noto-sans-sc/700Bold/NotoSansSC_700Bold.ttf');

/** 20 MB, read at the first export and shared by all documents. */
let fontFiles: [regular: Buffer, bold: Buffer] | undefined;

/** `drawPages` adds the A4 pages. The fonts are named `regular` and `bold`. */
export async function renderPdf(title: string, drawPages: (document: PdfDocument) => Promise<void>): Promise<Buffer> {
  fontFiles ??= await Promise.all([readFile(REGULAR_FONT_PATH), readFile(BOLD_FONT_PATH)]);
  const [regularFont, boldFont] = fontFiles;
  const document = new PDFDocument({
    size: 'A4',
    margin: 0,
    autoFirstPage: false,
    bufferPages: true,
    info: { Title: title },
  });
  document.registerFont('regular', regularFont).registerFont('bold', boldFont);
  const content = buffer(document);
  await drawPages(document);
  document.end();
  return content;
}
