import { PASSING_GAS_TEST } from '@plant-safety/domain/test/permits/permit-factory';
import {
  BRIEFING,
  buildPermitInput,
  CONTRACTOR,
  createActivePermit,
  createDraftPermit,
  createOccupiedPermit,
  createPendingPermit,
  createReadyPermit,
  REASON,
} from '../../features/permits/permit-fixtures';
import { listReadCases, MEMBERS, type RouteCase } from './route-case';

const REQUESTER = ['requester'];
const APPROVER = ['approver'];
// The approver of these permits is also a supervisor.
const REQUESTER_OR_SUPERVISOR = ['requester', 'supervisor', 'approver'];
const ALL_MEMBERS = [...MEMBERS, 'requester', 'approver'];

function targetPermit(createPermit, body = {}) {
  return async (plant) => {
    const { id, measures } = await createPermit(plant);
    const participants = { requester: plant.worker, approver: plant.admin };
    return { params: { id, measureId: measures[0].id }, body, participants };
  };
}

async function createSuspendedPermit(plant, suspender = plant.worker) {
  const permit = await createActivePermit(plant);
  return suspender.post(`/permits/${permit.id}/suspend`, REASON);
}

export const PERMIT_CASES: RouteCase[] = [
  ...listReadCases('/permits', createDraftPermit),
  {
    route: 'POST /permits',
    allowed: MEMBERS,
    prepareRequest: async (plant) => ({ body: await buildPermitInput(plant) }),
  },
  {
    route: 'PATCH /permits/:id',
    allowed: REQUESTER,
    prepareRequest: targetPermit(createDraftPermit, { location: 'Roof' }),
  },
  {
    route: 'PUT /permits/:id/measures/:measureId',
    allowed: REQUESTER,
    prepareRequest: targetPermit(createPendingPermit, { checked: true }),
  },
  {
    route: 'POST /permits/:id/gas-tests',
    allowed: ALL_MEMBERS,
    prepareRequest: targetPermit(createPendingPermit, PASSING_GAS_TEST),
  },
  {
    route: 'POST /permits/:id/entries',
    allowed: ALL_MEMBERS,
    prepareRequest: targetPermit(createOccupiedPermit, { ...CONTRACTOR, direction: 'out' }),
  },
  { route: 'POST /permits/:id/submit', allowed: REQUESTER, prepareRequest: targetPermit(createDraftPermit) },
  { route: 'POST /permits/:id/approve', allowed: APPROVER, prepareRequest: targetPermit(createPendingPermit) },
  { route: 'POST /permits/:id/reject', allowed: APPROVER, prepareRequest: targetPermit(createPendingPermit, REASON) },
  {
    route: 'POST /permits/:id/cancel',
    allowed: REQUESTER_OR_SUPERVISOR,
    prepareRequest: targetPermit(createPendingPermit),
  },
  { route: 'POST /permits/:id/start', allowed: REQUESTER, prepareRequest: targetPermit(createReadyPermit, BRIEFING) },
  {
    route: 'POST /permits/:id/suspend',
    allowed: ALL_MEMBERS,
    prepareRequest: targetPermit(createActivePermit, REASON),
  },
  {
    route: 'POST /permits/:id/release',
    allowed: APPROVER,
    prepareRequest: targetPermit((plant) => createSuspendedPermit(plant, plant.admin)),
  },
  { route: 'POST /permits/:id/resume', allowed: REQUESTER, prepareRequest: targetPermit(createSuspendedPermit) },
  {
    route: 'POST /permits/:id/close',
    allowed: REQUESTER_OR_SUPERVISOR,
    prepareRequest: targetPermit(createActivePermit),
  },
];
