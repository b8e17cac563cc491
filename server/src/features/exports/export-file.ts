import type { Readable } from 'node:stream';
import { formatFileName } from '@plant-safety/domain/exports/export-file-name';
import { EXPORT_CONTENT_TYPES, type ExportFormat } from '@plant-safety/domain/exports/export-schema';
import type { FastifyReply } from 'fastify';

export interface ExportFile {
  nameParts: (string | null | undefined)[];
  format: ExportFormat;
  content: Readable | Buffer;
}

export function sendExportFile(reply: FastifyReply, { nameParts, format, content }: ExportFile): FastifyReply {
  const encodedName = encodeURIComponent(formatFileName(nameParts, format));
  return reply
    .type(format === 'csv' ? `${EXPORT_CONTENT_TYPES.csv}; charset=utf-8` : EXPORT_CONTENT_TYPES[format])
    .header('content-disposition', `attachment; filename="export.${format}"; filename*=UTF-8''${encodedName}`)
    .send(content);
}
