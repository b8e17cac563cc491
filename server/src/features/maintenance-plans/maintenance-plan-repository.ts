import type {
  MaintenancePlan,
  MaintenancePlanFilter,
} from '@plant-safety/domain/maintenance-plans/maintenance-plan-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';
import { linkedEquipmentTag } from '../equipment/equipment-repository';

function selectActivePlans(transaction: Transaction): SelectQueryBuilder<Tables, 'maintenancePlans', MaintenancePlan> {
  return transaction.selectFrom('maintenancePlans').selectAll().where('archivedAt', 'is', null);
}

export async function getMaintenancePlan(transaction: Transaction, planId: string): Promise<MaintenancePlan> {
  const plan = await transaction.selectFrom('maintenancePlans').selectAll().where('id', '=', planId).executeTakeFirst();
  return requireRow(plan, 'maintenance_plan', planId);
}

export async function getMaintenancePlanForUpdate(transaction: Transaction, planId: string): Promise<MaintenancePlan> {
  await lockRows(transaction, 'maintenancePlans', [planId]);
  return getMaintenancePlan(transaction, planId);
}

export function listMaintenancePlans(
  transaction: Transaction,
  filter: MaintenancePlanFilter,
): Promise<Page<MaintenancePlan>> {
  return selectPage(selectActivePlans(transaction), filter, {
    timeColumn: 'createdAt',
    searchExpressions: ['title', linkedEquipmentTag],
  });
}

export function listWorkingSetMaintenancePlans(
  { transaction }: RequestContext,
  changedIds: ChangedIds,
): Promise<MaintenancePlan[]> {
  return selectActivePlans(transaction).where(matchChangedIds(changedIds)).execute();
}

/** The plans that are within their lead time and have no open order. */
export async function listDueMaintenancePlansForUpdate(
  transaction: Transaction,
  today: LocalDate,
): Promise<MaintenancePlan[]> {
  const duePlans = selectActivePlans(transaction).where(sql<boolean>`
    next_due_on - lead_days <= ${today}
    and not exists (select from work_orders where maintenance_plan_id = maintenance_plans.id and closed_at is null)`);
  const lockedPlans = await duePlans.orderBy('id').forNoKeyUpdate().execute();
  const ids = lockedPlans.map((plan) => plan.id);
  // The second statement sees the orders that were committed while the first one waited for a lock.
  return ids.length === 0 ? [] : duePlans.where('id', 'in', ids).orderBy('nextDueOn').execute();
}

export async function insertMaintenancePlan(transaction: Transaction, plan: MaintenancePlan): Promise<void> {
  await transaction.insertInto('maintenancePlans').values(plan).execute();
}

export async function updateMaintenancePlanRow(
  transaction: Transaction,
  { id, ...columns }: MaintenancePlan,
): Promise<void> {
  assertOneRowUpdated(
    await transaction.updateTable('maintenancePlans').set(columns).where('id', '=', id).executeTakeFirst(),
  );
}

export async function archiveEquipmentPlans(
  transaction: Transaction,
  equipmentId: string,
  now: Instant,
): Promise<void> {
  const equipmentPlans = selectActivePlans(transaction).where('equipmentId', '=', equipmentId);
  for (const plan of await equipmentPlans.orderBy('id').forNoKeyUpdate().execute()) {
    await updateMaintenancePlanRow(transaction, { ...plan, archivedAt: now, version: plan.version + 1 });
  }
}
