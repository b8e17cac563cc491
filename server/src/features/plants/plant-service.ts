import { ConflictError, DomainError } from '@plant-safety/domain/errors/domain-errors';
import { listInitialHolidayDates } from '@plant-safety/domain/plants/plant-holidays';
import type { JoinInput, Plant, PlantInput } from '@plant-safety/domain/plants/plant-schema';
import { DEFAULT_SHIFT_START_TIMES } from '@plant-safety/domain/plants/plant-shifts';
import type { Role } from '@plant-safety/domain/users/user-schema';
import type { Transaction } from '../../database/tables';
import { enterPlantScope, type AccountContext, type RequestContext } from '../../database/transaction-context';
import { listRoleHolderIds, notifyUsers } from '../notifications/notification-service';
import { addUserToPlant } from '../users/user-repository';
import { generateInvite } from './invite-service';
import { findInvite, getPlant, insertPlant } from './plant-repository';
import { assertDatabaseTimeZone } from './time-zone-assertion';

const CREATOR_ROLES: Role[] = ['admin', 'supervisor', 'ehs'];

async function addMembership(accountContext: AccountContext, plantId: string, roles: Role[]): Promise<RequestContext> {
  const { transaction, actor } = accountContext;
  if (!(await addUserToPlant(transaction, actor.id, plantId, roles))) {
    throw new ConflictError('already_member', `user ${actor.id} already belongs to a plant`);
  }
  const context = { ...accountContext, plantId, actor: { ...actor, plantId, roles } };
  await enterPlantScope(context);
  return context;
}

export async function createPlant(context: AccountContext, input: PlantInput): Promise<Plant> {
  const { transaction, actor, now, commandId } = context;
  await assertDatabaseTimeZone(transaction, input.timeZone);
  const plant: Plant = {
    id: input.id ?? commandId,
    name: input.name,
    timeZone: input.timeZone,
    shiftStartTimes: DEFAULT_SHIFT_START_TIMES,
    holidayDates: listInitialHolidayDates(input.timeZone),
    plantManagerId: actor.id,
    version: 1,
    createdAt: now,
  };
  await insertPlant(transaction, plant, generateInvite(plant.id, now));
  await addMembership(context, plant.id, CREATOR_ROLES);
  return getPlant(transaction, plant.id);
}

export async function joinPlant(accountContext: AccountContext, { inviteCode }: JoinInput): Promise<Plant> {
  const { transaction, actor, now } = accountContext;
  const invite = await findInvite(transaction, inviteCode);
  if (!invite) throw new DomainError(404, 'invalid_invite_code', 'inviteCode does not belong to a plant');
  if (invite.expiresAt < now) throw new ConflictError('invite_expired', `inviteCode expired at ${invite.expiresAt}`);

  const context = await addMembership(accountContext, invite.plantId, ['worker']);
  await notifyUsers(context, await listRoleHolderIds(context, 'admin'), {
    recordType: 'user',
    recordId: actor.id,
    getText: (t) => ({ title: t('plants.joined.title', { name: actor.name }), body: t('plants.joined.body') }),
  });
  return getPlant(transaction, invite.plantId);
}

/** Answers a repeated create or join request, which runs as the table owner. */
export async function getPlantAsMember(
  transaction: Transaction,
  plantId: string,
  context: AccountContext,
): Promise<Plant> {
  await enterPlantScope({ ...context, plantId });
  return getPlant(transaction, plantId);
}
