/** A UTC time in the format of `Date.toISOString`. The fixed width makes string order equal time order. */
export type Instant = string;

export interface Clock {
  getTime(): Instant;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addDuration(instant: Instant, durationMs: number): Instant {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Negative when `end` precedes `start`. */
export function getDurationMs(start: Instant, end: Instant): number {
  return Date.parse(end) - Date.parse(start);
}

export function compareInstants(first: Instant, second: Instant): number {
  return Number(first > second) - Number(first < second);
}

/** Earliest first, and null last. */
export function compareDeadlines(first: Instant | null, second: Instant | null): number {
  if (first === null || second === null) return Number(first === null) - Number(second === null);
  return compareInstants(first, second);
}

export function compareNewestFirst(first: { createdAt: Instant }, second: { createdAt: Instant }): number {
  return compareInstants(second.createdAt, first.createdAt);
}
