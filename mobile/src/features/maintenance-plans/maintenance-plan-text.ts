import type { Translate } from '@plant-safety/locales/translator';

const YEAR_DAY_COUNT = 365;

/** "Every 30 days" or "Every 3 years". */
export function formatInterval(intervalDays: number, t: Translate): string {
  return intervalDays % YEAR_DAY_COUNT === 0
    ? t('maintenancePlans.everyYears', { count: intervalDays / YEAR_DAY_COUNT })
    : t('maintenancePlans.everyDays', { count: intervalDays });
}
