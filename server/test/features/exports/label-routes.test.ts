import { MAX_LABEL_COUNT } from '@plant-safety/domain/exports/export-limits';
import { getFailure } from '../../support/api-queries';
import { manageServerLifecycle } from '../../support/server-lifecycle';
import { TestServer } from '../../support/test-server';
import { createRoute, LEAK_CHECKPOINT, TEMPERATURE_CHECKPOINT } from '../rounds/round-fixtures';
import { insertPumps } from './export-fixtures';
import { decodeQrCode, getPdf, MISSING_GLYPH } from './pdf-reader';

const server = manageServerLifecycle(new TestServer());
const MIXED_TAG = '苯储罐 V-201 H₂S';
let plant;

beforeEach(async () => {
  plant = await server.createPlant();
});

async function getLabelPage(fields) {
  const equipment = await plant.addEquipment(fields);
  const { pages } = await getPdf(plant.admin, `/exports/labels?equipmentId=${equipment.id}`);
  return pages[0];
}

describe('a label', () => {
  test('prints every character of a tag with Chinese and a subscript', async () => {
    const { textRuns } = await getLabelPage({ tag: MIXED_TAG });

    expect(textRuns.map((run) => run.text)).toEqual(['苯储罐 V-201 H', '2', 'S', 'Methanol feed pump', 'Pump house']);
  });

  test('prints a subscript below the baseline', async () => {
    const [letter, subscript] = (await getLabelPage({ tag: 'H₂' })).textRuns;

    expect(subscript.y).toBeGreaterThan(letter.y);
  });

  test('has a glyph for units, ions and accented names', async () => {
    const { text } = await getLabelPage({ name: 'SO₄²⁻ 5 m³ ≤80℃ ⌀50 µΩ\tÉchangeur Łódź Škoda Ⅱ' });

    expect(text).not.toContain(MISSING_GLYPH);
  });

  test('has a code that decodes to the exact tag', async () => {
    const { qrCodes } = await getLabelPage({ tag: MIXED_TAG });

    expect(qrCodes.map(decodeQrCode)).toEqual([MIXED_TAG]);
  });

  test('keeps its text and outline out of the quiet zone', async () => {
    const { qrCodes, textRuns, linePoints } = await getLabelPage({ tag: MIXED_TAG });
    const [{ left, top, size }] = qrCodes;

    expect(Math.min(...textRuns.map(({ x }) => x))).toBeGreaterThan(left + size);
    expect(Math.min(...linePoints.map(({ x }) => x))).toBeLessThan(left);
    expect(linePoints.filter(({ y }) => y > top && y < top + size)).toEqual([]);
  });

  test('fits the longest tag and name inside its outline', async () => {
    const { textRuns, linePoints } = await getLabelPage({ tag: 'W'.repeat(40), name: '罐'.repeat(120) });
    const outlineBottom = Math.max(...linePoints.map(({ y }) => y));

    const visibleTexts = textRuns.filter(({ y }) => y < outlineBottom).map((run) => run.text);

    expect(visibleTexts.join('')).toBe(`${'W'.repeat(40)}${'罐'.repeat(120)}Pump house`);
  });
});

describe('a sheet', () => {
  test("of an area has its equipment's tags in order, ten to a page", async () => {
    const tags = await insertPumps(server, plant, 11);

    const { pages } = await getPdf(plant.admin, `/exports/labels?areaId=${plant.area.id}`);

    expect(pages.map((page) => page.qrCodes.map(decodeQrCode))).toEqual([tags.slice(0, 10), ['P-11']]);
  });

  test('of a route has each distinct code once', async () => {
    const pressureCheckpoint = { ...TEMPERATURE_CHECKPOINT, name: 'Pressure' };
    const route = await createRoute(plant, {
      checkpoints: [TEMPERATURE_CHECKPOINT, LEAK_CHECKPOINT, pressureCheckpoint],
    });

    const { qrCodes } = await getPdf(plant.admin, `/exports/labels?routeId=${route.id}`);

    expect(qrCodes.map(decodeQrCode)).toEqual(['R-101', 'P-201A']);
  });
});

describe('labels are refused', () => {
  const getAreaFailure = (user) => getFailure(user, `/exports/labels?areaId=${plant.area.id}`, {}, 'GET');

  test('for a worker', async () => {
    expect(await getAreaFailure(plant.worker)).toBe('403 forbidden');
  });

  test("for another plant's area", async () => {
    const otherPlant = await server.createPlant();

    expect(await getAreaFailure(otherPlant.admin)).toBe('404 not_found');
  });

  test('for an area whose only equipment is archived', async () => {
    await plant.admin.post(`/equipment/${(await plant.addEquipment()).id}/archive`);

    expect(await getAreaFailure(plant.admin)).toBe('409 no_labels');
  });

  test('above the limit', async () => {
    await insertPumps(server, plant, MAX_LABEL_COUNT + 1);

    expect(await getAreaFailure(plant.admin)).toBe('413 too_many_labels');
  });

  test('without an area, route or item', async () => {
    expect(await getFailure(plant.admin, '/exports/labels', {}, 'GET')).toBe('400 invalid_input');
  });
});
