/** Orders `P-9` before `P-10`, and Chinese by Pinyin. */
export const compareTexts = new Intl.Collator('zh', { numeric: true }).compare;
