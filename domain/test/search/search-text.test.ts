import { normalizeSearchText } from '../../src/search/search-text';

test.each([
  ['P-101A', 'p101a'],
  ['p 101/a', 'p101a'],
  ['Ｐ－１０１Ａ', 'p101a'],
  ['H₂S', 'h2s'],
  ['苯 储罐', '苯储罐'],
])('%s is normalized to %s', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
