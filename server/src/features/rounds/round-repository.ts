import type { Page } from '@plant-safety/domain/records/list-schemas';
import { DRIFT_READING_COUNT } from '@plant-safety/domain/rounds/reading-limits';
import type { Result, Round, RoundFilter } from '@plant-safety/domain/rounds/round-schema';
import { addDuration, DAY_MS, type Instant } from '@plant-safety/domain/time/instant';
import type { User } from '@plant-safety/domain/users/user-schema';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { jsonTimeColumns } from '../../database/history-repository';
import { selectPage } from '../../database/pagination';
import { bindOpaqueValue } from '../../database/prepared-statements';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { getRetentionStart, matchChangedIds, type ChangedIds } from '../../sync/working-set';

export type RoundRow = Tables['rounds'];

const INSERT_BATCH_SIZE = 1000;

const resultsColumn = sql<Result[]>`(
  select coalesce(json_agg(result), '[]') from (
    select id, round_id as "roundId", checkpoint_id as "checkpointId", checkpoint_name as "checkpointName",
      equipment_id as "equipmentId", risk_point_id as "riskPointId", parameter_id as "parameterId", unit, min, max,
      value, skip_reason as "skipReason", abnormal, drifting, scanned, photo_urls as "photoUrls", note,
      user_id as "userId", ${jsonTimeColumns}
    from results
    where round_id = rounds.id
    order by results.at, receipt_index
  ) as result
)`.as('results');

function selectRounds(transaction: Transaction): SelectQueryBuilder<Tables, 'rounds', Round> {
  return transaction.selectFrom('rounds').selectAll().select(resultsColumn);
}

export async function getRound(transaction: Transaction, roundId: string): Promise<Round> {
  return requireRow(await selectRounds(transaction).where('id', '=', roundId).executeTakeFirst(), 'round', roundId);
}

export async function getRoundForUpdate(transaction: Transaction, roundId: string): Promise<Round> {
  await lockRows(transaction, 'rounds', [roundId]);
  return getRound(transaction, roundId);
}

export function listRounds(transaction: Transaction, filter: RoundFilter): Promise<Page<Round>> {
  return selectPage(selectRounds(transaction), filter, { timeColumn: 'dueAt', searchExpressions: ['routeName'] });
}

function matchUserRoutes({ id, areaIds }: User): RawBuilder<boolean> {
  if (areaIds.length === 0) return sql`true`;
  return sql`(
    routes.area_id = any(${bindOpaqueValue(areaIds, 'uuid[]')}::uuid[])
    or routes.id in (select route_id from route_assignees where user_id = ${id})
  )`;
}

/** Users with equal hashes have the same rounds in their working sets. */
export function selectUserRouteHash(user: User): RawBuilder<string | null> {
  return sql`(select encode(sha256(string_agg(uuid_send(id), '' order by id)), 'base64') from routes where ${matchUserRoutes(user)})`;
}

/** For the user's routes and areas: the rounds from 24 h back, recent overdue ones, and those that drift detection needs. */
export function listWorkingSetRounds(
  { transaction, actor, now }: RequestContext,
  changedIds: ChangedIds,
): Promise<Round[]> {
  const hasChangedRound = changedIds
    ? sql`routes.id in (select route_id from rounds where ${matchChangedIds(changedIds)})`
    : sql`true`;
  const retentionStart = bindOpaqueValue(getRetentionStart(now), 'timestamptz');
  const previousDay = bindOpaqueValue(addDuration(now, -DAY_MS), 'timestamptz');
  const isInWorkingSet = sql<boolean>`id = any(array(
    select recent.id from routes, lateral (
      select id from rounds
      where route_id = routes.id and due_at >= ${retentionStart}
        and (due_at >= ${previousDay} or state in ('pending', 'in_progress', 'overdue'))
      union all (
        select id from rounds where route_id = routes.id and completed_at is not null
        order by completed_at desc limit ${sql.lit(DRIFT_READING_COUNT - 1)}
      )
    ) as recent
    where ${matchUserRoutes(actor)} and ${hasChangedRound}
  ))`;
  // The rounds of a route repeat its checkpoints' ids and names, so they compress better when they are adjacent.
  return selectRounds(transaction)
    .where(matchChangedIds(changedIds))
    .where(isInWorkingSet)
    .orderBy('routeId')
    .orderBy('dueAt')
    .execute();
}

/** The rounds that are not cancelled and whose grace period has not ended. */
export function listScheduledRounds(transaction: Transaction, routeIds: string[], now: Instant): Promise<RoundRow[]> {
  return transaction
    .selectFrom('rounds')
    .selectAll()
    .where('state', 'in', ['pending', 'in_progress', 'done'])
    .where('overdueAt', '>=', now)
    .where('routeId', 'in', routeIds)
    .execute();
}

/** Skips a round whose period already has one. */
export async function insertRounds(transaction: Transaction, rounds: Round[]): Promise<void> {
  for (let startIndex = 0; startIndex < rounds.length; startIndex += INSERT_BATCH_SIZE) {
    const rows = rounds.slice(startIndex, startIndex + INSERT_BATCH_SIZE).map(({ results, ...row }) => row);
    await transaction
      .insertInto('rounds')
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function updateRoundProgress(
  transaction: Transaction,
  { id, state, assigneeId, startedAt, completedAt }: Round,
): Promise<void> {
  const update = transaction
    .updateTable('rounds')
    .set({ state, assigneeId, startedAt, completedAt })
    .where('id', '=', id);
  assertOneRowUpdated(await update.executeTakeFirst());
}

/** Skips a round that a concurrent result has started. */
export async function updatePendingRounds(
  transaction: Transaction,
  rounds: RoundRow[],
  columns: Partial<RoundRow>,
): Promise<void> {
  if (rounds.length === 0) return;
  const roundIds = rounds.map(({ id }) => id);
  await transaction
    .updateTable('rounds')
    .set(columns)
    .where('id', 'in', roundIds)
    .where('state', '=', 'pending')
    .execute();
}

/** Returns the rounds that became overdue. */
export function updateOverdueRounds(transaction: Transaction, now: Instant): Promise<RoundRow[]> {
  return transaction
    .updateTable('rounds')
    .set({ state: 'overdue' })
    .where('state', 'in', ['pending', 'in_progress'])
    .where('overdueAt', '<', now)
    .returningAll()
    .execute();
}
