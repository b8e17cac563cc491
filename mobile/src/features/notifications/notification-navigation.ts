import {
  getRecordPath,
  isRecordType,
  type RecordReference,
  type RecordType,
} from '@plant-safety/domain/records/resource-paths';
import { router } from 'expo-router';

const TYPES_WITHOUT_SCREEN: RecordType[] = ['area', 'notification', 'plant'];

/** Opens the record, or the Notifications tab when it has no screen. A newer server can name an unknown type. */
export function openNotificationTarget(target: RecordReference | undefined, currentPath?: string): void {
  if (!target || !isRecordType(target.recordType) || TYPES_WITHOUT_SCREEN.includes(target.recordType)) {
    router.navigate('/notifications');
    return;
  }
  const path = getRecordPath(target.recordType, target.recordId);
  if (path !== currentPath) router.push(path);
}
