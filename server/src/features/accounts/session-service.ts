import { createHash, randomBytes } from 'node:crypto';
import type { PushToken, Session } from '@plant-safety/domain/accounts/account-schema';
import { UnauthorizedError } from '@plant-safety/domain/errors/domain-errors';
import { addDuration, DAY_MS, getDurationMs, MINUTE_MS, type Instant } from '@plant-safety/domain/time/instant';
import type { User } from '@plant-safety/domain/users/user-schema';
import type { Database, Transaction } from '../../database/tables';
import type { AccountContext, RequestScope } from '../../database/transaction-context';
import { deleteExpiredAttempts } from './attempt-throttle';
import {
  clearPushToken,
  deleteSession,
  deleteSessionsUnusedSince,
  findSessionAndEnterScope,
  insertSession,
  updateLastUse,
  updatePushToken,
  type StoredSession,
} from './session-repository';

const IDLE_TIMEOUT_MS = 30 * DAY_MS;
/** Limits the renewals, so that most reads write nothing. */
const RENEWAL_INTERVAL_MS = 10 * MINUTE_MS;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export async function createSession(transaction: Transaction, user: User, now: Instant): Promise<Session> {
  const token = `${user.id}.${randomBytes(32).toString('base64url')}`;
  await insertSession(transaction, { tokenHash: hashToken(token), user, lastUsedAt: now });
  return { token, user };
}

export async function authenticateSession(
  transaction: Transaction,
  token: string,
  now: Instant,
  scope: RequestScope,
): Promise<StoredSession> {
  const session = await findSessionAndEnterScope(transaction, hashToken(token), scope);
  if (!session?.user.active || getDurationMs(session.lastUsedAt, now) > IDLE_TIMEOUT_MS) {
    throw new UnauthorizedError('no_session', 'session token is unknown, expired or revoked');
  }
  return session;
}

export async function renewSession(database: Database, session: StoredSession, now: Instant): Promise<void> {
  if (getDurationMs(session.lastUsedAt, now) >= RENEWAL_INTERVAL_MS)
    await updateLastUse(database, session.tokenHash, now);
}

export async function endSession({ transaction, actor }: AccountContext, token: string): Promise<User> {
  await deleteSession(transaction, hashToken(token));
  return actor;
}

/** Moves the push token to this session, so that a shared phone receives only its current user's pushes. */
export async function registerPushToken(
  { transaction, actor }: AccountContext,
  sessionToken: string,
  pushToken: PushToken,
): Promise<User> {
  await clearPushToken(transaction, pushToken.token);
  await updatePushToken(transaction, hashToken(sessionToken), pushToken);
  return actor;
}

export async function deleteExpiredAccountRows(database: Database, now: Instant): Promise<void> {
  await deleteSessionsUnusedSince(database, addDuration(now, -IDLE_TIMEOUT_MS));
  await deleteExpiredAttempts(database, now);
}
