import type { PdfDocument } from '../pdf/pdf-document';
import { drawLines, measureLine, type Point, type TextStyle } from '../pdf/pdf-text';
import {
  CONTENT_WIDTH,
  drawBox,
  drawSectionTitle,
  hasSpace,
  PAGE_MARGIN,
  startPage,
  type PageCursor,
} from './form-page';
import type { FormPhoto, PhotoSection } from './form-types';

const COLUMN_COUNT = 2;
const FRAME_WIDTH = CONTENT_WIDTH / COLUMN_COUNT;
const FRAME_HEIGHT = 214;
const CAPTION_HEIGHT = 17;
const PADDING = 5;
const CAPTION_STYLE: TextStyle = { size: 8.5, color: 'secondary' };

function drawPhoto(
  document: PdfDocument,
  { caption, content }: FormPhoto,
  { x, y }: Point,
  unavailableText: string,
): void {
  drawBox(document, { x, y, width: FRAME_WIDTH, height: FRAME_HEIGHT });
  drawBox(document, { x, y, width: FRAME_WIDTH, height: CAPTION_HEIGHT, isShaded: true });
  drawLines(document, [caption], { x: x + PADDING, y: y + PADDING / 2 }, CAPTION_STYLE);
  if (content) {
    document.image(content, x + PADDING, y + CAPTION_HEIGHT + PADDING, {
      fit: [FRAME_WIDTH - 2 * PADDING, FRAME_HEIGHT - CAPTION_HEIGHT - 2 * PADDING],
      align: 'center',
      valign: 'center',
    });
    return;
  }
  const textX = x + (FRAME_WIDTH - measureLine(document, unavailableText, CAPTION_STYLE)) / 2;
  drawLines(document, [unavailableText], { x: textX, y: y + FRAME_HEIGHT / 2 }, CAPTION_STYLE);
}

export function drawPhotoSection(cursor: PageCursor, { title, photos, unavailableText }: PhotoSection): void {
  if (photos.length > 0) drawSectionTitle(cursor, title, FRAME_HEIGHT);
  for (let startIndex = 0; startIndex < photos.length; startIndex += COLUMN_COUNT) {
    if (!hasSpace(cursor, FRAME_HEIGHT)) startPage(cursor);
    for (const [columnIndex, photo] of photos.slice(startIndex, startIndex + COLUMN_COUNT).entries()) {
      drawPhoto(cursor.document, photo, { x: PAGE_MARGIN + columnIndex * FRAME_WIDTH, y: cursor.y }, unavailableText);
    }
    cursor.y += FRAME_HEIGHT;
  }
}
