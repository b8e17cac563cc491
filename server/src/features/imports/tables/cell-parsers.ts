import { parseDecimal } from '@plant-safety/domain/numbers/decimal-text';
import { normalizeSearchText } from '@plant-safety/domain/search/search-text';
import type { LocalTime } from '@plant-safety/domain/time/plant-time';
import { LANGUAGES } from '@plant-safety/domain/users/user-schema';
import { getTranslator, type Translate } from '@plant-safety/locales/translator';

/** Returns undefined for invalid text. */
export type CellParser<Value> = (text: string) => Value | undefined;

const TIME_PATTERN = /^(上午|下午)?(\d{1,2}):([0-5]\d)(?::[0-5]\d)?(am|pm)?$/;

export function listTranslations(getText: (t: Translate) => string): string[] {
  return LANGUAGES.map((language) => getText(getTranslator(language)));
}

/** Accepts each value itself and its `listNames`, in any case and spacing. */
export function createChoiceParser<Value extends string | number>(
  values: readonly Value[],
  listNames: (value: Value) => string[],
): CellParser<Value> {
  const valuesByName = new Map<string | number, Value>();
  for (const value of values) {
    valuesByName.set(typeof value === 'number' ? value : normalizeSearchText(value), value);
    for (const name of listNames(value)) valuesByName.set(normalizeSearchText(name), value);
  }
  return (text) => valuesByName.get(parseDecimal(text) ?? normalizeSearchText(text));
}

/** `80%` is 80. */
export function parseNumber(text: string): number | undefined {
  return parseDecimal(text.replace(/^\+(?=\d)|[%％]$/g, '')) ?? undefined;
}

/** Accepts `8:30`, `08:30:00`, `5:00 PM` and `下午5:00`. `24:00` is `00:00`. */
export function parseTime(text: string): LocalTime | undefined {
  const match = TIME_PATTERN.exec(text.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  if (!match) return undefined;
  const [, prefix, hourText, minuteText, suffix] = match;
  const dayPeriod = prefix ?? suffix;
  const hour = Number(hourText);
  if (!dayPeriod && hour === 24 && minuteText === '00') return '00:00';
  if (hour > (dayPeriod ? 12 : 23)) return undefined;
  const periodStartHour = dayPeriod === 'pm' || dayPeriod === '下午' ? 12 : 0;
  const hourOfDay = dayPeriod ? periodStartHour + (hour % 12) : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minuteText}`;
}

/** The trimmed, non-empty parts of `text`. */
export function splitText(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((part) => part.trim())
    .filter(Boolean);
}
