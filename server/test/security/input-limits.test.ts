import { buildRouteInput, TEMPERATURE_CHECKPOINT } from '../features/rounds/round-fixtures';
import { getFailure } from '../support/api-queries';
import { setUpServer } from '../support/server-setup';

const server = setUpServer();
let plant;
beforeAll(async () => {
  plant = await server.createPlant();
});

function hasBound(schema) {
  if (schema.enum) return true;
  if (schema.type === 'string') return ['maxLength', 'pattern', 'format'].some((keyword) => keyword in schema);
  if (schema.type === 'array') return 'maxItems' in schema;
  if (schema.type === 'number' || schema.type === 'integer') return 'minimum' in schema && 'maximum' in schema;
  return true;
}

function listUnboundedFields(schema, path) {
  const { properties = {}, items, anyOf = [] } = schema;
  return [
    ...(hasBound(schema) ? [] : [path]),
    ...Object.entries(properties).flatMap(([name, field]) => listUnboundedFields(field, `${path} ${name}`)),
    ...(items ? [items] : anyOf).flatMap((option) => listUnboundedFields(option, path)),
  ];
}

test('every string, list and number of every request body has a bound', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');

  const unboundedFields = Object.entries(paths).flatMap(([path, operations]) =>
    Object.values(operations).flatMap(({ requestBody }) =>
      listUnboundedFields(requestBody?.content['application/json']?.schema ?? {}, path),
    ),
  );

  expect(unboundedFields).toEqual([]);
});

test('a route with the maximum number of checkpoints is accepted', async () => {
  const input = buildRouteInput(plant, { checkpoints: Array(200).fill(TEMPERATURE_CHECKPOINT) });

  expect((await plant.admin.post('/routes', input)).checkpoints).toHaveLength(200);
});

test('an overlong list is refused without an error for each item', async () => {
  const input = { roles: Array(400_000).fill(0) };

  const { body } = await plant.admin.sendRequest('PATCH', `/users/${plant.worker.id}`, input);

  expect(body.details).toEqual([{ path: 'roles', code: 'invalid_input' }]);
});

test('a deeply nested body is refused', async () => {
  const body = '['.repeat(200_000) + ']'.repeat(200_000);

  const response = await fetch(`${server.url}/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });

  expect(response.status).toBe(400);
});

describe('a time zone that Intl accepts and PostgreSQL lacks', () => {
  const input = { name: 'West Plant', timeZone: 'US/Pacific-New' };

  test('is refused for a new plant', async () => {
    expect(await getFailure(await server.registerUser(), '/plants', input)).toBe('400 invalid_time_zone');
  });

  test('is refused in an update', async () => {
    expect(await getFailure(plant.admin, `/plants/${plant.id}`, input, 'PATCH')).toBe('400 invalid_time_zone');
  });
});
