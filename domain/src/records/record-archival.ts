import { ConflictError } from '../errors/domain-errors';
import type { Instant } from '../time/instant';

export function assertNotArchived({ id, archivedAt }: { id: string; archivedAt: Instant | null }): void {
  if (archivedAt !== null) throw new ConflictError('invalid_state', `record ${id} is archived`);
}

/** Returns the record's next version. A repeated archival keeps the first `archivedAt`. */
export function archiveRecord<Item extends { version: number; archivedAt: Instant | null }>(
  record: Item,
  now: Instant,
): Item {
  return { ...record, archivedAt: record.archivedAt ?? now, version: record.version + 1 };
}
