import type { ChangePage, RecordChange } from '@plant-safety/domain/sync/sync-protocol';
import { DAY_MS, getDurationMs } from '@plant-safety/domain/time/instant';
import { TRANSFER_TIMEOUT_MS } from '../api/api-client';
import type { PullResult } from '../store/local-database';
import type { SyncState } from '../store/plant-store';
import { applyChanges } from '../store/record-tables';
import { applyPendingCommands } from './pending-commands';
import { getScopeKey } from './scope-key';
import type { SyncContext } from './sync-context';

type Download = Omit<PullResult, 'acknowledgedIds'>;

/** A snapshot also removes the records that have aged out of the working set. */
const MAX_SNAPSHOT_AGE_MS = DAY_MS;
const DELTA_TIMEOUT_MS = 30_000;

async function downloadSnapshot({ api, clock, userId }: SyncContext): Promise<Download> {
  const { epoch, cursor, changes } = await api.requestJson<ChangePage>({
    path: '/changes',
    timeoutMs: TRANSFER_TIMEOUT_MS,
  });
  const scopeKey = getScopeKey(applyChanges({}, changes), userId);
  const syncState = { epoch, cursor, scopeKey, snapshotAt: clock.getTime(), clockOffsetMs: clock.offsetMs };
  return { isSnapshot: true, changes, syncState };
}

/** Returns null when a snapshot is required. */
async function downloadDelta(
  { api, clock, store, userId }: SyncContext,
  syncState: SyncState,
): Promise<Download | null> {
  if (getDurationMs(syncState.snapshotAt, clock.getTime()) > MAX_SNAPSHOT_AGE_MS) return null;
  const latestChanges = new Map<string, RecordChange>();
  let page: ChangePage = { ...syncState, hasMore: true, changes: [] };
  while (page.hasMore) {
    page = await api.requestJson<ChangePage>({
      path: '/changes',
      query: { cursor: page.cursor },
      timeoutMs: DELTA_TIMEOUT_MS,
    });
    if (page.epoch !== syncState.epoch) return null;
    for (const change of page.changes) latestChanges.set(`${change.recordType} ${change.recordId}`, change);
  }
  const changes = [...latestChanges.values()];
  if (getScopeKey(applyChanges(store.getState().serverRecords, changes), userId) !== syncState.scopeKey) return null;
  return {
    isSnapshot: false,
    changes,
    syncState: { ...syncState, cursor: page.cursor, clockOffsetMs: clock.offsetMs },
  };
}

export async function pullChanges(context: SyncContext): Promise<void> {
  const { store, database, userId } = context;
  const { syncState: previousState, commands: commandsBeforePull } = store.getState();
  const acknowledgedIds = new Set(
    commandsBeforePull.filter(({ status }) => status === 'acknowledged').map(({ id }) => id),
  );

  if (!previousState) store.setState({ firstDownloadStep: 'downloading' });
  const download =
    (previousState && (await downloadDelta(context, previousState))) ?? (await downloadSnapshot(context));
  const { isSnapshot, changes, syncState } = download;
  if (changes.length === 0 && acknowledgedIds.size === 0 && syncState.clockOffsetMs === previousState?.clockOffsetMs)
    return;

  if (!previousState) store.setState({ firstDownloadStep: 'storing' });
  const serverRecords = applyChanges(isSnapshot ? {} : store.getState().serverRecords, changes);
  try {
    await database.storePull({ ...download, acknowledgedIds: [...acknowledgedIds] });
  } catch (error) {
    // A full disk must not hide a suspension. The cursor is unchanged, so the next pull repeats these changes.
    store.setState(({ commands }) => ({
      serverRecords,
      records: applyPendingCommands(serverRecords, commands, userId),
    }));
    throw error;
  }
  store.setState((state) => {
    const commands = state.commands.filter(({ id }) => !acknowledgedIds.has(id));
    return { serverRecords, commands, syncState, records: applyPendingCommands(serverRecords, commands, userId) };
  });
}
