import { ROLES } from '@plant-safety/domain/users/user-schema';
import { setUpServer } from '../support/server-setup';
import { CASES_BY_FEATURE } from './route-cases/case-tables';
import { sendRouteRequest } from './route-requests';
import { addMembersByRole, createPopulatedPlant } from './security-fixtures';

const CONFIDENTIAL_NAME = 'Confidential name';

const registeredRoutes = [];
const server = setUpServer({
  async registerPlugins(app) {
    app.addHook('onRoute', ({ method, url }) => {
      // Fastify derives a HEAD route with the same handler from each GET route.
      if (method !== 'HEAD') registeredRoutes.push(`${method} ${url}`);
    });
  },
});
let plant;
let commonActors;

beforeAll(async () => {
  plant = await createPopulatedPlant(server);
  await plant.admin.patch(`/areas/${plant.area.id}`, { name: CONFIDENTIAL_NAME });
  await plant.worker.patch('/me', { name: CONFIDENTIAL_NAME });
  commonActors = {
    ...(await addMembersByRole(plant)),
    foreignAdmin: (await server.createPlant()).admin,
    nonMember: await server.registerUser(),
    deactivated: await plant.addMember({ roles: ROLES }),
    anonymous: server.anonymous,
  };
  await plant.admin.post(`/users/${commonActors.deactivated.id}/deactivate`);
});

function getExpectedOutcome({ allowed, deniedStatus = 403, foreignStatus = 404 }, actorName) {
  if (allowed.includes(actorName)) return 200;
  return { anonymous: 401, deactivated: 401, nonMember: 403, foreignAdmin: foreignStatus }[actorName] ?? deniedStatus;
}

function containsPlantData(body) {
  const text = Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body);
  return [plant.id, plant.area.id, plant.worker.id, CONFIDENTIAL_NAME].some((value) => text.includes(value));
}

/** The response's status, or `leak` when another plant's admin receives this plant's data. */
async function getOutcome({ route, allowed, prepareClient }, request, actorName) {
  const actor = { ...commonActors, ...request.participants }[actorName];
  const client = prepareClient && allowed.includes(actorName) ? await prepareClient(actor, server) : actor;
  const { status, body } = await sendRouteRequest(client, route, request);
  if (actorName !== 'foreignAdmin' || allowed.includes('anonymous')) return status;
  // A user of another plant is as unknown as its records, but the error names the field.
  if (['inactive_user', 'ineligible_approver'].includes(body.code)) return 404;
  return status === 200 && containsPlantData(body) ? 'leak' : status;
}

test('every registered route has an expectation', () => {
  const expectedRoutes = Object.values(CASES_BY_FEATURE).flatMap((cases) => cases.map(({ route }) => route));

  expect([...new Set(expectedRoutes)].sort()).toEqual(registeredRoutes.sort());
});

describe.each(Object.entries(CASES_BY_FEATURE))('%s', (_feature, routeCases) => {
  const rows = routeCases.map((routeCase) => [routeCase.route, routeCase.allowed.join(', '), routeCase]);

  test.each(rows)('%s allows only %s', async (_route, _allowed, routeCase) => {
    const { allowed, prepareRequest = () => ({}) } = routeCase;
    let request = await prepareRequest(plant, server);
    const deniedNames = Object.keys({ ...commonActors, ...request.participants }).filter(
      (name) => !allowed.includes(name),
    );
    // The first allowed actor repeats the denied request, which shows that it was valid.
    const actorNames = [...deniedNames, ...allowed];

    const outcomes = {};
    for (const actorName of actorNames) {
      const followsWrite = allowed.indexOf(actorName) > 0 && !routeCase.route.startsWith('GET');
      if (followsWrite) request = await prepareRequest(plant, server);
      outcomes[actorName] = await getOutcome(routeCase, request, actorName);
    }

    expect(outcomes).toEqual(Object.fromEntries(actorNames.map((name) => [name, getExpectedOutcome(routeCase, name)])));
  });
});
