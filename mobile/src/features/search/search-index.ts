import type { RecordsByType } from '@plant-safety/domain/records/record-types';
import { containsAllTerms, listSearchTerms, normalizeSearchText } from '@plant-safety/domain/search/search-text';
import { compareNewestFirst } from '@plant-safety/domain/time/instant';
import type { RecordTable } from '../../store/record-tables';

export type SearchType = 'equipment' | 'hazard' | 'permit' | 'work_order' | 'risk_point';
export type SearchItem<Type extends SearchType = SearchType> = {
  [Key in Type]: { recordType: Key; record: RecordsByType[Key] };
}[Type];

interface SearchDefinition<Item> {
  /** The fields that the API's `search` reads. The first identifies the record. */
  listTexts(record: Item): (string | null)[];
  listEquipmentIds(record: Item): (string | null)[];
  compareRecords(first: Item, second: Item): number;
}

const DEFINITIONS: { [Type in SearchType]: SearchDefinition<RecordsByType[Type]> } = {
  equipment: {
    listTexts: ({ tag, name }) => [tag, name],
    listEquipmentIds: () => [],
    compareRecords: (first, second) => (first.tag < second.tag ? -1 : 1),
  },
  hazard: {
    listTexts: ({ number, title, description }) => [number, title, description],
    listEquipmentIds: ({ equipmentId }) => [equipmentId],
    compareRecords: compareNewestFirst,
  },
  permit: {
    listTexts: ({ number, description, location }) => [number, description, location],
    listEquipmentIds: ({ equipmentId }) => [equipmentId],
    compareRecords: compareNewestFirst,
  },
  work_order: {
    listTexts: ({ number, title, description }) => [number, title, description],
    listEquipmentIds: ({ equipmentId }) => [equipmentId],
    compareRecords: compareNewestFirst,
  },
  risk_point: {
    listTexts: ({ name, measures }) => [name, ...measures],
    listEquipmentIds: ({ equipmentIds }) => equipmentIds,
    compareRecords: (first, second) => second.score - first.score,
  },
};

interface SearchEntry<Item> {
  record: Item;
  /** The normalized texts, separated by `|`. */
  text: string;
}

// The store replaces a record when it changes, so a cached value is never outdated.
const normalizedTextCache = new WeakMap<object, string[]>();

function listNormalizedTexts<Item extends object>(record: Item, { listTexts }: SearchDefinition<Item>): string[] {
  const texts = normalizedTextCache.get(record) ?? listTexts(record).map((text) => normalizeSearchText(text ?? ''));
  normalizedTextCache.set(record, texts);
  return texts;
}

function getNormalizedTag(equipmentId: string | null, equipmentTable: RecordTable<'equipment'>): string | undefined {
  const equipment = equipmentId === null ? undefined : equipmentTable.get(equipmentId);
  return equipment && listNormalizedTexts(equipment, DEFINITIONS.equipment)[0];
}

/** The unarchived records in result order, so that a keystroke only compares strings. */
export function buildSearchIndex<Type extends SearchType>(
  recordType: Type,
  table: RecordTable<Type>,
  equipmentTable: RecordTable<'equipment'>,
): SearchEntry<RecordsByType[Type]>[] {
  const definition: SearchDefinition<RecordsByType[Type]> = DEFINITIONS[recordType];
  return [...table.values()]
    .filter((record) => !('archivedAt' in record && record.archivedAt))
    .sort(definition.compareRecords)
    .map((record) => {
      const tags = definition.listEquipmentIds(record).map((id) => getNormalizedTag(id, equipmentTable));
      return { record, text: [...listNormalizedTexts(record, definition), ...tags].join('|') };
    });
}

/** The records that contain each word of `query`. A record whose tag or number equals it comes first. */
export function searchRecords<Item>(index: SearchEntry<Item>[], query: string): Item[] {
  const terms = listSearchTerms(query);
  if (terms.length === 0) return [];
  const exactPrefix = `${terms.join('')}|`;
  const exactMatches: Item[] = [];
  const otherMatches: Item[] = [];
  for (const { record, text } of index) {
    if (text.startsWith(exactPrefix)) exactMatches.push(record);
    else if (containsAllTerms(text, terms)) otherMatches.push(record);
  }
  return exactMatches.concat(otherMatches);
}
