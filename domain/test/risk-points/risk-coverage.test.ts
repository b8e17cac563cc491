import { appendMeasureCheckpoints, countActiveRoutes, isUncovered } from '../../src/risk-points/risk-coverage';
import { checkpointInputSchema } from '../../src/routes/route-schema';
import { NOW } from '../users/user-factory';

const RISK_POINT_ID = '7b0e2c54-1f6a-4d3b-9a58-0c6f1e2d3a4b';
const CHECKPOINT = { name: 'Cooling water flows', kind: 'boolean', riskPointId: RISK_POINT_ID };

function buildRoute(overrides = {}) {
  return { paused: false, archivedAt: null, checkpoints: [CHECKPOINT], ...overrides };
}

function buildRiskPoint(overrides = {}) {
  return { id: RISK_POINT_ID, level: 'high', archivedAt: null, ...overrides };
}

test.each([
  ['critical', true],
  ['high', true],
  ['medium', false],
  ['low', false],
])('without a route, a %s risk point is flagged: %s', (level, expected) => {
  expect(isUncovered(buildRiskPoint({ level }), countActiveRoutes([]))).toBe(expected);
});

test.each([
  ['an active', false, {}],
  ['a paused', true, { paused: true }],
  ['an archived', true, { archivedAt: NOW }],
])('on %s route, a high risk point is flagged: %s', (_description, expected, overrides) => {
  expect(isUncovered(buildRiskPoint(), countActiveRoutes([buildRoute(overrides)]))).toBe(expected);
});

test('a route with two checkpoints of one risk point counts once', () => {
  expect(countActiveRoutes([buildRoute({ checkpoints: [CHECKPOINT, CHECKPOINT] })]).get(RISK_POINT_ID)).toBe(1);
});

test('a measure that the route already checks is not appended', () => {
  const checkpoints = appendMeasureCheckpoints(buildRoute(), RISK_POINT_ID, [CHECKPOINT.name, 'Trip armed'], null);

  expect(checkpoints.map(({ name }) => name)).toEqual([CHECKPOINT.name, 'Trip armed']);
});

test('a measure above the name limit gives a valid checkpoint', () => {
  const checkpoints = appendMeasureCheckpoints(buildRoute(), RISK_POINT_ID, ['𠮷'.repeat(100)], null);

  expect(checkpointInputSchema.parse(checkpoints[1]).name).toBe(`${'𠮷'.repeat(59)}…`);
});
