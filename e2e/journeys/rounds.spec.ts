import { createRoute } from '@plant-safety/server/test/features/rounds/round-fixtures';
import { expect } from '@playwright/test';
import { takePhoto, typeReading } from '../support/field-actions';
import { test } from '../support/fixtures';

test('a hazard from an offline round is assigned, fixed and verified', async ({ openPhone, t }) => {
  const [worker, supervisor] = await Promise.all([openPhone('worker'), openPhone('supervisor', '/hazards')]);
  const hazardTitle = t('rounds.hazard.above', { name: 'Jacket outlet temperature' });
  await worker.captureScreen('home-worker');

  await test.step('the worker runs the round and reports the hazard offline', async () => {
    await worker.setDeviceSettings({ isAirplaneMode: true });
    await worker.tapControl(t('rounds.continue'));
    await worker.scanCode('R-101');
    await typeReading(worker, '120');
    await worker.captureScreen('round-abnormal-offline');
    await worker.tapControl(t('rounds.run.next'));
    await expect(worker.getControl(t('common.edit'))).toBeVisible();
    await worker.captureScreen('round-response');
    await worker.tapControl(t('hazards.report'));
    await expect(worker.getText(t('hazards.form.title'))).toBeVisible();
    await takePhoto(worker, t);
    await worker.captureScreen('hazard-form-from-round');
    await worker.tapControl(t('common.submit'));
    await worker.tapControl(t('rounds.run.next'));
    await expect(worker.getText('Reactor pressure')).toBeVisible();
    await typeReading(worker, '218');
    await worker.tapControl(t('rounds.run.next'));
    await worker.scanCode('PSV-101');
    await worker.tapControl(t('rounds.result.ok'));
    await worker.tapControl(t('common.submit'));
    await expect(worker.getText(t('rounds.states.done'))).toBeVisible();
    await worker.captureScreen('round-summary');
    await worker.getText(t('equipment.title')).scrollIntoViewIfNeeded();
    await worker.captureScreen('round-summary-links');
  });

  await test.step('after the reconnection, the supervisor assigns it without a refresh', async () => {
    await worker.setDeviceSettings({ isAirplaneMode: false });
    await supervisor.tapControl(hazardTitle);
    await expect(supervisor.getControl(t('hazards.detail.before')).locator('img')).toHaveJSProperty(
      'naturalWidth',
      480,
    );
    await supervisor.tapControl(t('hazards.assign.action'));
    await supervisor.chooseOption(t('hazards.assign.assignee'), 'Li Wei');
    await supervisor.tapControl(t('hazards.assign.action'));
  });

  await test.step('the worker fixes it and the supervisor verifies it', async () => {
    await worker.tapControl(hazardTitle);
    await worker.tapControl(t('hazards.fix.start'));
    await worker.tapControl(t('hazards.fix.finish'));
    await worker.enterText(t('hazards.fix.note'), 'Cooling water strainer cleaned');
    await worker.captureScreen('hazard-completion');
    await worker.tapControl(t('hazards.fix.submit'));
    await supervisor.tapControl(t('hazards.verify.accept'));
    await expect(worker.getText(t('hazards.states.closed'))).toBeVisible();
    await worker.captureScreen('hazard-closed');
  });
});

test('a round shows scan messages, drift and its empty checkpoints', async ({ openPhone, t }) => {
  const phone = await openPhone('worker', '/rounds');
  await phone.captureScreen('round-list');
  await phone.tapControl('Pump house round');
  await phone.scanCode('GD-201');
  await phone.captureScreen('round-scan-other-code');
  await phone.scanCode('P-201A');
  await phone.captureScreen('round-boolean');
  await phone.tapControl(t('rounds.run.next'));
  await typeReading(phone, '74');
  await phone.captureScreen('round-drift');
  await phone.tapControl(t('rounds.run.next'));
  await phone.setDeviceSettings({ isCameraDenied: true });
  await phone.captureScreen('round-camera-denied');
  await phone.tapControl(t('rounds.run.skipScan'));
  await phone.tapControl(t('rounds.run.cannotCheck'));
  await phone.tapControl(t('rounds.run.skipReasons.noAccess'));
  await phone.tapControl(t('common.save'));
  await phone.tapControl(t('common.submit'));

  await expect(phone.getText(t('rounds.run.incomplete', { count: 1 }))).toBeVisible();
  await phone.captureScreen('round-incomplete');
});

test('a round of 12 OK points and 8 readings takes at most 46 taps', async ({ openPhone, server, t }) => {
  const plant = await server.createPlant();
  const checkpoints = Array.from({ length: 20 }, (_, index) => ({
    name: `Point ${index}`,
    kind: index < 12 ? 'boolean' : 'numeric',
  }));
  const route = await createRoute(plant, { checkpoints });
  const phone = await openPhone(plant.worker);

  await phone.tapControl(t('rounds.start'));
  for (const { kind, qrCode } of route.checkpoints) {
    await phone.scanCode(qrCode);
    if (kind === 'numeric') await typeReading(phone, '215');
    await phone.tapControl(t(kind === 'numeric' ? 'rounds.run.next' : 'rounds.result.ok'));
  }
  await phone.tapControl(t('common.submit'));

  await expect(phone.getText(t('rounds.states.done'))).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(46);
});
