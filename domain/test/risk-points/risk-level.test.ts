import { assessRisk } from '../../src/risk-points/risk-level';

// One row per likelihood and one column per severity, both from 1 to 5.
const EXPECTED_MATRIX = [
  ['1 low', '2 low', '3 low', '4 low', '5 medium'],
  ['2 low', '4 low', '6 medium', '8 medium', '10 high'],
  ['3 low', '6 medium', '9 medium', '12 high', '15 high'],
  ['4 low', '8 medium', '12 high', '16 high', '20 critical'],
  ['5 medium', '10 high', '15 high', '20 critical', '25 critical'],
];

const cells = EXPECTED_MATRIX.flatMap((row, rowIndex) =>
  row.map((expected, columnIndex) => [rowIndex + 1, columnIndex + 1, expected]),
);

test.each(cells)('likelihood %i and severity %i give %s', (likelihood, severity, expected) => {
  const { score, level } = assessRisk({ likelihood, severity });

  expect(`${score} ${level}`).toBe(expected);
});
