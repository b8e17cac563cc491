import { IMPORT_KINDS } from '@plant-safety/domain/imports/import-schema';
import { DAY_MS } from '@plant-safety/domain/time/instant';
import fc from 'fast-check';
import sharp from 'sharp';
import { setUpServer } from '../support/server-setup';
import { generateCorruptContent, generateMutation } from './input-arbitraries';
import { CASES_BY_FEATURE } from './route-cases/case-tables';
import { sendRouteRequest } from './route-requests';
import { addMembersByRole, createPopulatedPlant } from './security-fixtures';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 8),
  // A request changes its record, so shrinking cannot repeat it.
  endOnFailure: true,
};
const ROUTE_CASES = Object.values(CASES_BY_FEATURE).flat();

jest.setTimeout(60_000 + 1000 * PROPERTY_OPTIONS.numRuns);

const server = setUpServer({ rateLimits: { MAX_REGISTRATIONS_PER_HOUR: 1_000_000, MAX_JOINS_PER_HOUR: 1_000_000 } });
let plant;
let actors;
let idsByType;
let openApiPaths;

beforeAll(async () => {
  plant = await createPopulatedPlant(server);
  actors = await addMembersByRole(plant);
  await createPopulatedPlant(server);
  const rows = await server.queryDatabase(
    'select record_type, array_agg(record_id order by revision) as ids from changes group by record_type order by 1',
  );
  idsByType = Object.fromEntries(rows.map((row) => [row.record_type, row.ids]));
  openApiPaths = (await server.anonymous.get('/openapi.json')).paths;
});

/** The part of the request that carries the route's input, with its schema. */
function getInputSchema(route) {
  const [method, path] = route.split(' ');
  const { requestBody, parameters = [] } = openApiPaths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  const bodySchema = requestBody?.content['application/json']?.schema;
  if (bodySchema) return { part: 'body', schema: bodySchema };
  const fields = parameters.filter((parameter) => parameter.in === 'query').map(({ name, schema }) => [name, schema]);
  return { part: 'query', schema: { properties: { unknownField: {}, ...Object.fromEntries(fields) } } };
}

test.each(ROUTE_CASES.map((routeCase, index) => [routeCase.route, routeCase, index]))(
  'no mutation of a valid request to %s causes a server error',
  async (route, { allowed, prepareRequest = () => ({}), prepareClient = (user) => user }, caseIndex) => {
    const { part, schema } = getInputSchema(route);
    let request;

    const property = fc.asyncProperty(generateMutation(schema, idsByType), async (mutation) => {
      request ??= await prepareRequest(plant, server);
      const client = await prepareClient({ ...actors, ...request.participants }[allowed[0]], server);
      const response = await sendRouteRequest(client, route, { ...request, [part]: { ...request[part], ...mutation } });
      expect(response.status).toBeLessThan(500);
      if (response.status === 200 && !route.startsWith('GET')) request = undefined;
    });

    // Routes share schemas, so one seed would give them the same mutations.
    await fc.assert(property, { ...PROPERTY_OPTIONS, seed: PROPERTY_OPTIONS.seed * 1000 + caseIndex });
  },
);

test.each(['jpeg', 'png'])('no corrupt %s image causes a server error', async (format) => {
  const image = await sharp({ create: { width: 16, height: 16, channels: 3, background: 'red' } })
    .toFormat(format)
    .toBuffer();

  const property = fc.asyncProperty(generateCorruptContent(image), async (content) =>
    expect((await plant.worker.sendFile('/files', content)).status).toBeLessThan(500),
  );

  await fc.assert(property, PROPERTY_OPTIONS);
});

describe.each(['csv', 'xlsx'])('a corrupt %s file', (format) => {
  test.each(IMPORT_KINDS)('causes no server error in an import of %s', async (kind) => {
    const template = await plant.admin.get(`/imports/${kind}/template?format=${format}`);

    const property = fc.asyncProperty(generateCorruptContent(template), async (content) =>
      expect((await plant.admin.sendFile(`/imports/${kind}`, content)).status).toBeLessThan(500),
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('the values that the mutations stored', () => {
  const collectionCases = ROUTE_CASES.filter(({ route }) => /^GET [^:]+$/.test(route));

  test.each(collectionCases.map(({ route }) => route))('do not break %s', async (route) => {
    const query = { limit: 1000, areaId: plant.area.id, from: '1900-01-01' };

    expect((await sendRouteRequest(plant.admin, route, { query })).status).toBeLessThan(500);
  });

  test('do not break the jobs', async () => {
    await expect(server.advanceTimeAndRunJobs(2 * DAY_MS)).resolves.toBeUndefined();
  });
});
