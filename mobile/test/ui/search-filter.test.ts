import { filterBySearch } from '../../src/ui/search-filter';

const items = [
  { tag: 'P-101A', name: 'Methanol feed pump' },
  { tag: 'T-302', name: '甲醇储罐' },
];

test.each([
  ['p101a', ['P-101A']],
  ['pump methanol', ['P-101A']],
  ['储罐', ['T-302']],
  ['methanol tank', []],
  [' ', ['P-101A', 'T-302']],
])('the query "%s" matches %j', (query, expectedTags) => {
  const matches = filterBySearch(items, query, ({ tag, name }) => [tag, name]);

  expect(matches.map(({ tag }) => tag)).toEqual(expectedTags);
});

test('a changed text of the same item replaces its cached text', () => {
  filterBySearch(items, 'old', () => ['old']);

  expect(filterBySearch(items, 'new', () => ['new'])).toEqual(items);
});
