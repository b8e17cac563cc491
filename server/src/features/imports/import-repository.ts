import type { ImportKind, ImportResult } from '@plant-safety/domain/imports/import-schema';
import type { Instant } from '@plant-safety/domain/time/instant';
import { sql } from 'kysely';
import { requireRow } from '../../database/row-assertions';
import type { Tables, Transaction } from '../../database/tables';
import type { RequestContext } from '../../database/transaction-context';
import type { NamedArea } from './matching/area-resolver';

export interface StoredImport {
  id: string;
  kind: ImportKind;
  result: ImportResult;
}

type ImportTables = Record<'imports', StoredImport & { createdAt: Instant }>;

export async function getImport(transaction: Transaction, importId: string): Promise<StoredImport> {
  const query = transaction.withTables<ImportTables>().selectFrom('imports').select(['id', 'kind', 'result']);
  return requireRow(await query.where('id', '=', importId).executeTakeFirst(), 'import', importId);
}

export async function insertImport(
  transaction: Transaction,
  storedImport: StoredImport,
  createdAt: Instant,
): Promise<void> {
  await transaction
    .withTables<ImportTables>()
    .insertInto('imports')
    .values({ ...storedImport, createdAt })
    .execute();
}

/** Serializes the plant's imports, so that two cannot create the same record, and locks the rows of `table`. */
export async function lockForImport({ transaction, plantId }: RequestContext, table: keyof Tables): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`import ${plantId}`}, 0))`.execute(transaction);
  await sql`select from ${sql.table(table)} where archived_at is null order by id for no key update`.execute(
    transaction,
  );
}

export async function insertImportedAreas(transaction: Transaction, areas: NamedArea[], now: Instant): Promise<void> {
  const ids = areas.map(({ id }) => id);
  const names = areas.map(({ name }) => name);
  await sql`select create_imported_areas(${ids}, ${names}, ${now})`.execute(transaction);
}
