import { findLastPass, getTrainingStatus, sumClassHours } from '../../src/training/training-status';
import { buildPass } from './training-factory';

const TODAY = '2027-01-12';
const LATER_AT = '2027-01-10T02:00:00.000Z';

function getClassHours(...passFields) {
  return sumClassHours(passFields.map(buildPass), TODAY, 'Asia/Shanghai');
}

test.each([
  [null, 'due'],
  [TODAY, 'due'],
  ['2027-01-11', 'overdue'],
])('without a pass, a course with due date %s is %s', (dueOn, expectedState) => {
  expect(getTrainingStatus(dueOn, null, TODAY)).toEqual({ state: expectedState, dueOn });
});

test.each([
  [null, 'passed'],
  ['2027-02-12', 'passed'],
  ['2027-02-11', 'expiring'],
  [TODAY, 'expiring'],
  ['2027-01-11', 'expired'],
])('a pass that is valid until %s is %s', (validUntil, expectedState) => {
  expect(getTrainingStatus('2026-01-01', { validUntil }, TODAY)).toEqual({ state: expectedState, dueOn: validUntil });
});

test('a later failed attempt does not revoke a pass', () => {
  const pass = buildPass();

  expect(findLastPass([pass, buildPass({ passed: false, at: LATER_AT })], pass.courseId)).toBe(pass);
});

test('the class hours of different courses add up', () => {
  expect(getClassHours({ classHours: 2 }, { courseId: 'methanol', classHours: 1.5 })).toBe(3.5);
});

test('a failed attempt earns no class hours', () => {
  expect(getClassHours({ passed: false })).toBe(0);
});

test('retaking a course that is not due earns no further class hours', () => {
  expect(getClassHours({ classHours: 2 }, { classHours: 2, at: LATER_AT })).toBe(2);
});

test('renewing an expiring pass earns the class hours again', () => {
  expect(getClassHours({ classHours: 2, validUntil: '2027-02-01' }, { classHours: 2, at: LATER_AT })).toBe(4);
});

test.each([
  ['2026-12-31T15:59:59.999Z', 0],
  ['2026-12-31T16:00:00.000Z', 2],
])('a pass at %s earns %d class hours in the plant year 2027', (at, expectedHours) => {
  expect(getClassHours({ classHours: 2, at })).toBe(expectedHours);
});
