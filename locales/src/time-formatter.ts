import { DAY_MS, getDurationMs, HOUR_MS, MINUTE_MS, type Instant } from '@plant-safety/domain/time/instant';
import { countDays, toLocalDate, toLocalDateTime, type LocalDate } from '@plant-safety/domain/time/plant-time';
import type { MessageKey, Translate } from './translator';

export interface TimeFormatter {
  now: Instant;
  today: LocalDate;
  /** "09:41" */
  formatTime(instant: Instant): string;
  /** "11 Jan", with the year when it is not the current one. */
  formatDate(value: Instant | LocalDate): string;
  /** "Yesterday", "Today", "Tomorrow" or the date. */
  formatDay(value: Instant | LocalDate): string;
  /** "Today 09:41" */
  formatDateTime(instant: Instant): string;
  /** For use inside a sentence: "09:41" today, else "11 Jan 09:41". */
  formatShortDateTime(instant: Instant): string;
  /** "Due today", "Due tomorrow" or "Due 11 Jan". */
  formatDueDay(value: Instant | LocalDate): string;
  /** "Just now", "5 min ago", "3 h ago" or the day. */
  formatAge(instant: Instant): string;
  /** "2 h 19 min" */
  formatDuration(durationMs: number): string;
}

const RELATIVE_DAY_KEYS: Record<number, MessageKey> = { [-1]: 'time.yesterday', 0: 'time.today', 1: 'time.tomorrow' };
const DUE_DAY_KEYS: Record<number, MessageKey> = { 0: 'time.dueToday', 1: 'time.dueTomorrow' };

export function createTimeFormatter(t: Translate, timeZone: string, now: Instant): TimeFormatter {
  const today = toLocalDate(now, timeZone);

  function getDate(value: Instant | LocalDate): LocalDate {
    return value.includes('T') ? toLocalDate(value, timeZone) : value;
  }

  function formatTime(instant: Instant): string {
    return toLocalDateTime(instant, timeZone).time;
  }

  function formatDate(value: Instant | LocalDate): string {
    const [year = 0, month = 0, day = 0] = getDate(value).split('-').map(Number);
    const parameters = { year, day, month: t('time.monthNames').split(' ')[month - 1] ?? month };
    return t(today.startsWith(String(year)) ? 'time.date' : 'time.dateWithYear', parameters);
  }

  function formatDay(value: Instant | LocalDate): string {
    const relativeDayKey = RELATIVE_DAY_KEYS[countDays(today, getDate(value))];
    return relativeDayKey ? t(relativeDayKey) : formatDate(value);
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.ceil(Math.abs(durationMs) / MINUTE_MS);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours >= 48) return t('time.days', { days: Math.round(hours / 24) });
    if (hours === 0) return t('time.minutes', { minutes });
    return t(minutes === 0 ? 'time.hours' : 'time.hoursAndMinutes', { hours, minutes });
  }

  function formatAge(instant: Instant): string {
    const ageMs = getDurationMs(instant, now);
    if (ageMs < MINUTE_MS) return t('time.justNow');
    if (ageMs >= DAY_MS) return formatDay(instant);
    const unitMs = ageMs < HOUR_MS ? MINUTE_MS : HOUR_MS;
    return t('time.ago', { duration: formatDuration(ageMs - (ageMs % unitMs)) });
  }

  return {
    now,
    today,
    formatTime,
    formatDate,
    formatDay,
    formatDateTime: (instant) => `${formatDay(instant)} ${formatTime(instant)}`,
    formatShortDateTime: (instant) =>
      getDate(instant) === today ? formatTime(instant) : `${formatDate(instant)} ${formatTime(instant)}`,
    formatDueDay: (value) =>
      t(DUE_DAY_KEYS[countDays(today, getDate(value))] ?? 'time.dueOn', { date: formatDate(value) }),
    formatAge,
    formatDuration,
  };
}
