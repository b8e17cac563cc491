/** The collection path of each record type, in the API and in the app's router. */
export const RESOURCE_PATHS = {
  area: '/areas',
  equipment: '/equipment',
  hazard: '/hazards',
  notification: '/notifications',
  plant: '/plants',
  user: '/users',
} as const;

export type RecordType = keyof typeof RESOURCE_PATHS;

export interface RecordReference {
  recordType: RecordType;
  recordId: string;
}

export function isRecordType(value: unknown): value is RecordType {
  return typeof value === 'string' && Object.hasOwn(RESOURCE_PATHS, value);
}

export const RECORD_TYPES: RecordType[] = Object.keys(RESOURCE_PATHS).filter(isRecordType);

export function getRecordPath(recordType: RecordType, recordId: string): string {
  return `${RESOURCE_PATHS[recordType]}/${recordId}`;
}
