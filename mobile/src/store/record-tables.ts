import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import type { RecordChange } from '@plant-safety/domain/sync/sync-protocol';

export type RecordTable<Type extends RecordType> = ReadonlyMap<string, RecordsByType[Type]>;

/** Immutable: a change replaces the table of its type, and no other table or record. */
export type RecordTables = { readonly [Type in RecordType]?: RecordTable<Type> };

type MutableRecordTables<Types extends RecordType> = { [Type in Types]?: Map<string, RecordsByType[Type]> };

const EMPTY_TABLE = new Map<string, never>();

export function getTable<Type extends RecordType>(tables: RecordTables, recordType: Type): RecordTable<Type> {
  return tables[recordType] ?? EMPTY_TABLE;
}

/** Collects changes to `RecordTables`, copying each affected table once. */
export class RecordTablesBuilder {
  private readonly copiedTables: MutableRecordTables<RecordType> = {};

  constructor(public tables: RecordTables) {}

  applyChange<Type extends RecordType>({ recordType, recordId, record }: RecordChange<Type>): void {
    const table = this.getCopiedTable(recordType);
    if (record) table.set(recordId, record);
    else table.delete(recordId);
  }

  private getCopiedTable<Type extends RecordType>(recordType: Type): Map<string, RecordsByType[Type]> {
    const copiedTables: MutableRecordTables<Type> = this.copiedTables;
    const existingCopy = copiedTables[recordType];
    if (existingCopy) return existingCopy;
    const copy = new Map(getTable(this.tables, recordType));
    copiedTables[recordType] = copy;
    this.tables = { ...this.tables, [recordType]: copy };
    return copy;
  }
}

export function applyChanges(tables: RecordTables, changes: RecordChange[]): RecordTables {
  const builder = new RecordTablesBuilder(tables);
  for (const change of changes) builder.applyChange(change);
  return builder.tables;
}
