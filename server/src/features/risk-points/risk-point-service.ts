import { archiveRecord } from '@plant-safety/domain/records/record-archival';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import { canEditRiskPoints } from '@plant-safety/domain/risk-points/risk-point-permissions';
import type { RiskPoint, RiskPointInput, RiskPointUpdate } from '@plant-safety/domain/risk-points/risk-point-schema';
import * as transitions from '@plant-safety/domain/risk-points/risk-point-transitions';
import type { RequestContext } from '../../database/transaction-context';
import { assertNoArchivedReferences } from '../archive-assertions';
import { assertActiveUsers } from '../users/user-service';
import type { WorkTransfer } from '../users/work-transfer';
import {
  getRiskPointForUpdate,
  insertRiskPoint,
  replaceRiskPointOwner,
  updateRiskPointRows,
} from './risk-point-repository';

function assertCanEditRiskPoints({ actor }: RequestContext): void {
  assertAllowed(canEditRiskPoints(actor), actor, 'edit risk points');
}

export async function createRiskPoint(context: RequestContext, input: RiskPointInput): Promise<RiskPoint> {
  assertCanEditRiskPoints(context);
  const riskPoint = transitions.createRiskPoint(input, context);
  await assertActiveUsers(context.transaction, [riskPoint.ownerId], 'ownerId');
  await assertNoArchivedReferences(context.transaction, [riskPoint]);
  await insertRiskPoint(context.transaction, riskPoint);
  return riskPoint;
}

export async function updateRiskPoint(
  context: RequestContext,
  riskPointId: string,
  input: RiskPointUpdate,
): Promise<RiskPoint> {
  assertCanEditRiskPoints(context);
  const { transaction } = context;
  const previousRiskPoint = await getRiskPointForUpdate(transaction, riskPointId);
  const riskPoint = transitions.reviseRiskPoint(previousRiskPoint, input);
  await assertNoArchivedReferences(transaction, [riskPoint], [previousRiskPoint]);
  if (input.ownerId) await assertActiveUsers(transaction, [input.ownerId], 'ownerId');
  await updateRiskPointRows(transaction, riskPoint);
  return riskPoint;
}

export async function archiveRiskPoint(context: RequestContext, riskPointId: string): Promise<RiskPoint> {
  assertCanEditRiskPoints(context);
  const previousRiskPoint = await getRiskPointForUpdate(context.transaction, riskPointId);
  const riskPoint = archiveRecord(previousRiskPoint, context.now);
  await updateRiskPointRows(context.transaction, riskPoint);
  return riskPoint;
}

/** A risk point always has an owner, so without a successor it passes to the actor. */
export function transferRiskPoints(
  { transaction, actor }: RequestContext,
  { userId, successor }: WorkTransfer,
): Promise<void> {
  return replaceRiskPointOwner(transaction, userId, successor?.id ?? actor.id);
}
