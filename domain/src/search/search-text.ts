/** Makes `p101a` equal `P-101A`. The SQL function `normalize_search_text` applies the same steps. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\-_./]/g, '');
}
