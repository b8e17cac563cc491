import { isDeepStrictEqual } from 'node:util';
import type { RecordChange } from '@plant-safety/domain/imports/import-schema';
import type { ImportPlan } from './importer-types';

export interface PlannedRecord<Item> {
  record: Item;
  change: RecordChange;
}

/** The effect of writing `fields` to `storedRecord`. */
export function getAction<Item extends object>(
  storedRecord: Item | undefined,
  fields: Partial<NoInfer<Item>>,
): RecordChange['action'] {
  if (!storedRecord) return 'created';
  return isDeepStrictEqual({ ...storedRecord, ...fields }, storedRecord) ? 'unchanged' : 'updated';
}

/** `saveRecords` receives only the created and updated records. */
export function createPlan<Item>(
  plannedRecords: PlannedRecord<Item>[],
  saveRecords: (records: Item[]) => Promise<void>,
): ImportPlan {
  const records = plannedRecords.filter(({ change }) => change.action !== 'unchanged').map(({ record }) => record);
  return { changes: plannedRecords.map(({ change }) => change), saveRecords: () => saveRecords(records) };
}
