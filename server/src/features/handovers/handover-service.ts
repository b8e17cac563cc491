import type {
  Handover,
  HandoverInput,
  HandoverScope,
  HandoverSummary,
} from '@plant-safety/domain/handovers/handover-schema';
import { getHandoverShift } from '@plant-safety/domain/handovers/handover-shifts';
import * as transitions from '@plant-safety/domain/handovers/handover-transitions';
import type { Shift } from '@plant-safety/domain/plants/plant-shifts';
import type { RequestContext } from '../../database/transaction-context';
import { assertNoArchivedReferences } from '../archive-assertions';
import { getArea } from '../areas/area-repository';
import { getPlant } from '../plants/plant-repository';
import { assertActiveUsers } from '../users/user-service';
import { notifyHandoverState } from './handover-notifications';
import { getHandoverForUpdate, insertHandover, updateAcceptance } from './handover-repository';
import { assembleSummary } from './handover-summary-repository';

async function resolveScope(
  { transaction, plantId, now }: RequestContext,
  scope: HandoverScope,
): Promise<{ areaId: string; shift: Shift }> {
  const area = await getArea(transaction, scope.areaId);
  return { areaId: area.id, shift: getHandoverShift(await getPlant(transaction, plantId), now, scope.shiftStartAt) };
}

/** The summary that a handover would store now. */
export async function previewSummary(context: RequestContext, scope: HandoverScope): Promise<HandoverSummary> {
  const { areaId, shift } = await resolveScope(context, scope);
  return assembleSummary({ ...context, areaId, shift });
}

export async function createHandover(context: RequestContext, input: HandoverInput): Promise<Handover> {
  const { areaId, shift } = await resolveScope(context, input);
  await assertNoArchivedReferences(context.transaction, [{ areaId }]);
  if (input.recipientId) await assertActiveUsers(context.transaction, [input.recipientId], 'recipientId');
  const summary = await assembleSummary({ ...context, areaId, shift });
  const handover = transitions.createHandover(input, shift, summary, context);
  await insertHandover(context.transaction, handover);
  await notifyHandoverState(context, handover);
  return handover;
}

export async function acceptHandover(context: RequestContext, handoverId: string): Promise<Handover> {
  const handover = transitions.acceptHandover(await getHandoverForUpdate(context.transaction, handoverId), context);
  await updateAcceptance(context.transaction, handover);
  await notifyHandoverState(context, handover);
  return handover;
}
