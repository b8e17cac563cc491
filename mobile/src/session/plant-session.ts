import type { Clock } from '@plant-safety/domain/time/instant';
import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { createApiClient, type ApiClient } from '../api/api-client';
import type { AppServices } from '../services/app-services';
import { DraftStore } from '../store/draft-store';
import { LocalDatabase } from '../store/local-database';
import type { OutboxCommand, PlantState, PlantStore } from '../store/plant-store';
import { applyChanges } from '../store/record-tables';
import type { CommandDefinition } from '../sync/command-definition';
import { OnlineCommandRunner, type OnlineCommand } from '../sync/online-command-runner';
import { deleteCommand, deleteFileUnlessQueued, enqueueCommand, setCommandStatus } from '../sync/outbox';
import { applyPendingCommands } from '../sync/pending-commands';
import { ServerClock } from '../sync/server-clock';
import { SyncEngine } from '../sync/sync-engine';

export interface Credentials {
  serverUrl: string;
  token: string;
  userId: string;
}

/** The store, outbox and sync loops of one signed-in plant member. */
export interface PlantSession {
  userId: string;
  api: ApiClient;
  clock: Clock;
  store: PlantStore;
  drafts: DraftStore;
  queryClient: QueryClient;
  engine: SyncEngine;
  /** Resolves when the command is on disk, without waiting for the network. */
  queueCommand<Input extends object>(
    definition: CommandDefinition<Input>,
    recordId: string,
    input: Input,
  ): Promise<void>;
  runOnlineCommand<Result>(command: OnlineCommand): Promise<Result>;
  retryCommand(command: OutboxCommand): Promise<void>;
  discardCommand(command: OutboxCommand): Promise<void>;
  close(): Promise<void>;
}

export type SessionServices = Pick<AppServices, 'fetch' | 'clock' | 'generateId' | 'openDatabase' | 'files'>;

/** Hashes the address, because file names have a length limit. */
function getDatabaseName({ serverUrl, userId }: Credentials): string {
  const hostHash = [...new URL(serverUrl).host].reduce(
    (hash, character) => (hash * 31 + character.charCodeAt(0)) >>> 0,
    0,
  );
  return `${userId}-${hostHash.toString(36)}.db`;
}

/** Loads the stored records. Call `engine.reconnect` to start synchronizing. */
export async function openPlantSession(
  services: SessionServices,
  credentials: Credentials,
  onUnauthorized: () => void,
): Promise<PlantSession> {
  const { userId } = credentials;
  const database = new LocalDatabase(await services.openDatabase(getDatabaseName(credentials)));
  const { records, commands, drafts, syncState } = await database.loadData();
  const serverRecords = applyChanges({}, records);
  const store = createStore<PlantState>(() => ({
    serverRecords,
    commands,
    records: applyPendingCommands(serverRecords, commands, userId),
    syncState,
    isOnline: true,
    firstDownloadStep: 'downloading',
  }));

  function setOnline(isOnline: boolean): void {
    if (store.getState().isOnline !== isOnline) store.setState({ isOnline });
  }

  const clock = new ServerClock(services.clock, syncState?.clockOffsetMs ?? 0);
  const closeController = new AbortController();
  const api = createApiClient({
    ...credentials,
    fetch: services.fetch,
    closeSignal: closeController.signal,
    observeRequest() {
      const sentAt = services.clock.getTime();
      return {
        onResponse(serverTime, status) {
          clock.setServerTime(serverTime, sentAt);
          setOnline(true);
          if (status === 401) onUnauthorized();
        },
      };
    },
    onNetworkError: () => setOnline(false),
  });

  const context = { userId, api, database, store, clock, files: services.files, generateId: services.generateId };
  const engine = new SyncEngine(context);
  const onlineCommandRunner = new OnlineCommandRunner(context, engine);
  // A plant network has no internet, so only a failed request shows that the server is unreachable.
  const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } });

  return {
    userId,
    api,
    clock,
    store,
    drafts: new DraftStore(database, drafts, (fileId) => deleteFileUnlessQueued(context, fileId)),
    queryClient,
    engine,
    async queueCommand(definition, recordId, input) {
      await enqueueCommand(context, definition, recordId, input);
      void engine.synchronize();
    },
    async runOnlineCommand<Result>(command: OnlineCommand) {
      const result = await onlineCommandRunner.runCommand<Result>(command);
      void queryClient.invalidateQueries();
      return result;
    },
    async retryCommand(command) {
      await setCommandStatus(context, command, 'pending');
      await engine.synchronize();
    },
    async discardCommand(command) {
      await deleteCommand(context, command);
      void engine.synchronize();
    },
    async close() {
      engine.stop();
      closeController.abort();
      queryClient.clear();
      await database.close();
    },
  };
}
