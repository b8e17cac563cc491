import { RECORD_TYPES, type RecordType } from '@plant-safety/domain/records/resource-paths';
import type { ChangePage, RecordChange } from '@plant-safety/domain/sync/sync-protocol';
import { sql, type SelectQueryBuilder } from 'kysely';
import { bindOpaqueValue } from '../database/prepared-statements';
import type { Tables } from '../database/tables';
import type { RequestContext } from '../database/transaction-context';
import { FEATURES } from '../features/feature-list';
import { selectUserRouteHash } from '../features/rounds/round-repository';
import type { ChangeCache } from './change-cache';
import type { WorkingSetQueries } from './working-set';

interface FeedHead {
  epoch: string;
  revision: number;
}

type ChangeRow = Pick<Tables['changes'], 'recordType' | 'recordId' | 'revision'>;

const MAX_DELTA_SIZE = 1000;
/** The working-set query of these types gives every member the same result; that of rounds, members with the same routes. */
const SHARED_RECORD_TYPES: RecordType[] = ['equipment', 'hazard', 'permit', 'round', 'work_order'];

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

async function readRecords(
  context: RequestContext,
  recordType: RecordType,
  rows: ChangeRow[],
): Promise<Map<string, RecordChange['record']>> {
  if (rows.length === 0) return new Map();
  const changedIds = rows.map((row) => row.recordId);
  const records = (await workingSetQueries[recordType]?.(context, changedIds)) ?? [];
  return new Map(records.map((record) => [record.id, record]));
}

export async function readDelta(context: RequestContext, cursor: number, cache: ChangeCache): Promise<ChangePage> {
  const changeRows = sql<ChangeRow[]>`(
    select coalesce(json_agg(change), '[]') from (
      select record_type as "recordType", record_id as "recordId", revision
      from changes
      where revision > ${bindOpaqueValue(cursor, 'bigint')} and (user_id is null or user_id = ${context.actor.id})
      order by revision
      limit ${sql.lit(MAX_DELTA_SIZE)}
    ) as change
  )`;
  const { rows, ...head } = await selectFeedHead(context)
    .select([changeRows.as('rows'), selectUserRouteHash(context.actor).as('routeHash')])
    .executeTakeFirstOrThrow();
  const getCacheKey = ({ recordType, recordId, revision }: ChangeRow): string =>
    `${head.epoch} ${revision} ${recordId} ${recordType === 'round' ? head.routeHash : ''}`;

  const changes: RecordChange[] = [];
  for (const recordType of new Set(rows.map((row) => row.recordType))) {
    const entries = SHARED_RECORD_TYPES.includes(recordType)
      ? cache.getEntries(context.now)
      : new Map<string, RecordChange>();
    const typeRows = rows.filter((row) => row.recordType === recordType);
    const uncachedRows = typeRows.filter((row) => !entries.has(getCacheKey(row)));
    const recordsById = await readRecords(context, recordType, uncachedRows);
    for (const row of typeRows) {
      const { recordId } = row;
      const change = entries.get(getCacheKey(row)) ?? {
        recordType,
        recordId,
        record: recordsById.get(recordId) ?? null,
      };
      entries.set(getCacheKey(row), change);
      changes.push(change);
    }
  }

  const lastRowOfFullPage = rows[MAX_DELTA_SIZE - 1];
  const { revision } = lastRowOfFullPage ?? head;
  return { epoch: head.epoch, cursor: String(revision), hasMore: revision < head.revision, changes };
}
