import { IMPORT_KINDS } from '@plant-safety/domain/imports/import-schema';
import { setUpServer } from '../../support/server-setup';
import { createRiskPoint } from '../risk-points/risk-point-fixtures';
import { createStartedWorkOrder } from '../work-orders/work-order-fixtures';
import { importFile, listEquipmentRows } from './import-fixtures';

const TEXTS = ['=1+1', "'=1", '-5', '@home', '00123', '="7"', '1,5; "x"', 'Two\nlines', '_x0041_', '<泵> & 阀'];

const server = setUpServer();

describe.each([
  ['en', 'csv'],
  ['en', 'xlsx'],
  ['zh-CN', 'csv'],
  ['zh-CN', 'xlsx'],
])('in %s as %s', (language, format) => {
  let plant;
  let officer;
  beforeEach(async () => {
    plant = await server.createPlant();
    officer = await plant.addMember({ roles: ['ehs'], language });
  });

  async function exportEquipment() {
    const [{ id }] = await Promise.all(TEXTS.map((text) => plant.addEquipment({ tag: text, name: text })));
    await createStartedWorkOrder(plant, { equipmentId: id });
    return officer.get(`/exports/equipment?format=${format}`);
  }

  test('an exported equipment ledger imports unchanged', async () => {
    const result = await importFile(officer, 'equipment', exportEquipment());

    expect(result).toMatchObject({ errors: [], createdCount: 0, updatedCount: 0, unchangedCount: TEXTS.length });
  });

  test('an exported equipment ledger gives another plant the same items', async () => {
    const otherPlant = await server.createPlant();

    await importFile(otherPlant.admin, 'equipment', exportEquipment());

    expect(await listEquipmentRows(otherPlant)).toEqual(await listEquipmentRows(plant));
  });

  test('an exported risk register imports unchanged, with namesakes and archived equipment', async () => {
    const equipment = await Promise.all(['=1+1', 'P-1, spare'].map((tag) => plant.addEquipment({ tag })));
    await createRiskPoint(plant, { name: '=1+1', measures: TEXTS, equipmentIds: equipment.map(({ id }) => id) });
    await createRiskPoint(plant, { ownerId: plant.worker.id });
    await createRiskPoint(plant, { likelihood: 1, measures: [] });
    await plant.admin.post(`/equipment/${equipment[0].id}/archive`);

    const result = await importFile(officer, 'risk-points', officer.get(`/exports/risk-points?format=${format}`));

    expect(result).toMatchObject({ errors: [], createdCount: 0, updatedCount: 0, unchangedCount: 3 });
  });

  test.each(IMPORT_KINDS)('the template of %s imports its example', async (kind) => {
    const result = await importFile(officer, kind, officer.get(`/imports/${kind}/template?format=${format}`));

    expect(result).toMatchObject({ errors: [], createdCount: 1, ignoredHeaders: [] });
  });
});

test("a template has the user's language", async () => {
  const plant = await server.createPlant();
  const officer = await plant.addMember({ roles: ['ehs'], language: 'zh-CN' });

  expect(String(await officer.get('/imports/equipment/template?format=csv'))).toContain('位号,名称,区域,状态');
});
