import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getFailure } from '../../support/api-queries';
import { manageServerLifecycle } from '../../support/server-lifecycle';
import { TestServer } from '../../support/test-server';
import { createAssignedHazard, reportHazard } from '../hazards/hazard-fixtures';
import {
  createActivePermit,
  createDraftPermit,
  createOccupiedPermit,
  createPendingPermit,
  recordGasTest,
  WINDOW_MS,
} from '../permits/permit-fixtures';
import { decodeQrCode, getPdf, MISSING_GLYPH } from './pdf-reader';

const server = manageServerLifecycle(new TestServer());
let plant;

beforeEach(async () => {
  plant = await server.createPlant();
});

describe('a permit form', () => {
  const getPermitPdf = (permit, user = plant.worker) => getPdf(user, `/permits/${permit.id}/pdf`);

  test("has a QR code with the permit's number", async () => {
    const { qrCodes } = await getPermitPdf(await createDraftPermit(plant));

    expect(qrCodes.map(decodeQrCode)).toEqual(['PTW-0001']);
  });

  test('of typical hot work fits on one page', async () => {
    const { pages } = await getPermitPdf(await createActivePermit(plant));

    expect(pages).toHaveLength(1);
  });

  test("has each approval with its note and the plant's time", async () => {
    const permit = await createPendingPermit(plant);
    await plant.admin.post(`/permits/${permit.id}/approve`, { note: 'Site seen' });

    expect((await getPermitPdf(permit)).text).toContain('Wang Fang Approved Site seen 2027-01-12 10:00');
  });

  test('names an approver who has not decided', async () => {
    expect((await getPermitPdf(await createPendingPermit(plant))).text).toContain('Wang Fang No decision');
  });

  test.each([
    [{ checked: true }, 'purged Confirmed Li Wei'],
    [{ checked: false }, 'purged Not confirmed'],
    [{ checked: false, notApplicableReason: 'New pipe' }, 'purged (New pipe) Not applicable Li Wei'],
  ])('shows the measure %j as "%s"', async (input, expectedText) => {
    const permit = await createDraftPermit(plant);
    await plant.worker.put(`/permits/${permit.id}/measures/${permit.measures[0].id}`, input);

    expect((await getPermitPdf(permit)).text).toContain(expectedText);
  });

  test('shows each gas test with the limit that applied to it', async () => {
    const permit = await createDraftPermit(plant);
    await recordGasTest(plant.worker, permit, { flammablePct: 0.3, lelClass: 'at_least_4' });
    await recordGasTest(plant.worker, permit, { flammablePct: 0.3, lelClass: 'below_4' });

    expect((await getPermitPdf(permit)).text).toMatch(/0\.3 \(max 0\.5\).*Passed.*0\.3 \(max 0\.2\) ▲.*Failed/);
  });

  test("has a confined space's entry log", async () => {
    expect((await getPermitPdf(await createOccupiedPermit(plant))).text).toContain(
      '2027-01-12 10:00 Ma Jun went in Li Wei',
    );
  });

  test('names its linked permit', async () => {
    const permit = await createDraftPermit(plant, { insideVessel: true });

    expect((await getPermitPdf(permit)).text).toContain('Linked permit PTW-0002');
  });

  test('says that work is not allowed after the end, before the expiry job runs', async () => {
    const permit = await createActivePermit(plant);
    server.clock.advanceTime(WINDOW_MS);

    expect((await getPermitPdf(permit)).text).toContain('Expired Grade 2 Not valid for work');
  });

  test("has the checklist in the reader's language, not the requester's", async () => {
    const reader = await plant.addMember({ language: 'zh-CN' });

    const { text } = await getPermitPdf(await createActivePermit(plant), reader);

    expect(text).toContain('设备已排空、清洗并置换');
    expect(text).not.toContain(MISSING_GLYPH);
  });

  test('is not found from another plant', async () => {
    const permit = await createDraftPermit(await server.createPlant());

    expect(await getFailure(plant.admin, `/permits/${permit.id}/pdf`, {}, 'GET')).toBe('404 not_found');
  });
});

describe('the permit forms of a period', () => {
  function createPermitOn(date, overrides = {}) {
    return createDraftPermit(plant, { startAt: `${date}T01:00:00Z`, endAt: `${date}T03:00:00Z`, ...overrides });
  }

  test('are those of the type, earliest first', async () => {
    await createPermitOn('2027-01-14');
    await createPermitOn('2027-01-13');
    await createPermitOn('2027-01-13', { type: 'excavation' });
    await createPermitOn('2027-01-15');

    const { qrCodes } = await getPdf(plant.admin, '/exports/permit-forms?type=hot_work&from=2027-01-13&to=2027-01-14');

    expect(qrCodes.map(decodeQrCode)).toEqual(['PTW-0002', 'PTW-0001']);
  });

  test('number their pages separately', async () => {
    await createPermitOn('2027-01-13');
    await createPermitOn('2027-01-14');

    const { pages } = await getPdf(plant.admin, '/exports/permit-forms');

    expect(pages[1].text).toContain('PTW-0002 · Page 1 of 1');
  });

  test('are refused when there are none', async () => {
    expect(await getFailure(plant.admin, '/exports/permit-forms', {}, 'GET')).toBe('409 no_permits');
  });

  test('are refused for a worker', async () => {
    expect(await getFailure(plant.worker, '/exports/permit-forms', {}, 'GET')).toBe('403 forbidden');
  });
});

describe('a hazard form', () => {
  const getHazardPdf = (hazard) => getPdf(plant.worker, `/hazards/${hazard.id}/pdf`);

  async function uploadPhoto(background) {
    const content = await sharp({ create: { width: 40, height: 30, channels: 3, background } })
      .png()
      .toBuffer();
    return (await plant.worker.sendFile('/files', content)).body;
  }

  test('has the photos from before and after the fix', async () => {
    const hazard = await createAssignedHazard(plant, { photoUrls: [(await uploadPhoto('red')).url] });
    await plant.worker.post(`/hazards/${hazard.id}/start`);
    await plant.worker.post(`/hazards/${hazard.id}/complete`, { photoUrls: [(await uploadPhoto('green')).url] });

    expect(await getHazardPdf(hazard)).toMatchObject({
      imageCount: 2,
      text: expect.stringContaining('Before 1/1 After 1/1'),
    });
  });

  test('marks a photo that was never uploaded', async () => {
    const hazard = await reportHazard(plant, { photoUrls: [`/files/${randomUUID()}`] });

    expect((await getHazardPdf(hazard)).text).toContain('Before 1/1 Photo not available');
  });

  test('marks a photo whose stored file is lost', async () => {
    const photo = await uploadPhoto('red');
    const hazard = await reportHazard(plant, { photoUrls: [photo.url] });
    await server.queryDatabase("update files set storage_key = storage_key || '-lost' where id = $1", [photo.id]);

    expect((await getHazardPdf(hazard)).text).toContain('Before 1/1 Photo not available');
  });

  test('continues a description that is longer than a page', async () => {
    const lines = Array.from({ length: 150 }, (_, index) => `Finding ${index}`);
    const { textRuns } = await getHazardPdf(await reportHazard(plant, { description: lines.join('\n') }));
    const footerY = textRuns.at(-1).y;

    const printedRuns = textRuns.filter(({ text, y }) => text.startsWith('Finding') && y < footerY);

    expect(printedRuns.map(({ text }) => text)).toEqual(lines);
  });

  test('is not found from another plant', async () => {
    const hazard = await reportHazard(await server.createPlant());

    expect(await getFailure(plant.admin, `/hazards/${hazard.id}/pdf`, {}, 'GET')).toBe('404 not_found');
  });
});
