import { DomainError } from '../errors/domain-errors';

const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_BYTE_COUNT = 10 * MEGABYTE;
const MAX_IMPORT_ROW_COUNT = 50_000;
const MAX_UNPACKED_BYTE_COUNT = 60 * MEGABYTE;
const MAX_CELL_COUNT = 5_000_000;
/** Each route also creates its rounds of the next 48 hours. */
const MAX_GROUP_COUNT = 500;

export function assertImportByteCount(byteCount: number): void {
  const limit = MAX_IMPORT_BYTE_COUNT;
  if (byteCount <= limit) return;
  throw new DomainError(413, 'import_too_large', `byteCount ${byteCount} exceeds limit ${limit}`, { limit });
}

export function assertImportRowCount(rowCount: number): void {
  const limit = MAX_IMPORT_ROW_COUNT;
  if (rowCount <= limit) return;
  throw new DomainError(413, 'too_many_import_rows', `row count exceeds limit ${limit}`, { limit });
}

export function assertUnpackedByteCount(byteCount: number): void {
  const limit = MAX_UNPACKED_BYTE_COUNT;
  if (byteCount <= limit) return;
  throw new DomainError(413, 'workbook_too_large', `unpacked workbook exceeds the limit of ${limit} bytes`, { limit });
}

/** `cellCount` includes the empty cells above and to the left of the last value. */
export function assertCellCount(cellCount: number): void {
  const limit = MAX_CELL_COUNT;
  if (cellCount <= limit) return;
  throw new DomainError(413, 'too_many_cells', `cellCount ${cellCount} exceeds limit ${limit}`, { limit });
}

export function assertGroupCount(groupCount: number): void {
  const limit = MAX_GROUP_COUNT;
  if (groupCount <= limit) return;
  throw new DomainError(413, 'too_many_import_groups', `route or course count exceeds limit ${limit}`, { limit });
}
