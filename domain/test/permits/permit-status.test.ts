import { permitInputSchema } from '../../src/permits/permit-inputs';
import { recordEntry } from '../../src/permits/permit-observations';
import {
  getEffectiveState,
  isPermitUnclosed,
  listOccupants,
  listOverlappingPermits,
} from '../../src/permits/permit-status';
import { listStartBlockers } from '../../src/permits/start-blockers';
import { addDuration, HOUR_MS } from '../../src/time/instant';
import { buildCertificate } from '../certificates/certificate-factory';
import { NOW } from '../users/user-factory';
import {
  buildActivePermit,
  buildPermit,
  buildPermitContext,
  buildPermitInput,
  END_AT,
  requester,
  toGroup,
} from './permit-factory';

function listBlockerCodes(overrides, facts = {}) {
  const group = toGroup(buildPermit({ type: 'blinding', ...overrides }));
  return listStartBlockers(group, buildPermitContext(requester, facts)).map(({ code }) => code);
}

describe('window', () => {
  test.each([
    [0, false],
    [1, true],
    [8 * HOUR_MS, true],
    [8 * HOUR_MS + 1, false],
  ])('a duration of %d ms is valid: %s', (durationMs, expected) => {
    expect(permitInputSchema.safeParse(buildPermitInput({ endAt: addDuration(NOW, durationMs) })).success).toBe(
      expected,
    );
  });

  test.each([
    [addDuration(NOW, -1), ['window_not_open']],
    [NOW, []],
    [addDuration(END_AT, -1), []],
    [END_AT, ['window_ended']],
  ])('a start at %s has the blockers %j', (now, expectedCodes) => {
    expect(listBlockerCodes({}, { now })).toEqual(expectedCodes);
  });

  test.each(['pending', 'approved', 'active', 'suspended'])('state %s ends exactly at endAt', (state) => {
    expect(getEffectiveState({ state, endAt: END_AT }, addDuration(END_AT, -1))).toBe(state);
    expect(getEffectiveState({ state, endAt: END_AT }, END_AT)).toBe('expired');
  });

  test('started work stays unclosed after endAt', () => {
    expect(isPermitUnclosed(buildActivePermit(), END_AT)).toBe(true);
  });

  test('a permit that expires before its start needs no close-out', () => {
    expect(isPermitUnclosed(buildPermit(), END_AT)).toBe(false);
  });
});

describe('certificates', () => {
  test.each([
    ['2027-01-12', []],
    ['2027-01-11', ['certificate_expired']],
  ])("on 2027-01-12 a contractor's expiry date %s gives %j", (certificateExpiresOn, expectedCodes) => {
    expect(listBlockerCodes({ workers: [{ name: 'Ma Jun', userId: null, certificateExpiresOn }] })).toEqual(
      expectedCodes,
    );
  });

  test("a date on the permit does not override a member's expired certificate", () => {
    const workers = [{ name: 'Li Wei', userId: requester.id, certificateExpiresOn: '2030-01-01' }];
    const certificates = [buildCertificate({ holderId: requester.id, expiresOn: '2027-01-11' })];

    expect(listBlockerCodes({ workers }, { certificates })).toEqual(['certificate_expired']);
  });
});

describe('overlapping work', () => {
  const permit = buildPermit();

  test.each([
    ['an intersecting window', { startAt: addDuration(END_AT, -1), endAt: addDuration(END_AT, HOUR_MS) }, 1],
    ['an adjacent window', { startAt: END_AT, endAt: addDuration(END_AT, HOUR_MS) }, 0],
    ['state draft', { state: 'draft' }, 0],
    ['another area', { areaId: 'other' }, 0],
  ])('a permit with %s (%j) counts %d times', (_name, overrides, expectedCount) => {
    const otherPermit = buildPermit({ areaId: permit.areaId, ...overrides });

    expect(listOverlappingPermits(permit, [permit, otherPermit], NOW)).toHaveLength(expectedCount);
  });
});

test('an exit that arrives late does not cancel a later entry', () => {
  const context = buildPermitContext();
  const permit = recordEntry(
    buildActivePermit({ type: 'confined_space' }),
    { name: 'Ma Jun', direction: 'in' },
    context,
  );
  const lateExit = { name: 'Ma Jun', direction: 'out', capturedAt: addDuration(NOW, -1) };

  expect(listOccupants(recordEntry(permit, lateExit, context))).toHaveLength(1);
});
