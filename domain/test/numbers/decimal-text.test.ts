import fc from 'fast-check';
import { formatDecimal, parseDecimal } from '../../src/numbers/decimal-text';

test.each([
  ['12,5', 12.5],
  ['-0.08', -0.08],
  ['１２．５', 12.5],
  ['１２，５', 12.5],
  ['−3', -3],
  ['0,9', 0.9],
  ['0,125', 0.125],
  ['1.200', 1.2],
  ['.5', 0.5],
  [' 7 ', 7],
  ['-0', 0],
])('%j is parsed as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each([
  '',
  ' ',
  '-',
  '.',
  '0。6',
  '1,200',
  '1,200.5',
  '1.2.3',
  '1 2',
  '12.',
  '1e3',
  '0x10',
  'Infinity',
  '5%',
  '10²',
  '①',
  '½',
  '1234567890123456',
])('%j is refused', (text) => {
  expect(parseDecimal(text)).toBeNull();
});

test.each([
  [0.1 + 0.2, '0.3'],
  [100, '100'],
  [0, '0'],
  [1200.5, '1200.5'],
  [1e-7, '0.0000001'],
  [0.3 - 0.1 - 0.2, '0'],
])('%d is formatted as %j', (value, expectedText) => {
  expect(formatDecimal(value)).toBe(expectedText);
});

test('parseDecimal reads back the output of formatDecimal', () => {
  fc.assert(
    fc.property(fc.integer(), fc.integer({ min: 0, max: 5 }), (digits, exponent) => {
      const value = digits / 10 ** exponent;

      expect(parseDecimal(formatDecimal(value))).toBe(value);
    }),
    { seed: 1 },
  );
});
