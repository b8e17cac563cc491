import { formatDecimal } from '@plant-safety/domain/numbers/decimal-text';
import type { Limits } from '@plant-safety/domain/rounds/reading-limits';
import type { Result } from '@plant-safety/domain/rounds/round-schema';
import type { Translate } from './translator';

/** "120 °C" */
export function formatReading(reading: number, unit: string | null): string {
  return unit ? `${formatDecimal(reading)} ${unit}` : formatDecimal(reading);
}

/** "60 to 100 °C". Null without a limit. */
export function formatLimits({ min, max, unit }: Limits, t: Translate): string | null {
  if (max === null) return min === null ? null : t('rounds.limits.min', { min: formatReading(min, unit) });
  if (min === null) return t('rounds.limits.max', { max: formatReading(max, unit) });
  return t('rounds.limits.range', { min: formatDecimal(min), max: formatReading(max, unit) });
}

export function formatResultValue({ value, unit }: Pick<Result, 'value' | 'unit'>, t: Translate): string {
  if (value === null) return t('rounds.result.skipped');
  if (typeof value === 'number') return formatReading(value, unit);
  return t(value ? 'rounds.result.ok' : 'rounds.result.abnormal');
}
