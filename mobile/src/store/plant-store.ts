import type { RecordReference } from '@plant-safety/domain/records/resource-paths';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { StoreApi } from 'zustand/vanilla';
import type { WriteMethod } from '../api/api-client';
import type { RecordTables } from './record-tables';

/** A stored format. It contains the whole request, so any later release can send it. */
export interface OutboxCommand extends RecordReference {
  /** The idempotency key. For an upload it is also the file id. */
  id: string;
  /** The name of a `CommandDefinition`, or `UPLOAD_COMMAND_NAME`. */
  name: string;
  method: WriteMethod;
  path: string;
  body: object;
  isCreate: boolean;
  /** Urgent commands are sent first. Silent ones are not counted as waiting items. */
  priority: 'urgent' | 'normal' | 'silent';
  capturedAt: Instant;
  status: 'pending' | 'acknowledged' | 'rejected';
  errorCode: string | null;
}

export const UPLOAD_COMMAND_NAME = 'file.upload';

export interface SyncState {
  epoch: string;
  cursor: string;
  /** See `getScopeKey`. */
  scopeKey: string;
  snapshotAt: Instant;
  /** Server time minus device time. */
  clockOffsetMs: number;
}

export interface PlantState {
  serverRecords: RecordTables;
  /** In the order of saving. */
  commands: OutboxCommand[];
  /** `serverRecords` with `commands` applied. Screens read these. */
  records: RecordTables;
  /** Null until the first snapshot is stored. */
  syncState: SyncState | null;
  /** True when our server answered the last request. */
  isOnline: boolean;
  /** The app's last return from the background, where timers do not run. */
  foregroundedAt?: Instant;
  firstDownloadStep: 'downloading' | 'storing' | 'failed';
}

export type PlantStore = StoreApi<PlantState>;
