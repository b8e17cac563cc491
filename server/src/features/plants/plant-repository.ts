import type { Plant } from '@plant-safety/domain/plants/plant-schema';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Transaction } from '../../database/tables';
import type { PlantInvite } from './plant-tables';

/** Row-level security hides the invite from all but admins. */
export async function getPlant(transaction: Transaction, plantId: string): Promise<Plant> {
  const row = await transaction
    .selectFrom('plants')
    .leftJoin('plantInvites', 'plantInvites.plantId', 'plants.id')
    .selectAll('plants')
    .select(['code', 'expiresAt'])
    .where('id', '=', plantId)
    .executeTakeFirst();
  const { code, expiresAt, ...plant } = requireRow(row, 'plant', plantId);
  return code && expiresAt ? { ...plant, inviteCode: code, inviteExpiresAt: expiresAt } : plant;
}

export async function getPlantForUpdate(transaction: Transaction, plantId: string): Promise<Plant> {
  await lockRows(transaction, 'plants', [plantId]);
  return getPlant(transaction, plantId);
}

export async function insertPlant(transaction: Transaction, plant: Plant, invite: PlantInvite): Promise<void> {
  await transaction.insertInto('plants').values(plant).execute();
  await transaction.insertInto('plantInvites').values(invite).execute();
}

export async function updatePlantRow(
  transaction: Transaction,
  { id, inviteCode, inviteExpiresAt, ...columns }: Plant,
): Promise<void> {
  assertOneRowUpdated(await transaction.updateTable('plants').set(columns).where('id', '=', id).executeTakeFirst());
}

export function findInvite(transaction: Transaction, code: string): Promise<PlantInvite | undefined> {
  return transaction.selectFrom('plantInvites').selectAll().where('code', '=', code).executeTakeFirst();
}

export async function updateInvite(transaction: Transaction, { plantId, ...columns }: PlantInvite): Promise<void> {
  assertOneRowUpdated(
    await transaction.updateTable('plantInvites').set(columns).where('plantId', '=', plantId).executeTakeFirst(),
  );
}
