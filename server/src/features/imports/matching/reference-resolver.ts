import type { RowErrorCode } from '@plant-safety/domain/imports/import-schema';
import type { RequestContext } from '../../../database/transaction-context';
import { listWorkingSetEquipment } from '../../equipment/equipment-repository';
import { listWorkingSetUsers } from '../../users/user-repository';
import { splitText } from '../tables/cell-parsers';
import type { ImportRow } from '../tables/import-row';
import { createNameIndex, isUnarchived, type NameIndex } from './name-index';

const LIST_SEPARATOR_PATTERN = /[,;，；、]/;

interface Candidate {
  id: string;
  name: string;
  isActive: boolean;
}

/**
 * Converts the names in a cell to ids. `storedIds` are the record's present references: they take precedence over
 * others of the same name, and remain valid when archived or deactivated.
 */
export class ReferenceResolver {
  private readonly findCandidates: NameIndex<Candidate>;
  private readonly namesById: Map<string, string>;

  constructor(
    candidates: Candidate[],
    private readonly codes: Record<'unknown' | 'ambiguous', RowErrorCode>,
  ) {
    this.findCandidates = createNameIndex(candidates, ({ name }) => name);
    this.namesById = new Map(candidates.map(({ id, name }) => [id, name]));
  }

  findName(id: string | null | undefined): string | undefined {
    return id ? this.namesById.get(id) : undefined;
  }

  readId<Column extends string>(row: ImportRow<Column>, column: Column, storedId?: string | null): string | undefined {
    const name = row.readText(column);
    return name && this.resolveName(row, column, name, storedId ? [storedId] : [])[0];
  }

  /** A line is one name when a record has that name, and otherwise a list. */
  readIds<Column extends string>(
    row: ImportRow<Column>,
    column: Column,
    storedIds: string[] = [],
  ): string[] | undefined {
    const text = row.readText(column);
    if (text === undefined) return undefined;
    const names = splitText(text, '\n').flatMap((line) =>
      this.findCandidates(line).length > 0 ? line : splitText(line, LIST_SEPARATOR_PATTERN),
    );
    const ids = new Set(names.flatMap((name) => this.resolveName(row, column, name, storedIds)));
    const isUnchanged = ids.size === storedIds.length && storedIds.every((id) => ids.has(id));
    return isUnchanged ? storedIds : [...ids];
  }

  private resolveName(row: ImportRow<string>, column: string, name: string, storedIds: string[]): string[] {
    const candidates = this.findCandidates(name);
    const storedCandidates = candidates.filter(({ id }) => storedIds.includes(id));
    if (storedCandidates.length > 0) return storedCandidates.map(({ id }) => id);
    const activeIds = candidates.filter(({ isActive }) => isActive).map(({ id }) => id);
    if (activeIds.length === 1) return activeIds;
    row.addError(column, activeIds.length === 0 ? this.codes.unknown : this.codes.ambiguous, { value: name });
    return [];
  }
}

/** Resolves tags. */
export async function loadEquipmentResolver(context: RequestContext): Promise<ReferenceResolver> {
  const equipment = await listWorkingSetEquipment(context, null);
  const candidates = equipment.map((item) => ({ id: item.id, name: item.tag, isActive: isUnarchived(item) }));
  return new ReferenceResolver(candidates, { unknown: 'unknown_equipment', ambiguous: 'ambiguous_record' });
}

/** Resolves names and email addresses. */
export async function loadUserResolver(context: RequestContext): Promise<ReferenceResolver> {
  const users = await listWorkingSetUsers(context, null);
  const candidates = users.flatMap((user) =>
    [user.name, user.email].map((name) => ({ id: user.id, name, isActive: user.active })),
  );
  return new ReferenceResolver(candidates, { unknown: 'unknown_user', ambiguous: 'ambiguous_user' });
}
