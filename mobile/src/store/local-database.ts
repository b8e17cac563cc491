import { DomainError } from '@plant-safety/domain/errors/domain-errors';
import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import type { RecordChange } from '@plant-safety/domain/sync/sync-protocol';
import { Mutex } from 'async-mutex';
import type { SqlConnection, SqlValue } from '../services/app-services';
import { migrateLocalDatabase } from './local-migrations';
import type { OutboxCommand, SyncState } from './plant-store';

export interface StoredData {
  records: RecordChange[];
  commands: OutboxCommand[];
  /** JSON by draft key. */
  drafts: Map<string, string>;
  syncState: SyncState | null;
}

export interface PullResult {
  isSnapshot: boolean;
  changes: RecordChange[];
  syncState: SyncState;
  /** The commands whose effects `changes` contains. */
  acknowledgedIds: string[];
}

type Statement = [sql: string, ...parameters: SqlValue[]];

/** The SQLite database of one server and user. Lists are passed as one JSON parameter, in one native call. */
export class LocalDatabase {
  // Overlapping transactions on one connection would roll back each other's work.
  private readonly mutex = new Mutex();

  constructor(private readonly connection: SqlConnection) {}

  async loadData(): Promise<StoredData> {
    const { connection } = this;
    await connection.executeScript('pragma journal_mode = wal; pragma synchronous = full;');
    await migrateLocalDatabase(connection);
    const recordGroups = await connection.selectRows<{ type: RecordType; json: string }>(
      `select type, '[' || group_concat(json) || ']' as json from records group by type`,
    );
    const commandRows = await connection.selectRows<{ json: string }>('select json from outbox order by sequence');
    const draftRows = await connection.selectRows<{ key: string; json: string }>('select key, json from drafts');
    const [syncStateRow] = await connection.selectRows<{ json: string }>('select json from sync_state');
    return {
      records: recordGroups.flatMap(({ type, json }) => {
        const records: NonNullable<RecordChange['record']>[] = JSON.parse(json);
        return records.map((record) => ({ recordType: type, recordId: record.id, record }));
      }),
      commands: commandRows.map(({ json }) => JSON.parse(json)),
      drafts: new Map(draftRows.map(({ key, json }) => [key, json])),
      syncState: syncStateRow ? JSON.parse(syncStateRow.json) : null,
    };
  }

  insertCommands(commands: OutboxCommand[]): Promise<void> {
    return this.runTransaction([
      `insert into outbox (id, json) select value ->> 'id', value from json_each(?) order by key`,
      JSON.stringify(commands),
    ]);
  }

  updateCommand(command: OutboxCommand): Promise<void> {
    return this.runTransaction(['update outbox set json = ? where id = ?', JSON.stringify(command), command.id]);
  }

  deleteCommands(commandIds: string[]): Promise<void> {
    return this.runTransaction(createCommandDeletion(commandIds));
  }

  storePull({ isSnapshot, changes, syncState, acknowledgedIds }: PullResult): Promise<void> {
    const removals = changes.filter(({ record }) => record === null);
    const upserts = changes.filter(({ record }) => record !== null);
    const deletion: Statement = isSnapshot
      ? ['delete from records']
      : [
          `delete from records where (type, id) in (select value ->> 'recordType', value ->> 'recordId' from json_each(?))`,
          JSON.stringify(removals),
        ];
    return this.runTransaction(
      deletion,
      [
        `replace into records select value ->> 'recordType', value ->> 'recordId', value -> 'record' from json_each(?)`,
        JSON.stringify(upserts),
      ],
      ['replace into sync_state values (1, ?)', JSON.stringify(syncState)],
      createCommandDeletion(acknowledgedIds),
    );
  }

  saveDraft(key: string, json: string): Promise<void> {
    return this.runTransaction(['replace into drafts values (?, ?)', key, json]);
  }

  deleteDraft(key: string): Promise<void> {
    return this.runTransaction(['delete from drafts where key = ?', key]);
  }

  close(): Promise<void> {
    return this.mutex.runExclusive(() => this.connection.close());
  }

  private runTransaction(...statements: Statement[]): Promise<void> {
    const { connection } = this;
    return this.mutex.runExclusive(async () => {
      try {
        await connection.executeScript('begin immediate');
        for (const [sql, ...parameters] of statements) await connection.runStatement(sql, parameters);
        await connection.executeScript('commit');
      } catch (error) {
        // On a full disk SQLite has already rolled back, and ROLLBACK fails.
        await connection.executeScript('rollback').catch(() => undefined);
        throw new DomainError(0, 'storage_failed', `SQLite write failed: ${String(error)}`);
      }
    });
  }
}

function createCommandDeletion(commandIds: string[]): Statement {
  return ['delete from outbox where id in (select value from json_each(?))', JSON.stringify(commandIds)];
}
