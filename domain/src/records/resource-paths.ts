/** The collection path of each record type, in the API and in the app's router. */
export const RESOURCE_PATHS = {
  area: '/areas',
  certificate: '/certificates',
  course: '/courses',
  equipment: '/equipment',
  handover: '/handovers',
  hazard: '/hazards',
  maintenance_plan: '/maintenance-plans',
  notification: '/notifications',
  permit: '/permits',
  plant: '/plants',
  process_card: '/process-cards',
  risk_point: '/risk-points',
  round: '/rounds',
  route: '/routes',
  training_record: '/training-records',
  user: '/users',
  work_order: '/work-orders',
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
