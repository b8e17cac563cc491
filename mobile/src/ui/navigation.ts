import { getRecordPath, type RecordType } from '@plant-safety/domain/records/resource-paths';
import { router } from 'expo-router';

/** A screen that a link opened may have no previous screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openRecord(recordType: RecordType, recordId: string): void {
  router.push(getRecordPath(recordType, recordId));
}
