import { z } from 'zod';
import { createIssueOptions, createTextSchema } from '../records/field-schemas';

const MAX_READING = 1e12;
const MAX_UNIT_LENGTH = 16;
/** The current reading and the three before it. */
export const DRIFT_READING_COUNT = 4;
const DRIFT_HORIZON_ROUND_COUNT = 2;

export interface Limits {
  unit: string | null;
  min: number | null;
  max: number | null;
}

export const readingSchema = z.number().min(-MAX_READING).max(MAX_READING);

export const limitFields = {
  unit: createTextSchema(MAX_UNIT_LENGTH).nullable(),
  min: readingSchema.nullable(),
  max: readingSchema.nullable(),
};

export const limitOrderIssue = createIssueOptions('max_below_min', 'max is less than min', ['max']);

export function hasLimit({ min = null, max = null }: Partial<Limits>): boolean {
  return min !== null || max !== null;
}

export function hasOrderedLimits({ min, max }: Partial<Limits>): boolean {
  return (min ?? -Infinity) <= (max ?? Infinity);
}

/** Positive above `max`, negative below `min`, and 0 within the inclusive limits. */
export function getDeviation(reading: number, { min, max }: Limits): number {
  if (max !== null && reading > max) return reading - max;
  return min !== null && reading < min ? reading - min : 0;
}

/** `value` is a reading, true for OK, false for Abnormal, or null for a skipped checkpoint. */
export function isAbnormal(value: number | boolean | null, limits: Limits): boolean {
  return typeof value === 'number' ? getDeviation(value, limits) !== 0 : value === false;
}

/**
 * True when the last reading is normal, the last four each move toward a limit, and their mean step crosses that
 * limit within two more rounds. `readings` is in time order.
 */
export function isDrifting(readings: number[], limits: Limits): boolean {
  const [first, second, third, last] = readings.slice(-DRIFT_READING_COUNT);
  if (first === undefined || second === undefined || third === undefined || last === undefined) return false;
  const isRising = first < second && second < third && third < last;
  const isFalling = first > second && second > third && third > last;
  const meanStep = (last - first) / (DRIFT_READING_COUNT - 1);
  // Rounding keeps a projection that equals the limit from crossing it through binary rounding error.
  const projectedReading = Number((last + meanStep * DRIFT_HORIZON_ROUND_COUNT).toPrecision(12));
  return (isRising || isFalling) && !isAbnormal(last, limits) && isAbnormal(projectedReading, limits);
}
