import { create as createQrCode } from 'qrcode';
import type { PdfDocument } from './pdf-document';
import type { Point } from './pdf-text';

// ISO/IEC 18004: the blank margin on each side of the symbol.
const QUIET_ZONE_MODULE_COUNT = 4;

/** `size` includes the quiet zone. Level Q decodes with a quarter of the symbol dirty. */
export function drawQrCode(document: PdfDocument, text: string, origin: Point, size: number): void {
  const { modules } = createQrCode(text, { errorCorrectionLevel: 'Q' });
  const moduleSize = size / (modules.size + 2 * QUIET_ZONE_MODULE_COUNT);
  const getOffset = (moduleIndex: number): number => (moduleIndex + QUIET_ZONE_MODULE_COUNT) * moduleSize;
  for (let rowIndex = 0; rowIndex < modules.size; rowIndex++) {
    const rowBits = modules.data.subarray(rowIndex * modules.size, (rowIndex + 1) * modules.size).join('');
    for (const darkRun of rowBits.matchAll(/1+/g)) {
      const runWidth = darkRun[0].length * moduleSize;
      document.rect(origin.x + getOffset(darkRun.index), origin.y + getOffset(rowIndex), runWidth, moduleSize);
    }
  }
  // One fill for all modules leaves no hairline between adjacent rows.
  document.fill('black');
}
