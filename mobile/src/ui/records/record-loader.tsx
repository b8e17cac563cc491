import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import type { RecordType } from '@plant-safety/domain/records/resource-paths';
import type { ReactElement } from 'react';
import { useRecord } from '../../session/use-online-query';
import { Screen } from '../screens/screen';
import { ErrorState } from '../states/error-state';
import { LoadingSkeleton } from '../states/loading-skeleton';

interface RecordLoaderProps<Type extends RecordType> {
  recordType: Type;
  recordId: string;
  /** The title of the loading, offline and not-found states. */
  title: string;
  children(record: RecordsByType[Type]): ReactElement;
}

export function RecordLoader<Type extends RecordType>({
  recordType,
  recordId,
  title,
  children,
}: RecordLoaderProps<Type>): ReactElement {
  const { record, error, reload } = useRecord(recordType, recordId);
  if (record) return children(record);
  return <Screen title={title}>{error ? <ErrorState error={error} onRetry={reload} /> : <LoadingSkeleton />}</Screen>;
}
