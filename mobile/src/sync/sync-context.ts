import type { ApiClient } from '../api/api-client';
import type { FileService } from '../services/app-services';
import type { LocalDatabase } from '../store/local-database';
import type { PlantStore } from '../store/plant-store';
import type { ServerClock } from './server-clock';

/** The dependencies of the outbox and the sync loops. */
export interface SyncContext {
  userId: string;
  api: ApiClient;
  database: LocalDatabase;
  store: PlantStore;
  files: FileService;
  clock: ServerClock;
  generateId(): string;
}
