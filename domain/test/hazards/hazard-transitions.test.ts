import { canVerifyHazard } from '../../src/hazards/hazard-permissions';
import { hazardCompletionSchema, hazardVerificationSchema } from '../../src/hazards/hazard-schema';
import { needsAssignment } from '../../src/hazards/hazard-status';
import {
  assignHazard,
  regradeHazard,
  reportHazard,
  startHazardFix,
  verifyHazard,
} from '../../src/hazards/hazard-transitions';
import { addDuration, DAY_MS, HOUR_MS } from '../../src/time/instant';
import { buildContext, buildUser, NOW } from '../users/user-factory';
import { buildHazard } from './hazard-factory';

const supervisor = buildUser({ roles: ['supervisor'] });
const worker = buildUser();
const supervisorContext = buildContext(supervisor);

function assignToWorker(hazard) {
  return assignHazard(hazard, { assigneeId: worker.id, dueAt: NOW }, supervisorContext, [supervisor, worker]);
}

function reportMajorHazard(capturedAt) {
  return reportHazard({ areaId: 'area', title: 'Leak', grade: 'major', capturedAt }, buildContext());
}

test('a capture time after receipt is clamped', () => {
  expect(reportMajorHazard(addDuration(NOW, HOUR_MS)).createdAt).toBe(NOW);
});

test('the escalation deadline counts from receipt, not from capture', () => {
  expect(reportMajorHazard(addDuration(NOW, -5 * HOUR_MS)).escalatesAt).toBe(addDuration(NOW, DAY_MS));
});

test('a major hazard cannot be assigned without an interim control', () => {
  expect(() => assignToWorker(buildHazard({ grade: 'major' }))).toThrow('requires interimControl');
});

test.each(['awaiting_verify', 'closed', 'rejected'])('a hazard in state %s cannot be assigned', (state) => {
  expect(() => assignToWorker(buildHazard({ state }))).toThrow(`has state ${state}`);
});

test('reassignment returns a started fix to assigned', () => {
  expect(assignToWorker(buildHazard({ state: 'fixing', assigneeId: buildUser().id })).state).toBe('assigned');
});

test('an assigned hazard that becomes major needs another assignment', () => {
  const hazard = regradeHazard(assignToWorker(buildHazard()), { grade: 'major', note: 'Interlock' }, supervisorContext);

  expect(needsAssignment(hazard)).toBe(true);
});

test('a reassignment keeps the clause and the rectification plan', () => {
  const plan = {
    clause: '5.5.7',
    rectificationMeasures: 'New switch',
    rectificationFunds: '¥900',
    emergencyPlan: 'Stop',
  };

  expect(assignToWorker(buildHazard({ grade: 'major', interimControl: 'No filling', ...plan }))).toMatchObject(plan);
});

test('a downgrade removes the clause', () => {
  const hazard = buildHazard({ grade: 'major', clause: '5.5.7' });

  expect(regradeHazard(hazard, { grade: 'general', note: 'Tank is empty' }, supervisorContext).clause).toBeNull();
});

test('only the assignee can start the fix', () => {
  expect(() => startHazardFix(assignToWorker(buildHazard()), {}, supervisorContext)).toThrow('is not allowed');
});

test('a failed verification returns the hazard to fixing', () => {
  const hazard = buildHazard({ state: 'awaiting_verify', assigneeId: worker.id });

  expect(verifyHazard(hazard, { accepted: false, note: 'Leaks' }, supervisorContext).state).toBe('fixing');
});

test.each([
  ['the reporter', worker, { reporterId: worker.id }, true],
  ['a supervisor', supervisor, {}, true],
  ['another worker', worker, {}, false],
  ['a safety officer', buildUser({ roles: ['ehs'] }), {}, false],
  ['an assignee who is a supervisor', supervisor, { assigneeId: supervisor.id }, false],
  ['a supervisor who has one of its work orders', supervisor, { workOrderAssigneeIds: [supervisor.id] }, false],
])('canVerifyHazard for %s', (_description, actor, overrides, expected) => {
  expect(canVerifyHazard(actor, buildHazard({ state: 'awaiting_verify', ...overrides }))).toBe(expected);
});

test('a fix needs a note or a photo', () => {
  expect(hazardCompletionSchema.safeParse({ note: ' ', photoUrls: [] }).success).toBe(false);
});

test('a failed verification needs a reason', () => {
  expect(hazardVerificationSchema.safeParse({ accepted: false }).success).toBe(false);
});
