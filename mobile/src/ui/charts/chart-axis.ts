export interface ValueRange {
  min: number;
  max: number;
}

const STEP_MULTIPLES = [1, 2, 2.5, 4, 5, 6, 8, 10, 20];

/** The smallest range of two round steps that contains `values`. */
export function getAxisRange(values: number[]): ValueRange {
  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const span = maxValue - minValue || Math.abs(maxValue) / 10 || 2;
  const magnitude = 10 ** Math.floor(Math.log10(span / 2));
  const min = Math.floor(minValue / magnitude) * magnitude;
  const multiple = STEP_MULTIPLES.find((candidate) => min + 2 * candidate * magnitude >= maxValue) ?? 1;
  return { min, max: min + 2 * multiple * magnitude };
}

/** Starts at 0 and has integer ticks. */
export function getCountAxisRange(counts: number[]): ValueRange {
  return getAxisRange([0, 2 * Math.ceil(Math.max(1, ...counts) / 2)]);
}

/** Ends at 100 and starts at a multiple of 20. */
export function getPercentageAxisRange(percentages: number[]): ValueRange {
  return { min: 20 * Math.floor(Math.min(80, ...percentages) / 20), max: 100 };
}
