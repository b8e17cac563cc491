import { getFailure, listStatuses } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { recordResult } from '../rounds/round-fixtures';
import {
  buildCardInput,
  createLinkedRound,
  createProcessCard,
  reviseFirstParameter,
  TEMPERATURE_PARAMETER,
} from './process-card-fixtures';

const server = setUpServer();
let plant;
beforeEach(async () => {
  plant = await server.createPlant();
});

test('a worker reads the card that the response described', async () => {
  const card = await createProcessCard(plant);

  expect((await plant.worker.get('/process-cards')).items).toEqual([card]);
});

test('a supervisor cannot create a card', async () => {
  const supervisor = await plant.addMember({ roles: ['supervisor'] });

  expect(await getFailure(supervisor, '/process-cards', buildCardInput(plant))).toBe('403 forbidden');
});

test.each(['', '/revisions', '/trends'])('another plant cannot read /process-cards/:id%s', async (suffix) => {
  const card = await createProcessCard(plant);
  const otherPlant = await server.createPlant();

  expect(await getFailure(otherPlant.admin, `/process-cards/${card.id}${suffix}`, {}, 'GET')).toBe('404 not_found');
});

test.each([
  [{ min: null, max: null }, '400 limit_required'],
  [{ min: 101 }, '400 max_below_min'],
  [{ response: ' ' }, '400 invalid_input'],
])('a parameter with %j gives %s', async (fields, expectedFailure) => {
  const input = buildCardInput(plant, { parameters: [{ ...TEMPERATURE_PARAMETER, ...fields }] });

  expect(await getFailure(plant.admin, '/process-cards', input)).toBe(expectedFailure);
});

test("a card cannot take another card's parameter id", async () => {
  const { parameters } = await createProcessCard(plant);

  expect(await getFailure(plant.admin, '/process-cards', buildCardInput(plant, { parameters }))).toBe(
    '409 duplicate_id',
  );
});

describe('revision', () => {
  let card, path;
  beforeEach(async () => {
    card = await createProcessCard(plant);
    path = `/process-cards/${card.id}`;
  });

  test('it keeps its author, reason and changes', async () => {
    await reviseFirstParameter(plant, card, { max: 90 });

    expect(await plant.worker.get(`${path}/revisions`)).toMatchObject([
      {
        version: 2,
        userId: plant.admin.id,
        reason: 'New catalyst',
        changes: [{ kind: 'changed', parameter: { max: 90 }, previousParameter: { max: 100 } }],
      },
      { version: 1, reason: null, changes: [{ kind: 'added' }, { kind: 'added' }] },
    ]);
  });

  test('it needs a reason', async () => {
    expect(await getFailure(plant.admin, path, { name: 'Stage 2' }, 'PATCH')).toBe('400 invalid_input');
  });

  test('an archived card refuses it', async () => {
    await plant.admin.post(`${path}/archive`);

    expect(await getFailure(plant.admin, path, { reason: 'Review' }, 'PATCH')).toBe('409 invalid_state');
  });

  test('one of two concurrent revisions of the same version succeeds', async () => {
    const reviseCard = () => plant.admin.sendRequest('PATCH', path, { reason: 'Review', version: 1 });

    expect(await listStatuses([reviseCard(), reviseCard()])).toEqual([200, 409]);
  });
});

describe('trend of a reading of 95 °C', () => {
  async function getTrendAfterRevision(fields) {
    const { card, route, round } = await createLinkedRound(plant);
    await recordResult(plant.worker, round, route.checkpoints[0], 95);
    await reviseFirstParameter(plant, card, fields);
    return (await plant.worker.get(`/process-cards/${card.id}/trends`))[0];
  }

  test('it is judged against the current range', async () => {
    expect(await getTrendAfterRevision({ max: 90 })).toMatchObject({
      max: 90,
      abnormal: true,
      points: [{ value: 95 }],
    });
  });

  test('it is empty after a change of unit', async () => {
    expect(await getTrendAfterRevision({ unit: 'K', min: 333, max: 373 })).toMatchObject({
      abnormal: false,
      points: [],
    });
  });
});
