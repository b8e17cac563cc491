import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('an admin deactivates a user', async ({ openPhone, t }) => {
  const phone = await openPhone('admin', '/plant');
  await phone.captureScreen('plant-modules');
  await phone.tapControl(t('users.title'));
  await phone.captureScreen('user-list');
  await phone.tapControl('Li Wei');
  await phone.captureScreen('user-detail');
  await phone.tapControl(t('common.moreActions'));
  await phone.tapControl(t('users.resetCode.action'));
  await phone.getText(t('accounts.reset.code')).waitFor();
  await phone.captureScreen('user-reset-code');
  await phone.tapControl(t('common.close'));
  await phone.tapControl(t('common.moreActions'));
  await phone.tapControl(t('users.deactivate.action'));
  await phone.chooseOption(t('users.deactivate.successor'), 'Zhao Min');
  await phone.captureScreen('user-deactivation');
  await phone.tapControl(t('users.deactivate.action'));

  await expect(phone.getText(t('users.deactivated'))).toBeVisible();
});

test('an admin renews the invite code', async ({ openPhone, t }) => {
  const phone = await openPhone('admin', '/invite');
  await phone.captureScreen('plant-invite');
  await phone.tapControl(t('plants.invite.sendByEmail'));
  await phone.captureScreen('plant-invitation');
  await phone.tapControl(t('common.close'));
  await phone.tapControl(t('plants.invite.renew'));

  await expect(phone.getText(t('plants.invite.renewed'))).toBeVisible();
});

test('an admin adds a shift', async ({ openPhone, t }) => {
  const phone = await openPhone('admin', '/plant-settings');
  await phone.captureScreen('plant-settings');
  await phone.tapControl(t('plants.settings.addShift'));
  await phone.tapControl(t('common.save'));

  await expect(phone.getText(t('common.saved'))).toBeVisible();
});

test('a worker cannot open an admin screen', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/users');

  await expect(phone.getText(t('common.notAllowed.title'))).toBeVisible();
  await phone.captureScreen('state-not-allowed');
});
