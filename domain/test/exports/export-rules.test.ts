import { formatFileName } from '../../src/exports/export-file-name';
import { assertLabelCount, assertLedgerRowCount, assertPrintedPermitCount } from '../../src/exports/export-limits';
import { getMonthPeriod, getYearPeriod } from '../../src/exports/export-periods';
import { canExportRecords } from '../../src/exports/export-permissions';
import { ROLES } from '../../src/users/user-schema';
import { buildUser } from '../users/user-factory';

test('supervisors, safety officers and admins can export', () => {
  expect(ROLES.filter((role) => canExportRecords(buildUser({ roles: [role] })))).toEqual([
    'supervisor',
    'ehs',
    'admin',
  ]);
});

test.each([
  ['2027-01-31', 0, '2027-01-01', '2027-01-31'],
  ['2027-01-01', -1, '2026-12-01', '2026-12-31'],
  ['2028-03-31', -1, '2028-02-01', '2028-02-29'],
  ['2027-01-12', -10, '2026-03-01', '2026-03-31'],
])('on %s, the month at offset %d is %s to %s', (today, monthOffset, from, to) => {
  expect(getMonthPeriod(today, monthOffset)).toEqual({ from, to });
});

test('the previous year is a whole calendar year', () => {
  expect(getYearPeriod('2027-01-01', -1)).toEqual({ from: '2026-01-01', to: '2026-12-31' });
});

describe.each([
  ['ledger rows', assertLedgerRowCount, 300_000],
  ['printed permits', assertPrintedPermitCount, 500],
  ['labels', assertLabelCount, 3000],
])('the count of %s', (_name, assertCount, limit) => {
  test('is accepted at the limit', () => {
    expect(() => assertCount(limit)).not.toThrow();
  });

  test('is refused above the limit, which the error names', () => {
    expect(() => assertCount(limit + 1)).toThrow(`exceeds limit ${limit}`);
  });
});

describe('a file name', () => {
  test('keeps Chinese and omits absent parts', () => {
    expect(formatFileName(['设备台账', null, '罐区'], 'csv')).toBe('设备台账_罐区.csv');
  });

  test('has no path separator', () => {
    expect(formatFileName(['QR labels', '../P-1A/B'], 'pdf')).toBe('QR-labels_-P-1A-B.pdf');
  });

  test('has at most 255 bytes', () => {
    expect(Buffer.byteLength(formatFileName(['𠮷'.repeat(120)], 'xlsx'))).toBeLessThanOrEqual(255);
  });
});
