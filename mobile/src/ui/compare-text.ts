// Sorts "P-9" before "P-10", and Chinese by Pinyin.
const collator = new Intl.Collator('zh', { numeric: true });

export function compareNames(first: { name: string }, second: { name: string }): number {
  return collator.compare(first.name, second.name);
}
