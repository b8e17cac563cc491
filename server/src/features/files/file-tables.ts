import type { Instant } from '@plant-safety/domain/time/instant';

export interface FileRow {
  id: string;
  plantId: string;
  uploaderId: string;
  contentType: string;
  storageKey: string;
  createdAt: Instant;
}

export interface FileTables {
  files: FileRow;
}
