import { reportHazard } from '../features/hazards/hazard-fixtures';
import { getFailure } from '../support/api-queries';
import { setUpServer } from '../support/server-setup';

const server = setUpServer();

describe('filters', () => {
  let plant;
  beforeAll(async () => {
    plant = await server.createPlant();
    await reportHazard(plant, { title: 'P-101A', capturedAt: '2027-01-10T23:59:59+08:00' });
    await reportHazard(plant, { title: '100%', capturedAt: '2027-01-11T00:00:00+08:00', grade: 'major' });
    await reportHazard(plant, { title: '苯储罐', capturedAt: '2027-01-12T00:00:00+08:00' });
  });

  test.each([
    ['limit=2', ['苯储罐', '100%']],
    ['grade=major', ['100%']],
    ['state=closed,rejected', []],
    ['from=2027-01-11&to=2027-01-11', ['100%']],
    ['to=2027-01-10T15:59:59Z', ['P-101A']],
    ['search=p101a', ['P-101A']],
    ['search=Ｐ１０１', ['P-101A']],
    ['search=储罐', ['苯储罐']],
    ['search=%25', ['100%']],
    ["search=' or true --", []],
  ])('%s returns %j', async (query, expectedTitles) => {
    const { items } = await plant.worker.get(`/hazards?${query}`);

    expect(items.map(({ title }) => title)).toEqual(expectedTitles);
  });

  test.each(['limit=0', 'limit=1001', 'limit=x', 'cursor=x', 'from=2027-02-30', 'state=unknown', 'areaId=1'])(
    '%s is invalid input',
    async (query) => {
      expect(await getFailure(plant.worker, `/hazards?${query}`, undefined, 'GET')).toBe('400 invalid_input');
    },
  );
});

describe('pages of four records with equal times', () => {
  let plant;
  let allHazards;
  let firstPage;
  beforeEach(async () => {
    plant = await server.createPlant();
    await Promise.all(Array.from({ length: 4 }, () => reportHazard(plant)));
    allHazards = (await plant.worker.get('/hazards')).items;
    firstPage = await plant.worker.get('/hazards?limit=2');
  });

  const getSecondPage = () => plant.worker.get(`/hazards?limit=2&cursor=${firstPage.nextCursor}`);

  test('contain each record once, also after a newer insertion', async () => {
    server.clock.advanceTime(1);
    await reportHazard(plant);

    expect([...firstPage.items, ...(await getSecondPage()).items]).toEqual(allHazards);
  });

  test('end with a null cursor', async () => {
    expect((await getSecondPage()).nextCursor).toBeNull();
  });
});
