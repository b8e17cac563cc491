import type { ShiftCalendar } from '../plants/plant-shifts';
import { addDuration, DAY_MS, HOUR_MS, MINUTE_MS, type Instant } from '../time/instant';
import {
  addDays,
  countDays,
  getWeekday,
  toInstant,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '../time/plant-time';
import type { Frequency, Route } from './route-schema';

export type Schedule = Pick<Route, 'frequency' | 'intervalHours' | 'dueTime' | 'dueWeekday'>;

export interface Period {
  opensAt: Instant;
  dueAt: Instant;
}

export const GRACE_MS: Record<Frequency, number> = {
  interval: 30 * MINUTE_MS,
  shift: 2 * HOUR_MS,
  daily: 4 * HOUR_MS,
  weekly: DAY_MS,
};
const DAYS_PER_WEEK = 7;

export function isRouteActive(route: Route): boolean {
  return !route.paused && route.archivedAt === null;
}

function listIntervalTimes(firstTime: LocalTime, intervalHours: number): LocalTime[] {
  const firstHour = Number(firstTime.slice(0, 2));
  return Array.from(
    { length: 24 / intervalHours },
    (_, index) => String((firstHour + index * intervalHours) % 24).padStart(2, '0') + firstTime.slice(2),
  );
}

/** The periods between consecutive times of day. A daylight saving transition lengthens or shortens one period. */
function listAdjacentPeriods(dates: LocalDate[], times: LocalTime[], timeZone: string): Period[] {
  const boundaries = [
    ...new Set(dates.flatMap((date) => times.map((time) => toInstant({ date, time }, timeZone)))),
  ].sort();
  return boundaries.flatMap((opensAt, index) => {
    const dueAt = boundaries[index + 1];
    return dueAt ? [{ opensAt, dueAt }] : [];
  });
}

/** A `dueTime` of 00:00 is the midnight that ends `dueDate`. */
function createCalendarPeriod(
  openingDate: LocalDate,
  dueDate: LocalDate,
  dueTime: LocalTime,
  timeZone: string,
): Period {
  return {
    opensAt: toInstant({ date: openingDate, time: '00:00' }, timeZone),
    dueAt: toInstant({ date: dueTime === '00:00' ? addDays(dueDate, 1) : dueDate, time: dueTime }, timeZone),
  };
}

function listPeriodsOnDates(
  schedule: Schedule,
  { timeZone, shiftStartTimes }: ShiftCalendar,
  dates: LocalDate[],
): Period[] {
  const { frequency, intervalHours, dueTime, dueWeekday } = schedule;
  switch (frequency) {
    case 'interval':
      return listAdjacentPeriods(dates, listIntervalTimes(shiftStartTimes[0] ?? '00:00', intervalHours), timeZone);
    case 'shift':
      return listAdjacentPeriods(dates, shiftStartTimes, timeZone);
    case 'daily':
      return dates.map((date) => createCalendarPeriod(date, date, dueTime, timeZone));
    case 'weekly': {
      const mondays = new Set(dates.map((date) => addDays(date, 1 - getWeekday(date))));
      return [...mondays].map((monday) =>
        createCalendarPeriod(monday, addDays(monday, dueWeekday - 1), dueTime, timeZone),
      );
    }
  }
}

/** The periods that are due after `startAt` and open before `endAt`, in time order. */
export function listPeriods(schedule: Schedule, plant: ShiftCalendar, startAt: Instant, endAt: Instant): Period[] {
  const firstDate = addDays(toLocalDate(startAt, plant.timeZone), -1);
  const lastDate = addDays(toLocalDate(endAt, plant.timeZone), 1);
  const dates = Array.from({ length: countDays(firstDate, lastDate) + 1 }, (_, index) => addDays(firstDate, index));
  // A due time names a whole minute: a daily route that is saved at 23:59:30 still has that day's round.
  const isCalendarSchedule = schedule.frequency === 'daily' || schedule.frequency === 'weekly';
  const minDueAt = isCalendarSchedule ? addDuration(startAt, -MINUTE_MS) : startAt;
  return listPeriodsOnDates(schedule, plant, dates).filter(({ opensAt, dueAt }) => dueAt > minDueAt && opensAt < endAt);
}

export function findNextPeriod(schedule: Schedule, plant: ShiftCalendar, now: Instant): Period | undefined {
  const searchDayCount = schedule.frequency === 'weekly' ? DAYS_PER_WEEK : 1;
  return listPeriods(schedule, plant, now, addDuration(now, searchDayCount * DAY_MS))[0];
}
