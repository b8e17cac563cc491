import { getHandoverShift } from '../../src/handovers/handover-shifts';

const PLANT = { timeZone: 'UTC', shiftStartTimes: ['08:00', '20:00'] };
const NIGHT_START_AT = '2027-01-11T20:00:00.000Z';
const DAY_START_AT = '2027-01-12T08:00:00.000Z';

test.each([
  ['07:59', NIGHT_START_AT],
  ['08:00', NIGHT_START_AT],
  ['09:59', NIGHT_START_AT],
  ['10:00', DAY_START_AT],
  ['20:10', DAY_START_AT],
])('at %s, the default shift starts at %s', (time, expectedStartAt) => {
  expect(getHandoverShift(PLANT, `2027-01-12T${time}:00.000Z`).startAt).toBe(expectedStartAt);
});

test('the previous shift can be named after its grace period', () => {
  expect(getHandoverShift(PLANT, '2027-01-12T10:01:00.000Z', NIGHT_START_AT).kind).toBe('night');
});

test('a future shift cannot be named', () => {
  expect(() => getHandoverShift(PLANT, '2027-01-12T07:59:00.000Z', DAY_START_AT)).toThrow('neither the previous');
});
