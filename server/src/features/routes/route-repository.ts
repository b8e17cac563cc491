import { ValidationError } from '@plant-safety/domain/errors/domain-errors';
import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { Checkpoint, Route, RouteFilter } from '@plant-safety/domain/routes/route-schema';
import { sql, type SelectQueryBuilder } from 'kysely';
import { selectPage } from '../../database/pagination';
import { assertOneRowUpdated, requireRow } from '../../database/row-assertions';
import { lockRows } from '../../database/row-locks';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import { matchChangedIds, type ChangedIds } from '../../sync/working-set';

function selectRoutes(
  transaction: Transaction,
  checkpointVersion?: number,
): SelectQueryBuilder<Tables, 'routes', Route> {
  const checkpoints = sql<Checkpoint[]>`(
    select coalesce(json_agg(checkpoint), '[]') from (
      select id, name, kind, unit, min, max, qr_code as "qrCode", equipment_id as "equipmentId",
        risk_point_id as "riskPointId", parameter_id as "parameterId"
      from route_checkpoints
      where route_id = routes.id and route_version = ${checkpointVersion ?? sql`routes.version`}
      order by checkpoint_index
    ) as checkpoint
  )`;
  const assigneeIds = sql<
    string[]
  >`array(select user_id from route_assignees where route_id = routes.id order by user_id)`;
  return transaction
    .selectFrom('routes')
    .selectAll()
    .select([assigneeIds.as('assigneeIds'), checkpoints.as('checkpoints')]);
}

export async function getRoute(transaction: Transaction, routeId: string): Promise<Route> {
  return requireRow(await selectRoutes(transaction).where('id', '=', routeId).executeTakeFirst(), 'route', routeId);
}

/** The route with the checkpoints of `routeVersion`, which defaults to the current version. */
export async function getRouteAtVersion(
  transaction: Transaction,
  routeId: string,
  routeVersion: number | undefined,
): Promise<Route> {
  const route = await selectRoutes(transaction, routeVersion).where('id', '=', routeId).executeTakeFirstOrThrow();
  if (route.checkpoints.length > 0) return route;
  throw new ValidationError('unknown_route_version', `route ${routeId} has no version ${routeVersion}`, 'routeVersion');
}

export async function getRouteForUpdate(transaction: Transaction, routeId: string): Promise<Route> {
  await lockRows(transaction, 'routes', [routeId]);
  return getRoute(transaction, routeId);
}

/** Locks and returns every route that is not archived. */
export async function listRoutesForUpdate(transaction: Transaction): Promise<Route[]> {
  const lockedRows = await transaction
    .selectFrom('routes')
    .select('id')
    .where('archivedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const ids = lockedRows.map((row) => row.id);
  return ids.length === 0 ? [] : selectRoutes(transaction).where('id', 'in', ids).execute();
}

export function listRoutes(transaction: Transaction, filter: RouteFilter): Promise<Page<Route>> {
  const query = selectRoutes(transaction).where('archivedAt', 'is', null);
  return selectPage(query, filter, { timeColumn: 'createdAt', searchExpressions: ['name'] });
}

/** Includes archived routes, whose started rounds can still be finished. */
export function listWorkingSetRoutes({ transaction }: RequestContext, changedIds: ChangedIds): Promise<Route[]> {
  return selectRoutes(transaction).where(matchChangedIds(changedIds)).execute();
}

export async function getEquipmentTags(transaction: Transaction, equipmentIds: string[]): Promise<Map<string, string>> {
  const rows = await transaction
    .selectFrom('equipment')
    .select(['id', 'tag'])
    .where(sql<boolean>`id = any(${equipmentIds})`)
    .execute();
  return new Map(rows.map(({ id, tag }) => [id, tag]));
}

async function insertChildRows(
  transaction: Transaction,
  { id: routeId, version: routeVersion, assigneeIds, checkpoints }: Route,
): Promise<void> {
  await transaction
    .insertInto('routeCheckpoints')
    .values(
      checkpoints.map((checkpoint, checkpointIndex) => ({ ...checkpoint, routeId, routeVersion, checkpointIndex })),
    )
    .execute();
  if (assigneeIds.length === 0) return;
  await transaction
    .insertInto('routeAssignees')
    .values(assigneeIds.map((userId) => ({ routeId, userId })))
    .execute();
}

export async function insertRoute(transaction: Transaction, route: Route): Promise<void> {
  const { assigneeIds, checkpoints, ...row } = route;
  await transaction.insertInto('routes').values(row).execute();
  await insertChildRows(transaction, route);
}

export async function insertRouteVersion(transaction: Transaction, route: Route): Promise<void> {
  const { id, assigneeIds, checkpoints, ...columns } = route;
  assertOneRowUpdated(await transaction.updateTable('routes').set(columns).where('id', '=', id).executeTakeFirst());
  await transaction.deleteFrom('routeAssignees').where('routeId', '=', id).execute();
  await insertChildRows(transaction, route);
}
