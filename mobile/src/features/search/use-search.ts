import { MAX_NAME_LENGTH } from '@plant-safety/domain/records/field-schemas';
import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import { RESOURCE_PATHS } from '@plant-safety/domain/records/resource-paths';
import { normalizeSearchText } from '@plant-safety/domain/search/search-text';
import { useMemo } from 'react';
import { useOnlineList, type OnlineList } from '../../session/use-online-query';
import { useRecordTable } from '../../session/use-records';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { buildSearchIndex, searchRecords, type SearchItem, type SearchType } from './search-index';

/** The types whose older records are outside the working set. */
const HISTORY_TYPES: SearchType[] = ['hazard', 'permit', 'work_order'];

export interface SearchResults<Type extends SearchType = SearchType> extends OnlineList<SearchItem<Type>> {
  recordType: Type;
}

/** The stored matches at once, followed by the server's older ones when they arrive. */
function useTypeResults<Type extends SearchType>(
  recordType: Type,
  query: string,
  debouncedQuery: string,
): SearchResults<Type> {
  const table = useRecordTable(recordType);
  const equipmentTable = useRecordTable('equipment');
  const index = useMemo(() => buildSearchIndex(recordType, table, equipmentTable), [recordType, table, equipmentTable]);
  const hasHistory =
    HISTORY_TYPES.includes(recordType) && normalizeSearchText(query) !== '' && query.length <= MAX_NAME_LENGTH;
  const isTyping = query !== debouncedQuery;
  const history = useOnlineList<RecordsByType[Type]>(
    RESOURCE_PATHS[recordType],
    { search: debouncedQuery },
    hasHistory && !isTyping,
  );

  const items = useMemo(() => {
    const olderRecords = history.items.filter((record) => !table.has(record.id));
    return searchRecords(index, query)
      .concat(olderRecords)
      .map((record): SearchItem<Type> => ({ recordType, record }));
  }, [recordType, table, index, query, history.items]);

  return { ...history, recordType, items, isLoading: hasHistory && (isTyping || history.isLoading) };
}

export function useSearch(query: string): SearchResults[] {
  const debouncedQuery = useDebouncedValue(query);
  return [
    useTypeResults('equipment', query, debouncedQuery),
    useTypeResults('hazard', query, debouncedQuery),
    useTypeResults('permit', query, debouncedQuery),
    useTypeResults('work_order', query, debouncedQuery),
    useTypeResults('risk_point', query, debouncedQuery),
  ];
}
