import { isAbnormal, isDrifting } from '../../src/rounds/reading-limits';

const limits = { unit: null, min: 60, max: 100 };

test.each([
  [59.99, limits, true],
  [60, limits, false],
  [100, limits, false],
  [100.01, limits, true],
  [-500, { ...limits, min: null }, false],
  [500, { ...limits, max: null }, false],
  [0.1, { ...limits, min: null, max: 0 }, true],
  [false, limits, true],
  [true, limits, false],
  [null, limits, false],
])('value %s with limits %j has abnormal %s', (value, valueLimits, expected) => {
  expect(isAbnormal(value, valueLimits)).toBe(expected);
});

test.each([
  ['rise past max within two rounds', [80, 85, 90, 95], true],
  ['fall past min within two rounds', [80, 75, 70, 65], true],
  ['reach max exactly in two rounds', [75, 80, 85, 90], false],
  ['include an equal pair', [80, 90, 90, 98], false],
  ['reverse once', [80, 92, 90, 98], false],
  ['are only three', [85, 90, 95], false],
  ['end abnormal', [90, 95, 100, 105], false],
])('readings that %s: %j has drifting %s', (_description, readings, expected) => {
  expect(isDrifting(readings, limits)).toBe(expected);
});
