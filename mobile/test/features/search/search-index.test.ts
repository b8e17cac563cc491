import { NOW } from '@plant-safety/domain/test/users/user-factory';
import { buildSearchIndex, searchRecords } from '../../../src/features/search/search-index';

function createTable(records) {
  return new Map(records.map((record) => [record.id, record]));
}

const EQUIPMENT_TABLE = createTable([
  { id: 'motor', tag: 'MP-101A', name: 'Motor', archivedAt: null },
  { id: 'pump', tag: 'P-101A', name: '甲醇进料泵', archivedAt: null },
  { id: 'archived', tag: 'V-9', name: 'Drum', archivedAt: NOW },
]);
const HAZARD_TABLE = createTable([
  { id: 'leak', number: 'HZ-0318', title: 'Seal leak', description: '', equipmentId: 'pump', createdAt: NOW },
  { id: 'unsent', number: null, title: 'Loose rail', description: 'Level 2', equipmentId: null, createdAt: NOW },
]);

function searchIds(recordType, table, query) {
  return searchRecords(buildSearchIndex(recordType, table, EQUIPMENT_TABLE), query).map(({ id }) => id);
}

test.each(['p101a', 'Ｐ－１０１Ａ'])('%s lists the exact tag before a tag that contains it', (query) => {
  expect(searchIds('equipment', EQUIPMENT_TABLE, query)).toEqual(['pump', 'motor']);
});

test('Chinese text matches inside a name', () => {
  expect(searchIds('equipment', EQUIPMENT_TABLE, '进料')).toEqual(['pump']);
});

test('archived equipment is not found', () => {
  expect(searchIds('equipment', EQUIPMENT_TABLE, 'drum')).toEqual([]);
});

test.each([
  ['hz0318', ['leak']],
  ['p101a', ['leak']],
  ['level 2', ['unsent']],
  ['null', []],
  ['-', []],
])('among hazards, %s finds %j', (query, expectedIds) => {
  expect(searchIds('hazard', HAZARD_TABLE, query)).toEqual(expectedIds);
});
