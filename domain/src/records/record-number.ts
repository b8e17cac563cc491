const PREFIXES = { hazard: 'HZ', permit: 'PTW', work_order: 'WO' };

export type NumberedRecordType = keyof typeof PREFIXES;

export function formatRecordNumber(recordType: NumberedRecordType, serialNumber: number): string {
  return `${PREFIXES[recordType]}-${String(serialNumber).padStart(4, '0')}`;
}
