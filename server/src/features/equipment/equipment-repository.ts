import type { Equipment, EquipmentFilter, EquipmentStatus } from '@plant-safety/domain/equipment/equipment-schema';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import { sql, type RawBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

/** A search expression for a table that has an `equipment_id` column. */
export const linkedEquipmentTag: RawBuilder<string> = sql`(select tag from equipment where equipment.id = equipment_id)`;

export async function getEquipment(transaction: Transaction, equipmentId: string): Promise<Equipment> {
  const equipment = await transaction
    .selectFrom('equipment')
    .selectAll()
    .where('id', '=', equipmentId)
    .executeTakeFirst();
  return requireRow(equipment, 'equipment', equipmentId);
}

export async function getEquipmentForUpdate(transaction: Transaction, equipmentId: string): Promise<Equipment> {
  await lockRows(transaction, 'equipment', [equipmentId]);
  return getEquipment(transaction, equipmentId);
}

export function listEquipment(transaction: Transaction, filter: EquipmentFilter): Promise<Page<Equipment>> {
  const query = transaction.selectFrom('equipment').selectAll().where('archivedAt', 'is', null);
  return selectPage(query, filter, { timeColumn: 'createdAt', searchExpressions: ['tag', 'name'] });
}

/** Includes archived equipment, whose tags old records still show. */
export function listWorkingSetEquipment({ transaction }: RequestContext, changedIds: ChangedIds): Promise<Equipment[]> {
  return transaction.selectFrom('equipment').selectAll().where(matchChangedIds(changedIds)).execute();
}

export async function insertEquipment(transaction: Transaction, equipment: Equipment): Promise<void> {
  await transaction.insertInto('equipment').values(equipment).execute();
}

export async function updateEquipmentRow(transaction: Transaction, { id, ...columns }: Equipment): Promise<void> {
  assertOneRowUpdated(await transaction.updateTable('equipment').set(columns).where('id', '=', id).executeTakeFirst());
}

/** Increments the version, so that an edit form that shows the previous status cannot restore it. */
export async function updateEquipmentStatus(
  transaction: Transaction,
  equipment: Equipment,
  status: EquipmentStatus,
): Promise<void> {
  if (status === equipment.status) return;
  await updateEquipmentRow(transaction, { ...equipment, status, version: equipment.version + 1 });
}
