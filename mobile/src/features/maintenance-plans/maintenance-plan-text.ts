import type { Translate } from '@plant-safety/locales/translator';

const YEAR_DAY_COUNT = 365;

/** "Every 30 days" or "Every 3 years". */
export function formatInterval(intervalDays: number, t: Translate): string {
  // Chinese has no singular form, so these two are separate messages.
  if (intervalDays === 1) return t('maintenancePlans.daily');
  if (intervalDays === YEAR_DAY_COUNT) return t('maintenancePlans.yearly');
  return intervalDays % YEAR_DAY_COUNT === 0
    ? t('maintenancePlans.everyYears', { years: intervalDays / YEAR_DAY_COUNT })
    : t('maintenancePlans.everyDays', { days: intervalDays });
}
