import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { FileStore } from '../server-dependencies';

export function createDiskFileStore(fileDirectory: string): FileStore {
  return {
    async writeFile(storageKey, content) {
      const filePath = path.join(fileDirectory, storageKey);
      // The rename is atomic, so a crash or a concurrent upload never exposes a partial file.
      const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    },
    readFile: (storageKey) => readFile(path.join(fileDirectory, storageKey)),
  };
}
