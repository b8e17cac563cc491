import type { Handover, HandoverFilter } from '@plant-safety/domain/handovers/handover-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import { sql } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { getRetentionStart, matchChangedIds, type ChangedIds } from '../../sync/working-set';

export async function getHandover(transaction: Transaction, handoverId: string): Promise<Handover> {
  const handover = await transaction
    .selectFrom('handovers')
    .selectAll()
    .where('id', '=', handoverId)
    .executeTakeFirst();
  return requireRow(handover, 'handover', handoverId);
}

export async function getHandoverForUpdate(transaction: Transaction, handoverId: string): Promise<Handover> {
  await lockRows(transaction, 'handovers', [handoverId]);
  return getHandover(transaction, handoverId);
}

export function listHandovers(transaction: Transaction, filter: HandoverFilter): Promise<Page<Handover>> {
  const areaName = sql`(select name from areas where areas.id = area_id)`;
  const query = transaction.selectFrom('handovers').selectAll();
  return selectPage(query, filter, { timeColumn: 'createdAt', searchExpressions: [areaName, 'note'] });
}

/** Includes recently accepted handovers, which the incoming person reads again in the field. */
export function listWorkingSetHandovers(
  { transaction, now }: RequestContext,
  changedIds: ChangedIds,
): Promise<Handover[]> {
  return transaction
    .selectFrom('handovers')
    .selectAll()
    .where(matchChangedIds(changedIds))
    .where(sql<boolean>`(accepted_at is null or accepted_at >= ${getRetentionStart(now)})`)
    .execute();
}

export async function insertHandover(transaction: Transaction, handover: Handover): Promise<void> {
  await transaction.insertInto('handovers').values(handover).execute();
}

export async function updateAcceptance(transaction: Transaction, handover: Handover): Promise<void> {
  const { id, state, acceptorId, acceptedAt } = handover;
  const update = transaction.updateTable('handovers').set({ state, acceptorId, acceptedAt }).where('id', '=', id);
  assertOneRowUpdated(await update.executeTakeFirst());
}
