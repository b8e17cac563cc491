import { MAX_IMPORT_BYTE_COUNT } from '@plant-safety/domain/imports/import-limits';
import {
  IMPORT_KINDS,
  importQuerySchema,
  importResultSchema,
  templateQuerySchema,
} from '@plant-safety/domain/imports/import-schema';
import type { HttpApp } from '../../http/route-types';
import { readUploadedFile } from '../../http/uploaded-file';
import { sendExportFile } from '../exports/export-file';
import { getImport } from './import-repository';
import { applyImport, authorizeImport, createTemplate, parseImportFile, previewImport } from './import-service';

export function registerImportRoutes(app: HttpApp): void {
  const schema = { querystring: importQuerySchema, response: { 200: importResultSchema } };

  for (const kind of IMPORT_KINDS) {
    app.post(`/imports/${kind}`, { schema }, async (request) => {
      const { dryRun, encoding } = request.query;
      const { language } = await request.runRead(async (context) => authorizeImport(context, kind));
      const content = await readUploadedFile(request, MAX_IMPORT_BYTE_COUNT, 'import_too_large');
      const table = await parseImportFile(kind, { content, encoding }, language);
      if (dryRun) return request.runRead((context) => previewImport(context, kind, table));
      const { result } = await request.runWrite(getImport, (context) => applyImport(context, kind, table));
      return result;
    });

    app.get(`/imports/${kind}/template`, { schema: { querystring: templateQuerySchema } }, async (request, reply) => {
      const { language } = await request.runRead(async (context) => authorizeImport(context, kind));
      return sendExportFile(reply, createTemplate(kind, request.query.format, language));
    });
  }
}
