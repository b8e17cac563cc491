import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

/** The preview's share sheet is a download. Returns the file's first four characters. */
async function shareFile(phone, controlName) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tapControl(controlName)]);
  return (await readFile(await download.path(), 'latin1')).slice(0, 4);
}

test("a period's hot work permits become one PDF", async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/exports');
  await phone.captureScreen('exports');
  await phone.tapControl(t('exports.ledgers.permits'));
  await phone.openPicker(t('exports.period.label'));
  await phone.captureScreen('export-periods');
  await phone.tapControl(t('exports.period.thisYear'));
  await phone.chooseOption(t('exports.fields.permitType'), t('permits.types.hot_work'));
  await phone.captureScreen('export-permits');

  expect(await shareFile(phone, t('exports.export'))).toBe('%PDF');
});

test('an export shows its progress, an error and a missing connection', async ({ openPhone, t, translateError }) => {
  const phone = await openPhone('supervisor', '/exports/permits');
  await phone.openPicker(t('exports.period.label'));
  await phone.enterText(t('common.search'), '2026');
  await phone.tapControl(/^(Mar 2026|2026年3月)$/);
  await phone.chooseOption(t('exports.period.label'), t('exports.period.custom'));
  const pausedRequest = new Promise((resolve) => void phone.page.route('**/exports/permit-forms*', resolve));

  await phone.tapControl(t('exports.export'));
  await expect(phone.getText(t('exports.preparing'))).toBeVisible();
  await phone.captureScreen('export-busy');

  await (await pausedRequest).continue();
  await expect(phone.getText(translateError('no_permits'))).toBeVisible();
  await phone.captureScreen('export-error');

  await phone.openPath('/exports/equipment');
  await phone.setDeviceSettings({ isAirplaneMode: true });
  await expect(phone.getText(t('exports.offline'))).toBeVisible();
  await phone.captureScreen('export-offline');
});

test("an area's labels become a PDF", async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/labels');
  await phone.captureScreen('labels-empty');
  await phone.chooseOption(t('areas.area'), 'Reactor area');
  await phone.captureScreen('labels');

  expect(await shareFile(phone, t('exports.sharePdf'))).toBe('%PDF');
});
