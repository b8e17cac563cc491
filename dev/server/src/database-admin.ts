import { Client, escapeIdentifier } from 'pg';

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/plant_safety_dev';

/** The URL of another database in the cluster of `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  statement: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    const cause = error.message || error.code;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${cause}). Start it, or set DATABASE_URL=postgres://user:password@host:port/database.`,
    );
  });
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

function queryCluster<Row extends object>(statement: string, parameters?: unknown[]): Promise<Row[]> {
  return queryDatabase(getDatabaseUrl('postgres'), statement, parameters);
}

export async function listDatabaseNames(prefix: string): Promise<string[]> {
  const rows = await queryCluster<{ datname: string }>(
    'select datname from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  return rows.map((row) => row.datname);
}

/** Returns the URL of the new database. */
export async function createDatabase(databaseName: string, templateName = 'template0'): Promise<string> {
  await queryCluster(
    `create database ${escapeIdentifier(databaseName)} template ${escapeIdentifier(templateName)} encoding 'UTF8'`,
  );
  return getDatabaseUrl(databaseName);
}

export async function renameDatabase(databaseName: string, newName: string): Promise<void> {
  await queryCluster(`alter database ${escapeIdentifier(databaseName)} rename to ${escapeIdentifier(newName)}`);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await queryCluster(`drop database if exists ${escapeIdentifier(databaseName)} with (force)`);
}

export async function dropDatabases(prefix: string): Promise<void> {
  for (const databaseName of await listDatabaseNames(prefix)) await dropDatabase(databaseName);
}
