import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

const HEADING_COLOR = '#0B5D63';
const TEXT_COLOR = '#0F1B20';

/** A5 keeps the text readable on a phone without zooming. */
export function createMaterialPdf(title: string, pointsByHeading: Record<string, string[]>): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A5', margin: 32, info: { Title: title } });
  pdf.font('Helvetica-Bold').fontSize(26).fillColor(TEXT_COLOR).text(title);
  for (const [heading, points] of Object.entries(pointsByHeading)) {
    pdf.font('Helvetica-Bold').fontSize(16).moveDown(0.6).fillColor(HEADING_COLOR).text(heading).moveDown(0.3);
    pdf.font('Helvetica').fontSize(13).fillColor(TEXT_COLOR).list(points, { bulletRadius: 2, paragraphGap: 4 });
  }
  pdf.end();
  return buffer(pdf);
}
