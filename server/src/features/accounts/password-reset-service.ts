import { randomInt } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import {
  RESET_CODE_VALIDITY_MINUTES,
  type PasswordResetInput,
  type ResetCode,
  type Session,
} from '@plant-safety/domain/accounts/account-schema';
import { ConflictError, ValidationError } from '@plant-safety/domain/errors/domain-errors';
import { assertAllowed } from '@plant-safety/domain/records/record-assertions';
import { addDuration, MINUTE_MS } from '@plant-safety/domain/time/instant';
import { canAdministerPlant } from '@plant-safety/domain/users/user-roles';
import type { User } from '@plant-safety/domain/users/user-schema';
import { getTranslator } from '@plant-safety/locales/translator';
import type { RequestContext } from '../../database/transaction-context';
import { findUserByEmail, getUser } from '../users/user-repository';
import { clearAttempts, countAttempt } from './attempt-throttle';
import type { AuthenticationDependencies } from './authentication-service';
import { deleteResetCode, incrementResetAttempts, upsertPasswordHash, upsertResetCode } from './credential-repository';
import { deleteUserSessions } from './session-repository';
import { createSession } from './session-service';

const CODE_DIGIT_COUNT = 8;
const MAX_ATTEMPT_COUNT = 5;

export async function getResettableUser({ transaction, actor }: RequestContext, userId: string): Promise<User> {
  assertAllowed(canAdministerPlant(actor), actor, 'issue a reset code');
  const user = await getUser(transaction, userId);
  if (!user.active) throw new ConflictError('inactive_user', `user ${userId} is deactivated`);
  return user;
}

export async function issueResetCode(
  { database, clock }: AuthenticationDependencies,
  userId: string,
): Promise<ResetCode> {
  const code = String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
  const expiresAt = addDuration(clock.getTime(), RESET_CODE_VALIDITY_MINUTES * MINUTE_MS);
  await upsertResetCode(database, userId, await argon2.hash(code), expiresAt);
  return { code, expiresAt };
}

/** The response does not reveal whether `email` has an account, so a delivery failure is only logged. */
export async function mailResetCode(dependencies: AuthenticationDependencies, email: string): Promise<void> {
  const { database, clock, mailSender, logger } = dependencies;
  if (!mailSender) throw new ConflictError('mail_not_configured', 'SMTP_URL is not set');
  await countAttempt(database, 'reset_request', email, clock.getTime());
  const user = await findUserByEmail(database, email);
  if (!user?.active) return;

  const { code } = await issueResetCode(dependencies, user.id);
  const t = getTranslator(user.language);
  const text = t('accounts.resetMail.body', { code, minutes: RESET_CODE_VALIDITY_MINUTES });
  await mailSender
    .sendMail({ to: email, subject: t('accounts.resetMail.subject'), text })
    .catch((error: unknown) => logger.error(`reset mail to user ${user.id} failed: ${String(error)}`));
}

export async function resetPassword(
  { database, clock }: AuthenticationDependencies,
  { email, code, password }: PasswordResetInput,
): Promise<Session> {
  const invalidCodeError = new ValidationError('invalid_reset_code', 'code is incorrect, expired or used', 'code');
  const user = await findUserByEmail(database, email);
  if (!user?.active) throw invalidCodeError;
  const reset = await incrementResetAttempts(database, user.id, clock.getTime());
  if (!reset || reset.attemptCount > MAX_ATTEMPT_COUNT) throw invalidCodeError;
  if (!(await argon2.verify(reset.codeHash, code))) throw invalidCodeError;

  const passwordHash = await argon2.hash(password);
  return database.transaction().execute(async (transaction) => {
    if (!(await deleteResetCode(transaction, user.id, reset.codeHash))) throw invalidCodeError;
    await upsertPasswordHash(transaction, user.id, passwordHash);
    await deleteUserSessions(transaction, user.id);
    await clearAttempts(transaction, 'login', email);
    return createSession(transaction, user, clock.getTime());
  });
}
