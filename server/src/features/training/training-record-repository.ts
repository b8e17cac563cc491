import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import type {
  Mistake,
  TrainingRecord,
  TrainingRecordFilter,
} from '@plant-safety/domain/training/training-record-schema';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import { requireRow } from '../../database/row-assertions';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

// Row-level security shows the responses only of the actor's own passed attempts.
const readableMistakes = sql<Mistake[]>`to_json(array(
  select json_build_object('questionText', question_text, 'chosenOption', chosen_option, 'correctOption', correct_option)
  from training_responses
  where record_id = training_records.id and chosen_option <> correct_option
  order by question_index))`;

const learnerName = sql`(select name from users where users.id = user_id)`;

function selectTrainingRecords(
  transaction: Transaction,
): SelectQueryBuilder<Tables, 'trainingRecords', TrainingRecord> {
  return transaction.selectFrom('trainingRecords').selectAll().select(readableMistakes.as('mistakes'));
}

export async function getTrainingRecord(transaction: Transaction, recordId: string): Promise<TrainingRecord> {
  const record = await selectTrainingRecords(transaction).where('id', '=', recordId).executeTakeFirst();
  return requireRow(record, 'training_record', recordId);
}

/** Row-level security limits a worker or technician to their own records. */
export function listTrainingRecords(
  transaction: Transaction,
  filter: TrainingRecordFilter,
): Promise<Page<TrainingRecord>> {
  return selectPage(selectTrainingRecords(transaction), filter, {
    timeColumn: 'at',
    searchExpressions: ['courseTitle', learnerName],
  });
}

export function listLearnerPasses(transaction: Transaction, userId: string): Promise<TrainingRecord[]> {
  return selectTrainingRecords(transaction).where('userId', '=', userId).where('passed', '=', true).execute();
}

export function listWorkingSetTrainingRecords(
  { transaction, actor }: RequestContext,
  changedIds: ChangedIds,
): Promise<TrainingRecord[]> {
  return selectTrainingRecords(transaction).where('userId', '=', actor.id).where(matchChangedIds(changedIds)).execute();
}

/** The SQL function reads the answers and inserts the record, neither of which the application role may do. */
export async function insertGradedAttempt(
  transaction: Transaction,
  { id, courseId, answers, at }: { id: string; courseId: string; answers: number[]; at: Instant },
): Promise<void> {
  await sql`select grade_attempt(${id}, ${courseId}, ${answers}, ${at})`.execute(transaction);
}

/** Deletes and returns the pending renewals of passes that expire on or before `lastDate`. */
export function deletePendingRenewals(
  transaction: Transaction,
  lastDate: LocalDate,
): Promise<{ courseId: string; userId: string }[]> {
  return transaction
    .deleteFrom('pendingRenewals')
    .where('validUntil', '<=', lastDate)
    .returning(['courseId', 'userId'])
    .execute();
}
