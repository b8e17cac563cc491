import { getCountAxisRange, getPercentageAxisRange } from '../../../src/ui/charts/chart-axis';

test.each([
  [0, 2],
  [5, 8],
  [12, 12],
  [1612, 2000],
])('a count axis for %i ends at %i, so its middle tick is an integer', (count, expectedMax) => {
  expect(getCountAxisRange([count])).toEqual({ min: 0, max: expectedMax });
});

test.each([
  [100, 80],
  [79, 60],
  [0, 0],
])('a percentage axis for %i starts at %i', (percentage, expectedMin) => {
  expect(getPercentageAxisRange([percentage])).toEqual({ min: expectedMin, max: 100 });
});
