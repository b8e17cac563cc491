import { randomUUID } from 'node:crypto';
import { archiveRecord } from '@plant-safety/domain/records/record-archival';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import { canEditRoutes } from '@plant-safety/domain/routes/route-permissions';
import type {
  Checkpoint,
  CheckpointInput,
  Route,
  RouteInput,
  RouteUpdate,
} from '@plant-safety/domain/routes/route-schema';
import * as transitions from '@plant-safety/domain/routes/route-transitions';
import type { RequestContext } from '../../database/transaction-context';
import { assertNoArchivedReferences } from '../archive-assertions';
import { rescheduleRounds } from '../rounds/round-scheduler';
import { assertActiveUsers } from '../users/user-service';
import type { WorkTransfer } from '../users/work-transfer';
import { resolveParameterLimits } from './route-parameter-service';
import {
  getEquipmentTags,
  getRouteForUpdate,
  insertRoute,
  insertRouteVersion,
  listRoutesForUpdate,
} from './route-repository';

function assertCanEditRoutes({ actor }: RequestContext): void {
  assertAllowed(canEditRoutes(actor), actor, 'edit routes');
}

async function createCheckpoints({ transaction }: RequestContext, inputs: CheckpointInput[]): Promise<Checkpoint[]> {
  const tagsById = await getEquipmentTags(
    transaction,
    inputs.flatMap(({ equipmentId }) => equipmentId ?? []),
  );
  const checkpoints = inputs.map((input) =>
    transitions.createCheckpoint({ ...input, id: input.id ?? randomUUID() }, tagsById.get(input.equipmentId ?? '')),
  );
  return resolveParameterLimits(transaction, checkpoints);
}

export async function createRoute(context: RequestContext, input: RouteInput): Promise<Route> {
  assertCanEditRoutes(context);
  await assertActiveUsers(context.transaction, input.assigneeIds, 'assigneeIds');
  const route = transitions.createRoute(input, await createCheckpoints(context, input.checkpoints), context);
  await assertNoArchivedReferences(context.transaction, [route, ...route.checkpoints]);
  await insertRoute(context.transaction, route);
  await rescheduleRounds(context, [route]);
  return route;
}

export async function updateRoute(context: RequestContext, routeId: string, input: RouteUpdate): Promise<Route> {
  assertCanEditRoutes(context);
  const { transaction } = context;
  const checkpoints = input.checkpoints && (await createCheckpoints(context, input.checkpoints));
  const previousRoute = await getRouteForUpdate(transaction, routeId);
  if (input.assigneeIds) await assertActiveUsers(transaction, input.assigneeIds, 'assigneeIds');
  const route = transitions.reviseRoute(previousRoute, input, checkpoints ?? previousRoute.checkpoints);
  await assertNoArchivedReferences(
    transaction,
    [route, ...route.checkpoints],
    [previousRoute, ...previousRoute.checkpoints],
  );
  await insertRouteVersion(transaction, route);
  await rescheduleRounds(context, [route]);
  return route;
}

export async function archiveRoute(context: RequestContext, routeId: string): Promise<Route> {
  assertCanEditRoutes(context);
  const previousRoute = await getRouteForUpdate(context.transaction, routeId);
  const route = archiveRecord(previousRoute, context.now);
  await insertRouteVersion(context.transaction, route);
  await rescheduleRounds(context, [route]);
  return route;
}

export async function transferRoutes(
  { transaction }: RequestContext,
  { userId, successor }: WorkTransfer,
): Promise<void> {
  const routes = await listRoutesForUpdate(transaction);
  for (const route of routes.filter(({ assigneeIds }) => assigneeIds.includes(userId))) {
    const assigneeIds = new Set(route.assigneeIds);
    assigneeIds.delete(userId);
    if (successor) assigneeIds.add(successor.id);
    await insertRouteVersion(
      transaction,
      transitions.reviseRoute(route, { assigneeIds: [...assigneeIds] }, route.checkpoints),
    );
  }
}
