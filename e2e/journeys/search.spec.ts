import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('a tag without its dash finds the equipment and its records', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/search');
  await phone.captureScreen('search-prompt');
  await phone.enterText(t('search.placeholder'), 'p201a');

  await expect(phone.getControl('Methanol feed pump')).toBeVisible();
  await expect(phone.getControl(`${t('riskPoints.riskPoints')} 1`)).toBeAttached();
  await phone.captureScreen('search-results');
  await phone.setDeviceSettings({ isAirplaneMode: true });
  await phone.enterText(t('search.placeholder'), 'chlorine');
  await expect(phone.getText(t('common.historyUnavailable'))).toBeVisible();
  await phone.captureScreen('search-offline');
});

test('offline, scanned equipment leads to its due checkpoint in one tap', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/scan');
  await phone.setDeviceSettings({ isAirplaneMode: true });
  await phone.scanCode('PTW-9999');
  await expect(phone.getText(t('scan.permitUnavailable'))).toBeVisible();
  await phone.captureScreen('scan-permit-unavailable');
  await phone.scanCode('R-101');
  await expect(phone.getControl('Runaway reaction in R-101')).toBeAttached();
  await phone.captureScreen('scan-due-checkpoint');
  await phone.tapControl(t('scan.openCheckpoint'));

  await expect(phone.page.getByRole('heading', { name: 'Jacket outlet temperature' })).toBeVisible();
});
