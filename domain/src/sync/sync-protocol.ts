import type { RecordsByType } from '../records/record-types';
import type { RecordType } from '../records/resource-paths';

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';
/** Present on every API response, which distinguishes it from the page of a proxy or captive portal. */
export const SERVER_TIME_HEADER = 'x-server-time';
export const HEARTBEAT_INTERVAL_MS = 20_000;

export interface RecordChange<Type extends RecordType = RecordType> {
  recordType: Type;
  recordId: string;
  /** Null when the record left the working set. */
  record: RecordsByType[Type] | null;
}

export interface ChangePage {
  epoch: string;
  cursor: string;
  hasMore: boolean;
  changes: RecordChange[];
}
