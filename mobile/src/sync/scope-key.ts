import { getTable, type RecordTables } from '../store/record-tables';

/**
 * Encodes what selects the user's working set. When it changes, unchanged records enter or leave the set, which
 * only a snapshot delivers.
 */
export function getScopeKey(records: RecordTables, userId: string): string {
  const user = getTable(records, 'user').get(userId);
  const routeIds = [...getTable(records, 'route').values()]
    .filter(({ areaId, assigneeIds }) => assigneeIds.includes(userId) || user?.areaIds.includes(areaId))
    .map(({ id }) => id);
  // A user without areas has the rounds of all routes.
  return JSON.stringify([user?.roles, user?.areaIds, user?.areaIds.length ? routeIds.sort() : []]);
}
