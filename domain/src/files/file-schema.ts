import { z } from 'zod';
import { fileUrlSchema, idSchema } from '../records/field-schemas';

export const MAX_FILE_BYTE_COUNT = 25 * 1024 * 1024;
const FILE_URL_PREFIX = '/files/';

export const storedFileSchema = z.object({ id: idSchema, url: fileUrlSchema });

export type StoredFile = z.infer<typeof storedFileSchema>;

export function getFileUrl(fileId: string): string {
  return FILE_URL_PREFIX + fileId;
}

export function getFileId(fileUrl: string): string {
  return fileUrl.slice(FILE_URL_PREFIX.length);
}

/** The ids of the files that the top-level fields of a request body or form draft reference. */
export function listReferencedFileIds(body: object): string[] {
  const values: unknown[] = Object.values(body).flat();
  return values.flatMap((value) => {
    if (typeof value !== 'string' || !value.startsWith(FILE_URL_PREFIX)) return [];
    return fileUrlSchema.safeParse(value).success ? [getFileId(value)] : [];
  });
}
