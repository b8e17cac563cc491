import { listHazardVerifiers } from '@plant-safety/domain/hazards/hazard-permissions';
import type { Hazard } from '@plant-safety/domain/hazards/hazard-schema';
import { UNFIXED_STATES } from '@plant-safety/domain/hazards/hazard-status';
import { selectAreaSupervisors } from '@plant-safety/domain/users/user-roles';
import type { User } from '@plant-safety/domain/users/user-schema';
import type { MessageKey } from '@plant-safety/locales/translator';
import type { PlantContext } from '../../database/transaction-context';
import {
  listAreaSupervisorIds,
  listAreaSupervisors,
  listRoleHolderIds,
  notifyRecipients,
  notifyUsers,
  type NotificationContent,
} from '../notifications/notification-service';
import { getPlant } from '../plants/plant-repository';
import { listActiveUsers } from '../users/user-repository';

function buildContent(hazard: Hazard, titleKey: MessageKey): NotificationContent {
  return {
    recordType: 'hazard',
    recordId: hazard.id,
    urgent: hazard.grade === 'major' && UNFIXED_STATES.includes(hazard.state),
    getText: (t) => ({ title: t(titleKey), body: `${hazard.number} · ${hazard.title}` }),
  };
}

function notifyAboutHazard(
  context: PlantContext,
  hazard: Hazard,
  titleKey: MessageKey,
  recipientIds: (string | null)[],
): Promise<void> {
  return notifyUsers(context, recipientIds, buildContent(hazard, titleKey));
}

/** The users to notify when `hazard` needs an assignee. */
export async function listAssigners(context: PlantContext, hazard: Hazard): Promise<User[]> {
  const { transaction, plantId } = context;
  const supervisors = await listAreaSupervisors(context, hazard.areaId);
  if (hazard.grade === 'general') return supervisors;

  const { plantManagerId } = await getPlant(transaction, plantId);
  return [...supervisors, ...(await listActiveUsers(transaction, { roles: ['ehs'], ids: [plantManagerId] }))];
}

export function notifyAssigners(context: PlantContext, hazard: Hazard, assigners: User[]): Promise<void> {
  const titleKey = hazard.grade === 'general' ? 'hazards.notifications.reported' : 'hazards.notifications.major';
  return notifyRecipients(context, assigners, buildContent(hazard, titleKey));
}

export async function notifyAssignmentRequired(context: PlantContext, hazard: Hazard): Promise<void> {
  return notifyAssigners(context, hazard, await listAssigners(context, hazard));
}

export function notifyHazardAssigned(context: PlantContext, hazard: Hazard): Promise<void> {
  return notifyAboutHazard(context, hazard, 'hazards.notifications.assigned', [hazard.assigneeId]);
}

export async function notifyVerificationRequired(context: PlantContext, hazard: Hazard): Promise<void> {
  const users = await listActiveUsers(context.transaction, { roles: ['supervisor'], ids: [hazard.reporterId] });
  const verifiers = listHazardVerifiers(users, hazard);
  const recipients = [
    ...verifiers.filter(({ id }) => id === hazard.reporterId),
    ...selectAreaSupervisors(verifiers, hazard.areaId),
  ];
  const recipientIds = recipients.map(({ id }) => id);
  return notifyAboutHazard(context, hazard, 'hazards.notifications.completed', recipientIds);
}

export function notifyVerificationResult(context: PlantContext, hazard: Hazard): Promise<void> {
  return hazard.state === 'closed'
    ? notifyAboutHazard(context, hazard, 'hazards.notifications.verified', [hazard.assigneeId, hazard.reporterId])
    : notifyAboutHazard(context, hazard, 'hazards.notifications.verificationFailed', [hazard.assigneeId]);
}

export function notifyHazardRejected(context: PlantContext, hazard: Hazard): Promise<void> {
  return notifyAboutHazard(context, hazard, 'hazards.notifications.rejected', [hazard.reporterId, hazard.assigneeId]);
}

export async function notifyHazardEscalated(context: PlantContext, hazard: Hazard): Promise<void> {
  const officerIds = await listRoleHolderIds(context, 'ehs');
  const recipientIds = officerIds.length > 0 ? officerIds : await listRoleHolderIds(context, 'admin');
  return notifyAboutHazard(context, hazard, 'hazards.notifications.escalated', recipientIds);
}

export async function notifyHazardOverdue(context: PlantContext, hazard: Hazard): Promise<void> {
  const supervisorIds = await listAreaSupervisorIds(context, hazard.areaId);
  return notifyAboutHazard(context, hazard, 'hazards.notifications.overdue', [hazard.assigneeId, ...supervisorIds]);
}
