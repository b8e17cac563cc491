import { registerPreviewPlugins } from '@plant-safety/dev-server/src/preview-plugins';
import { createPendingPermit } from '@plant-safety/server/test/features/permits/permit-fixtures';
import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

test('a supervisor approves a permit from its push in three taps', async ({ server, openPhone, t }) => {
  const plant = await server.createPlant();
  const phone = await openPhone(plant.admin, '/me');
  await phone.tapControl(t('push.turnOn'));
  await expect(phone.getText(t('push.status.on'))).toBeVisible();
  await phone.tapControl(t('home.title'));
  const permit = await createPendingPermit(plant);
  await expect(phone.getText('Simulated push')).toBeVisible();
  await phone.captureScreen('push-permit');

  phone.tapCount = 0;
  await phone.tapControl(t('permits.notifications.submitted'));
  await phone.tapControl(t('permits.actions.approve'));
  await expect(phone.page.getByRole('dialog')).toBeVisible();
  await phone.tapControl(t('permits.actions.approve'));

  await expect.poll(async () => (await plant.admin.get(`/permits/${permit.id}`)).state).toBe('approved');
  expect(phone.tapCount).toBeLessThanOrEqual(3);
});

test('a worker turns alerts on from the prompt and receives a test alert', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/notifications');
  await expect(phone.getText(t('push.prompt.undetermined'))).toBeVisible();
  await phone.captureScreen('push-prompt');
  await phone.tapControl(t('push.turnOn'));
  await phone.tapControl(t('accounts.me.title'));
  await expect(phone.getText(t('push.status.on'))).toBeVisible();
  await phone.tapControl(t('push.test.action'));

  await expect(phone.getText(t('push.test.body'))).toBeVisible();
  await phone.captureScreen('push-test');
});

test('blocked alerts lead to the system settings', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/notifications');
  await phone.setDeviceSettings({ areNotificationsDenied: true });
  await expect(phone.getText(t('push.prompt.denied'))).toBeVisible();
  await phone.captureScreen('push-prompt-denied');
  await phone.tapControl(t('accounts.me.title'));
  await phone.captureScreen('push-status-denied');
  await phone.tapControl(t('common.openSettings'));

  await expect(phone.getText(t('push.explanations.denied'))).toBeHidden();
});

test('without a provider, alerts are local', async ({ server, openPhone, t }) => {
  await server.stop();
  await server.start({ pushSenders: {}, registerPlugins: (app) => registerPreviewPlugins(app, server.pushSender) });
  const phone = await openPhone('worker', '/me');
  await phone.setDeviceSettings({ isAirplaneMode: true });
  await phone.tapControl(t('push.turnOn'));
  await expect(phone.getText(t('push.status.connecting'))).toBeVisible();
  await phone.captureScreen('push-status-connecting');
  await phone.setDeviceSettings({ isAirplaneMode: false });
  await expect(phone.getText(t('push.status.localOnly'))).toBeVisible();
  await phone.captureScreen('push-status-local');
  await phone.tapControl(t('push.test.action'));

  await expect(phone.getText(t('push.test.localBody'))).toBeVisible();
});
