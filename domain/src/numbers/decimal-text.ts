const DECIMAL_PATTERN = /^-?(\d+([.,]\d+)?|\.\d+)$/;
// "1,200" is 1200 with a thousands separator and 1.2 with a decimal comma.
const AMBIGUOUS_COMMA_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;
// A double represents 15 significant digits exactly.
const MAX_DIGIT_COUNT = 15;

/** Parses a number that a user typed. Returns null for empty, ambiguous or malformed text. */
export function parseDecimal(text: string): number | null {
  if (/[²³¹\u2070-\u209f\u2460-\u24ff]/.test(text)) return null; // NFKC would convert these to plain digits.
  const normalizedText = text.normalize('NFKC').trim().replace('−', '-');
  if (!DECIMAL_PATTERN.test(normalizedText) || AMBIGUOUS_COMMA_PATTERN.test(normalizedText)) return null;
  if (normalizedText.replace(/\D/g, '').length > MAX_DIGIT_COUNT) return null;
  // Adding 0 converts -0 to 0.
  return Number(normalizedText.replace(',', '.')) + 0;
}

/** Formats without grouping and without binary rounding error, so that `parseDecimal` reads it back. */
export function formatDecimal(value: number): string {
  const integerDigitCount = Math.trunc(Math.abs(value)).toString().length;
  const fractionDigitCount = Math.min(9, Math.max(1, MAX_DIGIT_COUNT - integerDigitCount));
  return value
    .toFixed(fractionDigitCount)
    .replace(/\.?0+$/, '')
    .replace(/^-0$/, '0');
}
