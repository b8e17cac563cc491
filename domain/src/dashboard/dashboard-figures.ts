export const PERIOD_DAY_COUNT = 30;
export const PERMIT_ENDING_HOURS = 3;

/** The figures that are also counted for each day of the period. */
export const DAILY_FIGURES = [
  'completedRounds',
  'missedRounds',
  'reportedHazards',
  'closedHazards',
  'startedPermits',
] as const;

/** A figure is a named set of records, which the API both counts and lists. */
export const FIGURES = [
  ...DAILY_FIGURES,
  'openHazards',
  'openMajorHazards',
  'openGeneralHazards',
  'onTimeFixes',
  'lateFixes',
  'overdueItems',
  'overdueRounds',
  'overdueHazards',
  'overdueWorkOrders',
  'activePermits',
  'endingPermits',
] as const;

export type Figure = (typeof FIGURES)[number];
export type DailyFigure = (typeof DAILY_FIGURES)[number];

/** Rounded down, so that 100 means no failure. Null when both counts are 0. */
export function getSuccessPct(successCount: number, failureCount: number): number | null {
  const totalCount = successCount + failureCount;
  return totalCount === 0 ? null : Math.floor((100 * successCount) / totalCount);
}
