import type { Hazard, HazardAction, HazardFilter } from '@plant-safety/domain/hazards/hazard-schema';
import { FIX_STATES, UNFIXED_STATES } from '@plant-safety/domain/hazards/hazard-status';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { Instant } from '@plant-safety/domain/time/instant';
import { sql, type ExpressionOrFactory, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { insertLastEvent, selectHistory } from '../../database/history-repository';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { getRetentionStart, matchChangedIds, type ChangedIds } from '../../sync/working-set';
import { linkedEquipmentTag } from '../equipment/equipment-repository';

const workOrderAssigneeIdsColumn = sql<string[]>`array(
  select assignee_id from work_orders where hazard_id = hazards.id and assignee_id is not null order by assignee_id
)`.as('workOrderAssigneeIds');

function selectHazards(transaction: Transaction): SelectQueryBuilder<Tables, 'hazards', Hazard> {
  return transaction
    .selectFrom('hazards')
    .selectAll()
    .select([workOrderAssigneeIdsColumn, selectHistory<HazardAction>('hazardEvents', 'hazards')]);
}

export async function getHazard(transaction: Transaction, hazardId: string): Promise<Hazard> {
  return requireRow(await selectHazards(transaction).where('id', '=', hazardId).executeTakeFirst(), 'hazard', hazardId);
}

export async function getHazardForUpdate(transaction: Transaction, hazardId: string): Promise<Hazard> {
  await lockRows(transaction, 'hazards', [hazardId]);
  return getHazard(transaction, hazardId);
}

export function listHazards(transaction: Transaction, filter: HazardFilter): Promise<Page<Hazard>> {
  return selectPage(selectHazards(transaction), filter, {
    timeColumn: 'createdAt',
    searchExpressions: ['number', 'title', 'description', linkedEquipmentTag],
  });
}

export function listWorkingSetHazards({ transaction, now }: RequestContext, changedIds: ChangedIds): Promise<Hazard[]> {
  return selectHazards(transaction)
    .where(matchChangedIds(changedIds))
    .where((where) => where('closedAt', 'is', null).or('closedAt', '>=', getRetentionStart(now)))
    .execute();
}

async function listOpenHazardsForUpdate(
  transaction: Transaction,
  condition: ExpressionOrFactory<Tables, 'hazards', SqlBool>,
): Promise<Hazard[]> {
  const lockedRows = await transaction
    .selectFrom('hazards')
    .select('id')
    .where('closedAt', 'is', null)
    .where(condition)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const ids = lockedRows.map((row) => row.id);
  return ids.length === 0 ? [] : selectHazards(transaction).where('id', 'in', ids).execute();
}

export function listHazardsToEscalateForUpdate(transaction: Transaction, now: Instant): Promise<Hazard[]> {
  return listOpenHazardsForUpdate(transaction, (where) =>
    where('state', 'in', UNFIXED_STATES).and('escalatesAt', '<', now).and('escalatedAt', 'is', null),
  );
}

export function listNewlyOverdueHazardsForUpdate(transaction: Transaction, now: Instant): Promise<Hazard[]> {
  return listOpenHazardsForUpdate(transaction, (where) =>
    where('state', 'in', FIX_STATES).and('dueAt', '<', now).and('overdueNotifiedAt', 'is', null),
  );
}

export function listAssignedHazardsForUpdate(transaction: Transaction, assigneeId: string): Promise<Hazard[]> {
  return listOpenHazardsForUpdate(transaction, (where) =>
    where('state', 'in', FIX_STATES).and('assigneeId', '=', assigneeId),
  );
}

export async function insertHazard(transaction: Transaction, hazard: Hazard): Promise<void> {
  const { workOrderAssigneeIds, history, ...row } = hazard;
  await transaction.insertInto('hazards').values(row).execute();
  await insertLastEvent(transaction, 'hazardEvents', hazard);
}

export async function updateHazardRow(transaction: Transaction, hazard: Hazard): Promise<void> {
  const { id, workOrderAssigneeIds, history, ...columns } = hazard;
  assertOneRowUpdated(await transaction.updateTable('hazards').set(columns).where('id', '=', id).executeTakeFirst());
}

/** Stores the result of a transition: the row and the appended event. */
export async function saveHazardTransition(transaction: Transaction, hazard: Hazard): Promise<void> {
  await updateHazardRow(transaction, hazard);
  await insertLastEvent(transaction, 'hazardEvents', hazard);
}
