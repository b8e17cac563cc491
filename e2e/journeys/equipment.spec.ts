import { expect } from '@playwright/test';
import { takePhoto } from '../support/field-actions';
import { test } from '../support/fixtures';

test('equipment shows its trends and inspection history', async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/equipment');
  await phone.captureScreen('equipment-list');
  await phone.enterText(t('equipment.searchPlaceholder'), 'p201a');
  await phone.tapControl('Methanol feed pump');
  await expect(phone.getText(t('rounds.result.driftText'))).toBeVisible();
  await phone.captureScreen('equipment-detail');
  await phone.tapControl(t('equipment.inspections'));

  await expect(phone.getText('57 °C')).toBeVisible();
  await phone.captureScreen('equipment-inspections');
  await phone.tapControl(t('equipment.showCode'));
  await phone.captureScreen('equipment-code');
});

test('a duplicate tag shows at its field', async ({ openPhone, t, translateError }) => {
  const phone = await openPhone('supervisor', '/equipment/new');
  await phone.enterText(t('equipment.tag'), 'r-101');
  await phone.enterText(t('common.name'), 'Spare reactor');
  await phone.chooseOption(t('areas.area'), 'Reactor area');
  await phone.tapControl(t('common.save'));

  await expect(phone.getText(translateError('duplicate_tag'))).toBeVisible();
  await phone.captureScreen('equipment-form');
});

test('a hazard with a photo on scanned equipment takes at most 6 taps', async ({ openPhone, t }) => {
  const phone = await openPhone('worker');
  await phone.tapControl(t('scan.title'));
  await phone.captureScreen('scan-tab');
  await phone.scanCode('P-203');
  await phone.tapControl(t('hazards.report'));
  await takePhoto(phone, t);
  await phone.enterText(t('hazards.form.title'), 'Guard is missing');
  await phone.tapControl(t('common.submit'));

  await expect(phone.getText('Guard is missing')).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(6);
});
