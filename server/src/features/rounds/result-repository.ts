import type { Page } from '@plant-safety/domain/records/list-schemas';
import { DRIFT_READING_COUNT } from '@plant-safety/domain/rounds/reading-limits';
import { resultSchema, type Result, type ResultFilter, type Trend } from '@plant-safety/domain/rounds/round-schema';
import type { Checkpoint } from '@plant-safety/domain/routes/route-schema';
import { addDuration, DAY_MS, type Instant } from '@plant-safety/domain/time/instant';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import type { Tables, Transaction } from '../../database/tables';
import type { PlantContext } from '../../database/transaction-context';

const TREND_DURATION_MS = 30 * DAY_MS;

/**
 * True for a row of `results` that a later result of the same round and checkpoint replaces. As `where` conditions, the
 * comparisons would make the planner scan the checkpoint's whole history for each row.
 */
export const isCorrectedResult = sql<boolean>`(
  select bool_or(
    other.checkpoint_id = results.checkpoint_id and (other.at, other.receipt_index) > (results.at, results.receipt_index)
  )
  from results as other where other.round_id = results.round_id
)`;

export const isLatestResult = sql<boolean>`not ${isCorrectedResult}`;

/** The numeric results that count. With `= 'number'`, the planner would expect one row and ignore a limit. */
function selectReadings(
  transaction: Transaction,
): SelectQueryBuilder<Tables, 'results', { at: Instant; value: number }> {
  return transaction
    .selectFrom('results')
    .select(['at', sql<number>`value`.as('value')])
    .where(sql<boolean>`jsonb_typeof(value) <> 'boolean'`)
    .where(isLatestResult);
}

/** The readings that drift detection needs, in time order. */
export async function listPreviousReadings(
  transaction: Transaction,
  checkpoint: Checkpoint,
  roundId: string,
  capturedAt: Instant,
): Promise<number[]> {
  if (checkpoint.kind !== 'numeric') return [];
  const readings = await selectReadings(transaction)
    .where('checkpointId', '=', checkpoint.id)
    .where('unit', 'is not distinct from', checkpoint.unit)
    .where('roundId', '!=', roundId)
    .where('at', '<=', capturedAt)
    .orderBy('at', 'desc')
    .orderBy('receiptIndex', 'desc')
    .limit(DRIFT_READING_COUNT - 1)
    .execute();
  return readings.map(({ value }) => value).reverse();
}

/** The readings of the last 30 days: one trend for each checkpoint of the equipment, or for each parameter. */
export async function listTrends(
  { transaction, now }: PlantContext,
  column: 'equipmentId' | 'parameterId',
  ids: string[],
): Promise<Trend[]> {
  const readings = await selectReadings(transaction)
    .select(sql.ref<string>(column === 'parameterId' ? column : 'checkpointId').as('id'))
    .select(['checkpointName as name', 'unit', 'min', 'max', 'abnormal', 'drifting'])
    .where(sql<boolean>`${sql.ref(column)} = any(${ids})`)
    .where('at', '>=', addDuration(now, -TREND_DURATION_MS))
    .orderBy('at')
    .orderBy('receiptIndex')
    .execute();
  const trendsById = new Map<string, Trend>();
  for (const { at, value, ...latestFields } of readings) {
    const trend = trendsById.get(latestFields.id);
    // A change of unit starts a new series.
    const points = trend?.unit === latestFields.unit ? trend.points : [];
    points.push({ at, value });
    trendsById.set(latestFields.id, { ...latestFields, points });
  }
  return [...trendsById.values()];
}

export function listResults(transaction: Transaction, filter: ResultFilter): Promise<Page<Result>> {
  const query = transaction.selectFrom('results').select(resultSchema.keyof().options);
  return selectPage(query, filter, { timeColumn: 'at', searchExpressions: ['checkpointName'] });
}

export async function insertResult(transaction: Transaction, result: Result): Promise<void> {
  await transaction.insertInto('results').values(result).execute();
}
