import { randomUUID } from 'node:crypto';
import { addDuration } from '@plant-safety/domain/time/instant';
import { Database } from 'node-sqlite3-wasm';

/** A PNG of one pixel. */
export const PHOTO_BYTES = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** A phone's storage, network and clock, without React. Its storage outlives a session, like a disk. */
export class FakeDevice {
  readonly databases = new Map();
  readonly fileContents = new Map();
  readonly secureValues = new Map();
  readonly sharedFiles = [];
  /** The next result of the document picker: `{ name, content }`, or null for a cancellation. */
  documentToPick = null;
  /** The error of the device's clock. */
  clockErrorMs = 0;
  /** `(request, forward) => Response`. It can observe, fail or answer a request in place of the server. */
  interceptRequest = (_request, forward) => forward();
  private isOnline = true;
  private readonly networkListeners = new Set<() => void>();

  constructor(private readonly serverClock) {}

  setOnline(isOnline) {
    this.isOnline = isOnline;
    for (const listener of this.networkListeners) listener();
  }

  /** Makes each write that needs a new database page fail with SQLITE_FULL. */
  fillDisk() {
    for (const database of this.databases.values()) database.exec('vacuum; pragma max_page_count = 1');
  }

  createServices() {
    return {
      generateId: () => randomUUID(),
      clock: { getTime: () => addDuration(this.serverClock.getTime(), this.clockErrorMs) },
      fetch: async (url, init) => {
        if (!this.isOnline) throw new TypeError('isOnline is false');
        return this.interceptRequest({ path: new URL(url).pathname, url, ...init }, () => fetch(url, init));
      },
      subscribeToNetworkChanges: (listener) => {
        this.networkListeners.add(listener);
        return () => this.networkListeners.delete(listener);
      },
      openDatabase: async (fileName) => this.openConnection(fileName),
      secureStore: {
        getItem: async (key) => this.secureValues.get(key) ?? null,
        setItem: async (key, value) => void this.secureValues.set(key, value),
      },
      files: this.createFileService(),
    };
  }

  private openConnection(fileName) {
    if (!this.databases.has(fileName)) this.databases.set(fileName, new Database(':memory:'));
    let isOpen = true;
    const getDatabase = () => {
      if (!isOpen) throw new Error(`connection to ${fileName} is closed`);
      return this.databases.get(fileName);
    };
    return {
      executeScript: async (statements) => getDatabase().exec(statements),
      runStatement: async (statement, parameters) => void getDatabase().run(statement, parameters),
      selectRows: async (statement) => getDatabase().all(statement),
      close: async () => void (isOpen = false),
    };
  }

  private createFileService() {
    const { fileContents } = this;
    return {
      storePhoto: async (_sourceUri, fileName) => void fileContents.set(fileName, PHOTO_BYTES),
      pickDocument: async (_contentTypes, fileName) => {
        if (!this.documentToPick) return null;
        const { name, content } = this.documentToPick;
        fileContents.set(fileName, content);
        return { name, byteCount: content.length };
      },
      writeFile: async (fileName, content) => void fileContents.set(fileName, content),
      findUri: (fileName) => (fileContents.has(fileName) ? `file:///documents/${fileName}` : null),
      findContent: (fileName) => (fileContents.has(fileName) ? new Blob([fileContents.get(fileName)]) : null),
      deleteFile: (fileName) => void fileContents.delete(fileName),
      shareContent: async (displayName, contentType, content) =>
        void this.sharedFiles.push({ displayName, contentType, content }),
    };
  }
}
