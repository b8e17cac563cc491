import type { DailyFigure, Figure } from '@plant-safety/domain/dashboard/dashboard-figures';
import type { Dashboard, FigureItem } from '@plant-safety/domain/dashboard/dashboard-schema';
import type { ListFilter, Page } from '@plant-safety/domain/records/list-schemas';
import type { LocalDate } from '@plant-safety/domain/time/plant-time';
import { sql } from 'kysely';
import { selectPage } from '../../database/pagination';
import type { Transaction } from '../../database/tables';
import { listHazards } from '../hazards/hazard-repository';
import { listPermits } from '../permits/permit-repository';
import { listRounds } from '../rounds/round-repository';
import { listWorkOrders } from '../work-orders/work-order-repository';
import { selectFigureRows, type FigureRow, type FigureScope } from './figure-queries';

const MIN_REPEATED_HAZARD_COUNT = 2;
const MAX_REPEATED_EQUIPMENT_COUNT = 5;

const rowCount = sql<number>`count(*)`;

export function countFigures<Name extends Figure>(
  transaction: Transaction,
  figures: readonly Name[],
  scope: FigureScope,
): Promise<Record<Name, number>> {
  const countColumns = figures.map((figure) =>
    sql<number>`(select count(*) from ${selectFigureRows(figure, scope)} as figure)`.as<Figure>(figure),
  );
  return transaction.selectNoFrom(countColumns).executeTakeFirstOrThrow();
}

/** One count for each of `scope.dates`. */
export async function countFigureByDate(
  transaction: Transaction,
  figure: DailyFigure,
  scope: FigureScope,
): Promise<number[]> {
  const rows = await transaction
    .selectFrom(selectFigureRows(figure, scope).as('figure'))
    .select([sql<LocalDate>`timezone(${scope.timeZone}, at)::date`.as('date'), rowCount.as('count')])
    .groupBy('date')
    .execute();
  return scope.dates.map((date) => rows.find((row) => row.date === date)?.count ?? 0);
}

export function countOpenHazardsByArea(
  transaction: Transaction,
  scope: FigureScope,
): Promise<Dashboard['openHazardsByArea']> {
  const isMajor = sql`id in (select id from ${selectFigureRows('openMajorHazards', scope)} as major)`;
  return transaction
    .selectFrom(selectFigureRows('openHazards', scope).as('figure'))
    .select([
      'areaId',
      sql<number>`count(*) filter (where ${isMajor})`.as('majorCount'),
      sql<number>`count(*) filter (where not ${isMajor})`.as('generalCount'),
    ])
    .groupBy('areaId')
    .orderBy(rowCount, 'desc')
    .orderBy('majorCount', 'desc')
    .orderBy('areaId')
    .execute();
}

export function countRepeatedHazards(
  transaction: Transaction,
  scope: FigureScope,
): Promise<Dashboard['repeatedHazards']> {
  return transaction
    .selectFrom(selectFigureRows('reportedHazards', scope).as('figure'))
    .select(['equipmentId', rowCount.as('hazardCount')])
    .where('equipmentId', 'is not', null)
    .$narrowType<{ equipmentId: string }>()
    .groupBy('equipmentId')
    .having(rowCount, '>=', MIN_REPEATED_HAZARD_COUNT)
    .orderBy('hazardCount', 'desc')
    .orderBy(sql`max(at)`, 'desc')
    .limit(MAX_REPEATED_EQUIPMENT_COUNT)
    .execute();
}

async function loadItems<Type extends FigureRow['recordType'], Item>(
  transaction: Transaction,
  rows: FigureRow[],
  recordType: Type,
  listRecords: (transaction: Transaction, filter: ListFilter & { id: string[] }) => Promise<Page<Item>>,
): Promise<{ recordType: Type; record: Item }[]> {
  const ids = rows.filter((row) => row.recordType === recordType).map((row) => row.id);
  if (ids.length === 0) return [];
  const page = await listRecords(transaction, { id: ids, limit: ids.length });
  return page.items.map((record) => ({ recordType, record }));
}

export async function selectFigurePage(
  transaction: Transaction,
  figure: Figure,
  scope: FigureScope,
  filter: ListFilter,
): Promise<Page<FigureItem>> {
  const query = transaction.selectFrom(selectFigureRows(figure, scope).as('figure')).selectAll();
  const { items: rows, nextCursor } = await selectPage(query, filter, { timeColumn: 'at', searchExpressions: [] });
  const items: FigureItem[] = [
    ...(await loadItems(transaction, rows, 'hazard', listHazards)),
    ...(await loadItems(transaction, rows, 'permit', listPermits)),
    ...(await loadItems(transaction, rows, 'round', listRounds)),
    ...(await loadItems(transaction, rows, 'work_order', listWorkOrders)),
  ];
  const itemsByKey = new Map(items.map((item) => [`${item.recordType} ${item.record.id}`, item]));
  return { items: rows.flatMap(({ recordType, id }) => itemsByKey.get(`${recordType} ${id}`) ?? []), nextCursor };
}
