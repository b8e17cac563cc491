import { randomUUID } from 'node:crypto';
import * as argon2 from '@node-rs/argon2';
import type { LoginInput, RegistrationInput, Session } from '@plant-safety/domain/accounts/account-schema';
import { UnauthorizedError } from '@plant-safety/domain/errors/domain-errors';
import type { User } from '@plant-safety/domain/users/user-schema';
import type { Database } from '../../database/tables';
import type { ServerDependencies } from '../../server-dependencies';
import { findUserByEmail, insertUser } from '../users/user-repository';
import { clearAttempts, countAttempt } from './attempt-throttle';
import { findPasswordHash, upsertPasswordHash } from './credential-repository';
import { createSession } from './session-service';

export interface AuthenticationDependencies extends ServerDependencies {
  database: Database;
}

export async function registerUser(
  { database, clock }: AuthenticationDependencies,
  { name, email, password, language = 'en' }: RegistrationInput,
): Promise<Session> {
  const passwordHash = await argon2.hash(password);
  const createdAt = clock.getTime();
  const user: User = {
    id: randomUUID(),
    plantId: null,
    name,
    email,
    language,
    roles: [],
    areaIds: [],
    active: true,
    createdAt,
  };
  return database.transaction().execute(async (transaction) => {
    await insertUser(transaction, user);
    await upsertPasswordHash(transaction, user.id, passwordHash);
    return createSession(transaction, user, createdAt);
  });
}

async function verifyPassword(passwordHash: string | undefined, password: string): Promise<boolean> {
  if (passwordHash !== undefined) return argon2.verify(passwordHash, password);
  // Equalizes the response time of known and unknown emails.
  await argon2.hash(password);
  return false;
}

export async function logInUser(
  { database, clock }: AuthenticationDependencies,
  { email, password }: LoginInput,
): Promise<Session> {
  await countAttempt(database, 'login', email, clock.getTime());
  const user = await findUserByEmail(database, email);
  const passwordHash = user && (await findPasswordHash(database, user.id));
  const isPasswordValid = await verifyPassword(passwordHash, password);
  if (!user || !isPasswordValid) throw new UnauthorizedError('invalid_credentials', 'email or password is incorrect');
  if (!user.active) throw new UnauthorizedError('account_deactivated', `user ${user.id} is deactivated`);
  await clearAttempts(database, 'login', email);
  return createSession(database, user, clock.getTime());
}
