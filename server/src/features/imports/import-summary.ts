import type { ImportResult, RecordChange } from '@plant-safety/domain/imports/import-schema';
import type { NamedArea } from './matching/area-resolver';
import type { ImportTable } from './tables/import-table';

const MAX_LISTED_ERROR_COUNT = 200;
const MAX_LISTED_CHANGE_COUNT = 20;

export function summarizeImport(
  { rows, structureErrors, ignoredHeaders, ignoredSheetNames }: ImportTable,
  plannedChanges: RecordChange[],
  missingAreas: NamedArea[],
): ImportResult {
  const errors = [...structureErrors, ...rows.flatMap((row) => row.errors)];
  const isValid = errors.length === 0;
  const changes = isValid ? plannedChanges : [];
  const creations = changes.filter(({ action }) => action === 'created');
  const updates = changes.filter(({ action }) => action === 'updated');
  return {
    createdCount: creations.length,
    updatedCount: updates.length,
    unchangedCount: changes.length - creations.length - updates.length,
    removedItemCount: updates.reduce((sum, { removedItemCount = 0 }) => sum + removedItemCount, 0),
    errorCount: errors.length,
    errors: errors.slice(0, MAX_LISTED_ERROR_COUNT),
    // Updates are first because they overwrite stored values.
    changes: [...updates, ...creations].slice(0, MAX_LISTED_CHANGE_COUNT),
    createdAreaNames: isValid ? missingAreas.map(({ name }) => name) : [],
    ignoredHeaders,
    ignoredSheetNames,
  };
}
