import { createHash } from 'node:crypto';
import { DomainError, ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { RequestContext } from '../../database/transaction-context';
import type { FileStore } from '../../server-dependencies';
import { getFile, insertFile } from './file-repository';
import type { FileRow } from './file-tables';

type StoredContent = Pick<FileRow, 'contentType' | 'storageKey'>;

const PDF_CONTENT_TYPE = 'application/pdf';
const CONTENT_TYPES = ['image/jpeg', 'image/png', PDF_CONTENT_TYPE];
const MAX_PIXEL_COUNT = 50_000_000;
const THUMBNAIL_SIZE = 480;

function getThumbnailKey(storageKey: string): string {
  return `${storageKey}-thumbnail`;
}

function throwUnreadableImage(error: unknown): never {
  throw new ValidationError('unreadable_image', `file is not a decodable image: ${String(error)}`, 'file');
}

async function createThumbnail(content: Buffer): Promise<Buffer> {
  const { width, height } = await sharp(content, { limitInputPixels: false }).metadata().catch(throwUnreadableImage);
  if (width * height > MAX_PIXEL_COUNT) {
    throw new DomainError(413, 'image_too_large', `image of ${width}x${height} exceeds ${MAX_PIXEL_COUNT} pixels`);
  }
  return sharp(content, { autoOrient: true, failOn: 'error' })
    .resize(THUMBNAIL_SIZE, THUMBNAIL_SIZE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(throwUnreadableImage);
}

/** The storage key is the content's hash, so a repeated or concurrent upload never alters a stored file. */
export async function storeContent(fileStore: FileStore, plantId: string, content: Buffer): Promise<StoredContent> {
  const contentType = (await fileTypeFromBuffer(content))?.mime ?? 'unknown';
  if (!CONTENT_TYPES.includes(contentType)) {
    throw new ValidationError('unsupported_file_type', `content type ${contentType} is not JPEG, PNG or PDF`, 'file');
  }
  const storageKey = `${plantId}/${createHash('sha256').update(content).digest('hex')}`;
  if (contentType !== PDF_CONTENT_TYPE)
    await fileStore.writeFile(getThumbnailKey(storageKey), await createThumbnail(content));
  await fileStore.writeFile(storageKey, content);
  return { contentType, storageKey };
}

export async function createFile(
  context: RequestContext,
  content: StoredContent,
  id = context.commandId,
): Promise<FileRow> {
  const { transaction, plantId, actor, now } = context;
  await insertFile(transaction, { ...content, id, plantId, uploaderId: actor.id, createdAt: now });
  return getFile(transaction, id);
}

export function getThumbnail(file: FileRow): StoredContent {
  if (file.contentType === PDF_CONTENT_TYPE) {
    throw new ValidationError('invalid_input', `file ${file.id} is a PDF and has no thumbnail`, 'size');
  }
  return { contentType: 'image/jpeg', storageKey: getThumbnailKey(file.storageKey) };
}
