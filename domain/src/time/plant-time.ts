import { addDuration, DAY_MS, MINUTE_MS, type Instant } from './instant';

/** `YYYY-MM-DD` in the plant's time zone. */
export type LocalDate = string;
/** `HH:mm` in the plant's time zone. */
export type LocalTime = string;

export interface LocalDateTime {
  date: LocalDate;
  time: LocalTime;
}

// Intl calls are slow on Hermes, and a UTC offset changes only at a multiple of 15 minutes.
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;
const MAX_CACHED_OFFSET_COUNT = 10_000;
const offsetCache = new Map<string, number>();
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatterCache.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatterCache.set(timeZone, formatter);
  return formatter;
}

function computeOffsetMs(epochMs: number, timeZone: string): number {
  const fields = getFormatter(timeZone).format(epochMs).split(/\D+/).map(Number);
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = fields;
  // With hour12: false, midnight is hour 24 in some engines.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - epochMs;
}

function getOffsetMs(instant: Instant, timeZone: string): number {
  const intervalStartMs = Math.floor(Date.parse(instant) / OFFSET_INTERVAL_MS) * OFFSET_INTERVAL_MS;
  const cacheKey = `${timeZone} ${intervalStartMs}`;
  if (offsetCache.size > MAX_CACHED_OFFSET_COUNT) offsetCache.clear();
  const offsetMs = offsetCache.get(cacheKey) ?? computeOffsetMs(intervalStartMs, timeZone);
  offsetCache.set(cacheKey, offsetMs);
  return offsetMs;
}

/** Accepts IANA names only: PostgreSQL reads an offset such as `+08:00` with the opposite sign. */
export function isTimeZone(timeZone: string): boolean {
  if (timeZone !== 'UTC' && !timeZone.includes('/')) return false;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function toLocalDateTime(instant: Instant, timeZone: string): LocalDateTime {
  const shiftedInstant = addDuration(instant, getOffsetMs(instant, timeZone));
  return { date: shiftedInstant.slice(0, 10), time: shiftedInstant.slice(11, 16) };
}

export function toLocalDate(instant: Instant, timeZone: string): LocalDate {
  return toLocalDateTime(instant, timeZone).date;
}

/** At a daylight saving transition, a repeated time is its first occurrence and a skipped time moves forward. */
export function toInstant({ date, time }: LocalDateTime, timeZone: string): Instant {
  const utcInstant = `${date}T${time}:00.000Z`;
  const previousOffsetMs = getOffsetMs(addDuration(utcInstant, -DAY_MS), timeZone);
  const nextOffsetMs = getOffsetMs(addDuration(utcInstant, DAY_MS), timeZone);
  const validOffsetMs = [previousOffsetMs, nextOffsetMs].find(
    (offsetMs) => getOffsetMs(addDuration(utcInstant, -offsetMs), timeZone) === offsetMs,
  );
  return addDuration(utcInstant, -(validOffsetMs ?? previousOffsetMs));
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return addDuration(date, dayCount * DAY_MS).slice(0, 10);
}

/** Negative when `end` precedes `start`. */
export function countDays(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

/** ISO 8601: 1 is Monday and 7 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay() || 7;
}
