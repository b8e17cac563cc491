import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import { addDuration, DAY_MS, type Instant } from '@plant-safety/domain/time/instant';
import { sql, type RawBuilder } from 'kysely';
import { bindOpaqueValue } from '../database/prepared-statements';
import type { RequestContext } from '../database/transaction-context';

/** The changed ids of a delta, or null for a snapshot. */
export type ChangedIds = string[] | null;

/** For each record type, the query for the records that the actor's phone stores. */
export type WorkingSetQueries = {
  [Type in RecordType]?: (context: RequestContext, changedIds: ChangedIds) => Promise<RecordsByType[Type][]>;
};

const RETENTION_MS = 7 * DAY_MS;

/** A record that closed before this time is outside the working set. */
export function getRetentionStart(now: Instant): Instant {
  return addDuration(now, -RETENTION_MS);
}

export function matchChangedIds(changedIds: ChangedIds): RawBuilder<boolean> {
  return changedIds === null ? sql`true` : sql`id = any(${bindOpaqueValue(changedIds, 'uuid[]')}::uuid[])`;
}
