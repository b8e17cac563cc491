import type { FileService } from '@plant-safety/mobile/src/services/app-services';

/** In memory: a page reload loses the files, which the app then reports as lost photos. */
const storedFiles = new Map<string, { content: Blob; uri: string }>();

function storeFile(fileName: string, content: Blob): void {
  storedFiles.set(fileName, { content, uri: URL.createObjectURL(content) });
}

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const fakeFiles: FileService = {
  storePhoto: async (sourceUri, fileName) => storeFile(fileName, await (await fetch(sourceUri)).blob()),
  async pickDocument(contentTypes, fileName) {
    const file = await chooseFile(contentTypes.join());
    if (!file) return null;
    storeFile(fileName, file);
    return { name: file.name, byteCount: file.size };
  },
  writeFile: async (fileName, content) =>
    storeFile(fileName, new Blob([content], { type: fileName.endsWith('.pdf') ? 'application/pdf' : '' })),
  findUri: (fileName) => storedFiles.get(fileName)?.uri ?? null,
  findContent: (fileName) => storedFiles.get(fileName)?.content ?? null,
  deleteFile: (fileName) => void storedFiles.delete(fileName),
  async shareContent(displayName, type, content) {
    const href = URL.createObjectURL(new Blob([content], { type }));
    Object.assign(document.createElement('a'), { href, download: displayName }).click();
  },
};
