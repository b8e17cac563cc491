import fc from 'fast-check';
import { DomainError } from '../../src/errors/domain-errors';
import { approvePermit, cancelPermit, rejectPermit, releasePermit } from '../../src/permits/permit-decisions';
import { linkPermits, submitPermit, updateDraft } from '../../src/permits/permit-drafts';
import { checkMeasure } from '../../src/permits/permit-measures';
import { recordEntry, recordGasTest } from '../../src/permits/permit-observations';
import { transferPermit } from '../../src/permits/permit-transfer';
import { closePermit, resumePermit, startPermit, suspendPermit } from '../../src/permits/permit-transitions';
import { addDuration, MINUTE_MS } from '../../src/time/instant';
import { NOW } from '../users/user-factory';
import {
  attendant,
  buildDraft,
  buildPermitContext,
  manager,
  officer,
  requester,
  supervisor,
  toGroup,
} from './permit-factory';

const PARAMETERS = { seed: 30871, numRuns: 600 };
const USERS = { requester, attendant, supervisor, officer, manager };
const USER_NAMES = Object.keys(USERS);
const REASON = { note: 'Reason' };

/** Favours `usualValues`, without which few sequences would reach state active. */
function createBiasedArbitrary(usualValues, rareValues) {
  return fc.oneof({ arbitrary: fc.constantFrom(...usualValues), weight: 12 }, fc.constantFrom(...rareValues));
}

function checkAllMeasures(group, { isConfirmed }, context) {
  const applyCheck = (permit, { id }, index) =>
    checkMeasure(permit, id, { checked: isConfirmed || index > 0 }, context);
  return { ...group, permit: group.permit.measures.reduce(applyCheck, group.permit) };
}

const TRANSITIONS = {
  check: checkAllMeasures,
  edit: (group, { otherUserName }, context) => updateDraft(group, { approverIds: [USERS[otherUserName].id] }, context),
  submit: (group, _step, context) => submitPermit(group, { includeLinked: true }, context),
  approve: (group, _step, context) => approvePermit(group, {}, context),
  reject: (group, _step, context) => rejectPermit(group, REASON, context),
  cancel: (group, _step, context) => cancelPermit(group, {}, context),
  test: (group, { gasTest }, context) => recordGasTest(group, gasTest, context),
  start: (group, { isConfirmed }, context) => startPermit(group, { briefingConfirmed: isConfirmed }, context),
  suspend: (group, _step, context) => suspendPermit(group, REASON, context),
  release: (group, _step, context) => releasePermit(group, {}, context),
  resume: (group, _step, context) => resumePermit(group, {}, context),
  close: (group, _step, context) => closePermit(group, {}, context),
  enter: (group, _step, context) => ({
    ...group,
    permit: recordEntry(group.permit, { name: 'Ma Jun', direction: 'in' }, context),
  }),
  transfer: (group, { otherUserName }, context) => transferPermit(group, officer.id, USERS[otherUserName].id, context),
};

function createStepArbitrary(actions, usualActorNames) {
  return fc.record({
    action: fc.constantFrom(...actions),
    actorName: createBiasedArbitrary(usualActorNames, USER_NAMES),
    otherUserName: fc.constantFrom(...USER_NAMES),
    targetsLinked: fc.boolean(),
    isConfirmed: createBiasedArbitrary([true], [false]),
    isCertificateValid: createBiasedArbitrary([true], [false]),
    delayMinutes: createBiasedArbitrary([0], [1, 5, 15, 31]),
    gasTest: fc.record({
      flammablePct: createBiasedArbitrary([0, 0.2], [0.21, 0.5, 0.51]),
      lelClass: createBiasedArbitrary(['at_least_4'], ['below_4']),
      oxygenPct: createBiasedArbitrary([19.5, 21], [null, 19.4, 21.1]),
      toxicReadings: createBiasedArbitrary(
        [[{ gas: 'hydrogen_sulfide', ppm: 7 }]],
        [[], [{ gas: 'hydrogen_sulfide', ppm: 7.1 }]],
      ),
      samplePoint: fc.constantFrom(null, 'Bottom'),
      sampleAgeMinutes: createBiasedArbitrary([0], [29, 31]),
      includeLinked: createBiasedArbitrary([true], [false]),
    }),
  });
}

const scenarioArbitrary = fc.record({
  types: fc.constantFrom(['hot_work'], ['confined_space'], ['hot_work', 'confined_space']),
  steps: fc.array(
    fc.oneof(
      {
        arbitrary: createStepArbitrary(['check', 'submit', 'test', 'test', 'start', 'resume'], ['requester']),
        weight: 60,
      },
      { arbitrary: createStepArbitrary(['approve', 'approve', 'release'], ['supervisor', 'officer']), weight: 30 },
      { arbitrary: createStepArbitrary(['suspend', 'enter'], USER_NAMES), weight: 8 },
      { arbitrary: createStepArbitrary(['edit', 'reject', 'cancel', 'close', 'transfer'], USER_NAMES), weight: 2 },
    ),
    { maxLength: 250, size: 'max' },
  ),
});

function createDrafts(types) {
  const startAt = addDuration(NOW, 20 * MINUTE_MS);
  const workers = [{ name: 'Ma Jun', certificateExpiresOn: '2027-01-12' }];
  const drafts = types.map((type) =>
    buildDraft({ type, startAt, workers, hotWorkZone: 'hazardous_area', approverIds: [supervisor.id, officer.id] }),
  );
  return drafts.length === 1 ? drafts : Object.values(linkPermits(drafts[0], drafts[1], buildPermitContext()));
}

/** Returns the permits before and after each step that the rules accept. */
function runScenario({ types, steps }) {
  const results = [];
  let permits = createDrafts(types);
  let now = NOW;
  for (const step of steps) {
    now = addDuration(now, step.delayMinutes * MINUTE_MS);
    const context = buildPermitContext(USERS[step.actorName], {
      now,
      today: step.isCertificateValid ? '2027-01-12' : '2027-01-13',
    });
    const previousPermits = step.targetsLinked ? [...permits].reverse() : permits;
    try {
      const { permit, linkedPermit } = TRANSITIONS[step.action](toGroup(...previousPermits), step, context);
      permits = linkedPermit ? [permit, linkedPermit] : [permit];
      results.push({ step, now, previousPermits, permits });
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
    }
  }
  return results;
}

/** Restates the gas rules without the production code. */
function hasSafeAtmosphere({ type, gasTests }, now) {
  const flammableLimit = gasTests.some(({ lelClass }) => lelClass === 'below_4') ? 0.2 : 0.5;
  const lastTests = gasTests.filter(
    (gasTest) => gasTest === gasTests.findLast(({ samplePoint }) => samplePoint === gasTest.samplePoint),
  );
  const isSafeTest = ({ flammablePct, oxygenPct, toxicReadings, at }) =>
    flammablePct <= flammableLimit &&
    (oxygenPct === null ? type === 'hot_work' : oxygenPct >= 19.5 && oxygenPct <= 21) &&
    (toxicReadings.length === 0 ? type === 'hot_work' : toxicReadings[0].ppm <= 7) &&
    Date.parse(now) - Date.parse(at) <= 30 * MINUTE_MS;
  return lastTests.length > 0 && lastTests.every(isSafeTest);
}

function listViolatedRules(permit, step, now) {
  const { history, approvals } = permit;
  const suspensionIndex = history.findLastIndex(
    ({ action, userId }) => action === 'suspended' && userId !== requester.id,
  );
  const requiredApproverIds = [
    ...permit.approverIds,
    supervisor.id,
    ...(permit.type === 'hot_work' ? [officer.id] : []),
  ];
  const rules = {
    requester: step.actorName === 'requester',
    briefing: step.action === 'resume' || (step.action === 'start' && step.isConfirmed),
    approvals: requiredApproverIds.every((id) =>
      approvals.some(({ userId, decision }) => userId === id && decision === 'approved'),
    ),
    window: now >= permit.startAt && now < permit.endAt,
    measures: permit.measures.every(({ checked }) => checked),
    certificate: step.isCertificateValid,
    gas: hasSafeAtmosphere(permit, now),
    release: suspensionIndex <= history.findLastIndex(({ action }) => action === 'released'),
  };
  return Object.keys(rules).filter((name) => !rules[name]);
}

test('no sequence of actions reaches state active with a blocker or without an approval', () => {
  const activationCounts = { start: 0, resume: 0 };
  const property = fc.property(scenarioArbitrary, (scenario) => {
    for (const { step, now, previousPermits, permits } of runScenario(scenario)) {
      const activatedPermits = permits.filter(
        ({ state }, index) => state === 'active' && previousPermits[index].state !== 'active',
      );
      for (const permit of activatedPermits) {
        activationCounts[step.action] += 1;
        expect(listViolatedRules(permit, step, now)).toEqual([]);
      }
    }
  });
  fc.assert(property, PARAMETERS);

  // The property would hold trivially if the sequences never activated a permit.
  expect(Math.min(activationCounts.start, activationCounts.resume)).toBeGreaterThan(100);
});

test('hot work inside a vessel is active only while its confined space is', () => {
  const property = fc.property(scenarioArbitrary, ({ steps }) => {
    const activeTypeLists = runScenario({ types: ['hot_work', 'confined_space'], steps }).map(({ permits }) =>
      permits
        .filter(({ state }) => state === 'active')
        .map(({ type }) => type)
        .join(),
    );

    expect(activeTypeLists).not.toContain('hot_work');
  });
  fc.assert(property, { ...PARAMETERS, numRuns: 200 });
});
