import { addDays, countDays, getWeekday, isTimeZone, toInstant, toLocalDateTime } from '../../src/time/plant-time';

describe.each([
  ['Asia/Shanghai', '2027-01-11T16:00:00.000Z', '2027-01-12', '00:00'],
  ['Asia/Kathmandu', '2027-01-12T02:00:00.000Z', '2027-01-12', '07:45'],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00.000Z', '2027-01-01', '00:00'],
  ['America/New_York', '2027-03-14T06:59:00.000Z', '2027-03-14', '01:59'],
  ['America/New_York', '2027-03-14T07:00:00.000Z', '2027-03-14', '03:00'],
  ['Europe/Berlin', '2027-10-31T02:00:00.000Z', '2027-10-31', '03:00'],
])('in %s, %s is %s %s', (timeZone, instant, date, time) => {
  test('toLocalDateTime converts the instant', () => {
    expect(toLocalDateTime(instant, timeZone)).toEqual({ date, time });
  });

  test('toInstant converts the local time', () => {
    expect(toInstant({ date, time }, timeZone)).toBe(instant);
  });
});

test.each([
  ['America/New_York', '2027-03-14', '02:30', '03:30'],
  ['Europe/Berlin', '2027-03-28', '02:30', '03:30'],
  ['America/Santiago', '2024-09-08', '00:00', '01:00'],
])('in %s on %s, the skipped time %s becomes %s', (timeZone, date, time, expectedTime) => {
  expect(toLocalDateTime(toInstant({ date, time }, timeZone), timeZone)).toEqual({ date, time: expectedTime });
});

test.each([
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
])('in %s on %s, the repeated time %s is its first occurrence', (timeZone, date, time, expectedInstant) => {
  expect(toInstant({ date, time }, timeZone)).toBe(expectedInstant);
});

test.each([
  ['Asia/Shanghai', true],
  ['UTC', true],
  ['+08:00', false],
  ['CST', false],
  ['Mars/Olympus', false],
])('isTimeZone(%j) is %s', (timeZone, expectedResult) => {
  expect(isTimeZone(timeZone)).toBe(expectedResult);
});

test('addDays counts a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDays is negative for an earlier end', () => {
  expect(countDays('2027-01-01', '2026-12-30')).toBe(-2);
});

test('Sunday is weekday 7', () => {
  expect(getWeekday('2027-01-10')).toBe(7);
});
