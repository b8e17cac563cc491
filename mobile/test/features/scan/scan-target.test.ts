import { buildUser, NOW } from '@plant-safety/domain/test/users/user-factory';
import { addDuration, HOUR_MS } from '@plant-safety/domain/time/instant';
import { findDueCheckpoint, findScanTarget } from '../../../src/features/scan/scan-target';

const LATER = addDuration(NOW, HOUR_MS);
const INSPECTOR = buildUser();
const PUMP = { id: 'pump', tag: 'P-101A', archivedAt: null };
const ROUTE = {
  id: 'route',
  assigneeIds: [INSPECTOR.id],
  archivedAt: null,
  checkpoints: [
    { id: 'seal', qrCode: 'P-101A', equipmentId: 'pump' },
    { id: 'gauge', qrCode: 'CP-GAUGE', equipmentId: 'pump' },
    { id: 'gate', qrCode: 'CP-GATE', equipmentId: null },
  ],
};
const ROUND = {
  id: 'round',
  routeId: 'route',
  state: 'pending',
  opensAt: NOW,
  dueAt: LATER,
  overdueAt: LATER,
  results: [],
};

function buildScanContext({ user = INSPECTOR, ...overrides } = {}) {
  const tables = Object.entries({ equipment: [PUMP], route: [ROUTE], round: [ROUND], ...overrides }).map(
    ([recordType, records]) => [recordType, new Map(records.map((record) => [record.id, record]))],
  );
  return { records: Object.fromEntries(tables), user, now: NOW };
}

test.each([
  ['a tag that a due checkpoint shares', 'pump', 'P-101A', {}],
  ['a tag in lower case', 'pump', 'p-101a', {}],
  [
    'a tag that archived equipment had',
    'pump',
    'P-101A',
    { equipment: [{ ...PUMP, id: 'old', archivedAt: NOW }, PUMP] },
  ],
  ['a due checkpoint', 'round', 'CP-GATE', {}],
  ["another inspector's checkpoint", 'route', 'CP-GATE', { user: buildUser() }],
  ['a checkpoint whose round has not opened', 'route', 'CP-GATE', { round: [{ ...ROUND, opensAt: LATER }] }],
  ['a checkpoint on equipment without a round', 'pump', 'CP-GAUGE', { round: [] }],
  ['an unknown code', undefined, 'P-101', {}],
])('the target of %s is %s', (_description, expectedId, code, overrides) => {
  expect(findScanTarget(code, buildScanContext(overrides))?.recordId).toBe(expectedId);
});

test('a round that lacks the result precedes one that has it', () => {
  const checkedRound = { ...ROUND, id: 'checked', startedAt: NOW, results: [{ checkpointId: 'seal' }] };

  expect(findDueCheckpoint('P-101A', buildScanContext({ round: [checkedRound, ROUND] })).round).toBe(ROUND);
});
