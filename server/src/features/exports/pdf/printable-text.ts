export interface TextRun {
  text: string;
  position: 'baseline' | 'subscript' | 'superscript';
}

// Noto Sans SC lacks the subscripts, most superscripts, and most of Latin Extended-A.
const SUBSCRIPT_PATTERN = /[\u2080-\u209c]/;
const SCRIPT_RUN_PATTERN = /([\u2080-\u209c]+|[²³¹\u2070-\u207f]+)/;
const MISSING_LETTER_PATTERN = /(?![ĀāĂăĐđĒēĚěĨĩĪīŃńŇňŌōŎŏŒœŨũŪūŬŭ])[\u0100-\u017f\u0218-\u021b⌀]/g;
/** For the missing characters that have no Unicode decomposition. */
const SUBSTITUTES: Record<string, string> = { Ł: 'L', ł: 'l', ı: 'i', '⌀': 'Ø' };

function getSubstitute(character: string): string {
  return SUBSTITUTES[character] ?? character.normalize('NFKD').replace(/\p{M}/gu, '');
}

/** Splits one line into runs whose characters the font has: `H₂S` is `H`, a subscript `2` and `S`. */
export function listTextRuns(line: string): TextRun[] {
  return line
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Cc}/gu, ' ')
    .replace(MISSING_LETTER_PATTERN, getSubstitute)
    .split(SCRIPT_RUN_PATTERN)
    .filter(Boolean)
    .map((text) => {
      if (!SCRIPT_RUN_PATTERN.test(text)) return { text, position: 'baseline' };
      return { text: text.normalize('NFKC'), position: SUBSCRIPT_PATTERN.test(text) ? 'subscript' : 'superscript' };
    });
}
