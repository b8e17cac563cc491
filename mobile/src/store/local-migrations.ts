import type { SqlConnection } from '../services/app-services';

/** Append only: `user_version` is the number of applied entries. No migration may delete from `outbox`. */
const MIGRATIONS = [
  `create table records (type text not null, id text not null, json text not null, primary key (type, id));
   create table outbox (
     sequence integer primary key autoincrement,
     id text not null unique,
     json text not null
   );
   create table drafts (key text primary key, json text not null);
   create table sync_state (id integer primary key check (id = 1), json text not null);`,
];

export async function migrateLocalDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('pragma user_version');
  const pendingMigrations = MIGRATIONS.slice(row?.user_version);
  if (pendingMigrations.length === 0) return;
  await connection.executeScript(
    `begin immediate; ${pendingMigrations.join('\n')} pragma user_version = ${MIGRATIONS.length}; commit;`,
  );
}
