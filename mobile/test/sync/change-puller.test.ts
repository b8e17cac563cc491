import { DAY_MS } from '@plant-safety/domain/time/instant';
import { NetworkError } from '../../src/api/api-errors';
import { getTable } from '../../src/store/record-tables';
import { pullChanges } from '../../src/sync/change-puller';
import { setCommandStatus } from '../../src/sync/outbox';
import { buildChange, buildPage, createSyncContext, enqueueHazard } from './sync-fixtures';

const areaChange = buildChange('area', { id: 'area-id', name: 'Pump house' });
let context;
beforeEach(async () => {
  context = await createSyncContext();
});

function pullPages(...pages) {
  for (const page of pages) context.api.requestJson.mockResolvedValueOnce(page);
  return pullChanges(context);
}

function listRecordIds(recordType) {
  return [...getTable(context.store.getState().records, recordType).keys()];
}

test('the pages of a delta are stored with the last cursor', async () => {
  await pullPages(buildPage([areaChange], { cursor: '2', hasMore: true }), buildPage([], { cursor: '3' }));

  expect(await context.database.loadData()).toMatchObject({
    records: expect.arrayContaining([areaChange]),
    syncState: { cursor: '3' },
  });
});

test('an interrupted delta applies none of its pages', async () => {
  context.api.requestJson
    .mockResolvedValueOnce(buildPage([areaChange], { hasMore: true }))
    .mockRejectedValueOnce(new NetworkError('timeout'));

  await expect(pullChanges(context)).rejects.toThrow('timeout');
  expect(listRecordIds('area')).toEqual([]);
});

test('a null record is deleted from the database', async () => {
  await pullPages(buildPage([areaChange]));
  await pullPages(buildPage([{ ...areaChange, record: null }]));

  expect((await context.database.loadData()).records).not.toContainEqual(areaChange);
});

describe('a snapshot replaces the records', () => {
  let snapshot;
  beforeEach(async () => {
    snapshot = buildPage([buildChange('user', context.user)]);
    await pullPages(buildPage([areaChange]));
  });

  test('when the epoch changes', async () => {
    await pullPages(buildPage([], { epoch: 'second' }), snapshot);

    expect(listRecordIds('area')).toEqual([]);
  });

  test("when the user's roles change", async () => {
    await pullPages(buildPage([buildChange('user', { ...context.user, roles: ['ehs'] })]), snapshot);

    expect(listRecordIds('area')).toEqual([]);
  });

  test('after a day', async () => {
    context.device.clockErrorMs = DAY_MS + 1;
    await pullPages(snapshot);

    expect(listRecordIds('area')).toEqual([]);
  });

  test('and keeps the effect of a pending command', async () => {
    const { recordId } = await enqueueHazard(context);
    await pullPages(buildPage([], { epoch: 'second' }), snapshot);

    expect(listRecordIds('hazard')).toEqual([recordId]);
  });
});

test('a command that was acknowledged before the pull is deleted', async () => {
  await setCommandStatus(context, await enqueueHazard(context), 'acknowledged');
  await pullPages(buildPage());

  expect((await context.database.loadData()).commands).toEqual([]);
});

test('a command that is acknowledged during the pull keeps its effect', async () => {
  const command = await enqueueHazard(context);
  context.api.requestJson.mockImplementationOnce(async () => {
    await setCommandStatus(context, command, 'acknowledged');
    return buildPage([areaChange]);
  });
  await pullChanges(context);

  expect(listRecordIds('hazard')).toEqual([command.recordId]);
});

describe('on a full disk', () => {
  beforeEach(async () => {
    context.device.fillDisk();
    const largeChange = buildChange('area', { id: 'area-id', name: 'x'.repeat(10_000) });
    await pullPages(buildPage([largeChange], { cursor: '2' })).catch(() => undefined);
  });

  test('the changes are visible', () => {
    expect(listRecordIds('area')).toEqual(['area-id']);
  });

  test('the cursor does not advance', () => {
    expect(context.store.getState().syncState.cursor).toBe('1');
  });
});
