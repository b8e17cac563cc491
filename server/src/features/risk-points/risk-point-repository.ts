import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { RiskPoint, RiskPointFilter } from '@plant-safety/domain/risk-points/risk-point-schema';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

const linkedEquipmentIds = sql<string[]>`array(
  select equipment_id from risk_point_equipment where risk_point_id = risk_points.id order by equipment_index
)`;

const linkedEquipmentTags = sql`(
  select string_agg(tag, '|') from risk_point_equipment join equipment on equipment.id = equipment_id
  where risk_point_id = risk_points.id
)`;

function selectRiskPoints(transaction: Transaction): SelectQueryBuilder<Tables, 'riskPoints', RiskPoint> {
  return transaction.selectFrom('riskPoints').selectAll().select(linkedEquipmentIds.as('equipmentIds'));
}

export async function getRiskPoint(transaction: Transaction, riskPointId: string): Promise<RiskPoint> {
  const riskPoint = await selectRiskPoints(transaction).where('id', '=', riskPointId).executeTakeFirst();
  return requireRow(riskPoint, 'risk_point', riskPointId);
}

export async function getRiskPointForUpdate(transaction: Transaction, riskPointId: string): Promise<RiskPoint> {
  await lockRows(transaction, 'riskPoints', [riskPointId]);
  return getRiskPoint(transaction, riskPointId);
}

export function listRiskPoints(
  transaction: Transaction,
  { equipmentId, ...filter }: RiskPointFilter,
): Promise<Page<RiskPoint>> {
  let query = selectRiskPoints(transaction).where('archivedAt', 'is', null);
  if (equipmentId) query = query.where(sql<boolean>`${equipmentId} = any(${linkedEquipmentIds})`);
  return selectPage(query, filter, {
    timeColumn: 'createdAt',
    searchExpressions: ['name', sql`array_to_string(measures, '|')`, linkedEquipmentTags],
  });
}

/** Includes archived risk points, whose names old records still show. */
export function listWorkingSetRiskPoints(
  { transaction }: RequestContext,
  changedIds: ChangedIds,
): Promise<RiskPoint[]> {
  return selectRiskPoints(transaction).where(matchChangedIds(changedIds)).execute();
}

async function insertEquipmentLinks(
  transaction: Transaction,
  riskPointId: string,
  equipmentIds: string[],
): Promise<void> {
  if (equipmentIds.length === 0) return;
  await transaction
    .insertInto('riskPointEquipment')
    .values(equipmentIds.map((equipmentId, equipmentIndex) => ({ riskPointId, equipmentId, equipmentIndex })))
    .execute();
}

export async function insertRiskPoint(transaction: Transaction, { equipmentIds, ...row }: RiskPoint): Promise<void> {
  await transaction.insertInto('riskPoints').values(row).execute();
  await insertEquipmentLinks(transaction, row.id, equipmentIds);
}

export async function updateRiskPointRows(
  transaction: Transaction,
  { id, equipmentIds, ...columns }: RiskPoint,
): Promise<void> {
  assertOneRowUpdated(await transaction.updateTable('riskPoints').set(columns).where('id', '=', id).executeTakeFirst());
  await transaction.deleteFrom('riskPointEquipment').where('riskPointId', '=', id).execute();
  await insertEquipmentLinks(transaction, id, equipmentIds);
}

export async function replaceRiskPointOwner(
  transaction: Transaction,
  previousOwnerId: string,
  ownerId: string,
): Promise<void> {
  await transaction
    .updateTable('riskPoints')
    .set({ ownerId, version: sql`version + 1` })
    .where('ownerId', '=', previousOwnerId)
    .where('archivedAt', 'is', null)
    .execute();
}
