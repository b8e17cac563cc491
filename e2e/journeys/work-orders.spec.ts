import { expect } from '@playwright/test';
import { test } from '../support/fixtures';

// The budget from Home is 9 taps, of which 1 opens the list.
const MAX_TAP_COUNT = 8;
const LONG_PART_NAME = 'Double cartridge mechanical seal, silicon carbide faces, FFKM O-rings, bore 45mm';

test('a technician completes an open order with hours and a recent part within the tap budget', async ({
  openPhone,
  t,
}) => {
  const phone = await openPhone('technician', '/work-orders');
  await phone.captureScreen('work-order-list');
  await phone.tapControl('Discharge flange is weeping');
  await phone.captureScreen('work-order-open');
  await phone.tapControl(t('workOrders.work.takeAndStart'));
  await phone.tapControl(t('workOrders.work.complete'));
  await phone.tapControl(t('time.hours', { hours: 2 }));
  await phone.tapControl('Gasket DN50');
  await phone.captureScreen('work-order-completion');
  await phone.tapControl(t('workOrders.work.submit'));

  await expect(phone.getText(t('workOrders.states.done'))).toBeVisible();
  await expect(phone.getText(t('workOrders.log.part', { name: 'Gasket DN50', qty: 1 }))).toBeVisible();
  expect(phone.tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test('the quantity of a part with an 80-character name stays editable at 320 pt', async ({ openPhone, t }) => {
  const phone = await openPhone('technician', '/work-orders');
  await phone.tapControl('Clean cooling strainer');
  await phone.tapControl(t('workOrders.work.log'));
  await phone.tapControl(t('workOrders.log.enterPart'));
  await phone.enterText(t('workOrders.log.partName'), LONG_PART_NAME);
  await phone.captureScreen('work-order-entry');
  await phone.page.setViewportSize({ width: 320, height: 640 });

  await expect(phone.page.getByLabel(t('workOrders.log.quantity'))).toBeInViewport({ ratio: 1 });
  await phone.enterText(t('workOrders.log.quantity'), '12');
  await phone.tapControl(t('common.save'));
  const loggedPart = phone.getText(t('workOrders.log.part', { name: LONG_PART_NAME, qty: 12 }));
  await expect(loggedPart).toBeVisible();
  await phone.getText(t('common.timeline')).scrollIntoViewIfNeeded();
  await phone.captureScreen('work-order-in-progress');
});

test('a supervisor creates an order from a hazard and assigns it', async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/hazards');
  await phone.tapControl('Handrail corroded at level 2');
  await phone.tapControl(t('workOrders.create'));
  await phone.captureScreen('work-order-form');
  await phone.tapControl(t('common.submit'));
  await phone.tapControl(t('workOrders.assign.action'));
  await phone.chooseOption(t('workOrders.assign.assignee'), 'Liu Yang');
  await phone.captureScreen('work-order-assignment');
  await phone.tapControl(t('workOrders.assign.action'));

  await expect(phone.getText(t('workOrders.detail.awaitsWork', { names: 'Liu Yang' }))).toBeVisible();
});

test('a supervisor verifies a repair', async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/work-orders?view=mine');
  await phone.tapControl('Replace outlet pressure gauge');
  await phone.captureScreen('work-order-done');
  await phone.tapControl(t('workOrders.verify.action'));
  await phone.captureScreen('work-order-verification');
  await phone.tapControl(t('workOrders.verify.submit'));

  await expect(phone.getText(t('equipment.statuses.running'))).toBeVisible();
});

test('a supervisor cancels started work', async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/work-orders');
  await phone.tapControl('Clean cooling strainer');
  await phone.tapControl(t('common.moreActions'));
  await phone.tapControl(t('workOrders.cancel.action'));
  await phone.tapControl(t('workOrders.cancel.notNeeded'));
  await phone.captureScreen('work-order-cancellation');
  await phone.tapControl(t('workOrders.cancel.action'));

  await expect(phone.getText(t('equipment.statuses.stopped'))).toBeVisible();
});

test("a supervisor changes a maintenance plan's interval", async ({ openPhone, t }) => {
  const phone = await openPhone('supervisor', '/maintenance-plans');
  await phone.captureScreen('maintenance-plan-list');
  await phone.tapControl('Grease motor bearings');
  await phone.captureScreen('maintenance-plan-detail');
  await phone.tapControl(t('common.moreActions'));
  await phone.tapControl(t('maintenancePlans.edit'));
  await phone.enterText(t('maintenancePlans.form.interval'), '45');
  await phone.captureScreen('maintenance-plan-form');
  await phone.tapControl(t('common.save'));

  await expect(phone.getText(new RegExp(`^${t('maintenancePlans.everyDays', { days: 45 })} · `))).toBeVisible();
});
