import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

function scrollToText(phone, text) {
  return phone.getText(text).evaluate((element) => element.scrollIntoView());
}

test('a figure opens the list behind it', async ({ openPhone, logIn, t }) => {
  const { counts } = await (await logIn('supervisor')).get('/dashboard');
  const phone = await openPhone('supervisor', '/dashboard');
  await expect(phone.getText(t('dashboard.roundsChart'))).toBeVisible();
  await phone.captureScreen('dashboard');
  await scrollToText(phone, t('dashboard.groups.fixes'));
  await phone.captureScreen('dashboard-breakdowns');
  await phone.tapControl(t('dashboard.groups.overdueItems'));

  await expect(phone.getControl(`${t('dashboard.figures.overdueItems')} ${counts.overdueItems}`)).toBeChecked();
  await expect(phone.getControl('Tank farm round')).toBeVisible();
  await phone.captureScreen('dashboard-list');
});

test('a chart reads out the day under the finger', async ({ openPhone, logIn, t }) => {
  const { dailyCounts } = await (await logIn('ehs')).get('/dashboard');
  const expectedTotal = dailyCounts.reportedHazards.slice(0, 21).reduce((total, count) => total + count);
  const phone = await openPhone('ehs', '/dashboard');
  await scrollToText(phone, t('dashboard.hazardsChart'));
  const plot = phone.page.getByRole('img', { name: t('dashboard.hazardsChart') }).locator('svg');
  const { x, y, width } = await plot.first().boundingBox();

  await phone.page.mouse.move(x + (20 / 29) * width, y + 60);
  await phone.page.mouse.down();

  await expect(phone.getText(new RegExp(`${t('dashboard.figures.reportedHazards')} ${expectedTotal} ·`))).toBeVisible();
  await phone.captureScreen('dashboard-readout');
});

test('offline, the dashboard shows the time of its figures', async ({ server, openPhone, t }) => {
  const phone = await openPhone((await server.createPlant()).admin, '/dashboard');
  await expect(phone.getText(t('dashboard.noRounds'))).toBeVisible();

  await phone.setDeviceSettings({ isAirplaneMode: true });

  await expect(phone.getText(new RegExp(t('dashboard.stale.title', { time: '\\d\\d:\\d\\d' })))).toBeVisible();
  await phone.captureScreen('dashboard-new-plant-offline');
});
