import { randomUUID } from 'node:crypto';
import { buildUser, NOW } from '@plant-safety/domain/test/users/user-factory';
import { mock } from 'jest-mock-extended';
import { createStore } from 'zustand/vanilla';
import type { ApiClient } from '../../src/api/api-client';
import { hazardCommands } from '../../src/features/hazards/hazard-commands';
import { LocalDatabase } from '../../src/store/local-database';
import { pullChanges } from '../../src/sync/change-puller';
import { enqueueCommand } from '../../src/sync/outbox';
import { ServerClock } from '../../src/sync/server-clock';
import { FakeDevice } from '../support/fake-device';

export function buildChange(recordType, record) {
  return { recordType, recordId: record.id, record };
}

export function buildPage(changes = [], overrides = {}) {
  return { epoch: 'first', cursor: '1', hasMore: false, changes, ...overrides };
}

/** A real store and SQLite database after the first snapshot, with a mock of the api client. */
export async function createSyncContext() {
  const user = buildUser();
  const device = new FakeDevice({ getTime: () => NOW });
  const { openDatabase, files, clock, generateId } = device.createServices();
  const database = new LocalDatabase(await openDatabase('test.db'));
  await database.loadData();
  const store = createStore(() => ({ serverRecords: {}, records: {}, commands: [], syncState: null, isOnline: true }));
  const api = mock<ApiClient>();
  const context = {
    user,
    device,
    userId: user.id,
    api,
    database,
    store,
    files,
    clock: new ServerClock(clock, 0),
    generateId,
  };
  api.requestJson.mockResolvedValueOnce(buildPage([buildChange('user', user)]));
  await pullChanges(context);
  api.requestJson.mockClear();
  return context;
}

/** Returns the queued command. */
export async function enqueueHazard(context, overrides = {}) {
  const input = { areaId: randomUUID(), title: 'Acid on the floor', grade: 'general', ...overrides };
  await enqueueCommand(context, hazardCommands.report, randomUUID(), input);
  return context.store.getState().commands.at(-1);
}

/** Queues a command of an existing record, without a local rule. Returns it. */
export async function enqueueUpdate(context, recordId, priority = 'normal') {
  await enqueueCommand(context, { ...hazardCommands.startFix, name: 'test.update', priority }, recordId, {});
  return context.store.getState().commands.at(-1);
}
