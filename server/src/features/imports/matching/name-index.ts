/** Returns the records with that name. */
export type NameIndex<Item> = (name: string) => Item[];

/** Ignores case, character width, repeated spaces and invisible characters. */
export function getMatchKey(name: string): string {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ');
}

/** Among records with the same match key, those with the exact name take precedence. */
export function createNameIndex<Item>(items: Item[], getName: (item: Item) => string): NameIndex<Item> {
  const itemsByKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = getMatchKey(getName(item));
    const matches = itemsByKey.get(key) ?? [];
    matches.push(item);
    itemsByKey.set(key, matches);
  }
  return (name) => {
    const matches = itemsByKey.get(getMatchKey(name)) ?? [];
    const exactMatches = matches.filter((item) => getName(item) === name);
    return exactMatches.length > 0 ? exactMatches : matches;
  };
}

/** Identifies a risk point or route, whose name may recur in another area. */
export function getQualifiedName({ areaId, name }: { areaId: string; name: string }): string {
  return `${areaId} ${name}`;
}

export function isUnarchived({ archivedAt }: { archivedAt: string | null }): boolean {
  return archivedAt === null;
}
