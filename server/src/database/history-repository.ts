import type { HistoryEvent } from '@plant-safety/domain/records/history-event';
import { sql, type AliasedRawBuilder } from 'kysely';
import type { HistoryTable } from './history-table';
import type { Tables, Transaction } from './tables';

type HistoryTableName = { [Name in keyof Tables]: Tables[Name] extends HistoryTable ? Name : never }[keyof Tables];

/** The capture and receipt times of a child row inside a JSON value. */
export const jsonTimeColumns = sql`format_instant(at) as at, format_instant(received_at) as "receivedAt"`;

/** The `history` column of a query on `recordTable`. */
export function selectHistory<Action extends string>(
  historyTable: HistoryTableName,
  recordTable: keyof Tables,
): AliasedRawBuilder<HistoryEvent<Action>[], 'history'> {
  return sql<HistoryEvent<Action>[]>`(
    select coalesce(json_agg(event), '[]') from (
      select id, action, user_id as "userId", target_user_id as "targetUserId", note, ${jsonTimeColumns}
      from ${sql.table(historyTable)}
      where record_id = ${sql.ref(`${recordTable}.id`)}
      order by event_index
    ) as event
  )`.as('history');
}

/** Stores the event that a transition appended to `record.history`. */
export async function insertLastEvent(
  transaction: Transaction,
  historyTable: HistoryTableName,
  record: { id: string; history: HistoryEvent[] },
): Promise<void> {
  const event = record.history.at(-1);
  if (!event) throw new Error(`history of record ${record.id} is empty`);
  await transaction
    .insertInto(historyTable)
    .values({ ...event, recordId: record.id, eventIndex: record.history.length - 1 })
    .execute();
}
