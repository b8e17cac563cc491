import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('a wrong password shows an inline message', async ({ openPhone, t, translateError }) => {
  const phone = await openPhone(null);
  await phone.enterText(t('accounts.email'), 'worker@example.com');
  await phone.enterText(t('accounts.password'), 'wrong password');
  await phone.tapControl(t('accounts.signIn.submit'));

  await expect(phone.getText(translateError('invalid_credentials'))).toBeVisible();
  await phone.captureScreen('account-sign-in-error');
  await phone.tapControl(t('accounts.server.change'));
  await phone.captureScreen('account-server-address');
});

test('a user resets the password with a mailed code', async ({ openPhone, server, t }) => {
  const phone = await openPhone(null);
  await phone.tapControl(t('accounts.signIn.forgotPassword'));
  await phone.captureScreen('account-reset-request');
  await phone.enterText(t('accounts.email'), 'worker@example.com');
  await phone.tapControl(t('accounts.reset.sendCode'));
  await phone.enterText(t('accounts.reset.newPassword'), 'a new password');
  await phone.enterText(t('accounts.reset.code'), /\d{8}/.exec(server.mailSender.messages[0].text)[0]);
  await phone.captureScreen('account-reset-code');
  await phone.tapControl(t('accounts.reset.submit'));

  await expect(phone.getText(/Li Wei$/)).toBeVisible();
});

test('a new user creates a plant and its first area', async ({ openPhone, t }) => {
  const phone = await openPhone(null);
  await phone.tapControl(t('accounts.register.title'));
  await phone.enterText(t('accounts.fullName'), 'He Jing');
  await phone.enterText(t('accounts.email'), 'he.jing@example.com');
  await phone.enterText(t('accounts.password'), 'a long password');
  await phone.captureScreen('account-register');
  await phone.tapControl(t('accounts.register.submit'));
  await expect(phone.getText(t('plants.onboarding.title'))).toBeVisible();
  await phone.captureScreen('plant-join');
  await phone.tapControl(t('plants.onboarding.createMode'));
  await phone.enterText(t('plants.name'), 'Test Plant');
  await phone.captureScreen('plant-create');
  await phone.tapControl(t('plants.onboarding.create'));
  await expect(phone.getText(t('home.setup.title'))).toBeVisible();
  await phone.captureScreen('home-new-plant');

  await phone.tapControl(t('home.setup.areas'));
  await phone.captureScreen('area-list-empty');
  await phone.tapControl(t('areas.add'));
  await phone.enterText(t('areas.name'), 'Tank farm');
  await phone.tapControl(t('common.save'));
  await expect(phone.getText(t('areas.equipmentCount', { count: 0 }))).toBeVisible();
  await phone.captureScreen('area-list');
});

test('a user signs out from the Me tab', async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/notifications');
  await phone.captureScreen('notification-list');
  await phone.tapControl(t('common.filters.title'));
  await phone.captureScreen('list-filters');
  await phone.tapControl(t('common.done'));
  await phone.tapControl(t('accounts.me.title'));
  await phone.captureScreen('account-me');
  await phone.tapControl('Chen Jie');
  await phone.captureScreen('account-name');
  await phone.tapControl(t('common.close'));
  await phone.tapControl(t('accounts.signOut.action'));
  await phone.captureScreen('account-sign-out');
  await phone.tapControl(t('accounts.signOut.action'));

  await expect(phone.getText(t('accounts.signIn.title'))).toBeVisible();
});
