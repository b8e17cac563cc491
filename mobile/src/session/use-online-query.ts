import type { Page } from '@plant-safety/domain/records/list-schemas';
import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import { getRecordPath, RESOURCE_PATHS, type RecordType } from '@plant-safety/domain/records/resource-paths';
import { compareNewestFirst, type Instant } from '@plant-safety/domain/time/instant';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QueryParameters } from '../api/api-client';
import { useRecordTable, useStoredRecord } from './use-records';
import { useSession } from './use-session';

export interface OnlineList<Item> {
  items: Item[];
  isLoading: boolean;
  hasMore: boolean;
  error: Error | null;
  loadMore(): void;
  reload(): void;
}

/** Reads what the working set lacks, such as a trend. */
export function useOnlineQuery<Result>(path: string, query?: QueryParameters, enabled = true): UseQueryResult<Result> {
  const { api } = useSession();
  return useQuery({ queryKey: [path, query], queryFn: () => api.requestJson<Result>({ path, query }), enabled });
}

/** Reads a list of the API page by page. */
export function useOnlineList<Item>(path: string, query?: QueryParameters, enabled = true): OnlineList<Item> {
  const { api } = useSession();
  const { data, isFetching, hasNextPage, error, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [path, query, 'pages'],
    queryFn: ({ pageParam }) => api.requestJson<Page<Item>>({ path, query: { ...query, cursor: pageParam } }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    enabled,
  });
  const items = useMemo(() => (enabled && data ? data.pages.flatMap((page) => page.items) : []), [data, enabled]);
  return {
    items,
    isLoading: isFetching,
    hasMore: enabled && hasNextPage,
    error: enabled ? error : null,
    loadMore() {
      if (enabled && hasNextPage && !isFetching && !error) void fetchNextPage();
    },
    reload() {
      if (enabled) void refetch();
    },
  };
}

/** The stored record, or the server's when it is outside the working set or a push precedes the pull. */
export function useRecord<Type extends RecordType>(
  recordType: Type,
  recordId: string | null,
): { record: RecordsByType[Type] | undefined; error: Error | null; reload(): void } {
  const storedRecord = useStoredRecord(recordType, recordId);
  const path = getRecordPath(recordType, recordId ?? '');
  const { data, error, refetch } = useOnlineQuery<RecordsByType[Type]>(
    path,
    undefined,
    recordId !== null && !storedRecord,
  );
  return { record: storedRecord ?? data, error, reload: () => void refetch() };
}

type DatedRecordType = {
  [Type in RecordType]: RecordsByType[Type] extends { createdAt: Instant } ? Type : never;
}[RecordType];

/** The stored and the older records whose fields equal `link`, such as `{ equipmentId }`, newest first. */
export function useLinkedRecords<Type extends DatedRecordType>(
  recordType: Type,
  link: Partial<Record<keyof RecordsByType[Type], string>> & QueryParameters,
): OnlineList<RecordsByType[Type]> {
  const table = useRecordTable(recordType);
  const history = useOnlineList<RecordsByType[Type]>(RESOURCE_PATHS[recordType], link);
  const linkEntries = Object.entries(link);
  const storedRecords = [...table.values()].filter((record) =>
    linkEntries.every(([field, id]) => Reflect.get(record, field) === id),
  );
  const olderRecords = history.items.filter((record) => !table.has(record.id));
  return { ...history, items: [...storedRecords, ...olderRecords].sort(compareNewestFirst) };
}
