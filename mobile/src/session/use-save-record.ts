import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import { getRecordPath, RESOURCE_PATHS, type RecordType } from '@plant-safety/domain/records/resource-paths';
import { useSession } from './use-session';

/** Returns the online command of a configuration editor: it updates `record`, or creates one when that is undefined. */
export function useSaveRecord<Type extends RecordType>(
  recordType: Type,
  record: { id: string } | undefined,
): (body: object) => Promise<RecordsByType[Type]> {
  const { runOnlineCommand } = useSession();
  if (!record) return (body) => runOnlineCommand({ path: RESOURCE_PATHS[recordType], body });
  return (body) => runOnlineCommand({ method: 'PATCH', path: getRecordPath(recordType, record.id), body });
}
