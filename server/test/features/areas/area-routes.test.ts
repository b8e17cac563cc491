import { getFailure } from '../../support/api-queries';
import { setUpServer } from '../../support/server-setup';
import { reportHazard } from '../hazards/hazard-fixtures';
import { createActivePermit } from '../permits/permit-fixtures';
import { createRiskPoint } from '../risk-points/risk-point-fixtures';
import { createRoute } from '../rounds/round-fixtures';

const server = setUpServer();
let plant;
let areaPath;
beforeEach(async () => {
  plant = await server.createPlant();
  areaPath = `/areas/${plant.area.id}`;
});

test('only an admin creates areas', async () => {
  const supervisor = await plant.addMember({ roles: ['supervisor', 'ehs'] });

  expect(await getFailure(supervisor, '/areas', { name: 'Tank farm' })).toBe('403 forbidden');
});

test('a name is unique in any letter case', async () => {
  expect(await getFailure(plant.admin, '/areas', { name: 'PUMP HOUSE' })).toBe('409 duplicate_area_name');
});

test('an edit of a stale version is refused', async () => {
  await plant.admin.patch(areaPath, { name: 'Tank farm', version: 1 });

  expect(await getFailure(plant.admin, areaPath, { name: 'Jetty', version: 1 }, 'PATCH')).toBe('409 stale_version');
});

test.each([
  ['equipment', () => plant.addEquipment()],
  ['a route', () => createRoute(plant)],
  ['a risk point', () => createRiskPoint(plant)],
  ['an active permit', () => createActivePermit(plant)],
  ['an open hazard', () => reportHazard(plant)],
])('an area with %s cannot be archived', async (_description, createReference) => {
  await createReference();

  expect(await getFailure(plant.admin, `${areaPath}/archive`)).toBe('409 area_in_use');
});

describe('an archived area', () => {
  beforeEach(async () => {
    await plant.admin.patch(`/users/${plant.worker.id}`, { areaIds: [plant.area.id] });
    await plant.admin.post(`${areaPath}/archive`);
  });

  test('is not listed', async () => {
    expect((await plant.admin.get('/areas')).items).toEqual([]);
  });

  test("is removed from its users' areas", async () => {
    expect((await plant.worker.get('/me')).areaIds).toEqual([]);
  });

  test('releases its name', async () => {
    expect(await plant.admin.post('/areas', { name: plant.area.name })).toMatchObject({ archivedAt: null });
  });

  test('accepts a hazard that was queued before the archiving', async () => {
    expect(await reportHazard(plant)).toMatchObject({ areaId: plant.area.id });
  });
});
