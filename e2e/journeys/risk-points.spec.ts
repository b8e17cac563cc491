import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

function chooseRating(phone, label, rating) {
  return phone.page.getByRole('radiogroup', { name: label }).getByRole('radio', { name: rating }).click();
}

test('a matrix cell leads to a risk point with its route and last check', async ({ openPhone, t }) => {
  const phone = await openPhone('ehs', '/risk-points');
  await phone.captureScreen('risk-register');
  await phone.tapControl(new RegExp(`^${t('riskPoints.formula', { likelihood: 4, severity: 5 })}`));
  await phone.captureScreen('risk-register-cell');
  await phone.tapControl('Runaway reaction in R-101');

  await expect(phone.getControl('Reactor area round')).toBeVisible();
  await expect(phone.getText(t('riskPoints.neverChecked'))).toBeHidden();
  await phone.captureScreen('risk-point-detail');
  await phone.getText(t('hazards.title')).scrollIntoViewIfNeeded();
  await phone.captureScreen('risk-point-activity');
});

test('adding an uncovered risk point to a route removes its flag', async ({ openPhone, t }) => {
  const phone = await openPhone('ehs', '/risk-points');
  await phone.enterText(t('riskPoints.searchPlaceholder'), 'acid');
  await phone.captureScreen('risk-register-search');
  await phone.tapControl('Acid splash at sampling');
  await expect(phone.getText(t('riskPoints.uncovered.title'))).toBeVisible();
  await phone.captureScreen('risk-point-uncovered');
  await phone.tapControl(t('riskPoints.addToRoute.title'));
  await phone.captureScreen('risk-point-add-to-route');
  await phone.tapControl(t('riskPoints.addToRoute.submit'));

  await expect(phone.getText(t('riskPoints.routes'))).toBeVisible();
  await expect(phone.getText(t('riskPoints.uncovered.title'))).toBeHidden();
});

test('the form shows the level while it is edited', async ({ server, openPhone, t }) => {
  const phone = await openPhone((await server.createPlant()).admin, '/risk-points');
  await phone.captureScreen('risk-register-empty');
  await phone.tapControl(t('riskPoints.add'));
  await phone.enterText(t('riskPoints.name'), 'Hydrogen release at the compressor');
  await chooseRating(phone, t('riskPoints.likelihood'), '3');
  await chooseRating(phone, t('riskPoints.severity'), '5');

  await expect(phone.getText(t('riskPoints.levels.high'))).toBeVisible();
  await phone.tapControl(t('common.save'));
  await phone.captureScreen('risk-point-form');
  await phone.tapControl(t('riskPoints.addMeasure'));
  await phone.captureScreen('risk-point-measure');
});
