import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import { RESOURCE_PATHS, type RecordType } from '@plant-safety/domain/records/resource-paths';
import type { Instant } from '@plant-safety/domain/time/instant';
import { addDays, toInstant } from '@plant-safety/domain/time/plant-time';
import type { QueryParameters } from '../../api/api-client';
import { useOnlineList, type OnlineList } from '../../session/use-online-query';
import { usePlant, useRecordTable } from '../../session/use-records';
import { filterBySearch } from '../search-filter';
import { useDebouncedValue } from '../use-debounced-value';
import type { ListFilters } from './list-filter-sheet';

/** One filter chip of a list. */
export interface ListView<Item> {
  key: string;
  label: string;
  matches(record: Item): boolean;
  /** The API filter of a view that reaches beyond the working set. Its chip has no count. */
  historyQuery?: QueryParameters;
  /** These replace the list's own order and sections. */
  compareRecords?(first: Item, second: Item): number;
  getSectionTitle?(record: Item): string;
}

export interface RecordListOptions<Type extends RecordType> {
  recordType: Type;
  views: ListView<RecordsByType[Type]>[];
  compareRecords(first: RecordsByType[Type], second: RecordsByType[Type]): number;
  getSearchTexts(record: RecordsByType[Type]): (string | null | undefined)[];
  /** Enables the area filter. */
  getAreaId?(record: RecordsByType[Type]): string | undefined;
  /** Enables the date filters. It must be the time that the API's `from` and `to` apply to. */
  getTime?(record: RecordsByType[Type]): Instant;
}

interface RecordList<Item> {
  records: Item[];
  /** The stored records that match the search and the filters, in any view. */
  storedMatches: Item[];
  history: OnlineList<Item>;
}

/** Filters the stored records, and adds the server's older ones for a view with a `historyQuery`. */
export function useRecordList<Type extends RecordType>(
  { recordType, compareRecords, getSearchTexts, getAreaId, getTime }: RecordListOptions<Type>,
  view: ListView<RecordsByType[Type]> | undefined,
  search: string,
  filters: ListFilters,
): RecordList<RecordsByType[Type]> {
  const { timeZone } = usePlant();
  const table = useRecordTable(recordType);
  const historyQuery = { ...filters, ...view?.historyQuery, search: useDebouncedValue(search.trim()) };
  const history = useOnlineList<RecordsByType[Type]>(
    RESOURCE_PATHS[recordType],
    historyQuery,
    Boolean(view?.historyQuery),
  );

  const startAt = filters.from && toInstant({ date: filters.from, time: '00:00' }, timeZone);
  const endAt = filters.to && toInstant({ date: addDays(filters.to, 1), time: '00:00' }, timeZone);

  function matchesFilters(record: RecordsByType[Type]): boolean {
    if (filters.areaId && getAreaId && getAreaId(record) !== filters.areaId) return false;
    if (startAt && getTime && getTime(record) < startAt) return false;
    return !endAt || !getTime || getTime(record) < endAt;
  }

  const storedMatches = filterBySearch([...table.values()].filter(matchesFilters), search, getSearchTexts);
  const olderRecords = history.items.filter((record) => !table.has(record.id));
  const records = [...storedMatches.filter((record) => view?.matches(record)), ...olderRecords].sort(
    view?.compareRecords ?? compareRecords,
  );
  return { records, storedMatches, history };
}
