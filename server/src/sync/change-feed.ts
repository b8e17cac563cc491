import { RECORD_TYPES } from '@plant-safety/domain/records/resource-paths';
import type { ChangePage, RecordChange } from '@plant-safety/domain/sync/sync-protocol';
import { sql } from 'kysely';
import type { RequestContext } from '../database/transaction-context';
import { FEATURES } from '../features/feature-list';
import type { WorkingSetQueries } from './working-set';

const MAX_DELTA_SIZE = 1000;

const workingSetQueries: WorkingSetQueries = Object.assign({}, ...FEATURES.map((feature) => feature.workingSet));

function getFeedHead({ transaction }: RequestContext): Promise<{ epoch: string; revision: number }> {
  return transaction
    .selectFrom('feedEpoch')
    .select(['epoch', sql<number>`(select coalesce(max(revision), 0) from changes)`.as('revision')])
    .executeTakeFirstOrThrow();
}

export async function readSnapshot(context: RequestContext): Promise<ChangePage> {
  const { epoch, revision } = await getFeedHead(context);
  const changes: RecordChange[] = [];
  for (const recordType of RECORD_TYPES) {
    const records = (await workingSetQueries[recordType]?.(context, null)) ?? [];
    for (const record of records) changes.push({ recordType, recordId: record.id, record });
  }
  return { epoch, cursor: String(revision), hasMore: false, changes };
}

export async function readDelta(context: RequestContext, cursor: number): Promise<ChangePage> {
  const head = await getFeedHead(context);
  const rows = await context.transaction
    .selectFrom('changes')
    .select(['recordType', 'recordId', 'revision'])
    .where('revision', '>', cursor)
    .where((where) => where('userId', 'is', null).or('userId', '=', context.actor.id))
    .orderBy('revision')
    .limit(MAX_DELTA_SIZE)
    .execute();

  const changes: RecordChange[] = [];
  for (const recordType of new Set(rows.map((row) => row.recordType))) {
    const changedIds = rows.filter((row) => row.recordType === recordType).map((row) => row.recordId);
    const records = (await workingSetQueries[recordType]?.(context, changedIds)) ?? [];
    const recordsById = new Map(records.map((record) => [record.id, record]));
    for (const recordId of changedIds)
      changes.push({ recordType, recordId, record: recordsById.get(recordId) ?? null });
  }

  const lastRowOfFullPage = rows[MAX_DELTA_SIZE - 1];
  const { revision } = lastRowOfFullPage ?? head;
  return { epoch: head.epoch, cursor: String(revision), hasMore: revision < head.revision, changes };
}
