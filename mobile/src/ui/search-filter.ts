import { containsAllTerms, listSearchTerms, normalizeSearchText } from '@plant-safety/domain/search/search-text';

/** Normalizing thousands of texts at each keystroke is too slow on Hermes. */
const textCache = new WeakMap<object, { text: string; normalizedText: string }>();

function getNormalizedText(item: object, text: string): string {
  const cachedEntry = textCache.get(item);
  if (cachedEntry?.text === text) return cachedEntry.normalizedText;
  const normalizedText = normalizeSearchText(text);
  textCache.set(item, { text, normalizedText });
  return normalizedText;
}

/** The items whose texts contain each word of `query`. */
export function filterBySearch<Item extends object>(
  items: Item[],
  query: string,
  getTexts: (item: Item) => (string | null | undefined)[],
): Item[] {
  const terms = listSearchTerms(query);
  if (terms.length === 0) return items;
  return items.filter((item) => containsAllTerms(getNormalizedText(item, getTexts(item).join('|')), terms));
}
