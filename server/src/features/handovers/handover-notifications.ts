import type { Handover } from '@plant-safety/domain/handovers/handover-schema';
import type { RequestContext } from '../../database/transaction-context';
import { getArea } from '../areas/area-repository';
import { listAreaSupervisorIds, notifyUsers } from '../notifications/notification-service';

async function listRecipientIds(context: RequestContext, handover: Handover): Promise<string[]> {
  if (handover.state === 'accepted') return [handover.authorId];
  return handover.recipientId ? [handover.recipientId] : listAreaSupervisorIds(context, handover.areaId);
}

export async function notifyHandoverState(context: RequestContext, handover: Handover): Promise<void> {
  const area = await getArea(context.transaction, handover.areaId);
  await notifyUsers(context, await listRecipientIds(context, handover), {
    recordType: 'handover',
    recordId: handover.id,
    getText: (t) => ({
      title: t(`handovers.notifications.${handover.state}`),
      body: `${area.name} · ${t(`plants.shifts.${handover.shiftKind}`)} · ${context.actor.name}`,
    }),
  });
}
