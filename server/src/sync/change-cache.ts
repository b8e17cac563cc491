import type { RecordChange } from '@plant-safety/domain/sync/sync-protocol';
import { getDurationMs, type Instant } from '@plant-safety/domain/time/instant';

/** Short, because a record also leaves the working set with age. */
const MAX_AGE_MS = 5000;
const MAX_ENTRY_COUNT = 5000;

/** Lets the pulls that follow one write share one read of its record. A key includes the record's revision. */
export class ChangeCache {
  private entries = new Map<string, RecordChange>();
  private createdAt?: Instant;

  /** Expiry replaces the map instead of clearing it, so a running pull keeps the entries that it has found. */
  getEntries(now: Instant): Map<string, RecordChange> {
    const ageMs = this.createdAt ? Math.abs(getDurationMs(this.createdAt, now)) : Infinity;
    if (ageMs > MAX_AGE_MS || this.entries.size > MAX_ENTRY_COUNT) {
      this.entries = new Map();
      this.createdAt = now;
    }
    return this.entries;
  }
}
