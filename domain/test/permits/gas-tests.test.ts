import { getRetestTime, listGasBlockers, listInheritedGasBlockers } from '../../src/permits/gas-test-status';
import { addDuration, HOUR_MS, MINUTE_MS } from '../../src/time/instant';
import { NOW } from '../users/user-factory';
import { addGasTest, buildActivePermit, buildPermit } from './permit-factory';

function listBlockerCodes(permit, now = NOW) {
  return listGasBlockers(permit, now).map(({ code }) => code);
}

function isPassing(readings) {
  return addGasTest(buildPermit({ type: 'confined_space' }), readings).gasTests[0].passed;
}

describe('limits', () => {
  test.each([
    ['at_least_4', 0.5, true],
    ['at_least_4', 0.501, false],
    ['below_4', 0.2, true],
    ['below_4', 0.201, false],
  ])('with lelClass %s, flammablePct %d passes: %s', (lelClass, flammablePct, expected) => {
    expect(isPassing({ lelClass, flammablePct })).toBe(expected);
  });

  test.each([
    [0, false],
    [19.49, false],
    [19.5, true],
    [21, true],
    [21.01, false],
  ])('oxygenPct %d passes: %s', (oxygenPct, expected) => {
    expect(isPassing({ oxygenPct })).toBe(expected);
  });

  test.each(
    Object.entries({
      hydrogen_sulfide: 7,
      hydrogen_chloride: 4.9,
      hydrogen_cyanide: 0.8,
      phosphine: 0.2,
      hydrogen_bromide: 2.9,
      chlorine: 0.3,
      formaldehyde: 0.4,
      carbon_monoxide: 25,
      nitric_oxide: 8,
      carbon_dioxide: 9834,
      nitrogen_dioxide: 5.2,
      sulfur_dioxide: 3.7,
      carbon_disulfide: 3.1,
      benzene: 1.8,
      toluene: 26,
      xylene: 22,
      ammonia: 42,
      acetic_acid: 8,
      acetone: 186,
    }),
  )('%s passes up to %d ppm', (gas, limitPpm) => {
    expect(isPassing({ toxicReadings: [{ gas, ppm: limitPpm }] })).toBe(true);
    expect(isPassing({ toxicReadings: [{ gas, ppm: limitPpm + 0.01 }] })).toBe(false);
  });

  test('the lower flammable limit holds for later tests', () => {
    const permit = addGasTest(buildPermit(), { lelClass: 'below_4', flammablePct: 0.4 });

    expect(listBlockerCodes(addGasTest(permit, { flammablePct: 0.4 }))).toEqual(['gas_test_failed']);
  });

  test("a limit that falls below another point's reading suspends the work", () => {
    const permit = addGasTest(buildActivePermit(), { flammablePct: 0.4 });

    expect(addGasTest(permit, { lelClass: 'below_4', samplePoint: 'Drain' }).state).toBe('suspended');
  });
});

describe('required readings', () => {
  test.each([
    ['hot_work', ['gas_test_missing']],
    ['confined_space', ['gas_test_missing']],
    ['lifting', []],
  ])('%s without a test has the blockers %j', (type, expectedCodes) => {
    expect(listBlockerCodes(buildPermit({ type }))).toEqual(expectedCodes);
  });

  test('a failed test blocks a type that needs no test', () => {
    const permit = addGasTest(buildPermit({ type: 'excavation' }), { flammablePct: 2 });

    expect(listBlockerCodes(permit)).toEqual(['gas_test_failed']);
  });

  test.each([
    ['oxygen', { oxygenPct: null }],
    ['toxic', { toxicReadings: [] }],
  ])('a confined space test without %s is incomplete', (gas, readings) => {
    const permit = addGasTest(buildPermit({ type: 'confined_space' }), readings);

    expect(listGasBlockers(permit, NOW)).toMatchObject([{ missingGases: [gas] }]);
  });

  test('a retest must cover the gas that failed', () => {
    const permit = addGasTest(buildPermit(), { toxicReadings: [{ gas: 'chlorine', ppm: 5 }] });

    expect(listGasBlockers(addGasTest(permit), NOW)).toMatchObject([{ missingGases: ['chlorine'] }]);
  });
});

describe('sample points', () => {
  const failedPermit = addGasTest(buildPermit(), { samplePoint: 'Bottom', flammablePct: 1.2 });

  test('a pass at another point does not clear a failure', () => {
    expect(listBlockerCodes(addGasTest(failedPermit, { samplePoint: 'Top' }))).toEqual(['gas_test_failed']);
  });

  test('a pass at the same point clears a failure', () => {
    expect(listBlockerCodes(addGasTest(failedPermit, { samplePoint: 'Bottom' }))).toEqual([]);
  });

  test('a sample from before the failure does not clear it', () => {
    const permit = addGasTest(failedPermit, { samplePoint: 'Bottom', sampleAgeMinutes: 5 });

    expect(listBlockerCodes(permit)).toEqual(['gas_test_stale']);
  });

  test.each([
    ['Top', 1.2],
    ['Bottom', 0.1],
  ])('after a pass at %s, gasTestPct is %d', (samplePoint, expectedPct) => {
    expect(addGasTest(failedPermit, { samplePoint }).gasTestPct).toBe(expectedPct);
  });
});

describe('a chlorine failure that only the closed hot work recorded', () => {
  const closedPermit = addGasTest(buildPermit({ state: 'closed' }), { toxicReadings: [{ gas: 'chlorine', ppm: 2 }] });
  const toxicReadings = [{ gas: 'chlorine', ppm: 0 }];

  test.each([
    ['a later pass', 0, { toxicReadings }],
    ['a later pass without chlorine', 1, {}],
    ['a later pass at another point', 1, { toxicReadings, samplePoint: 'Top' }],
    ['a pass of an earlier sample', 1, { toxicReadings, sampleAgeMinutes: 5 }],
  ])('after %s, the confined space inherits %d blockers', (_name, expectedCount, readings) => {
    const permit = addGasTest(buildPermit({ type: 'confined_space' }), readings, addDuration(NOW, MINUTE_MS));

    expect(listInheritedGasBlockers(permit, closedPermit)).toHaveLength(expectedCount);
  });
});

describe('age', () => {
  test.each([
    [30 * MINUTE_MS, []],
    [30 * MINUTE_MS + 1, ['gas_test_stale']],
  ])('a test that is %d ms old gives the blockers %j', (ageMs, expectedCodes) => {
    expect(listBlockerCodes(addGasTest(buildPermit()), addDuration(NOW, ageMs))).toEqual(expectedCodes);
  });

  test('sampleAgeMinutes counts towards the age', () => {
    expect(listBlockerCodes(addGasTest(buildPermit(), { sampleAgeMinutes: 31 }))).toEqual(['gas_test_stale']);
  });

  test('a future capturedAt does not extend the validity', () => {
    expect(addGasTest(buildPermit(), { capturedAt: addDuration(NOW, HOUR_MS) }).gasTests[0].at).toBe(NOW);
  });

  test.each([
    ['a complete test', {}, 3],
    ['a test without oxygen', { oxygenPct: null }, 2],
    ['a test of another point', { samplePoint: 'Top' }, 2],
  ])('after %s in hour 1 (%j), the retest is due in hour %d', (_name, readings, expectedHour) => {
    const permit = addGasTest(buildActivePermit({ type: 'confined_space' }), readings, addDuration(NOW, HOUR_MS));

    expect(getRetestTime(permit, NOW)).toBe(addDuration(NOW, expectedHour * HOUR_MS));
  });
});
