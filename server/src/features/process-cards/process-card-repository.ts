import type {
  Parameter,
  ProcessCard,
  ProcessCardFilter,
  Revision,
} from '@plant-safety/domain/process-cards/process-card-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

type StoredRevision = Omit<Revision, 'changes'> & { parameters: Parameter[] };

function selectParameters(cardIdColumn: string, versionColumn: string): AliasedRawBuilder<Parameter[], 'parameters'> {
  return sql<Parameter[]>`(
    select coalesce(json_agg(parameter), '[]') from (
      select id, name, equipment_id as "equipmentId", unit, min, max, consequence, response
      from parameter_versions
      where card_id = ${sql.ref(cardIdColumn)} and card_version = ${sql.ref(versionColumn)}
      order by parameter_index
    ) as parameter
  )`.as('parameters');
}

function selectProcessCards(transaction: Transaction): SelectQueryBuilder<Tables, 'processCards', ProcessCard> {
  return transaction
    .selectFrom('processCards')
    .selectAll()
    .select(selectParameters('processCards.id', 'processCards.version'));
}

export async function getProcessCard(transaction: Transaction, cardId: string): Promise<ProcessCard> {
  const card = await selectProcessCards(transaction).where('id', '=', cardId).executeTakeFirst();
  return requireRow(card, 'process_card', cardId);
}

export async function getProcessCardForUpdate(transaction: Transaction, cardId: string): Promise<ProcessCard> {
  await lockRows(transaction, 'processCards', [cardId]);
  return getProcessCard(transaction, cardId);
}

/** Locks and returns the cards that have or had the parameters. A transaction locks cards before routes. */
export async function listParameterCardsForUpdate(
  transaction: Transaction,
  parameterIds: string[],
): Promise<ProcessCard[]> {
  if (parameterIds.length === 0) return [];
  const rows = await transaction.selectFrom('parameters').select('cardId').where('id', 'in', parameterIds).execute();
  const cardIds = rows.map(({ cardId }) => cardId);
  await lockRows(transaction, 'processCards', cardIds);
  return selectProcessCards(transaction)
    .where(sql<boolean>`id = any(${cardIds})`)
    .execute();
}

export function listProcessCards(transaction: Transaction, filter: ProcessCardFilter): Promise<Page<ProcessCard>> {
  const query = selectProcessCards(transaction).where('archivedAt', 'is', null);
  return selectPage(query, filter, { timeColumn: 'createdAt', searchExpressions: ['name'] });
}

export function listWorkingSetProcessCards(
  { transaction }: RequestContext,
  changedIds: ChangedIds,
): Promise<ProcessCard[]> {
  return selectProcessCards(transaction).where(matchChangedIds(changedIds)).execute();
}

/** Newest first. */
export function listStoredRevisions(transaction: Transaction, cardId: string): Promise<StoredRevision[]> {
  return transaction
    .selectFrom('processCardRevisions as revision')
    .select(['version', 'userId', 'reason', 'at', selectParameters('revision.cardId', 'revision.version')])
    .where('cardId', '=', cardId)
    .orderBy('version', 'desc')
    .execute();
}

export async function insertProcessCard(transaction: Transaction, { parameters, ...row }: ProcessCard): Promise<void> {
  await transaction.insertInto('processCards').values(row).execute();
}

export async function updateProcessCardRow(transaction: Transaction, card: ProcessCard): Promise<void> {
  const { id, parameters, ...columns } = card;
  assertOneRowUpdated(
    await transaction.updateTable('processCards').set(columns).where('id', '=', id).executeTakeFirst(),
  );
}

/** Stores the card's current parameters as a revision by the actor. */
export async function insertRevision(
  { transaction, actor, now }: RequestContext,
  { id: cardId, version, parameters }: ProcessCard,
  reason: string | null,
): Promise<void> {
  await transaction
    .insertInto('processCardRevisions')
    .values({ cardId, version, userId: actor.id, reason, at: now })
    .execute();
  // The id of another card's parameter violates the primary key.
  await transaction
    .insertInto('parameters')
    .values(parameters.map(({ id }) => ({ id, cardId })))
    .onConflict((conflict) => conflict.columns(['cardId', 'id', 'plantId']).doNothing())
    .execute();
  await transaction
    .insertInto('parameterVersions')
    .values(
      parameters.map((parameter, parameterIndex) => ({ ...parameter, cardId, cardVersion: version, parameterIndex })),
    )
    .execute();
}
