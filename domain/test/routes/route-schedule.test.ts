import { findNextPeriod, listPeriods } from '../../src/routes/route-schedule';
import { DEFAULT_SCHEDULE } from '../../src/routes/route-schema';

const plant = { timeZone: 'Asia/Shanghai', shiftStartTimes: ['08:00', '20:00'] };

function parsePlantTime(dayAndTime) {
  return new Date(`2027-01-${dayAndTime}+08:00`).toISOString();
}

// 12 January 2027 is a Tuesday.
test.each([
  [{ frequency: 'interval', intervalHours: 4 }, '12T09:00', '12T08:00', '12T12:00'],
  [{ frequency: 'interval', intervalHours: 2 }, '12T10:00', '12T10:00', '12T12:00'],
  [{ frequency: 'shift' }, '12T02:00', '11T20:00', '12T08:00'],
  [{ frequency: 'daily' }, '12T00:00', '12T00:00', '12T23:59'],
  [{ frequency: 'daily' }, '12T23:59:30', '12T00:00', '12T23:59'],
  [{ frequency: 'daily', dueTime: '09:00' }, '12T10:00', '13T00:00', '13T09:00'],
  [{ frequency: 'daily', dueTime: '00:00' }, '12T10:00', '12T00:00', '13T00:00'],
  [{ frequency: 'weekly' }, '16T10:00', '11T00:00', '17T23:59'],
  [{ frequency: 'weekly', dueWeekday: 1 }, '12T10:00', '18T00:00', '18T23:59'],
])('schedule %j at %s opens at %s and is due at %s', (schedule, now, opensAt, dueAt) => {
  const period = findNextPeriod({ ...DEFAULT_SCHEDULE, ...schedule }, plant, parsePlantTime(now));

  expect(period).toEqual({ opensAt: parsePlantTime(opensAt), dueAt: parsePlantTime(dueAt) });
});

test.each(['2027-03-28', '2027-10-31'])('hourly periods have no gap or overlap at the clock change on %s', (date) => {
  const schedule = { ...DEFAULT_SCHEDULE, frequency: 'interval', intervalHours: 1 };
  const periods = listPeriods(
    schedule,
    { ...plant, timeZone: 'Europe/Berlin' },
    `${date}T00:00:00.000Z`,
    `${date}T06:00:00.000Z`,
  );

  expect(periods.length).toBeGreaterThanOrEqual(5);
  expect(periods.slice(1).map((period) => period.opensAt)).toEqual(periods.slice(0, -1).map((period) => period.dueAt));
});
