import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import type { FileService } from '../services/app-services';

const PHOTO_WIDTH = 1440;
const PHOTO_QUALITY = 0.75;

function findFile(fileName: string): File | null {
  const file = new File(Paths.document, fileName);
  return file.exists ? file : null;
}

function writeCacheFile(fileName: string, content: Uint8Array): File {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function moveToDocuments(file: File, fileName: string): Promise<void> {
  return file.move(new File(Paths.document, fileName), { overwrite: true });
}

export const nativeFiles: FileService = {
  async storePhoto(sourceUri, fileName) {
    const context = ImageManipulator.manipulate(sourceUri).resize({ width: PHOTO_WIDTH });
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY });
    // Each holds a native bitmap until it is released or garbage-collected.
    context.release();
    image.release();
    await moveToDocuments(new File(uri), fileName);
    new File(sourceUri).delete();
  },
  async pickDocument(contentTypes, fileName) {
    const asset = (await getDocumentAsync({ type: contentTypes })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    await moveToDocuments(file, fileName);
    return { name: asset.name, byteCount: file.size };
  },
  // The move is atomic, so an interrupted write leaves no partial document.
  writeFile: async (fileName, content) => moveToDocuments(writeCacheFile(fileName, content), fileName),
  findUri: (fileName) => findFile(fileName)?.uri ?? null,
  findContent: findFile,
  deleteFile: (fileName) => findFile(fileName)?.delete(),
  shareContent: async (displayName, mimeType, content) =>
    shareAsync(writeCacheFile(displayName, content).uri, { mimeType }),
};
