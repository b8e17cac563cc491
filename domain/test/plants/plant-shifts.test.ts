import { getShift } from '../../src/plants/plant-shifts';
import { getDurationMs, HOUR_MS } from '../../src/time/instant';

const plant = { timeZone: 'Asia/Shanghai', shiftStartTimes: ['08:00', '20:00'] };

function parsePlantTime(dayAndTime) {
  return new Date(`2027-01-${dayAndTime}+08:00`).toISOString();
}

test.each([
  ['12T08:00', 'day', '12T08:00', '12T20:00'],
  ['12T19:59', 'day', '12T08:00', '12T20:00'],
  ['12T20:00', 'night', '12T20:00', '13T08:00'],
  ['13T02:00', 'night', '12T20:00', '13T08:00'],
])('%s is in the %s shift from %s to %s', (time, kind, start, end) => {
  expect(getShift(plant, parsePlantTime(time))).toEqual({
    kind,
    startAt: parsePlantTime(start),
    endAt: parsePlantTime(end),
  });
});

test('the shift that starts at 16:00 is the evening shift', () => {
  const shiftStartTimes = ['00:00', '08:00', '16:00'];

  expect(getShift({ ...plant, shiftStartTimes }, parsePlantTime('12T23:59')).kind).toBe('evening');
});

test('a single shift lasts until its next start', () => {
  expect(getShift({ ...plant, shiftStartTimes: ['08:00'] }, parsePlantTime('12T09:00')).endAt).toBe(
    parsePlantTime('13T08:00'),
  );
});

test.each([
  ['2027-03-28T01:00:00.000Z', 11],
  ['2027-10-31T01:00:00.000Z', 13],
])('the night shift across the daylight saving transition at %s lasts %d hours', (instant, expectedHours) => {
  const { startAt, endAt } = getShift({ ...plant, timeZone: 'Europe/Berlin' }, instant);

  expect(getDurationMs(startAt, endAt)).toBe(expectedHours * HOUR_MS);
});
