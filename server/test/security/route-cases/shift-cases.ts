import { buildHandoverInput, createHandover } from '../../features/handovers/handover-fixtures';
import { createRound, recordResult, TEMPERATURE_CHECKPOINT } from '../../features/rounds/round-fixtures';
import { createArea } from '../security-fixtures';
import { allowInOwnPlant, listReadCases, MEMBERS, targetCollection, type RouteCase } from './route-case';

const INSPECTORS = ['assignee', 'supervisor'];

async function createCheckedRound(plant) {
  const { route, round } = await createRound(plant, { checkpoints: [TEMPERATURE_CHECKPOINT] });
  return recordResult(plant.worker, round, route.checkpoints[0], 80);
}

function targetRound(buildBody = (_round) => ({})) {
  return async (plant) => {
    const round = await createCheckedRound(plant);
    return { params: { id: round.id }, body: buildBody(round), participants: { assignee: plant.worker } };
  };
}

/** An area has one unaccepted handover per shift. */
async function createHandoverInNewArea(plant) {
  return createHandover(plant, { areaId: (await createArea(plant)).id });
}

export const SHIFT_CASES: RouteCase[] = [
  ...listReadCases('/rounds', createCheckedRound),
  { route: 'GET /results', allowed: allowInOwnPlant(MEMBERS), prepareRequest: targetCollection(createCheckedRound) },
  {
    route: 'POST /rounds/:id/results',
    allowed: INSPECTORS,
    prepareRequest: targetRound(({ results }) => ({ checkpointId: results[0].checkpointId, value: 81, scanned: true })),
  },
  { route: 'POST /rounds/:id/submit', allowed: INSPECTORS, prepareRequest: targetRound() },

  ...listReadCases('/handovers', createHandoverInNewArea),
  {
    route: 'GET /handovers/summary',
    allowed: MEMBERS,
    prepareRequest: (plant) => ({ query: { areaId: plant.area.id } }),
  },
  {
    route: 'POST /handovers',
    allowed: MEMBERS,
    prepareRequest: async (plant) => ({ body: buildHandoverInput(plant, { areaId: (await createArea(plant)).id }) }),
  },
  {
    route: 'POST /handovers/:id/accept',
    allowed: MEMBERS,
    prepareRequest: async (plant) => ({
      params: { id: (await createHandoverInNewArea(plant)).id },
      participants: { author: plant.worker },
    }),
  },
];
