import { isDeepStrictEqual } from 'node:util';
import { assertGroupCount } from '@plant-safety/domain/imports/import-limits';
import { getMatchKey } from '../matching/name-index';
import type { ImportRow } from './import-row';

/** This many valid groups have at most 1,000 rows. */
export const GROUP_BATCH_SIZE = 5;

/** The rows of one route or course. */
export type RowGroup<Column extends string> = [ImportRow<Column>, ...ImportRow<Column>[]];

/** A row whose `keyColumns` are empty, as below a merged cell, belongs to the group of the row above it. */
export function groupRows<Column extends string>(rows: ImportRow<Column>[], keyColumns: Column[]): RowGroup<Column>[] {
  const groupsByKey = new Map<string, RowGroup<Column>>();
  let groupKeys: string[] = [];
  for (const [rowIndex, row] of rows.entries()) {
    const rowKeys = keyColumns.map((column) => getMatchKey(row.readText(column) ?? ''));
    const continuesGroup =
      row.sheetName === rows[rowIndex - 1]?.sheetName &&
      rowKeys.every((key, index) => key === '' || key === groupKeys[index]);
    if (!continuesGroup) groupKeys = rowKeys;
    const groupKey = groupKeys.join('\n');
    const group = groupsByKey.get(groupKey);
    if (group) group.push(row);
    else groupsByKey.set(groupKey, [row]);
    assertGroupCount(groupsByKey.size);
  }
  return [...groupsByKey.values()];
}

/** Reads a field of the group's record. Any of the rows may state it, and those that do must agree. */
export function readGroupValue<Column extends string, Value>(
  group: RowGroup<Column>,
  column: NoInfer<Column>,
  readValue: (row: ImportRow<Column>) => Value | undefined,
): Value | undefined {
  let firstEntry: { value: Value; rowNumber: number } | undefined;
  for (const row of group) {
    const value = readValue(row);
    if (value === undefined) continue;
    firstEntry ??= { value, rowNumber: row.rowNumber };
    if (isDeepStrictEqual(value, firstEntry.value)) continue;
    row.addError(column, 'conflicting_value', { otherRowNumber: firstEntry.rowNumber });
  }
  return firstEntry?.value;
}

/** Returns a function that reports a row whose `key` an earlier row had. */
export function createDuplicateCheck<Column extends string>(
  column: Column,
): (row: ImportRow<Column>, key: string) => void {
  const rowNumbersByKey = new Map<string, number>();
  return (row, key) => {
    const otherRowNumber = rowNumbersByKey.get(key);
    if (otherRowNumber === undefined) rowNumbersByKey.set(key, row.rowNumber);
    else row.addError(column, 'duplicate_row', { otherRowNumber });
  };
}
