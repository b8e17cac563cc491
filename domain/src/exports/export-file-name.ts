import type { ExportFormat } from './export-schema';

// A file name has at most 255 bytes, and a character takes up to four.
const MAX_BASE_NAME_LENGTH = 60;

/** Joins the present `parts` and replaces each character that a file system could refuse. */
export function formatFileName(parts: (string | null | undefined)[], format: ExportFormat): string {
  const baseName = parts
    .filter(Boolean)
    .join('_')
    .replace(/[^\p{L}\p{N}_-]+/gu, '-');
  return `${[...baseName].slice(0, MAX_BASE_NAME_LENGTH).join('')}.${format}`;
}
