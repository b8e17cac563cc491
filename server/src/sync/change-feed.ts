import { RECORD_TYPES } from '@plant-safety/domain/records/resource-paths';
import type { ChangePage, RecordChange } from '@plant-safety/domain/sync/sync-protocol';
import { sql, type SelectQueryBuilder } from 'kysely';
import { bindOpaqueValue } from '../database/prepared-statements';
import type { Tables } from '../database/tables';
import type { RequestContext } from '../database/transaction-context';
import { FEATURES } from '../features/feature-list';
import type { WorkingSetQueries } from './working-set';

interface FeedHead {
  epoch: string;
  revision: number;
}

type ChangeRow = Pick<Tables['changes'], 'recordType' | 'recordId' | 'revision'>;

const MAX_DELTA_SIZE = 1000;

const workingSetQueries: WorkingSetQueries = Object.assign({}, ...FEATURES.map((feature) => feature.workingSet));

function selectFeedHead({ transaction }: RequestContext): SelectQueryBuilder<Tables, 'feedEpoch', FeedHead> {
  return transaction
    .selectFrom('feedEpoch')
    .select(['epoch', sql<number>`(select coalesce(max(revision), 0) from changes)`.as('revision')]);
}

export async function readSnapshot(context: RequestContext): Promise<ChangePage> {
  const { epoch, revision } = await selectFeedHead(context).executeTakeFirstOrThrow();
  const changes: RecordChange[] = [];
  for (const recordType of RECORD_TYPES) {
    const records = (await workingSetQueries[recordType]?.(context, null)) ?? [];
    for (const record of records) changes.push({ recordType, recordId: record.id, record });
  }
  return { epoch, cursor: String(revision), hasMore: false, changes };
}

export async function readDelta(context: RequestContext, cursor: number): Promise<ChangePage> {
  const changeRows = sql<ChangeRow[]>`(
    select coalesce(json_agg(change), '[]') from (
      select record_type as "recordType", record_id as "recordId", revision
      from changes
      where revision > ${bindOpaqueValue(cursor, 'bigint')} and (user_id is null or user_id = ${context.actor.id})
      order by revision
      limit ${sql.lit(MAX_DELTA_SIZE)}
    ) as change
  )`;
  const { rows, ...head } = await selectFeedHead(context).select(changeRows.as('rows')).executeTakeFirstOrThrow();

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
