import { listSubmissionErrors, listUnfilledRoles, suggestApproverIds } from '../../src/permits/permit-approvers';
import { listRequiredRoles } from '../../src/permits/permit-grade';
import { buildUser } from '../users/user-factory';
import { attendant, buildDraft, buildPermitContext, manager, officer, requester, supervisor } from './permit-factory';

function toPlantInstant(localTime) {
  return new Date(`2027-${localTime}+08:00`).toISOString();
}

describe('grade', () => {
  test.each([
    ['live_equipment', 'special'],
    ['hazardous_area', '1'],
    ['other', '2'],
  ])('weekday hot work in zone %s has grade %s', (hotWorkZone, expectedGrade) => {
    expect(buildDraft({ hotWorkZone }).grade).toBe(expectedGrade);
  });

  test.each([
    ['01-12T16:00', '01-12T20:00', '2', null],
    ['01-12T16:00', '01-12T20:01', '1', 'night'],
    ['01-12T06:00', '01-12T08:00', '2', null],
    ['01-12T05:59', '01-12T08:00', '1', 'night'],
    ['01-15T10:00', '01-15T12:00', '2', null],
    ['01-16T10:00', '01-16T12:00', '1', 'weekend'],
    ['01-17T10:00', '01-17T12:00', '1', 'weekend'],
    ['01-18T10:00', '01-18T12:00', '2', null],
    ['02-05T10:00', '02-05T12:00', '1', 'holiday'],
  ])('hot work from %s to %s has grade %s and upgrade %s', (start, end, grade, gradeUpgrade) => {
    expect(buildDraft({ startAt: toPlantInstant(start), endAt: toPlantInstant(end) })).toMatchObject({
      grade,
      gradeUpgrade,
    });
  });

  test.each([
    [5, [], '1'],
    [5.01, [], '2'],
    [15, [], '2'],
    [15.01, [], '3'],
    [30, [], '3'],
    [30.01, [], '4'],
    [5, ['wind', 'cold'], '2'],
    [31, ['wind'], '4'],
  ])('a height of %d m with the factors %j has grade %s', (heightMeters, heightHazardFactors, expectedGrade) => {
    expect(buildDraft({ type: 'work_at_height', heightMeters, heightHazardFactors }).grade).toBe(expectedGrade);
  });

  test.each([
    [39.99, '3'],
    [40, '2'],
    [100, '2'],
    [100.01, '1'],
  ])('a load of %d t has grade %s', (loadTonnes, expectedGrade) => {
    expect(buildDraft({ type: 'lifting', loadTonnes }).grade).toBe(expectedGrade);
  });

  test('a confined space has no grade', () => {
    expect(buildDraft({ type: 'confined_space' }).grade).toBeNull();
  });
});

describe('approvers', () => {
  const directory = buildPermitContext();
  const specialDraft = buildDraft({ hotWorkZone: 'live_equipment' });

  test.each([
    ['blinding', null, ['supervisor']],
    ['hot_work', '2', ['supervisor']],
    ['hot_work', '1', ['supervisor', 'ehs']],
    ['hot_work', 'special', ['supervisor', 'ehs', 'plant_manager']],
    ['work_at_height', '1', ['supervisor']],
    ['work_at_height', '3', ['supervisor', 'ehs']],
    ['work_at_height', '4', ['supervisor', 'ehs', 'plant_manager']],
    ['lifting', '3', ['supervisor']],
    ['lifting', '1', ['supervisor', 'ehs', 'plant_manager']],
  ])('%s of grade %s needs %j', (type, grade, expectedRoles) => {
    expect(listRequiredRoles({ type, grade })).toEqual(expectedRoles);
  });

  test('a role that only the requester holds is unfilled', () => {
    expect(listUnfilledRoles({ ...specialDraft, requesterId: officer.id }, directory)).toEqual(['ehs']);
  });

  test('another supervisor is suggested before a plant manager who is also one', () => {
    const otherSupervisor = buildUser({ roles: ['supervisor'] });
    const users = [{ ...manager, roles: ['supervisor'] }, otherSupervisor];

    expect(suggestApproverIds(specialDraft, specialDraft.areaId, { ...directory, users })[0]).toBe(otherSupervisor.id);
  });

  test("the area's supervisor is suggested and covers a second role", () => {
    const areaSupervisor = buildUser({ roles: ['supervisor', 'ehs'], areaIds: [specialDraft.areaId] });
    const users = [...directory.users, areaSupervisor];

    expect(suggestApproverIds(specialDraft, specialDraft.areaId, { ...directory, users })).toEqual([
      areaSupervisor.id,
      manager.id,
    ]);
  });

  test.each([
    ['attendant_required', { attendantId: null }],
    ['attendant_is_worker', { workers: [{ name: 'Zhao Min', userId: attendant.id }] }],
    ['approver_required', { approverIds: [] }],
    ['supervisor_approver_required', { approverIds: [officer.id] }],
    ['ehs_approver_required', { hotWorkZone: 'hazardous_area' }],
    ['plant_manager_approver_required', { hotWorkZone: 'live_equipment', approverIds: [supervisor.id, officer.id] }],
  ])('submission reports %s', (expectedCode, overrides) => {
    expect(listSubmissionErrors(buildDraft(overrides), directory)[0].code).toBe(expectedCode);
  });

  test('the requester can be the attendant', () => {
    expect(listSubmissionErrors(buildDraft({ attendantId: requester.id }), directory)).toEqual([]);
  });
});
