import { randomUUID } from 'node:crypto';
import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import type { Clock } from '@plant-safety/domain/time/instant';
import type { FastifyRequest } from 'fastify';
import type { IsolationLevel } from 'kysely';
import type { Database } from '../database/tables';
import type { AccountContext, RequestContext, RequestScope } from '../database/transaction-context';
import { authenticateSession, renewSession } from '../features/accounts/session-service';
import { getBearerToken } from './bearer-token';
import { getIdempotencyKey, runIdempotentWrite } from './idempotency';
import type { HttpApp } from './route-types';

function requirePlant(context: AccountContext): RequestContext {
  const { id, plantId } = context.actor;
  if (plantId === null) throw new DomainError(403, 'no_plant', `user ${id} is not a member of a plant`);
  return { ...context, plantId };
}

/** Gives route handlers their only access to the database; see `FastifyRequest` in route-types.ts. */
export function decorateRequests(app: HttpApp, database: Database, clock: Clock): void {
  async function runTransaction<Result>(
    request: FastifyRequest,
    scope: RequestScope,
    isolationLevel: IsolationLevel,
    callback: (context: AccountContext) => Promise<Result>,
  ): Promise<Result> {
    const token = getBearerToken(request);
    const commandId = getIdempotencyKey(request) ?? randomUUID();
    const now = clock.getTime();
    const { session, result } = await database
      .transaction()
      .setIsolationLevel(isolationLevel)
      .execute(async (transaction) => {
        const session = await authenticateSession(transaction, token, now, scope);
        return { session, result: await callback({ transaction, actor: session.user, now, commandId }) };
      });
    // Outside the transaction, where concurrent reads of one session would fail to serialize.
    await renewSession(database, session, now);
    return result;
  }

  app.decorateRequest('runAccountRead', function (read) {
    return runTransaction(this, 'account', 'repeatable read', read);
  });

  app.decorateRequest('runAccountWrite', function (getRecord, write) {
    return runTransaction(this, 'account', 'read committed', (context) =>
      runIdempotentWrite(this, context, getRecord, write),
    );
  });

  app.decorateRequest('runRead', function (read) {
    return runTransaction(this, 'plant', 'repeatable read', (context) => read(requirePlant(context)));
  });

  app.decorateRequest('runWrite', function (getRecord, write) {
    return runTransaction(this, 'plant', 'read committed', (context) =>
      runIdempotentWrite(this, requirePlant(context), getRecord, write),
    );
  });
}
