import { createCertificate } from '../features/certificates/certificate-fixtures';
import { createHandover } from '../features/handovers/handover-fixtures';
import { reportHazard } from '../features/hazards/hazard-fixtures';
import { createMaintenancePlan } from '../features/maintenance-plans/maintenance-plan-fixtures';
import { createDraftPermit } from '../features/permits/permit-fixtures';
import { createProcessCard, PRESSURE_PARAMETER } from '../features/process-cards/process-card-fixtures';
import { createRiskPoint } from '../features/risk-points/risk-point-fixtures';
import { createRoute, LEAK_CHECKPOINT } from '../features/rounds/round-fixtures';
import { getFailure, listStatuses } from '../support/api-queries';
import { setUpServer } from '../support/server-setup';
import { createArea, createEquipment, generateName } from './security-fixtures';

const server = setUpServer();
let plant;
let areaId;
let equipmentId;
let riskPointId;

async function archiveRecord(path, record) {
  return (await plant.admin.post(`${path}/${record.id}/archive`)).id;
}

beforeAll(async () => {
  plant = await server.createPlant();
  areaId = await archiveRecord('/areas', await createArea(plant));
  equipmentId = await archiveRecord('/equipment', await createEquipment(plant));
  riskPointId = await archiveRecord('/risk-points', await createRiskPoint(plant));
});

describe.each([
  ['/equipment', 'area', createEquipment, () => ({ areaId })],
  ['/risk-points', 'area', createRiskPoint, () => ({ areaId })],
  ['/risk-points', 'equipment', createRiskPoint, () => ({ equipmentIds: [equipmentId] })],
  ['/routes', 'area', createRoute, () => ({ areaId })],
  ['/routes', 'equipment', createRoute, () => ({ checkpoints: [{ ...LEAK_CHECKPOINT, equipmentId }] })],
  ['/routes', 'risk point', createRoute, () => ({ checkpoints: [{ ...LEAK_CHECKPOINT, riskPointId }] })],
  ['/process-cards', 'area', createProcessCard, () => ({ areaId })],
  ['/process-cards', 'equipment', createProcessCard, () => ({ parameters: [{ ...PRESSURE_PARAMETER, equipmentId }] })],
  ['/permits', 'area', createDraftPermit, () => ({ areaId })],
  ['/permits', 'equipment', createDraftPermit, () => ({ equipmentId })],
])('a reference from %s to an archived %s', (path, _target, createRecord, getFields) => {
  test('is refused in a create', async () => {
    await expect(createRecord(plant, getFields())).rejects.toThrow(/409.*is archived/);
  });

  test('is refused in an update', async () => {
    const { id, requesterId } = await createRecord(plant);
    const editor = requesterId ? plant.worker : plant.admin;

    expect(await getFailure(editor, `${path}/${id}`, { ...getFields(), reason: 'Moved' }, 'PATCH')).toBe(
      '409 unknown_reference',
    );
  });
});

test('a handover of an archived area is refused', async () => {
  await expect(createHandover(plant, { areaId })).rejects.toThrow(/409.*is archived/);
});

test('a user cannot be given an archived area', async () => {
  expect(await getFailure(plant.admin, `/users/${plant.worker.id}`, { areaIds: [areaId] }, 'PATCH')).toBe(
    '409 unknown_reference',
  );
});

test('a hazard is accepted with archived references, because a phone may have queued it', async () => {
  expect(await reportHazard(plant, { areaId, equipmentId })).toMatchObject({ areaId, equipmentId });
});

test('an update can keep a reference whose target has been archived', async () => {
  const equipment = await createEquipment(plant);
  const { id, equipmentIds } = await createRiskPoint(plant, { equipmentIds: [equipment.id] });
  await archiveRecord('/equipment', equipment);

  expect(await plant.admin.patch(`/risk-points/${id}`, { equipmentIds })).toMatchObject({ equipmentIds, version: 2 });
});

test('of an archival and a concurrent new reference to the area, only one succeeds', async () => {
  const area = await createArea(plant);

  const statuses = await listStatuses([
    plant.admin.sendRequest('POST', `/areas/${area.id}/archive`),
    plant.admin.sendRequest('POST', '/equipment', { areaId: area.id, tag: generateName('P'), name: 'Pump' }),
  ]);

  expect(statuses).toEqual([200, 409]);
});

test.each([
  ['/areas', createArea],
  ['/equipment', createEquipment],
  ['/risk-points', createRiskPoint],
  ['/certificates', createCertificate],
  ['/maintenance-plans', createMaintenancePlan],
])('an archived record of %s cannot be updated', async (path, createRecord) => {
  const id = await archiveRecord(path, await createRecord(plant));

  expect(await getFailure(plant.admin, `${path}/${id}`, {}, 'PATCH')).toBe('409 invalid_state');
});
