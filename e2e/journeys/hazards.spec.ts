import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('a major hazard that is reported offline warns until it is sent', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/hazards');
  await phone.setDeviceSettings({ isAirplaneMode: true });
  await phone.tapControl(t('hazards.report'));
  await phone.tapControl(t('camera.addPhoto'));
  await phone.captureScreen('hazard-camera');
  await phone.tapControl(t('camera.takePhoto'));
  await expect(phone.getControl(t('camera.takePhoto'))).toBeHidden();
  await phone.enterText(t('hazards.form.title'), 'Jacket outlet above limit');
  await phone.openPicker(t('equipment.title'));
  await phone.captureScreen('hazard-equipment-picker');
  await phone.enterText(t('common.search'), 'r101');
  await phone.tapControl('R-101 Esterification reactor');
  await phone.tapControl(t('hazards.major.help'));
  await phone.captureScreen('hazard-major-topics');
  await phone.enterText(t('common.search'), '5.5.2');
  await phone.tapControl(`5.5.2 ${t('hazards.major.topics.5.5.2')}`);
  await phone.captureScreen('hazard-form');
  await phone.tapControl(t('common.submit'));

  await expect(phone.getText(t('hazards.detail.majorUnsent'))).toBeVisible();
  await phone.captureScreen('hazard-major-unsent');
  await phone.tapControl(t('common.back'));
  await phone.captureScreen('hazard-list-offline');
  await phone.tapControl(t('outbox.banner.waiting', { count: 1 }));
  await phone.captureScreen('outbox-waiting');
  await phone.setDeviceSettings({ isAirplaneMode: false });
  await expect(phone.getText(t('outbox.emptyTitle'))).toBeVisible();
});

test('an incomplete hazard form shows its errors and asks before it closes', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/hazards');
  await phone.tapControl(t('hazards.report'));
  await phone.enterText(t('common.description'), 'Smell of solvent');
  await phone.tapControl(t('common.submit'));
  await expect(phone.getText(t('validation.required'))).toBeVisible();
  await phone.captureScreen('hazard-form-invalid');

  await phone.tapControl(t('common.close'));
  await expect(phone.getText(t('common.unsaved.title'))).toBeVisible();
  await phone.captureScreen('hazard-form-unsaved');
});

test('a supervisor assigns a major hazard', async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/hazards');
  await phone.tapControl('High-level interlock bypassed');
  await phone.tapControl(t('common.moreActions'));
  await phone.captureScreen('hazard-menu');
  await phone.tapControl(t('common.close'));
  await phone.tapControl(t('hazards.assign.action'));
  await phone.chooseOption(t('hazards.assign.assignee'), 'Liu Yang');
  await phone.enterText(t('hazards.detail.interimControl'), 'No filling until the interlock is back');
  await phone.captureScreen('hazard-assignment');
  await phone.enterText(t('hazards.major.rectificationMeasures'), 'Replace the level switch and test the trip');
  await phone.tapControl(t('hazards.assign.action'));

  await expect(phone.getText(t('hazards.detail.awaitsFix', { names: 'Liu Yang' }))).toBeVisible();
  await expect(phone.getText(t('hazards.assign.done'))).toBeVisible();
  await phone.captureScreen('hazard-rectification-plan');
});

test('a supervisor sends a fix back', async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/hazards');
  await phone.tapControl('Methanol drip at pump seal');
  await phone.captureScreen('hazard-detail');
  await phone.tapControl(t('hazards.detail.before'));
  await phone.captureScreen('hazard-photo');
  await phone.tapControl(t('common.close'));
  await phone.tapControl(t('hazards.verify.sendBack'));
  await phone.tapControl(t('hazards.verify.stillPresent'));
  await phone.captureScreen('hazard-send-back');
  await phone.tapControl(t('hazards.verify.sendBack'));

  await expect(phone.getText(t('hazards.detail.sentBack'))).toBeVisible();
});
