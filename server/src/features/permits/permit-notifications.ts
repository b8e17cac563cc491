import { listJointPermits, type PermitGroup } from '@plant-safety/domain/permits/permit-group';
import type { Permit } from '@plant-safety/domain/permits/permit-schema';
import { listCrewIds, listOccupants } from '@plant-safety/domain/permits/permit-status';
import type { permitMessages } from '@plant-safety/locales/features/permits';
import type { PlantContext } from '../../database/transaction-context';
import { listAreaSupervisorIds, notifyUsers } from '../notifications/notification-service';

type NotificationName = keyof typeof permitMessages.notifications;

const URGENT_NAMES: NotificationName[] = ['suspended', 'gasTestFailed', 'expiredAfterStart', 'occupied', 'retestDue'];

export function notifyAboutPermit(
  context: PlantContext,
  permit: Permit,
  name: NotificationName,
  recipientIds: (string | null)[],
): Promise<void> {
  return notifyUsers(context, recipientIds, {
    recordType: 'permit',
    recordId: permit.id,
    urgent: URGENT_NAMES.includes(name),
    getText: (t) => ({
      title: t(`permits.notifications.${name}`),
      body: `${permit.number} · ${t(`permits.types.${permit.type}`)} · ${permit.description}`,
    }),
  });
}

/** A draft concerns only its requester. */
export function listParticipantIds(permit: Permit): (string | null)[] {
  return permit.state === 'draft' ? [permit.requesterId] : [...listCrewIds(permit), ...permit.approverIds];
}

/** Alerts the attendant and the supervisors if a person is inside a space that must be empty. */
export async function notifyIfOccupied(context: PlantContext, permit: Permit): Promise<void> {
  if (listOccupants(permit).length === 0) return;
  const supervisorIds = await listAreaSupervisorIds(context, permit.areaId);
  await notifyAboutPermit(context, permit, 'occupied', [permit.attendantId, ...supervisorIds]);
}

/** Sends one alert for a pair. */
export async function notifyStopWork(
  context: PlantContext,
  group: PermitGroup,
  name: 'suspended' | 'gasTestFailed',
): Promise<void> {
  const permits = listJointPermits(group);
  await notifyAboutPermit(context, group.permit, name, permits.flatMap(listParticipantIds));
  for (const permit of permits) await notifyIfOccupied(context, permit);
}
