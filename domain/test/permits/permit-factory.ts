import { randomUUID } from 'node:crypto';
import { createDraft } from '../../src/permits/permit-drafts';
import { recordGasTest } from '../../src/permits/permit-observations';
import { addDuration, HOUR_MS } from '../../src/time/instant';
import { toLocalDate } from '../../src/time/plant-time';
import { buildContext, buildUser, NOW, PLANT_ID } from '../users/user-factory';

const AREA_ID = randomUUID();

export const END_AT = addDuration(NOW, 4 * HOUR_MS);

export const PASSING_GAS_TEST = {
  flammablePct: 0.1,
  lelClass: 'at_least_4',
  oxygenPct: 20.9,
  toxicReadings: [{ gas: 'hydrogen_sulfide', ppm: 0 }],
};

export const requester = buildUser();
export const attendant = buildUser();
export const supervisor = buildUser({ roles: ['supervisor'] });
export const officer = buildUser({ roles: ['ehs'] });
export const manager = buildUser({ roles: ['admin'] });

/** A context that every permit function accepts. */
export function buildPermitContext(actor = requester, { now = NOW, ...overrides } = {}) {
  const plant = { id: PLANT_ID, timeZone: 'Asia/Shanghai', holidayDates: ['2027-02-05'], plantManagerId: manager.id };
  return {
    ...buildContext(actor, now),
    plant,
    users: [requester, attendant, supervisor, officer, manager],
    today: toLocalDate(now, plant.timeZone),
    certificates: [],
    closedWorkOrderIds: [],
    generateId: randomUUID,
    getMeasureText: (key) => key,
    ...overrides,
  };
}

export function buildPermitInput(overrides = {}) {
  return {
    type: 'hot_work',
    hotWorkZone: 'other',
    description: 'Weld a bracket',
    location: 'Pipe rack',
    areaId: AREA_ID,
    startAt: NOW,
    endAt: END_AT,
    approverIds: [supervisor.id],
    attendantId: attendant.id,
    ...overrides,
  };
}

export function buildDraft(inputOverrides = {}) {
  return createDraft(buildPermitInput(inputOverrides), 'PTW-0001', buildPermitContext());
}

export function toGroup(permit, linkedPermit = null) {
  return { permit, linkedPermit };
}

export function addGasTest(permit, overrides = {}, now = NOW) {
  return recordGasTest(toGroup(permit), { ...PASSING_GAS_TEST, ...overrides }, buildPermitContext(attendant, { now }))
    .permit;
}

/** Approved, with every measure checked and no gas test. */
export function buildPermit({ type = 'hot_work', ...overrides } = {}) {
  const draft = buildDraft({ type });
  return {
    ...draft,
    state: 'approved',
    approvals: [{ userId: supervisor.id, decision: 'approved', note: null, at: NOW }],
    measures: draft.measures.map((measure) => ({ ...measure, checked: true })),
    ...overrides,
  };
}

export function buildActivePermit(overrides = {}) {
  return addGasTest(buildPermit({ state: 'active', startedAt: NOW, ...overrides }));
}
