import type { Area } from '@plant-safety/domain/areas/area-schema';
import type { ListFilter, Page } from '@plant-safety/domain/records/list-schemas';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

const CONFIGURATION_TABLES = ['equipment', 'routes', 'riskPoints', 'processCards'] as const;
const OPERATIONAL_TABLES = ['hazards', 'workOrders', 'permits'] as const;

export async function getArea(transaction: Transaction, areaId: string): Promise<Area> {
  const area = await transaction.selectFrom('areas').selectAll().where('id', '=', areaId).executeTakeFirst();
  return requireRow(area, 'area', areaId);
}

export async function getAreaForUpdate(transaction: Transaction, areaId: string): Promise<Area> {
  await lockRows(transaction, 'areas', [areaId]);
  return getArea(transaction, areaId);
}

export function listAreas(transaction: Transaction, filter: ListFilter): Promise<Page<Area>> {
  const query = transaction.selectFrom('areas').selectAll().where('archivedAt', 'is', null);
  return selectPage(query, filter, { timeColumn: 'createdAt', searchExpressions: ['name'] });
}

/** Includes archived areas, whose names old records still show. */
export function listWorkingSetAreas({ transaction }: RequestContext, changedIds: ChangedIds): Promise<Area[]> {
  return transaction.selectFrom('areas').selectAll().where(matchChangedIds(changedIds)).execute();
}

export async function isAreaInUse(transaction: Transaction, areaId: string): Promise<boolean> {
  for (const table of CONFIGURATION_TABLES) {
    const query = transaction.selectFrom(table).select('id').where('archivedAt', 'is', null);
    if (await query.where('areaId', '=', areaId).limit(1).executeTakeFirst()) return true;
  }
  for (const table of OPERATIONAL_TABLES) {
    const query = transaction.selectFrom(table).select('id').where('closedAt', 'is', null);
    if (await query.where('areaId', '=', areaId).limit(1).executeTakeFirst()) return true;
  }
  return false;
}

export async function insertArea(transaction: Transaction, area: Area): Promise<void> {
  await transaction.insertInto('areas').values(area).execute();
}

export async function updateAreaRow(transaction: Transaction, { id, ...columns }: Area): Promise<void> {
  assertOneRowUpdated(await transaction.updateTable('areas').set(columns).where('id', '=', id).executeTakeFirst());
}

export async function deleteAreaMemberships(transaction: Transaction, areaId: string): Promise<void> {
  await transaction.deleteFrom('userAreas').where('areaId', '=', areaId).execute();
}
