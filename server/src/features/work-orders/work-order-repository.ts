import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { Instant } from '@plant-safety/domain/time/instant';
import type { RepairFigures } from '@plant-safety/domain/work-orders/maintenance-summary';
import type {
  Part,
  WorkOrder,
  WorkOrderAction,
  WorkOrderEntry,
  WorkOrderFilter,
} from '@plant-safety/domain/work-orders/work-order-schema';
import { UNFINISHED_STATES, WORK_STATES } from '@plant-safety/domain/work-orders/work-order-status';
import { sql, type ExpressionOrFactory, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { insertLastEvent, jsonTimeColumns, selectHistory } from '../../database/history-repository';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { getRetentionStart, matchChangedIds, type ChangedIds } from '../../sync/working-set';
import { linkedEquipmentTag } from '../equipment/equipment-repository';

const labourHoursColumn = sql<number>`(
  select coalesce(sum(labour_hours), 0) from work_order_entries where work_order_id = work_orders.id
)`.as('labourHours');

const partsColumn = sql<Part[]>`(
  select coalesce(json_agg(json_build_object('name', name, 'qty', qty) order by entry_index, part_index), '[]')
  from work_order_parts where work_order_id = work_orders.id
)`.as('parts');

const entriesColumn = sql<WorkOrderEntry[]>`(
  select coalesce(json_agg(entry), '[]') from (
    select id, user_id as "userId", labour_hours as "labourHours", ${jsonTimeColumns}, (
      select coalesce(json_agg(json_build_object('name', name, 'qty', qty) order by part_index), '[]')
      from work_order_parts where work_order_id = work_orders.id and entry_index = work_order_entries.entry_index
    ) as parts
    from work_order_entries
    where work_order_id = work_orders.id
    order by entry_index
  ) as entry
)`.as('entries');

function selectWorkOrders(transaction: Transaction): SelectQueryBuilder<Tables, 'workOrders', WorkOrder> {
  const historyColumn = selectHistory<WorkOrderAction>('workOrderEvents', 'workOrders');
  return transaction
    .selectFrom('workOrders')
    .selectAll()
    .select([labourHoursColumn, partsColumn, entriesColumn, historyColumn]);
}

export async function getWorkOrder(transaction: Transaction, workOrderId: string): Promise<WorkOrder> {
  const workOrder = await selectWorkOrders(transaction).where('id', '=', workOrderId).executeTakeFirst();
  return requireRow(workOrder, 'work_order', workOrderId);
}

export async function getWorkOrderForUpdate(transaction: Transaction, workOrderId: string): Promise<WorkOrder> {
  await lockRows(transaction, 'workOrders', [workOrderId]);
  return getWorkOrder(transaction, workOrderId);
}

export function listWorkOrders(transaction: Transaction, filter: WorkOrderFilter): Promise<Page<WorkOrder>> {
  return selectPage(selectWorkOrders(transaction), filter, {
    timeColumn: 'createdAt',
    searchExpressions: ['number', 'title', 'description', linkedEquipmentTag],
  });
}

export function listWorkingSetWorkOrders(
  { transaction, now }: RequestContext,
  changedIds: ChangedIds,
): Promise<WorkOrder[]> {
  return selectWorkOrders(transaction)
    .where(matchChangedIds(changedIds))
    .where((where) => where('closedAt', 'is', null).or('closedAt', '>=', getRetentionStart(now)))
    .execute();
}

/** The orders that are neither verified nor cancelled. Lock the referenced record first. */
export function listOpenWorkOrders(
  transaction: Transaction,
  reference: { equipmentId: string } | { hazardId: string } | { maintenancePlanId: string },
): Promise<WorkOrder[]> {
  return selectWorkOrders(transaction)
    .where('closedAt', 'is', null)
    .where((where) => where.and(reference))
    .execute();
}

export function listRepairFigures(transaction: Transaction, equipmentId: string): Promise<RepairFigures[]> {
  return transaction
    .selectFrom('workOrders')
    .select(['startedAt', 'closedAt', labourHoursColumn])
    .where('equipmentId', '=', equipmentId)
    .execute();
}

async function listOpenWorkOrdersForUpdate(
  transaction: Transaction,
  condition: ExpressionOrFactory<Tables, 'workOrders', SqlBool>,
): Promise<WorkOrder[]> {
  const openOrders = transaction.selectFrom('workOrders').select('id').where('closedAt', 'is', null);
  const lockedRows = await openOrders.where(condition).orderBy('id').forNoKeyUpdate().execute();
  const ids = lockedRows.map((row) => row.id);
  return ids.length === 0 ? [] : selectWorkOrders(transaction).where('id', 'in', ids).execute();
}

export function listNewlyOverdueWorkOrdersForUpdate(transaction: Transaction, now: Instant): Promise<WorkOrder[]> {
  return listOpenWorkOrdersForUpdate(transaction, (where) =>
    where('state', 'in', UNFINISHED_STATES).and('dueAt', '<', now).and('overdueNotifiedAt', 'is', null),
  );
}

export function listAssignedWorkOrdersForUpdate(transaction: Transaction, assigneeId: string): Promise<WorkOrder[]> {
  return listOpenWorkOrdersForUpdate(transaction, (where) =>
    where('state', 'in', WORK_STATES).and('assigneeId', '=', assigneeId),
  );
}

export async function findPlannedWorkOrderForUpdate(
  transaction: Transaction,
  planId: string,
): Promise<WorkOrder | undefined> {
  const [workOrder] = await listOpenWorkOrdersForUpdate(transaction, (where) =>
    where('maintenancePlanId', '=', planId),
  );
  return workOrder;
}

function toWorkOrderRow({ labourHours, parts, entries, history, ...row }: WorkOrder): Tables['workOrders'] {
  return row;
}

export async function insertWorkOrder(transaction: Transaction, workOrder: WorkOrder): Promise<void> {
  await transaction.insertInto('workOrders').values(toWorkOrderRow(workOrder)).execute();
  await insertLastEvent(transaction, 'workOrderEvents', workOrder);
}

export async function updateWorkOrderRow(transaction: Transaction, workOrder: WorkOrder): Promise<void> {
  const { id, ...columns } = toWorkOrderRow(workOrder);
  assertOneRowUpdated(await transaction.updateTable('workOrders').set(columns).where('id', '=', id).executeTakeFirst());
}

/** Stores the result of a transition: the row and the appended event. */
export async function saveWorkOrderTransition(transaction: Transaction, workOrder: WorkOrder): Promise<void> {
  await updateWorkOrderRow(transaction, workOrder);
  await insertLastEvent(transaction, 'workOrderEvents', workOrder);
}

/** Stores the entry that a transition appended to `workOrder.entries`. */
export async function insertLastEntry(transaction: Transaction, workOrder: WorkOrder): Promise<void> {
  const entry = workOrder.entries.at(-1);
  if (!entry) throw new Error(`entries of work order ${workOrder.id} is empty`);
  const { parts, ...columns } = entry;
  const entryKey = { workOrderId: workOrder.id, entryIndex: workOrder.entries.length - 1 };
  const partRows = parts.map((part, partIndex) => ({ ...entryKey, ...part, partIndex }));
  await transaction
    .insertInto('workOrderEntries')
    .values({ ...entryKey, ...columns })
    .execute();
  if (partRows.length > 0) await transaction.insertInto('workOrderParts').values(partRows).execute();
}
