/** Makes `p101a` equal `P-101A`. The SQL function `normalize_search_text` applies the same steps. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s\-_./]/g, '');
}

/** A text matches a query when it contains each of the query's words, in any order. */
export function listSearchTerms(query: string): string[] {
  return query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}

export function containsAllTerms(normalizedText: string, terms: string[]): boolean {
  for (const term of terms) if (!normalizedText.includes(term)) return false;
  return true;
}
