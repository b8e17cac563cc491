import { randomInt } from 'node:crypto';
import { ConflictError } from '@plant-safety/domain/errors/domain-errors';
import type { InvitationInput, Plant } from '@plant-safety/domain/plants/plant-schema';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import { addDuration, DAY_MS, type Instant } from '@plant-safety/domain/time/instant';
import { toLocalDate } from '@plant-safety/domain/time/plant-time';
import { getTranslator } from '@plant-safety/locales/translator';
import type { RequestContext } from '../../database/transaction-context';
import type { MailMessage, ServerDependencies } from '../../server-dependencies';
import { lockPlantAsAdmin } from './plant-lock';
import { getPlant, updateInvite } from './plant-repository';
import type { PlantInvite } from './plant-tables';

// Omits 0, 1, I, L and O, which are easy to confuse.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 10;
const VALIDITY_MS = 7 * DAY_MS;

export function generateInvite(plantId: string, now: Instant): PlantInvite {
  const code = Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return { plantId, code, expiresAt: addDuration(now, VALIDITY_MS) };
}

export async function replaceInvite(context: RequestContext): Promise<Plant> {
  const { transaction, plantId, now } = context;
  await lockPlantAsAdmin(context);
  await updateInvite(transaction, generateInvite(plantId, now));
  return getPlant(transaction, plantId);
}

async function isRepeatedCommand({ transaction, commandId }: RequestContext): Promise<boolean> {
  const query = transaction.selectFrom('idempotencyKeys').select('key').where('key', '=', commandId);
  return (await query.executeTakeFirst()) !== undefined;
}

/** Returns null for a repeated Idempotency-Key. */
export async function composeInvitation(context: RequestContext, input: InvitationInput): Promise<MailMessage | null> {
  const { transaction, plantId, actor, now } = context;
  assertAllowed(canAdministerPlant(actor), actor, 'send an invitation');
  if (await isRepeatedCommand(context)) return null;
  const plant = await getPlant(transaction, plantId);
  const { inviteCode, inviteExpiresAt } = plant;
  if (!inviteCode || !inviteExpiresAt || inviteExpiresAt < now) {
    throw new ConflictError('invite_expired', `inviteCode of plant ${plant.id} has expired`);
  }
  const t = getTranslator(actor.language);
  const parameters = {
    name: actor.name,
    plant: plant.name,
    code: inviteCode,
    date: toLocalDate(inviteExpiresAt, plant.timeZone),
  };
  const paragraphs = [t('plants.invitationMail.body', parameters)];
  if (input.serverUrl) paragraphs.push(t('plants.invitationMail.server', { url: input.serverUrl }));
  return { to: input.email, subject: t('plants.invitationMail.subject', parameters), text: paragraphs.join('\n\n') };
}

export async function sendInvitation({ mailSender, logger }: ServerDependencies, message: MailMessage): Promise<void> {
  if (!mailSender) throw new ConflictError('mail_not_configured', 'SMTP_URL is not set');
  try {
    await mailSender.sendMail(message);
  } catch (error) {
    logger.error(`invitation mail failed: ${String(error)}`);
    throw new ConflictError('mail_failed', 'the SMTP server did not accept the message');
  }
}
