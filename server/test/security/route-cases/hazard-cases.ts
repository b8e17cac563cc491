import {
  buildHazardInput,
  createAssignedHazard,
  createFixedHazard,
  DUE_AT,
  reportHazard,
} from '../../features/hazards/hazard-fixtures';
import { addWorker } from '../security-fixtures';
import { listReadCases, MEMBERS, type RouteCase } from './route-case';

const HAZARD_MANAGERS = ['supervisor', 'ehs'];
const NOTE = { note: 'Checked on site' };

function targetHazard(createHazard, buildBody = (_plant) => ({})) {
  return async (plant, server) => {
    const reporter = await addWorker(plant, server);
    const { id } = await createHazard(plant, { reporter });
    return { params: { id }, body: buildBody(plant), participants: { reporter, assignee: plant.worker } };
  };
}

export const HAZARD_CASES: RouteCase[] = [
  ...listReadCases('/hazards', reportHazard),
  { route: 'POST /hazards', allowed: MEMBERS, prepareRequest: (plant) => ({ body: buildHazardInput(plant) }) },
  {
    route: 'POST /hazards/:id/assign',
    allowed: HAZARD_MANAGERS,
    prepareRequest: targetHazard(reportHazard, (plant) => ({ assigneeId: plant.worker.id, dueAt: DUE_AT })),
  },
  {
    route: 'POST /hazards/:id/regrade',
    allowed: HAZARD_MANAGERS,
    prepareRequest: targetHazard(reportHazard, () => ({ ...NOTE, grade: 'major' })),
  },
  {
    route: 'POST /hazards/:id/reject',
    allowed: HAZARD_MANAGERS,
    prepareRequest: targetHazard(reportHazard, () => NOTE),
  },
  { route: 'POST /hazards/:id/start', allowed: ['assignee'], prepareRequest: targetHazard(createAssignedHazard) },
  {
    route: 'POST /hazards/:id/complete',
    allowed: ['assignee'],
    prepareRequest: targetHazard(createAssignedHazard, () => NOTE),
  },
  {
    route: 'POST /hazards/:id/verify',
    allowed: ['reporter', 'supervisor'],
    prepareRequest: targetHazard(createFixedHazard, () => ({ accepted: true })),
  },
];
