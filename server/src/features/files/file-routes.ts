import { getFileUrl, MAX_FILE_BYTE_COUNT, storedFileSchema } from '@plant-safety/domain/files/file-schema';
import { createFields } from '@plant-safety/domain/records/field-schemas';
import { z } from 'zod';
import { idParamsSchema as params, type HttpApp } from '../../http/route-types';
import { readUploadedFile } from '../../http/uploaded-file';
import type { ServerDependencies } from '../../server-dependencies';
import { getFile } from './file-repository';
import { createFile, getThumbnail, storeContent } from './file-service';

const uploadQuerySchema = z.object(createFields);
const downloadQuerySchema = z.object({ size: z.literal('thumbnail').optional() });

export function registerFileRoutes(app: HttpApp, { fileStore }: ServerDependencies): void {
  app.post(
    '/files',
    { schema: { querystring: uploadQuerySchema, response: { 200: storedFileSchema } } },
    async (request) => {
      const plantId = await request.runRead(async (context) => context.plantId);
      const content = await readUploadedFile(request, MAX_FILE_BYTE_COUNT, 'file_too_large');
      const storedContent = await storeContent(fileStore, plantId, content);
      const { id } = await request.runWrite(getFile, (context) => createFile(context, storedContent, request.query.id));
      return { id, url: getFileUrl(id) };
    },
  );

  app.get('/files/:id', { schema: { params, querystring: downloadQuerySchema } }, async (request, reply) => {
    const file = await request.runRead(({ transaction }) => getFile(transaction, request.params.id));
    const { contentType, storageKey } = request.query.size === 'thumbnail' ? getThumbnail(file) : file;
    const content = await fileStore.readFile(storageKey);
    return reply
      .type(contentType)
      .headers({ 'cache-control': 'private, max-age=31536000, immutable', vary: 'authorization, origin' })
      .send(content);
  });
}
