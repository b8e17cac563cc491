import type { Instant } from '@plant-safety/domain/time/instant';
import { Kysely, PostgresDialect } from 'kysely';
import { Pool, TypeOverrides, types, type PoolConfig } from 'pg';
import type { Logger } from 'pino';
import { ColumnNamePlugin } from './column-name-plugin';
import { createPreparingPool } from './prepared-statements';
import type { Database, Tables } from './tables';

const POOL_SIZE = 16;

/** TCP keep-alive detects a database host that disappears without closing its connections. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** Converts `2027-01-12 02:00:00.5+00` without constructing a Date, which dominates the cost of a list. */
function parseInstant(text: string): Instant {
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

export function createPoolConfig(databaseUrl: string): PoolConfig {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.TIMESTAMPTZ, parseInstant);
  typeParsers.setTypeParser(types.builtins.DATE, String);
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  typeParsers.setTypeParser(types.builtins.NUMERIC, Number);

  return {
    connectionString: databaseUrl,
    max: POOL_SIZE,
    ...CONNECTION_OPTIONS,
    options: '-c TimeZone=UTC -c DateStyle=ISO -c jit=off',
    types: typeParsers,
  };
}

export function connectDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new Pool(createPoolConfig(databaseUrl));
  // Without listeners, a PostgreSQL restart would terminate the process.
  const logConnectionError = (error: Error): void => logger.warn(`database connection failed: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));

  const dialect = new PostgresDialect({ pool: createPreparingPool(pool) });
  return new Kysely<Tables>({ dialect, plugins: [new ColumnNamePlugin()] });
}
