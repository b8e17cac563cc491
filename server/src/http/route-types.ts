import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { idSchema } from '@plant-safety/domain/records/field-schemas';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Transaction } from '../database/tables';
import type { AccountContext, RequestContext } from '../database/transaction-context';

export type HttpApp = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, ZodTypeProvider>;

export type RecordReader<Result> = (
  transaction: Transaction,
  recordId: string,
  context: AccountContext,
) => Promise<Result>;

/** Runs `write` once per Idempotency-Key. For a repeated key, `getRecord` reads the record that `write` returned. */
type WriteRunner<Context> = <Result extends { id: string }>(
  getRecord: RecordReader<Result>,
  write: (context: Context) => Promise<Result>,
) => Promise<Result>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The route needs no session. */
    isPublic?: boolean;
  }

  /** Each function authenticates the request and runs its callback in one transaction. */
  interface FastifyRequest {
    /** Reads one consistent snapshot of the user's plant. */
    runRead<Result>(read: (context: RequestContext) => Promise<Result>): Promise<Result>;
    runWrite: WriteRunner<RequestContext>;
    runAccountRead<Result>(read: (context: AccountContext) => Promise<Result>): Promise<Result>;
    runAccountWrite: WriteRunner<AccountContext>;
  }
}

export const idParamsSchema = z.object({ id: idSchema });
