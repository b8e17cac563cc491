import { ConflictError } from '@plant-safety/domain/errors/domain-errors';
import type { Transaction } from '../database/tables';

const FIELDS_BY_TABLE = [
  ['areas', ['areaId', 'areaIds']],
  ['equipment', ['equipmentId', 'equipmentIds']],
  ['riskPoints', ['riskPointId']],
] as const;

type ReferenceField = (typeof FIELDS_BY_TABLE)[number][1][number];
type References = Partial<Record<ReferenceField, string | string[] | null>>;

function listReferencedIds(records: References[], fields: readonly ReferenceField[]): string[] {
  return records.flatMap((record) => fields.flatMap((field) => record[field] ?? []));
}

/** A reference that `previousRecords` already have stays valid, so that an archival never blocks an unrelated edit. */
export async function assertNoArchivedReferences(
  transaction: Transaction,
  records: References[],
  previousRecords: References[] = [],
): Promise<void> {
  for (const [table, fields] of FIELDS_BY_TABLE) {
    const previousIds = new Set(listReferencedIds(previousRecords, fields));
    const addedIds = listReferencedIds(records, fields).filter((id) => !previousIds.has(id));
    if (addedIds.length === 0) continue;

    const rows = await transaction
      .selectFrom(table)
      .select(['id', 'archivedAt'])
      .where('id', 'in', addedIds)
      // An area in use cannot be archived, so a concurrent archival must wait for the new reference.
      .$if(table === 'areas', (query) => query.forShare())
      .execute();
    const archivedRow = rows.find(({ archivedAt }) => archivedAt !== null);
    if (archivedRow) throw new ConflictError('unknown_reference', `record ${archivedRow.id} of ${table} is archived`);
  }
}
