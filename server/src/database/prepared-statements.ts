import {
  sql,
  type PostgresCursor,
  type PostgresPool,
  type PostgresPoolClient,
  type PostgresQueryResult,
  type RawBuilder,
} from 'kysely';
import { DatabaseError, type Pool, type PoolClient } from 'pg';

/** Bounds the memory of a database session, because lists of values make the number of distinct statements unbounded. */
export const MAX_STATEMENT_COUNT = 300;
/** A longer statement is a bulk write, whose text rarely repeats. */
const MAX_PARAMETER_COUNT = 64;
/** "cached plan must not change result type", after the migration of a newer server process. */
const STALE_STATEMENT_CODE = '0A000';

/**
 * A parameter whose value the planner cannot read. PostgreSQL plans a prepared statement for each execution while a
 * known value, such as a recent cursor, gives a lower cost estimate, even when the plan is the same.
 */
export function bindOpaqueValue(value: unknown, type: 'bigint' | 'timestamptz' | 'uuid[]'): RawBuilder<unknown> {
  return sql`(select ${value}::${sql.raw(type)})`;
}

/** Excludes transaction control, and migrations, which contain several statements. */
function isWorthPreparing(text: string, parameterCount: number): boolean {
  return parameterCount === 0 ? text.startsWith('select ') : parameterCount <= MAX_PARAMETER_COUNT;
}

class PreparingClient implements PostgresPoolClient {
  private readonly namesByText = new Map<string, string>();
  private isStale = false;

  constructor(private readonly client: PoolClient) {}

  query<Row>(text: string, parameters: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  query(text: unknown, parameters: readonly unknown[] = []): unknown {
    if (typeof text !== 'string') throw new Error('cursors are not supported');
    const name = isWorthPreparing(text, parameters.length) ? this.getStatementName(text) : undefined;
    return this.client.query({ name, text, values: [...parameters] }).catch((error: unknown) => {
      if (error instanceof DatabaseError && error.code === STALE_STATEMENT_CODE) this.isStale = true;
      throw error;
    });
  }

  release(isDiscarded = false): void {
    this.client.release(isDiscarded || this.isStale || this.namesByText.size > MAX_STATEMENT_COUNT);
  }

  private getStatementName(text: string): string {
    const name = this.namesByText.get(text) ?? `statement_${this.namesByText.size}`;
    this.namesByText.set(text, name);
    return name;
  }
}

/** Prepares each statement once per connection. Under row-level security, planning often takes longer than execution. */
export function createPreparingPool(pool: Pool): PostgresPool {
  const preparingClients = new WeakMap<PoolClient, PreparingClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const preparingClient = preparingClients.get(client) ?? new PreparingClient(client);
      preparingClients.set(client, preparingClient);
      return preparingClient;
    },
    end: () => pool.end(),
  };
}
